import { brakeQuestion, MINUTE_MS, START_TIME } from '@/testing/fixtures';
import { TestRuntime } from '@/testing/testRuntime';
import { createPassiveTag } from '@dev/standIns/nfc/simulatedTag';

import { signOut } from './authentication';
import { identifyTruck } from './checkStart';
import { lockTruck, unlockTruck } from './interlock';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function createPass() {
  const app = await TestRuntime.createSignedIn();
  return { app, ...app.device, sessionId: await app.passCheck() };
}

describe('unlocking', () => {
  test('writes one command that names the session', async () => {
    const { app, sessionId, truckModule } = await createPass();

    expect(await app.unlockTruck(sessionId)).toBe('unlocked');
    expect(truckModule.receivedCommands).toEqual([
      { cmd: 'unlock', sid: sessionId, exp: START_TIME / 1000 + 600 },
    ]);
  });

  test('works offline after a restart', async () => {
    const { app, sessionId, setOnline } = await createPass();
    setOnline(false);
    await app.restartApp();

    expect(await app.unlockTruck(sessionId)).toBe('unlocked');
  });

  test('uses the cache when the server needs more than two seconds', async () => {
    const { app, sessionId, api } = await createPass();
    api.responseDelayMs = 2_001;

    expect(await app.unlockTruck(sessionId)).toBe('unlocked');
    expect(app.runtime.stores.network.getState().isFleetStale).toBe(true);
  });

  test('refreshes the truck only while no NFC connection is open', async () => {
    const { app, sessionId, api, truck, nfcReader } = await createPass();
    const connectionStates: boolean[] = [];
    api.handlers.getTruckByModule = async () => {
      connectionStates.push(nfcReader.isConnected);
      return truck;
    };

    await app.unlockTruck(sessionId);

    expect(connectionStates).toEqual([false]);
  });

  test('a pass unlocks only once', async () => {
    const { app, sessionId, truckModule } = await createPass();
    await app.unlockTruck(sessionId);
    truckModule.turnKeyOff();

    expect(await app.unlockTruck(sessionId)).toBe('already_used');
  });
});

describe('no command is written', () => {
  type Scenario = Awaited<ReturnType<typeof createPass>>;

  test.each<[string, (scenario: Scenario) => unknown, string]>([
    ['the server reports a lock-out', ({ truck }) => (truck.lockedOut = true), 'locked_out'],
    ['the truck was deleted', ({ api }) => (api.trucks = []), 'truck_removed'],
    ['the token was revoked', ({ api }) => api.userIdsByToken.clear(), 'inactive_member'],
    ['the pass expired', ({ clock }) => clock.advanceTime(11 * MINUTE_MS), 'expired'],
    ['the clock was set back', ({ clock }) => clock.advanceTime(-1000), 'expired'],
    ['a newer check has started', ({ app }) => app.startCheck(), 'not_passed'],
    ['NFC is off', ({ nfcReader }) => nfcReader.setAvailability('disabled'), 'disabled'],
    [
      'another phone unlocked the truck',
      ({ truckModule }) => truckModule.setStatus('unlocked'),
      'already_unlocked',
    ],
    [
      'the attempt cannot be stored',
      ({ keyValueStorage }) => keyValueStorage.failures.failAlways('setItem'),
      'storage_failed',
    ],
  ])('if %s', async (_name, applyChange, expected) => {
    const scenario = await createPass();
    await applyChange(scenario);

    expect(await scenario.app.unlockTruck(scenario.sessionId)).toBe(expected);
    expect(scenario.truckModule.receivedCommands).toEqual([]);
  });

  test('to another truck', async () => {
    const { app, sessionId, otherTruckModule } = await createPass();

    expect(await app.unlockTruck(sessionId, { tag: otherTruckModule })).toBe('wrong_truck');
    expect(otherTruckModule.receivedCommands).toEqual([]);
  });

  test('if a lock-out arrives while the reader waits', async () => {
    const { app, sessionId, truck, truckModule } = await createPass();
    const beforeTap = () => {
      truck.lockedOut = true;
      return app.runtime.truckRefresher.refreshFleet();
    };

    expect(await app.unlockTruck(sessionId, { beforeTap })).toBe('locked_out');
    expect(truckModule.receivedCommands).toEqual([]);
  });

  test('if a lock-out has arrived and is still being stored', async () => {
    const { app, sessionId, truck, truckModule } = await createPass();
    const beforeTap = () => {
      app.delayWrites(200);
      truck.lockedOut = true;
      setTimeout(() => void app.runtime.truckRefresher.refreshFleet(), 100);
    };

    expect(await app.unlockTruck(sessionId, { beforeTap })).toBe('locked_out');
    expect(truckModule.receivedCommands).toEqual([]);
  });

  test('if the clock is set back after the pass was seen expired', async () => {
    const { app, sessionId, clock } = await createPass();
    clock.advanceTime(11 * MINUTE_MS);
    await jest.advanceTimersByTimeAsync(1000);
    clock.resetTime();
    await app.restartApp();

    expect(await app.unlockTruck(sessionId)).toBe('expired');
  });

  test('for the still valid pass of a driver whom a 401 has signed out', async () => {
    const { app, sessionId, api, otherDriver, truckModule } = await createPass();
    api.userIdsByToken.clear();
    await app.runtime.truckRefresher.refreshFleet();
    await app.signIn(otherDriver);

    expect(await app.unlockTruck(sessionId)).toBe('other_driver');
    expect(truckModule.receivedCommands).toEqual([]);
  });

  test('for the previous driver’s pass', async () => {
    const { app, sessionId, otherDriver } = await createPass();
    await signOut(app.runtime);
    await app.signIn(otherDriver);

    expect(await app.unlockTruck(sessionId)).toBe('other_driver');
  });
});

