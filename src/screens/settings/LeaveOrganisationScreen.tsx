import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/shared/QueryContent';
import { Screen } from '@/components/shared/Screen';
import { useAccount } from '@/hooks/useAccount';
import { useMembers } from '@/hooks/useMembers';
import { useRuntime } from '@/hooks/useRuntime';
import { leaveOrganisation } from '@/workflows/account';

import { MembershipEndForm } from './MembershipEndForm';

export function LeaveOrganisationScreen(): ReactElement {
  const membership = useAccount()?.membership;
  if (!membership?.active) return <LeaveForm memberStatus="inactive" />;
  return membership.role === 'manager' ? <ManagerLeaveForm /> : <LeaveForm memberStatus="driver" />;
}

/** Waits for the team, because the only active member closes the organisation by leaving. */
function ManagerLeaveForm(): ReactElement {
  const { t } = useTranslation();
  const query = useMembers();
  if (!query.data) {
    return (
      <Screen title={t('account.leave.title')}>
        <QueryContent query={query}>{() => null}</QueryContent>
      </Screen>
    );
  }
  const activeCount = query.data.filter((member) => member.active).length;
  return <LeaveForm memberStatus={activeCount > 1 ? 'manager' : 'onlyMember'} />;
}

interface LeaveFormProps {
  memberStatus: 'driver' | 'manager' | 'onlyMember' | 'inactive';
}

function LeaveForm({ memberStatus }: LeaveFormProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const organisation = useAccount()?.organisation?.name;
  return (
    <MembershipEndForm
      action="leave"
      consequence={t(`account.leave.consequences.${memberStatus}`, { organisation })}
      onSubmit={(request) => leaveOrganisation(runtime, request)}
    />
  );
}
