import type { ApiClient } from '@/api/apiClient';
import type { CachedAccount } from '@/store/accountStore';
import type { StoreContext } from '@/store/stores';

/** The signed-in member at one moment. Work started with it stays with that member. */
export interface MemberAccess {
  api: ApiClient;
  credentialId: string;
  orgId: string;
}

export function getApiClient(context: StoreContext, credentialId: string): ApiClient {
  return context.services.createApiClient({
    getToken: () => context.services.tokenStorage.getToken(credentialId),
    onUnauthorized(token) {
      if (!context.stores.replacedTokens.has(token)) void removeCredential(context, credentialId);
    },
  });
}

export function getMemberAccess(context: StoreContext): MemberAccess | null {
  const { signedIn } = context.stores.account.getAccountState();
  if (!signedIn?.account.organisation || !signedIn.account.membership?.active) return null;
  return {
    api: getApiClient(context, signedIn.credentialId),
    credentialId: signedIn.credentialId,
    orgId: signedIn.account.organisation.id,
  };
}

/** Signs out the credential's user if they are signed in with it, and nobody else. */
export async function removeCredential(
  { services, stores }: StoreContext,
  credentialId: string,
): Promise<void> {
  await stores.account.forceStateUpdate((state) => ({
    ...state,
    ...(state.signedIn?.credentialId === credentialId && {
      signedIn: null,
      wasTokenRefused: true,
      isLanguageUnsent: false,
    }),
    credentials: state.credentials.filter(({ id }) => id !== credentialId),
  }));
  // The server no longer accepts the token, so one that cannot be deleted is harmless.
  await services.tokenStorage.deleteToken(credentialId).catch(() => undefined);
}

/** Ignores the update if `credentialId` has been signed out meanwhile. */
export function updateCachedAccount(
  { stores }: StoreContext,
  credentialId: string,
  update: (account: CachedAccount) => CachedAccount,
): Promise<void> {
  return stores.account.forceStateUpdate((state) =>
    state.signedIn?.credentialId === credentialId
      ? { ...state, signedIn: { credentialId, account: update(state.signedIn.account) } }
      : state,
  );
}
