import { ApiError, NetworkError } from '@/api/apiError';
import { getSyncState, getUploadError } from '@/domain/sessionUpload';
import { brakeQuestion, buildSnapshot, MINUTE_MS, tyreQuestion } from '@/testing/fixtures';
import { createTestDevice } from '@/testing/testDevice';
import { flushPromises, TestRuntime } from '@/testing/testRuntime';
import { addDefectPhoto, dispatchRunnerEvent, leaveCheck } from '@/workflows/checkProgress';
import { sendSessions } from '@/workflows/uploads';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

let app: TestRuntime;
beforeEach(async () => {
  app = await TestRuntime.createSignedIn();
});

async function reconnectPhone() {
  app.device.setOnline(true);
  await flushPromises();
}

test('sends all records, oldest first, before any photo', async () => {
  const { api, otherTruck } = app.device;
  app.device.setOnline(false);
  const sessionIds = [await app.passCheck({ photoCount: 2 }), await app.reportShutdown(otherTruck)];

  await reconnectPhone();

  const methods = api.calls.map(({ method }) => method).filter((name) => name.startsWith('upload'));
  expect(methods).toEqual(['uploadSession', 'uploadSession', 'uploadPhoto', 'uploadPhoto']);
  expect([...api.sessions.keys()]).toEqual(sessionIds);
});

test('does not send a running check', async () => {
  await app.startCheck();

  await app.runtime.uploadQueue.sendPending();

  expect(app.device.api.sessions.size).toBe(0);
});

test('retries after 5 s, 30 s, 2 min and then every 10 min', async () => {
  const attemptTimes: number[] = [];
  app.device.api.handlers.uploadSession = () => {
    attemptTimes.push(jest.now());
    return Promise.reject(new NetworkError('No response'));
  };
  const startTime = jest.now();

  await app.reportShutdown();
  await jest.advanceTimersByTimeAsync(1_400_000);

  expect(attemptTimes.map((time) => (time - startTime) / 1000)).toEqual([0, 5, 35, 155, 755, 1355]);
});

test.each([408, 429, 500, 503])('retries after status %d', async (status) => {
  const { api } = app.device;
  api.refuseCalls('uploadSession', new ApiError(status, null));
  const sessionId = await app.passCheck();

  delete api.handlers.uploadSession;
  await jest.advanceTimersByTimeAsync(5_000);

  expect(getSyncState(app.getSession(sessionId))).toBe('synced');
});

test('sends on a network that the phone reports as disconnected', async () => {
  app.device.connectivity.setConnected(false);

  const sessionId = await app.passCheck();

  expect(app.device.api.sessions.has(sessionId)).toBe(true);
});

test('a change made during an upload is sent afterwards', async () => {
  const { api } = app.device;
  api.responseDelayMs = 10_000;
  const sessionId = await app.passCheck();
  api.responseDelayMs = 0;

  await app.unlockTruck(sessionId);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(api.sessions.get(sessionId)?.unlockConfirmed).toBe(true);
});

test('an upload that a restart interrupted is sent again', async () => {
  const { api } = app.device;
  api.handlers.uploadSession = () => new Promise(() => undefined);
  const sessionId = await app.passCheck();

  delete api.handlers.uploadSession;
  await app.restartApp();

  expect(getSyncState(app.getSession(sessionId))).toBe('synced');
});

test('a session is not synced while one of its photos is missing on the server', async () => {
  app.device.api.refuseCalls('uploadPhoto', new NetworkError('No response'));

  const sessionId = await app.passCheck({ photoCount: 1 });

  expect(getSyncState(app.getSession(sessionId))).toBe('local');
});

test('a success response that is not the receipt does not count as sent', async () => {
  app.device.api.handlers.uploadPhoto = async () => ({ id: 'gateway' });

  const sessionId = await app.passCheck({ photoCount: 1 });

  expect(getSyncState(app.getSession(sessionId))).toBe('local');
});

test('a missing photo file is reported, and the other photos are sent', async () => {
  app.device.setOnline(false);
  const sessionId = await app.passCheck({ photoCount: 3 });
  await app.device.photoFiles.deletePhoto(app.getSession(sessionId).photos[0]!.id);

  await reconnectPhone();

  expect(getUploadError(app.getSession(sessionId))).toBe('file_missing');
  expect(app.device.api.photoIds.size).toBe(2);
});

test('sends at once when the phone changes from mobile data to the site’s LAN', async () => {
  const { api, connectivity } = app.device;
  api.isOffline = true;
  const sessionId = await app.passCheck();

  api.isOffline = false;
  connectivity.store.setState({ isConnected: true });
  await flushPromises();

  expect(api.sessions.has(sessionId)).toBe(true);
});

test('a record that always gets a 500 does not block a later shutdown', async () => {
  const { api, otherTruck } = app.device;
  api.refuseCalls('uploadSession', new ApiError(500, 'internal_error'));
  await app.passCheck();

  const id = await app.reportShutdown(otherTruck);

  expect(api.getCalls('uploadSession').pop()?.parameters).toMatchObject([{ id }]);
});

