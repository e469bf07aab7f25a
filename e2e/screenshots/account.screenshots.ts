import { getData } from '@dev/seeding/apiUser';

import { AccountPage } from '../pages/accountPage';
import { DriverPage } from '../pages/driverPage';
import { expect } from '../support/fixtures';
import { test as baseTest } from '../support/screenshotFixtures';
import { API_URL } from '../support/settings';

const test = baseTest.extend<{ app: AccountPage }>({
  app: ({ device, language }, provide) => provide(new AccountPage(device, language)),
});

test('sign-in and sign-up', async ({ app, captureScreen }) => {
  const { t } = app;
  await captureScreen('account-sign-in', t('auth.signIn'));
  await app.pressRow(`${t('settings.language')}:`);
  await captureScreen('account-languages', 'Polski');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('auth.signIn'));
  await captureScreen('account-sign-in-invalid', t('auth.passwordRequired'));
  await app.device.setOnline(false);
  await app.submitSignIn({ email: 'nobody@example.com', password: 'any password' });
  await captureScreen('account-sign-in-offline', t('errors.network'));
  await app.device.setOnline(true);
  await app.submitSignIn({ email: 'nobody@example.com', password: 'wrong password' });
  await captureScreen('account-sign-in-refused', t('errors.invalid_credentials'));
  await app.pressButton(t('auth.signUp.title'));
  await captureScreen('account-sign-up', t('auth.name'));
  await app.pressButton(t('auth.signUp.submit'));
  await captureScreen('account-sign-up-invalid', t('auth.nameRequired'));
});

test('pending sign-in', async ({ app, capturePendingScreen }) => {
  await app.page.route(`${API_URL}/auth/sign-in`, () => undefined);
  await app.submitSignIn({ email: 'dana@example.com', password: 'any password' });
  await expect(app.getButton(app.t('auth.signIn'))).toBeDisabled();
  await capturePendingScreen('account-sign-in-pending');
});

test('crash', async ({ app, device, pageErrors, captureScreen }) => {
  await app.page.addInitScript(() => {
    Object.defineProperty(Storage.prototype, 'length', {
      get() {
        throw new Error('Storage is unreadable');
      },
    });
  });
  await device.restartApp();
  await captureScreen('account-crash', app.t('common.crashTitle'));
  expect(pageErrors.splice(0)).not.toEqual([]);
});

test('password reset', async ({ app, device, captureScreen }) => {
  const { t, page } = app;
  await app.pressButton(t('auth.forgot.link'));
  await captureScreen('account-forgot-no-mail', t('auth.forgot.noMailTitle'));
  await device.restartApp();
  await device.setOnline(false);
  await app.pressButton(t('auth.forgot.link'));
  await captureScreen('account-forgot-offline', t('common.offlineTitle'));
  // The test server has no SMTP host.
  await page.route(`${API_URL}/auth/options`, (route) =>
    route.fulfill({ json: { mailConfigured: true } }),
  );
  await page.route(`${API_URL}/auth/request-reset-code`, (route) => route.fulfill({ status: 204 }));
  await device.setOnline(true);
  await app.getField(t('auth.email')).fill('dana@example.com');
  await captureScreen('account-forgot', t('auth.forgot.submit'));
  await app.pressButton(t('auth.forgot.submit'));
  await captureScreen('account-reset', t('auth.reset.title'));
  await app.getField(t('auth.code')).fill('ACDE-FGHJ');
  await app.getField(t('auth.newPassword')).fill('another password');
  await app.pressButton(t('auth.reset.submit'));
  await captureScreen('account-reset-refused', t('errors.reset_code_invalid'));
});

test('onboarding', async ({ app, device, organisation, captureScreen }) => {
  const { t } = app;
  await app.signIn(await organisation.createNonMember());
  await captureScreen('account-welcome', t('account.welcome'));
  await app.joinOrganisation('ACDE-FGHJ');
  await captureScreen('account-join-refused', t('errors.invite_code_invalid'));
  await device.restartApp();
  await app.pressRow(t('account.create.title'));
  await captureScreen('account-create', t('team.organisation.name'));
  await app.goBack();
  await app.createOrganisation('North Depot');
  await app.openTeam();
  await captureScreen('account-team-empty', t('team.emptyTitle'));
});

test('a driver’s settings', async ({ app, device, organisation, captureScreen }) => {
  const { t } = app;
  await app.signIn(organisation.driver);
  await app.openSettings();
  await captureScreen('account-settings-driver', t('settings.account'));
  await app.pressButton(t('settings.signOut'));
  await captureScreen('account-sign-out-dialog', t('settings.signOutTitle'));
  await app.confirmDialog(t('common.cancel'));
  await app.pressRow(t('account.name.title'));
  await captureScreen('account-name', t('auth.name'));
  await app.getField(t('auth.name')).fill('Dana Miller');
  await app.goBack();
  await captureScreen('account-discard-dialog', t('common.discardTitle'));
  await device.restartApp();
  await app.changePassword('wrong password', 'another password');
  await captureScreen('account-password-refused', t('errors.password_incorrect'));
  const params = { path: { id: organisation.driver.id } };
  await getData(
    organisation.manager.api.PATCH('/members/{id}', { params, body: { active: false } }),
  );
  await device.restartApp();
  await captureScreen('account-sign-in-revoked', t('auth.revoked.title'));
  await app.signIn(organisation.driver);
  await captureScreen('account-inactive', t('account.inactive.title'));
  await app.openLeaveDialog(organisation.driver.password);
  await captureScreen('account-leave-inactive-dialog', t('account.leave.confirmTitle'));
});

