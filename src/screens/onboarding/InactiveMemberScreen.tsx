import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroScreen } from '@/components/shared/HeroScreen';
import { HomeHero } from '@/components/shared/HomeHero';
import { StateMessage } from '@/components/shared/StateMessage';
import { showToast } from '@/components/shared/toast';
import { Button, Card, ListCard } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useRuntime } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/routes';
import { LeaveOrganisationRow } from '@/screens/settings/LeaveOrganisationRow';
import { SignOutButton } from '@/screens/settings/SignOutButton';
import { refreshMembership } from '@/workflows/membership';

export function InactiveMemberScreen({ navigation }: ScreenProps<'InactiveMember'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const account = useAccount();
  const { mutate, isPending } = useMutation({
    mutationFn: () => refreshMembership(runtime),
    onSuccess(isActive) {
      if (!isActive) showToast(t('account.inactive.unchanged'), 'warning');
    },
    onError: useErrorToast(),
  });
  return (
    <HeroScreen
      tone="neutral"
      hero={
        <HomeHero
          overline={account?.organisation?.name ?? ''}
          title={account?.displayName ?? ''}
          onOpenSettings={() => navigation.navigate('Settings')}
        />
      }
      footer={
        <>
          <Button
            icon={RefreshCw}
            label={t('account.inactive.refresh')}
            isBusy={isPending}
            onPress={mutate}
          />
          <SignOutButton />
        </>
      }
    >
      <Card>
        <StateMessage
          icon={UserRoundX}
          tone="warning"
          title={t('account.inactive.title')}
          message={t('account.inactive.message')}
        />
      </Card>
      <ListCard>
        <LeaveOrganisationRow />
      </ListCard>
    </HeroScreen>
  );
}
