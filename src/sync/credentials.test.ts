import { ApiError, NetworkError } from '@/api/apiError';
import type { Account } from '@/api/schema';
import { StorageError } from '@/domain/storageError';
import { flushPromises, TestRuntime } from '@/testing/testRuntime';
import { changeLanguage, signOut } from '@/workflows/authentication';
import { sendSessions } from '@/workflows/uploads';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('a result that is unsent at sign-out', () => {
  async function leaveUnsentResult(nextUser: 'otherDriver' | 'manager') {
    const app = await TestRuntime.createSignedIn();
    const { api } = app.device;
    api.refuseCalls('uploadSession', new ApiError(503, null));
    const sessionId = await app.passCheck({ photoCount: 1 });
    await signOut(app.runtime);
    await app.signIn(app.device[nextUser]);
    delete api.handlers.uploadSession;
    api.calls.length = 0;
    const revokeAuthorToken = () => api.userIdsByToken.delete('token-1');
    return { app, ...app.device, sessionId, revokeAuthorToken };
  }

  test('is sent with its author’s token, which is then revoked', async () => {
    const { app, api, driver, tokenStorage } = await leaveUnsentResult('otherDriver');

    await app.runtime.uploadQueue.sendPending();

    expect(api.calls).toMatchObject(
      ['uploadSession', 'uploadPhoto', 'signOut'].map((method) => ({ method, userId: driver.id })),
    );
    expect([...tokenStorage.tokens.values()]).toEqual(['token-2']);
  });

  test('signs nobody else out when its author’s token is refused', async () => {
    const { app, api, otherDriver, sessionId, revokeAuthorToken } =
      await leaveUnsentResult('otherDriver');
    revokeAuthorToken();

    await sendSessions(app.runtime, [sessionId]);

    expect(app.runtime.stores.account.getAccount()?.id).toBe(otherDriver.id);
    expect(api.sessions.size).toBe(0);
  });

  test('does not block the next driver’s result when its token is unreadable', async () => {
    const { app, api, tokenStorage } = await leaveUnsentResult('otherDriver');
    tokenStorage.getToken = async (credentialId) => {
      const token = tokenStorage.tokens.get(credentialId)!;
      if (token === 'token-1') throw new Error('The token cannot be decrypted');
      return token;
    };

    const shutdownId = await app.reportShutdown();

    expect([...api.sessions.keys()]).toEqual([shutdownId]);
  });

  test('is sent when its author signs in again', async () => {
    const { app, api, driver, sessionId, revokeAuthorToken } =
      await leaveUnsentResult('otherDriver');
    revokeAuthorToken();
    await signOut(app.runtime);

    await app.signIn(driver);

    expect(api.sessions.has(sessionId)).toBe(true);
  });

  test('can be sent by a manager under its author’s name', async () => {
    const { app, api, driver, manager, sessionId, revokeAuthorToken } =
      await leaveUnsentResult('manager');
    revokeAuthorToken();

    await sendSessions(app.runtime, [sessionId]);

    expect(api.getCalls('uploadSession').pop()?.userId).toBe(manager.id);
    expect(api.sessions.get(sessionId)?.driverId).toBe(driver.id);
  });
});

test('a 401 signs the driver out and keeps the result', async () => {
  const app = await TestRuntime.createSignedIn();
  app.device.api.userIdsByToken.clear();

  const sessionId = await app.passCheck();

  expect(app.runtime.stores.account.getAccount()).toBeNull();
  expect(app.getSession(sessionId).uploadError).toBeNull();
});

test('a locked keychain does not sign the driver out', async () => {
  const app = await TestRuntime.createSignedIn();
  app.device.tokenStorage.failures.failAlways('getToken');

  await app.restartApp();

  expect(app.runtime.stores.account.getAccount()?.id).toBe(app.device.driver.id);
});

test('a language chosen offline reaches the account on reconnect', async () => {
  const { runtime, device } = await TestRuntime.createSignedIn();
  device.setOnline(false);
  await changeLanguage(runtime, 'de');

  device.setOnline(true);
  await flushPromises();

  expect(device.driver.language).toBe('de');
});

test('the next user of the phone gets their own language', async () => {
  const app = await TestRuntime.createSignedIn();
  app.device.otherDriver.language = 'pl';
  await changeLanguage(app.runtime, 'de');
  await signOut(app.runtime);

  await app.signIn(app.device.otherDriver);

  expect(app.runtime.stores.account.getAccountState().language).toBe('pl');
});

test('a sign-out ends a check that is still being stored', async () => {
  const app = await TestRuntime.createSignedIn();
  app.delayWrites(200);
  const sessionId = app.startCheck();
  await flushPromises();

  void signOut(app.runtime);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(app.device.api.sessions.get(await sessionId)?.state).toBe('abandoned');
});

test('a token that cannot be stored fails the sign-in with a StorageError', async () => {
  const app = await TestRuntime.createSignedIn();
  await signOut(app.runtime);
  app.device.tokenStorage.failures.failNext('setToken');

  await expect(app.signIn(app.device.otherDriver)).rejects.toThrow(StorageError);
});

test('JSON from a gateway signs nobody in', async () => {
  const app = await TestRuntime.createSignedIn();
  await signOut(app.runtime);
  app.device.api.handlers.getAccount = async () => ({}) as Account;

  await expect(app.signIn(app.device.otherDriver)).rejects.toThrow(NetworkError);
});
