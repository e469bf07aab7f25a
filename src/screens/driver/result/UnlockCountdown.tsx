import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, isTextLarge, ProgressBar, RowContent, Text } from '@/components/ui';
import type { CheckSession } from '@/domain/checkSession';
import { getPassRemainingMs, PASS_VALIDITY_MINUTES } from '@/domain/sessionExpiry';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { colors } from '@/theme';

export function UnlockCountdown({ session }: { session: CheckSession }): ReactElement {
  const { t } = useTranslation();
  const remainingMs = getPassRemainingMs(session, useCurrentTime(1000));
  const seconds = Math.ceil(remainingMs / 1000);
  const remainingTime = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  const timer = (
    <Text role="timer" variant="title" style={styles.time}>
      {remainingTime}
    </Text>
  );
  return (
    <Card>
      {isTextLarge() && timer}
      <RowContent
        icon={Timer}
        tone="success"
        title={t('driver.result.timeLeft')}
        subtitle={t('driver.result.timeLeftHint')}
        trailing={!isTextLarge() && timer}
      />
      <ProgressBar
        fraction={remainingMs / minutesToMilliseconds(PASS_VALIDITY_MINUTES)}
        color={colors.success}
        accessibilityLabel={t('driver.result.timeLeft')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  time: { fontVariant: ['tabular-nums'] },
});
