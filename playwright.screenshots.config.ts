import { defineConfig, type PlaywrightTestOptions, type Project } from '@playwright/test';

import type { ScreenshotOptions } from './e2e/support/screenshotFixtures';
import baseConfig from './playwright.config';

const PROFILES = (process.env.SCREENSHOT_PROFILES ?? 'en-390,de-320').split(',');
const PROFILE_PATTERN = /^(en|de|fr|es|pl|tr)-(320|390)(?:-(\d{3}))?$/;

/** `profile` is a language, a screen width, and optionally a text size in percent: "de-390-200". */
function createProject(profile: string): Project<PlaywrightTestOptions & ScreenshotOptions> {
  const [, language, width, textSize = '100'] = PROFILE_PATTERN.exec(profile) ?? [];
  if (!language)
    throw new Error(`SCREENSHOT_PROFILES: "${profile}" does not match ${PROFILE_PATTERN}.`);
  return {
    name: profile,
    // The long texts exist only in German.
    testIgnore: language === 'de' ? [] : 'longTexts.screenshots.ts',
    use: {
      viewport: width === '320' ? { width: 320, height: 568 } : { width: 390, height: 844 },
      locale: language === 'en' ? 'en-GB' : language,
      fontScale: Number(textSize) / 100,
    },
  };
}

export default defineConfig<ScreenshotOptions>({
  ...baseConfig,
  testDir: 'e2e/screenshots',
  testMatch: '*.screenshots.ts',
  globalSetup: './e2e/support/loadDemoOrganisation.ts',
  workers: 4,
  timeout: 180_000,
  projects: PROFILES.map(createProject),
});
