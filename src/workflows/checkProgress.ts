import type { SnapshotQuestion } from '@/api/schema';
import { applyRunnerEvent, type RunnerEvent } from '@/domain/checkRunner';
import { abandonSession } from '@/domain/checkSession';
import { addPhoto, removePhoto, setNote } from '@/domain/defectReport';
import { getAnswerAction } from '@/domain/passRule';
import { applyExpiry } from '@/domain/sessionExpiry';
import { StorageError } from '@/domain/storageError';
import type { SessionUpdate } from '@/store/sessionStore';

import type { Runtime } from './runtime';

/** Rejects with StorageError if the event could not be stored, and then has no effect. */
export async function dispatchRunnerEvent(
  runtime: Runtime,
  sessionId: string,
  event: RunnerEvent,
): Promise<void> {
  const { sessions, snapshots } = runtime.stores;
  const session = sessions.getRecord(sessionId);
  const questions = session && snapshots.getSnapshot(session)?.questions;
  if (!questions) return;
  const now = runtime.services.clock.getTime();
  const update: SessionUpdate = (current) => applyRunnerEvent(current, questions, event, now);
  // Neither a full disk nor a check that has just timed out may discard a serious fault.
  if (isShutdownEvent(event, questions)) await sessions.forceSessionUpdate(sessionId, update);
  else await recordActivity(runtime, sessionId, update);
}

export function leaveCheck({ services, stores }: Runtime, sessionId: string): Promise<void> {
  const now = services.clock.getTime();
  return stores.sessions.forceSessionUpdate(sessionId, (session) =>
    abandonSession(session, 'cancelled', now),
  );
}

/** Stores the file before the record, so that no stored photo lacks its file. */
export async function addDefectPhoto(
  runtime: Runtime,
  sessionId: string,
  question: SnapshotQuestion,
  capturedUri: string,
): Promise<void> {
  const { photoFiles, createUuid } = runtime.services;
  const photoId = createUuid();
  try {
    await photoFiles.savePhoto(photoId, capturedUri);
    await recordActivity(runtime, sessionId, (session) => addPhoto(session, question, photoId));
  } catch {
    throw new StorageError('defect photo');
  } finally {
    const photos = runtime.stores.sessions.getRecord(sessionId)?.photos ?? [];
    const isAdded = photos.some((photo) => photo.id === photoId);
    if (!isAdded) await Promise.allSettled([photoFiles.deletePhoto(photoId)]);
  }
}

export function removeDefectPhoto(
  runtime: Runtime,
  sessionId: string,
  photoId: string,
): Promise<void> {
  return recordActivity(runtime, sessionId, (session) => removePhoto(session, photoId));
}

export function saveDefectNote(
  runtime: Runtime,
  sessionId: string,
  questionId: string,
  note: string,
): Promise<void> {
  return recordActivity(runtime, sessionId, (session) => setNote(session, questionId, note));
}

function recordActivity(
  { services, stores }: Runtime,
  sessionId: string,
  update: SessionUpdate,
): Promise<void> {
  const now = services.clock.getTime();
  return stores.sessions.updateSession(sessionId, (storedSession) => {
    const session = applyExpiry(storedSession, now);
    const next = update(session);
    return next === session ? session : { ...next, lastActivityAt: now };
  });
}

function isShutdownEvent(event: RunnerEvent, questions: readonly SnapshotQuestion[]): boolean {
  if (event.type !== 'answer') return false;
  const question = questions.find(({ id }) => id === event.questionId);
  return question !== undefined && getAnswerAction(question, event.value) === 'shutdown';
}
