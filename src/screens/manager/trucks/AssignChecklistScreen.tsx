import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Truck } from '@/api/schema';
import { ListScreen } from '@/components/shared/ListScreen';
import { showToast } from '@/components/shared/toast';
import { useUnsavedChangesGuard } from '@/components/shared/useUnsavedChangesGuard';
import { Banner, Button, Chip, SearchField } from '@/components/ui';
import { searchTrucks } from '@/domain/truckStatus';
import { useChecklists } from '@/hooks/useChecklists';
import { useAssignChecklist, useTruckOverviews } from '@/hooks/useTrucks';
import { getErrorMessage } from '@/i18n/errorMessage';
import type { ScreenProps } from '@/navigation/routes';
import { useScrollReset } from '@/screens/manager/parts/useScrollReset';
import { spacing } from '@/theme';

import { ChecklistField } from './ChecklistField';
import { NoTrucksMessage } from './NoTrucksMessage';
import { TruckCheckbox } from './TruckCheckbox';

export function AssignChecklistScreen({
  navigation,
  route,
}: ScreenProps<'AssignChecklist'>): ReactElement {
  const { t } = useTranslation();
  const query = useTruckOverviews();
  const assignment = useAssignChecklist();
  const [checklistId, setChecklistId] = useState(route.params?.checklistId ?? null);
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState<Record<string, boolean>>({});
  const scrollResetProps = useScrollReset(searchText);
  const checklists = useChecklists().data;
  const checklist = checklists?.find(({ id }) => id === checklistId);
  const needsPublishedChecklist = checklists?.every(({ status }) => status !== 'published');

  const trucks = query.data?.items ?? [];
  const matchingTrucks = sortUnassignedFirst(searchTrucks(trucks, searchText));
  const isAssigned = (truck: { checklistId: string | null }): boolean =>
    checklistId !== null && truck.checklistId === checklistId;
  const selectableIds = matchingTrucks.filter((truck) => !isAssigned(truck)).map(({ id }) => id);
  const areAllSelected = selectableIds.every((id) => selection[id]);
  const truckIds = trucks
    .filter((truck) => selection[truck.id] && !isAssigned(truck))
    .map(({ id }) => id);
  const allowLeaving = useUnsavedChangesGuard(truckIds.length > 0);

  function selectTrucks(ids: string[], isSelected: boolean): void {
    setSelection({ ...selection, ...Object.fromEntries(ids.map((id) => [id, isSelected])) });
  }

  function assignChecklist(): void {
    if (!checklist) return;
    assignment.mutate(
      { checklistId: checklist.id, truckIds },
      {
        onSuccess({ items }) {
          showToast(t('fleet.assign.done', { count: items.length, name: checklist.name }));
          allowLeaving();
          navigation.goBack();
        },
      },
    );
  }

  function getActionLabel(): string {
    if (!checklist) return t('fleet.editor.chooseChecklist');
    if (truckIds.length === 0) return t('fleet.assign.selectTrucks');
    return t('fleet.assign.action', { count: truckIds.length });
  }

  const toolbar = (
    <>
      <ChecklistField value={checklistId} onChange={setChecklistId} />
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <SearchField
            placeholder={t('common.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
        {selectableIds.length > 0 && (
          <Chip
            role="button"
            label={t(areAllSelected ? 'fleet.assign.selectNone' : 'fleet.assign.selectAll')}
            isSelected={false}
            onPress={() => selectTrucks(selectableIds, !areAllSelected)}
          />
        )}
      </View>
    </>
  );
  const footer = needsPublishedChecklist ? (
    <Button label={t('fleet.setup.checklist')} onPress={() => navigation.navigate('Checklists')} />
  ) : (
    <>
      {assignment.error && <Banner tone="danger">{getErrorMessage(assignment.error, t)}</Banner>}
      <Button
        label={getActionLabel()}
        isDisabled={!checklist || truckIds.length === 0}
        isBusy={assignment.isPending}
        onPress={assignChecklist}
      />
    </>
  );

  return (
    <ListScreen
      title={t('fleet.assign.title')}
      toolbar={trucks.length > 0 && toolbar}
      footer={trucks.length > 0 && footer}
      query={query}
      emptyState={
        <NoTrucksMessage
          isFiltered={trucks.length > 0}
          initialChecklistId={checklist?.id}
          onClearFilters={() => setSearchText('')}
        />
      }
      list={{
        ...scrollResetProps,
        data: matchingTrucks,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => (
          <TruckCheckbox
            truck={item}
            isAssigned={isAssigned(item)}
            isSelected={selection[item.id] ?? false}
            onChange={(isSelected) => selectTrucks([item.id], isSelected)}
          />
        ),
      }}
    />
  );
}

/** Trucks without a published checklist cannot be checked, so they are the ones to assign. */
function sortUnassignedFirst(trucks: Truck[]): Truck[] {
  const getRank = ({ checklist }: Truck): number => (checklist?.status === 'published' ? 1 : 0);
  return [...trucks].sort((first, second) => getRank(first) - getRank(second));
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
