import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, StaleDataBanner } from '@/components/shared/ErrorState';
import { HeroScreen } from '@/components/shared/HeroScreen';
import { HomeHero } from '@/components/shared/HomeHero';
import { Skeleton } from '@/components/shared/Skeleton';
import { Card } from '@/components/ui';
import { hasFleetData } from '@/domain/siteSetup';
import { useAccount } from '@/hooks/useAccount';
import { useDashboard } from '@/hooks/useDashboard';
import type { ScreenProps } from '@/navigation/routes';

import { FleetSummary } from './FleetSummary';
import { SectionLinks } from './SectionLinks';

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
        <FleetSummary
          dashboard={dashboard}
          staleDataBanner={error && <StaleDataBanner {...errorProps} />}
        />
      )}
      <SectionLinks replacesCountTiles={!!dashboard && !hasFleetData(dashboard)} />
    </HeroScreen>
  );
}
