import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { Field, SegmentedControl } from '@/components/ui';

interface SegmentedFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  options: readonly { value: string; label: string }[];
}

/** A labelled SegmentedControl bound to a react-hook-form field. */
export function SegmentedField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: SegmentedFieldProps<Values>): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <SegmentedControl
        accessibilityLabel={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
