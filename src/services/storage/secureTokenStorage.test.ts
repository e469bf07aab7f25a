import { randomUUID } from 'node:crypto';

import { createTestDevice } from '@/testing/testDevice';
import { TestRuntime } from '@/testing/testRuntime';
import { InMemoryKeyValueStorage } from '@dev/standIns/inMemoryKeyValueStorage';

import { secureTokenStorage } from './secureTokenStorage';

const mockKeychain = new Map<string, { value: string; options: object }>();

// Only the native module is replaced, so the library's own key validation runs.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setValueWithKeyAsync: (value: string, key: string, options: object) =>
    mockKeychain.set(key, { value, options }),
  getValueWithKeyAsync: (key: string) => mockKeychain.get(key)?.value ?? null,
  deleteValueWithKeyAsync: (key: string) => mockKeychain.delete(key),
}));

jest.useFakeTimers();

beforeEach(() => mockKeychain.clear());

test('stores a token under a key that is valid for a UUID', async () => {
  const credentialId = randomUUID();

  await secureTokenStorage.setToken(credentialId, 'token-1');

  expect(await secureTokenStorage.getToken(credentialId)).toBe('token-1');
});

test('deletes only the token of the given credential', async () => {
  await secureTokenStorage.setToken('credential-1', 'token-1');
  await secureTokenStorage.setToken('credential-2', 'token-2');

  await secureTokenStorage.deleteToken('credential-1');

  expect([...mockKeychain.values()]).toMatchObject([{ value: 'token-2' }]);
});

test('a token is readable while the screen is locked, and only on this phone', async () => {
  await secureTokenStorage.setToken('credential-1', 'token-1');

  expect([...mockKeychain.values()]).toMatchObject([
    { options: { keychainAccessible: 'afterFirstUnlockThisDeviceOnly' } },
  ]);
});

test('a token that the Keychain keeps across a reinstall signs nobody in', async () => {
  const device = createTestDevice();
  Object.assign(device.services, { tokenStorage: secureTokenStorage });
  const app = await TestRuntime.createSignedIn(device);

  device.services.keyValueStorage = new InMemoryKeyValueStorage();
  await app.restartApp();
  app.stopRuntime();

  expect(mockKeychain.size).toBe(1);
  expect(app.runtime.stores.account.getAccountState()).toMatchObject({
    signedIn: null,
    credentials: [],
  });
});
