import { AccountPage } from './pages/accountPage';
import type { AppPage } from './pages/appPage';
import { CataloguePage } from './pages/cataloguePage';
import { DriverPage } from './pages/driverPage';
import { FleetPage } from './pages/fleetPage';
import { expect, test } from './support/fixtures';
import { auditScreen } from './support/screenAudit';

// The narrowest phone, in a language with long words.
test.use({ viewport: { width: 320, height: 568 }, locale: 'de-DE' });

async function expectNoViolations(app: AppPage, expectedText: string) {
  await expect(app.getText(expectedText).first()).toBeVisible();
  await app.waitForContent();
  expect.soft(await auditScreen(app.page), `violations near "${expectedText}"`).toEqual([]);
}

test('the audit reports each kind of violation', async ({ page }) => {
  await page.setContent(`
    <div role="button" style="width: 48px; height: 48px"></div>
    <div style="color: #aaa">Low contrast</div>
    <div tabindex="0" style="cursor: pointer">No role</div>
    <div role="button" style="width: 48px; height: 47px">Small</div>
    <div dir="auto" style="width: 400px">Wide</div>`);

  const rules = (await auditScreen(page)).map((violation) => violation.split(':')[0]);

  expect(rules).toEqual([
    'aria-command-name',
    'color-contrast',
    'missing-role',
    'target-size 48x47',
    'horizontal-overflow',
  ]);
});

test('the driver’s main screens pass the audit', async ({ device, language, organisation }) => {
  const { checklist, truck } = await organisation.createTruckWithChecklist([{}]);
  const app = new DriverPage(device, language);
  const { t } = app;
  await expectNoViolations(app, t('auth.signIn'));
  await app.signIn(organisation.driver);
  await app.downloadChecklist(checklist);
  await expectNoViolations(app, checklist.name);
  await app.pressButton(t('driver.startCheck'));
  await expectNoViolations(app, t('nfc.prompt'));
  await device.tapModule(truck.nfcModuleId);
  await expectNoViolations(app, t('common.mandatory'));
  await app.answerQuestions('no');
  await app.addPhoto();
  await expectNoViolations(app, t('driver.photo.title'));
  await app.pressButton(t('common.next'));
  await expectNoViolations(app, t('driver.review.title'));
  await app.submitCheck();
  await expectNoViolations(app, t('driver.result.timeLeft'));
  await app.returnHome();
  await app.openSettings();
  await expectNoViolations(app, t('settings.account'));
});

test('the fleet screens pass the audit', async ({ device, language, organisation }) => {
  const { truck, questions } = await organisation.createTruckWithChecklist([
    { onNotOk: 'shutdown' },
  ]);
  await organisation.uploadCheck(truck, { defects: [{ questionId: questions[0]!.id }] });
  const app = new FleetPage(device, language);
  await app.signIn(organisation.manager);
  await expectNoViolations(app, app.t('fleet.home.needsAttention'));
  await app.openTrucks();
  await expectNoViolations(app, truck.fleetNumber);
  await app.goBack();
  await app.openHistory();
  await expectNoViolations(app, truck.fleetNumber);
  await app.goBack();
  await new AccountPage(device, language).openTeam();
  await expectNoViolations(app, organisation.driver.displayName);
  await app.goBack();
  await app.openDefects();
  await expectNoViolations(app, truck.fleetNumber);
  await app.fillResolution('Schlauch ersetzt.');
  await expectNoViolations(app, app.t('fleet.resolve.note'));
});

test('the catalogue screens pass the audit', async ({ device, language, organisation }) => {
  const { checklist } = await organisation.createTruckWithChecklist([{}]);
  const app = new CataloguePage(device, language);
  const { t } = app;
  await app.signIn(organisation.manager);
  await app.openCatalogue();
  await expectNoViolations(app, t('common.mandatory'));
  await app.pressButton(t('catalogue.questions.add'));
  await expectNoViolations(app, t('catalogue.questionEditor.newTitle'));
  await device.restartApp();
  await app.openChecklists();
  await expectNoViolations(app, checklist.name);
  await app.pressTitle(checklist.name);
  await expectNoViolations(app, t('catalogue.checklistEditor.editTitle'));
  await app.selectMenuAction(t('catalogue.checklistMenu.actions.showQr'));
  await expectNoViolations(app, t('catalogue.qr.explanation'));
});
