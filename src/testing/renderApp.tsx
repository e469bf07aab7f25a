import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { Account } from '@/api/schema';
import { App } from '@/App';
import { PRESS_GUARD_MS } from '@/components/shared/PressGuard';
import type { TapOptions } from '@dev/standIns/nfc/simulatedConnection';
import type { SimulatedTag } from '@dev/standIns/nfc/simulatedTag';

import type { TestDevice } from './testDevice';
import { TAP_DURATION_MS, TestRuntime } from './testRuntime';

// These helpers require Jest's fake timers.

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets requests finish, the screens that follow render, and their controls accept presses. */
export async function settleApp() {
  await advanceTime(1);
  await advanceTime(1);
  await advanceTime(PRESS_GUARD_MS);
}

/** Starts the whole app from the device's storage, after signing `account` in. */
export async function renderApp(device: TestDevice, account?: Account) {
  if (account) {
    const app = new TestRuntime(device);
    await app.restartApp();
    await app.signIn(account);
    app.stopRuntime();
  }
  // Transitions run on the native driver, so in Jest a screen that fades in would stay transparent.
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
  render(<App services={device.services} />);
  await settleApp();
}

export async function restartApp(device: TestDevice) {
  screen.unmount();
  await renderApp(device);
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

export async function tapTag(device: TestDevice, tag: SimulatedTag, faults?: TapOptions) {
  void device.nfcReader.tap(tag, faults);
  await advanceTime(TAP_DURATION_MS);
  await settleApp();
}

export async function setOnline(device: TestDevice, isOnline: boolean) {
  await act(async () => device.setOnline(isOnline));
  await settleApp();
}
