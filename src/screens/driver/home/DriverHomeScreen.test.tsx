import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';
import { openDriverHome } from '@/testing/driverSteps';
import { pressButton, setOnline, tapTag } from '@/testing/renderApp';
import type { TestRuntime } from '@/testing/testRuntime';
import { signOut } from '@/workflows/authentication';

jest.useFakeTimers();

async function passAndUnlock(app: TestRuntime) {
  await app.unlockTruck(await app.passCheck());
}

test('counts unsent results until they are sent', async () => {
  const device = await openDriverHome(async (app) => {
    app.device.setOnline(false);
    await app.passCheck();
    await app.passCheck();
  });
  expect(screen.getByText(/^2 results are waiting/)).toBeVisible();

  await setOnline(device, true);

  expect(screen.queryByText(/results are waiting/)).toBeNull();
});

test('keeps a withdrawn checklist until the phone is online', async () => {
  const device = await openDriverHome(({ device: { api, setOnline: setPhoneOnline } }) => {
    setPhoneOnline(false);
    api.refuseCalls('getSnapshot', new ApiError(410, 'checklist_withdrawn'));
  });
  expect(screen.getByText('Electric counterbalance')).toBeVisible();

  await setOnline(device, true);

  expect(screen.getByText(/^No checklist yet/)).toBeVisible();
});

test('does not show the previous driver’s check', async () => {
  await openDriverHome(async (app) => {
    await passAndUnlock(app);
    await signOut(app.runtime);
    await app.signIn(app.device.otherDriver);
  });

  expect(screen.queryByText(/FL-07/)).toBeNull();
});

describe('an unlocked truck', () => {
  test('can be locked', async () => {
    const device = await openDriverHome(passAndUnlock);

    await pressButton('Lock truck');
    await tapTag(device, device.truckModule);

    expect(device.truckModule.status).toBe('locked');
    expect(screen.queryByText('FL-07 is unlocked')).toBeNull();
  });

  test('can be dismissed', async () => {
    await openDriverHome(passAndUnlock);

    await pressButton('Dismiss');

    expect(screen.queryByText('FL-07 is unlocked')).toBeNull();
  });

  test('warns when another phone has locked it out', async () => {
    await openDriverHome(async (app) => {
      await passAndUnlock(app);
      app.device.truck.lockedOut = true;
    });

    expect(screen.getByText(/Park safely and lock the truck/)).toBeVisible();
  });
});
