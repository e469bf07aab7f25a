import type { Account, Truck } from '@/api/schema';

import type { CheckSession } from './checkSession';
import { isTruckLockedOut } from './lockOut';
import { isPassExpired } from './sessionExpiry';

export interface UnlockRequest {
  session: CheckSession;
  /** Every session on this phone, of all its users. */
  sessions: readonly CheckSession[];
  account: Pick<Account, 'id' | 'membership'> | null;
  /** The phone's current record of the checked truck. */
  truck: Truck | undefined;
  /** The ID that the tapped module reported. */
  moduleId: string;
  now: number;
}

export type UnlockRefusal =
  | 'other_driver'
  | 'inactive_member'
  | 'wrong_truck'
  | 'already_used'
  | 'not_passed'
  | 'expired'
  | 'superseded'
  | 'truck_removed'
  | 'locked_out';

/** The only place that permits an unlock command. */
export function evaluateUnlock(request: UnlockRequest): 'allowed' | UnlockRefusal {
  const { session, sessions, account, truck, moduleId, now } = request;
  if (account?.id !== session.driverId) return 'other_driver';
  if (!account.membership?.active) return 'inactive_member';
  if (moduleId !== session.truck.nfcModuleId) return 'wrong_truck';
  if (session.unlockConfirmed) return 'already_used';
  if (session.endReason === 'expired') return 'expired';
  if (session.state !== 'passed') return 'not_passed';
  if (isPassExpired(session, now)) return 'expired';
  if (hasLaterCheck(session, sessions)) return 'superseded';
  if (!truck || truck.deleted || truck.nfcModuleId !== moduleId) return 'truck_removed';
  if (isTruckLockedOut(truck, sessions)) return 'locked_out';
  return 'allowed';
}

function hasLaterCheck(session: CheckSession, sessions: readonly CheckSession[]): boolean {
  return sessions.some(
    (other) => other.truck.id === session.truck.id && other.sequenceNumber > session.sequenceNumber,
  );
}
