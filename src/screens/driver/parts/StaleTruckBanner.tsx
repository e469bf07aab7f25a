import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useNetworkState } from '@/hooks/useRuntime';
import { useDateFormatter } from '@/i18n/dateFormatter';
import type { CachedTruck } from '@/store/fleetStore';

/** Says how old the truck's status is when the server could not be asked. */
export function StaleTruckBanner({ truck }: { truck?: CachedTruck }): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeTime } = useDateFormatter();
  const now = useCurrentTime();
  const isStale = useNetworkState((state) => state.isFleetStale);
  if (!isStale || !truck) return null;
  return (
    <Banner tone="warning" icon={WifiOff}>
      {t('driver.staleTruck', { time: formatRelativeTime(truck.fetchedAt, now) })}
    </Banner>
  );
}
