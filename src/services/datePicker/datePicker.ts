/** Dates are calendar days in the form yyyy-MM-dd. */
export interface DateInputProps {
  accessibilityLabel: string;
  value: string;
  /** `value` as the user's language writes it. */
  formattedValue: string;
  language: string;
  maximumDate?: string;
  onChange: (date: string) => void;
}
