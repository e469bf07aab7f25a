/** The part of AsyncStorage that the app uses. Only a write of one key is atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface TokenStorage {
  /** Resolves null if no token is stored. Can reject while the device is locked. */
  getToken(credentialId: string): Promise<string | null>;
  setToken(credentialId: string, token: string): Promise<void>;
  deleteToken(credentialId: string): Promise<void>;
}
