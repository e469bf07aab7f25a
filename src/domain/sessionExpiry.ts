import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { isAfter } from 'date-fns/isAfter';
import { isBefore } from 'date-fns/isBefore';

import { abandonSession, type CheckSession, isUnusedPass } from './checkSession';

export const PASS_VALIDITY_MINUTES = 10;
const INACTIVITY_LIMIT_MINUTES = 30;

export function isPassExpired({ finishedAt }: CheckSession, now: number): boolean {
  if (finishedAt === null) return true;
  // A clock that was set back says nothing about the age of the pass.
  return isBefore(now, finishedAt) || isAfter(now, addMinutes(finishedAt, PASS_VALIDITY_MINUTES));
}

export function getPassRemainingMs({ finishedAt }: CheckSession, now: number): number {
  if (finishedAt === null) return 0;
  const expiresAt = addMinutes(finishedAt, PASS_VALIDITY_MINUTES);
  return Math.max(0, differenceInMilliseconds(expiresAt, Math.max(now, finishedAt)));
}

export function hasPendingUnlockAttempt(session: CheckSession, now: number): boolean {
  const expiry = session.unlockAttemptExpiry;
  return expiry !== null && !isAfter(now, fromUnixTime(expiry));
}

/** Returns `session` itself if nothing has expired at `now`. */
export function applyExpiry(session: CheckSession, now: number): CheckSession {
  if (session.state === 'in_progress') {
    const expiresAt = addMinutes(session.lastActivityAt, INACTIVITY_LIMIT_MINUTES).getTime();
    return isAfter(now, expiresAt) ? abandonSession(session, 'expired', expiresAt) : session;
  }
  let result = session;
  if (isUnusedPass(session) && isPassExpired(session, now)) {
    result = abandonSession(result, 'expired', now);
  }
  if (session.unlockAttemptExpiry !== null && !hasPendingUnlockAttempt(session, now)) {
    result = { ...result, unlockAttemptExpiry: null };
  }
  return result;
}
