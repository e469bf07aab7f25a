import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { pressButtons } from '@/testing/driverSteps';
import { renderApp } from '@/testing/renderApp';
import { createTestDevice } from '@/testing/testDevice';

jest.useFakeTimers();
jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const privacyPolicyUrl = 'https://prelift.example.com/privacy';

function createDeviceWithPolicy() {
  const device = createTestDevice();
  Object.assign(device.services, { privacyPolicyUrl });
  return device;
}

beforeEach(() => jest.mocked(openURL).mockClear());

test('the policy opens before an account is created', async () => {
  await renderApp(createDeviceWithPolicy());

  await pressButtons('Create an account', 'Privacy policy');

  expect(openURL).toHaveBeenCalledWith(privacyPolicyUrl);
});

test('the policy opens from Settings', async () => {
  const device = createDeviceWithPolicy();
  await renderApp(device, device.driver);

  await pressButtons('Settings', 'Privacy policy');

  expect(openURL).toHaveBeenCalledWith(privacyPolicyUrl);
});

test('a build without a policy shows no link', async () => {
  const device = createTestDevice();
  await renderApp(device, device.driver);

  await pressButtons('Settings');

  expect(screen.queryByRole('button', { name: 'Privacy policy' })).toBeNull();
});
