import { type CSSProperties, type ReactElement, useState } from 'react';

import type { DateInputProps } from '@/services/datePicker/datePicker';
import { colors, fonts, heights, radii, spacing, typography } from '@/theme';

export function BrowserDateInput({
  accessibilityLabel,
  value,
  language,
  maximumDate,
  onChange,
}: DateInputProps): ReactElement {
  // While the user types, the field passes through dates that are incomplete or out of range.
  const [invalidValue, setInvalidValue] = useState<string | null>(null);
  return (
    <input
      type="date"
      required
      aria-label={accessibilityLabel}
      lang={language}
      value={invalidValue ?? value}
      min="2000-01-01"
      max={maximumDate}
      onChange={({ target }) => {
        setInvalidValue(target.validity.valid ? null : target.value);
        if (target.validity.valid) onChange(target.value);
      }}
      onBlur={() => setInvalidValue(null)}
      style={inputStyle}
    />
  );
}

const inputStyle: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  height: heights.input,
  paddingInline: spacing.md,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.input,
  background: colors.surface,
  color: colors.text,
  fontFamily: fonts.regular,
  fontSize: typography.body.fontSize,
};
