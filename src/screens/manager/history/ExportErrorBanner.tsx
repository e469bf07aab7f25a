import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '@/api/apiError';
import { useAnnouncement } from '@/components/shared/useAnnouncement';
import { Banner } from '@/components/ui';

interface ExportErrorBannerProps {
  error: Error;
  /** Shown for any failure other than the download's. */
  fallbackMessage: string;
  onRetry: () => void;
}

export function ExportErrorBanner({
  error,
  fallbackMessage,
  onRetry,
}: ExportErrorBannerProps): ReactElement {
  const { t } = useTranslation();
  const message =
    error instanceof NetworkError ? t('fleet.export.downloadFailed') : fallbackMessage;
  useAnnouncement(message);
  return (
    <Banner tone="danger" onPress={onRetry}>
      {message}
    </Banner>
  );
}
