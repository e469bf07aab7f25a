import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, NetworkError } from '@/api/apiError';
import { Banner, Button } from '@/components/ui';
import { getErrorMessage } from '@/i18n/errorMessage';

import { NotFoundMessage } from './NotFoundMessage';
import { StateMessage } from './StateMessage';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Replaces content that could not be loaded. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  if (error instanceof ApiError && error.code === 'not_found') return <NotFoundMessage />;
  const isOffline = error instanceof NetworkError;
  return (
    <StateMessage
      icon={isOffline ? WifiOff : CircleAlert}
      tone={isOffline ? 'neutral' : 'danger'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.loadFailedTitle')}
      message={getErrorMessage(error, t)}
    >
      <Button label={t('common.retry')} variant="outline" icon={RefreshCw} onPress={onRetry} />
    </StateMessage>
  );
}

/** Stands above content that is still shown although its refresh failed. */
export function StaleDataBanner({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = error instanceof NetworkError;
  return (
    <Banner tone="warning" icon={isOffline ? WifiOff : undefined} onPress={onRetry}>
      {t(isOffline ? 'common.offlineData' : 'common.staleData')}
    </Banner>
  );
}
