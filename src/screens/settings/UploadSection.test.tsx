import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';
import { openDriverHome, pressButtons } from '@/testing/driverSteps';
import { pressButton } from '@/testing/renderApp';

jest.useFakeTimers();

function openHomeAfterUploadError(error: ApiError) {
  return openDriverHome((app) => {
    app.device.api.refuseCalls('uploadSession', error);
    return app.passCheck();
  });
}

function openHomeAfterAuthorWasRevoked(nextUser: 'otherDriver' | 'manager') {
  return openDriverHome(async (app) => {
    app.device.api.userIdsByToken.clear();
    await app.passCheck();
    await app.signIn(app.device[nextUser]);
  });
}

test('Send now skips the retry delay', async () => {
  const { api } = await openHomeAfterUploadError(new ApiError(503, null));
  await pressButton('Settings');
  expect(screen.getByText('1 result is waiting')).toBeVisible();

  delete api.handlers.uploadSession;
  await pressButton('Send now');

  expect(screen.getByText('Everything is sent')).toBeVisible();
});

test('a refused result is listed and can be retried', async () => {
  const { api } = await openHomeAfterUploadError(new ApiError(409, 'session_conflict'));
  await pressButton('Settings');
  expect(screen.getByText('FL-07 · today, 06:00')).toBeVisible();

  delete api.handlers.uploadSession;
  await pressButton('Retry');

  expect(screen.getByText('Everything is sent')).toBeVisible();
});

test('a driver sees only the count of another driver’s results', async () => {
  await openHomeAfterAuthorWasRevoked('otherDriver');

  await pressButton('Settings');

  expect(screen.getByText('1 result from another user')).toBeVisible();
  expect(screen.queryByText(/Dana|FL-07/)).toBeNull();
});

test('a manager sends another driver’s results', async () => {
  const { api, driver } = await openHomeAfterAuthorWasRevoked('manager');

  await pressButtons('Settings', 'Send on their behalf');

  expect([...api.sessions.values()]).toMatchObject([{ driverId: driver.id }]);
});
