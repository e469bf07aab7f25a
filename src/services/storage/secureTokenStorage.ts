import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './storage';

// An upload can outlast the screen lock, and a backup must not carry a token to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore keys allow only letters, digits, ".", "-" and "_". */
const getKey = (credentialId: string): string => `token.${credentialId}`;

export const secureTokenStorage: TokenStorage = {
  getToken: (credentialId) => SecureStore.getItemAsync(getKey(credentialId), OPTIONS),
  setToken: (credentialId, token) => SecureStore.setItemAsync(getKey(credentialId), token, OPTIONS),
  deleteToken: (credentialId) => SecureStore.deleteItemAsync(getKey(credentialId), OPTIONS),
};
