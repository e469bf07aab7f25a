import { screen } from '@testing-library/react-native';

import { openDriverHome } from '@/testing/driverSteps';
import { pressButton } from '@/testing/renderApp';

jest.useFakeTimers();

test('unreadable storage is reported, and a restart recovers', async () => {
  const { crashReporter } = await openDriverHome(({ device }) => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    device.keyValueStorage.failures.failNext('multiGet');
  });
  expect(crashReporter.recordError).toHaveBeenCalledTimes(1);

  await pressButton('Restart');

  expect(screen.getByText('Your checklists')).toBeVisible();
});

test('crash reports carry the signed-in user’s ID', async () => {
  const { crashReporter, driver } = await openDriverHome();

  expect(crashReporter.setUserId).toHaveBeenLastCalledWith(driver.id);
});
