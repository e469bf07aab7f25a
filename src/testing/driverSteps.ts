import { pressButton, renderApp, tapTag } from './renderApp';
import { createTestDevice, type TestDevice } from './testDevice';
import { TestRuntime } from './testRuntime';

/** Opens the driver's home with the checklist downloaded. `prepare` runs before the screens do. */
export async function openDriverHome(prepare?: (app: TestRuntime) => unknown) {
  const device = createTestDevice();
  const app = await TestRuntime.createSignedIn(device);
  await prepare?.(app);
  app.stopRuntime();
  await renderApp(device);
  return device;
}

export async function tapTruckFromHome(device: TestDevice) {
  await pressButton('Start check');
  await tapTag(device, device.truckModule);
}

export async function openCheckRunner() {
  return openDriverHome((app) => app.startCheck());
}

export async function pressButtons(...names: string[]) {
  for (const name of names) await pressButton(name);
}

export function submitCleanCheck() {
  return pressButtons('YES', 'NO', 'YES', 'Submit check');
}

export function addPhoto() {
  return pressButtons('Take photo', 'Use photo');
}
