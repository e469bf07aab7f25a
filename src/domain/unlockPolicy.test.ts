import {
  buildAccount,
  buildPassedSession,
  buildSession,
  buildTruck,
  MINUTE_MS,
  START_TIME,
} from '@/testing/fixtures';

import { evaluateUnlock, type UnlockRefusal, type UnlockRequest } from './unlockPolicy';

function evaluateWith(overrides: Partial<UnlockRequest>) {
  return evaluateUnlock({
    session: buildPassedSession(),
    sessions: [],
    account: buildAccount(),
    truck: buildTruck(),
    moduleId: 'module-1',
    now: START_TIME,
    ...overrides,
  });
}

const otherTruck = buildTruck({ id: 'truck-2', nfcModuleId: 'module-2' });
const shutdown = buildSession({ sequenceNumber: 0, driverId: 'driver-2', isLockOutActive: true });

test.each<[string, Partial<UnlockRequest>]>([
  ['a new pass', {}],
  ['a pass that is exactly 10 minutes old', { now: START_TIME + 10 * MINUTE_MS }],
  [
    'a later check of another truck',
    { sessions: [buildSession({ sequenceNumber: 2, truck: otherTruck })] },
  ],
  ['a lock-out of another truck', { sessions: [{ ...shutdown, truck: otherTruck }] }],
])('allows the unlock with %s', (_name, overrides) => {
  expect(evaluateWith(overrides)).toBe('allowed');
});

test.each<[string, Partial<UnlockRequest>, UnlockRefusal]>([
  ['nobody signed in', { account: null }, 'other_driver'],
  ['another driver', { account: buildAccount({ id: 'driver-2' }) }, 'other_driver'],
  ['no membership', { account: buildAccount({ membership: null }) }, 'inactive_member'],
  [
    'a deactivated member',
    { account: buildAccount({ membership: { role: 'driver', active: false } }) },
    'inactive_member',
  ],
  ['another module', { moduleId: 'module-2' }, 'wrong_truck'],
  ['a used pass', { session: buildPassedSession({ unlockConfirmed: true }) }, 'already_used'],
  ['a running check', { session: buildSession() }, 'not_passed'],
  ['a failed check', { session: buildPassedSession({ state: 'failed' }) }, 'not_passed'],
  [
    'a stored expiry',
    { session: buildPassedSession({ state: 'abandoned', endReason: 'expired' }) },
    'expired',
  ],
  ['a pass older than 10 minutes', { now: START_TIME + 10 * MINUTE_MS + 1 }, 'expired'],
  ['a clock earlier than the pass', { now: START_TIME - 1 }, 'expired'],
  ['a later check of the truck', { sessions: [buildSession({ sequenceNumber: 2 })] }, 'superseded'],
  ['an unknown truck', { truck: undefined }, 'truck_removed'],
  ['a deleted truck', { truck: buildTruck({ deleted: true }) }, 'truck_removed'],
  ['a replaced module', { truck: buildTruck({ nfcModuleId: 'module-9' }) }, 'truck_removed'],
  ['a lock-out from the server', { truck: buildTruck({ lockedOut: true }) }, 'locked_out'],
  ['a shutdown by another user of the phone', { sessions: [shutdown] }, 'locked_out'],
  [
    'a shutdown under the module’s former truck ID',
    { sessions: [{ ...shutdown, truck: buildTruck({ id: 'deleted-truck' }) }] },
    'locked_out',
  ],
  [
    'a shutdown under the truck’s former module ID',
    { sessions: [{ ...shutdown, truck: buildTruck({ nfcModuleId: 'module-0' }) }] },
    'locked_out',
  ],
])('refuses the unlock with %s', (_name, overrides, expected) => {
  expect(evaluateWith(overrides)).toBe(expected);
});
