import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ApiError } from '@/api/apiError';
import { createChecklistLink } from '@/domain/checklistLink';
import { buildSnapshot } from '@/testing/fixtures';
import { enterText, pressButton, renderApp, restartApp, settleApp } from '@/testing/renderApp';
import { createTestDevice, type TestDevice } from '@/testing/testDevice';

/** expo-linking's native module keeps the latest link until it is cleared. */
let mockLatestUrl: string | null;
jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  getLinkingURL: () => mockLatestUrl,
  clearInitialURL: () => (mockLatestUrl = null),
}));

jest.useFakeTimers();

const CHECKLIST_LINK = createChecklistLink(buildSnapshot().qrToken);
const CHECKLIST_SUMMARY = '3 questions · Version 1';
const NOT_FOUND_TEXT = 'This checklist was not found or was withdrawn.';

const addListener = jest.mocked(Linking.addEventListener);

let device: TestDevice;
beforeEach(() => {
  device = createTestDevice();
  mockLatestUrl = null;
  addListener.mockClear();
});

async function openLink(url: string) {
  mockLatestUrl = url;
  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener({ url })));
  await settleApp();
}

test('a link opened before sign-in is downloaded after it', async () => {
  mockLatestUrl = CHECKLIST_LINK;
  await renderApp(device);

  await enterText('Email', device.driver.email);
  await enterText('Password', 'any password');
  await pressButton('Sign in');
  await settleApp();

  expect(screen.getByText(CHECKLIST_SUMMARY)).toBeVisible();
});

test('a link opened while the app runs is downloaded', async () => {
  await renderApp(device, device.driver);

  await openLink(CHECKLIST_LINK);

  expect(screen.getByText(CHECKLIST_SUMMARY)).toBeVisible();
});

test('a link opened over the scanner is downloaded', async () => {
  await renderApp(device, device.driver);
  await pressButton('Scan checklist QR');

  await openLink(CHECKLIST_LINK);

  expect(device.api.getCalls('getSnapshot')).toHaveLength(1);
});

test('the same link can be opened a second time', async () => {
  await renderApp(device, device.driver);
  await openLink(CHECKLIST_LINK);

  await openLink(CHECKLIST_LINK);

  expect(device.api.getCalls('getSnapshot')).toHaveLength(2);
});

test('a link that names no checklist is ignored', async () => {
  await renderApp(device, device.driver);

  await openLink('prelift://settings');

  expect(screen.getByRole('button', { name: 'Scan checklist QR' })).toBeVisible();
});

test('a handled link is not opened again when the app remounts', async () => {
  mockLatestUrl = CHECKLIST_LINK;
  device.api.refuseCalls('getSnapshot', new ApiError(410, 'checklist_withdrawn'));
  await renderApp(device, device.driver);
  await settleApp();
  expect(screen.getByText(NOT_FOUND_TEXT)).toBeVisible();

  await restartApp(device);
  await settleApp();

  expect(screen.queryByText(NOT_FOUND_TEXT)).toBeNull();
});
