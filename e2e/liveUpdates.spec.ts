import { getData } from '@dev/seeding/apiUser';

import { DriverPage } from './pages/driverPage';
import { FleetPage } from './pages/fleetPage';
import { expect, test } from './support/fixtures';

test('a shutdown reaches the manager and a second driver through another server process', async ({
  device,
  openDevice,
  organisation,
}) => {
  test.slow();
  const { checklist, truck } = await organisation.createTruckWithChecklist([
    { onNotOk: 'shutdown' },
  ]);
  const firstDriver = new DriverPage(device);
  const secondDriver = new DriverPage(await openDevice());
  const manager = new FleetPage(await openDevice());
  await manager.signIn(organisation.manager);
  await firstDriver.signIn(organisation.driver);
  await firstDriver.downloadChecklist(checklist);
  await secondDriver.signIn(await organisation.addDriver());
  await secondDriver.downloadChecklist(checklist);
  await secondDriver.completeCheck(truck, ['yes']);
  await secondDriver.pressButton('Unlock truck');
  await expect(secondDriver.getHeading('Tap FL-1 now')).toBeVisible();

  await firstDriver.startCheck(truck);
  await firstDriver.answerQuestions('no');

  await expect(manager.getText('FL-1 is locked out')).toBeVisible();
  await manager.pressButton('FL-1 has just been locked out.');
  await expect(manager.getButton('Resolve')).toBeVisible();
  await expect(secondDriver.getHeading('Truck locked until defect resolved')).toBeVisible();
  await secondDriver.device.setOnline(false);
  await secondDriver.device.tapModule(truck.nfcModuleId);
  expect(await secondDriver.device.getReceivedCommands(truck.nfcModuleId)).toEqual([]);
});

test('a new version and a withdrawal reach the driver without a restart', async ({
  device,
  organisation,
}) => {
  const { checklist } = await organisation.createTruckWithChecklist([{}]);
  const { api } = organisation.manager;
  const params = { path: { id: checklist.id } };
  const driver = new DriverPage(device);
  await driver.signIn(organisation.driver);
  await driver.downloadChecklist(checklist);

  await getData(api.POST('/checklists/{id}/publish', { params }));
  await expect(driver.getText('1 question · Version 2')).toBeVisible();
  await getData(api.POST('/checklists/{id}/withdraw', { params }));

  await expect(driver.getText(/^No checklist yet/)).toBeVisible();
});

test('a check unlocks and uploads on a network that blocks WebSockets', async ({
  device,
  organisation,
}) => {
  const { checklist, truck } = await organisation.createTruckWithChecklist([{}]);
  await device.page.routeWebSocket(/live$/, (socket) => socket.close());
  await device.restartApp();
  const driver = new DriverPage(device);
  await driver.signIn(organisation.driver);
  await driver.downloadChecklist(checklist);

  await driver.completeCheck(truck, ['yes']);
  await driver.unlockTruck(truck);

  await expect
    .poll(async () => (await getData(organisation.manager.api.GET('/history'))).items)
    .toMatchObject([{ unlockConfirmed: true }]);
});
