import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/scripts/chromium';
import { APP_PORT, APP_URL, SECOND_API_URL } from './e2e/support/settings';

const EMPTY_DATABASE_SPEC = 'firstUnlock.spec.ts';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  outputDir: `test-results/${APP_PORT}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'empty-database', testMatch: EMPTY_DATABASE_SPEC },
    {
      name: 'features',
      testIgnore: EMPTY_DATABASE_SPEC,
      // `npm run test:e2e` sets this. A fixed dependency would also run before every single spec.
      dependencies: process.env.E2E_FULL_RUN === '1' ? ['empty-database'] : [],
    },
  ],
  webServer: [
    {
      name: 'API',
      command: 'npx tsx e2e/support/serveApi.ts',
      url: `${SECOND_API_URL}/health`,
      timeout: 180_000,
    },
    { name: 'App', command: 'npx tsx e2e/support/serveApp.ts', url: APP_URL, timeout: 600_000 },
  ],
});
