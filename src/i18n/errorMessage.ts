import type { TFunction } from 'i18next';

import { ApiError, NetworkError } from '@/api/apiError';
import { StorageError } from '@/domain/storageError';

export function getErrorMessage(error: unknown, t: TFunction): string {
  const defaultValue = t('errors.internal_error');
  if (error instanceof NetworkError) return t('errors.network');
  if (error instanceof StorageError) return t('errors.storage');
  // A newer server can send a code that this version does not know.
  if (error instanceof ApiError && error.code) return t(`errors.${error.code}`, { defaultValue });
  return defaultValue;
}
