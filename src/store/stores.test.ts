import type { ChecklistSnapshot } from '@/api/schema';
import { ORG_ID } from '@/testing/fixtures';
import { flushPromises, TestRuntime } from '@/testing/testRuntime';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

let app: TestRuntime;
beforeEach(async () => {
  app = await TestRuntime.createSignedIn();
  app.device.setOnline(false);
});

async function restartWithCorruptRecord(recordType: string, id: string) {
  const { items } = app.device.keyValueStorage;
  const key = `prelift:${recordType}:${id}`;
  items.set(key, items.get(key)!.slice(0, -20));
  await app.restartApp();
}

/** Resolves the IDs of the sessions that the server then has. */
async function reconnectPhone() {
  app.device.setOnline(true);
  await flushPromises();
  return [...app.device.api.sessions.keys()];
}

describe('a corrupt session record', () => {
  let intactId: string;
  beforeEach(async () => {
    const corruptId = await app.passCheck({ photoCount: 1 });
    intactId = await app.passCheck();
    await restartWithCorruptRecord('session', corruptId);
  });

  test('does not affect the other sessions', async () => {
    expect(await reconnectPhone()).toEqual([intactId]);
  });

  test('stays counted as unreadable after the others are sent', async () => {
    await reconnectPhone();

    expect(app.runtime.stores.sessions.state.getState().unreadableCount).toBe(1);
  });

  test('is reported without its content', () => {
    expect(app.device.crashReporter.recordError.mock.calls).toEqual([
      [new Error('Stored record of type "session" is unreadable')],
    ]);
  });
});

describe.each(['session', 'lockOutBackup'])(
  'an unsent shutdown with a corrupt %s record',
  (type) => {
    let shutdownId: string;
    beforeEach(async () => {
      shutdownId = await app.reportShutdown();
      await restartWithCorruptRecord(type, shutdownId);
    });

    test('still locks the truck out', async () => {
      expect(await app.unlockTruck(await app.passCheck())).toBe('locked_out');
    });

    test('still reaches the server', async () => {
      expect(await reconnectPhone()).toEqual([shutdownId]);
    });
  },
);

test('a released and pruned shutdown is not restored from its backup', async () => {
  await app.reportShutdown();
  await reconnectPhone();
  await app.runtime.truckRefresher.refreshFleet();
  const sessionId = await app.passCheck();

  app.device.setOnline(false);
  await app.restartApp();

  expect(await app.unlockTruck(sessionId)).toBe('unlocked');
});

describe('a corrupt fleet record', () => {
  let sessionId: string;
  beforeEach(async () => {
    sessionId = await app.passCheck();
    await restartWithCorruptRecord('fleet', ORG_ID);
  });

  test('refuses the unlock offline, because it may have held a lock-out', async () => {
    expect(await app.unlockTruck(sessionId)).toBe('truck_removed');
  });

  test('is replaced by the next response', async () => {
    await reconnectPhone();

    expect(await app.unlockTruck(sessionId)).toBe('unlocked');
  });
});

test('a corrupt account record keeps the results for the next sign-in of their author', async () => {
  const sessionId = await app.passCheck();
  await restartWithCorruptRecord('account', 'state');
  expect(await reconnectPhone()).toEqual([]);

  await app.signIn(app.device.driver);

  expect(await reconnectPhone()).toEqual([sessionId]);
});

test('JSON from a gateway is not stored as a checklist', async () => {
  app.device.api.handlers.getSnapshot = async () => ({}) as ChecklistSnapshot;

  app.device.setOnline(true);
  await flushPromises();

  expect(app.runtime.stores.snapshots.listRecords()).toMatchObject([
    { snapshot: app.device.snapshot },
  ]);
});
