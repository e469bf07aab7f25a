import { test as baseTest, type BrowserContext, expect } from '@playwright/test';

import type { Language } from '@/api/schema';

import { createDevice, type Device } from './device';
import { SECOND_APP_URL } from './settings';
import { TestOrganisation } from './testOrganisation';

interface Fixtures {
  /** The language of the browser's locale. */
  language: Language;
  organisation: TestOrganisation;
  /** The phone in `page`, with the app open. */
  device: Device;
  /** Opens another phone, with its own storage and truck modules, on the second server process. */
  openDevice: () => Promise<Device>;
  secondDevice: Device;
  /** Uncaught errors and reported crashes. The test fails unless this is empty at its end. */
  pageErrors: Error[];
}

function collectErrors(context: BrowserContext, errors: Error[]) {
  context.on('weberror', (webError) => errors.push(webError.error()));
}

export const test = baseTest.extend<Fixtures>({
  language: ({ locale }, provide) => provide(new Intl.Locale(locale ?? 'en').language as Language),

  organisation: async ({ language }, provide) => provide(await TestOrganisation.create(language)),

  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      collectErrors(context, errors);
      await provide(errors);
      expect(errors, 'page errors').toEqual([]);
    },
    { auto: true },
  ],

  device: async ({ page }, provide) => {
    const device = createDevice(page);
    await device.openApp();
    await provide(device);
  },

  openDevice: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext({ baseURL: SECOND_APP_URL });
      contexts.push(context);
      collectErrors(context, pageErrors);
      const device = createDevice(await context.newPage());
      await device.openApp();
      return device;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  secondDevice: async ({ openDevice }, provide) => provide(await openDevice()),
});

export { expect };