test('leaving an organisation', async ({ app, device, organisation, captureScreen }) => {
  const { t } = app;
  const { driver, manager } = organisation;
  await app.signIn(driver);
  await app.openSettings();
  await app.getText(t('account.leave.title')).scrollIntoViewIfNeeded();
  await captureScreen('account-settings-leave');
  await app.openLeaveDialog(driver.password);
  await captureScreen('account-leave-dialog', t('account.leave.confirmTitle'));
  await app.confirmDialog(t('common.cancel'));
  await captureScreen('account-leave', t('account.leave.introduction'));
  await app.pressButton(t('account.leave.title'));
  await app.confirmDialog(t('account.leave.confirm'));
  await captureScreen('account-leave-done', t('account.leave.done'));

  await device.restartApp();
  await app.signOut();
  await app.signIn(manager);
  await app.openMember(driver);
  await captureScreen('account-member-former', t('errors.account_deleted'));
  await device.restartApp();
  await app.openSettings();
  await app.openLeaveDialog(manager.password);
  await captureScreen('account-leave-only-member-dialog', t('account.leave.confirmTitle'));
});

test('an unsent result', async ({ app, device, organisation, captureScreen }) => {
  const { checklist, truck } = await organisation.createTruckWithChecklist([{}]);
  const driverApp = new DriverPage(device, app.language);
  await driverApp.signIn(organisation.driver);
  await driverApp.downloadChecklist(checklist);
  await device.setOnline(false);
  await driverApp.completeCheck(truck, ['yes']);
  await expect(app.getButton(app.t('driver.result.unlock'))).toBeVisible();
  await device.restartApp();
  await app.deleteAccount(organisation.driver.password);
  await captureScreen('account-delete-offline', app.t('errors.network'));

  await app.page.route(`${API_URL}/sessions`, (route) => route.abort());
  await device.restartApp();
  await app.openSettings();
  await app.pressButton(app.t('settings.signOut'));
  await captureScreen('account-sign-out-unsent', app.t('settings.signOutTitle'));
  await app.confirmDialog(app.t('settings.signOut'));
  await device.setOnline(true);
  await app.signIn(await organisation.addDriver());
  await app.openSettings();
  await captureScreen('settings-others-driver', app.t('uploads.othersHint'));
  await app.goBack();
  await app.signOut();
  await app.signIn(organisation.manager);
  await app.openSettings();
  await captureScreen('settings-others-manager', app.t('uploads.sendForOthers'));
});

test('a manager’s settings', async ({ app, device, organisation: { manager }, captureScreen }) => {
  const { t, page } = app;
  await app.signIn(manager);
  await app.openSettings();
  await captureScreen('account-settings-manager', t('settings.defectMail.notConfigured'));
  await app.getText(t('team.organisation.title')).click();
  await app.pressButton(t('team.organisation.addLanguage', { name: 'Polski' }));
  await captureScreen('account-organisation', t('team.organisation.republish'));
  await app.pressRow(t('team.organisation.timeZone'));
  await captureScreen('account-time-zones', 'Africa/Abidjan');
  await page.route(`${API_URL}/me/defect-mail`, (route) =>
    route.fulfill({ json: { mailConfigured: true, preference: 'lockouts' } }),
  );
  await device.restartApp();
  await app.openSetting(t('settings.defectMail.title'));
  await captureScreen('account-defect-mail', t('settings.defectMail.all.label'));
  await device.restartApp();
  await app.deleteAccount(manager.password);
  await captureScreen('account-delete-refused', t('errors.last_manager'));
  await app.pressButton(t('account.delete.title'));
  await captureScreen('account-delete-dialog', t('account.delete.confirmTitle'));
});

test('team', async ({ app, device, demoManager, captureScreen }) => {
  const { t, page } = app;
  await app.signIn(demoManager);
  await device.setOnline(false);
  await app.openTeam();
  await captureScreen('account-team-offline', t('common.offlineTitle'));
  await device.setOnline(true);
  await captureScreen('account-team', t('team.invite.code'));
  await app.pressButton(t('team.invite.rotate'));
  await captureScreen('account-invite-dialog', t('team.invite.rotateTitle'));
  await app.confirmDialog(t('common.cancel'));
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen('account-team-no-match', t('team.noMatchTitle'));
  await page.getByRole('searchbox').fill('David Okafor');
  await app.pressRow('David Okafor');
  await captureScreen('account-member', t('team.checks.title'));
  await app.selectRole('manager');
  await captureScreen('account-member-role-dialog', t('team.role.confirm'));
  await app.confirmDialog(t('common.cancel'));
  await app.pressRow(t('team.resetCode.action'));
  await captureScreen('account-member-reset-code', t('team.resetCode.instructions'));
});

test('member refusal and deactivation', async ({ app, device, organisation, captureScreen }) => {
  const { t } = app;
  const driver = await organisation.addDriver({
    displayName: 'Aleksandra Wiśniewska-Brzęczyszczykiewicz',
  });
  await app.signIn(organisation.manager);
  await app.openMember(organisation.manager);
  await app.selectRole('driver');
  await captureScreen('account-own-role-dialog', t('team.role.own.title'));
  await app.confirmDialog(t('team.role.confirm'));
  await captureScreen('account-member-last-manager', t('errors.last_manager'));
  await device.restartApp();
  await app.openMember(driver);
  await app.pressButton(t('team.deactivate.action'));
  await captureScreen('account-deactivate-dialog', t('team.deactivate.message'));
  await app.confirmDialog(t('team.deactivate.action'));
  await captureScreen('account-member-inactive', t('team.inactive'));
  await app.pressButton(t('team.reactivate.action'));
  await captureScreen('account-reactivate-dialog', t('team.reactivate.message'));
});
