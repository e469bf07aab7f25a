import type { HttpClient } from '../httpClient';
import type {
  ChecklistAssignment,
  Truck,
  TruckCreate,
  TruckList,
  TruckOverviewList,
  TruckUpdate,
} from '../schema';

export interface TruckApi {
  listTrucks(): Promise<TruckList>;
  getTruckByModule(moduleId: string, timeoutMs?: number): Promise<Truck>;
  listTruckOverviews(): Promise<TruckOverviewList>;
  listDeletedTrucks(moduleId?: string): Promise<TruckList>;
  createTruck(truck: TruckCreate): Promise<Truck>;
  updateTruck(truckId: string, update: TruckUpdate): Promise<Truck>;
  deleteTruck(truckId: string): Promise<void>;
  restoreTruck(truckId: string, update: TruckUpdate): Promise<Truck>;
  assignChecklist(assignment: ChecklistAssignment): Promise<TruckList>;
}

export function createTruckApi(http: HttpClient): TruckApi {
  return {
    listTrucks: () => http.sendRequest({ url: '/trucks' }),
    getTruckByModule: (moduleId, timeout) =>
      http.sendRequest({ url: `/trucks/by-nfc/${encodeURIComponent(moduleId)}`, timeout }),
    listTruckOverviews: () => http.sendRequest({ url: '/trucks/overview' }),
    listDeletedTrucks: (nfcModuleId) =>
      http.sendRequest({ url: '/trucks/deleted', params: { nfcModuleId } }),
    createTruck: (data) => http.sendRequest({ method: 'POST', url: '/trucks', data }),
    updateTruck: (id, data) => http.sendRequest({ method: 'PATCH', url: `/trucks/${id}`, data }),
    deleteTruck: (id) => http.sendRequest({ method: 'DELETE', url: `/trucks/${id}` }),
    restoreTruck: (id, data) =>
      http.sendRequest({ method: 'POST', url: `/trucks/${id}/restore`, data }),
    assignChecklist: (data) =>
      http.sendRequest({ method: 'POST', url: '/trucks/assign-checklist', data }),
  };
}
