import { type FieldPath, type FieldValues, get, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/apiError';
import { getErrorMessage } from '@/i18n/errorMessage';

/**
 * Returns a handler that shows a failed request at the form fields that the server refused.
 * Any other failure goes to `formState.errors.root`, for a banner.
 */
export function useServerFormErrors<Values extends FieldValues>({
  getValues,
  setError,
}: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>): (error: unknown) => void {
  const { t } = useTranslation();

  function isFormField(path: string): path is FieldPath<Values> {
    return get(getValues(), path) !== undefined;
  }

  return function showServerError(error) {
    const fieldError = { type: 'server', message: getErrorMessage(error, t) };
    const fields = error instanceof ApiError ? error.fields.filter(isFormField) : [];
    if (fields.length === 0) setError('root', fieldError);
    fields.forEach((field, index) => setError(field, fieldError, { shouldFocus: index === 0 }));
  };
}
