import type { Truck } from '@/api/schema';

import type { CheckSession } from './checkSession';
import { isTruckLockedOut } from './lockOut';

/** What the driver is told about an ended check. It permits nothing: `evaluateUnlock` does. */
export type ResultStatus =
  | 'passed'
  | 'unconfirmed'
  | 'unlocked'
  | 'completed'
  | 'locked_out'
  | 'truck_removed'
  | 'shutdown'
  | 'released'
  | 'photo_missing'
  | 'expired'
  | 'cancelled';

export function getResultStatus(
  session: CheckSession,
  sessions: readonly CheckSession[],
  truck: Truck | undefined,
): ResultStatus {
  const { endReason, unlockConfirmed } = session;
  const hasUnlockAttempt = session.unlockAttemptExpiry !== null;
  if (endReason === 'shutdown' && session.isLockOutActive) return 'shutdown';
  if (endReason && endReason !== 'shutdown' && !hasUnlockAttempt) return endReason;
  if (unlockConfirmed && !session.isTruckInUse) return 'completed';
  if (truck && isTruckLockedOut(truck, sessions)) return 'locked_out';
  if (endReason === 'shutdown') return 'released';
  if (unlockConfirmed) return 'unlocked';
  if (hasUnlockAttempt) return 'unconfirmed';
  return truck?.nfcModuleId === session.truck.nfcModuleId ? 'passed' : 'truck_removed';
}

/** Whether a locked-out truck may still be unlocked, as far as this check knows. */
export function needsLock(session: CheckSession, status: ResultStatus): boolean {
  if (status === 'shutdown') return !session.isLockConfirmed;
  return status === 'locked_out' && (session.isTruckInUse || session.unlockAttemptExpiry !== null);
}
