import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/shared/RecordLoader';
import { useTruckOverviews } from '@/hooks/useTrucks';
import type { ScreenProps } from '@/navigation/routes';

import { TruckForm } from './TruckForm';

export function TruckEditorScreen(props: ScreenProps<'TruckEditor'>): ReactElement {
  const { t } = useTranslation();
  const truckId = props.route.params?.truckId;
  const { data, error, refetch } = useTruckOverviews();
  const otherTrucks = data?.items.filter(({ id }) => id !== truckId) ?? [];
  if (!truckId) return <TruckForm {...props} otherTrucks={otherTrucks} />;
  return (
    <RecordLoader
      title={t('fleet.truck.edit')}
      query={{ data: data?.items, error, refetch }}
      recordId={truckId}
    >
      {(truck) => <TruckForm {...props} truck={truck} otherTrucks={otherTrucks} />}
    </RecordLoader>
  );
}
