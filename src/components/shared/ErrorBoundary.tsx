import { StatusBar } from 'expo-status-bar';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useBottomPadding } from '@/components/ui/useBottomPadding';
import { colors, spacing } from '@/theme';

import { Logo } from './Logo';

interface ErrorBoundaryProps {
  onError: (error: Error) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasCrashed: boolean;
}

/** Restarting mounts the children anew, so they load their state from storage again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashNotice onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}

function CrashNotice({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.screen, { paddingBottom }]}>
      <StatusBar style="dark" />
      <ScrollView contentContainerStyle={styles.content}>
        <Logo />
        <Text role="heading" variant="title" isCentered>
          {t('common.crashTitle')}
        </Text>
        <Text color={colors.textSecondary} isCentered>
          {t('common.crashMessage')}
        </Text>
      </ScrollView>
      <Button label={t('common.restart')} size="lg" onPress={onRestart} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
