import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';
import type { Member } from '@/api/schema';
import { buildMember, submitForm } from '@/testing/accountSteps';
import { openDriverHome } from '@/testing/driverSteps';
import { TODAY } from '@/testing/fleetFixtures';
import { openManagerHome } from '@/testing/fleetSteps';
import { pressButton, renderApp, setOnline } from '@/testing/renderApp';
import { createTestDevice } from '@/testing/testDevice';

jest.useFakeTimers();

async function openDialog() {
  await pressButton(/Leave organisation/);
  await submitForm({ Password: 'any password' }, 'Leave organisation');
}

async function openManagerSettings(otherMember: Partial<Member>) {
  const items = [buildMember({ id: 'manager-1', role: 'manager' }), buildMember(otherMember)];
  const device = await openManagerHome({ listMembers: async () => ({ items, today: TODAY }) });
  await pressButton('Settings');
  return device;
}

test('a driver arrives at the welcome screen', async () => {
  await openDriverHome();
  await pressButton('Settings');
  await openDialog();
  expect(screen.getByText(/You can no longer check or unlock trucks/)).toBeVisible();

  await pressButton('Leave');

  expect(screen.getByRole('button', { name: /Join your team/ })).toBeVisible();
});

test('a deactivated member leaves from their home screen', async () => {
  const device = createTestDevice();
  device.driver.membership = { role: 'manager', active: false };
  await renderApp(device, device.driver);
  await openDialog();
  expect(screen.getByText(/your access stays switched off/)).toBeVisible();

  await pressButton('Leave');

  expect(screen.getByRole('button', { name: /Join your team/ })).toBeVisible();
});

test('the only active member is told that the organisation closes', async () => {
  await openManagerSettings({ active: false });

  await openDialog();

  expect(screen.getByText(/only active member, so .+ closes for good/)).toBeVisible();
});

test('the last manager of a team is refused', async () => {
  const { api } = await openManagerSettings({ active: true });
  api.refuseCalls('leaveOrganisation', new ApiError(409, 'last_manager'));
  await openDialog();
  expect(screen.getByText(/come back only as a driver/)).toBeVisible();

  await pressButton('Leave');

  expect(screen.getByText(/needs a fleet manager/)).toBeVisible();
});

test('a manager gets no form until the team has loaded', async () => {
  await setOnline(await openManagerSettings({}), false);

  await pressButton(/Leave organisation/);

  expect(screen.getByRole('heading', { name: 'Leave organisation' })).toBeVisible();
  expect(screen.queryByLabelText('Password')).toBeNull();
});

test('a user without an organisation is not offered to leave', async () => {
  const device = createTestDevice();
  await renderApp(device, Object.assign(device.driver, { membership: null, organisation: null }));

  await pressButton('Settings');

  expect(screen.queryByText('Leave organisation')).toBeNull();
});
