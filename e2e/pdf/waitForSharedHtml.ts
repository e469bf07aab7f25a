import { expect } from '@playwright/test';

import type { Device } from '../support/device';

/** Resolves the HTML that the app hands to the phone's PDF renderer. */
export async function waitForSharedHtml(device: Device) {
  await expect.poll(() => device.getLastDocument()).toMatchObject({ action: 'sharePdf' });
  return (await device.getLastDocument())!.content;
}
