import type { Language, QuestionCreate } from '@/api/schema';
import { getData } from '@dev/seeding/apiUser';

import { DriverPage } from '../pages/driverPage';
import type { Device } from '../support/device';
import { expect } from '../support/fixtures';
import { test as baseTest } from '../support/screenshotFixtures';
import type { TestOrganisation } from '../support/testOrganisation';

const questions: Partial<QuestionCreate>[] = [
  {
    category: 'hydraulics',
    okAnswer: 'no',
    onNotOk: 'shutdown',
    texts: {
      en: 'Can you see oil on the mast, the hoses or the floor?',
      de: 'Sehen Sie Öl am Hubmast, an den Schläuchen oder am Boden?',
    },
  },
  {
    category: 'tyres',
    texts: { en: 'Are the tyres free of cuts?', de: 'Sind die Reifen frei von Schnitten?' },
  },
  {
    category: 'safety',
    mandatory: false,
    texts: {
      de: 'Sind alle Sicherheitskennzeichnungen, das Tragfähigkeitsdiagramm und die Warnhinweise am Fahrerschutzdach, am Hubmast und an der Batterieabdeckung vollständig vorhanden, sauber und gut lesbar?',
    },
  },
];

async function createSite(organisation: TestOrganisation, device: Device, language: Language) {
  const checklist = await organisation.createPublishedChecklist(
    await Promise.all(questions.map((question) => organisation.createQuestion(question))),
    { name: 'Electric counterbalance' },
  );
  const truck = await organisation.createTruck({ fleetNumber: 'FL-07', checklistId: checklist.id });
  const driver = new DriverPage(device, language);
  await driver.signIn(organisation.driver);
  return { checklist, truck, driver, t: driver.t };
}

interface Fixtures {
  site: Awaited<ReturnType<typeof createSite>>;
  /** Like `site`, with the checklist on the phone. */
  readySite: Fixtures['site'];
  /** Captures the screen once it shows `text`. */
  captureState: (name: string, text: string | RegExp) => Promise<void>;
}

const test = baseTest.extend<Fixtures>({
  site: async ({ organisation, device, language }, provide) =>
    provide(await createSite(organisation, device, language)),
  readySite: async ({ site, device }, provide) => {
    await site.driver.downloadChecklist(site.checklist);
    await device.restartApp();
    await provide(site);
  },
  captureState: ({ site, captureScreen }, provide) =>
    provide(async (name, text) => {
      await expect(site.driver.getText(text).first()).toBeVisible();
      await captureScreen(name);
    }),
});

test('scan checklist', async ({ site: { driver, t, checklist }, device, captureState }) => {
  await captureState('driver-home-empty', t('driver.home.emptyTitle'));
  await driver.pressButton(t('driver.scanChecklist'));
  await captureState('scan', t('driver.scan.hint'));
  await device.scanCode('https://example.com');
  await captureState('scan-unknown', t('driver.scan.unknownMessage'));
  await driver.pressButton(t('driver.scan.scanAgain'));
  await device.setOnline(false);
  await device.scanCode(checklist.qrContent);
  await captureState('scan-offline', t('driver.scan.offlineTitle'));
  await device.setOnline(true);
  await driver.pressButton(t('common.retry'));
  await captureState('driver-home-downloaded', t('driver.home.firstCheckTitle'));
  await device.setCameraPermission('denied');
  await device.restartApp();
  await driver.pressButton(t('driver.scanChecklist'));
  await captureState('scan-denied', t('driver.camera.deniedTitle'));
});

test('tap truck', async ({ site, organisation, device, captureState }) => {
  const { driver, t, truck } = site;
  const unassignedTruck = await organisation.createTruck({ fleetNumber: 'RT-12' });
  await driver.pressButton(t('driver.startCheck'));
  await captureState('tap', t('nfc.prompt'));
  await device.tapForeignTag();
  await captureState('tap-foreign-tag', t('nfc.failures.foreign_tag.title'));
  await device.setNfcAvailability('disabled');
  await driver.pressButton(t('nfc.tapAgain'));
  await captureState('tap-nfc-off', t('nfc.failures.disabled.title'));
  await device.setNfcAvailability('enabled');
  await driver.pressButton(t('nfc.tapAgain'));
  await device.tapModule('UNREGISTERED');
  await captureState('tap-not-registered', t('driver.tap.not_registered.title'));
  await driver.pressButton(t('driver.tap.otherTruck'));
  await device.tapModule(unassignedTruck.nfcModuleId);
  await captureState('tap-no-checklist', t('driver.tap.no_checklist.title'));
  await driver.pressButton(t('driver.tap.otherTruck'));
  await device.setModuleStatus(truck.nfcModuleId, 'unlocked');
  await device.tapModule(truck.nfcModuleId);
  await captureState('tap-already-unlocked', t('driver.tap.already_unlocked.title'));
  await driver.pressButton(t('driver.tap.lockAndCheck'));
  await device.tapModule(truck.nfcModuleId);
  await captureState('tap-checklist-missing', t('driver.tap.checklist_missing.title'));
});

