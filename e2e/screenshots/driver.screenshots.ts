import { getData } from '@dev/seeding/apiUser';

import { questions, test } from './driverFixtures';
import { expect } from '../support/fixtures';

test('check with a defect', async ({ readySite: { driver, t, truck }, device, captureScreen }) => {
  await driver.startCheck(truck);
  await captureScreen('runner-question', t('common.mandatory'));
  await driver.pressButton(t('driver.runner.leave'));
  await captureScreen('runner-leave', t('driver.runner.leaveTitle'));
  await driver.pressButton(t('driver.runner.stay'));
  await driver.answerQuestions('no', 'no');
  await captureScreen('photo-camera', t('driver.photo.title'));
  await driver.pressButton(t('driver.photo.take'));
  await captureScreen('photo-preview', t('driver.photo.retake'));
  await driver.pressButton(t('driver.photo.confirm'));
  await driver.addPhoto();
  await driver.getField(t('driver.photo.note')).fill('Front left, about 4 cm');
  await captureScreen('photo-confirmed', t('common.next'));
  await driver.pressButton(t('common.photoPosition', { number: 1, total: 2 }));
  await captureScreen('photo-viewer', t('common.photoPosition', { number: 1, total: 2 }));
  await driver.pressButton(t('common.close'));
  await driver.pressButton(t('common.next'));
  await captureScreen('runner-long-question', t('driver.runner.skip'));
  await driver.pressButton(t('driver.runner.skip'));
  await captureScreen('runner-review', t('driver.review.title'));
  await driver.submitCheck();
  await captureScreen('result-passed', t('driver.result.timeLeft'));
  await driver.pressButton(t('driver.result.unlock'));
  await captureScreen('result-waiting', t('nfc.prompt'));
  await device.tapModule('ANOTHER-MODULE');
  await captureScreen('result-wrong-truck', t('nfc.failures.wrong_truck.title'));
  await driver.pressButton(t('driver.result.unlock'));
  await device.tapModule(truck.nfcModuleId, { connectionLoss: 'during_polling' });
  await captureScreen('result-not-confirmed', t('nfc.tapAgain'));
  await driver.pressButton(t('nfc.tapAgain'));
  await device.tapModule(truck.nfcModuleId);
  await captureScreen('result-unlocked', t('driver.backToHome'));
  await driver.returnHome();
  await captureScreen('driver-home-in-use', t('driver.lockTruck'));
  await driver.pressButton(t('driver.lockTruck'));
  await captureScreen('tap-lock-truck', t('nfc.prompt'));
  await device.tapModule('ANOTHER-MODULE');
  await captureScreen('tap-lock-wrong-truck', t('nfc.failures.wrong_truck.title'));
  await driver.pressButton(t('nfc.tapAgain'));
  await device.tapModule(truck.nfcModuleId);
  await captureScreen('driver-home-locked', t('driver.startCheck'));
  await driver.pressRow(truck.fleetNumber);
  await captureScreen('result-after-locking', t('driver.result.newCheckNeeded'));
});

test('photo limit and discarding', async ({ readySite: { driver, t, truck }, captureScreen }) => {
  await driver.startCheck(truck);
  await driver.answerQuestions('no', 'no');
  for (let photoCount = 0; photoCount < 5; photoCount += 1) await driver.addPhoto();
  await captureScreen('photo-limit', t('driver.photo.limitReached', { total: 5 }));
  await driver.pressButton(t('common.photoPosition', { number: 1, total: 5 }));
  await driver.pressButton(t('driver.photo.delete'));
  await captureScreen('photo-delete-dialog', t('driver.photo.deleteTitle'));
  await driver.pressButton(t('common.cancel'));
  await driver.goBack();
  await captureScreen('runner-answered', t('driver.runner.yes'));
  await driver.pressButton(t('driver.runner.yes'));
  await captureScreen('runner-discard-dialog', t('driver.runner.discardTitle'));
  await driver.pressButton(t('common.cancel'));
  await driver.pressButton(t('driver.runner.leave'));
  await driver.confirmDialog(t('driver.runner.leave'));
  await captureScreen('driver-home-abandoned', t('common.checkStates.abandoned'));
  await driver.pressRow(truck.fleetNumber);
  await captureScreen('result-abandoned', t('driver.result.cancelled'));
});

test('lock-out of a truck in use', async ({ readySite, organisation, captureScreen }) => {
  const { driver, t, truck, checklist } = readySite;
  await driver.completeCheck(truck, ['no', 'yes', 'yes']);
  await driver.unlockTruck(truck);
  await driver.returnHome();
  await organisation.uploadCheck(truck, { defects: [{ questionId: checklist.questionIds[0]! }] });
  await captureScreen('driver-home-in-use-locked-out', t('driver.home.inUseLockedOut'));
});

