import { randomUUID } from 'node:crypto';

import { getData, signIn } from '@dev/seeding/apiUser';

import { AccountPage } from './pages/accountPage';
import { DriverPage } from './pages/driverPage';
import { test as baseTest, expect } from './support/fixtures';
import { waitForMail } from './support/mailbox';
import { API_URL, SECOND_API_URL, SECOND_APP_URL } from './support/settings';
import { TestOrganisation } from './support/testOrganisation';

const UPLOAD_URL = `${API_URL}/sessions`;
const NEW_PASSWORD = 'another password';
/** The server holds a defect mail for a minute, so that its photos can arrive. */
const DEFECT_MAIL_TIMEOUT_MS = 90_000;

const test = baseTest.extend<{ app: AccountPage; appWithUnsentResult: AccountPage }>({
  app: ({ device }, provide) => provide(new AccountPage(device)),
  appWithUnsentResult: async ({ app, device, organisation }, provide) => {
    const { checklist, truck } = await organisation.createTruckWithChecklist([{}]);
    const driverApp = new DriverPage(device);
    await app.page.route(UPLOAD_URL, (route) => route.abort());
    await driverApp.signIn(organisation.driver);
    await driverApp.downloadChecklist(checklist);
    await driverApp.completeCheck(truck, ['yes']);
    await driverApp.unlockTruck(truck);
    await expect(app.getText('Truck unlocked')).toBeVisible();
    await device.restartApp();
    await provide(app);
  },
});

function buildNewUser() {
  return {
    displayName: 'Robin Reed',
    email: ` Robin-${randomUUID()}@Example.com `,
    password: 'test-password',
  };
}

test.describe('on a German phone in Vienna', () => {
  test.use({ locale: 'de-AT', timezoneId: 'Europe/Vienna' });

  test('a new manager’s organisation takes the phone’s language and time zone', async ({
    device,
  }) => {
    const app = new AccountPage(device, 'de');
    const user = buildNewUser();

    await app.signUp(user);
    await app.createOrganisation('  Lager   Nord ');

    await expect(app.getHeading('Lager Nord')).toBeVisible();
    const { api } = await signIn(API_URL, user);
    expect(await getData(api.GET('/me'))).toMatchObject({
      membership: { role: 'manager' },
      organisation: { languages: ['de'], timeZone: 'Europe/Vienna' },
    });
  });
});

test('sign-up refuses a registered email', async ({ app, organisation }) => {
  await app.signUp(organisation.driver);

  await expect(app.getText('There is already an account with this email.')).toBeVisible();
});

test('a driver joins with a code in lower case with spaces and a dash', async ({
  app,
  organisation,
}) => {
  const code = organisation.details.inviteCode.toLowerCase();
  await app.signUp(buildNewUser());

  await app.joinOrganisation(` ${code.slice(0, 3)} – ${code.slice(3)} `);

  await expect(app.getButton('Start check')).toBeVisible();
});

test('a driver who has just joined has the trucks offline', async ({
  app,
  device,
  organisation,
}) => {
  const { truck } = await organisation.createTruckWithChecklist([{}]);
  await app.signUp(buildNewUser());
  const truckResponse = app.page.waitForResponse(`${API_URL}/trucks`);

  await app.joinOrganisation(organisation.details.inviteCode);

  await truckResponse;
  await device.setOnline(false);
  await new DriverPage(device).startCheck(truck);
  await expect(app.getHeading(/checklist not downloaded/)).toBeVisible();
});

test('without mail, a forgotten password points to the manager', async ({ app }) => {
  await app.pressButton('Forgot password?');

  await expect(app.getHeading('Ask your fleet manager')).toBeVisible();
});

test('a changed name shows on home', async ({ app, organisation }) => {
  await app.signIn(organisation.driver);

  await app.openSetting('Change name');
  await app.getField('Your name').fill('Dana Kowalska');
  await app.pressButton('Save');
  await expect(app.getHeading('Settings')).toBeVisible();
  await app.goBack();

  await expect(app.getHeading('Dana Kowalska')).toBeVisible();
});

test('a wrong current password keeps the user signed in', async ({ app, organisation }) => {
  await app.signIn(organisation.driver);

  await app.changePassword('wrong password', NEW_PASSWORD);

  await expect(app.getText('This password is not correct.')).toBeVisible();
  await expect(app.getField('New password')).toHaveValue(NEW_PASSWORD);
});

test('after a password change, the screen stack remains and unsent results upload', async ({
  appWithUnsentResult: app,
  organisation: { driver },
}) => {
  await app.changePassword(driver.password, NEW_PASSWORD);
  await expect(app.getText('1 result is waiting')).toBeVisible();

  await app.page.unroute(UPLOAD_URL);
  await app.device.setOnline(false);
  await app.device.setOnline(true);

  await expect(app.getText('Everything is sent')).toBeVisible();
  const { id } = await signIn(API_URL, { email: driver.email, password: NEW_PASSWORD });
  expect(id).toBe(driver.id);
});

