import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DailyCheckCount } from '@/api/schema';
import { Caption, Card, Text } from '@/components/ui';
import { useDateFormatter } from '@/i18n/dateFormatter';
import { colors, spacing } from '@/theme';

const MAXIMUM_BAR_HEIGHT = 64;
/** Keeps one failed check visible among hundreds that passed. */
const MINIMUM_BAR_HEIGHT = 4;

interface WeekChartProps {
  days: DailyCheckCount[];
  onPress: () => void;
}

export function WeekChart({ days, onPress }: WeekChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const passedCount = days.reduce((sum, day) => sum + day.passedCount, 0);
  const failedCount = days.reduce((sum, day) => sum + day.failedCount, 0);
  const maximumCount = Math.max(...days.map((day) => day.passedCount + day.failedCount));

  function renderBar(count: number, backgroundColor: string): ReactElement | null {
    if (count === 0) return null;
    const height = Math.max(MINIMUM_BAR_HEIGHT, (count / maximumCount) * MAXIMUM_BAR_HEIGHT);
    return <View style={[styles.bar, { height, backgroundColor }]} />;
  }

  return (
    <Card onPress={onPress}>
      <View style={styles.header}>
        <Text variant="bodyStrong">{t('fleet.home.lastWeek')}</Text>
        <Caption>{t('fleet.home.weekTotals', { passedCount, failedCount })}</Caption>
      </View>
      {passedCount + failedCount === 0 ? (
        <Caption>{t('fleet.home.noChecks')}</Caption>
      ) : (
        <View aria-hidden style={styles.chart}>
          {days.map((day) => (
            <View key={day.date} style={styles.day}>
              {renderBar(day.failedCount, colors.danger)}
              {renderBar(day.passedCount, colors.successChart)}
              {day.failedCount + day.passedCount === 0 && <View style={styles.bar} />}
              <Caption
                isCentered
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={styles.label}
              >
                {formatDate(day.date, 'ccc')}
              </Caption>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -6 },
  day: { flex: 1, gap: 2 },
  bar: {
    height: MINIMUM_BAR_HEIGHT,
    marginHorizontal: 6,
    borderRadius: 5,
    backgroundColor: colors.divider,
  },
  label: { fontSize: 13 },
});
