import type { TFunction } from 'i18next';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import QrCode from 'lucide-react-native/icons/qr-code';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { hasStatus, NetworkError } from '@/api/apiError';
import type { StateMessageProps } from '@/components/shared/StateMessage';
import { getErrorMessage } from '@/i18n/errorMessage';

export function describeDownloadError(error: unknown, t: TFunction): StateMessageProps {
  if (hasStatus(error, 404, 410)) {
    return {
      icon: QrCode,
      title: t('errors.checklist_withdrawn'),
      message: t('driver.scan.unknownMessage'),
    };
  }
  if (error instanceof NetworkError) {
    return {
      icon: WifiOff,
      title: t('driver.scan.offlineTitle'),
      message: t('driver.scan.offlineMessage'),
    };
  }
  return {
    icon: CloudAlert,
    title: t('driver.scan.failedTitle'),
    message: getErrorMessage(error, t),
  };
}