describe('confirmation', () => {
  test('tolerates stale reads', async () => {
    const { app, sessionId } = await createPass();

    expect(await app.unlockTruck(sessionId, { staleReadCount: 5 })).toBe('unlocked');
  });

  test.each(['before_write', 'mid_write', 'after_write', 'during_polling'] as const)(
    'is withheld if the connection is lost %s, and a second tap completes the unlock',
    async (connectionLoss) => {
      const { app, sessionId, truckModule } = await createPass();

      await app.unlockTruck(sessionId, { connectionLoss });
      expect(app.getSession(sessionId).unlockConfirmed).toBe(false);
      await app.unlockTruck(sessionId);

      expect(app.getSession(sessionId).unlockConfirmed).toBe(true);
      expect(truckModule.receivedCommands).toHaveLength(1);
    },
  );

  test('never comes from another phone’s unlock after a tap that wrote no command', async () => {
    const { app, sessionId, truckModule } = await createPass();
    const controller = new AbortController();
    const beforeTap = () => {
      app.delayWrites(200);
      setTimeout(() => controller.abort(), 100);
    };
    await app.runTap(
      (options) => unlockTruck(app.runtime, sessionId, { ...options, signal: controller.signal }),
      { beforeTap },
    );
    truckModule.setStatus('unlocked');

    const result = await app.runTap((options) => identifyTruck(app.runtime, options));

    expect(result).toMatchObject({ kind: 'already_unlocked' });
  });

  test('never comes from a passive tag', async () => {
    const { app, sessionId, truckModule } = await createPass();
    const tag = createPassiveTag(truckModule.readContent());

    expect(await app.unlockTruck(sessionId, { tag })).toBe('not_confirmed');
    expect(await app.unlockTruck(sessionId, { tag })).toBe('command_pending');
  });

  test('is possible after the pass has expired', async () => {
    const { app, sessionId, clock, api } = await createPass();
    clock.advanceTime(9 * MINUTE_MS);
    await app.unlockTruck(sessionId, { connectionLoss: 'during_polling' });
    clock.advanceTime(5 * MINUTE_MS);
    await app.restartApp();

    expect(await app.unlockTruck(sessionId)).toBe('unlocked');
    expect(api.sessions.get(sessionId)).toMatchObject({ state: 'passed', unlockConfirmed: true });
  });

  test('is stored if a 401 signs the driver out between the command and its reply', async () => {
    const { app, sessionId, api } = await createPass();
    const beforeTap = () => {
      api.userIdsByToken.clear();
      setTimeout(() => void app.runtime.truckRefresher.refreshFleet(), 100);
    };

    await app.unlockTruck(sessionId, { beforeTap });

    expect(app.getSession(sessionId).unlockConfirmed).toBe(true);
  });

  test('is not possible after the command has expired', async () => {
    const { app, sessionId, clock } = await createPass();
    await app.unlockTruck(sessionId, { connectionLoss: 'during_polling' });
    clock.advanceTime(11 * MINUTE_MS);

    expect(await app.unlockTruck(sessionId)).toBe('expired');
  });

  test('also comes from the tap that would start a new check', async () => {
    const { app, sessionId } = await createPass();
    await app.unlockTruck(sessionId, { connectionLoss: 'during_polling' });

    const result = await app.runTap((options) => identifyTruck(app.runtime, options));

    expect(result).toEqual({ kind: 'unlock_confirmed', sessionId });
  });
});

describe('locking', () => {
  test('ends the use of the truck without a lock-out', async () => {
    const { app, sessionId, truck } = await createPass();
    await app.unlockTruck(sessionId);

    await app.runTap((options) => lockTruck(app.runtime, truck.nfcModuleId, options));

    expect(app.getSession(sessionId)).toMatchObject({
      isTruckInUse: false,
      isLockOutActive: false,
    });
  });

  test('writes nothing to another truck', async () => {
    const { app, truck, otherTruckModule: tag } = await createPass();

    await app.runTap((options) => lockTruck(app.runtime, truck.nfcModuleId, options), { tag });

    expect(tag.receivedCommands).toEqual([]);
  });
});

test('a refusal releases the reader with its message', async () => {
  const { app, sessionId, nfcReader, otherTruckModule } = await createPass();

  await app.unlockTruck(sessionId, { tag: otherTruckModule });

  expect(nfcReader.store.getState()).toMatchObject({
    isConnected: false,
    lastErrorMessage: 'wrong_truck',
  });
});

test('a shutdown answer holds on a full disk, and is stored once there is space', async () => {
  const app = await TestRuntime.createSignedIn();
  const { failures } = app.device.keyValueStorage;
  app.device.setOnline(false);
  const sessionId = await app.startCheck();
  failures.failAlways('setItem');

  await app.answerQuestion(sessionId, brakeQuestion, 'no');
  failures.clearFailures();
  await jest.advanceTimersByTimeAsync(1000);
  await app.restartApp();

  expect(app.getSession(sessionId).isLockOutActive).toBe(true);
});
