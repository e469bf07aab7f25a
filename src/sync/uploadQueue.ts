import { hasStatus, isTransientError } from '@/api/apiError';
import type { CheckSession } from '@/domain/checkSession';
import { getRetryDelayMs } from '@/domain/retrySchedule';
import { getPrunableSessions } from '@/domain/sessionRetention';
import { getNextUploadTask, hasPendingUpload } from '@/domain/sessionUpload';
import type { StoreContext } from '@/store/stores';

import { getApiClient, removeCredential } from './credentials';
import { runUploadTask } from './uploadTask';

/** Holds no list of its own: what is left to send is derived from the stored sessions. */
export interface UploadQueue {
  /** Skips any retry delay, and resolves when nothing more can be sent. Never rejects. */
  sendPending(): Promise<void>;
  /** Sends sessions with the signed-in manager's token where their author has none. */
  sendOnBehalf(sessionIds: readonly string[]): Promise<void>;
  stopQueue(): void;
}

export function createUploadQueue(context: StoreContext): UploadQueue {
  const { services, stores } = context;
  /** The user ID of the manager who sends a session for its author, by session ID. */
  const delegateIds = new Map<string, string>();
  let activeRun: Promise<void> | null = null;
  let isRunRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function findCredentialId(session: CheckSession): string | undefined {
    const { credentials } = stores.account.getAccountState();
    const findByUser = (id?: string): string | undefined =>
      credentials.filter(({ userId }) => userId === id).pop()?.id;
    return findByUser(session.driverId) ?? findByUser(delegateIds.get(session.id));
  }

  /** Returns false if there is nothing to send. */
  async function sendNextTask(): Promise<boolean> {
    const task = getNextUploadTask(stores.sessions.listRecords().filter(findCredentialId));
    const credentialId = task && findCredentialId(task.session);
    if (!task || !credentialId) return false;
    stores.network.setState({ uploadingSessionId: task.session.id });
    try {
      await runUploadTask(context, getApiClient(context, credentialId), task);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      await removeCredential(context, credentialId);
    }
    return true;
  }

  async function revokeSignedOutCredentials(): Promise<void> {
    const { credentials, signedIn } = stores.account.getAccountState();
    for (const { id } of credentials) {
      const isNeeded = stores.sessions
        .listRecords()
        .some((session) => hasPendingUpload(session) && findCredentialId(session) === id);
      if (id === signedIn?.credentialId || isNeeded) continue;
      try {
        await getApiClient(context, id).signOut();
      } catch (error) {
        if (isTransientError(error)) throw error;
      }
      await removeCredential(context, id);
    }
  }

  function setFailureCount(count: number): void {
    failureCount = count;
    stores.network.setState({ isUploadDelayed: count > 0 });
  }

  async function drainQueue(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      while (!isStopped && (await sendNextTask())) setFailureCount(0);
      await revokeSignedOutCredentials();
      setFailureCount(0);
    } catch (error) {
      if (!isTransientError(error)) services.crashReporter.recordError(error);
      setFailureCount(failureCount + 1);
      if (!isStopped)
        retryTimer = setTimeout(() => void sendPending(), getRetryDelayMs(failureCount));
    }
    stores.network.setState({ uploadingSessionId: null });
    const prunableSessions = getPrunableSessions(stores.sessions.listRecords());
    await Promise.allSettled(prunableSessions.map((item) => stores.sessions.deleteSession(item)));
  }

  async function runWhileRequested(): Promise<void> {
    do {
      isRunRequested = false;
      await drainQueue();
    } while (isRunRequested && !isStopped);
    activeRun = null;
  }

  async function sendPending(): Promise<void> {
    if (isStopped) return;
    isRunRequested = true;
    activeRun ??= runWhileRequested();
    await activeRun;
  }

  const unsubscribe = stores.sessions.state.subscribe(({ records }, previous) => {
    const hasNewRevision = Object.values(records).some(
      ({ id, revision }) => revision > (previous.records[id]?.revision ?? 0),
    );
    if (hasNewRevision) void sendPending();
  });

  return {
    sendPending,

    sendOnBehalf(sessionIds) {
      const manager = stores.account.getAccount();
      if (manager) sessionIds.forEach((sessionId) => delegateIds.set(sessionId, manager.id));
      return sendPending();
    },

    stopQueue() {
      isStopped = true;
      unsubscribe();
      clearTimeout(retryTimer);
    },
  };
}
