import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/components/shared/StateMessage';
import { Button } from '@/components/ui';
import type { ButtonProps } from '@/components/ui/Button';
import type { CameraAccess } from '@/hooks/useCameraAccess';

export function isCameraUnavailable({ status }: CameraAccess): boolean {
  return status === 'denied' || status === 'failed';
}

export function CameraProblem({ access }: { access: CameraAccess }): ReactElement {
  const { t } = useTranslation();
  const problem = access.status === 'denied' ? 'denied' : 'failed';
  return (
    <StateMessage
      icon={CameraOff}
      tone="warning"
      title={t(`driver.camera.${problem}Title`)}
      message={t(`driver.camera.${problem}Message`)}
    />
  );
}

export function CameraRecoveryButton({
  access,
  size,
}: { access: CameraAccess } & Pick<ButtonProps, 'size'>): ReactElement {
  const { t } = useTranslation();
  return access.status === 'denied' ? (
    <Button size={size} label={t('driver.camera.openSettings')} onPress={access.openSettings} />
  ) : (
    <Button size={size} label={t('common.retry')} onPress={access.retryCamera} />
  );
}
