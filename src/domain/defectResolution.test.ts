import { buildDefect } from '@/testing/fleetFixtures';

import { planResolution } from './defectResolution';

function buildRepeatedDefect(relatedIds: string[], otherLockOutIds: string[] = []) {
  return buildDefect({
    relatedDefects: relatedIds.map((id) => buildDefect({ id })),
    lockoutDefectIds: ['defect-1', ...relatedIds, ...otherLockOutIds],
  });
}

test('resolving the only shutdown defect releases the truck', () => {
  expect(planResolution(buildDefect(), []).effect).toBe('released');
});

test('resolving a photo defect leaves a lock-out in place', () => {
  const defect = buildDefect({ locksOut: false, lockoutDefectIds: ['other'] });

  expect(planResolution(defect, []).effect).toBe('stillLockedOut');
});

test('a truck that is not locked out is not reported as released', () => {
  const defect = buildDefect({ locksOut: false, truckLockedOut: false, lockoutDefectIds: [] });

  expect(planResolution(defect, []).effect).toBe('notLockedOut');
});

test('including the related reports releases the truck', () => {
  expect(planResolution(buildRepeatedDefect(['second']), ['second'])).toEqual({
    relatedDefectIds: ['second'],
    effect: 'released',
    remainingLockOutCount: 0,
  });
});

test('a shutdown from another question outlasts the related reports', () => {
  const plan = planResolution(buildRepeatedDefect(['second'], ['other']), ['second']);

  expect(plan).toMatchObject({ effect: 'stillLockedOut', remainingLockOutCount: 1 });
});

test('a report that arrives after the choice cancels it', () => {
  const plan = planResolution(buildRepeatedDefect(['second', 'third']), ['second']);

  expect(plan).toMatchObject({ relatedDefectIds: [], remainingLockOutCount: 2 });
});
