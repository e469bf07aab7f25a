import type { SnapshotQuestion } from '@/api/schema';

import { type Answer, type CheckSession, getQuestionPhotos } from './checkSession';
import { getAnswerAction } from './passRule';

export const MAXIMUM_PHOTO_COUNT = 5;
export const MAXIMUM_NOTE_LENGTH = 300;

export function hasDefect(session: CheckSession, question: SnapshotQuestion): boolean {
  return getAnswerAction(question, session.answers[question.id]?.value) !== 'next';
}

function acceptsPhoto(session: CheckSession, question: SnapshotQuestion): boolean {
  return (
    hasDefect(session, question) &&
    getQuestionPhotos(session, question.id).length < MAXIMUM_PHOTO_COUNT
  );
}

/** Whether the driver is offered the camera. */
export function canAddPhoto(session: CheckSession, question: SnapshotQuestion): boolean {
  const isEditable = session.state === 'in_progress' || session.endReason === 'shutdown';
  return isEditable && acceptsPhoto(session, question);
}

/** Also keeps a photo whose check has ended while its file was being saved. */
export function addPhoto(
  session: CheckSession,
  question: SnapshotQuestion,
  photoId: string,
): CheckSession {
  if (!acceptsPhoto(session, question)) return session;
  const photo = { id: photoId, questionId: question.id, isUploaded: false, uploadError: null };
  return { ...session, photos: [...session.photos, photo] };
}

/** The photos of an ended check are evidence, and stay. */
export function removePhoto(session: CheckSession, photoId: string): CheckSession {
  if (session.state !== 'in_progress') return session;
  return { ...session, photos: session.photos.filter((photo) => photo.id !== photoId) };
}

export function setNote(session: CheckSession, questionId: string, text: string): CheckSession {
  const note = text.trim();
  if (session.answers[questionId]?.note === note) return session;
  return updateAnswer(session, questionId, { note, isNoteErased: note === '' });
}

export function updateAnswer(
  session: CheckSession,
  questionId: string,
  change: Partial<Pick<Answer, 'note' | 'isNoteErased' | 'isPhotoUnavailable'>>,
): CheckSession {
  const answer = session.answers[questionId];
  if (!answer) return session;
  return { ...session, answers: { ...session.answers, [questionId]: { ...answer, ...change } } };
}
