import type { ApiClient } from '@/api/apiClient';
import { ApiError, NetworkError } from '@/api/apiError';
import type {
  AccountDelete,
  PasswordChange,
  PasswordReset,
  SignInRequest,
  SignUpRequest,
} from '@/api/schema';
import { abandonSession } from '@/domain/checkSession';
import { hasPendingUpload } from '@/domain/sessionUpload';
import { accountSchema } from '@/store/accountStore';
import { getApiClient, removeCredential, updateCachedAccount } from '@/sync/credentials';
import { parseResponse } from '@/sync/parseResponse';

import { signIn, signInWithToken, signOut } from './authentication';
import { type Runtime, synchronizeWithServer } from './runtime';
import { clearSignInMarker, setSignInMarker } from './signInMarker';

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

export async function signInWithPassword(runtime: Runtime, request: SignInRequest): Promise<void> {
  await signIn(runtime, request);
  await setSignInMarker(runtime);
}

export async function signUp(runtime: Runtime, request: SignUpRequest): Promise<void> {
  const { token } = await runtime.services.createApiClient(null).signUp(request);
  await signInWithToken(runtime, token);
  await setSignInMarker(runtime);
}

export async function resetPassword(runtime: Runtime, request: PasswordReset): Promise<void> {
  const { token } = await runtime.services.createApiClient(null).resetPassword(request);
  await signInWithToken(runtime, token);
  await setSignInMarker(runtime);
}

export async function signOutOnRequest(runtime: Runtime): Promise<void> {
  await clearSignInMarker(runtime);
  await signOut(runtime);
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
  const { token } = await api.changePassword(request);
  // The old token is revoked by now, so the user must sign in again if the new one is not stored.
  await runtime.services.tokenStorage
    .setToken(credentialId, token)
    .catch(() => removeCredential(runtime, credentialId));
  void synchronizeWithServer(runtime);
}

/** Results that the server refused stay on the phone, where a manager can send them. */
async function sendOwnResults(runtime: Runtime, userId: string): Promise<void> {
  const { sessions } = runtime.stores;
  const now = runtime.services.clock.getTime();
  await sessions.forceUpdateOfAllSessions((session) =>
    session.driverId === userId ? abandonSession(session, 'cancelled', now) : session,
  );
  await runtime.uploadQueue.sendPending();
  const ownSessions = sessions.listRecords().filter(({ driverId }) => driverId === userId);
  if (ownSessions.some(hasPendingUpload)) throw new NetworkError('Uploads of the user are pending');
}

/** Sends the user's results first, because the deletion revokes the token that they need. */
export async function deleteAccount(runtime: Runtime, request: AccountDelete): Promise<void> {
  const { api, credentialId, userId } = requireUserAccess(runtime);
  await sendOwnResults(runtime, userId);
  // Another request's 401 can arrive before the response, and must not count as a revocation.
  await clearSignInMarker(runtime);
  try {
    await api.deleteAccount(request);
  } catch (error) {
    await setSignInMarker(runtime);
    throw error;
  }
  await removeCredential(runtime, credentialId);
}
