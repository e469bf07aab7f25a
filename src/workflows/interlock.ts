import type { Truck } from '@/api/schema';
import type { CheckSession } from '@/domain/checkSession';
import { isTruckLockedOut } from '@/domain/lockOut';
import { applyModuleObservation, confirmUnlock } from '@/domain/moduleObservation';
import { hasPendingUnlockAttempt } from '@/domain/sessionExpiry';
import {
  encodeUnlockCommand,
  getCommandExpiry,
  LOCK_COMMAND,
  type ModuleStatus,
} from '@/domain/truckProtocol';
import { evaluateUnlock } from '@/domain/unlockPolicy';
import { runWithSettledStores } from '@/store/stores';

import { TapFailure, tapModule, type TapOptions } from './moduleTap';
import { expireSessions, type Runtime } from './runtime';

/** Resolves once the module has confirmed the unlock. Also confirms an earlier attempt. */
export async function unlockTruck(
  runtime: Runtime,
  sessionId: string,
  options: TapOptions,
): Promise<void> {
  const { services, stores } = runtime;
  const { nfcModuleId } = getSession(runtime, sessionId).truck;
  if ((await runtime.truckRefresher.refreshTruck(nfcModuleId)) === 'refused') {
    throw new TapFailure('inactive_member');
  }
  // Fails before the tap if the unlock would be refused.
  if (!hasPendingUnlockAttempt(getSession(runtime, sessionId), services.clock.getTime())) {
    assertUnlockAllowed(runtime, sessionId, nfcModuleId);
  }

  await tapModule(services.nfcReader, options, async ({ status, sendCommand }) => {
    await recordModuleStatus(runtime, status);
    if (status.moduleId === nfcModuleId && status.state === 'unlocked') {
      if (getSession(runtime, sessionId).unlockConfirmed) return;
      throw new TapFailure('already_unlocked');
    }

    assertUnlockAllowed(runtime, sessionId, status.moduleId);
    const commandExpiry = getCommandExpiry(services.clock.getTime());
    await stores.sessions.updateSession(sessionId, (session) => ({
      ...session,
      unlockAttemptExpiry: commandExpiry,
    }));
    // A lock-out can arrive while the attempt is stored, so the decision is made again.
    await runWithSettledStores(stores, async () => {
      try {
        if (options.signal.aborted) throw new TapFailure('cancelled');
        assertUnlockAllowed(runtime, sessionId, status.moduleId);
      } catch (error) {
        await discardUnlockAttempt(runtime, sessionId);
        throw error;
      }
      // Nothing is awaited between the decision and the write.
      return sendCommand(encodeUnlockCommand(sessionId, commandExpiry), 'unlocked');
    });
    // The reply to this very command counts, whatever has happened to the clock or the sign-in.
    await stores.sessions.forceSessionUpdate(sessionId, confirmUnlock);
  });
}

/** Resolves once the module has confirmed the lock. Locking causes no lock-out. */
export function lockTruck(runtime: Runtime, moduleId: string, options: TapOptions): Promise<void> {
  return tapModule(runtime.services.nfcReader, options, async ({ status, sendCommand }) => {
    await recordModuleStatus(runtime, status);
    if (status.moduleId !== moduleId) throw new TapFailure('wrong_truck');
    await recordModuleStatus(runtime, await sendCommand(LOCK_COMMAND, 'locked'));
    await runtime.stores.sessions.forceUpdateOfAllSessions((session) =>
      session.truck.nfcModuleId === moduleId && session.endReason === 'shutdown'
        ? { ...session, isLockConfirmed: true }
        : session,
    );
  });
}

/** Asks the server about the session's truck, and resolves whether it is still locked out. */
export async function refreshLockOut(runtime: Runtime, session: CheckSession): Promise<boolean> {
  await runtime.truckRefresher.refreshTruck(session.truck.nfcModuleId);
  const truck = findCheckedTruck(runtime, session);
  return truck !== undefined && isTruckLockedOut(truck, runtime.stores.sessions.listRecords());
}

export function dismissTruckInUse({ stores }: Runtime, sessionId: string): Promise<void> {
  return stores.sessions.forceSessionUpdate(sessionId, (session) => ({
    ...session,
    isTruckInUse: false,
  }));
}

export function recordModuleStatus(
  { services, stores }: Runtime,
  status: ModuleStatus,
): Promise<void> {
  const observation = {
    status,
    signedInUserId: stores.account.getAccount()?.id,
    now: services.clock.getTime(),
  };
  return stores.sessions.forceUpdateOfAllSessions((session) =>
    applyModuleObservation(session, observation),
  );
}

/** An attempt without a command would take another phone's unlock for its own. */
function discardUnlockAttempt({ stores }: Runtime, sessionId: string): Promise<void> {
  return stores.sessions.forceSessionUpdate(sessionId, (session) => ({
    ...session,
    unlockAttemptExpiry: null,
  }));
}

function getSession({ stores }: Runtime, sessionId: string): CheckSession {
  const session = stores.sessions.getRecord(sessionId);
  if (!session) throw new TapFailure('not_passed');
  return session;
}

function findCheckedTruck({ stores }: Runtime, session: CheckSession): Truck | undefined {
  return stores.fleet.listTrucks(session.orgId).find(({ id }) => id === session.truck.id);
}

function assertUnlockAllowed(runtime: Runtime, sessionId: string, moduleId: string): void {
  const { services, stores } = runtime;
  const session = getSession(runtime, sessionId);
  const now = services.clock.getTime();
  const decision = evaluateUnlock({
    session,
    sessions: stores.sessions.listRecords(),
    account: stores.account.getAccount(),
    truck: findCheckedTruck(runtime, session),
    moduleId,
    now,
  });
  if (decision === 'allowed') return;
  void expireSessions(runtime, now);
  throw new TapFailure(decision);
}
