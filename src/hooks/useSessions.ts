import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ChecklistSnapshot } from '@/api/schema';
import type { CheckSession } from '@/domain/checkSession';
import { getResultStatus, type ResultStatus } from '@/domain/resultStatus';
import type { CachedTruck } from '@/store/fleetStore';
import { getCurrentSnapshots, getSnapshotId, type SnapshotReference } from '@/store/snapshotStore';

import { useAccount } from './useAccount';
import { useRuntime } from './useRuntime';

/** Selects from the sessions of all users of this phone. Arrays compare by their items. */
export function useSessionSelector<Value>(selector: (sessions: CheckSession[]) => Value): Value {
  return useStore(
    useRuntime().stores.sessions.state,
    useShallow((state) => selector(Object.values(state.records))),
  );
}

export function useOwnSessions(predicate: (session: CheckSession) => boolean): CheckSession[] {
  const userId = useAccount()?.id;
  return useSessionSelector((sessions) =>
    sessions.filter((session) => session.driverId === userId && predicate(session)),
  );
}

export function useSession(sessionId: string): CheckSession | undefined {
  return useStore(useRuntime().stores.sessions.state, (state) => state.records[sessionId]);
}

/** Renders again only when the selected value changes. Objects compare by their properties. */
export function useSessionValue<Value>(
  sessionId: string,
  selector: (session: CheckSession) => Value,
): Value | undefined {
  return useStore(
    useRuntime().stores.sessions.state,
    useShallow(({ records: { [sessionId]: session } }) => session && selector(session)),
  );
}

export function useSessionSnapshot(session?: SnapshotReference): ChecklistSnapshot | undefined {
  return useStore(
    useRuntime().stores.snapshots.state,
    (state) => session && state.records[getSnapshotId(session)]?.snapshot,
  );
}

export function useSessionTruck(session: CheckSession): CachedTruck | undefined {
  return useStore(useRuntime().stores.fleet.state, (state) =>
    state.records[session.orgId]?.find((truck) => truck.id === session.truck.id),
  );
}

export function useResultStatus(session: CheckSession): ResultStatus {
  const truck = useSessionTruck(session);
  return useSessionSelector((sessions) => getResultStatus(session, sessions, truck));
}

export function useDownloadedChecklists(): ChecklistSnapshot[] {
  const orgId = useAccount()?.organisation?.id ?? '';
  return useStore(
    useRuntime().stores.snapshots.state,
    useShallow((state) => getCurrentSnapshots(Object.values(state.records), orgId)),
  );
}
