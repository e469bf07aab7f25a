import type { ApiClient } from '@/api/apiClient';
import { ApiError, hasStatus, isTransientError, NetworkError } from '@/api/apiError';
import { applyReceipt, updatePhoto, type UploadTask } from '@/domain/sessionUpload';
import type { SessionUpdate } from '@/store/sessionStore';
import type { StoreContext } from '@/store/stores';

/** Stores the server's receipt or refusal. Rejects on a 401 and on errors that a retry can fix. */
export async function runUploadTask(
  context: StoreContext,
  api: ApiClient,
  task: UploadTask,
): Promise<void> {
  let update: SessionUpdate;
  try {
    update = await sendTask(context, api, task);
  } catch (error) {
    if (!(error instanceof ApiError) || isTransientError(error) || hasStatus(error, 401))
      throw error;
    update = getRefusalUpdate(task);
  }
  await context.stores.sessions.forceSessionUpdate(task.session.id, update);
}

async function sendTask(
  { services }: StoreContext,
  api: ApiClient,
  task: UploadTask,
): Promise<SessionUpdate> {
  if (task.kind === 'record') {
    const receipt = await api.uploadSession(task.upload);
    assertReceipt(receipt, task.session.id);
    return (session) => applyReceipt(session, task.session, receipt);
  }
  const file = await services.photoFiles.getUploadFile(task.photoId);
  if (!file)
    return (session) => updatePhoto(session, task.photoId, { uploadError: 'file_missing' });
  assertReceipt(await api.uploadPhoto(task.session.id, task.photoId, file), task.photoId);
  return (session) => updatePhoto(session, task.photoId, { isUploaded: true });
}

/** A success status from a gateway must not count as sent, since the phone then deletes its copy. */
function assertReceipt(receipt: { id: string }, expectedId: string): void {
  if (receipt.id !== expectedId) throw new NetworkError('Receipt does not name the uploaded ID');
}

function getRefusalUpdate(task: UploadTask): SessionUpdate {
  if (task.kind === 'photo') {
    return (session) => updatePhoto(session, task.photoId, { uploadError: 'refused' });
  }
  return (session) =>
    session.revision === task.session.revision ? { ...session, uploadError: 'refused' } : session;
}
