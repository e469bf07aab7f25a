import type { ApiClient } from '@/api/apiClient';
import { ApiError, NetworkError } from '@/api/apiError';
import type { AccountDelete, OrganisationLeave, PasswordChange } from '@/api/schema';
import { hasPendingUpload } from '@/domain/sessionUpload';
import { accountSchema } from '@/store/accountStore';
import { getApiClient, removeCredential, updateCachedAccount } from '@/sync/credentials';
import { parseResponse } from '@/sync/parseResponse';

import { cancelOpenChecks, fetchAccount, signOut, storeSignIn } from './authentication';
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

/** Until `operation` has stored the new token, a 401 on the old one signs nobody out. */
async function runTokenReplacement(
  runtime: Runtime,
  credentialId: string,
  operation: () => Promise<void>,
): Promise<void> {
  const { replacedTokens } = runtime.stores;
  const oldToken = await runtime.services.tokenStorage.getToken(credentialId);
  // Added before the request, because another request's 401 can arrive before its response.
  replacedTokens.add(oldToken);
  try {
    await operation();
  } catch (error) {
    replacedTokens.delete(oldToken);
    throw error;
  } finally {
    void synchronizeWithServer(runtime);
  }
}

/** The new token keeps the credential ID, so that the navigation does not remount. */
export async function changePassword(runtime: Runtime, request: PasswordChange): Promise<void> {
  const { api, credentialId } = requireUserAccess(runtime);
  await runTokenReplacement(runtime, credentialId, async () => {
    const { token } = await api.changePassword(request);
    await runtime.services.tokenStorage.setToken(credentialId, token);
  });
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

/**
 * The account continues under a new user ID. Checks that remain on any phone keep the old one, so
 * they unlock nothing, and only a manager of their organisation can send them.
 */
export async function leaveOrganisation(
  runtime: Runtime,
  request: OrganisationLeave,
): Promise<void> {
  const { api, credentialId, userId } = requireUserAccess(runtime);
  await sendOwnResults(runtime, userId);
  await runTokenReplacement(runtime, credentialId, async () => {
    const { token } = await api.leaveOrganisation(request);
    const account = await fetchAccount(runtime, token);
    // The user can have signed out and handed the phone on during either request.
    if (runtime.stores.account.getAccount()?.id === userId)
      await storeSignIn(runtime, token, account);
    await removeCredential(runtime, credentialId);
  });
}
