import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Banner } from '@/components/ui';
import { heights, radii, shadows, spacing, type Tone, tones } from '@/theme';

const VISIBILITY_MS = 3500;
const PRESSABLE_VISIBILITY_MS = 8000;
/** Covers a two-line title completely. */
const TOAST_HEIGHT = heights.button + spacing.sm;

interface NoticeProps {
  tone: Tone;
  onPress?: () => void;
}

export function showToast(message: string, tone: Tone = 'success', onPress?: () => void): void {
  // A danger Banner announces itself.
  if (tone !== 'danger') AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'notice',
    text1: message,
    visibilityTime: onPress ? PRESSABLE_VISIBILITY_MS : VISIBILITY_MS,
    props: { tone, onPress } satisfies NoticeProps,
  });
}

export function hideToast(): void {
  Toast.hide();
}

function renderNotice({
  text1,
  isVisible,
  props: { tone, onPress },
}: ToastConfigParams<NoticeProps>): ReactElement | null {
  // A hidden toast stays mounted off screen, where a screen reader would still find it.
  if (!isVisible) return null;
  function handlePress(): void {
    hideToast();
    onPress?.();
  }
  return (
    <View
      style={[
        styles.toast,
        { backgroundColor: tones[tone].background },
        onPress ? styles.pressable : styles.passive,
      ]}
    >
      <Banner tone={tone} onPress={onPress && handlePress}>
        {text1}
      </Banner>
    </View>
  );
}

const toastConfig: ToastConfig = { notice: renderNotice };

export function ToastHost(): ReactElement {
  const topOffset = useSafeAreaInsets().top + spacing.sm;
  return <Toast type="notice" config={toastConfig} topOffset={topOffset} />;
}

const styles = StyleSheet.create({
  passive: { pointerEvents: 'none' },
  // Below the title bar, so that it does not take a press meant for Back or Settings.
  pressable: { marginTop: TOAST_HEIGHT + spacing.sm },
  toast: {
    justifyContent: 'center',
    minHeight: TOAST_HEIGHT,
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    borderRadius: radii.input,
    boxShadow: shadows.raised,
  },
});
