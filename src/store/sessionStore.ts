import { type CheckSession, checkSessionSchema } from '@/domain/checkSession';
import { trackRevision } from '@/domain/sessionUpload';
import type { PhotoFiles } from '@/services/photoFiles/photoFiles';

import { createRecordStore, type RecordStore, type StorageServices } from './recordStore';

export type SessionUpdate = (session: CheckSession) => CheckSession;

/** The checks of every user of this phone. Changes made here are queued for upload. */
export interface SessionStore extends Omit<
  RecordStore<CheckSession>,
  'updateRecord' | 'forceRecordUpdate'
> {
  addSession(session: CheckSession): Promise<void>;
  /** Rejects with StorageError, and changes nothing, if the write fails. */
  updateSession(sessionId: string, update: SessionUpdate): Promise<void>;
  /** Takes effect even if the write fails. */
  forceSessionUpdate(sessionId: string, update: SessionUpdate): Promise<void>;
  forceUpdateOfAllSessions(update: SessionUpdate): Promise<void>;
  /** Deletes the session and its photo files, unless it has changed since it was read. */
  deleteSession(session: CheckSession): Promise<void>;
}

export function createSessionStore(
  services: StorageServices & { photoFiles: PhotoFiles },
): SessionStore {
  const store = createRecordStore(services, 'session', checkSessionSchema);
  /** Each session with an active lock-out again, so that one corrupt record releases no truck. */
  const backups = createRecordStore(services, 'lockOutBackup', checkSessionSchema);

  function updateBackup(sessionId: string): Promise<void> {
    return backups.forceRecordUpdate(sessionId, () => {
      const session = store.getRecord(sessionId);
      return session?.isLockOutActive ? session : undefined;
    });
  }

  /** Files go only after the record is stored, so that no stored photo lacks its file. */
  async function updateAndDeleteFiles(
    sessionId: string,
    update: (session: CheckSession) => CheckSession | undefined,
  ): Promise<void> {
    let removedPhotoIds: string[] = [];
    await store.updateRecord(sessionId, (session) => {
      if (!session) return undefined;
      const next = update(session);
      removedPhotoIds = session.photos
        .map((photo) => photo.id)
        .filter((photoId) => !next?.photos.some((photo) => photo.id === photoId));
      return next;
    });
    await updateBackup(sessionId);
    await Promise.allSettled(removedPhotoIds.map((id) => services.photoFiles.deletePhoto(id)));
  }

  async function forceSessionUpdate(sessionId: string, update: SessionUpdate): Promise<void> {
    await store.forceRecordUpdate(
      sessionId,
      (session) => session && trackRevision(session, update(session)),
    );
    await updateBackup(sessionId);
  }

  return {
    ...store,
    forceSessionUpdate,
    addSession: (session) => store.updateRecord(session.id, () => session),
    updateSession: (sessionId, update) =>
      updateAndDeleteFiles(sessionId, (session) => trackRevision(session, update(session))),
    deleteSession: (session) =>
      updateAndDeleteFiles(session.id, (current) => (current === session ? undefined : current)),

    async forceUpdateOfAllSessions(update) {
      const changedSessions = store.listRecords().filter((session) => update(session) !== session);
      // A pending update can bring its session into a state that `update` changes.
      const ids = new Set([...changedSessions.map(({ id }) => id), ...store.listPendingIds()]);
      await Promise.all([...ids].map((id) => forceSessionUpdate(id, update)));
    },

    async loadRecords() {
      await Promise.all([store.loadRecords(), backups.loadRecords()]);
      for (const backup of backups.listRecords()) {
        await store.forceRecordUpdate(backup.id, (session) =>
          !session || session.state === 'in_progress' ? backup : session,
        );
      }
      for (const { id, isLockOutActive } of store.listRecords()) {
        if (isLockOutActive || backups.getRecord(id)) await updateBackup(id);
      }
    },

    async retryFailedWrites() {
      await Promise.all([store.retryFailedWrites(), backups.retryFailedWrites()]);
    },
  };
}
