import { useMutation } from '@tanstack/react-query';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useServerFormErrors } from './useServerFormErrors';

export interface SubmissionOptions<Values> {
  onSubmit: (values: Values) => Promise<void>;
  /** Runs after the validation. Resolving false cancels the submission. */
  confirmSubmission?: () => Promise<boolean>;
  /** Does not run if the screen has unmounted. */
  onSuccess?: () => void;
}

interface FormSubmission {
  submitForm: () => void;
  isPending: boolean;
  /** A failure that belongs to no field. */
  errorMessage: string | undefined;
}

export function useFormSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  { onSubmit, confirmSubmission, onSuccess }: SubmissionOptions<Values>,
): FormSubmission {
  const { errors } = useFormState({ control: form.control });
  const showServerError = useServerFormErrors(form);
  const { mutate, isPending } = useMutation({ mutationFn: (values: Values) => onSubmit(values) });

  async function sendValues(values: Values): Promise<void> {
    if (confirmSubmission && !(await confirmSubmission())) return;
    Keyboard.dismiss();
    mutate(values, { onSuccess, onError: showServerError });
  }

  function submitForm(): void {
    // The keyboard's return key stays enabled while the button is busy.
    if (!isPending) void form.handleSubmit(sendValues)();
  }

  return { submitForm, isPending, errorMessage: errors.root?.message };
}
