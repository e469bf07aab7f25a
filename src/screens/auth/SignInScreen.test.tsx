import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';
import { openSignIn, submitForm, submitSignIn, withholdResponse } from '@/testing/accountSteps';
import { pressButtons } from '@/testing/driverSteps';
import { enterText, pressButton, restartApp, setOnline } from '@/testing/renderApp';

jest.useFakeTimers();

describe('sign-in', () => {
  test('wrong credentials are refused and the input is kept', async () => {
    await openSignIn();

    await submitSignIn({ email: 'nobody@example.com' });

    expect(screen.getByText('The email or password is not correct.')).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('nobody@example.com');
  });

  test('offline, it asks for a connection', async () => {
    const device = await openSignIn();
    await setOnline(device, false);

    await submitSignIn(device.driver);

    expect(screen.getByText(/Prelift cannot be reached/)).toBeVisible();
  });

  test('a user signed out by a 401 is told why', async () => {
    const device = await openSignIn();
    await submitSignIn(device.driver);

    device.api.userIdsByToken.clear();
    await restartApp(device);

    expect(screen.getByText('You were signed out')).toBeVisible();
  });

  test('a requested sign-out shows no notice', async () => {
    await submitSignIn((await openSignIn()).driver);

    await pressButtons('Settings', 'Sign out', 'Sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
    expect(screen.queryByText('You were signed out')).toBeNull();
  });
});

describe('sign-up', () => {
  const values = { 'Your name': 'Robin', Email: 'robin@example.com', Password: 'long enough' };

  test('an invalid field prevents the request', async () => {
    const { api } = await openSignIn();
    await pressButton('Create an account');

    await submitForm({ ...values, 'Your name': ' ' }, 'Create account');

    expect(screen.getByText('Enter your name.')).toBeVisible();
    expect(api.getCalls('signUp')).toEqual([]);
  });

  test('a registered email is refused', async () => {
    const { api } = await openSignIn();
    api.refuseCalls('signUp', new ApiError(409, 'email_taken', ['email']));
    await pressButton('Create an account');

    await submitForm(values, 'Create account');

    expect(screen.getByText('There is already an account with this email.')).toBeVisible();
  });

  test('leaving with input asks first', async () => {
    await openSignIn();
    await pressButton('Create an account');

    await submitForm(values, 'Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

describe('password reset', () => {
  const getAuthOptions = async () => ({ mailConfigured: true });
  const values = { Code: 'acde 3467', 'New password': 'long enough' };

  test('a mailed code sets the password and signs in', async () => {
    const { api, driver } = await openSignIn({
      getAuthOptions,
      requestResetCode: async () => undefined,
    });
    api.handlers.resetPassword = async () => api.issueToken(driver.id);
    await enterText('Email', driver.email);
    await pressButtons('Forgot password?', 'Email me a code');

    await submitForm(values, 'Save and sign in');

    expect(api.getCalls('resetPassword')).toMatchObject([
      { parameters: [{ email: driver.email, code: 'ACDE3467', newPassword: 'long enough' }] },
    ]);
    expect(screen.getByRole('button', { name: 'Start check' })).toBeVisible();
  });

  test('too many mail requests are refused', async () => {
    const { api, driver } = await openSignIn({ getAuthOptions });
    api.refuseCalls('requestResetCode', new ApiError(429, 'rate_limited'));
    await pressButton('Forgot password?');

    await submitForm({ Email: driver.email }, 'Email me a code');

    expect(screen.getByText(/Too many attempts/)).toBeVisible();
  });

  test('without mail, it points to the manager', async () => {
    await openSignIn({ getAuthOptions: async () => ({ mailConfigured: false }) });

    await pressButton('Forgot password?');

    expect(screen.getByText('Ask your fleet manager')).toBeVisible();
  });

  test('a code can be entered while the options load', async () => {
    await openSignIn({ getAuthOptions: withholdResponse });
    await pressButton('Forgot password?');
    expect(screen.getByLabelText('Loading')).toBeVisible();

    await pressButton('I have a code');

    expect(screen.getByLabelText('Code')).toBeVisible();
  });

  test('offline, it asks for a connection', async () => {
    await setOnline(await openSignIn(), false);

    await pressButton('Forgot password?');

    expect(screen.getByText('No connection')).toBeVisible();
  });

  test('a wrong code is refused', async () => {
    const { api, driver } = await openSignIn({ getAuthOptions });
    api.refuseCalls('resetPassword', new ApiError(422, 'reset_code_invalid', ['code']));
    await pressButtons('Forgot password?', 'I have a code');

    await submitForm({ ...values, Email: driver.email }, 'Save and sign in');

    expect(screen.getByText(/does not match the email/)).toBeVisible();
  });
});
