import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { CheckSession } from '@/domain/checkSession';
import { getSyncState } from '@/domain/sessionUpload';
import { useNetworkState } from '@/hooks/useRuntime';

interface UploadBannersProps {
  /** The driver's ended checks. */
  sessions: readonly CheckSession[];
  onPress: () => void;
}

export function UploadBanners({ sessions, onPress }: UploadBannersProps): ReactElement {
  const { t } = useTranslation();
  const { isConnected, isUploadDelayed, uploadingSessionId } = useNetworkState((state) => state);
  const syncStates = sessions.map((session) => getSyncState(session, uploadingSessionId));
  const failedCount = syncStates.filter((state) => state === 'error').length;
  const count = syncStates.filter((state) => state === 'local' || state === 'uploading').length;
  return (
    <>
      {failedCount > 0 && (
        <Banner tone="danger" icon={CloudAlert} onPress={onPress}>
          {t('driver.home.failed', { count: failedCount })}
        </Banner>
      )}
      {count > 0 && (
        <Banner tone={isUploadDelayed ? 'warning' : 'info'} icon={CloudUpload} onPress={onPress}>
          {t(isUploadDelayed ? 'driver.home.waiting' : 'driver.home.sending', { count })}
        </Banner>
      )}
      {count === 0 && !isConnected && <Banner icon={WifiOff}>{t('driver.home.offline')}</Banner>}
    </>
  );
}
