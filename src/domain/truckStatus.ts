import type { TruckOverview } from '@/api/schema';

import { filterBySearch } from './textSearch';

export type TruckStatus =
  'lockedOut' | 'defects' | 'noChecklist' | 'checklistWithdrawn' | 'checked' | 'notChecked';

export const TRUCK_FILTERS = ['all', 'lockedOut', 'notChecked'] as const;

export type TruckFilter = (typeof TRUCK_FILTERS)[number];

/** The most urgent fact about the truck. */
export function getTruckStatus(truck: TruckOverview): TruckStatus {
  if (truck.lockedOut) return 'lockedOut';
  if (!truck.checklist) return 'noChecklist';
  if (truck.checklist.status === 'withdrawn') return 'checklistWithdrawn';
  if (truck.openDefectCount > 0) return 'defects';
  return truck.checkedToday ? 'checked' : 'notChecked';
}

export function filterTrucks(trucks: TruckOverview[], filter: TruckFilter): TruckOverview[] {
  if (filter === 'lockedOut') return trucks.filter((truck) => truck.lockedOut);
  if (filter === 'notChecked') return trucks.filter((truck) => !truck.checkedToday);
  return trucks;
}

export function searchTrucks(trucks: TruckOverview[], searchText: string): TruckOverview[] {
  return filterBySearch(trucks, searchText, ({ fleetNumber, model }) => [fleetNumber, model]);
}

/** Lock-outs, then trucks with defects, then the rest. Each group keeps its order. */
export function sortByUrgency(trucks: TruckOverview[]): TruckOverview[] {
  const getUrgency = (truck: TruckOverview): number =>
    truck.lockedOut ? 2 : Math.min(truck.openDefectCount, 1);
  return [...trucks].sort((first, second) => getUrgency(second) - getUrgency(first));
}
