import { getData } from '@dev/seeding/apiUser';

import { prepareDriver } from './pages/driverPage';
import { expect, test } from './support/fixtures';

const UPLOAD_URL = '**/sessions';

test('a check that is resumed after a restart and then left uploads its defect', async ({
  device,
  organisation,
}) => {
  const { driver, truck } = await prepareDriver(device, organisation, [{}, {}]);
  await driver.startCheck(truck);
  await driver.reportDefect();
  await expect(driver.getText('2 of 2')).toBeVisible();
  await device.restartApp();

  await driver.leaveCheck();

  await expect
    .poll(() => organisation.listOpenDefects())
    .toMatchObject([{ photos: [{ uploaded: true }] }]);
  expect(await organisation.listHistory()).toMatchObject([{ state: 'abandoned' }]);
});

test('an offline shutdown reaches the server before an earlier check’s photo', async ({
  device,
  organisation,
}) => {
  const { driver, truck } = await prepareDriver(device, organisation, [
    { onNotOk: 'shutdown' },
    { onNotOk: 'photo' },
  ]);
  await device.setOnline(false);
  await driver.startCheck(truck);
  await driver.answerQuestions('yes');
  await driver.reportDefect();
  await driver.leaveCheck();
  await driver.shutDownTruck(truck);
  await device.page.route('**/photos', (route) => route.abort());

  await device.setOnline(true);

  await expect
    .poll(() => organisation.listHistory())
    .toMatchObject([{ state: 'failed' }, { state: 'abandoned', photoCount: 1 }]);
});

test('a shutdown whose response was lost is stored once', async ({ device, organisation }) => {
  const { driver, truck } = await prepareDriver(device, organisation, [{ onNotOk: 'shutdown' }]);
  await device.page.route(UPLOAD_URL, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await driver.shutDownTruck(truck);

  await expect(driver.getText('Your fleet manager has been notified')).toBeVisible();
  expect(await organisation.listOpenDefects()).toHaveLength(1);
});

test('a refused check blocks no later one, and uploads on a retry', async ({
  device,
  organisation,
}) => {
  const { driver, truck } = await prepareDriver(device, organisation, [{}]);
  await device.page.route(UPLOAD_URL, (route) => route.continue({ postData: {} }), { times: 1 });
  await driver.startCheck(truck);
  await driver.leaveCheck();
  await driver.completeCheck(truck, ['yes']);
  await expect.poll(() => organisation.listHistory()).toMatchObject([{ state: 'passed' }]);
  await driver.returnHome();

  await driver.pressRow('1 result could not be sent.');
  await driver.pressButton('Retry');

  await expect
    .poll(() => organisation.listHistory())
    .toMatchObject([{ state: 'passed' }, { state: 'abandoned' }]);
});

test('a manager sends the unsent shutdown of a deactivated driver', async ({
  device,
  organisation,
}) => {
  const { manager } = organisation;
  const { driver, truck } = await prepareDriver(device, organisation, [{ onNotOk: 'shutdown' }]);
  await device.setOnline(false);
  await driver.shutDownTruck(truck);
  await getData(
    manager.api.PATCH('/members/{id}', {
      params: { path: { id: organisation.driver.id } },
      body: { active: false },
    }),
  );
  await device.setOnline(true);
  await driver.signIn(manager);

  await driver.openSettings();
  await driver.pressButton('Send on their behalf');

  await expect(driver.getText('Everything is sent')).toBeVisible();
  const [check] = await organisation.listHistory();
  const params = { path: { id: check!.id } };
  expect(await getData(manager.api.GET('/sessions/{id}', { params }))).toMatchObject({
    state: 'failed',
    driver: { id: organisation.driver.id },
    sentBy: { id: manager.id },
  });
});

test('a long note is cut to the length that the server accepts', async ({
  device,
  organisation,
}) => {
  const { driver, truck } = await prepareDriver(device, organisation, [{ onNotOk: 'shutdown' }]);
  await driver.shutDownTruck(truck);
  await driver.pressButton('Add photo');

  await driver.getField('Note (optional)').fill('ä'.repeat(301));

  await expect
    .poll(() => organisation.listOpenDefects())
    .toMatchObject([{ notes: ['ä'.repeat(300)] }]);
});

test('a note that is erased after its upload is erased on the server', async ({
  device,
  organisation,
}) => {
  const { driver, truck } = await prepareDriver(device, organisation, [{ onNotOk: 'shutdown' }]);
  await driver.shutDownTruck(truck);
  await driver.pressButton('Add photo');
  await driver.addPhoto();
  await driver.getField('Note (optional)').fill('Wrong truck');
  await expect
    .poll(() => organisation.listOpenDefects())
    .toMatchObject([{ notes: ['Wrong truck'] }]);

  await driver.getField('Note (optional)').clear();

  await expect
    .poll(() => organisation.listOpenDefects())
    .toMatchObject([{ notes: [], photos: [{ uploaded: true }] }]);
});
