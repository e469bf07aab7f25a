import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppServices } from '@/services/appServices';

import { type AccountStore, createAccountStore } from './accountStore';
import { createFleetStore, type FleetStore } from './fleetStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createSnapshotStore, type SnapshotStore } from './snapshotStore';

export interface NetworkState {
  isConnected: boolean;
  /** The latest truck request got no usable response. */
  isFleetStale: boolean;
  /** The upload queue waits for its next retry. */
  isUploadDelayed: boolean;
  uploadingSessionId: string | null;
}

export interface Stores {
  account: AccountStore;
  sessions: SessionStore;
  fleet: FleetStore;
  snapshots: SnapshotStore;
  /** In memory only. */
  network: StoreApi<NetworkState>;
  /** Tokens that a password change on this phone replaces. Their 401 signs nobody out. */
  replacedTokens: Set<string | null>;
}

export interface StoreContext {
  services: AppServices;
  stores: Stores;
}

export async function loadStores(services: AppServices): Promise<Stores> {
  const persistedStores = {
    account: createAccountStore(services),
    sessions: createSessionStore(services),
    fleet: createFleetStore(services),
    snapshots: createSnapshotStore(services),
  };
  await Promise.all(Object.values(persistedStores).map((store) => store.loadRecords()));
  const network = createStore<NetworkState>(() => ({
    isConnected: true,
    isFleetStale: false,
    isUploadDelayed: false,
    uploadingSessionId: null,
  }));
  return { ...persistedStores, network, replacedTokens: new Set() };
}

export async function retryFailedWrites(stores: Stores): Promise<void> {
  const { sessions, fleet, account, snapshots } = stores;
  await Promise.all(
    [sessions, fleet, account, snapshots].map((store) => store.retryFailedWrites()),
  );
}

/**
 * An update shows in a store only after its write. This calls `operation` at a moment when no
 * update of a session, a truck or the account is pending, so that it reads all that the phone knows.
 */
export async function runWithSettledStores<Result>(
  { sessions, fleet, account }: Stores,
  operation: () => Promise<Result>,
): Promise<Result> {
  const stores = [sessions, fleet, account];
  while (stores.some((store) => store.listPendingIds().length > 0)) {
    await Promise.all(stores.map((store) => store.waitForUpdates()));
  }
  return operation();
}
