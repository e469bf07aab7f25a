import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

interface ScreenFrameProps {
  children: ReactNode;
  /** The main actions, fixed above the home bar and the keyboard. */
  footer?: ReactNode;
  hasFooterDivider?: boolean;
  backgroundColor?: string;
  statusBarStyle?: 'dark' | 'light';
}

export function ScreenFrame({
  children,
  footer,
  hasFooterDivider = false,
  backgroundColor = colors.background,
  statusBarStyle = 'dark',
}: ScreenFrameProps): ReactElement {
  const isFocused = useIsFocused();
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { backgroundColor }]}>
      {isFocused && <StatusBar style={statusBarStyle} />}
      {children}
      {!!footer && (
        <View style={[styles.footer, hasFooterDivider && styles.divided, { paddingBottom }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** The space that keeps content clear of the home bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: {
    gap: 10,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.transparent,
  },
  divided: { borderTopColor: colors.divider },
});
