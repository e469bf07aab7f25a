import * as z from 'zod/v3';

import type { Truck } from '@/api/schema';

import { createRecordStore, type RecordStore, type StorageServices } from './recordStore';

export interface CachedTruck extends Truck {
  fetchedAt: number;
}

export const truckSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  fleetNumber: z.string(),
  model: z.string(),
  nfcModuleId: z.string(),
  checklistId: z.string().nullable(),
  checklist: z
    .object({
      id: z.string(),
      name: z.string(),
      status: z.enum(['draft', 'published', 'withdrawn']),
      version: z.number(),
      qrToken: z.string(),
    })
    .nullable(),
  lockedOut: z.boolean(),
  deleted: z.boolean(),
});

const cachedTruckSchema: z.ZodType<CachedTruck> = truckSchema.extend({ fetchedAt: z.number() });

/** One record per organisation, with all its trucks. */
export interface FleetStore extends RecordStore<CachedTruck[]> {
  listTrucks(orgId: string): CachedTruck[];
}

export function createFleetStore(services: StorageServices): FleetStore {
  const store = createRecordStore(services, 'fleet', z.array(cachedTruckSchema));
  return { ...store, listTrucks: (orgId) => store.getRecord(orgId) ?? [] };
}
