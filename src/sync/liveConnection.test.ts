import { createTestDevice } from '@/testing/testDevice';
import { flushPromises } from '@/testing/testRuntime';

import { startLiveConnection } from './liveConnection';

jest.useFakeTimers();
jest.spyOn(Math, 'random').mockReturnValue(0);
afterEach(() => jest.clearAllTimers());

async function startConnection() {
  const { api, services } = createTestDevice();
  await services.tokenStorage.setToken('credential-1', 'token-1');
  const connectToLiveEvents = jest.fn(api.connectToLiveEvents);
  const onEvent = jest.fn();
  const connection = startLiveConnection(
    { ...services, connectToLiveEvents },
    'credential-1',
    onEvent,
  );
  await flushPromises();
  const closeFromServer = (isRefused = false) =>
    api.liveListeners.forEach((listener) => listener.onClose(isRefused));
  return { api, connection, connectToLiveEvents, onEvent, closeFromServer };
}

test('doubles the reconnect delay up to 30 seconds', async () => {
  const { closeFromServer } = await startConnection();
  const delays: number[] = [];

  for (let attempt = 0; attempt < 7; attempt += 1) {
    const closedAt = jest.now();
    closeFromServer();
    await jest.advanceTimersToNextTimerAsync();
    delays.push((jest.now() - closedAt) / 1000);
  }

  expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test('replaces a connection that has been silent for a minute', async () => {
  const { api, connectToLiveEvents } = await startConnection();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(connectToLiveEvents).toHaveBeenCalledTimes(2);
  expect(api.liveListeners.size).toBe(1);
});

test('a heartbeat keeps the connection', async () => {
  const { api, connectToLiveEvents } = await startConnection();

  await jest.advanceTimersByTimeAsync(50_000);
  api.publishEvent({ type: 'heartbeat' });
  await jest.advanceTimersByTimeAsync(50_000);

  expect(connectToLiveEvents).toHaveBeenCalledTimes(1);
});

test('a refused token asks for a resync', async () => {
  const { onEvent, closeFromServer } = await startConnection();

  closeFromServer(true);

  expect(onEvent).toHaveBeenCalledWith({ type: 'resync' });
});

test('stopping while the token is being read leaves no connection', async () => {
  const { api, connection } = await startConnection();

  connection.reconnectNow();
  connection.stopConnection();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(api.liveListeners.size).toBe(0);
});
