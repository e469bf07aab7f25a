import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { Input, type InputProps } from './Input';

interface FormInputProps<Values extends FieldValues, Output> extends Omit<
  InputProps,
  'ref' | 'value' | 'onChangeText' | 'onBlur' | 'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** An Input bound to a react-hook-form string field, whose error messages are translated text. */
export function FormInput<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormInputProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Input
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
