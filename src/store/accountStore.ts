import * as z from 'zod/v3';

import { LANGUAGES } from '@/domain/languages';

import { createRecordStore, type RecordStore, type StorageServices } from './recordStore';

const RECORD_ID = 'state';

export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  membership: z.object({ role: z.enum(['driver', 'manager']), active: z.boolean() }).nullable(),
  organisation: z
    .object({
      id: z.string(),
      name: z.string(),
      languages: z.array(z.enum(LANGUAGES)),
      timeZone: z.string(),
    })
    .nullable(),
});

/** One sign-in on this phone. Its token is in secure storage, under `id`. */
const credentialSchema = z.object({ id: z.string(), userId: z.string() });

const accountStateSchema = z.object({
  signedIn: z.object({ credentialId: z.string(), account: accountSchema }).nullable(),
  /** Also those of signed-out users, until their results are sent and the token is revoked. */
  credentials: z.array(credentialSchema),
  /** The server, not the user, ended the latest sign-in. */
  wasTokenRefused: z.boolean(),
  /** Null means the phone's language. */
  language: z.enum(LANGUAGES).nullable(),
  /** The user chose `language`, and their account does not have it yet. */
  isLanguageUnsent: z.boolean(),
});

export type CachedAccount = z.infer<typeof accountSchema>;
export type AccountState = z.infer<typeof accountStateSchema>;

const INITIAL_STATE: AccountState = {
  signedIn: null,
  credentials: [],
  wasTokenRefused: false,
  language: null,
  isLanguageUnsent: false,
};

type StateUpdate = (state: AccountState) => AccountState;

export interface AccountStore extends RecordStore<AccountState> {
  getAccountState(): AccountState;
  getAccount(): CachedAccount | null;
  updateState(update: StateUpdate): Promise<void>;
  forceStateUpdate(update: StateUpdate): Promise<void>;
}

export function selectAccountState(state: { records: Record<string, AccountState> }): AccountState {
  return state.records[RECORD_ID] ?? INITIAL_STATE;
}

export function createAccountStore(services: StorageServices): AccountStore {
  const store = createRecordStore(services, 'account', accountStateSchema);
  const getAccountState = (): AccountState => selectAccountState(store.state.getState());
  return {
    ...store,
    getAccountState,
    getAccount: () => getAccountState().signedIn?.account ?? null,
    updateState: (update) => store.updateRecord(RECORD_ID, () => update(getAccountState())),
    forceStateUpdate: (update) =>
      store.forceRecordUpdate(RECORD_ID, () => update(getAccountState())),
  };
}
