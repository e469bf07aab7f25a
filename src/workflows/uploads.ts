import { clearUploadErrors, getUploadError } from '@/domain/sessionUpload';

import type { Runtime } from './runtime';

/** Sends the sessions now, also those that failed. A manager can send other users' sessions. */
export async function sendSessions(runtime: Runtime, sessionIds: readonly string[]): Promise<void> {
  const { sessions, account } = runtime.stores;
  await sessions.forceUpdateOfAllSessions((session) =>
    sessionIds.includes(session.id) && getUploadError(session)
      ? clearUploadErrors(session)
      : session,
  );
  const isManager = account.getAccount()?.membership?.role === 'manager';
  await (isManager
    ? runtime.uploadQueue.sendOnBehalf(sessionIds)
    : runtime.uploadQueue.sendPending());
}
