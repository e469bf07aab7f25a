import { createHash, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { AnswerValue, ChecklistSnapshot, SessionReceipt, SessionState } from '@/api/schema';

import { type ApiUser, getData } from './apiUser';

const PHOTO_DIRECTORY = path.join(__dirname, '../standIns/camera/photos');
const OPPOSITE_ANSWERS: Record<AnswerValue, AnswerValue> = { yes: 'no', no: 'yes' };

export type PhotoName = 'cutTyre' | 'oilLeak' | 'brokenLamp' | 'dent';

export interface CheckOptions {
  /** Checks with the same key get the same IDs, so that repeating an upload changes nothing. */
  idempotencyKey?: string;
  finishedAt?: Date;
  durationSeconds?: number;
  isAbandoned?: boolean;
  /** The questions that get the non-OK answer. A shutdown question ends the check as failed. */
  defects?: { questionId: string; note?: string; photoNames?: PhotoName[] }[];
}

/** Uploads a finished check with its photos, as the phone of `driver` would. */
export async function uploadCheck(
  driver: ApiUser,
  truckId: string,
  { checklistId, version, questions }: ChecklistSnapshot,
  {
    idempotencyKey = randomUUID(),
    finishedAt = new Date(),
    durationSeconds = 150,
    isAbandoned = false,
    defects = [],
  }: CheckOptions,
): Promise<SessionReceipt> {
  const hasDefect = (id: string): boolean => defects.some(({ questionId }) => questionId === id);
  const shutdownIndex = questions.findIndex(
    ({ id, onNotOk }) => onNotOk === 'shutdown' && hasDefect(id),
  );
  const { state, answerCount } = getOutcome(questions.length, shutdownIndex, isAbandoned);
  const getTimestamp = (progress: number): string =>
    new Date(finishedAt.getTime() - (1 - progress) * durationSeconds * 1000).toISOString();

  const photos = defects.flatMap(({ questionId, note, photoNames = ['cutTyre'] }) =>
    photoNames.map((name, index) => ({
      name,
      id: deriveUuid(`${idempotencyKey}/${questionId}/${index}`),
      questionId,
      note: index === 0 ? note : undefined,
    })),
  );

  const receipt = await getData(
    driver.api.POST('/sessions', {
      body: {
        id: deriveUuid(idempotencyKey),
        truckId,
        checklistId,
        version,
        language: 'en',
        startedAt: getTimestamp(0),
        finishedAt: getTimestamp(1),
        state,
        unlockConfirmed: state === 'passed',
        answers: questions.slice(0, answerCount).map(({ id, okAnswer }, index) => ({
          questionId: id,
          value: hasDefect(id) ? OPPOSITE_ANSWERS[okAnswer] : okAnswer,
          answeredAt: getTimestamp((index + 1) / answerCount),
        })),
        photos: photos.map(({ name, ...declaration }) => declaration),
      },
    }),
  );
  await Promise.all(photos.map(({ id, name }) => uploadPhoto(driver, receipt.id, id, name)));
  return receipt;
}

function getOutcome(
  questionCount: number,
  shutdownIndex: number,
  isAbandoned: boolean,
): { state: SessionState; answerCount: number } {
  if (shutdownIndex >= 0) return { state: 'failed', answerCount: shutdownIndex + 1 };
  if (isAbandoned) return { state: 'abandoned', answerCount: Math.floor(questionCount / 2) };
  return { state: 'passed', answerCount: questionCount };
}

async function uploadPhoto(
  driver: ApiUser,
  sessionId: string,
  photoId: string,
  name: string,
): Promise<void> {
  const fileName = `${name}.jpg`;
  const content = await readFile(path.join(PHOTO_DIRECTORY, fileName));
  const form = new FormData();
  form.append('photoId', photoId);
  form.append('file', new File([content], fileName, { type: 'image/jpeg' }));
  await getData(
    driver.api.POST('/sessions/{id}/photos', {
      params: { path: { id: sessionId } },
      body: { photoId, file: fileName },
      bodySerializer: () => form,
    }),
  );
}

function deriveUuid(key: string): string {
  const digest = createHash('sha256').update(key).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
