import { ApiError, NetworkError } from '@/api/apiError';
import { getSyncState, getUploadError } from '@/domain/sessionUpload';
import { flushPromises, TestRuntime } from '@/testing/testRuntime';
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
