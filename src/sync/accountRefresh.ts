import type { StoreContext } from '@/store/stores';

import { getApiClient, updateCachedAccount } from './credentials';

/** Fetches the signed-in account, and sends a language that was chosen offline. */
export async function refreshAccount(context: StoreContext): Promise<void> {
  const { account: accountStore } = context.stores;
  const { signedIn, language, isLanguageUnsent } = accountStore.getAccountState();
  if (!signedIn) return;
  const api = getApiClient(context, signedIn.credentialId);
  const account = await (isLanguageUnsent ? api.updateAccount({ language }) : api.getAccount());
  if (account.id !== signedIn.account.id) return;
  await updateCachedAccount(context, signedIn.credentialId, (current) => {
    // This response can be older than the one that reported the deactivation.
    const wasDeactivated = current !== signedIn.account && current.membership?.active === false;
    return wasDeactivated ? current : account;
  });
  if (!isLanguageUnsent) return;
  await accountStore.forceStateUpdate((state) =>
    state.language === language ? { ...state, isLanguageUnsent: false } : state,
  );
}
