import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { ApiError } from '@/api/apiError';
import { openDriverHome } from '@/testing/driverSteps';
import { pressButton, settleApp } from '@/testing/renderApp';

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

test.each<[AppStateStatus, number]>([
  ['background', 1],
  ['inactive', 0],
])('returning from the %s state sends %d waiting results', async (previousState, expectedCount) => {
  const addListener = jest.mocked(AppState.addEventListener).mockClear();
  const { api } = await openDriverHome((app) => {
    app.device.api.refuseCalls('uploadSession', new ApiError(503, null));
    return app.passCheck();
  });
  delete api.handlers.uploadSession;

  for (const state of [previousState, 'active'] as const) {
    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener(state)));
  }
  await settleApp();

  expect(api.sessions.size).toBe(expectedCount);
});

test('crash reports carry the signed-in user’s ID', async () => {
  const { crashReporter, driver } = await openDriverHome();

  expect(crashReporter.setUserId).toHaveBeenLastCalledWith(driver.id);
});