test('ten simultaneous retries send a session once', async () => {
  const { api } = app.device;
  api.isOffline = true;
  const sessionId = await app.passCheck();
  api.isOffline = false;

  await Promise.all(Array.from({ length: 10 }, () => sendSessions(app.runtime, [sessionId])));

  expect(api.getCalls('uploadSession')).toHaveLength(1);
});

test('an outage costs one request per retry, whatever the backlog', async () => {
  app.device.setOnline(false);
  await app.passCheck();
  await app.passCheck();
  app.device.api.refuseCalls('uploadSession', new ApiError(503, null));

  await reconnectPhone();

  expect(app.device.api.getCalls('uploadSession')).toHaveLength(1);
});

test('a check that was left on a full disk and resumed reaches the server with all its answers', async () => {
  const { api, keyValueStorage } = app.device;
  const sessionId = await app.startCheck();
  keyValueStorage.failures.failAlways('setItem');
  await leaveCheck(app.runtime, sessionId);
  await flushPromises();
  await app.restartApp();
  keyValueStorage.failures.clearFailures();

  await app.answerQuestion(sessionId, brakeQuestion, 'no');
  await flushPromises();

  // The server refuses a second upload whose answers differ from those of the first.
  expect(api.getCalls('uploadSession')).toMatchObject([{ parameters: [{ state: 'failed' }] }]);
});

test('a shutdown is sent even if it cannot be stored', async () => {
  const sessionId = await app.startCheck();
  app.device.keyValueStorage.failures.failAlways('setItem');

  await app.answerQuestion(sessionId, brakeQuestion, 'no');
  await flushPromises();

  expect(app.device.api.sessions.get(sessionId)?.state).toBe('failed');
});

test('a photo that is confirmed as its check expires is sent', async () => {
  const sessionId = await app.startCheck();
  await app.answerQuestion(sessionId, brakeQuestion);
  await app.answerQuestion(sessionId, tyreQuestion, 'yes');
  app.device.clock.advanceTime(31 * MINUTE_MS);

  await addDefectPhoto(app.runtime, sessionId, tyreQuestion, 'file:///cache/tyre.jpg');
  await flushPromises();

  expect(app.device.api.photoIds.size).toBe(1);
});

test('a check with 20 photos is synced only when the server has the last one', async () => {
  const device = createTestDevice();
  const questions = ['a', 'b', 'c', 'd'].map((id) => ({ ...tyreQuestion, id }));
  device.api.snapshots = [buildSnapshot({ questions })];
  app = await TestRuntime.createSignedIn(device);
  const sessionId = await app.startCheck();
  for (const question of questions) await app.reportDefect(sessionId, question, 5);
  const photoCountsWhenSynced: number[] = [];
  app.runtime.stores.sessions.state.subscribe(() => {
    const isSynced = getSyncState(app.getSession(sessionId)) === 'synced';
    if (isSynced) photoCountsWhenSynced.push(device.api.photoIds.size);
  });
  device.api.responseDelayMs = 100;

  await dispatchRunnerEvent(app.runtime, sessionId, { type: 'submit' });
  await jest.advanceTimersByTimeAsync(450);
  device.setOnline(false);
  await jest.advanceTimersByTimeAsync(3_000);
  expect(device.api.photoIds.size).toBe(4);
  device.setOnline(true);
  await jest.advanceTimersByTimeAsync(3_000);

  expect(photoCountsWhenSynced).toEqual([20]);
});

test('500 checks made offline keep each storage key small, and are all sent', async () => {
  const { api, keyValueStorage } = app.device;
  app.device.setOnline(false);
  for (let count = 0; count < 500; count += 1) await app.passCheck();
  const valueLengths = [...keyValueStorage.items.values()].map((value) => value.length);
  await app.restartApp();

  await reconnectPhone();

  expect(Math.max(...valueLengths)).toBeLessThan(2_000);
  expect(api.sessions.size).toBe(500);
});

describe('a refused session', () => {
  let refusedId: string;
  beforeEach(async () => {
    app.device.api.refuseCalls('uploadSession', new ApiError(422, 'validation_failed'));
    refusedId = await app.passCheck();
    await app.unlockTruck(refusedId);
    delete app.device.api.handlers.uploadSession;
  });

  test('stays as an error and blocks no later session', async () => {
    const laterId = await app.passCheck({ truck: app.device.otherTruck });

    expect([...app.device.api.sessions.keys()]).toEqual([laterId]);
    expect(getSyncState(app.getSession(refusedId))).toBe('error');
  });

  test('is sent by a retry', async () => {
    await sendSessions(app.runtime, [refusedId]);

    expect(getSyncState(app.getSession(refusedId))).toBe('synced');
  });
});

describe('pruning', () => {
  test('deletes an older synced session with its photo files', async () => {
    await app.passCheck({ photoCount: 2 });

    const latestId = await app.passCheck();

    expect(app.runtime.stores.sessions.listRecords()).toMatchObject([{ id: latestId }]);
    expect(app.device.photoFiles.photoUris.size).toBe(0);
  });

  test('keeps a synced session whose lock-out is active', async () => {
    const shutdownId = await app.reportShutdown();

    await app.passCheck({ truck: app.device.otherTruck });

    expect(app.getSession(shutdownId).isLockOutActive).toBe(true);
  });
});
