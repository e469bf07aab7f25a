import type { DemoLogin } from '@dev/demo/demoLogins';
import { getExportApiPort } from '@dev/simulator/apiPort';

/** A window with this name shows the app alone. Unlike the query string, it survives navigation. */
export const APP_WINDOW_NAME = 'prelift-app';

/** Dispatched on the parent window when `window.simulatedDevice` is set. */
export const DEVICE_READY_EVENT = 'prelift-device-ready';

export function getApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT ?? getExportApiPort(Number(location.port));
  return `http://${location.hostname}:${port}`;
}

/** Fills the visible sign-in form, as a password manager would. */
export function fillSignInForm(appDocument: Document, { email, password }: DemoLogin): void {
  for (const input of appDocument.querySelectorAll('input')) {
    const isPassword = input.autocomplete === 'current-password';
    if (!input.checkVisibility() || (input.type !== 'email' && !isPassword)) continue;
    // React ignores an input event after an assignment through its own `value` setter.
    Reflect.set(HTMLInputElement.prototype, 'value', isPassword ? password : email, input);
    input.dispatchEvent(new Event('input', { bubbles: true }));
  }
}
