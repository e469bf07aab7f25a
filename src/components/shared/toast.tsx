import type { ReactElement } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Banner } from '@/components/ui';
import { useToastAnchorHeight } from '@/components/ui/ToastAnchor';
import { useBottomPadding } from '@/components/ui/useBottomPadding';
import { radii, shadows, spacing, type Tone, tones } from '@/theme';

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
        { backgroundColor: tones[tone].background, borderColor: tones[tone].foreground },
        !onPress && styles.passive,
      ]}
    >
      <Banner tone={tone} onPress={onPress && handlePress}>
        {text1}
      </Banner>
    </View>
  );
}

const toastConfig: ToastConfig = { notice: renderNotice };

/** Shows toasts above the screen's bottom actions and above the keyboard. */
export function ToastHost(): ReactElement {
  const marginBottom = Math.max(useToastAnchorHeight(), useBottomPadding());
  // The library avoids the keyboard only on iOS, and fixes its offset when a toast opens.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      <View style={[styles.area, { marginBottom }]}>
        <Toast
          type="notice"
          config={toastConfig}
          position="bottom"
          bottomOffset={spacing.md}
          avoidKeyboard={false}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  area: { flex: 1, pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.input + 1,
    boxShadow: shadows.raised,
  },
});
