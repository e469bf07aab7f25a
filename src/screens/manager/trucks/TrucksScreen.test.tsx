import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';
import type { Checklist } from '@/api/schema';
import { buildTruckOverview, TODAY } from '@/testing/fleetFixtures';
import { openManagerHome } from '@/testing/fleetSteps';
import { enterText, pressButton, pressControl, setOnline } from '@/testing/renderApp';

jest.useFakeTimers();

const items = [
  buildTruckOverview({ lockedOut: true, openDefectCount: 2 }),
  buildTruckOverview({
    id: 'truck-2',
    fleetNumber: 'RT-11',
    model: 'Crown ESR',
    checklistId: null,
    checklist: null,
    lastCheck: null,
    checkedToday: false,
  }),
];

const checklists = [
  { id: 'checklist-1', name: 'Daily', area: '', status: 'published' },
  { id: 'checklist-2', name: 'Unfinished', area: '', status: 'draft' },
] as Checklist[];

async function openTrucks() {
  const device = await openManagerHome({
    listTruckOverviews: async () => ({ items, today: TODAY }),
    listChecklists: async () => ({ items: checklists }),
  });
  await pressButton(/Trucks/);
  return device;
}

describe('the list', () => {
  test('shows the last check in the organisation’s time', async () => {
    await openTrucks();

    expect(screen.getByText('Linde E20 · 06:12')).toBeVisible();
  });

  test.each([
    ['Locked out 1', 'FL-07'],
    ['Not checked today 1', 'RT-11'],
  ])('the filter "%s" leaves %s', async (filter, expected) => {
    await openTrucks();

    await pressControl('radio', filter);

    expect(screen.getByText(/^(FL|RT)-/)).toHaveTextContent(expected);
  });

  test.each(['rt11', ' crown '])('the search "%s" leaves RT-11', async (searchText) => {
    await openTrucks();

    await enterText('Fleet number or model', searchText);

    expect(screen.getByText(/^(FL|RT)-/)).toHaveTextContent('RT-11');
  });

  test('renders only the first rows of 500 trucks', async () => {
    const fleet = Array.from({ length: 500 }, (_, index) => buildTruckOverview({ id: `${index}` }));
    await openManagerHome({ listTruckOverviews: async () => ({ items: fleet, today: TODAY }) });

    await pressButton(/Trucks/);

    expect(screen.getAllByText('FL-07').length).toBeLessThan(30);
  });

  test('a search without a match can be cleared', async () => {
    await openTrucks();
    await enterText('Fleet number or model', 'Kalmar');

    await pressButton('Clear filters');

    expect(screen.getAllByText(/^(FL|RT)-/)).toHaveLength(2);
  });
});

describe('a truck', () => {
  test.each([
    [/Check history/, 'listHistory'],
    [/2 open/, 'listDefects'],
  ] as const)('filters the list behind %s', async (link, method) => {
    const { api } = await openTrucks();
    await pressButton(/FL-07/);

    await pressButton(link);

    expect(api.getCalls(method)[0]?.parameters).toMatchObject([{ truckId: 'truck-1' }]);
  });

  test('stays readable offline, with a notice', async () => {
    await setOnline(await openTrucks(), false);

    await pressButton(/FL-07/);

    expect(screen.getByText(/This may be out of date/)).toBeVisible();
    expect(screen.getByText('module-1')).toBeVisible();
  });

  test('says so when another manager has deleted it', async () => {
    const { api } = await openTrucks();
    api.handlers.listTruckOverviews = async () => ({ items: [], today: TODAY });

    await pressButton(/FL-07/);

    expect(screen.getByText('Truck deleted')).toBeVisible();
  });

  test('warns of open defects before it is deleted', async () => {
    const { api } = await openTrucks();
    await pressButton(/FL-07/);

    await pressButton('Delete truck');

    expect(screen.getByText(/It has 2 open defects/)).toBeVisible();
    expect(api.getCalls('deleteTruck')).toEqual([]);
  });

  test('reports a refused deletion', async () => {
    const { api } = await openTrucks();
    api.refuseCalls('deleteTruck', new ApiError(403, 'forbidden'));
    await pressButton(/FL-07/);

    await pressButton('Delete truck');
    await pressButton('Delete truck');

    expect(screen.getByText('Only a fleet manager can do this.')).toBeOnTheScreen();
  });
});

describe('assigning a checklist', () => {
  async function openChecklistOptions() {
    const device = await openTrucks();
    await pressButton('Assign checklist');
    await pressButton(/^Checklist:/);
    return device;
  }

  async function assignToAllTrucks() {
    await pressControl('radio', 'Daily');
    await pressButton('Select all');
    await pressButton('Assign to 1 truck');
  }

  test('offers only published checklists', async () => {
    await openChecklistOptions();

    expect(screen.getByRole('radio')).toHaveTextContent('Daily');
  });

  test('lists the trucks without a checklist first', async () => {
    await openTrucks();

    await pressButton('Assign checklist');

    expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/RT-11/);
  });

  test('leads to the checklists while none is published', async () => {
    const { api } = await openTrucks();
    api.handlers.listChecklists = async () => ({ items: [] });
    await pressButton('Assign checklist');

    await pressButton('Publish a checklist');

    expect(screen.getByText('No checklists yet')).toBeVisible();
  });

  test('skips the trucks that already have it', async () => {
    const { api } = await openChecklistOptions();

    await assignToAllTrucks();

    expect(api.getCalls('assignChecklist')[0]?.parameters).toEqual([
      { checklistId: 'checklist-1', truckIds: ['truck-2'] },
    ]);
  });

  test('keeps the selection after a refusal', async () => {
    const { api } = await openChecklistOptions();
    api.refuseCalls('assignChecklist', new ApiError(409, 'checklist_not_published'));

    await assignToAllTrucks();

    expect(screen.getByText('This checklist is not published.')).toBeVisible();
    expect(screen.getByRole('checkbox', { name: /RT-11/ })).toBeChecked();
  });
});
