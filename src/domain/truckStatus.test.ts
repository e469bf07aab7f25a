import { buildTruckOverview } from '@/testing/fleetFixtures';

import { getTruckStatus, sortByUrgency } from './truckStatus';

const withdrawnChecklist = { ...buildTruckOverview().checklist!, status: 'withdrawn' as const };

test.each([
  ['lockedOut', { lockedOut: true, checklist: null, openDefectCount: 1 }],
  ['noChecklist', { checklist: null, openDefectCount: 1 }],
  ['checklistWithdrawn', { checklist: withdrawnChecklist }],
  ['defects', { openDefectCount: 2 }],
  ['checked', {}],
  ['notChecked', { checkedToday: false }],
])('getTruckStatus returns %s', (expected, overrides) => {
  expect(getTruckStatus(buildTruckOverview(overrides))).toBe(expected);
});

test('sortByUrgency puts lock-outs before defects, and is stable', () => {
  const trucks = [
    { id: 'clean' },
    { id: 'oneDefect', openDefectCount: 1 },
    { id: 'threeDefects', openDefectCount: 3 },
    { id: 'lockedOut', openDefectCount: 1, lockedOut: true },
  ].map((overrides) => buildTruckOverview(overrides));

  const sortedIds = sortByUrgency(trucks).map(({ id }) => id);

  expect(sortedIds).toEqual(['lockedOut', 'oneDefect', 'threeDefects', 'clean']);
});
