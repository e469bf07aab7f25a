import type { ReactElement } from 'react';

import { useTruckOverviews } from '@/hooks/useTrucks';
import type { ScreenProps } from '@/navigation/routes';

import { TruckForm } from './TruckForm';
import { TruckUnavailableScreen } from './TruckUnavailableScreen';

export function TruckEditorScreen(props: ScreenProps<'TruckEditor'>): ReactElement {
  const truckId = props.route.params?.truckId;
  const query = useTruckOverviews();
  const trucks = query.data?.items ?? [];
  const truck = trucks.find(({ id }) => id === truckId);
  if (truckId && !truck) return <TruckUnavailableScreen query={query} />;
  return (
    <TruckForm {...props} truck={truck} otherTrucks={trucks.filter(({ id }) => id !== truckId)} />
  );
}
