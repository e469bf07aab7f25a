import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StateMessage } from '@/components/shared/StateMessage';
import { Button, IconButton } from '@/components/ui';
import type { ButtonProps } from '@/components/ui/Button';
import type { CameraAccess } from '@/hooks/useCameraAccess';
import { colors, radii } from '@/theme';

/** The rounded area of a camera view. It takes the screen's spare height. */
export function Viewfinder({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.viewfinder}>{children}</View>;
}

interface TorchButtonProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function TorchButton({ isOn, onChange }: TorchButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Flashlight}
      variant={isOn ? 'active' : 'onPhoto'}
      label={t(isOn ? 'driver.camera.torchOff' : 'driver.camera.torchOn')}
      onPress={() => onChange(!isOn)}
    />
  );
}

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

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 220,
    overflow: 'hidden',
    borderRadius: radii.answer,
    backgroundColor: colors.viewfinder,
  },
});
