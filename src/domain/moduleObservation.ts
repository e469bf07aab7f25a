import type { CheckSession } from './checkSession';
import { hasPendingUnlockAttempt } from './sessionExpiry';
import type { ModuleStatus } from './truckProtocol';

interface ModuleObservation {
  /** From a live read, other than one that may still predate a command just written. */
  status: ModuleStatus;
  signedInUserId: string | undefined;
  now: number;
}

/** Returns `session` itself if the observation tells nothing new about it. */
export function applyModuleObservation(
  session: CheckSession,
  { status, signedInUserId, now }: ModuleObservation,
): CheckSession {
  if (status.moduleId !== session.truck.nfcModuleId) return session;
  if (status.state === 'locked') {
    if (!session.isTruckInUse && session.unlockAttemptExpiry === null) return session;
    return { ...session, isTruckInUse: false, unlockAttemptExpiry: null };
  }
  if (session.driverId !== signedInUserId || !hasPendingUnlockAttempt(session, now)) return session;
  return confirmUnlock(session);
}

export function confirmUnlock(session: CheckSession): CheckSession {
  return {
    ...session,
    state: 'passed',
    endReason: null,
    unlockConfirmed: true,
    unlockAttemptExpiry: null,
    isTruckInUse: true,
  };
}
