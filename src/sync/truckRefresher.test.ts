import { ApiError } from '@/api/apiError';
import type { Truck } from '@/api/schema';
import { buildTruck } from '@/testing/fixtures';
import { TestRuntime } from '@/testing/testRuntime';
import { signOut } from '@/workflows/authentication';
import { getTruckReadiness } from '@/workflows/checkStart';
import { synchronizeWithServer } from '@/workflows/runtime';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function getReadiness(app: TestRuntime) {
  return getTruckReadiness(app.runtime, app.device.truck.nfcModuleId).kind;
}

/** The server reads its records now, and the responses arrive when the result is called. */
async function startSlowRefresh({ device, runtime }: TestRuntime) {
  device.api.responseDelayMs = 1_000;
  void synchronizeWithServer(runtime);
  await jest.advanceTimersByTimeAsync(0);
  device.api.responseDelayMs = 0;
  return () => jest.advanceTimersByTimeAsync(1_000);
}

test('a shutdown that the server has not acknowledged stays a lock-out for the next driver', async () => {
  const app = await TestRuntime.createSignedIn();
  app.device.api.refuseCalls('uploadSession', new ApiError(503, null));
  await app.reportShutdown();

  await signOut(app.runtime);
  await app.signIn(app.device.otherDriver);

  expect(getReadiness(app)).toBe('locked_out');
});

test('a request started after the acknowledgement ends the lock-out', async () => {
  const app = await TestRuntime.createSignedIn();
  await app.reportShutdown();

  await app.runtime.truckRefresher.refreshFleet();

  expect(getReadiness(app)).toBe('ready');
});

test('a request started before the acknowledgement does not end the lock-out', async () => {
  const app = await TestRuntime.createSignedIn();
  const deliverResponse = await startSlowRefresh(app);
  await app.reportShutdown();

  await deliverResponse();

  expect(getReadiness(app)).toBe('locked_out');
});

test('a response about another truck does not end the lock-out', async () => {
  const app = await TestRuntime.createSignedIn();
  await app.reportShutdown();

  await app.runtime.truckRefresher.refreshTruck(app.device.otherTruck.nfcModuleId);

  expect(getReadiness(app)).toBe('locked_out');
});

test('a late response does not undo a lock-out from a newer one', async () => {
  const app = await TestRuntime.createSignedIn();
  const deliverResponse = await startSlowRefresh(app);
  app.device.truck.lockedOut = true;
  await app.runtime.truckRefresher.refreshFleet();

  await deliverResponse();

  expect(getReadiness(app)).toBe('locked_out');
});

test('a late response does not restore a deleted truck', async () => {
  const app = await TestRuntime.createSignedIn();
  const deliverResponse = await startSlowRefresh(app);
  app.device.api.trucks = [];
  await app.runtime.truckRefresher.refreshTruck(app.device.truck.nfcModuleId);

  await deliverResponse();

  expect(getReadiness(app)).toBe('not_registered');
});

test('a 403 stops unlocks even after the phone goes offline', async () => {
  const app = await TestRuntime.createSignedIn();
  const sessionId = await app.passCheck();
  app.device.api.refuseCalls('listTrucks', new ApiError(403, 'membership_inactive'));
  await app.runtime.truckRefresher.refreshFleet();

  app.device.setOnline(false);

  expect(await app.unlockTruck(sessionId)).toBe('inactive_member');
});

test('a late response does not undo a 403', async () => {
  const app = await TestRuntime.createSignedIn();
  const sessionId = await app.passCheck();
  const deliverResponse = await startSlowRefresh(app);
  app.device.api.refuseCalls('listTrucks', new ApiError(403, 'membership_inactive'));
  await app.runtime.truckRefresher.refreshFleet();

  await deliverResponse();
  app.device.setOnline(false);

  expect(await app.unlockTruck(sessionId)).toBe('inactive_member');
});

test('a late response does not restore a replaced module', async () => {
  const app = await TestRuntime.createSignedIn();
  const deliverResponse = await startSlowRefresh(app);
  app.device.api.trucks = [buildTruck({ nfcModuleId: 'module-9' })];
  await app.runtime.truckRefresher.refreshFleet();

  await deliverResponse();

  expect(getReadiness(app)).toBe('not_registered');
});

test('another organisation’s truck with the same module does not end the lock-out', async () => {
  const app = await TestRuntime.createSignedIn();
  const sessionId = await app.reportShutdown();
  await signOut(app.runtime);
  app.device.otherDriver.organisation!.id = 'org-2';
  app.device.api.trucks = [buildTruck({ id: 'truck-9', orgId: 'org-2' })];

  await app.signIn(app.device.otherDriver);

  expect(app.getSession(sessionId).isLockOutActive).toBe(true);
});

test('JSON from a gateway leaves the cached trucks as they are', async () => {
  const app = await TestRuntime.createSignedIn();
  app.device.api.handlers.getTruckByModule = async () => ({}) as Truck;

  await app.runtime.truckRefresher.refreshTruck(app.device.truck.nfcModuleId);

  expect(getReadiness(app)).toBe('ready');
});
