import { hasStatus, isTransientError } from '@/api/apiError';
import { type CheckSession, isSessionOpen } from '@/domain/checkSession';
import { getRetryDelayMs } from '@/domain/retrySchedule';
import { getPrunableSessions } from '@/domain/sessionRetention';
import { getNextUploadTask, hasPendingUpload, type UploadTask } from '@/domain/sessionUpload';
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

  /** A restart would resume this check, and the server refuses other answers under the same ID. */
  function isEndUnsaved({ id, endReason }: CheckSession): boolean {
    return endReason !== 'shutdown' && stores.sessions.getStoredRecord(id)?.state === 'in_progress';
  }

  /** Resolves false if this session must wait, and rejects if all sessions must. */
  async function trySendTask(task: UploadTask): Promise<boolean> {
    const credentialId = findCredentialId(task.session);
    if (!credentialId || isEndUnsaved(task.session)) return false;
    const [token] = await Promise.allSettled([services.tokenStorage.getToken(credentialId)]);
    if (token.status === 'rejected') return false;
    stores.network.setState({ uploadingSessionId: task.session.id });
    try {
      await runUploadTask(context, getApiClient(context, credentialId), task);
      return true;
    } catch (error) {
      if (hasStatus(error, 401)) {
        if (stores.replacedTokens.has(token.value)) return false;
        await removeCredential(context, credentialId);
        return true;
      }
      // Unlike an outage, a 500 or a file error can come from this one session, on every retry.
      if (hasStatus(error, 500)) return false;
      if (isTransientError(error)) throw error;
      services.crashReporter.recordError(error);
      return false;
    }
  }

  /** Resolves false if a session was left for a retry. */
  async function sendTasks(): Promise<boolean> {
    const deferredIds = new Set<string>();
    while (!isStopped) {
      const task = getNextUploadTask(
        stores.sessions
          .listRecords()
          .filter((session) => !deferredIds.has(session.id) && findCredentialId(session)),
      );
      if (!task) break;
      if (await trySendTask(task)) setFailureCount(0);
      else deferredIds.add(task.session.id);
    }
    return deferredIds.size === 0;
  }

  async function revokeSignedOutCredentials(): Promise<void> {
    const { credentials, signedIn } = stores.account.getAccountState();
    for (const { id } of credentials) {
      const isNeeded = stores.sessions
        .listRecords()
        .filter((session) => hasPendingUpload(session) || isSessionOpen(session))
        .some((session) => findCredentialId(session) === id);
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

  function scheduleRetry(): void {
    setFailureCount(failureCount + 1);
    if (isStopped) return;
    retryTimer = setTimeout(() => void sendPending(), getRetryDelayMs(failureCount));
  }

  async function drainQueue(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      const isComplete = await sendTasks();
      await revokeSignedOutCredentials();
      if (isComplete) setFailureCount(0);
      else scheduleRetry();
    } catch (error) {
      if (!isTransientError(error)) services.crashReporter.recordError(error);
      scheduleRetry();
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
