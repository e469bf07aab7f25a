import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';
import type { DefectMailSettings } from '@/api/schema';
import { submitForm, withholdResponse } from '@/testing/accountSteps';
import { openDriverHome, pressButtons } from '@/testing/driverSteps';
import { openManagerHome } from '@/testing/fleetSteps';
import { pressButton, pressControl, setOnline } from '@/testing/renderApp';

jest.useFakeTimers();

function openHomeWithUnsentResult() {
  return openDriverHome(async (app) => {
    app.device.api.refuseCalls('uploadSession', new ApiError(503, null));
    await app.passCheck();
  });
}

test('a changed name shows in Settings', async () => {
  await openDriverHome();
  await pressButtons('Settings', 'Change name');

  await submitForm({ 'Your name': ' Dana  Kowalska' }, 'Save');

  expect(screen.getByText('Dana Kowalska')).toBeVisible();
});

describe('password change', () => {
  async function changePassword() {
    await pressButtons('Settings', 'Change password');
    await submitForm(
      { 'Current password': 'old password', 'New password': 'new password' },
      'Save',
    );
  }

  test('returns to Settings, and unsent results upload with the new token', async () => {
    const { api, driver } = await openHomeWithUnsentResult();
    api.handlers.changePassword = async () => {
      delete api.handlers.uploadSession;
      api.userIdsByToken.clear();
      return api.issueToken(driver.id);
    };

    await changePassword();

    expect(screen.getByText('Everything is sent')).toBeVisible();
  });

  test('a wrong current password is refused', async () => {
    const { api } = await openDriverHome();
    api.refuseCalls('changePassword', new ApiError(422, 'password_incorrect', ['currentPassword']));

    await changePassword();

    expect(screen.getByText('This password is not correct.')).toBeVisible();
  });
});

describe('account deletion', () => {
  async function requestDeletion(answer = 'Delete for good') {
    await pressButtons('Settings', 'Delete account');
    await submitForm({ Password: 'any password' }, 'Delete account');
    await pressButton(answer);
  }

  test('signs out and deletes the token', async () => {
    const { api, tokenStorage } = await openDriverHome();
    api.handlers.deleteAccount = async () => undefined;

    await requestDeletion();

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
    expect(tokenStorage.tokens.size).toBe(0);
  });

  test('does not happen when the dialog is cancelled', async () => {
    const { api } = await openDriverHome();

    await requestDeletion('Cancel');

    expect(api.getCalls('deleteAccount')).toEqual([]);
  });

  test('does not happen while a result cannot be sent', async () => {
    const { api } = await openHomeWithUnsentResult();

    await requestDeletion();

    expect(screen.getByText(/1 result is not sent yet/)).toBeVisible();
    expect(api.getCalls('deleteAccount')).toEqual([]);
  });

  test('first ends and uploads an unused pass', async () => {
    const { api } = await openDriverHome((app) => app.passCheck());
    api.handlers.deleteAccount = async () => api.userIdsByToken.clear();

    await requestDeletion();

    expect([...api.sessions.values()]).toMatchObject([{ state: 'abandoned' }]);
  });

  test('is refused for the last manager', async () => {
    const { api } = await openManagerHome();
    api.refuseCalls('deleteAccount', new ApiError(409, 'last_manager'));

    await requestDeletion();

    expect(screen.getByText(/needs a fleet manager/)).toBeVisible();
  });
});

describe('defect mail', () => {
  async function openSettings(mailConfigured = true) {
    const settings: DefectMailSettings = { preference: 'lockouts', mailConfigured };
    const device = await openManagerHome({
      getDefectMailSettings: async () => settings,
      updateDefectMailSettings: async (update) => Object.assign(settings, update),
    });
    await pressButton('Settings');
    return device;
  }

  async function selectAllDefects() {
    await pressButton(/Defect emails/);
    await pressControl('radio', /All defects/);
  }

  test('a manager changes the preference', async () => {
    await openSettings();

    await selectAllDefects();

    expect(screen.getByText('All defects')).toBeVisible();
  });

  test('offline, the previous preference remains', async () => {
    await setOnline(await openSettings(), false);

    await selectAllDefects();

    expect(screen.getByText('Lock-outs only')).toBeVisible();
    expect(screen.getByText(/Prelift cannot be reached/)).toBeOnTheScreen();
  });

  test('a server without mail offers no preference', async () => {
    await openSettings(false);

    expect(screen.getByText(/Off until email is set up/)).toBeVisible();
  });

  test.each([
    ['Loading', withholdResponse],
    ['This did not load. Press to retry.', () => Promise.reject(new ApiError(500, null))],
  ])('before a response, the row shows "%s"', async (expected, getDefectMailSettings) => {
    await openManagerHome({ getDefectMailSettings });

    await pressButton('Settings');

    expect(screen.getByText(expected)).toBeVisible();
  });

  test('a driver has no manager settings', async () => {
    await openDriverHome();

    await pressButton('Settings');

    expect(screen.queryByText(/Defect emails|Organisation/)).toBeNull();
  });
});
