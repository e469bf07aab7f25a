import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconTile, isTextLarge, Text } from '@/components/ui';
import { colors, spacing, type Tone } from '@/theme';

import { useAnnouncement } from './useAnnouncement';
import { useIsCompact } from './useIsCompact';

export interface StateMessageProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  /** What to do next. */
  message: string;
  isBusy?: boolean;
  /** A button. */
  children?: ReactNode;
}

/** An empty or error state, centred in the space that it gets. */
export function StateMessage({
  icon,
  tone,
  title,
  message,
  isBusy = false,
  children,
}: StateMessageProps): ReactElement {
  const isCompact = useIsCompact();
  // The red icon is the only status colour on a page that warns of a lock-out.
  const hasIcon = !isTextLarge() || tone === 'danger';
  useAnnouncement(title);
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      {hasIcon && <IconTile icon={icon} tone={tone} size={isCompact ? 'lg' : 'xl'} />}
      <View style={styles.texts}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color={colors.textSecondary} isCentered>
          {message}
        </Text>
      </View>
      {isBusy && <ActivityIndicator aria-hidden size="large" color={colors.primary700} />}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.md,
  },
  compact: { gap: spacing.md, paddingVertical: spacing.sm, paddingHorizontal: 0 },
  texts: { alignSelf: 'stretch', gap: spacing.sm },
  actions: { minWidth: 200, maxWidth: '100%', marginTop: spacing.xs },
});