test('a 401 that precedes the password change’s response signs nobody out', async ({
  app,
  organisation: { manager },
}) => {
  await app.signIn(manager);
  await app.page.route(`${API_URL}/auth/change-password`, async (route) => {
    const response = await route.fetch();
    const refusal = app.page.waitForResponse((other) => other.status() === 401);
    await app.device.setOnline(false);
    await app.device.setOnline(true);
    await refusal;
    await route.fulfill({ response });
  });

  await app.changePassword(manager.password, NEW_PASSWORD);

  await expect(app.getText('Your password is changed.')).toBeVisible();
  await expect(app.getHeading('Settings')).toBeVisible();
});

test('an account is deleted only after its unsent results have arrived', async ({
  appWithUnsentResult: app,
  organisation: { driver, manager },
}) => {
  await app.deleteAccount(driver.password);
  await expect(app.getText(app.t('errors.network'))).toBeVisible();

  await app.page.unroute(UPLOAD_URL);
  await app.submitDeletion();

  await expect(app.getText('Your account is deleted.')).toBeVisible();
  const { items } = await getData(manager.api.GET('/history'));
  expect(items).toMatchObject([{ state: 'passed', driver: { id: driver.id } }]);
  await app.submitSignIn(driver);
  await expect(app.getText('The email or password is not correct.')).toBeVisible();
});

test('the last manager cannot delete their account', async ({ app, organisation: { manager } }) => {
  await app.signIn(manager);

  await app.deleteAccount(manager.password);

  await expect(app.getText(app.t('errors.last_manager'))).toBeVisible();
});

test('a driver moves to another site, and the previous manager sends what a shared phone kept', async ({
  appWithUnsentResult: sharedPhone,
  openDevice,
  organisation: { driver, manager },
}) => {
  const nextSite = await TestOrganisation.create('en');
  const ownPhone = new AccountPage(await openDevice());
  await ownPhone.signIn(driver);

  await ownPhone.openSettings();
  await ownPhone.openLeaveDialog(driver.password);
  await ownPhone.confirmDialog('Leave');
  await ownPhone.joinOrganisation(nextSite.details.inviteCode);
  await expect(ownPhone.getButton('Start check')).toBeVisible();

  await expect(sharedPhone.getText('You were signed out')).toBeVisible();
  await sharedPhone.page.unroute(UPLOAD_URL);
  await sharedPhone.signIn(driver);
  await sharedPhone.signOut();
  await sharedPhone.signIn(manager);
  await sharedPhone.openSettings();
  await sharedPhone.pressButton('Send on their behalf');
  await expect(sharedPhone.getText('Everything is sent')).toBeVisible();

  const params = { query: { driverId: driver.id } };
  const { items } = await getData(manager.api.GET('/history', { params }));
  expect(items).toMatchObject([{ driver: { displayName: driver.displayName } }]);
  expect((await getData(nextSite.manager.api.GET('/history'))).items).toEqual([]);
});

test.describe('on a server that sends mail', () => {
  test.use({ baseURL: SECOND_APP_URL });

  test('a former manager resets the password with a mailed code', async ({ app, organisation }) => {
    const { driver, manager } = organisation;
    const params = { path: { id: driver.id } };
    for (const role of ['manager', 'driver'] as const) {
      await getData(manager.api.PATCH('/members/{id}', { params, body: { role } }));
    }

    await app.getField('Email').fill(driver.email);
    await app.pressButton('Forgot password?');
    await expect(app.getText(/unless they have had that role/)).toBeVisible();
    await app.pressButton('Email me a code');
    const [code] = /^[A-Z\d]{8}$/m.exec(await waitForMail(driver.email))!;
    await app.submitResetCode(code, NEW_PASSWORD);

    await expect(app.getButton('Start check')).toBeVisible();
    const { id } = await signIn(API_URL, { email: driver.email, password: NEW_PASSWORD });
    expect(id).toBe(driver.id);
  });

  test('a manager who chooses all defects is mailed a minor one', async ({ app, organisation }) => {
    test.slow();
    const { manager, driver } = organisation;
    const { truck, questions } = await organisation.createTruckWithChecklist([{}]);
    await app.signIn(manager);

    await app.openSetting('Defect emails');
    await app.selectOption('All defects');
    await expect
      .poll(() => getData(manager.api.GET('/me/defect-mail')))
      .toMatchObject({ preference: 'all' });
    const defects = questions.map(({ id }) => ({ questionId: id }));
    await organisation.uploadCheck(truck, { defects }, await signIn(SECOND_API_URL, driver));

    expect(await waitForMail(manager.email, DEFECT_MAIL_TIMEOUT_MS)).toContain(truck.fleetNumber);
  });
});
