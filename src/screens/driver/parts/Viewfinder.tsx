import Flashlight from 'lucide-react-native/icons/flashlight';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui';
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

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 220,
    overflow: 'hidden',
    borderRadius: radii.answer,
    backgroundColor: colors.viewfinder,
  },
});
