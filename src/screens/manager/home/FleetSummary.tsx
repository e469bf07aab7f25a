import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import type { Dashboard } from '@/api/schema';
import { getPeriodRange } from '@/domain/checkHistory';
import { getSetupSteps, hasFleetData } from '@/domain/siteSetup';
import type { Navigation } from '@/navigation/routes';

import { CountTiles } from './CountTiles';
import { LockedOutTrucks } from './LockedOutTrucks';
import { SetupSteps } from './SetupSteps';
import { WeekChart } from './WeekChart';

interface FleetSummaryProps {
  dashboard: Dashboard;
  staleDataBanner: ReactNode;
}

export function FleetSummary({ dashboard, staleDataBanner }: FleetSummaryProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { lockedOutTrucks, today, days } = dashboard;
  const steps = getSetupSteps(dashboard);
  const setupSteps = steps.some(({ isDone }) => !isDone) && <SetupSteps steps={steps} />;
  if (!hasFleetData(dashboard)) {
    return (
      <>
        {setupSteps}
        {staleDataBanner}
      </>
    );
  }
  // The set-up steps must not push a lock-out out of view.
  const hasLockOut = lockedOutTrucks.length > 0;
  return (
    <>
      {!hasLockOut && setupSteps}
      <CountTiles dashboard={dashboard} />
      {staleDataBanner}
      <LockedOutTrucks trucks={lockedOutTrucks} today={today} />
      {hasLockOut && setupSteps}
      <WeekChart
        days={days}
        onPress={() =>
          navigation.navigate('CheckHistory', { range: getPeriodRange('week', today) })
        }
      />
    </>
  );
}
