import { getData } from '@dev/seeding/apiUser';

import { AccountPage } from '../pages/accountPage';
import { DriverPage } from '../pages/driverPage';
import { expect } from '../support/fixtures';
import { test as baseTest } from '../support/screenshotFixtures';
import { API_URL } from '../support/settings';

interface Fixtures {
  app: AccountPage;
  /** Captures the screen once it has loaded and shows `expectedText`. */
  captureState: (name: string, expectedText: string) => Promise<void>;
}

const test = baseTest.extend<Fixtures>({
  app: ({ device, language }, provide) => provide(new AccountPage(device, language)),
  captureState: ({ app, captureScreen }, provide) =>
    provide(async (name, expectedText) => {
      await expect(app.getText(expectedText).first()).toBeVisible();
      await expect(app.page.getByRole('progressbar')).toHaveCount(0);
      // A list measures its rows before it shows them.
      await app.page.waitForTimeout(300);
      await captureScreen(`account-${name}`);
    }),
});

test('sign-in and sign-up', async ({ app, captureState }) => {
  const { t } = app;
  await captureState('sign-in', t('auth.signIn'));
  await app.submitSignIn({ email: 'nobody@example.com', password: 'wrong password' });
  await captureState('sign-in-refused', t('errors.invalid_credentials'));
  await app.pressButton(t('auth.signUp.title'));
  await captureState('sign-up', t('auth.name'));
  await app.pressButton(t('auth.signUp.submit'));
  await captureState('sign-up-invalid', t('auth.nameRequired'));
});

test('password reset', async ({ app, device, captureState }) => {
  const { t, page } = app;
  await app.pressButton(t('auth.forgot.link'));
  await captureState('forgot-no-mail', t('auth.forgot.noMailTitle'));
  await device.restartApp();
  await device.setOnline(false);
  await app.pressButton(t('auth.forgot.link'));
  await captureState('forgot-offline', t('common.offlineTitle'));
  // The test server has no SMTP host.
  await page.route(`${API_URL}/auth/options`, (route) =>
    route.fulfill({ json: { mailConfigured: true } }),
  );
  await page.route(`${API_URL}/auth/request-reset-code`, (route) => route.fulfill({ status: 204 }));
  await device.setOnline(true);
  await app.getField(t('auth.email')).fill('dana@example.com');
  await captureState('forgot', t('auth.forgot.submit'));
  await app.pressButton(t('auth.forgot.submit'));
  await captureState('reset', t('auth.reset.title'));
  await app.getField(t('auth.code')).fill('ACDE-FGHJ');
  await app.getField(t('auth.newPassword')).fill('another password');
  await app.pressButton(t('auth.reset.submit'));
  await captureState('reset-refused', t('errors.reset_code_invalid'));
});

test('onboarding', async ({ app, device, organisation, captureState }) => {
  const { t } = app;
  await app.signIn(await organisation.createNonMember());
  await captureState('welcome', t('account.welcome'));
  await app.joinOrganisation('ACDE-FGHJ');
  await captureState('join-refused', t('errors.invite_code_invalid'));
  await device.restartApp();
  await app.pressRow(t('account.create.title'));
  await captureState('create', t('team.organisation.name'));
  await app.goBack();
  await app.createOrganisation('North Depot');
  await app.openTeam();
  await captureState('team-empty', t('team.emptyTitle'));
});

test('a driver’s settings', async ({ app, device, organisation, captureState }) => {
  const { t } = app;
  await app.signIn(organisation.driver);
  await app.openSettings();
  await captureState('settings-driver', t('settings.account'));
  await app.pressRow(t('account.name.title'));
  await captureState('name', t('auth.name'));
  await device.restartApp();
  await app.changePassword('wrong password', 'another password');
  await captureState('password-refused', t('errors.password_incorrect'));
  const params = { path: { id: organisation.driver.id } };
  await getData(
    organisation.manager.api.PATCH('/members/{id}', { params, body: { active: false } }),
  );
  await device.restartApp();
  await captureState('sign-in-revoked', t('auth.revoked.title'));
  await app.signIn(organisation.driver);
  await captureState('inactive', t('account.inactive.title'));
});

test('deletion with an unsent result', async ({ app, device, organisation, captureState }) => {
  const { checklist, truck } = await organisation.createTruckWithChecklist([{}]);
  const driverApp = new DriverPage(device, app.language);
  await driverApp.signIn(organisation.driver);
  await driverApp.downloadChecklist(checklist);
  await device.setOnline(false);
  await driverApp.completeCheck(truck, ['yes']);
  await expect(app.getButton(app.t('driver.result.unlock'))).toBeVisible();
  await device.restartApp();
  await app.deleteAccount(organisation.driver.password);
  await captureState('delete-offline', app.t('errors.network'));
});

test('a manager’s settings', async ({ app, device, organisation: { manager }, captureState }) => {
  const { t, page } = app;
  await app.signIn(manager);
  await app.openSettings();
  await captureState('settings-manager', t('settings.defectMail.notConfigured'));
  await app.pressRow(t('team.organisation.title'));
  await app.pressButton(t('team.organisation.addLanguage', { name: 'Polski' }));
  await captureState('organisation', t('team.organisation.republish'));
  await app.pressRow(t('team.organisation.timeZone'));
  await captureState('time-zones', 'Africa/Abidjan');
  await page.route(`${API_URL}/me/defect-mail`, (route) =>
    route.fulfill({ json: { mailConfigured: true, preference: 'lockouts' } }),
  );
  await device.restartApp();
  await app.openSetting(t('settings.defectMail.title'));
  await captureState('defect-mail', t('settings.defectMail.all.label'));
  await device.restartApp();
  await app.deleteAccount(manager.password);
  await captureState('delete-refused', t('errors.last_manager'));
  await app.pressButton(t('account.delete.title'));
  await captureState('delete-dialog', t('account.delete.confirmTitle'));
});

test('team', async ({ app, device, demo, captureState }) => {
  const { t, page } = app;
  await app.signIn(demo.manager);
  await device.setOnline(false);
  await app.openTeam();
  await captureState('team-offline', t('common.offlineTitle'));
  await device.setOnline(true);
  await captureState('team', t('team.invite.code'));
  await page.getByRole('searchbox').fill('zzz');
  await captureState('team-no-match', t('team.noMatchTitle'));
  await page.getByRole('searchbox').fill('David Okafor');
  await app.pressRow('David Okafor');
  await captureState('member', t('team.checks.title'));
  await app.selectRole('manager');
  await captureState('member-role-dialog', t('team.role.confirm'));
  await app.confirmDialog(t('common.cancel'));
  await app.pressRow(t('team.resetCode.action'));
  await captureState('member-reset-code', t('team.resetCode.instructions'));
});

test('member refusal and deactivation', async ({ app, device, organisation, captureState }) => {
  const { t } = app;
  const driver = await organisation.addDriver({
    displayName: 'Aleksandra Wiśniewska-Brzęczyszczykiewicz',
  });
  await app.signIn(organisation.manager);
  await app.openMember(organisation.manager);
  await app.changeRole('driver');
  await captureState('member-last-manager', t('errors.last_manager'));
  await device.restartApp();
  await app.openMember(driver);
  await app.changeActivation('deactivate');
  await captureState('member-inactive', t('team.inactive'));
});
