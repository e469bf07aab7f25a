import CircleCheck from 'lucide-react-native/icons/circle-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DefectStatus } from '@/api/schema';
import { ListScreen } from '@/components/shared/ListScreen';
import { StateMessage } from '@/components/shared/StateMessage';
import { SegmentedControl } from '@/components/ui';
import { useDefects } from '@/hooks/useDefects';
import type { ScreenProps } from '@/navigation/routes';
import { getPaginationProps } from '@/screens/manager/parts/pagination';
import { usePhotoViewer } from '@/screens/manager/parts/usePhotoViewer';
import { useScrollReset } from '@/screens/manager/parts/useScrollReset';

import { DefectCard } from './DefectCard';

export function DefectsScreen({ route }: ScreenProps<'Defects'>): ReactElement {
  const { t } = useTranslation();
  const truck = route.params?.truck;
  const [status, setStatus] = useState<DefectStatus>('open');
  const query = useDefects({ status, truckId: truck?.id });
  const { openPhoto, photoViewer } = usePhotoViewer();
  const scrollResetProps = useScrollReset(status);
  const pages = query.data?.pages ?? [];
  const openLabel = [t('fleet.defects.tabs.open'), pages[0]?.openCount].join(' ').trim();

  return (
    <>
      <ListScreen
        title={t('fleet.defects.title')}
        subtitle={truck?.fleetNumber}
        toolbar={
          <SegmentedControl
            accessibilityLabel={t('fleet.defects.status')}
            options={[
              { value: 'open', label: openLabel },
              { value: 'resolved', label: t('fleet.defects.tabs.resolved') },
            ]}
            value={status}
            onChange={setStatus}
          />
        }
        query={query}
        emptyState={
          <StateMessage
            icon={status === 'open' ? CircleCheck : Wrench}
            tone={status === 'open' ? 'success' : 'neutral'}
            title={t(`fleet.defects.empty.${status}.title`)}
            message={t(`fleet.defects.empty.${status}.message`)}
          />
        }
        list={{
          data: pages.flatMap(({ items, today }) => items.map((defect) => ({ defect, today }))),
          keyExtractor: ({ defect }) => defect.id,
          renderItem: ({ item }) => <DefectCard {...item} onOpenPhoto={openPhoto} />,
          ...scrollResetProps,
          ...getPaginationProps(query),
        }}
      />
      {photoViewer}
    </>
  );
}
