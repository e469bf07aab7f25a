import { screen } from '@testing-library/react-native';

import { ApiError, NetworkError } from '@/api/apiError';
import { buildDashboard, buildDefect, TODAY } from '@/testing/fleetFixtures';
import { openManagerHome } from '@/testing/fleetSteps';
import { advanceTime, pressButton, setOnline } from '@/testing/renderApp';

jest.useFakeTimers();

function openHomeWithLockOuts(truckCount: number) {
  const lockedOutTrucks = Array.from({ length: truckCount }, (_, index) => ({
    ...buildDefect(),
    truckId: `truck-${index}`,
    fleetNumber: `FL-${index}`,
    defectId: `defect-${index}`,
  }));
  return openManagerHome({ getDashboard: async () => buildDashboard({ lockedOutTrucks }) });
}

test('shows the four counts and the totals of the week', async () => {
  await openManagerHome();

  const counts = { Trucks: 2, Checklists: 4, 'Checks today': 31, 'Open defects': 3 };
  for (const [name, count] of Object.entries(counts)) {
    expect(screen.getByRole('button', { name })).toHaveTextContent(`${count}${name}`);
  }
  expect(screen.getByText('50 passed · 3 failed')).toBeVisible();
});

test('today’s count opens the history of the organisation’s day', async () => {
  const { api } = await openManagerHome();

  await pressButton(/Checks today/);

  expect(api.getCalls('listHistory')[0]?.parameters).toMatchObject([
    { startDate: TODAY, endDate: TODAY },
  ]);
});

test('a locked-out truck names its cause, and opens its defect', async () => {
  const { api } = await openHomeWithLockOuts(1);

  await pressButton(/Brakes · today, 06:12/);

  expect(api.getCalls('getDefect')[0]?.parameters).toEqual(['defect-0']);
});

test('many lock-outs collapse into a link', async () => {
  await openHomeWithLockOuts(9);

  expect(screen.getAllByText(/is locked out/)).toHaveLength(4);
  expect(screen.getByText('All locked-out trucks (9)')).toBeVisible();
});

test('shows a skeleton while the counts load', async () => {
  await openManagerHome({ getDashboard: () => new Promise(() => undefined) });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test.each([
  ['No connection', new NetworkError('offline')],
  ['This did not load', new ApiError(500, 'internal_error')],
])('the links stay available below "%s"', async (title, error) => {
  await openManagerHome({ getDashboard: () => Promise.reject(error) });

  expect(screen.getByText(title)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Check history' })).toBeVisible();
});

describe.each([
  [/Trucks/, 'listTruckOverviews', 'No trucks yet'],
  [/Check history/, 'listHistory', 'No checks yet'],
  [/Open defects/, 'listDefects', 'No open defects'],
] as const)('the list behind %s', (link, method, emptyTitle) => {
  test('shows a skeleton, then its empty state', async () => {
    const { api } = await openManagerHome();
    api.responseDelayMs = 5000;

    await pressButton(link);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await advanceTime(5000);

    expect(screen.getByText(emptyTitle)).toBeVisible();
  });

  test('loads on Retry after a server error', async () => {
    const { api } = await openManagerHome();
    const handlers = { ...api.handlers };
    api.refuseCalls(method, new ApiError(500, 'internal_error'));
    await pressButton(link);
    expect(screen.getByText('This did not load')).toBeVisible();

    Object.assign(api.handlers, handlers);
    await pressButton('Retry');

    expect(screen.getByText(emptyTitle)).toBeVisible();
  });

  test('says that it is offline, and loads on reconnect', async () => {
    const device = await openManagerHome();
    await setOnline(device, false);
    await pressButton(link);
    expect(screen.getByText('No connection')).toBeVisible();

    await setOnline(device, true);

    expect(screen.getByText(emptyTitle)).toBeVisible();
  });
});
