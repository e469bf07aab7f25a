import { act, screen } from '@testing-library/react-native';

import { showToast } from '@/components/shared/toast';
import {
  addPhoto,
  openCheckRunner,
  openDriverHome,
  pressButtons,
  submitCleanCheck,
} from '@/testing/driverSteps';
import { MINUTE_MS } from '@/testing/fixtures';
import {
  advanceTime,
  enterText,
  pressButton,
  restartApp,
  setOnline,
  tapTag,
} from '@/testing/renderApp';

jest.useFakeTimers();

async function openPassedResult() {
  const device = await openCheckRunner();
  await submitCleanCheck();
  return device;
}

test('a result hides an earlier toast', async () => {
  await openCheckRunner();
  await pressButtons('YES', 'NO', 'YES');
  act(() => showToast('The checklist is ready.'));
  expect(screen.getByText('The checklist is ready.')).toBeOnTheScreen();

  await pressButton('Submit check');

  expect(screen.queryByText('The checklist is ready.')).toBeNull();
});

describe('after a pass', () => {
  test('counts down the time left to unlock', async () => {
    const device = await openPassedResult();

    device.clock.advanceTime(18_000);
    await advanceTime(1000);

    expect(screen.getByRole('heading', { name: 'Check passed' })).toBeVisible();
    expect(screen.getByText('9:42')).toBeVisible();
  });

  test('asks for the tap, and reports the unlock once the truck confirms it', async () => {
    const device = await openPassedResult();

    await pressButton('Unlock truck');
    expect(screen.getByText('Tap FL-07 now')).toBeVisible();
    await tapTag(device, device.truckModule);

    expect(screen.getByText('Truck unlocked')).toBeVisible();
  });

  test('cancelling the tap releases the reader', async () => {
    const device = await openPassedResult();

    await pressButtons('Unlock truck', 'Cancel');

    expect(device.nfcReader.isWaiting).toBe(false);
    expect(screen.getByRole('button', { name: 'Unlock truck' })).toBeEnabled();
  });

  test('a lost connection asks for another tap, which confirms the unlock', async () => {
    const device = await openPassedResult();
    await pressButton('Unlock truck');

    await tapTag(device, device.truckModule, { connectionLoss: 'during_polling' });
    expect(screen.getByText('Unlock not confirmed')).toBeVisible();
    await pressButton('Tap again');
    await tapTag(device, device.truckModule);

    expect(screen.getByText('Truck unlocked')).toBeVisible();
  });

  test('names a tap on another truck', async () => {
    const device = await openPassedResult();

    await pressButton('Unlock truck');
    await tapTag(device, device.otherTruckModule);

    expect(screen.getByText('This is a different truck')).toBeVisible();
  });

  test('an expired pass offers a new check in place of the unlock', async () => {
    const device = await openPassedResult();

    device.clock.advanceTime(11 * MINUTE_MS);
    await advanceTime(1000);

    expect(screen.getByText('Check expired, start again.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Unlock truck' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Start a new check' })).toBeVisible();
  });

  test('says how old the truck status is when the server is unreachable', async () => {
    const device = await openPassedResult();
    await setOnline(device, false);

    await pressButton('Unlock truck');

    expect(screen.getByText('No connection. Truck status as of today, 06:00.')).toBeVisible();
  });

  test('refuses a truck that was deleted meanwhile', async () => {
    const device = await openPassedResult();
    device.api.trucks = [];

    await pressButton('Unlock truck');

    expect(screen.getByText('Truck no longer registered')).toBeVisible();
  });
});

describe('after a pass on a locked-out truck', () => {
  async function openLockedOutResult() {
    const device = await openDriverHome((app) => {
      app.device.truck.lockedOut = true;
      return app.startCheck();
    });
    await submitCleanCheck();
    return device;
  }

  test('offers no unlock', async () => {
    await openLockedOutResult();

    expect(screen.getByText('Truck locked until defect resolved')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Unlock truck' })).toBeNull();
  });

  test('offers the unlock once the server reports the release', async () => {
    const device = await openLockedOutResult();
    device.truck.lockedOut = false;

    await pressButton('Check its status again');

    expect(screen.getByRole('button', { name: 'Unlock truck' })).toBeVisible();
  });
});

describe('after a shutdown', () => {
  test('lists the failed question with its photo', async () => {
    await openCheckRunner();

    await pressButtons('NO', 'Add photo');
    await addPhoto();
    await pressButton('Done');

    expect(screen.getByText('Does the brake pedal feel firm?')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  });

  test('claims the lock only after the truck has confirmed it', async () => {
    const device = await openCheckRunner();

    await pressButton('NO');
    expect(screen.getByText('Take the key out.')).toBeVisible();
    expect(screen.queryByText('The truck confirmed the lock')).toBeNull();
    await tapTag(device, device.truckModule);

    expect(screen.getByText('The truck confirmed the lock')).toBeVisible();
  });

  test('claims the notification only after the server has responded', async () => {
    const device = await openCheckRunner();
    await setOnline(device, false);

    await pressButton('NO');
    expect(screen.getByText('Tell your fleet manager in person.')).toBeVisible();
    expect(screen.queryByText('Your fleet manager has been notified')).toBeNull();
    await setOnline(device, true);

    expect(screen.getByText('Your fleet manager has been notified')).toBeVisible();
  });

  test('a photo and note added afterwards reach the server', async () => {
    const device = await openCheckRunner();

    await pressButtons('NO', 'Add photo');
    await addPhoto();
    await enterText('Note (optional)', 'Pedal sinks to the floor');
    await pressButton('Done');

    const [upload] = device.api.sessions.values();
    expect(upload?.photos).toMatchObject([{ note: 'Pedal sinks to the floor' }]);
    expect(device.api.photoIds.size).toBe(1);
  });

  test('the pending lock can be completed from home after a restart', async () => {
    const device = await openCheckRunner();
    await pressButton('NO');
    device.truck.lockedOut = true;

    await restartApp(device);
    await pressButton(/Last check/);
    await pressButton('Lock truck');
    await tapTag(device, device.truckModule);

    expect(screen.getByText('The truck confirmed the lock')).toBeVisible();
  });
});
