import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/shared/toast';
import { getErrorMessage } from '@/i18n/errorMessage';

export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  return (error) => showToast(getErrorMessage(error, t), 'danger');
}
