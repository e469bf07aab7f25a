import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { ToastAnchor } from '@/components/ui/ToastAnchor';
import { useBottomPadding } from '@/components/ui/useBottomPadding';
import { colors, spacing } from '@/theme';

import { useScrollOverflow } from './useScrollOverflow';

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
  const { isOverflowing, measurementProps } = useScrollOverflow();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { backgroundColor }]}>
      {isFocused && <StatusBar style={statusBarStyle} />}
      {children}
      {!!footer && (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          scrollEnabled={isOverflowing}
          {...measurementProps}
          style={[styles.footer, hasFooterDivider && styles.divided]}
          contentContainerStyle={[styles.footerContent, { paddingBottom }]}
        >
          <ToastAnchor />
          {footer}
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
}

interface HeaderFrameProps {
  hasDivider: boolean;
  children: ReactNode;
}

export function HeaderFrame({ hasDivider, children }: HeaderFrameProps): ReactElement {
  return <View style={[styles.header, hasDivider && styles.divided]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { borderBottomWidth: 1, borderColor: colors.transparent },
  // Under large system text the footer scrolls instead of hiding the content.
  footer: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '60%',
    borderTopWidth: 1,
    borderColor: colors.transparent,
  },
  footerContent: { gap: 10, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  divided: { borderColor: colors.divider },
});
