import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, heights, radii, spacing, type Tone } from '@/theme';

import { Card } from './Card';
import { IconTile } from './IconTile';
import { isTextLarge } from './isTextLarge';
import { Caption, Text } from './Text';

/** A longer title takes the row's whole width, which moves the badge below it. */
const MAXIMUM_SHORT_TITLE_LENGTH = 12;

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown in place of the icon tile. */
  leading?: ReactNode;
  /** Shown beside the texts, or below them if the row is too narrow. */
  badge?: ReactNode;
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

/** A row without padding, for use inside a Card. */
export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
  badge,
  trailing,
  children,
}: RowContentProps): ReactElement {
  const isWide = title.length > MAXIMUM_SHORT_TITLE_LENGTH || isTextLarge();
  return (
    <View style={styles.content}>
      {leading ?? (icon && !isTextLarge() && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.body}>
        <View style={[styles.texts, isWide && styles.wide]}>
          <Text variant="bodyStrong">{title}</Text>
          {!!subtitle && <Caption>{subtitle}</Caption>}
          {!!children && <View style={styles.details}>{children}</View>}
        </View>
        {badge}
      </View>
      {trailing}
    </View>
  );
}

interface ListRowProps extends RowContentProps {
  /** Adds a chevron, unless `trailing` is given. */
  onPress?: () => void;
}

/** A row of a ListCard. */
export function ListRow({ onPress, ...props }: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...props} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <RowContent trailing={<ChevronRight size={20} color={colors.iconMuted} />} {...props} />
    </Pressable>
  );
}

/** A card that draws a divider between its children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  wide: { flexBasis: '100%' },
  details: { marginTop: 6 },
  row: {
    justifyContent: 'center',
    minHeight: heights.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  pressed: { backgroundColor: colors.surfaceVariant },
  card: { gap: 0, padding: 0 },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.surfaceVariant },
});
