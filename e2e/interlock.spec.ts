import { getData } from '@dev/seeding/apiUser';

import { prepareDriver } from './pages/driverPage';
import { expect, test } from './support/fixtures';

const LOCKED_OUT_TITLE = 'Truck locked until defect resolved';

test.describe('without live events', () => {
  test.beforeEach(async ({ device }) => {
    await device.page.routeWebSocket(/live$/, (socket) => socket.close());
    await device.restartApp();
  });

  test('another phone’s shutdown after the pass refuses the unlock', async ({
    device,
    organisation,
  }) => {
    const { driver, truck, questions } = await prepareDriver(device, organisation, [
      { onNotOk: 'shutdown' },
    ]);
    await driver.completeCheck(truck, ['yes']);
    await organisation.uploadCheck(truck, { defects: [{ questionId: questions[0]!.id }] });

    await driver.pressButton('Unlock truck');

    await expect(driver.getHeading(LOCKED_OUT_TITLE)).toBeVisible();
    expect(await device.isWaitingForTag()).toBe(false);
  });

  test('deleting the truck after the pass refuses the unlock', async ({ device, organisation }) => {
    const { driver, truck } = await prepareDriver(device, organisation, [{}]);
    await driver.completeCheck(truck, ['yes']);
    const params = { path: { id: truck.id } };
    await getData(organisation.manager.api.DELETE('/trucks/{id}', { params }));

    await driver.pressButton('Unlock truck');

    await expect(driver.getHeading('Truck no longer registered')).toBeVisible();
    expect(await device.isWaitingForTag()).toBe(false);
  });
});

test('an unsent shutdown locks the truck out for the phone’s next driver', async ({
  device,
  organisation,
}) => {
  const { driver, truck } = await prepareDriver(device, organisation, [{ onNotOk: 'shutdown' }]);
  await device.page.route('**/sessions', (route) => route.abort());
  await driver.shutDownTruck(truck);
  await device.restartApp();
  await driver.signOut();
  await driver.signIn(await organisation.addDriver());

  await driver.startCheck(truck);
  await driver.pressButton('Check it anyway');
  await driver.answerQuestions('yes');
  await driver.submitCheck();

  await expect(driver.getHeading(LOCKED_OUT_TITLE)).toBeVisible();
  expect(await organisation.listOpenDefects()).toEqual([]);
});

test('a pass does not unlock another truck', async ({ device, organisation }) => {
  const { driver, truck, checklist } = await prepareDriver(device, organisation, [{}]);
  const otherTruck = await organisation.createTruck({ checklistId: checklist.id });
  await driver.completeCheck(truck, ['yes']);

  await driver.unlockTruck(otherTruck);

  await expect(driver.getText('This is a different truck')).toBeVisible();
  expect(await device.getReceivedCommands(otherTruck.nfcModuleId)).toEqual([]);
});

test('a second tap confirms an interrupted unlock after the server has stored the expiry', async ({
  device,
  organisation,
}) => {
  const { driver, truck } = await prepareDriver(device, organisation, [{}]);
  await driver.completeCheck(truck, ['yes']);
  await expect(driver.getHeading('Check passed')).toBeVisible();
  await device.advanceClock(8 * 60_000);
  await driver.unlockTruck(truck, { connectionLoss: 'after_write' });
  await device.advanceClock(3 * 60_000);
  await expect.poll(() => organisation.listHistory()).toMatchObject([{ state: 'abandoned' }]);

  await driver.pressButton('Tap again');
  await device.tapModule(truck.nfcModuleId);

  await expect
    .poll(() => organisation.listHistory())
    .toMatchObject([{ state: 'passed', unlockConfirmed: true }]);
  expect(await device.getReceivedCommands(truck.nfcModuleId)).toHaveLength(1);
});

test('a mandatory defect without a photo fails the check without a lock-out', async ({
  device,
  organisation,
}) => {
  const { driver, truck } = await prepareDriver(device, organisation, [{ onNotOk: 'photo' }]);
  await device.setCameraFailing(true);
  await driver.startCheck(truck);
  await driver.answerQuestions('no');

  await driver.pressButton('Report without a photo');
  await driver.confirmDialog('Report without a photo');
  await driver.submitCheck();

  await expect(driver.getText('A required photo is missing')).toBeVisible();
  await expect.poll(() => organisation.listHistory()).toMatchObject([{ state: 'failed' }]);
  expect(await organisation.listOpenDefects()).toMatchObject([{ locksOut: false, photos: [] }]);
});
