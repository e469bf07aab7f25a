import { useNavigation } from '@react-navigation/native';
import Forklift from 'lucide-react-native/icons/forklift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TruckSummary } from '@/api/schema';
import { Badge, ListRow } from '@/components/ui';
import type { Navigation } from '@/navigation/routes';

/** Opens the truck, or the history of a deleted one. */
export function TruckLinkRow({ truck }: { truck: TruckSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  return (
    <ListRow
      icon={Forklift}
      tone="neutral"
      title={truck.fleetNumber}
      subtitle={truck.model}
      badge={truck.deleted && <Badge label={t('fleet.truckDeleted')} />}
      onPress={() =>
        truck.deleted
          ? navigation.navigate('CheckHistory', { truck })
          : navigation.navigate('TruckDetail', { truckId: truck.id })
      }
    />
  );
}
