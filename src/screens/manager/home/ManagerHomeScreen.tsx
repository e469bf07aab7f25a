import History from 'lucide-react-native/icons/history';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, StaleDataBanner } from '@/components/shared/ErrorState';
import { HeroScreen } from '@/components/shared/HeroScreen';
import { HomeHero } from '@/components/shared/HomeHero';
import { Skeleton } from '@/components/shared/Skeleton';
import { Card, ListCard, ListRow } from '@/components/ui';
import { getPeriodRange } from '@/domain/checkHistory';
import { useAccount } from '@/hooks/useAccount';
import { useDashboard } from '@/hooks/useDashboard';
import type { ScreenProps } from '@/navigation/routes';

import { CountTiles } from './CountTiles';
import { LockedOutTrucks } from './LockedOutTrucks';
import { WeekChart } from './WeekChart';

export function ManagerHomeScreen({ navigation }: ScreenProps<'ManagerHome'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { data: dashboard, error, refetch } = useDashboard();
  const errorProps = { error, onRetry: () => void refetch() };

  return (
    <HeroScreen
      hero={
        <HomeHero
          overline={t('fleet.home.role')}
          title={account?.organisation?.name ?? ''}
          onOpenSettings={() => navigation.navigate('Settings')}
        />
      }
      onRefresh={refetch}
    >
      {!dashboard && !error && <Skeleton rowCount={4} />}
      {!dashboard && error && (
        <Card>
          <ErrorState {...errorProps} />
        </Card>
      )}
      {dashboard && (
        <>
          <CountTiles dashboard={dashboard} />
          {error && <StaleDataBanner {...errorProps} />}
          <LockedOutTrucks trucks={dashboard.lockedOutTrucks} today={dashboard.today} />
          <WeekChart
            days={dashboard.days}
            onPress={() =>
              navigation.navigate('CheckHistory', {
                range: getPeriodRange('week', dashboard.today),
              })
            }
          />
        </>
      )}
      <ListCard>
        <ListRow
          icon={ListChecks}
          tone="neutral"
          title={t('fleet.home.catalogue')}
          onPress={() => navigation.navigate('QuestionCatalogue')}
        />
        <ListRow
          icon={History}
          tone="neutral"
          title={t('fleet.history.title')}
          onPress={() => navigation.navigate('CheckHistory')}
        />
      </ListCard>
    </HeroScreen>
  );
}
