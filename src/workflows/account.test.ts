import { ApiError } from '@/api/apiError';
import { flushPromises, TestRuntime, waitForTimer } from '@/testing/testRuntime';

import { changePassword } from './account';

jest.useFakeTimers();

const request = { currentPassword: 'old password', newPassword: 'new password' };
const RESPONSE_DELAY_MS = 200;

async function startApp() {
  const app = await TestRuntime.createSignedIn();
  const { api, driver } = app.device;
  api.handlers.changePassword = async () => {
    api.userIdsByToken.clear();
    await waitForTimer(RESPONSE_DELAY_MS);
    return api.issueToken(driver.id);
  };
  return app;
}

function getCredentialId(app: TestRuntime) {
  return app.runtime.stores.account.getAccountState().signedIn?.credentialId;
}

test.each([
  ['before', RESPONSE_DELAY_MS / 2],
  ['after', RESPONSE_DELAY_MS * 2],
])('an upload whose 401 arrives %s the new token is repeated', async (_order, delayMs) => {
  const app = await startApp();
  const expectedCredentialId = getCredentialId(app);
  void changePassword(app.runtime, request);
  await flushPromises();
  app.device.api.responseDelayMs = delayMs;

  const sessionId = await app.passCheck();
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS * 10);

  expect(getCredentialId(app)).toBe(expectedCredentialId);
  expect([...app.device.api.sessions.keys()]).toEqual([sessionId]);
});

test('a 401 on the new token signs the user out', async () => {
  const app = await startApp();
  void changePassword(app.runtime, request);
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

  app.device.api.userIdsByToken.clear();
  await app.passCheck();

  expect(getCredentialId(app)).toBeUndefined();
});

test('after a refused change, a 401 on the old token signs the user out', async () => {
  const app = await startApp();
  app.device.api.refuseCalls('changePassword', new ApiError(422, 'password_incorrect'));
  await expect(changePassword(app.runtime, request)).rejects.toThrow(ApiError);

  app.device.api.userIdsByToken.clear();
  await app.passCheck();

  expect(getCredentialId(app)).toBeUndefined();
});
