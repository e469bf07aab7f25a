import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { ApiClient } from '@/api/apiClient';
import { type AccountState, type CachedAccount, selectAccountState } from '@/store/accountStore';
import { getApiClient } from '@/sync/credentials';

import { useRuntime } from './useRuntime';

export function useAccountState<Value>(selector: (state: AccountState) => Value): Value {
  const { state } = useRuntime().stores.account;
  return useStore(state, (records) => selector(selectAccountState(records)));
}

export function useAccount(): CachedAccount | undefined {
  return useAccountState((state) => state.signedIn?.account);
}

/** The client of the signed-in user, or an anonymous one. */
export function useApi(): ApiClient {
  const runtime = useRuntime();
  const credentialId = useAccountState((state) => state.signedIn?.credentialId);
  return useMemo(
    () =>
      credentialId ? getApiClient(runtime, credentialId) : runtime.services.createApiClient(null),
    [runtime, credentialId],
  );
}
