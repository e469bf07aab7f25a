import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '@/components/shared/useIsCompact';
import { Badge, BadgeRow, ListRow, Text } from '@/components/ui';
import type { HistoryRow } from '@/domain/checkHistory';
import { useDateFormatter } from '@/i18n/dateFormatter';
import { formatDuration } from '@/i18n/formatDuration';
import { checkAppearances } from '@/screens/manager/parts/checkAppearances';
import { colors, radii, spacing } from '@/theme';

interface CheckRowProps extends HistoryRow {
  isFirst: boolean;
  today: string | undefined;
  onPress: () => void;
}

/** One slice of its day's card, so that a day of any length is virtualised. */
export function CheckRow({
  check,
  isFirst,
  isFirstOfDay,
  isLastOfDay,
  today,
  onPress,
}: CheckRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { icon, tone } = checkAppearances[check.state];
  const { finishedAtLocal, defectCount, veryFast, truck } = check;
  const isCompact = useIsCompact();
  const stateBadge = <Badge tone={tone} label={t(`common.checkStates.${check.state}`)} />;

  function formatDay(): string {
    const ageInDays = today && differenceInCalendarDays(parseISO(today), parseISO(finishedAtLocal));
    if (ageInDays === 0) return t('fleet.history.periods.today');
    if (ageInDays === 1) return t('fleet.history.periods.yesterday');
    return formatDate(finishedAtLocal, 'PPPP');
  }

  return (
    <>
      {isFirstOfDay && (
        <Text
          role="heading"
          variant="bodyStrong"
          color={colors.textSecondary}
          style={[styles.heading, !isFirst && styles.laterHeading]}
        >
          {formatDay()}
        </Text>
      )}
      <View style={[styles.slice, isFirstOfDay && styles.top, isLastOfDay && styles.bottom]}>
        <ListRow
          icon={icon}
          tone={tone}
          title={truck.fleetNumber}
          subtitle={`${check.driver.displayName} · ${formatDate(finishedAtLocal, 'p')}`}
          badge={!isCompact && stateBadge}
          trailing={null}
          onPress={onPress}
        >
          {(isCompact || defectCount > 0 || veryFast || truck.deleted) && (
            <BadgeRow>
              {isCompact && stateBadge}
              {defectCount > 0 && (
                <Badge
                  tone="warning"
                  icon={TriangleAlert}
                  label={t('fleet.defectCount', { count: defectCount })}
                />
              )}
              {veryFast && (
                <Badge
                  tone="warning"
                  icon={Timer}
                  label={t('fleet.history.veryFast', {
                    duration: formatDuration(check.durationSeconds, t),
                  })}
                />
              )}
              {truck.deleted && <Badge label={t('fleet.truckDeleted')} />}
            </BadgeRow>
          )}
        </ListRow>
        {!isLastOfDay && <View style={styles.divider} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: 10 },
  laterHeading: { marginTop: 20 },
  slice: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.surfaceVariant },
});
