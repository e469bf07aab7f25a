import { hasStatus } from '@/api/apiError';
import type { Truck } from '@/api/schema';
import type { CheckSession } from '@/domain/checkSession';
import { findLockedOutTruck } from '@/domain/lockOut';
import { isAcknowledged } from '@/domain/sessionUpload';
import { truckSchema } from '@/store/fleetStore';
import type { StoreContext } from '@/store/stores';

import { getMemberAccess, type MemberAccess, updateCachedAccount } from './credentials';
import { parseResponse } from './parseResponse';

/** How long a driver at a truck waits for the server before the cache is used. */
export const TAP_REFRESH_TIMEOUT_MS = 2_000;

const trucksSchema = truckSchema.array();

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

interface TruckResponse {
  request: TruckRequest;
  trucksById: ReadonlyMap<string, Truck>;
}

interface ActiveRequest {
  orgId: string;
  /** Lock-outs that the server had when the request started, so that its response covers them. */
  acknowledgedLockOuts: CheckSession[];
  /** Responses to other requests that have arrived since. Any of them can be the newer one. */
  concurrentResponses: TruckResponse[];
}

function indexById<Item extends Truck>(trucks: readonly Item[]): Map<string, Item> {
  return new Map(trucks.map((truck) => [truck.id, truck]));
}

/** Whether `truck` is free to use, and no concurrent response says otherwise. */
function canRelease(truck: Truck, { concurrentResponses }: ActiveRequest): boolean {
  const isContradicted = concurrentResponses.some(({ request, trucksById }) => {
    const other = trucksById.get(truck.id);
    if (!other) return request.coversTruck(truck);
    return other.lockedOut || other.nfcModuleId !== truck.nfcModuleId;
  });
  return !truck.lockedOut && !isContradicted;
}

export function createTruckRefresher(context: StoreContext): TruckRefresher {
  const { services, stores } = context;
  const activeRequests = new Set<ActiveRequest>();

  function cacheTrucks(
    { request, trucksById }: TruckResponse,
    active: ActiveRequest,
  ): Promise<void> {
    const fetchedAt = services.clock.getTime();
    const acceptedTrucks = [...trucksById.values()]
      .filter((truck) => truck.lockedOut || canRelease(truck, active))
      .map((truck) => ({ ...truck, fetchedAt }));
    return stores.fleet.forceRecordUpdate(active.orgId, (cachedTrucks = []) => {
      const registeredTrucks = cachedTrucks.filter(
        (truck) => trucksById.has(truck.id) || !request.coversTruck(truck),
      );
      return [...indexById([...registeredTrucks, ...acceptedTrucks]).values()];
    });
  }

  async function releaseLockOuts(
    { trucksById }: TruckResponse,
    active: ActiveRequest,
  ): Promise<void> {
    for (const session of active.acknowledgedLockOuts) {
      const cachedTruck = findLockedOutTruck(session, stores.fleet.listTrucks(active.orgId));
      const truck = cachedTruck && trucksById.get(cachedTruck.id);
      if (!truck || !canRelease(truck, active)) continue;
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
    const active: ActiveRequest = {
      orgId: access.orgId,
      acknowledgedLockOuts: stores.sessions
        .listRecords()
        // Another organisation can register the same module, and knows nothing of the defect.
        .filter((session) => session.orgId === access.orgId)
        .filter((session) => session.isLockOutActive && isAcknowledged(session)),
      concurrentResponses: [],
    };
    activeRequests.add(active);
    let trucks: Truck[];
    try {
      trucks = parseResponse(trucksSchema, await request.fetchTrucks(access));
    } catch (error) {
      return handleFailure(error, access);
    } finally {
      activeRequests.delete(active);
    }
    const response = { request, trucksById: indexById(trucks) };
    activeRequests.forEach((other) => other.concurrentResponses.push(response));
    await cacheTrucks(response, active);
    await releaseLockOuts(response, active);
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
