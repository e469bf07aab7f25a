import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';
import type { Account } from '@/api/schema';
import { buildOrganisation, openSignIn, submitForm } from '@/testing/accountSteps';
import { buildAccount } from '@/testing/fixtures';
import { pressButton, renderApp, setOnline } from '@/testing/renderApp';
import { createTestDevice } from '@/testing/testDevice';

jest.useFakeTimers();

const NO_MEMBERSHIP = { membership: null, organisation: null };

async function openAppAs(overrides: Partial<Account>) {
  const device = createTestDevice();
  await renderApp(device, Object.assign(device.driver, overrides));
  return device;
}

test('four presses lead from sign-in to a new manager’s home', async () => {
  const { api, manager } = await openSignIn();
  const managerWithMembership = { ...manager };
  api.handlers.signUp = async () => api.issueToken(Object.assign(manager, NO_MEMBERSHIP).id);
  api.handlers.createOrganisation = async () => {
    Object.assign(manager, managerWithMembership);
    return buildOrganisation();
  };

  await pressButton('Create an account');
  await submitForm(
    { 'Your name': 'Maya', Email: manager.email, Password: 'long enough' },
    'Create account',
  );
  await pressButton(/Create an organisation/);
  await submitForm({ 'Company or site name': 'North Depot' }, 'Create organisation');

  expect(screen.getByRole('heading', { name: 'North Depot' })).toBeVisible();
});

test('creating an organisation offline keeps the input', async () => {
  await setOnline(await openAppAs(NO_MEMBERSHIP), false);
  await pressButton(/Create an organisation/);

  await submitForm({ 'Company or site name': 'North Depot' }, 'Create organisation');

  expect(screen.getByText(/Prelift cannot be reached/)).toBeVisible();
  expect(screen.getByDisplayValue('North Depot')).toBeVisible();
});

test('a user without an organisation reaches Settings', async () => {
  await openAppAs(NO_MEMBERSHIP);

  await pressButton('Settings');

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeVisible();
});

describe('joining', () => {
  async function submitInviteCode() {
    await pressButton(/Join your team/);
    await submitForm({ 'Invite code': 'acde-3467' }, 'Join');
  }

  test('fetches the trucks at once', async () => {
    const { api, driver } = await openAppAs(NO_MEMBERSHIP);
    api.handlers.joinOrganisation = async () => Object.assign(driver, buildAccount());

    await submitInviteCode();

    expect(api.getCalls('listTrucks')).not.toEqual([]);
  });

  test('an unknown code is refused', async () => {
    const { api } = await openAppAs(NO_MEMBERSHIP);
    api.refuseCalls('joinOrganisation', new ApiError(404, 'invite_code_invalid', ['inviteCode']));

    await submitInviteCode();

    expect(screen.getByText(/This invite code is not valid/)).toBeVisible();
  });

  test('a repeat after a lost response opens the driver’s home', async () => {
    const { api, driver } = await openAppAs(NO_MEMBERSHIP);
    Object.assign(driver, buildAccount());
    api.refuseCalls('joinOrganisation', new ApiError(409, 'already_member'));

    await submitInviteCode();

    expect(screen.getByRole('button', { name: 'Start check' })).toBeVisible();
  });
});

describe('a deactivated member', () => {
  const membership = { role: 'driver', active: false } as const;

  test('is told when nothing has changed', async () => {
    await openAppAs({ membership });

    await pressButton('Check my access again');

    expect(screen.getByText('Your access is still switched off.')).toBeOnTheScreen();
  });

  test('gets the trucks after a reactivation', async () => {
    const { api, driver } = await openAppAs({ membership });
    Object.assign(driver, buildAccount());

    await pressButton('Check my access again');

    expect(screen.getByRole('button', { name: 'Start check' })).toBeVisible();
    expect(api.getCalls('listTrucks')).not.toEqual([]);
  });
});
