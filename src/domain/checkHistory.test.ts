import { buildHistoryItem } from '@/testing/fleetFixtures';

import { findPeriod, getPeriodRange, markDayBoundaries } from './checkHistory';

test.each([
  ['all', undefined, undefined],
  ['today', '2027-03-01', '2027-03-01'],
  ['yesterday', '2027-02-28', '2027-02-28'],
  ['week', '2027-02-23', '2027-03-01'],
  ['month', '2027-01-31', '2027-03-01'],
] as const)('the period "%s" converts to its range and back', (period, startDate, endDate) => {
  expect(getPeriodRange(period, '2027-03-01')).toStrictEqual({ startDate, endDate });
  expect(findPeriod({ startDate, endDate }, '2027-03-01')).toBe(period);
});

test('a custom range has no period', () => {
  expect(
    findPeriod({ startDate: '2027-02-27', endDate: '2027-03-01' }, '2027-03-01'),
  ).toBeUndefined();
});

test('day boundaries follow the local time, not UTC', () => {
  const checks = ['2027-01-12T08:00:00', '2027-01-12T00:00:00', '2027-01-11T23:59:59'].map(
    (finishedAtLocal) => buildHistoryItem({ finishedAtLocal }),
  );

  expect(markDayBoundaries(checks)).toMatchObject([
    { isFirstOfDay: true, isLastOfDay: false },
    { isFirstOfDay: false, isLastOfDay: true },
    { isFirstOfDay: true, isLastOfDay: true },
  ]);
});
