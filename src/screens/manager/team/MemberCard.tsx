import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/schema';
import { Badge, Card } from '@/components/ui';
import { useDateFormatter } from '@/i18n/dateFormatter';
import { checkAppearances } from '@/screens/manager/parts/checkAppearances';

import { MemberSummary } from './MemberSummary';

interface MemberCardProps {
  member: Member;
  today: string;
  onPress: () => void;
}

export function MemberCard({ member, today, onPress }: MemberCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useDateFormatter();
  const { lastCheck } = member;

  function getSubtitle(): string | null {
    if (lastCheck)
      return `${lastCheck.fleetNumber} · ${formatRelativeTime(lastCheck.finishedAtLocal, today)}`;
    return member.role === 'driver' ? t('team.noChecks') : member.email;
  }

  return (
    <Card onPress={onPress}>
      <MemberSummary member={member} subtitle={getSubtitle()}>
        {lastCheck && member.active && (
          <Badge
            {...checkAppearances[lastCheck.state]}
            label={t(`common.checkStates.${lastCheck.state}`)}
          />
        )}
      </MemberSummary>
    </Card>
  );
}
