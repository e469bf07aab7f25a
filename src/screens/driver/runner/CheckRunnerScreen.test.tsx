import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { addPhoto, openCheckRunner, openDriverHome, pressButtons } from '@/testing/driverSteps';
import { buildSnapshot, MINUTE_MS, mirrorQuestion } from '@/testing/fixtures';
import { advanceTime, pressButton, restartApp, settleApp } from '@/testing/renderApp';
import { changeLanguage } from '@/workflows/authentication';

jest.useFakeTimers();

test('only an optional question can be skipped', async () => {
  await openCheckRunner();
  expect(screen.getByText('Mandatory')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Skip' })).toBeNull();

  await pressButtons('YES', 'NO', 'Skip');

  expect(screen.getByText('Skipped')).toBeVisible();
});

test('a double tap answers one question', async () => {
  await openCheckRunner();

  fireEvent.press(screen.getByRole('button', { name: 'YES' }));
  await advanceTime(150);
  await pressButton('YES');

  expect(screen.getByRole('heading', { name: 'Can you see cuts in the tyres?' })).toBeVisible();
});

test('the review page opens a question with its given answer', async () => {
  await openCheckRunner();
  await pressButtons('YES', 'NO', 'YES');

  await pressButton(/Can you see cuts/);

  expect(screen.getByText('Your answer: No')).toBeVisible();
});

test('changing a photo answer to OK asks before it deletes the photos', async () => {
  const { photoFiles } = await openCheckRunner();
  await pressButtons('YES', 'YES');
  await addPhoto();

  await pressButtons('Back', 'NO');
  expect(photoFiles.photoUris.size).toBe(1);
  await pressButton('Change answer');

  expect(photoFiles.photoUris.size).toBe(0);
});

test('a double tap does not confirm the dialog that it opens', async () => {
  const { photoFiles } = await openCheckRunner();
  await pressButtons('YES', 'YES');
  await addPhoto();
  await pressButton('Back');

  fireEvent.press(screen.getByRole('button', { name: 'NO' }));
  await advanceTime(150);
  await pressButton('Change answer');

  expect(photoFiles.photoUris.size).toBe(1);
});

test('Back opens the previous question with its given answer', async () => {
  await openCheckRunner();

  await pressButtons('YES', 'Back');

  expect(screen.getByText('Your answer: Yes')).toBeVisible();
});

if (Platform.OS === 'android') {
  test('the system back button asks before leaving the check', async () => {
    await openCheckRunner();

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByText('Leave this check?')).toBeVisible();
  });
}

test('a restart resumes at the same question', async () => {
  const device = await openCheckRunner();
  await pressButton('YES');

  await restartApp(device);

  expect(screen.getByText('2 of 3')).toBeVisible();
});

test('a running check keeps its version when a newer one is downloaded', async () => {
  const device = await openCheckRunner();
  await pressButton('YES');
  device.api.snapshots = [buildSnapshot({ version: 2, questions: [mirrorQuestion] })];

  await restartApp(device);
  await restartApp(device);

  expect(screen.getByText('2 of 3')).toBeVisible();
});

test('leaving asks first, and then uploads the check as abandoned', async () => {
  const { api } = await openCheckRunner();

  await pressButton('Leave check');
  expect(screen.getByText('Leave this check?')).toBeVisible();
  await pressButton('Leave check');

  expect(screen.getByText('Abandoned')).toBeVisible();
  expect([...api.sessions.values()]).toMatchObject([{ state: 'abandoned' }]);
});

test('a check left for 30 minutes expires', async () => {
  const { clock } = await openCheckRunner();

  clock.advanceTime(31 * MINUTE_MS);
  await advanceTime(1000);
  await settleApp();

  expect(screen.getByText('Check expired, start again.')).toBeVisible();
});

test('an answer that cannot be stored is reported and does not move on', async () => {
  const { keyValueStorage } = await openCheckRunner();
  keyValueStorage.failures.failAlways('setItem');

  await pressButton('YES');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByText('1 of 3')).toBeVisible();
});

test('marks a question that lacks the driver’s language', async () => {
  await openDriverHome(async (app) => {
    await changeLanguage(app.runtime, 'de');
    await app.startCheck();
  });

  await pressButton('JA');

  expect(screen.getByText('Nicht übersetzt · English')).toBeVisible();
});
