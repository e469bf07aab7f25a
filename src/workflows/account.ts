import type { ApiClient } from '@/api/apiClient';
import { ApiError, NetworkError } from '@/api/apiError';
import type { AccountDelete, PasswordChange } from '@/api/schema';
import { hasPendingUpload } from '@/domain/sessionUpload';
import { accountSchema } from '@/store/accountStore';
import { getApiClient, updateCachedAccount } from '@/sync/credentials';
import { parseResponse } from '@/sync/parseResponse';

import { cancelOpenChecks, signOut } from './authentication';
import { type Runtime, synchronizeWithServer } from './runtime';

interface UserAccess {
  api: ApiClient;
  credentialId: string;
  userId: string;
}

export function requireUserAccess(runtime: Runtime): UserAccess {
  const { signedIn } = runtime.stores.account.getAccountState();
  if (!signedIn) throw new ApiError(401, 'unauthenticated');
  const { credentialId, account } = signedIn;
  return { api: getApiClient(runtime, credentialId), credentialId, userId: account.id };
}

export async function changeName(runtime: Runtime, name: string): Promise<void> {
  const { api, credentialId } = requireUserAccess(runtime);
  const { displayName } = parseResponse(
    accountSchema,
    await api.updateAccount({ displayName: name }),
  );
  await updateCachedAccount(runtime, credentialId, (account) => ({ ...account, displayName }));
}

/** The new token keeps the credential ID, so that the navigation does not remount. */
export async function changePassword(runtime: Runtime, request: PasswordChange): Promise<void> {
  const { api, credentialId } = requireUserAccess(runtime);
  const { tokenStorage } = runtime.services;
  const { replacedTokens } = runtime.stores;
  const oldToken = await tokenStorage.getToken(credentialId);
  // Added before the request, because another request's 401 can arrive before its response.
  replacedTokens.add(oldToken);
  try {
    const { token } = await api.changePassword(request);
    await tokenStorage.setToken(credentialId, token);
  } catch (error) {
    replacedTokens.delete(oldToken);
    throw error;
  } finally {
    void synchronizeWithServer(runtime);
  }
}

/** Results that the server refused stay on the phone, where a manager can send them. */
async function sendOwnResults(runtime: Runtime, userId: string): Promise<void> {
  const { sessions } = runtime.stores;
  await cancelOpenChecks(runtime);
  await runtime.uploadQueue.sendPending();
  const ownSessions = sessions.listRecords().filter(({ driverId }) => driverId === userId);
  if (ownSessions.some(hasPendingUpload)) throw new NetworkError('Uploads of the user are pending');
}

/** Sends the user's results first, because the deletion revokes the token that they need. */
export async function deleteAccount(runtime: Runtime, request: AccountDelete): Promise<void> {
  const { api, userId } = requireUserAccess(runtime);
  await sendOwnResults(runtime, userId);
  await api.deleteAccount(request);
  await signOut(runtime);
}
