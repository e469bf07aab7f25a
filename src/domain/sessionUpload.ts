import type { SessionReceipt, SessionUpload } from '@/api/schema';

import {
  type Answer,
  type CheckSession,
  type DefectPhoto,
  sortOldestFirst,
  type UploadError,
} from './checkSession';

type SyncState = 'local' | 'uploading' | 'synced' | 'error';

export type UploadTask =
  | { kind: 'record'; session: CheckSession; upload: SessionUpload }
  | { kind: 'photo'; session: CheckSession; photoId: string };

/** An empty string erases the server's note. Null keeps it, so a delayed upload loses none. */
function toUploadedNote(answer: Answer | undefined): string | null {
  return answer?.isNoteErased ? '' : answer?.note || null;
}

/** Returns null while the check is running, because only ended checks upload. */
function toSessionUpload(session: CheckSession): SessionUpload | null {
  if (session.state === 'in_progress' || session.finishedAt === null) return null;
  return {
    id: session.id,
    truckId: session.truck.id,
    // Always named, so that the server refuses the record under another driver's token.
    driverId: session.driverId,
    checklistId: session.checklistId,
    version: session.version,
    language: session.language,
    startedAt: new Date(session.startedAt).toISOString(),
    finishedAt: new Date(session.finishedAt).toISOString(),
    state: session.state,
    unlockConfirmed: session.unlockConfirmed,
    answers: Object.entries(session.answers).map(([questionId, answer]) => ({
      questionId,
      value: answer.value,
      answeredAt: new Date(answer.answeredAt).toISOString(),
      note: toUploadedNote(answer),
    })),
    photos: session.photos.map(({ id, questionId }) => ({
      id,
      questionId,
      note: toUploadedNote(session.answers[questionId]),
    })),
  };
}

/** Queues `next` for upload if it differs from `previous` in anything that the server stores. */
export function trackRevision(previous: CheckSession, next: CheckSession): CheckSession {
  if (next === previous) return next;
  const isUnchanged =
    JSON.stringify(toSessionUpload(previous)) === JSON.stringify(toSessionUpload(next));
  return isUnchanged ? next : { ...next, revision: previous.revision + 1, uploadError: null };
}

/** Derived, never stored, so that no session stays at "uploading" after a restart. */
export function getSyncState(
  session: CheckSession,
  uploadingSessionId: string | null = null,
): SyncState {
  if (session.id === uploadingSessionId) return 'uploading';
  if (getUploadError(session)) return 'error';
  return session.state === 'in_progress' || hasPendingUpload(session) ? 'local' : 'synced';
}

export function isUnsent(session: CheckSession): boolean {
  return session.state !== 'in_progress' && getSyncState(session) !== 'synced';
}

export function getUploadError(session: CheckSession): UploadError | null {
  const failedPhoto = session.photos.find((photo) => photo.uploadError);
  return session.uploadError ?? failedPhoto?.uploadError ?? null;
}

/** Whether the server has stored the check's answers, and with them its defects. */
export function isAcknowledged(session: CheckSession): boolean {
  return session.acknowledgedRevision > 0;
}

export function hasPendingUpload(session: CheckSession): boolean {
  return hasPendingRecord(session) || findPendingPhoto(session) !== undefined;
}

/** All records come before any photo, so that a lock-out never waits behind a photo backlog. */
export function getNextUploadTask(sessions: readonly CheckSession[]): UploadTask | null {
  const pendingSessions = sortOldestFirst(sessions.filter(hasPendingUpload));
  for (const session of pendingSessions) {
    const upload = hasPendingRecord(session) && toSessionUpload(session);
    if (upload) return { kind: 'record', session, upload };
  }
  for (const session of pendingSessions) {
    const photo = findPendingPhoto(session);
    if (photo) return { kind: 'photo', session, photoId: photo.id };
  }
  return null;
}

/** `sentSession` is the state that was uploaded; `session` may have changed since. */
export function applyReceipt(
  session: CheckSession,
  sentSession: CheckSession,
  receipt: SessionReceipt,
): CheckSession {
  const sentPhotoIds = sentSession.photos.map((photo) => photo.id);
  return {
    ...session,
    acknowledgedRevision: sentSession.revision,
    photos: session.photos.map((photo) => {
      const isUploaded =
        sentPhotoIds.includes(photo.id) && !receipt.missingPhotoIds.includes(photo.id);
      return { ...photo, isUploaded, uploadError: isUploaded ? null : photo.uploadError };
    }),
  };
}

export function updatePhoto(
  session: CheckSession,
  photoId: string,
  change: Partial<Pick<DefectPhoto, 'isUploaded' | 'uploadError'>>,
): CheckSession {
  return {
    ...session,
    photos: session.photos.map((photo) => (photo.id === photoId ? { ...photo, ...change } : photo)),
  };
}

/** Queues the record again too, because its receipt tells which photos the server still lacks. */
export function clearUploadErrors(session: CheckSession): CheckSession {
  return {
    ...session,
    revision: session.revision + 1,
    uploadError: null,
    photos: session.photos.map((photo) => ({ ...photo, uploadError: null })),
  };
}

function hasPendingRecord(session: CheckSession): boolean {
  return !session.uploadError && session.revision > session.acknowledgedRevision;
}

function findPendingPhoto(session: CheckSession): DefectPhoto | undefined {
  if (session.uploadError || !isAcknowledged(session)) return undefined;
  return session.photos.find((photo) => !photo.isUploaded && !photo.uploadError);
}
