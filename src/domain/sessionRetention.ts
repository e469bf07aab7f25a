import { type CheckSession, isSessionOpen, sortOldestFirst } from './checkSession';
import { getSyncState } from './sessionUpload';

/** The sessions that the server has in full and that the phone no longer needs. */
export function getPrunableSessions(sessions: readonly CheckSession[]): CheckSession[] {
  const latestByDriverId = new Map(
    sortOldestFirst(sessions).map((session) => [session.driverId, session]),
  );
  return sessions.filter(
    (session) =>
      getSyncState(session) === 'synced' &&
      session !== latestByDriverId.get(session.driverId) &&
      !isSessionOpen(session) &&
      !session.isLockOutActive &&
      !session.isTruckInUse &&
      session.unlockAttemptExpiry === null,
  );
}
