import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TruckOverview } from '@/api/schema';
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
import { ListActionRow } from '@/screens/manager/parts/ListActionRow';
import { useScrollReset } from '@/screens/manager/parts/useScrollReset';

import { NoTrucksMessage } from './NoTrucksMessage';
import { TruckCard } from './TruckCard';

type Row = 'assignAction' | TruckOverview;

export function TrucksScreen({ navigation, route }: ScreenProps<'Trucks'>): ReactElement {
  const { t } = useTranslation();
  const query = useTruckOverviews();
  const [searchText, setSearchText] = useState('');
  const [selectedFilter, setSelectedFilter] = useState<TruckFilter>(route.params?.filter ?? 'all');
  const { items: trucks = [], today = '' } = query.data ?? {};
  const matchingTrucks = searchTrucks(trucks, searchText);
  const shownTrucks = sortByUrgency(filterTrucks(matchingTrucks, selectedFilter));
  const rows: Row[] = shownTrucks.length > 0 ? ['assignAction', ...shownTrucks] : [];
  const hasTrucks = trucks.length > 0;
  const scrollResetProps = useScrollReset(`${selectedFilter}/${searchText}`);

  function clearFilters(): void {
    setSearchText('');
    setSelectedFilter('all');
  }

  function renderRow(row: Row): ReactElement {
    return row === 'assignAction' ? (
      <ListActionRow
        icon={ClipboardCheck}
        label={t('fleet.assign.title')}
        onPress={() => navigation.navigate('AssignChecklist')}
      />
    ) : (
      <TruckCard
        truck={row}
        today={today}
        onPress={() => navigation.navigate('TruckDetail', { truckId: row.id })}
      />
    );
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
      list={{
        ...scrollResetProps,
        data: rows,
        keyExtractor: (row) => (typeof row === 'string' ? row : row.id),
        getItemType: (row) => typeof row,
        renderItem: ({ item }) => renderRow(item),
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
