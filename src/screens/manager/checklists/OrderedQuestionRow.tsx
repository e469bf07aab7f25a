import Archive from 'lucide-react-native/icons/archive';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge, BadgeRow, IconButton, NumberTile, Text } from '@/components/ui';
import { colors, heights, radii, spacing } from '@/theme';

/** Below this width the arrows are stacked, which leaves the text room for long words. */
const NARROW_WIDTH = 350;

interface OrderedQuestionRowProps {
  title: string;
  index: number;
  isLast: boolean;
  isArchived: boolean;
  isHighlighted: boolean;
  onPress: () => void;
  onMove: (targetIndex: number) => void;
}

export function OrderedQuestionRow({
  title,
  index,
  isLast,
  isArchived,
  isHighlighted,
  onPress,
  onMove,
}: OrderedQuestionRowProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const number = index + 1;
  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      <Pressable
        role="button"
        onPress={() => onPress()}
        style={({ pressed }) => [styles.question, pressed && styles.pressed]}
      >
        <NumberTile value={number} />
        <View style={styles.texts}>
          <Text variant="notice">{title}</Text>
          {isArchived && (
            <BadgeRow>
              <Badge icon={Archive} label={t('catalogue.archive.badge')} />
            </BadgeRow>
          )}
        </View>
      </Pressable>
      <View style={width / fontScale >= NARROW_WIDTH && styles.arrowRow}>
        <IconButton
          icon={ArrowUp}
          label={t('catalogue.order.moveUp', { number })}
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label={t('catalogue.order.moveDown', { number })}
          isDisabled={isLast}
          onPress={() => onMove(index + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.card },
  highlighted: { backgroundColor: colors.primary50 },
  question: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 10,
    minHeight: heights.button,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
  },
  pressed: { backgroundColor: colors.surfaceVariant },
  texts: { flex: 1, gap: spacing.xs },
  arrowRow: { flexDirection: 'row' },
});
