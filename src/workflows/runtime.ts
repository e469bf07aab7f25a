import { applyExpiry } from '@/domain/sessionExpiry';
import type { AppServices } from '@/services/appServices';
import { loadStores, retryFailedWrites, type StoreContext } from '@/store/stores';
import { refreshAccount } from '@/sync/accountRefresh';
import { refreshChecklists } from '@/sync/checklistDownloads';
import { createTruckRefresher, type TruckRefresher } from '@/sync/truckRefresher';
import { createUploadQueue, type UploadQueue } from '@/sync/uploadQueue';

const MAINTENANCE_INTERVAL_MS = 1_000;

/** The app without its screens: the stores and the work that keeps them current. */
export interface Runtime extends StoreContext {
  uploadQueue: UploadQueue;
  truckRefresher: TruckRefresher;
}

export async function loadRuntime(services: AppServices): Promise<Runtime> {
  const stores = await loadStores(services);
  const context = { services, stores };
  await expireSessions(context);
  await stores.snapshots.pruneSnapshots(stores.sessions.listRecords());
  return {
    ...context,
    uploadQueue: createUploadQueue(context),
    truckRefresher: createTruckRefresher(context),
  };
}

/** Starts the background work, and returns the function that stops it permanently. */
export function startRuntime(runtime: Runtime): () => void {
  const { services, stores } = runtime;
  const unsubscribe = services.connectivity.subscribe((isConnected) => {
    const previous = stores.network.getState();
    stores.network.setState({ isConnected });
    // A change from mobile data to the site's Wi-Fi has no disconnected state in between.
    const wasUnreachable =
      !previous.isConnected || previous.isUploadDelayed || previous.isFleetStale;
    if (isConnected && wasUnreachable) void synchronizeWithServer(runtime);
  });
  const maintenanceTimer = setInterval(() => {
    void expireSessions(runtime);
    void retryFailedWrites(stores);
  }, MAINTENANCE_INTERVAL_MS);
  void synchronizeWithServer(runtime);

  return function stopRuntime() {
    unsubscribe();
    clearInterval(maintenanceTimer);
    runtime.uploadQueue.stopQueue();
  };
}

/** Sends what is pending and refreshes every cache. A failure leaves that cache as it is. */
export async function synchronizeWithServer(runtime: Runtime): Promise<void> {
  void runtime.uploadQueue.sendPending();
  await Promise.allSettled([
    refreshAccount(runtime),
    runtime.truckRefresher.refreshFleet(),
    refreshChecklists(runtime),
  ]);
}

/** Stores each expiry, so that setting the clock back cannot revive a pass. */
export function expireSessions(
  { services, stores }: StoreContext,
  now = services.clock.getTime(),
): Promise<void> {
  return stores.sessions.forceUpdateOfAllSessions((session) => applyExpiry(session, now));
}
