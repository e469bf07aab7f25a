import { getData } from '@dev/seeding/apiUser';

import { FleetPage } from './pages/fleetPage';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import type { TestOrganisation } from './support/testOrganisation';

async function openTrucks(device: Device, organisation: TestOrganisation) {
  const manager = new FleetPage(device);
  await manager.signIn(organisation.manager);
  await manager.openTrucks();
  return manager;
}

async function listTrucks({ manager }: TestOrganisation) {
  return (await getData(manager.api.GET('/trucks'))).items;
}

test('a manager registers a truck by tapping its module', async ({ device, organisation }) => {
  const checklist = await organisation.createPublishedChecklist(
    await organisation.createQuestions(1),
  );
  const manager = await openTrucks(device, organisation);

  await manager.fillNewTruck(' RT-12 ', 'PM-4711');
  await manager.getField('Model (optional)').fill('Crown ESR');
  await manager.selectChecklist(checklist.name);
  await manager.saveTruck();

  await expect(manager.getRow('RT-12')).toContainText('Not checked');
  expect(await listTrucks(organisation)).toMatchObject([
    { fleetNumber: 'RT-12', model: 'Crown ESR', nfcModuleId: 'PM-4711', checklistId: checklist.id },
  ]);
  expect(await device.getReceivedCommands('PM-4711')).toEqual([]);
});

test('a duplicate fleet number is refused, and the input stays', async ({
  device,
  organisation,
}) => {
  await organisation.createTruck({ fleetNumber: 'FL-1' });
  const manager = await openTrucks(device, organisation);

  await manager.fillNewTruck('fl-1', 'PM-4711');
  await manager.saveTruck();

  await expect(manager.getText('Another truck has this fleet number.')).toBeVisible();
  await expect(manager.getField('NFC module ID')).toHaveValue('PM-4711');
});

test('a truck gets a replacement module', async ({ device, organisation }) => {
  const { id, fleetNumber } = await organisation.createTruck();
  const manager = await openTrucks(device, organisation);
  await manager.pressRow(fleetNumber);

  await manager.pressButton('Edit truck');
  await manager.readModule('PM-NEW');
  await manager.saveTruck();

  await expect(manager.getText('PM-NEW')).toBeVisible();
  expect(await listTrucks(organisation)).toMatchObject([{ id, nfcModuleId: 'PM-NEW' }]);
});

test('deleting and adding a truck again keeps its lock-out', async ({ device, organisation }) => {
  const { truck, questions } = await organisation.createTruckWithChecklist([
    { onNotOk: 'shutdown' },
  ]);
  await organisation.uploadCheck(truck, { defects: [{ questionId: questions[0]!.id }] });
  const manager = await openTrucks(device, organisation);
  const dialog = manager.page.getByRole('alertdialog');
  await manager.pressRow(truck.fleetNumber);
  await manager.pressButton('Delete truck');
  await expect(dialog).toContainText('It has 1 open defect');
  await dialog.getByRole('button', { name: 'Delete truck' }).click();
  await expect(manager.getHeading('No trucks yet')).toBeVisible();

  await manager.fillNewTruck('FL-99', truck.nfcModuleId);
  await manager.saveTruck();
  await manager.pressButton(`Restore ${truck.fleetNumber}`);

  await expect(manager.getRow('FL-99')).toContainText('Locked out');
  expect(await listTrucks(organisation)).toMatchObject([
    { id: truck.id, model: truck.model, checklistId: truck.checklistId },
  ]);
});

test('a new filter shows the top of the truck list', async ({ device, organisation }) => {
  await Promise.all(Array.from({ length: 30 }, () => organisation.createTruck()));
  const manager = await openTrucks(device, organisation);
  const firstRow = manager.getRow(/^FL-1 /);
  await firstRow.hover();
  await manager.page.mouse.wheel(0, 1500);
  await expect(firstRow).not.toBeInViewport();

  await manager.selectOption('Not checked today');

  await expect(firstRow).toBeInViewport();
});

test('a checklist is assigned to all trucks that match a search', async ({
  device,
  organisation,
}) => {
  const checklist = await organisation.createPublishedChecklist(
    await organisation.createQuestions(1),
  );
  for (const model of ['Crown ESR', 'Linde E20', 'Crown ESR']) {
    await organisation.createTruck({ model });
  }
  const manager = await openTrucks(device, organisation);

  await manager.pressButton('Assign checklist');
  await manager.selectChecklist(checklist.name);
  await manager.page.getByRole('searchbox').fill('crown');
  await manager.pressButton('Select all');
  await manager.pressButton('Assign to 2 trucks');

  await expect(manager.getRow('No checklist')).toHaveText([/FL-2/]);
  expect((await listTrucks(organisation)).map(({ checklistId }) => checklistId)).toEqual([
    checklist.id,
    null,
    checklist.id,
  ]);
});