test('check with a defect', async ({ readySite: { driver, t, truck }, device, captureState }) => {
  await driver.startCheck(truck);
  await captureState('runner-question', t('common.mandatory'));
  await driver.pressButton(t('driver.runner.leave'));
  await captureState('runner-leave', t('driver.runner.leaveTitle'));
  await driver.pressButton(t('driver.runner.stay'));
  await driver.answerQuestions('no', 'no');
  await captureState('photo-camera', t('driver.photo.title'));
  await driver.pressButton(t('driver.photo.take'));
  await captureState('photo-preview', t('driver.photo.retake'));
  await driver.pressButton(t('driver.photo.confirm'));
  await driver.addPhoto();
  await driver.getField(t('driver.photo.note')).fill('Front left, about 4 cm');
  await captureState('photo-confirmed', t('common.next'));
  await driver.pressButton(t('common.photoPosition', { number: 1, total: 2 }));
  await captureState('photo-viewer', t('common.photoPosition', { number: 1, total: 2 }));
  await driver.pressButton(t('common.close'));
  await driver.pressButton(t('common.next'));
  await captureState('runner-long-question', t('driver.runner.skip'));
  await driver.pressButton(t('driver.runner.skip'));
  await captureState('runner-review', t('driver.review.title'));
  await driver.submitCheck();
  await captureState('result-passed', t('driver.result.timeLeft'));
  await driver.pressButton(t('driver.result.unlock'));
  await captureState('result-waiting', t('nfc.prompt'));
  await device.tapModule('ANOTHER-MODULE');
  await captureState('result-wrong-truck', t('nfc.failures.wrong_truck.title'));
  await driver.pressButton(t('driver.result.unlock'));
  await device.tapModule(truck.nfcModuleId, { connectionLoss: 'during_polling' });
  await captureState('result-not-confirmed', t('nfc.tapAgain'));
  await driver.pressButton(t('nfc.tapAgain'));
  await device.tapModule(truck.nfcModuleId);
  await captureState('result-unlocked', t('driver.backToHome'));
  await driver.returnHome();
  await captureState('driver-home-in-use', t('driver.lockTruck'));
});

test('shutdown', async ({ readySite: { driver, t, truck }, device, captureState }) => {
  await device.setOnline(false);
  await driver.startCheck(truck);
  await captureState('runner-offline', t('common.mandatory'));
  await driver.answerQuestions('yes');
  await captureState('result-failed-pending', t('driver.result.tapToLock'));
  await driver.pressButton(t('common.cancel'));
  await driver.returnHome();
  await captureState('driver-home-unsent', t('driver.home.waiting', { count: 1 }));
  await driver.openSettings();
  await captureState('settings-unsent', t('uploads.sendNow'));
  await driver.goBack();
  await device.setOnline(true);
  await driver.pressRow(truck.fleetNumber);
  await driver.pressButton(t('driver.lockTruck'));
  await device.tapModule(truck.nfcModuleId);
  await driver.pressButton(t('driver.result.addPhoto'));
  await driver.addPhoto();
  await driver.pressButton(t('common.done'));
  await captureState('result-failed-confirmed', t('driver.result.notified'));
  await driver.returnHome();
  await driver.startCheck(truck);
  await captureState('tap-locked-out', t('driver.tap.locked_out.title'));
  await driver.pressButton(t('driver.tap.checkAnyway'));
  await driver.answerQuestions('no', 'yes', 'yes');
  await driver.submitCheck();
  await captureState('result-locked-out', t('nfc.failures.locked_out.title'));
});

test('check without a camera', async ({
  readySite: { driver, t, truck },
  device,
  captureState,
}) => {
  await device.setCameraFailing(true);
  await driver.startCheck(truck);
  await driver.answerQuestions('no');
  await driver.pressRow(t('driver.runner.allAnswers'));
  await captureState('runner-review-blocked', t('common.unanswered'));
  await driver.pressRow(questions[1]?.texts?.[driver.language] ?? '');
  await driver.answerQuestions('no');
  await captureState('photo-camera-failed', t('driver.camera.failedTitle'));
  await driver.pressButton(t('driver.photo.withoutPhoto'));
  await driver.pressButton(t('driver.photo.withoutPhoto'));
  await driver.answerQuestions('yes');
  await driver.submitCheck();
  await captureState('result-photo-missing', t('driver.result.notified'));
});

test('unusable pass', async ({ readySite, organisation, device, captureState }) => {
  const { driver, t, truck } = readySite;
  await driver.completeCheck(truck, ['no', 'yes', 'yes']);
  const params = { path: { id: truck.id } };
  await getData(organisation.manager.api.DELETE('/trucks/{id}', { params }));
  await driver.pressButton(t('driver.result.unlock'));
  await captureState('result-truck-removed', t('nfc.failures.truck_removed.title'));
  await device.page.route('**/sessions', (route) =>
    route.fulfill({ status: 409, json: { code: 'session_conflict', detail: '', fields: [] } }),
  );
  await device.advanceClock(11 * 60_000);
  await captureState('result-expired', t('nfc.failures.expired.title'));
  await driver.returnHome();
  await captureState('driver-home-upload-error', t('driver.home.failed', { count: 1 }));
  await driver.openSettings();
  await captureState('settings-upload-error', t('uploads.errors.refused'));
});
