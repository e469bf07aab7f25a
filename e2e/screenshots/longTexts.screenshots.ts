import { createLongTextSite, LONG_TEXTS } from './longTextSite';
import { AccountPage } from '../pages/accountPage';
import { CataloguePage } from '../pages/cataloguePage';
import { DriverPage } from '../pages/driverPage';
import { FleetPage } from '../pages/fleetPage';
import { expect } from '../support/fixtures';
import { test as baseTest } from '../support/screenshotFixtures';

interface Fixtures {
  site: Awaited<ReturnType<typeof createLongTextSite>>;
  /** Scrolls every scroll view to its end, and captures the screen. */
  captureScreenEnd: (name: string) => Promise<void>;
}

const test = baseTest.extend<Fixtures>({
  site: async ({ organisation }, provide) => provide(await createLongTextSite(organisation)),
  captureScreenEnd: ({ page, captureScreen }, provide) =>
    provide(async (name) => {
      await page.locator('div:not([aria-hidden="true"] *)').evaluateAll((elements) => {
        for (const element of elements) {
          if (getComputedStyle(element).overflowY === 'auto')
            element.scrollTop = element.scrollHeight;
        }
      });
      await captureScreen(name);
    }),
});

test('passed check', async ({ site, device, language, captureScreen, captureScreenEnd }) => {
  const app = new DriverPage(device, language);
  const { t } = app;
  await app.signIn(site.driver);
  await app.openSettings();
  await captureScreen('long-settings');
  await app.pressRow(t('account.delete.title'));
  await captureScreen('long-delete-account');
  await device.restartApp();
  await app.startCheck(site.truck);
  await captureScreen('long-tap-notice', t('driver.tap.checklist_missing.title'));
  await app.pressButton(t('driver.tap.download'));
  await captureScreen('long-runner-question', LONG_TEXTS.photoQuestion);
  await expect(app.getText(LONG_TEXTS.photoQuestion)).toBeInViewport({ ratio: 1 });
  await app.answerQuestions('no');
  await captureScreen('long-photo', t('driver.photo.title'));
  await expect(app.getButton(t('driver.photo.take'))).toBeInViewport({ ratio: 1 });
  await app.addPhoto();
  await app.getField(t('driver.photo.note')).fill(LONG_TEXTS.defectNote);
  await captureScreenEnd('long-photo-note');
  await app.pressButton(t('common.next'));
  await app.answerQuestions('yes');
  await captureScreen('long-runner-review', t('driver.review.title'));
  await app.submitCheck();
  await captureScreen('long-result-passed', t('driver.result.timeLeft'));
  await captureScreenEnd('long-result-passed-end');
  await app.pressButton(t('driver.result.unlock'));
  await captureScreen('long-result-waiting', t('nfc.prompt'));
  await expect(app.getText(t('nfc.prompt'))).toBeInViewport();
  await device.tapModule(site.truck.nfcModuleId);
  await app.returnHome();
  await captureScreen('long-driver-home', t('driver.lockTruck'));
  await captureScreenEnd('long-driver-home-end');
  await app.pressButton(t('driver.lockTruck'));
  await captureScreen('long-tap-lock', t('nfc.prompt'));
});

test('failed check', async ({ site, device, language, captureScreen, captureScreenEnd }) => {
  const app = new DriverPage(device, language);
  await app.signIn(site.driver);
  await app.downloadChecklist(site.checklist);
  await captureScreen('long-driver-home-downloaded');
  await device.restartApp();
  await app.startCheck(site.truck);
  await app.answerQuestions('yes', 'no');
  await captureScreen('long-result-failed', app.t('driver.result.tapToLock'));
  await captureScreenEnd('long-result-failed-end');
});

test('trucks and history', async ({ site, device, language, captureScreen, captureScreenEnd }) => {
  const app = new FleetPage(device, language);
  const { t } = app;
  await site.uploadFailedCheck();
  await app.signIn(site.manager);
  await captureScreen('long-manager-home');
  await app.openTrucks();
  await captureScreen('long-trucks', LONG_TEXTS.fleetNumber);
  await app.pressRow(LONG_TEXTS.fleetNumber);
  await captureScreen('long-truck');
  await captureScreenEnd('long-truck-end');
  await app.pressButton(t('fleet.delete.action'));
  await captureScreen('long-truck-delete');
  await app.confirmDialog(t('common.cancel'));
  await app.pressButton(t('fleet.truck.edit'));
  await captureScreen('long-truck-edit');
  await captureScreenEnd('long-truck-edit-end');
  await app.goBack();
  await app.goBack();
  await app.pressButton(t('fleet.assign.title'));
  await app.selectChecklist(LONG_TEXTS.checklist);
  await captureScreen('long-trucks-assign');
  await device.restartApp();
  await app.openHistory();
  await app.pressFilter('truck');
  await captureScreen('long-history-trucks');
  await app.selectOption(LONG_TEXTS.fleetNumber);
  await captureScreen('long-history');
  await app.pressRow(LONG_TEXTS.driver);
  await captureScreen('long-check');
  await app.getButton(t('fleet.check.viewDefect')).first().scrollIntoViewIfNeeded();
  await captureScreen('long-check-answers');
  await captureScreenEnd('long-check-end');
});

