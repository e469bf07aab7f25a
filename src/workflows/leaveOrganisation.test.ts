import { ApiError, NetworkError } from '@/api/apiError';
import { buildAccount } from '@/testing/fixtures';
import { flushPromises, TestRuntime } from '@/testing/testRuntime';

import { leaveOrganisation } from './account';
import { signOut } from './authentication';
import { getTruckReadiness } from './checkStart';
import { joinOrganisation } from './membership';
import { synchronizeWithServer } from './runtime';
import { sendSessions } from './uploads';

jest.useFakeTimers();

const request = { password: 'any password' };
const RESPONSE_DELAY_MS = 200;

function getAccountState(app: TestRuntime) {
  return app.runtime.stores.account.getAccountState();
}

/** The driver leaves on another phone, and signs in again on this one. */
async function leaveOnOtherPhone(app: TestRuntime) {
  const { api, driver } = app.device;
  const { token } = api.issueToken(driver.id);
  const client = api.createClient({ getToken: async () => token, onUnauthorized: jest.fn() });
  await client.leaveOrganisation(request);
  await app.signIn(driver);
}

async function joinOrganisationWithId(app: TestRuntime, orgId: string) {
  const { api, driver } = app.device;
  const { membership, organisation } = buildAccount();
  const account = api.accounts.find(({ email }) => email === driver.email)!;
  api.handlers.joinOrganisation = async () =>
    Object.assign(account, { membership, organisation: { ...organisation, id: orgId } });
  await joinOrganisation(app.runtime, { inviteCode: 'ACDE3467' });
  await flushPromises();
}

async function startAppWithUnsentLockOut(error = new ApiError(503, null)) {
  const app = await TestRuntime.createSignedIn();
  app.device.api.refuseCalls('uploadSession', error);
  return { app, sessionId: await app.reportShutdown() };
}

test('the user stays signed in without a membership, and the old token is deleted', async () => {
  const app = await TestRuntime.createSignedIn();

  await leaveOrganisation(app.runtime, request);

  expect(getAccountState(app).signedIn?.account.membership).toBeNull();
  expect(app.device.tokenStorage.tokens.size).toBe(1);
});

test('a pending lock-out is sent first', async () => {
  const { app, sessionId } = await startAppWithUnsentLockOut();
  delete app.device.api.handlers.uploadSession;

  await leaveOrganisation(app.runtime, request);

  expect([...app.device.api.sessions.keys()]).toEqual([sessionId]);
});

test('a lock-out that cannot be sent prevents leaving', async () => {
  const { app } = await startAppWithUnsentLockOut();

  await expect(leaveOrganisation(app.runtime, request)).rejects.toThrow(NetworkError);

  expect(app.device.api.getCalls('leaveOrganisation')).toEqual([]);
});

test('a refused lock-out still locks the truck out for the next driver', async () => {
  const { app } = await startAppWithUnsentLockOut(new ApiError(403, 'membership_inactive'));

  await leaveOrganisation(app.runtime, request);
  await signOut(app.runtime);
  await app.signIn(app.device.otherDriver);

  expect(getTruckReadiness(app.runtime, app.device.truck.nfcModuleId).kind).toBe('locked_out');
});

test('an unsent lock-out on another phone is sent only by the previous manager', async () => {
  const { app, sessionId } = await startAppWithUnsentLockOut();
  const { api, driver, manager } = app.device;
  await leaveOnOtherPhone(app);
  delete api.handlers.uploadSession;
  await joinOrganisationWithId(app, 'org-2');
  await sendSessions(app.runtime, [sessionId]);
  expect(api.sessions.size).toBe(0);

  await signOut(app.runtime);
  await app.signIn(manager);
  await sendSessions(app.runtime, [sessionId]);

  expect(api.sessions.get(sessionId)).toMatchObject({ driverId: driver.id, state: 'failed' });
});

test('an unused pass is ended and sent', async () => {
  const app = await TestRuntime.createSignedIn();
  const sessionId = await app.passCheck();

  await leaveOrganisation(app.runtime, request);

  expect(app.device.api.sessions.get(sessionId)?.state).toBe('abandoned');
});

test('a pass on another phone cannot unlock, even after rejoining', async () => {
  const app = await TestRuntime.createSignedIn();
  const sessionId = await app.passCheck();

  await leaveOnOtherPhone(app);
  await joinOrganisationWithId(app, app.device.truck.orgId);

  expect(await app.unlockTruck(sessionId)).toBe('other_driver');
});

describe('while the response is pending', () => {
  async function startLeaving() {
    const app = await TestRuntime.createSignedIn();
    app.device.api.responseDelayMs = RESPONSE_DELAY_MS;
    void leaveOrganisation(app.runtime, request);
    await flushPromises();
    app.device.api.responseDelayMs = 0;
    return app;
  }

  test('a 401 on the old token signs nobody out', async () => {
    const app = await startLeaving();

    await synchronizeWithServer(app.runtime);
    await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

    expect(getAccountState(app).signedIn?.account.membership).toBeNull();
  });

  test('a sign-out stays in effect', async () => {
    const app = await startLeaving();

    await signOut(app.runtime);
    await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

    expect(getAccountState(app).signedIn).toBeNull();
  });
});

test('a sign-out while the new account loads stays in effect', async () => {
  const app = await TestRuntime.createSignedIn();
  app.device.api.responseDelayMs = RESPONSE_DELAY_MS;
  void leaveOrganisation(app.runtime, request);
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

  await signOut(app.runtime);
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

  expect(getAccountState(app).signedIn).toBeNull();
});

test('a lost response leads to the sign-in', async () => {
  const app = await TestRuntime.createSignedIn();
  const { api } = app.device;
  api.handlers.leaveOrganisation = async () => {
    api.userIdsByToken.clear();
    throw new NetworkError('The response timed out');
  };

  await expect(leaveOrganisation(app.runtime, request)).rejects.toThrow(NetworkError);
  await flushPromises();

  expect(getAccountState(app)).toMatchObject({ signedIn: null, wasTokenRefused: true });
});
