import { screen } from '@testing-library/react-native';

import type { ApiClient } from '@/api/apiClient';
import { ApiError } from '@/api/apiError';
import type { TruckOverview } from '@/api/schema';
import { buildTruck } from '@/testing/fixtures';
import { buildTruckOverview, TODAY } from '@/testing/fleetFixtures';
import { openManagerHome } from '@/testing/fleetSteps';
import { enterText, pressButton, setOnline, tapTag } from '@/testing/renderApp';
import { createForeignTag } from '@dev/standIns/nfc/simulatedTag';

jest.useFakeTimers();

function createListHandler(overrides: Partial<TruckOverview> = {}) {
  return async () => ({ items: [buildTruckOverview(overrides)], today: TODAY });
}

async function startReadingModule(handlers: Partial<ApiClient> = {}) {
  const device = await openManagerHome(handlers);
  await pressButton(/Trucks/);
  await pressButton('Add truck');
  await enterText('Fleet number', ' FL-20 ');
  await pressButton('Read NFC module');
  return device;
}

async function fillNewTruck(handlers: Partial<ApiClient> = {}) {
  const device = await startReadingModule(handlers);
  await tapTag(device, device.truckModule);
  return device;
}

async function editTruck(overrides: Partial<TruckOverview> = {}) {
  const device = await openManagerHome({ listTruckOverviews: createListHandler(overrides) });
  for (const name of [/Trucks/, /FL-07/, 'Edit truck']) await pressButton(name);
  return device;
}

test('saves the tapped module ID with the trimmed input', async () => {
  const { api } = await fillNewTruck();

  await pressButton('Save truck');

  expect(api.getCalls('createTruck')[0]?.parameters).toEqual([
    { fleetNumber: 'FL-20', model: '', nfcModuleId: 'module-1', checklistId: null },
  ]);
});

test('explains a tag that is not a module', async () => {
  const device = await startReadingModule();

  await tapTag(device, createForeignTag());

  expect(screen.getByText('This is not a truck module')).toBeVisible();
});

test('names the truck that already has the tapped module', async () => {
  await fillNewTruck({ listTruckOverviews: createListHandler() });

  expect(screen.getByText('FL-07 already has this NFC module.')).toBeVisible();
});

test('requires a fleet number', async () => {
  const { api } = await editTruck();
  await enterText('Fleet number', '  ');

  await pressButton('Save truck');

  expect(screen.getByText('Enter the fleet number.')).toBeVisible();
  expect(api.getCalls('updateTruck')).toEqual([]);
});

test('shows a refusal until its field changes', async () => {
  const { api } = await fillNewTruck();
  const message = 'Another truck has this fleet number.';
  api.refuseCalls('createTruck', new ApiError(409, 'fleet_number_taken', ['fleetNumber']));

  await pressButton('Save truck');
  expect(screen.getByText(message)).toBeVisible();
  await enterText('Fleet number', 'FL-21');

  expect(screen.queryByText(message)).toBeNull();
});

test('a save that failed offline can be repeated with the same input', async () => {
  const device = await fillNewTruck();
  await setOnline(device, false);
  await pressButton('Save truck');
  expect(screen.getByText(/Prelift cannot be reached/)).toBeVisible();

  await setOnline(device, true);
  await pressButton('Save truck');

  expect(device.api.getCalls('createTruck')[0]?.parameters).toMatchObject([
    { fleetNumber: 'FL-20' },
  ]);
});

test('asks before discarding changes', async () => {
  await fillNewTruck();

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('a refresh updates the untouched fields and keeps the typed ones', async () => {
  const device = await editTruck();
  await enterText('Fleet number', 'FL-70');
  device.api.handlers.listTruckOverviews = createListHandler({ model: 'Linde E25' });

  await setOnline(device, false);
  await setOnline(device, true);

  expect(screen.getByLabelText('Fleet number')).toHaveDisplayValue('FL-70');
  expect(screen.getByLabelText('Model (optional)')).toHaveDisplayValue('Linde E25');
});

test('the module of a locked-out truck cannot change', async () => {
  await editTruck({ lockedOut: true });

  await enterText('NFC module ID', 'module-9');

  expect(screen.getByLabelText('NFC module ID')).toHaveDisplayValue('module-1');
  expect(screen.getByRole('button', { name: 'Read NFC module' })).toBeDisabled();
});

describe('with the module of a deleted truck', () => {
  async function saveDeletedModule({ lockedOut }: { lockedOut: boolean }) {
    const items = [buildTruck({ deleted: true, lockedOut })];
    const device = await fillNewTruck({ listDeletedTrucks: async () => ({ items }) });
    await pressButton('Save truck');
    return device;
  }

  test('restores that truck, and sends only the fields that were filled in', async () => {
    const { api } = await saveDeletedModule({ lockedOut: false });

    await pressButton('Restore FL-07');

    expect(api.getCalls('restoreTruck')[0]?.parameters).toEqual([
      'truck-1',
      { fleetNumber: 'FL-20', nfcModuleId: 'module-1' },
    ]);
    expect(api.getCalls('createTruck')).toEqual([]);
  });

  test('can add a new truck instead', async () => {
    const { api } = await saveDeletedModule({ lockedOut: false });

    await pressButton('Add as a new truck');

    expect(api.getCalls('createTruck')).toHaveLength(1);
  });

  test('only restores while that truck is locked out', async () => {
    await saveDeletedModule({ lockedOut: true });

    expect(screen.getByRole('button', { name: 'Restore FL-07' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Add as a new truck' })).toBeNull();
  });
});
