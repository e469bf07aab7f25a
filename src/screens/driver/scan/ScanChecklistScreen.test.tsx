import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';
import { createChecklistLink } from '@/domain/checklistLink';
import { buildSnapshot } from '@/testing/fixtures';
import { pressButton, renderApp, setOnline, settleApp } from '@/testing/renderApp';
import { createTestDevice, type TestDevice } from '@/testing/testDevice';

jest.useFakeTimers();

const CHECKLIST_LINK = createChecklistLink(buildSnapshot().qrToken);
const NOT_FOUND_TEXT = 'This checklist was not found or was withdrawn.';

let device: TestDevice;
beforeEach(() => {
  device = createTestDevice();
});

async function openScanner() {
  await renderApp(device, device.driver);
  await pressButton('Scan checklist QR');
}

async function scanCodes(...contents: string[]) {
  await act(async () => contents.forEach((content) => device.camera.scan(content)));
  await settleApp();
}

test('a code seen on several frames is downloaded once', async () => {
  await openScanner();

  await scanCodes(CHECKLIST_LINK, CHECKLIST_LINK, CHECKLIST_LINK);

  expect(screen.getByText('3 questions · Version 1')).toBeVisible();
  expect(device.api.getCalls('getSnapshot')).toHaveLength(1);
});

test('refuses a code of another system', async () => {
  await openScanner();

  await scanCodes('https://example.com');

  expect(screen.getByText(NOT_FOUND_TEXT)).toBeVisible();
});

test('refuses a withdrawn checklist', async () => {
  device.api.refuseCalls('getSnapshot', new ApiError(410, 'checklist_withdrawn'));
  await openScanner();

  await scanCodes(CHECKLIST_LINK);

  expect(screen.getByText(NOT_FOUND_TEXT)).toBeVisible();
});

test('an offline scan can be retried without scanning again', async () => {
  await openScanner();
  await setOnline(device, false);
  await scanCodes(CHECKLIST_LINK);
  expect(screen.getByText('Connect to download.')).toBeVisible();

  await setOnline(device, true);
  await pressButton('Retry');

  expect(screen.getByText('Your checklists')).toBeVisible();
});

test('a denied permission offers the system settings', async () => {
  device.camera.setPermission('denied');
  await openScanner();

  await pressButton('Open settings');

  expect(device.camera.store.getState().openSettingsCount).toBe(1);
});
