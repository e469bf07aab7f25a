import { hasStatus } from '@/api/apiError';
import type { Truck } from '@/api/schema';
import type { CheckSession } from '@/domain/checkSession';
import { findLockedOutTruck } from '@/domain/lockOut';
import { isAcknowledged } from '@/domain/sessionUpload';
import type { StoreContext } from '@/store/stores';

import { getMemberAccess, type MemberAccess, updateCachedAccount } from './credentials';

/** How long a driver at a truck waits for the server before the cache is used. */
export const TAP_REFRESH_TIMEOUT_MS = 2_000;

type TruckRefreshOutcome = 'refreshed' | 'unreachable' | 'refused';

export interface TruckRefresher {
  refreshFleet(): Promise<TruckRefreshOutcome>;
  refreshTruck(moduleId: string): Promise<TruckRefreshOutcome>;
}

interface TruckRequest {
  fetchTrucks(access: MemberAccess): Promise<Truck[]>;
  /** Whether the absence of `truck` from the response means that it is no longer registered. */
  coversTruck(truck: Truck): boolean;
}

/** What the phone knew when a request started. */
interface RequestStart {
  orgId: string;
  requestNumber: number;
  /** Lock-outs that the server already had, so that its response accounts for them. */
  acknowledgedLockOuts: CheckSession[];
}

export function createTruckRefresher(context: StoreContext): TruckRefresher {
  const { services, stores } = context;
  let requestCount = 0;
  /** By truck ID, the `requestCount` when a response last reported it locked out or removed. */
  const restrictionMarks = new Map<string, number>();

  /** Responses can arrive out of order, so only a request started later lifts a restriction. */
  function canRelease(truck: Truck, start: RequestStart): boolean {
    return !truck.lockedOut && start.requestNumber > (restrictionMarks.get(truck.id) ?? 0);
  }

  function cacheTrucks(trucks: Truck[], request: TruckRequest, start: RequestStart): Promise<void> {
    const fetchedAt = services.clock.getTime();
    const reportedIds = new Set(trucks.map(({ id }) => id));
    return stores.fleet.forceRecordUpdate(start.orgId, (cachedTrucks = []) => {
      const trucksById = new Map(cachedTrucks.map((truck) => [truck.id, truck]));
      for (const truck of cachedTrucks) {
        if (reportedIds.has(truck.id) || !request.coversTruck(truck)) continue;
        restrictionMarks.set(truck.id, requestCount);
        trucksById.delete(truck.id);
      }
      for (const truck of trucks) {
        if (truck.lockedOut) restrictionMarks.set(truck.id, requestCount);
        else if (!canRelease(truck, start)) continue;
        trucksById.set(truck.id, { ...truck, fetchedAt });
      }
      return [...trucksById.values()];
    });
  }

  async function releaseLockOuts(trucks: Truck[], start: RequestStart): Promise<void> {
    for (const session of start.acknowledgedLockOuts) {
      const truckId = findLockedOutTruck(session, stores.fleet.listTrucks(start.orgId))?.id;
      if (!trucks.some((truck) => truck.id === truckId && canRelease(truck, start))) continue;
      await stores.sessions.forceSessionUpdate(session.id, (current) => ({
        ...current,
        isLockOutActive: false,
      }));
    }
  }

  async function handleFailure(error: unknown, access: MemberAccess): Promise<TruckRefreshOutcome> {
    if (hasStatus(error, 403)) {
      await updateCachedAccount(context, access.credentialId, (account) => ({
        ...account,
        membership: account.membership && { ...account.membership, active: false },
      }));
    }
    if (hasStatus(error, 401, 403)) return 'refused';
    stores.network.setState({ isFleetStale: true });
    return 'unreachable';
  }

  async function runRequest(request: TruckRequest): Promise<TruckRefreshOutcome> {
    const access = getMemberAccess(context);
    if (!access) return 'refused';
    requestCount += 1;
    const start = {
      orgId: access.orgId,
      requestNumber: requestCount,
      acknowledgedLockOuts: stores.sessions
        .listRecords()
        .filter((session) => session.isLockOutActive && isAcknowledged(session)),
    };
    let trucks: Truck[];
    try {
      trucks = await request.fetchTrucks(access);
    } catch (error) {
      return handleFailure(error, access);
    }
    await cacheTrucks(trucks, request, start);
    await releaseLockOuts(trucks, start);
    stores.network.setState({ isFleetStale: false });
    return 'refreshed';
  }

  return {
    refreshFleet: () =>
      runRequest({
        fetchTrucks: async ({ api }) => (await api.listTrucks()).items,
        coversTruck: () => true,
      }),

    refreshTruck: (moduleId) =>
      runRequest({
        async fetchTrucks({ api }) {
          try {
            return [await api.getTruckByModule(moduleId, TAP_REFRESH_TIMEOUT_MS)];
          } catch (error) {
            if (hasStatus(error, 404)) return [];
            throw error;
          }
        },
        coversTruck: (truck) => truck.nfcModuleId === moduleId,
      }),
  };
}
