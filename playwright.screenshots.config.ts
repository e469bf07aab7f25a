import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'e2e/screenshots',
  testMatch: '*.screenshots.ts',
  globalSetup: './e2e/support/loadDemoOrganisation.ts',
  workers: 4,
  timeout: 180_000,
  projects: [
    {
      name: 'en-390',
      testIgnore: 'longTexts.screenshots.ts',
      use: { viewport: { width: 390, height: 844 }, locale: 'en-GB' },
    },
    { name: 'de-320', use: { viewport: { width: 320, height: 568 }, locale: 'de-DE' } },
  ],
});
