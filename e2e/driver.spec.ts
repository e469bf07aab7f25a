import { getSyncState } from '@/domain/sessionUpload';

import { DriverPage, prepareDriver } from './pages/driverPage';
import { expect, test } from './support/fixtures';
import { startPressCounter } from './support/pressCounter';

test('acceptance 1: QR download', async ({ device, organisation }) => {
  const checklist = await organisation.createPublishedChecklist(
    await organisation.createQuestions(4),
  );
  const driver = new DriverPage(device);
  await driver.signIn(organisation.driver);
  await expect(
    driver.getText('No checklist yet – scan the QR code from your fleet manager.'),
  ).toBeVisible();

  await driver.scanChecklist(checklist);

  await expect(driver.getText(checklist.name)).toBeVisible();
  await expect(driver.getText('4 questions · Version 1')).toBeVisible();
});

test('acceptance 2: clean pass and unlock', async ({ device, organisation }) => {
  const { driver, truck } = await prepareDriver(device, organisation, [
    { onNotOk: 'shutdown' },
    { okAnswer: 'no' },
    {},
    { okAnswer: 'no', onNotOk: 'shutdown' },
    {},
  ]);

  await driver.completeCheck(truck, ['yes', 'no', 'yes', 'no', 'yes']);
  await expect(driver.getHeading('Check passed')).toBeVisible();
  expect(await device.getModuleStatus(truck.nfcModuleId)).toBe('locked');
  await driver.unlockTruck(truck);

  await expect(driver.getHeading('Truck unlocked')).toBeVisible();
  expect(await device.getModuleRecord(truck.nfcModuleId)).toContain('"s":"unlocked"');
  await expect
    .poll(() => organisation.listHistory())
    .toMatchObject([{ state: 'passed', unlockConfirmed: true }]);
});

test('acceptance 3: photo branch', async ({ device, organisation }) => {
  const { driver, truck } = await prepareDriver(device, organisation, [{ onNotOk: 'photo' }]);
  await driver.startCheck(truck);

  await driver.answerQuestions('no');
  await expect(driver.getButton('Next')).toBeDisabled();
  await driver.pressButton('Take photo');
  await driver.pressButton('Retake');
  await expect(driver.getButton('Next')).toBeDisabled();
  await driver.addPhoto();
  await driver.getField('Note (optional)').fill('Front left, about 4 cm');
  await driver.pressButton('Next');
  await driver.submitCheck();

  await expect(driver.getHeading('Check passed')).toBeVisible();
  await expect
    .poll(() => organisation.listOpenDefects())
    .toMatchObject([
      { locksOut: false, notes: ['Front left, about 4 cm'], photos: [{ uploaded: true }] },
    ]);
});

test('a shutdown reports the truck’s and the server’s confirmation', async ({
  device,
  organisation,
}) => {
  const { driver, truck } = await prepareDriver(device, organisation, [
    { onNotOk: 'shutdown' },
    {},
  ]);
  await driver.startCheck(truck);

  await driver.answerQuestions('no');
  await device.tapModule(truck.nfcModuleId);

  await expect(driver.getHeading('Truck locked')).toBeVisible();
  await expect(driver.getText('The truck confirmed the lock')).toBeVisible();
  await expect(driver.getText('Your fleet manager has been notified')).toBeVisible();
  expect(await device.getReceivedCommands(truck.nfcModuleId)).toEqual([{ cmd: 'lock' }]);
  expect(await organisation.listHistory()).toMatchObject([{ state: 'failed' }]);
});

test('acceptance 5: lock-out persists', async ({ device, organisation }) => {
  const { driver, truck } = await prepareDriver(device, organisation, [{ onNotOk: 'shutdown' }]);
  await driver.startCheck(truck);
  await driver.answerQuestions('no');
  await device.tapModule(truck.nfcModuleId);
  await driver.returnHome();

  await driver.startCheck(truck);
  await driver.pressButton('Check it anyway');
  await driver.answerQuestions('yes');
  await driver.submitCheck();

  await expect(driver.getHeading('Truck locked until defect resolved')).toBeVisible();
  await expect(driver.getButton('Unlock truck')).toBeHidden();
  expect(await device.getModuleStatus(truck.nfcModuleId)).toBe('locked');
});

test('acceptance 6: mandatory questions', async ({ device, organisation }) => {
  const { driver, truck } = await prepareDriver(device, organisation, [{}, { mandatory: true }]);
  await driver.startCheck(truck);
  await driver.answerQuestions('yes');
  await expect(driver.getButton('Skip')).toBeHidden();

  await driver.pressButton(/All answers/);

  await expect(driver.getText('Answer 1 more mandatory question to submit.')).toBeVisible();
  await expect(driver.getButton('Submit check')).toBeDisabled();
});

