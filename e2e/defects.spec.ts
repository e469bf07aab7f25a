import { prepareDriver } from './pages/driverPage';
import { FleetPage } from './pages/fleetPage';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import type { TestOrganisation } from './support/testOrganisation';

async function reportShutdown(device: Device, organisation: TestOrganisation) {
  const { driver, truck } = await prepareDriver(device, organisation, [
    { onNotOk: 'shutdown' },
    {},
  ]);
  await driver.shutDownTruck(truck);
  await expect(driver.getText('Your fleet manager has been notified')).toBeVisible();
  return { driver, truck };
}

async function signInManager(device: Device, organisation: TestOrganisation) {
  const manager = new FleetPage(device);
  await manager.signIn(organisation.manager);
  return manager;
}

/** Returns a function that uploads one more shutdown of the same question on FL-1. */
async function createLockedOutTruck(organisation: TestOrganisation) {
  const site = await organisation.createTruckWithChecklist([{ onNotOk: 'shutdown' }]);
  const defects = site.questions.map(({ id }) => ({ questionId: id }));
  const uploadShutdown = () => organisation.uploadCheck(site.truck, { defects });
  await uploadShutdown();
  return uploadShutdown;
}

test('acceptance 4: shutdown branch', async ({ device, secondDevice, organisation }) => {
  const { driver, truck } = await reportShutdown(device, organisation);

  await expect(driver.getHeading('Truck locked')).toBeVisible();
  expect(await device.getReceivedCommands(truck.nfcModuleId)).toEqual([{ cmd: 'lock' }]);

  const manager = await signInManager(secondDevice, organisation);
  await manager.openTrucks();
  await expect(manager.getRow(truck.fleetNumber)).toContainText('Locked out');
  await manager.pressRow(truck.fleetNumber);
  await expect(manager.getText('Last check: Failed')).toBeVisible();
});

test('a shut-down truck unlocks after the manager resolves its defect', async ({
  device,
  secondDevice,
  organisation,
}) => {
  const { driver, truck } = await reportShutdown(device, organisation);
  const manager = await signInManager(secondDevice, organisation);

  await manager.pressRow('FL-1 is locked out');
  await manager.fillResolution('Replaced the brake hose.');
  await expect(manager.getText('This releases FL-1')).toBeVisible();
  await manager.pressButton('Resolve and release truck');
  await expect(manager.getHeading('FL-1 is released')).toBeVisible();
  await driver.returnHome();
  await driver.completeCheck(truck, ['yes', 'yes']);
  await driver.unlockTruck(truck);

  await expect(driver.getHeading('Truck unlocked')).toBeVisible();
  expect(await device.getModuleStatus(truck.nfcModuleId)).toBe('unlocked');
});

test('one note resolves both reports of the same defect', async ({ device, organisation }) => {
  const uploadShutdown = await createLockedOutTruck(organisation);
  await uploadShutdown();
  const manager = await signInManager(device, organisation);
  await manager.openDefects();
  await manager.fillResolution('Replaced the brake hose.');
  await expect(manager.getText('FL-1 stays locked out')).toBeVisible();

  await manager.page.getByRole('switch', { name: 'Also resolve 1 other report' }).click();
  await manager.pressButton('Resolve and release truck');
  await manager.pressButton('Done');

  await expect(manager.getHeading('No open defects')).toBeVisible();
  await manager.selectOption('Resolved');
  await expect(manager.getText('Replaced the brake hose.')).toHaveCount(2);
});

test('a shutdown that arrives while the manager types keeps the truck locked out', async ({
  device,
  organisation,
}) => {
  const uploadShutdown = await createLockedOutTruck(organisation);
  const manager = await signInManager(device, organisation);
  await manager.openDefects();
  await manager.fillResolution('Replaced the brake hose.');

  await uploadShutdown();
  await manager.pressButton(/Resolve and release truck|Mark as resolved/);

  await expect(manager.getHeading('FL-1 is still locked out')).toBeVisible();
});
