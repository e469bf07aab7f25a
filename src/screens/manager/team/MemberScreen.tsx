import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StaleDataBanner } from '@/components/shared/ErrorState';
import { RecordLoader } from '@/components/shared/RecordLoader';
import { Screen } from '@/components/shared/Screen';
import { Banner, Caption, Card } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useMembers } from '@/hooks/useMembers';
import type { ScreenProps } from '@/navigation/routes';

import { ActivationButton } from './ActivationButton';
import { MemberChecks } from './MemberChecks';
import { MemberSummary } from './MemberSummary';
import { ResetCodeRow } from './ResetCodeRow';
import { RoleField } from './RoleField';

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactElement {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const query = useMembers();
  const queryClient = useQueryClient();
  const isOwnAccount = useAccount()?.id === memberId;
  const title = t('team.member');
  const refreshQueries = (): Promise<void> => queryClient.invalidateQueries();
  return (
    <RecordLoader title={title} query={query} recordId={memberId}>
      {(member) => (
        <Screen
          title={title}
          variant="cards"
          footer={member.email !== null && !isOwnAccount && <ActivationButton member={member} />}
          onRefresh={refreshQueries}
        >
          {query.error && (
            <StaleDataBanner error={query.error} onRetry={() => void refreshQueries()} />
          )}
          <Card>
            <MemberSummary member={member} subtitle={member.email} />
            {member.active ? (
              <RoleField member={member} isOwnAccount={isOwnAccount} />
            ) : (
              <Caption>
                {t(member.email === null ? 'errors.account_deleted' : 'team.inactiveHint')}
              </Caption>
            )}
          </Card>
          {member.resetCodeAllowed && <ResetCodeRow member={member} />}
          {!member.resetCodeAllowed && member.active && member.role === 'driver' && (
            <Banner>{t('errors.reset_code_not_allowed')}</Banner>
          )}
          <MemberChecks memberId={memberId} />
        </Screen>
      )}
    </RecordLoader>
  );
}
