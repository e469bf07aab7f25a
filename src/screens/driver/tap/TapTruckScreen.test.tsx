import { act, screen } from '@testing-library/react-native';

import { createChecklistLink } from '@/domain/checklistLink';
import { LOCK_COMMAND } from '@/domain/truckProtocol';
import { openDriverHome, tapTruckFromHome } from '@/testing/driverSteps';
import { buildSnapshot, mirrorQuestion } from '@/testing/fixtures';
import { advanceTime, pressButton, renderApp, settleApp, tapTag } from '@/testing/renderApp';
import { createTestDevice, type TestDevice } from '@/testing/testDevice';
import { createBlankTag, createForeignTag, createPassiveTag } from '@dev/standIns/nfc/simulatedTag';

jest.useFakeTimers();

test.each([
  ['disabled', 'NFC is switched off'],
  ['unsupported', 'This phone has no NFC'],
] as const)('explains that NFC is %s', async (availability, expected) => {
  const { nfcReader } = await openDriverHome();
  nfcReader.setAvailability(availability);

  await pressButton('Start check');

  expect(screen.getByText(expected)).toBeVisible();
});

test.each([
  ['This module is blank', createBlankTag()],
  ['This is not a truck module', createForeignTag()],
  ['The truck is not responding', createPassiveTag({ kind: 'text', text: LOCK_COMMAND })],
])('says "%s" for such a tag', async (expected, tag) => {
  const device = await openDriverHome();

  await pressButton('Start check');
  await tapTag(device, tag);

  expect(screen.getByText(expected)).toBeVisible();
});

test.each<[string, (device: TestDevice) => unknown]>([
  ['Truck not registered', ({ api }) => (api.trucks = [])],
  ['This truck has no checklist', ({ truck }) => (truck.checklist = null)],
  ['This truck’s checklist was withdrawn', ({ truck }) => (truck.checklist!.status = 'withdrawn')],
  ['This truck is locked out', ({ truck }) => (truck.lockedOut = true)],
])('says "%s" as the server reports it at the tap', async (expected, applyChange) => {
  const device = await openDriverHome();
  applyChange(device);

  await tapTruckFromHome(device);

  expect(screen.getByText(expected)).toBeVisible();
});

test('stops waiting after a minute', async () => {
  await openDriverHome();
  await pressButton('Start check');

  await advanceTime(60_000);

  expect(screen.getByText('No truck found')).toBeVisible();
});

test('cancelling releases the reader', async () => {
  const { nfcReader } = await openDriverHome();
  await pressButton('Start check');

  await pressButton('Cancel');

  expect(nfcReader.isWaiting).toBe(false);
});

test('a truck unlocked by another session can be locked and checked', async () => {
  const device = await openDriverHome();
  device.truckModule.setStatus('unlocked');
  await tapTruckFromHome(device);
  expect(screen.getByText('Truck already unlocked by another session')).toBeVisible();

  await pressButton('Lock it and start a check');
  await tapTag(device, device.truckModule);

  expect(device.truckModule.status).toBe('locked');
  expect(screen.getByText('1 of 3')).toBeVisible();
});

test('the check uses a version published since the download', async () => {
  const device = await openDriverHome();
  device.api.snapshots = [buildSnapshot({ version: 2, questions: [mirrorQuestion] })];
  device.truck.checklist!.version = 2;

  await tapTruckFromHome(device);

  expect(screen.getByText('1 of 1')).toBeVisible();
});

describe('without the assigned checklist', () => {
  let device: TestDevice;
  beforeEach(async () => {
    device = createTestDevice();
    await renderApp(device, device.driver);
    await tapTruckFromHome(device);
  });

  test('a direct download starts the check', async () => {
    await pressButton('Download checklist');

    expect(screen.getByText('1 of 3')).toBeVisible();
  });

  test('a scan starts the check', async () => {
    await pressButton('Scan checklist QR');
    await act(async () => device.camera.scan(createChecklistLink(device.snapshot.qrToken)));
    await settleApp();

    expect(screen.getByText('1 of 3')).toBeVisible();
  });
});

test('going back while the check is being stored keeps the home screen', async () => {
  const device = await openDriverHome();
  const { keyValueStorage } = device;
  const setItem = keyValueStorage.setItem.bind(keyValueStorage);
  const writeDelayMs = 60_000;
  jest.spyOn(keyValueStorage, 'setItem').mockImplementation(async (key, value) => {
    if (key.includes(':session:'))
      await new Promise((resolve) => setTimeout(resolve, writeDelayMs));
    await setItem(key, value);
  });
  await tapTruckFromHome(device);

  await pressButton('Back');
  await advanceTime(writeDelayMs);

  expect(screen.getByRole('button', { name: 'Continue check' })).toBeVisible();
});
