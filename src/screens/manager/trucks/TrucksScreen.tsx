import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '@/components/shared/ListScreen';
import { Chip, ChipRow, FloatingButton, SearchField } from '@/components/ui';
import {
  filterTrucks,
  searchTrucks,
  sortByUrgency,
  TRUCK_FILTERS,
  type TruckFilter,
} from '@/domain/truckStatus';
import { useTruckOverviews } from '@/hooks/useTrucks';
import type { ScreenProps } from '@/navigation/routes';
import { useScrollReset } from '@/screens/manager/parts/useScrollReset';

import { NoTrucksMessage } from './NoTrucksMessage';
import { TruckCard } from './TruckCard';

export function TrucksScreen({ navigation, route }: ScreenProps<'Trucks'>): ReactElement {
  const { t } = useTranslation();
  const query = useTruckOverviews();
  const [searchText, setSearchText] = useState('');
  const [selectedFilter, setSelectedFilter] = useState<TruckFilter>(route.params?.filter ?? 'all');
  const { items: trucks = [], today = '' } = query.data ?? {};
  const matchingTrucks = searchTrucks(trucks, searchText);
  const hasTrucks = trucks.length > 0;
  const scrollResetProps = useScrollReset(`${selectedFilter}/${searchText}`);

  function clearFilters(): void {
    setSearchText('');
    setSelectedFilter('all');
  }

  const toolbar = (
    <>
      <SearchField
        placeholder={t('fleet.trucks.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChipRow>
        {TRUCK_FILTERS.map((filter) => {
          const label = t(`fleet.trucks.filters.${filter}`);
          return (
            <Chip
              key={filter}
              label={hasTrucks ? `${label} ${filterTrucks(matchingTrucks, filter).length}` : label}
              isSelected={filter === selectedFilter}
              onPress={() => setSelectedFilter(filter)}
            />
          );
        })}
      </ChipRow>
    </>
  );

  return (
    <ListScreen
      title={t('fleet.trucks.title')}
      toolbar={(hasTrucks || query.isPending) && toolbar}
      query={query}
      emptyState={<NoTrucksMessage isFiltered={hasTrucks} onClearFilters={clearFilters} />}
      listAction={{
        icon: ClipboardCheck,
        label: t('fleet.assign.title'),
        onPress: () => navigation.navigate('AssignChecklist'),
      }}
      list={{
        ...scrollResetProps,
        data: sortByUrgency(filterTrucks(matchingTrucks, selectedFilter)),
        keyExtractor: (truck) => truck.id,
        renderItem: ({ item }) => (
          <TruckCard
            truck={item}
            today={today}
            onPress={() => navigation.navigate('TruckDetail', { truckId: item.id })}
          />
        ),
      }}
      floatingButton={
        hasTrucks && (
          <FloatingButton
            label={t('fleet.trucks.add')}
            onPress={() => navigation.navigate('TruckEditor')}
          />
        )
      }
    />
  );
}