test('acceptance 7: offline sync', async ({ device, organisation }) => {
  const { driver, truck } = await prepareDriver(device, organisation, [{ onNotOk: 'photo' }]);
  const getSyncStates = async () =>
    (await driver.getStoredSessions()).map((item) => getSyncState(item));
  await device.setOnline(false);
  await device.restartApp();
  await driver.startCheck(truck);
  await driver.answerQuestions('no');
  await driver.addPhoto();
  await driver.pressButton('Next');
  await driver.submitCheck();
  await driver.unlockTruck(truck);
  await expect(driver.getHeading('Truck unlocked')).toBeVisible();
  await device.restartApp();
  expect(await getSyncStates()).toEqual(['local']);
  expect(await organisation.listHistory()).toEqual([]);

  await device.setOnline(true);

  await expect.poll(getSyncStates).toEqual(['synced']);
  expect(await organisation.listHistory()).toMatchObject([{ unlockConfirmed: true }]);
  expect(await organisation.listOpenDefects()).toMatchObject([{ photos: [{ uploaded: true }] }]);
});

test('acceptance 8: language switch', async ({ device, organisation }) => {
  const texts = { en: 'Does the horn work?', de: 'Funktioniert die Hupe?' };
  const { driver, truck } = await prepareDriver(device, organisation, [{ texts }]);

  await driver.openSettings();
  await driver.pressRow('Language');
  await driver.selectOption('Deutsch');
  await driver.pressButton('Zurück');
  await driver.pressButton('Prüfung starten');
  await device.tapModule(truck.nfcModuleId);

  await expect(driver.getHeading(texts.de)).toBeVisible();
  await expect(driver.getButton('JA')).toBeVisible();
  await expect(driver.getButton('NEIN')).toBeVisible();
});

test('acceptance 10: unlock expiry', async ({ device, organisation }) => {
  const { driver, truck } = await prepareDriver(device, organisation, [{}]);
  await driver.completeCheck(truck, ['yes']);
  await driver.pressButton('Unlock truck');
  await expect(driver.getHeading(`Tap ${truck.fleetNumber} now`)).toBeVisible();

  await device.advanceClock(11 * 60_000);
  await device.tapModule(truck.nfcModuleId);

  await expect(driver.getHeading('Check expired, start again.')).toBeVisible();
  expect(await device.getReceivedCommands(truck.nfcModuleId)).toEqual([]);
  await expect.poll(() => organisation.listHistory()).toMatchObject([{ state: 'abandoned' }]);
});

test('a clean check takes three presses more than it has questions', async ({
  device,
  organisation,
}) => {
  const { driver, truck } = await prepareDriver(device, organisation, [{}, {}]);
  const counter = await startPressCounter(device.page);

  await driver.completeCheck(truck, ['yes', 'yes']);
  await driver.unlockTruck(truck);

  await expect(driver.getHeading('Truck unlocked')).toBeVisible();
  expect(await counter.jsonValue()).toEqual({ pressCount: 5 });
});

test('a long press answers one question', async ({ device, organisation }) => {
  const { driver, truck } = await prepareDriver(device, organisation, [{}, {}, {}]);
  await driver.startCheck(truck);

  await driver.getButton('YES').click({ delay: 1200 });

  await expect(driver.getText('2 of 3')).toBeVisible();
});

test('a double tap answers one question', async ({ device, organisation }) => {
  const { driver, truck } = await prepareDriver(device, organisation, [{}, {}, {}]);
  await driver.startCheck(truck);

  await driver.getButton('YES').dblclick({ delay: 60 });

  await expect(driver.getText('2 of 3')).toBeVisible();
  const [session] = await driver.getStoredSessions();
  expect(Object.keys(session?.answers ?? {})).toHaveLength(1);
});

test('an offline result uploads under its author after a sign-out', async ({
  device,
  organisation,
}) => {
  const { driver, truck } = await prepareDriver(device, organisation, [{}]);
  await device.page.route('**/sessions', (route) => route.abort());
  await driver.completeCheck(truck, ['yes']);
  await driver.unlockTruck(truck);
  await driver.returnHome();
  await driver.signOut();
  await driver.signIn(await organisation.addDriver());

  await device.page.unroute('**/sessions');
  await device.restartApp();

  await expect
    .poll(() => organisation.listHistory())
    .toMatchObject([{ driver: { id: organisation.driver.id }, unlockConfirmed: true }]);
  await expect(driver.getText('Ready for your first check')).toBeVisible();
});
