import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  ChecklistAssignment,
  Truck,
  TruckCreate,
  TruckList,
  TruckOverviewList,
} from '@/api/schema';

import { useApi } from './useAccount';

export function useTruckOverviews(): UseQueryResult<TruckOverviewList> {
  const api = useApi();
  return useQuery({ queryKey: ['truckOverviews'], queryFn: () => api.listTruckOverviews() });
}

export function useDeletedTrucks(): UseQueryResult<TruckList> {
  const api = useApi();
  return useQuery({ queryKey: ['deletedTrucks'], queryFn: () => api.listDeletedTrucks() });
}

/** "register" creates the truck only if no deleted truck had its module. */
export type TruckSaveTarget =
  { action: 'register' | 'create' } | { action: 'update' | 'restore'; truckId: string };

type TruckSaveRequest = TruckSaveTarget & { values: TruckCreate };

type TruckSaveResult = { savedTruck: Truck } | { restorableTrucks: Truck[] };

export function useSaveTruck(): UseMutationResult<TruckSaveResult, Error, TruckSaveRequest> {
  const api = useApi();
  return useMutation({
    async mutationFn({ values, ...target }): Promise<TruckSaveResult> {
      if (target.action === 'update') {
        return { savedTruck: await api.updateTruck(target.truckId, values) };
      }
      if (target.action === 'restore') {
        // An optional field that was left empty keeps the deleted truck's value.
        const update = {
          ...values,
          model: values.model || undefined,
          checklistId: values.checklistId ?? undefined,
        };
        return { savedTruck: await api.restoreTruck(target.truckId, update) };
      }
      if (target.action === 'register') {
        const { items } = await api.listDeletedTrucks(values.nfcModuleId);
        if (items.length > 0) return { restorableTrucks: items };
      }
      return { savedTruck: await api.createTruck(values) };
    },
  });
}

export function useDeleteTruck(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: (truckId) => api.deleteTruck(truckId) });
}

export function useAssignChecklist(): UseMutationResult<TruckList, Error, ChecklistAssignment> {
  const api = useApi();
  return useMutation({ mutationFn: (assignment) => api.assignChecklist(assignment) });
}
