import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { LiveEvent, LockoutEvent } from '@/api/schema';
import { refreshChecklists } from '@/sync/checklistDownloads';
import { coalesceCalls } from '@/sync/coalesceCalls';
import { type LiveConnection, startLiveConnection } from '@/sync/liveConnection';
import { type Runtime, synchronizeWithServer } from '@/workflows/runtime';

import { useAccountState } from './useAccount';
import { useResumeEffect } from './useResumeEffect';
import { useRuntime } from './useRuntime';

/** A shift change brings several checks a second. */
const QUERY_REFRESH_INTERVAL_MS = 1_000;

/** Refreshes caches and queries on the server's events, while an active member is signed in. */
export function useLiveUpdates(onLockOut: (event: LockoutEvent) => void): void {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const credentialId = useAccountState(({ signedIn }) =>
    signedIn?.account.membership?.active ? signedIn.credentialId : null,
  );
  const connectionRef = useRef<LiveConnection | null>(null);
  const reportLockOut = useEffectEvent(onLockOut);

  useEffect(() => {
    if (!credentialId) return;
    const refreshData = createRefresher(runtime, queryClient);
    const connection = startLiveConnection(runtime.services, credentialId, (event) => {
      refreshData(event);
      if (event.type === 'truck_locked_out') reportLockOut(event);
    });
    connectionRef.current = connection;
    return () => {
      connectionRef.current = null;
      connection.stopConnection();
    };
  }, [runtime, queryClient, credentialId]);

  useResumeEffect(() => connectionRef.current?.reconnectNow());
}

function createRefresher(runtime: Runtime, queryClient: QueryClient): (event: LiveEvent) => void {
  const refreshQueries = coalesceCalls(
    () => queryClient.invalidateQueries(),
    QUERY_REFRESH_INTERVAL_MS,
  );
  return (event) => {
    const { type } = event;
    if (type === 'heartbeat') return;
    refreshQueries();
    if (type === 'ready' || type === 'resync') void synchronizeWithServer(runtime);
    if (type === 'checklist_changed') void refreshChecklists(runtime, event.checklistId);
    // Not coalesced, so that a lock-out never waits for a slow earlier request.
    if (type === 'checklist_changed' || type === 'trucks_changed') {
      void runtime.truckRefresher.refreshFleet();
    }
  };
}
