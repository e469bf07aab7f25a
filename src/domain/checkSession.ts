import * as z from 'zod/v3';

import type { ChecklistSnapshot, Language, Truck } from '@/api/schema';

import { LANGUAGES } from './languages';

/** Why an upload stopped until the user retries it. */
const uploadErrorSchema = z.enum(['refused', 'file_missing']);

const answerSchema = z.object({
  value: z.enum(['yes', 'no']),
  answeredAt: z.number(),
  note: z.string(),
  /** The driver emptied a note that the server may already have. */
  isNoteErased: z.boolean().optional(),
  /** The camera failed, and the driver reported the defect without a photo. */
  isPhotoUnavailable: z.boolean(),
});

const photoSchema = z.object({
  id: z.string(),
  questionId: z.string(),
  isUploaded: z.boolean(),
  uploadError: uploadErrorSchema.nullable(),
});

/** One check as the phone stores it. Times are Unix milliseconds. */
export const checkSessionSchema = z.object({
  id: z.string(),
  /** Orders the checks of this phone without relying on its clock. */
  sequenceNumber: z.number(),
  orgId: z.string(),
  driverId: z.string(),
  driverName: z.string(),
  truck: z.object({
    id: z.string(),
    fleetNumber: z.string(),
    model: z.string(),
    nfcModuleId: z.string(),
  }),
  checklistId: z.string(),
  version: z.number(),
  language: z.enum(LANGUAGES),

  state: z.enum(['in_progress', 'passed', 'failed', 'abandoned']),
  /** Why the state is "failed" or "abandoned". */
  endReason: z.enum(['shutdown', 'photo_missing', 'cancelled', 'expired']).nullable(),
  startedAt: z.number(),
  lastActivityAt: z.number(),
  finishedAt: z.number().nullable(),

  /** The question count stands for the review page. */
  questionIndex: z.number(),
  isReportingDefect: z.boolean(),
  answers: z.record(z.string(), answerSchema),
  skippedQuestionIds: z.array(z.string()),
  photos: z.array(photoSchema),

  /** The `exp`, in Unix seconds, of an unlock command whose outcome is unknown. */
  unlockAttemptExpiry: z.number().nullable(),
  unlockConfirmed: z.boolean(),
  isTruckInUse: z.boolean(),
  isLockConfirmed: z.boolean(),
  /** True from a shutdown answer until the server reports the truck as released. */
  isLockOutActive: z.boolean(),

  /** Counts the changes that the server must receive. */
  revision: z.number(),
  acknowledgedRevision: z.number(),
  uploadError: uploadErrorSchema.nullable(),
});

export type CheckSession = z.infer<typeof checkSessionSchema>;
export type Answer = z.infer<typeof answerSchema>;
export type DefectPhoto = z.infer<typeof photoSchema>;
export type UploadError = z.infer<typeof uploadErrorSchema>;

interface NewCheck {
  id: string;
  sequenceNumber: number;
  driver: { id: string; displayName: string };
  truck: Truck;
  snapshot: ChecklistSnapshot;
  language: Language;
  now: number;
}

export function createCheckSession(check: NewCheck): CheckSession {
  const { id, fleetNumber, model, nfcModuleId, orgId } = check.truck;
  return {
    id: check.id,
    sequenceNumber: check.sequenceNumber,
    orgId,
    driverId: check.driver.id,
    driverName: check.driver.displayName,
    truck: { id, fleetNumber, model, nfcModuleId },
    checklistId: check.snapshot.checklistId,
    version: check.snapshot.version,
    language: check.language,
    state: 'in_progress',
    endReason: null,
    startedAt: check.now,
    lastActivityAt: check.now,
    finishedAt: null,
    questionIndex: 0,
    isReportingDefect: false,
    answers: {},
    skippedQuestionIds: [],
    photos: [],
    unlockAttemptExpiry: null,
    unlockConfirmed: false,
    isTruckInUse: false,
    isLockConfirmed: false,
    isLockOutActive: false,
    revision: 0,
    acknowledgedRevision: 0,
    uploadError: null,
  };
}

export function isUnusedPass(session: CheckSession): boolean {
  return session.state === 'passed' && !session.unlockConfirmed;
}

/** Whether the session can still lead to an unlock command. */
export function isSessionOpen(session: CheckSession): boolean {
  return session.state === 'in_progress' || isUnusedPass(session);
}

export function abandonSession(
  session: CheckSession,
  endReason: 'cancelled' | 'expired',
  now: number,
): CheckSession {
  if (!isSessionOpen(session)) return session;
  return { ...session, state: 'abandoned', endReason, finishedAt: session.finishedAt ?? now };
}

export function getQuestionPhotos(session: CheckSession, questionId: string): DefectPhoto[] {
  return session.photos.filter((photo) => photo.questionId === questionId);
}

export function sortOldestFirst(sessions: readonly CheckSession[]): CheckSession[] {
  return [...sessions].sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}
