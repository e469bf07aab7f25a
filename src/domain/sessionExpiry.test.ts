import { buildPassedSession, buildSession, MINUTE_MS, START_TIME } from '@/testing/fixtures';

import { applyExpiry } from './sessionExpiry';

test('a running check survives 30 minutes after its last activity', () => {
  const session = buildSession({ lastActivityAt: START_TIME + 20 * MINUTE_MS });

  expect(applyExpiry(session, START_TIME + 50 * MINUTE_MS)).toBe(session);
});

test('an inactive check is abandoned as of its deadline', () => {
  expect(applyExpiry(buildSession(), START_TIME + 600 * MINUTE_MS)).toMatchObject({
    state: 'abandoned',
    finishedAt: START_TIME + 30 * MINUTE_MS,
  });
});

test('an unused pass is abandoned and keeps its finishing time', () => {
  expect(applyExpiry(buildPassedSession(), START_TIME + 11 * MINUTE_MS)).toMatchObject({
    state: 'abandoned',
    endReason: 'expired',
    finishedAt: START_TIME,
  });
});

test('a used pass does not expire', () => {
  const session = buildPassedSession({ unlockConfirmed: true });

  expect(applyExpiry(session, START_TIME + 11 * MINUTE_MS)).toBe(session);
});
