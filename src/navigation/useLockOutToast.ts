import type { NavigationContainerRef } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { LockoutEvent } from '@/api/schema';
import { showToast } from '@/components/shared/toast';
import { useAccount } from '@/hooks/useAccount';
import { useRuntime } from '@/hooks/useRuntime';
import { playHaptic } from '@/services/haptics/haptics';

import type { Routes } from './routes';

/** Returns the function that tells a manager of a new lock-out, with a link to its defect. */
export function useLockOutToast(
  navigation: NavigationContainerRef<Routes>,
): (event: LockoutEvent) => void {
  const { t } = useTranslation();
  const { fleet } = useRuntime().stores;
  const orgId = useAccount()?.organisation?.id ?? '';
  return ({ truckId, defectId }) => {
    const truck = fleet.listTrucks(orgId).find(({ id }) => id === truckId);
    const message = truck
      ? t('notifications.lockOut', { fleetNumber: truck.fleetNumber })
      : t('notifications.unknownTruckLockOut');
    playHaptic('failure');
    showToast(message, 'danger', () => navigation.navigate('DefectDetail', { defectId }));
  };
}
