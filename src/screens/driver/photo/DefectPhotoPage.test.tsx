import { screen } from '@testing-library/react-native';

import { addPhoto, openCheckRunner, pressButtons } from '@/testing/driverSteps';
import { advanceTime, enterText, pressButton, restartApp } from '@/testing/renderApp';
import type { TestDevice } from '@/testing/testDevice';

jest.useFakeTimers();

async function openCamera(prepare?: (device: TestDevice) => void) {
  const device = await openCheckRunner();
  prepare?.(device);
  await pressButtons('YES', 'YES');
  return device;
}

test('Next stays disabled until a photo is confirmed', async () => {
  await openCamera();

  await pressButtons('Take photo', 'Retake');
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  await addPhoto();

  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
});

test('deletes the full-size capture of a retaken and of a confirmed photo', async () => {
  const { camera } = await openCamera();

  await pressButtons('Take photo', 'Retake');
  await addPhoto();

  expect(camera.store.getState().discardCount).toBe(2);
});

test('switches the torch on', async () => {
  await openCamera();

  await pressButton('Switch torch on');

  expect(screen.getByTestId('camera-torch')).toBeOnTheScreen();
});

test('the shutter goes away after five photos', async () => {
  await openCamera();

  for (let count = 0; count < 5; count += 1) await addPhoto();

  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

test('a confirmed photo can be deleted', async () => {
  const { photoFiles } = await openCamera();
  await addPhoto();

  await pressButtons('Photo 1 of 1', 'Delete photo', 'Delete photo');

  expect(photoFiles.photoUris.size).toBe(0);
});

test('an app killed with the camera open resumes with its photos and note', async () => {
  const device = await openCamera();
  await addPhoto();
  await enterText('Note (optional)', 'Front left');
  await advanceTime(1000);

  await restartApp(device);

  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Front left');
});

test('a photo that cannot be stored stays on screen for another try', async () => {
  await openCamera(({ photoFiles }) => photoFiles.failures.failNext('savePhoto'));

  await addPhoto();
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  await pressButton('Use photo');

  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
});

test('a working camera offers no report without a photo', async () => {
  await openCamera();

  expect(screen.queryByRole('button', { name: 'Report without a photo' })).toBeNull();
});

test.each<[string, (device: TestDevice) => void]>([
  ['a denied permission', ({ camera }) => camera.setPermission('denied')],
  ['a failing camera', ({ camera }) => camera.setFailing(true)],
])('with %s, a mandatory defect without a photo fails the check', async (_name, prepare) => {
  await openCamera(prepare);

  await pressButtons('Report without a photo', 'Report without a photo', 'YES', 'Submit check');

  expect(screen.getByText('A required photo is missing')).toBeVisible();
});
