import { ApiError } from '@/api/apiError';
import type { SessionReceipt, SessionUpload } from '@/api/schema';
import type { UploadFile } from '@/services/photoFiles/photoFiles';

import { brakeQuestion } from '../fixtures';
import type { TestDevice } from '../testDevice';

export function formatAnswers(answers: readonly { questionId: string; value: string }[]) {
  return answers
    .map(({ questionId, value }) => `${questionId}=${value}`)
    .sort()
    .join();
}

/** Adds the server's rules for authors, repeated uploads and lock-outs to the fake API. */
export class ModelServer {
  readonly sessions = new Map<string, SessionUpload>();
  /** By photo ID. The URI of the captured file stands for its content. */
  readonly photos = new Map<string, { sessionId: string; uri: string }>();
  readonly deletedTruckIds = new Set<string>();

  constructor(private readonly api: TestDevice['api']) {
    api.handlers.uploadSession = async (upload) => this.storeSession(upload);
    api.handlers.uploadPhoto = async (...parameters) => this.storePhoto(...parameters);
    api.handlers.listTrucks = async () => ({ items: this.listTrucks() });
    api.handlers.getTruckByModule = async (moduleId) => {
      const truck = this.listTrucks().find(({ nfcModuleId }) => nfcModuleId === moduleId);
      if (!truck) throw new ApiError(404, 'not_found');
      return truck;
    };
  }

  private getSender() {
    const sender = this.api.accounts.find(({ id }) => id === this.api.calls.at(-1)?.userId);
    if (!sender?.membership?.active) throw new ApiError(403, 'membership_inactive');
    return { id: sender.id, isManager: sender.membership.role === 'manager' };
  }

  private assertAccess(authorId: SessionUpload['driverId']) {
    const { id, isManager } = this.getSender();
    if (authorId !== id && !isManager) throw new ApiError(403, 'forbidden');
  }

  private listTrucks() {
    this.getSender();
    return this.api.trucks.filter(({ id }) => !this.deletedTruckIds.has(id));
  }

  private storeSession(upload: SessionUpload): SessionReceipt {
    const driverId = upload.driverId ?? this.getSender().id;
    this.assertAccess(driverId);
    const session = this.sessions.get(upload.id) ?? this.insertSession({ ...upload, driverId });
    const hasSameAnswers = formatAnswers(session.answers) === formatAnswers(upload.answers);
    if (session.driverId !== driverId || !hasSameAnswers)
      throw new ApiError(409, 'session_conflict');

    const declaredIds = session.photos.map(({ id }) => id);
    session.photos = session.photos.concat(
      upload.photos.filter(({ id }) => !declaredIds.includes(id)),
    );
    session.unlockConfirmed ||= upload.unlockConfirmed;
    const { id, state, unlockConfirmed, finishedAt, photos } = session;
    const missingPhotoIds = photos.map((photo) => photo.id).filter((key) => !this.photos.has(key));
    return { id, state, unlockConfirmed, receivedAt: finishedAt, missingPhotoIds };
  }

  private insertSession(session: SessionUpload) {
    this.sessions.set(session.id, session);
    const truck = this.api.trucks.find(({ id }) => id === session.truckId)!;
    truck.lockedOut ||= session.answers.some(
      ({ questionId, value }) => questionId === brakeQuestion.id && value === 'no',
    );
    return session;
  }

  private storePhoto(sessionId: string, id: string, file: UploadFile) {
    const session = this.sessions.get(sessionId);
    if (!session?.photos.some((photo) => photo.id === id))
      throw new ApiError(404, 'photo_not_declared');
    this.assertAccess(session.driverId);
    if (!this.photos.has(id) && 'uri' in file) this.photos.set(id, { sessionId, uri: file.uri });
    return { id };
  }
}
