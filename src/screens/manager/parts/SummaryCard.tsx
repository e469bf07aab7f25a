import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '@/components/shared/useIsCompact';
import { Caption, Card, IconTile, isTextLarge, Text } from '@/components/ui';
import { spacing, type Tone } from '@/theme';

interface SummaryCardProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle: string;
  badge?: ReactNode;
  children?: ReactNode;
}

/** The first card of a detail screen. */
export function SummaryCard({
  icon,
  tone,
  title,
  subtitle,
  badge,
  children,
}: SummaryCardProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Card>
      <View style={styles.row}>
        {!isTextLarge() && <IconTile icon={icon} tone={tone} size={isCompact ? 'md' : 'lg'} />}
        <View style={styles.texts}>
          <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
            {title}
          </Text>
          {!!subtitle && <Caption>{subtitle}</Caption>}
          {!!badge && <View style={styles.badge}>{badge}</View>}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1 },
  badge: { flexDirection: 'row', marginTop: spacing.xs },
});
