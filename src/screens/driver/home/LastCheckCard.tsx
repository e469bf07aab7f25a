import { useNavigation } from '@react-navigation/native';
import Forklift from 'lucide-react-native/icons/forklift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Banner, Caption, Card, RowContent } from '@/components/ui';
import type { CheckSession } from '@/domain/checkSession';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useResultStatus } from '@/hooks/useSessions';
import { useDateFormatter } from '@/i18n/dateFormatter';
import type { Navigation } from '@/navigation/routes';

import { resultBadges } from '../result/resultAppearances';

export function LastCheckCard({ session }: { session: CheckSession }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const status = useResultStatus(session);
  const { tone, icon, labelKey } = resultBadges[status];
  const time = useDateFormatter().formatRelativeTime(
    session.finishedAt ?? session.startedAt,
    useCurrentTime(),
  );
  return (
    <Card onPress={() => navigation.navigate('Result', { sessionId: session.id })}>
      <Caption>{t('driver.home.lastCheck', { time })}</Caption>
      <RowContent
        icon={Forklift}
        tone={tone}
        title={session.truck.fleetNumber}
        subtitle={session.truck.model}
        badge={<Badge tone={tone} icon={icon} label={t(labelKey)} />}
      />
      {status === 'shutdown' && !session.isLockConfirmed && (
        <Banner tone="warning">{t('driver.home.lockPending')}</Banner>
      )}
    </Card>
  );
}
