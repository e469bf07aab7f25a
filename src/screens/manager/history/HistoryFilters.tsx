import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionState, TruckSummary } from '@/api/schema';
import type { QueryState } from '@/components/shared/QueryContent';
import { Chip, ChipRow, type Option, OptionSheet } from '@/components/ui';
import type { HistoryFilter } from '@/domain/checkHistory';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useMembers } from '@/hooks/useMembers';
import { useDeletedTrucks, useTruckOverviews } from '@/hooks/useTrucks';
import { checkAppearances } from '@/screens/manager/parts/checkAppearances';

import { PeriodFilter } from './PeriodFilter';

const STATES: SessionState[] = ['passed', 'failed', 'abandoned'];

interface HistoryFiltersProps {
  filter: HistoryFilter;
  today: string | undefined;
  /** Offered even if the truck lists have not loaded. */
  initialTruck: TruckSummary | undefined;
  onChange: (changes: HistoryFilter) => void;
}

export function HistoryFilters({
  filter,
  today,
  initialTruck,
  onChange,
}: HistoryFiltersProps): ReactElement {
  const { t } = useTranslation();
  const trucksQuery = useAllTrucks();
  const membersQuery = useMembers();
  const trucks: TruckSummary[] = [...(trucksQuery.data ?? [])];
  if (initialTruck && !trucks.some(({ id }) => id === initialTruck.id)) trucks.push(initialTruck);

  return (
    <ChipRow>
      {!!today && <PeriodFilter range={filter} today={today} onChange={onChange} />}
      <OptionFilter
        label={t('fleet.history.truck')}
        allLabel={t('fleet.history.allTrucks')}
        query={trucksQuery}
        options={trucks.map(({ id, fleetNumber, model, deleted }) => ({
          value: id,
          label: fleetNumber,
          description: [deleted && t('fleet.truckDeleted'), model].filter(Boolean).join(' · '),
        }))}
        value={filter.truckId}
        onChange={(truckId) => onChange({ truckId })}
      />
      <OptionFilter
        label={t('fleet.history.driver')}
        allLabel={t('fleet.history.allDrivers')}
        query={membersQuery}
        // A manager or an inactive member may have been a driver.
        options={(membersQuery.data ?? []).map(({ id, displayName, email }) => ({
          value: id,
          label: displayName,
          // Someone who left and joined again is listed twice.
          description: email === null ? t('team.deleted') : undefined,
        }))}
        value={filter.driverId}
        onChange={(driverId) => onChange({ driverId })}
      />
      <OptionFilter
        label={t('fleet.history.result')}
        allLabel={t('fleet.history.allResults')}
        options={STATES.map((state) => ({
          value: state,
          label: t(`common.checkStates.${state}`),
          ...checkAppearances[state],
        }))}
        value={filter.state}
        onChange={(state) => onChange({ state })}
      />
    </ChipRow>
  );
}

/** The current trucks, then the deleted ones, whose checks stay in the history. */
function useAllTrucks(): QueryState<TruckSummary[]> {
  const current = useTruckOverviews();
  const deleted = useDeletedTrucks();
  const trucks = current.data && deleted.data && [...current.data.items, ...deleted.data.items];
  return {
    // A truck is in both lists until both have been refetched after its deletion.
    data: trucks && [...new Map(trucks.map((truck) => [truck.id, truck])).values()],
    error: current.error ?? deleted.error,
    refetch: () => Promise.all([current.refetch(), deleted.refetch()]),
  };
}

interface OptionFilterProps<Value> {
  label: string;
  allLabel: string;
  /** The source of `options`, if they come from the server. */
  query?: QueryState<unknown>;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function OptionFilter<Value extends string>({
  label,
  allLabel,
  query,
  options,
  value,
  onChange,
}: OptionFilterProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const showErrorToast = useErrorToast();
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function openSheet(): void {
    if (query?.error && !query.data) {
      showErrorToast(query.error);
      void query.refetch();
    } else {
      setIsOpen(true);
    }
  }

  return (
    <>
      <Chip
        role="button"
        label={selectedLabel ?? label}
        accessibilityLabel={`${label}: ${selectedLabel ?? allLabel}`}
        trailingIcon={ChevronDown}
        isSelected={value !== undefined}
        onPress={openSheet}
      />
      {isOpen && (
        <OptionSheet<Value | null>
          title={label}
          options={[{ value: null, label: allLabel }, ...options]}
          selectedValue={value ?? null}
          onSelect={(selectedValue) => onChange(selectedValue ?? undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