test('release', async ({
  readySite: { driver, t, truck },
  organisation,
  device,
  captureScreen,
}) => {
  const { api } = organisation.manager;
  await driver.startCheck(truck);
  await driver.answerQuestions('yes');
  await device.tapModule(truck.nfcModuleId);
  await captureScreen('result-failed', t('driver.result.notified'));
  const { items } = await getData(api.GET('/defects'));
  const params = { path: { id: items[0]!.id } };
  await getData(api.POST('/defects/{id}/resolve', { params, body: { note: 'Hose replaced.' } }));
  await captureScreen('result-released', t('driver.result.released'));
});

test('shutdown', async ({ readySite: { driver, t, truck }, device, captureScreen }) => {
  await device.setOnline(false);
  await driver.startCheck(truck);
  await captureScreen('runner-offline', t('common.mandatory'));
  await driver.answerQuestions('yes');
  await captureScreen('result-failed-pending', t('driver.result.tapToLock'));
  await driver.pressButton(t('common.cancel'));
  await driver.returnHome();
  await captureScreen('driver-home-unsent', t('driver.home.waiting', { count: 1 }));
  await driver.openSettings();
  await captureScreen('settings-unsent', t('uploads.sendNow'));
  await driver.goBack();
  await device.setOnline(true);
  await driver.pressRow(truck.fleetNumber);
  await driver.pressButton(t('driver.lockTruck'));
  await device.tapModule(truck.nfcModuleId);
  await driver.pressButton(t('driver.result.addPhoto'));
  await driver.addPhoto();
  await driver.pressButton(t('common.done'));
  await captureScreen('result-failed-confirmed', t('driver.result.notified'));
  await driver.returnHome();
  await driver.startCheck(truck);
  await captureScreen('tap-locked-out', t('driver.tap.locked_out.title'));
  await driver.pressButton(t('driver.tap.checkAnyway'));
  await driver.answerQuestions('no', 'yes', 'yes');
  await driver.submitCheck();
  await captureScreen('result-locked-out', t('nfc.failures.locked_out.title'));
});

test('check without a camera', async ({
  readySite: { driver, t, truck },
  device,
  captureScreen,
}) => {
  await device.setCameraFailing(true);
  await driver.startCheck(truck);
  await driver.answerQuestions('no');
  await driver.pressRow(t('driver.runner.allAnswers'));
  await captureScreen('runner-review-blocked', t('common.unanswered'));
  await driver.pressRow(questions[1]?.texts?.[driver.language] ?? '');
  await driver.answerQuestions('no');
  await captureScreen('photo-camera-failed', t('driver.camera.failedTitle'));
  await driver.pressButton(t('driver.photo.withoutPhoto'));
  await captureScreen('photo-without-dialog', t('driver.photo.withoutPhotoTitle'));
  await driver.confirmDialog(t('driver.photo.withoutPhoto'));
  await driver.answerQuestions('yes');
  await driver.submitCheck();
  await captureScreen('result-photo-missing', t('driver.result.notified'));
});

test('unusable pass', async ({ readySite, organisation, device, captureScreen }) => {
  const { driver, t, truck } = readySite;
  await driver.completeCheck(truck, ['no', 'yes', 'yes']);
  const params = { path: { id: truck.id } };
  await getData(organisation.manager.api.DELETE('/trucks/{id}', { params }));
  await captureScreen('result-truck-removed', t('nfc.failures.truck_removed.title'));
  await device.page.route('**/sessions', (route) =>
    route.fulfill({ status: 409, json: { code: 'session_conflict', detail: '', fields: [] } }),
  );
  await device.advanceClock(11 * 60_000);
  await captureScreen('result-expired', t('nfc.failures.expired.title'));
  await driver.returnHome();
  await captureScreen('driver-home-upload-error', t('driver.home.failed', { count: 1 }));
  await driver.openSettings();
  await captureScreen('settings-upload-error', t('uploads.errors.refused'));
});

test('damaged check', async ({ site: { driver, t }, device, pageErrors, captureScreen }) => {
  await device.page.evaluate(() => localStorage.setItem('prelift:session:damaged', '{'));
  await device.restartApp();
  await driver.openSettings();
  await driver.getText(t('uploads.unreadable', { count: 1 })).scrollIntoViewIfNeeded();
  await captureScreen('settings-damaged-check');
  expect(pageErrors.splice(0)).toHaveLength(1);
});