test('defects', async ({ site, device, language, captureScreen, captureScreenEnd }) => {
  const app = new FleetPage(device, language);
  const { t } = app;
  await site.uploadFailedCheck();
  await app.signIn(site.manager);
  await app.openDefects();
  await captureScreen('long-defects');
  await captureScreenEnd('long-defects-end');
  await app.goBack();
  await app.pressRow(LONG_TEXTS.fleetNumber);
  await captureScreen('long-defect');
  await captureScreenEnd('long-defect-end');
  await app.pressButton(t('common.photoPosition', { number: 1, total: 1 }));
  await captureScreen('long-defect-photo');
  await app.pressButton(t('common.close'));
  await app.fillResolution(LONG_TEXTS.resolutionNote);
  await captureScreen('long-resolve');
  await app.pressButton(t('fleet.resolve.submitAndRelease'));
  await captureScreen('long-resolve-released', t('fleet.resolve.after.released.message'));
  await device.restartApp();
  await app.openDefects();
  await app.selectOption(t('fleet.defects.tabs.resolved'));
  await captureScreen('long-defects-resolved');
  await app.pressRow(LONG_TEXTS.fleetNumber);
  await app.waitForContent();
  await captureScreenEnd('long-defect-resolved-end');
});

test('catalogue', async ({ site, device, language, captureScreen, captureScreenEnd }) => {
  const app = new CataloguePage(device, language);
  const { t } = app;
  await app.signIn(site.manager);
  await app.openCatalogue();
  await captureScreen('long-questions', LONG_TEXTS.shutdownQuestion);
  await app.pressTitle(LONG_TEXTS.shutdownQuestion);
  await captureScreen('long-question-editor');
  await app.pressButton(t('catalogue.deleteQuestion.action'));
  await captureScreen('long-question-delete', t('catalogue.deleteQuestion.blockedTitle'));
  await device.restartApp();
  await app.openChecklists();
  await captureScreen('long-checklists', LONG_TEXTS.checklist);
  await app.openQrCode(LONG_TEXTS.checklist);
  await captureScreen('long-checklist-qr');
  await captureScreenEnd('long-checklist-qr-end');
  await app.goBack();
  await app.pressTitle(LONG_TEXTS.checklist);
  await captureScreen('long-checklist-editor');
  await captureScreenEnd('long-checklist-editor-end');
  await app.pressTitle(LONG_TEXTS.shutdownQuestion);
  await captureScreen('long-checklist-position');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('catalogue.checklistEditor.addQuestions'));
  await captureScreen('long-checklist-picker');
  await app.goBack();
  await app.selectMenuAction(t('catalogue.checklistMenu.actions.withdraw'));
  await captureScreen('long-checklist-withdraw');
  await captureScreenEnd('long-checklist-withdraw-end');
});

test('team', async ({ site, device, language, captureScreen, captureScreenEnd }) => {
  const app = new AccountPage(device, language);
  const { t } = app;
  await site.uploadFailedCheck();
  await app.signIn(site.manager);
  await app.openSetting(t('team.organisation.title'));
  await captureScreen('long-organisation');
  await device.restartApp();
  await app.openTeam();
  await app.getText(LONG_TEXTS.driver).waitFor();
  await captureScreenEnd('long-team-end');
  await app.pressRow(LONG_TEXTS.driver);
  await captureScreen('long-member');
  await app.pressRow(t('team.resetCode.action'));
  await captureScreen('long-member-reset-code', t('team.resetCode.instructions'));
  await app.pressButton(t('common.close'));
  await app.pressButton(t('team.deactivate.action'));
  await captureScreen('long-member-deactivate');
  await app.confirmDialog(t('team.deactivate.action'));
  await app.getText(t('team.inactive')).waitFor();
  await device.restartApp();
  await app.signOut();
  await app.signIn(site.driver);
  await captureScreen('long-member-inactive', t('account.inactive.title'));
});
