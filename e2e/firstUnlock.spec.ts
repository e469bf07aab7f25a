import { randomUUID } from 'node:crypto';

import type { ChecklistSnapshot, Language } from '@/api/schema';
import { LANGUAGE_NAMES } from '@/domain/languages';

import { AccountPage } from './pages/accountPage';
import { CataloguePage } from './pages/cataloguePage';
import { DriverPage } from './pages/driverPage';
import { FleetPage } from './pages/fleetPage';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { startPressCounter } from './support/pressCounter';

const DRIVER_LANGUAGE: Language = 'pl';
const MAXIMUM_MANAGER_PRESS_COUNT = 20;
const CHECKLIST_NAME = 'Electric counterbalance truck';
const TRUCK = { fleetNumber: 'FL-01', nfcModuleId: 'PM-FL01' };

function buildUser(displayName: string) {
  return { displayName, email: `${randomUUID()}@example.com`, password: 'test-password' };
}

async function setUpSite(device: Device) {
  const account = new AccountPage(device);
  const catalogue = new CataloguePage(device);
  const fleet = new FleetPage(device);
  await account.signUp(buildUser('Morgan Manager'));
  await account.createOrganisation('North Depot');

  await fleet.pressSetupStep('checklist');
  await catalogue.pressRow(CHECKLIST_NAME);
  await expect(catalogue.getText(/Compare this draft with the truck’s manual/)).toBeVisible();
  await catalogue.pressButton('Publish');
  const qrContent = await catalogue.readQrCode();
  await catalogue.goBack();

  await fleet.pressSetupStep('truck');
  await fleet.getField('Fleet number').fill(TRUCK.fleetNumber);
  await fleet.readModule(TRUCK.nfcModuleId);
  await fleet.saveTruck();

  await expect(fleet.getText('2 of 3 done')).toBeVisible();
  await fleet.pressSetupStep('drivers');
  return { qrContent, inviteCode: await account.getAccessCode() };
}

async function joinAsDriver(device: Device, inviteCode: string) {
  const account = new AccountPage(device, DRIVER_LANGUAGE);
  await account.pressButton('Language: English');
  await account.selectOption(LANGUAGE_NAMES[DRIVER_LANGUAGE]);
  await account.signUp(buildUser('Piotr Nowak'));
  await account.joinOrganisation(inviteCode);
  return new DriverPage(device, DRIVER_LANGUAGE);
}

/** Resolves the questions that the driver's phone received. */
async function downloadQuestions(driver: DriverPage, qrContent: string) {
  const [response] = await Promise.all([
    driver.page.waitForResponse('**/checklists/by-token/*'),
    driver.downloadChecklist({ name: CHECKLIST_NAME, qrContent }),
  ]);
  return ((await response.json()) as ChecklistSnapshot).questions;
}

test('a new site reaches its first unlock through the UI alone', async ({
  device,
  secondDevice,
}) => {
  test.slow();
  const pressCounter = await startPressCounter(device.page);
  const { qrContent, inviteCode } = await setUpSite(device);
  const { pressCount } = await pressCounter.jsonValue();
  test.info().annotations.push({ type: 'manager presses', description: String(pressCount) });
  expect(pressCount).toBeGreaterThan(0);
  expect(pressCount).toBeLessThanOrEqual(MAXIMUM_MANAGER_PRESS_COUNT);

  const driver = await joinAsDriver(secondDevice, inviteCode);
  const questions = await downloadQuestions(driver, qrContent);
  expect(questions).toHaveLength(20);
  await driver.startCheck(TRUCK);
  for (const { texts, okAnswer } of questions) {
    const { en: englishText, [DRIVER_LANGUAGE]: expectedText = englishText } = texts;
    expect(expectedText).not.toBe(englishText);
    await expect(driver.getHeading(expectedText!)).toBeVisible();
    await driver.answerQuestions(okAnswer);
  }
  await driver.submitCheck();
  await driver.unlockTruck(TRUCK);

  await expect(driver.getHeading(driver.t('driver.result.unlocked'))).toBeVisible();
  expect(await secondDevice.getModuleStatus(TRUCK.nfcModuleId)).toBe('unlocked');
  const manager = new FleetPage(device);
  await manager.goBack();
  await expect(manager.getButton('1 Checks today')).toBeVisible();
  await expect(manager.getHeading('Finish setting up')).toBeHidden();
});
