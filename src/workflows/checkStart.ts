import type { ChecklistSnapshot, Language } from '@/api/schema';
import { abandonSession, createCheckSession } from '@/domain/checkSession';
import { isTruckLockedOut } from '@/domain/lockOut';
import type { CachedTruck } from '@/store/fleetStore';
import { downloadChecklist, listDownloadedChecklists } from '@/sync/checklistDownloads';
import { TAP_REFRESH_TIMEOUT_MS } from '@/sync/truckRefresher';

import { recordModuleStatus } from './interlock';
import { readModule, TapFailure, type TapOptions } from './moduleTap';
import type { Runtime } from './runtime';

export interface CheckTarget {
  truck: CachedTruck;
  snapshot: ChecklistSnapshot;
}

export type TruckReadiness =
  | ({ kind: 'ready' } & CheckTarget)
  | ({ kind: 'locked_out' } & CheckTarget)
  | { kind: 'not_registered' }
  | { kind: 'no_checklist' | 'checklist_withdrawn' | 'already_unlocked'; truck: CachedTruck }
  | { kind: 'checklist_missing'; truck: CachedTruck; qrToken: string };

/** The tap can also turn out to confirm the driver's own unlock attempt. */
export type TruckIdentification = TruckReadiness | { kind: 'unlock_confirmed'; sessionId: string };

export async function identifyTruck(
  runtime: Runtime,
  options: TapOptions,
): Promise<TruckIdentification> {
  const { sessions } = runtime.stores;
  const status = await readModule(runtime.services.nfcReader, options);
  const attempts = sessions.listRecords().filter((session) => session.unlockAttemptExpiry !== null);
  await recordModuleStatus(runtime, status);
  const confirmed = attempts.find(({ id }) => sessions.getRecord(id)?.unlockConfirmed);
  if (confirmed) return { kind: 'unlock_confirmed', sessionId: confirmed.id };

  const outcome = await runtime.truckRefresher.refreshTruck(status.moduleId);
  if (outcome === 'refused') throw new TapFailure('inactive_member');
  const truck = findTruck(runtime, status.moduleId);
  if (truck && outcome === 'refreshed') await downloadNewVersion(runtime, truck);
  if (truck && status.state === 'unlocked') return { kind: 'already_unlocked', truck };
  return getTruckReadiness(runtime, status.moduleId);
}

/** Whether a check of the locked truck with `moduleId` can start, from the caches alone. */
export function getTruckReadiness(runtime: Runtime, moduleId: string): TruckReadiness {
  const truck = findTruck(runtime, moduleId);
  if (!truck) return { kind: 'not_registered' };
  if (!truck.checklist) return { kind: 'no_checklist', truck };
  const { status, qrToken } = truck.checklist;
  if (status !== 'published') return { kind: 'checklist_withdrawn', truck };
  const snapshot = findSnapshot(runtime, truck);
  if (!snapshot) return { kind: 'checklist_missing', truck, qrToken };
  const isLockedOut = isTruckLockedOut(truck, runtime.stores.sessions.listRecords());
  return { kind: isLockedOut ? 'locked_out' : 'ready', truck, snapshot };
}

/** Resolves the new session's ID. */
export async function startCheck(
  { services, stores }: Runtime,
  { truck, snapshot }: CheckTarget,
  language: Language,
): Promise<string> {
  const driver = stores.account.getAccount();
  if (!driver) throw new TapFailure('inactive_member');
  const now = services.clock.getTime();
  // The new check replaces any earlier pass of its truck, even after it is pruned itself.
  await stores.sessions.forceUpdateOfAllSessions((session) => {
    const isDriversRunningCheck = session.driverId === driver.id && session.state === 'in_progress';
    const isReplaced = session.truck.id === truck.id || isDriversRunningCheck;
    return isReplaced ? abandonSession(session, 'cancelled', now) : session;
  });
  const sequenceNumbers = stores.sessions.listRecords().map((session) => session.sequenceNumber);
  const session = createCheckSession({
    id: services.createUuid(),
    sequenceNumber: Math.max(0, ...sequenceNumbers) + 1,
    driver,
    truck,
    snapshot,
    language,
    now,
  });
  await stores.sessions.addSession(session);
  return session.id;
}

function findTruck({ stores }: Runtime, moduleId: string): CachedTruck | undefined {
  const orgId = stores.account.getAccount()?.organisation?.id;
  if (!orgId) return undefined;
  return stores.fleet.listTrucks(orgId).find((truck) => truck.nfcModuleId === moduleId);
}

function findSnapshot(runtime: Runtime, truck: CachedTruck): ChecklistSnapshot | undefined {
  return listDownloadedChecklists(runtime).find((item) => item.checklistId === truck.checklistId);
}

/** If the download fails, the check uses the version that the phone has. */
async function downloadNewVersion(runtime: Runtime, truck: CachedTruck): Promise<void> {
  const snapshot = findSnapshot(runtime, truck);
  if (!snapshot || !truck.checklist || snapshot.version >= truck.checklist.version) return;
  await Promise.allSettled([downloadChecklist(runtime, snapshot.qrToken, TAP_REFRESH_TIMEOUT_MS)]);
}
