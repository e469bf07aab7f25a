import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Banner } from '@/components/ui';
import { radii, shadows, spacing, type Tone } from '@/theme';

const VISIBILITY_MS = 3500;
const PRESSABLE_VISIBILITY_MS = 8000;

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

function renderNotice({
  text1,
  isVisible,
  props: { tone, onPress },
}: ToastConfigParams<NoticeProps>): ReactElement | null {
  // A hidden toast stays mounted off screen, where a screen reader would still find it.
  if (!isVisible) return null;
  function handlePress(): void {
    Toast.hide();
    onPress?.();
  }
  return (
    <View style={[styles.toast, !onPress && styles.passive]}>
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
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    borderRadius: radii.input,
    boxShadow: shadows.raised,
  },
});
