import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/schema';
import { Avatar } from '@/components/shared/Avatar';
import { Badge, BadgeRow, RowContent } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';

interface MemberSummaryProps {
  member: Member;
  subtitle: string | null;
  /** Further badges. */
  children?: ReactNode;
}

export function MemberSummary({ member, subtitle, children }: MemberSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { id, displayName: name, role, active, email } = member;
  const isOwnAccount = useAccount()?.id === id;
  return (
    <RowContent
      leading={<Avatar name={name} tone={active ? 'info' : 'neutral'} />}
      title={isOwnAccount ? t('team.ownName', { name }) : name}
      subtitle={subtitle ?? undefined}
    >
      <BadgeRow>
        <Badge
          tone={active && role === 'manager' ? 'info' : 'neutral'}
          label={t(`settings.roles.${role}`)}
        />
        {email === null && <Badge label={t('team.deleted')} />}
        {email !== null && !active && <Badge tone="warning" label={t('team.inactive')} />}
        {children}
      </BadgeRow>
    </RowContent>
  );
}
