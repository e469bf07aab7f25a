import type { Account, Language, PasswordReset, SignInRequest, SignUpRequest } from '@/api/schema';
import { abandonSession } from '@/domain/checkSession';
import { StorageError } from '@/domain/storageError';
import { accountSchema } from '@/store/accountStore';
import { refreshAccount } from '@/sync/accountRefresh';
import { parseResponse } from '@/sync/parseResponse';

import { type Runtime, synchronizeWithServer } from './runtime';

export async function signIn(runtime: Runtime, request: SignInRequest): Promise<void> {
  const { token } = await runtime.services.createApiClient(null).signIn(request);
  await signInWithToken(runtime, token);
}

export async function signUp(runtime: Runtime, request: SignUpRequest): Promise<void> {
  const { token } = await runtime.services.createApiClient(null).signUp(request);
  await signInWithToken(runtime, token);
}

export async function resetPassword(runtime: Runtime, request: PasswordReset): Promise<void> {
  const { token } = await runtime.services.createApiClient(null).resetPassword(request);
  await signInWithToken(runtime, token);
}

async function signInWithToken(runtime: Runtime, token: string): Promise<void> {
  await storeSignIn(runtime, token, await fetchAccount(runtime, token));
}

export function fetchAccount({ services }: Runtime, token: string): Promise<Account> {
  const credential = { getToken: async () => token, onUnauthorized: () => undefined };
  return services.createApiClient(credential).getAccount();
}

export async function storeSignIn(
  runtime: Runtime,
  token: string,
  response: Account,
): Promise<void> {
  const { services, stores } = runtime;
  const account = parseResponse(accountSchema, response);
  const credentialId = services.createUuid();
  await services.tokenStorage.setToken(credentialId, token).catch(() => {
    throw new StorageError('token');
  });
  await stores.account.updateState((state) => ({
    ...state,
    signedIn: { credentialId, account },
    credentials: [...state.credentials, { id: credentialId, userId: account.id }],
    // On a shared phone each user gets their own language, unless they have just chosen one.
    language: state.isLanguageUnsent ? state.language : response.language,
  }));
  void synchronizeWithServer(runtime);
}

/** Ends the signed-in user's running check and unused passes. */
export async function cancelOpenChecks({ services, stores }: Runtime): Promise<void> {
  const userId = stores.account.getAccount()?.id;
  const now = services.clock.getTime();
  await stores.sessions.forceUpdateOfAllSessions((session) =>
    session.driverId === userId ? abandonSession(session, 'cancelled', now) : session,
  );
}

/** Works offline. The upload queue revokes the token once the user's results are sent. */
export async function signOut(runtime: Runtime): Promise<void> {
  await cancelOpenChecks(runtime);
  await runtime.stores.account.forceStateUpdate((state) => ({
    ...state,
    signedIn: null,
    wasTokenRefused: false,
    isLanguageUnsent: false,
  }));
  void runtime.uploadQueue.sendPending();
}

export async function changeLanguage(runtime: Runtime, language: Language): Promise<void> {
  await runtime.stores.account.forceStateUpdate((state) => ({
    ...state,
    language,
    isLanguageUnsent: true,
  }));
  // If this fails, the next refresh sends the language.
  await Promise.allSettled([refreshAccount(runtime)]);
}
