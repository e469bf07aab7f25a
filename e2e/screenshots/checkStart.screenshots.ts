import { getData } from '@dev/seeding/apiUser';

import { test } from './driverFixtures';

test('scan checklist', async ({ site: { driver, t, checklist }, device, captureScreen }) => {
  await captureScreen('driver-home-empty', t('driver.home.emptyTitle'));
  await driver.pressButton(t('driver.scanChecklist'));
  await captureScreen('scan', t('driver.scan.hint'));
  await device.scanCode('https://example.com');
  await captureScreen('scan-unknown', t('driver.scan.unknownMessage'));
  await driver.pressButton(t('driver.scan.scanAgain'));
  await device.setOnline(false);
  await device.scanCode(checklist.qrContent);
  await captureScreen('scan-offline', t('driver.scan.offlineTitle'));
  await device.setOnline(true);
  await driver.pressButton(t('common.retry'));
  await captureScreen('driver-home-downloaded', t('driver.home.firstCheckTitle'));
  await device.setCameraPermission('denied');
  await device.restartApp();
  await driver.pressButton(t('driver.scanChecklist'));
  await captureScreen('scan-denied', t('driver.camera.deniedTitle'));
});

test('pending download', async ({ site: { driver, t, checklist }, capturePendingScreen }) => {
  await driver.page.route('**/checklists/by-token/*', () => undefined);
  await driver.scanChecklist(checklist);
  await capturePendingScreen('scan-downloading', t('driver.scan.downloading'));
});

test('tap truck', async ({ site, organisation, device, captureScreen }) => {
  const { driver, t, truck } = site;
  const unassignedTruck = await organisation.createTruck({ fleetNumber: 'RT-12' });
  await driver.pressButton(t('driver.startCheck'));
  await captureScreen('tap', t('nfc.prompt'));
  await device.tapForeignTag();
  await captureScreen('tap-foreign-tag', t('nfc.failures.foreign_tag.title'));
  await device.setNfcAvailability('disabled');
  await driver.pressButton(t('nfc.tapAgain'));
  await captureScreen('tap-nfc-off', t('nfc.failures.disabled.title'));
  await device.setNfcAvailability('unsupported');
  await driver.pressButton(t('nfc.tapAgain'));
  await captureScreen('tap-nfc-unsupported', t('nfc.failures.unsupported.title'));
  await device.setNfcAvailability('enabled');
  await driver.goBack();
  await driver.pressButton(t('driver.startCheck'));
  await device.tapModule('UNREGISTERED');
  await captureScreen('tap-not-registered', t('driver.tap.not_registered.title'));
  await driver.pressButton(t('driver.tap.otherTruck'));
  await device.tapModule(unassignedTruck.nfcModuleId);
  await captureScreen('tap-no-checklist', t('driver.tap.no_checklist.title'));
  await driver.pressButton(t('driver.tap.otherTruck'));
  await device.setModuleStatus(truck.nfcModuleId, 'unlocked');
  await device.tapModule(truck.nfcModuleId);
  await captureScreen('tap-already-unlocked', t('driver.tap.already_unlocked.title'));
  await driver.pressButton(t('driver.tap.lockAndCheck'));
  await device.tapModule(truck.nfcModuleId);
  await captureScreen('tap-checklist-missing', t('driver.tap.checklist_missing.title'));
  await device.setOnline(false);
  await captureScreen('tap-checklist-missing-offline', t('driver.scan.offlineTitle'));
  await driver.goBack();
  await captureScreen('driver-home-offline', t('driver.home.offline'));
  const params = { path: { id: site.checklist.id } };
  await getData(organisation.manager.api.POST('/checklists/{id}/withdraw', { params, body: {} }));
  await device.setOnline(true);
  await driver.startCheck(truck);
  await captureScreen('tap-checklist-withdrawn', t('driver.tap.checklist_withdrawn.title'));
});

test('leaving while a check starts', async ({ readySite: { driver, t, truck }, captureScreen }) => {
  await driver.pressButton(t('driver.startCheck'));
  await driver.getButton(t('common.back')).evaluate((backButton: HTMLElement) => {
    const storeItem = localStorage.setItem.bind(localStorage);
    Storage.prototype.setItem = (key, value) => {
      storeItem(key, value);
      if (key.startsWith('prelift:session:')) backButton.click();
    };
  });
  await driver.device.tapModule(truck.nfcModuleId);
  await captureScreen('driver-home-continue', t('driver.home.continueCheck'));
});
