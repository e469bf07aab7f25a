import { getData } from '@dev/seeding/apiUser';

import { AccountPage } from './pages/accountPage';
import { DriverPage } from './pages/driverPage';
import { test as baseTest, expect } from './support/fixtures';

const test = baseTest.extend<{ managerApp: AccountPage; secondApp: AccountPage }>({
  managerApp: async ({ device, organisation }, provide) => {
    const managerApp = new AccountPage(device);
    await managerApp.signIn(organisation.manager);
    await provide(managerApp);
  },
  secondApp: ({ secondDevice }, provide) => provide(new AccountPage(secondDevice)),
});

test('a rotated invite code replaces the previous one', async ({
  managerApp,
  secondApp,
  organisation,
}) => {
  await managerApp.openTeam();
  await managerApp.pressButton('New code');
  await managerApp.confirmDialog('Replace code');
  await expect(managerApp.getText('The invite code is replaced.')).toBeVisible();
  await secondApp.signIn(await organisation.createNonMember());

  await secondApp.joinOrganisation(organisation.details.inviteCode);
  await expect(secondApp.getText(secondApp.t('errors.invite_code_invalid'))).toBeVisible();

  await secondApp.submitInviteCode(await managerApp.getAccessCode());
  await expect(secondApp.getButton('Start check')).toBeVisible();
});

test('a driver resets their password with a manager’s code', async ({
  managerApp,
  secondApp,
  organisation: { driver },
}) => {
  await managerApp.openMember(driver);
  await managerApp.pressRow('Create a reset code');
  const code = await managerApp.getAccessCode();

  await secondApp.resetPassword({ email: driver.email, code, newPassword: 'another password' });

  await expect(secondApp.getHeading(driver.displayName)).toBeVisible();
});

test('a deactivated driver’s phone does not unlock after a pass', async ({
  managerApp,
  secondDevice,
  organisation,
}) => {
  const { checklist, truck } = await organisation.createTruckWithChecklist([{}]);
  const driverApp = new DriverPage(secondDevice);
  await driverApp.signIn(organisation.driver);
  await driverApp.downloadChecklist(checklist);
  await driverApp.completeCheck(truck, ['yes']);
  await expect(driverApp.getButton('Unlock truck')).toBeVisible();

  await managerApp.openMember(organisation.driver);
  await managerApp.changeActivation('deactivate');
  await expect(managerApp.getText('Deactivated')).toBeVisible();
  // The button is already gone if a background request has received a 401.
  await driverApp
    .getButton('Unlock truck')
    .evaluateAll((buttons: HTMLElement[]) => buttons[0]?.click());

  await expect(driverApp.getText('You were signed out')).toBeVisible();
  expect(await secondDevice.isWaitingForTag()).toBe(false);
  await driverApp.signIn(organisation.driver);
  await expect(driverApp.getHeading('Your access is switched off')).toBeVisible();
  expect(await secondDevice.getReceivedCommands(truck.nfcModuleId)).toEqual([]);
});

test('a reactivated driver returns to their home', async ({
  managerApp,
  secondApp,
  organisation: { driver },
}) => {
  await managerApp.openMember(driver);
  await managerApp.changeActivation('deactivate');
  await expect(managerApp.getText('Deactivated')).toBeVisible();
  await secondApp.signIn(driver);

  await managerApp.changeActivation('reactivate');
  await expect(managerApp.getButton('Deactivate')).toBeVisible();
  await secondApp.pressButton('Check my access again');

  await expect(secondApp.getButton('Start check')).toBeVisible();
});

test('the last manager cannot become a driver', async ({ managerApp, organisation }) => {
  await managerApp.openMember(organisation.manager);

  await managerApp.changeRole('driver');

  await expect(managerApp.getText(managerApp.t('errors.last_manager'))).toBeVisible();
});

test('a manager with a successor becomes a driver at once', async ({
  managerApp,
  organisation: { driver, manager },
}) => {
  await managerApp.openTeam();
  await managerApp.pressRow(driver.displayName);
  await managerApp.changeRole('manager');
  await expect(managerApp.getText('The role is changed.')).toBeVisible();
  await managerApp.goBack();

  await managerApp.pressRow(manager.displayName);
  await managerApp.changeRole('driver');

  await expect(managerApp.getButton('Start check')).toBeVisible();
});

test('a manager edits the organisation', async ({ managerApp, organisation }) => {
  await managerApp.openSetting('Organisation');

  await managerApp.getField('Company or site name').fill('East Depot');
  await managerApp.pressRow('Time zone');
  await managerApp.page.getByRole('searchbox').fill('new york');
  await managerApp.selectOption('America/New York');
  for (const name of ['Add Polski', 'Remove Deutsch', 'Move Polski up', 'Save'])
    await managerApp.pressButton(name);

  await expect(managerApp.getText('East Depot')).toBeVisible();
  expect(await getData(organisation.manager.api.GET('/orgs/current'))).toMatchObject({
    timeZone: 'America/New_York',
    languages: ['pl', 'en'],
  });
});
