import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Text } from '@/components/ui';
import { colors, heights, radii, spacing } from '@/theme';
import type { SimulatedDevice } from '@dev/simulator/simulatedDevice';

import { ControlPanel, type PanelOptions } from './ControlPanel';

/** A tab within the page margin that opens the control panel over the app. */
export function PanelHandle(props: PanelOptions & { device: SimulatedDevice }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const insets = useSafeAreaInsets();
  const { isWaiting } = useStore(props.device.nfcReader.store);
  const { isScanning } = useStore(props.device.camera.store);

  if (isOpen) {
    const padding = { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom };
    return (
      <View style={[StyleSheet.absoluteFill, styles.overlay, padding]}>
        <ControlPanel {...props} onClose={() => setIsOpen(false)} />
      </View>
    );
  }

  return (
    <Pressable
      role="button"
      aria-label="Open the simulator"
      hitSlop={spacing.lg}
      onPress={() => setIsOpen(true)}
      style={({ pressed }) => [styles.handle, pressed && styles.pressed]}
    >
      <ChevronLeft size={16} color={colors.textInverse} />
      {(isWaiting || isScanning) && (
        <Text variant="badge" color={colors.textInverse} style={styles.label}>
          {isWaiting ? 'Simulate tap' : 'Simulate scan'}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  overlay: { paddingHorizontal: spacing.md, backgroundColor: colors.surfaceVariant },
  handle: {
    position: 'absolute',
    top: '18%',
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    height: heights.target,
    borderTopLeftRadius: radii.badge,
    borderBottomLeftRadius: radii.badge,
    backgroundColor: colors.answerPressed,
  },
  pressed: { backgroundColor: colors.answer },
  label: { paddingRight: spacing.sm },
});
