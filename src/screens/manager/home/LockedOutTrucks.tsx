import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LockedOutTruck } from '@/api/schema';
import { getCategoryLabel } from '@/components/shared/categories';
import { ListCard, ListRow, SectionHeading } from '@/components/ui';
import { useDateFormatter } from '@/i18n/dateFormatter';
import type { Navigation } from '@/navigation/routes';

const MAXIMUM_ROW_COUNT = 4;

interface LockedOutTrucksProps {
  trucks: LockedOutTruck[];
  today: string;
}

export function LockedOutTrucks({ trucks, today }: LockedOutTrucksProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { formatRelativeTime } = useDateFormatter();
  if (trucks.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('fleet.home.needsAttention')} />
      <ListCard>
        {trucks.slice(0, MAXIMUM_ROW_COUNT).map((truck) => (
          <ListRow
            key={truck.truckId}
            icon={Lock}
            tone="danger"
            title={t('fleet.home.lockedOut', { fleetNumber: truck.fleetNumber })}
            subtitle={[
              getCategoryLabel(truck.category, t),
              formatRelativeTime(truck.reportedAtLocal, today),
            ].join(' · ')}
            onPress={() => navigation.navigate('DefectDetail', { defectId: truck.defectId })}
          />
        ))}
        {trucks.length > MAXIMUM_ROW_COUNT && (
          <ListRow
            title={t('fleet.home.allLockedOut', { total: trucks.length })}
            onPress={() => navigation.navigate('Trucks', { filter: 'lockedOut' })}
          />
        )}
      </ListCard>
    </>
  );
}
