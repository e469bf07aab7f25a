import path from 'node:path';

import type { Page, Request } from '@playwright/test';

import type { SignInRequest } from '@/api/schema';
import { ROOT_DIRECTORY } from '@dev/scripts/environment';

import { test as baseTest, expect } from './fixtures';
import { getDemoManager } from './loadDemoOrganisation';
import { auditScreen, findTextWarnings } from './screenAudit';
import { AppPage } from '../pages/appPage';

const LIST_LAYOUT_DELAY_MS = 200;

type CaptureFunction = (name: string, expectedText?: string | RegExp) => Promise<void>;

export interface ScreenshotOptions {
  /** The system text size, where 2 is 200%. */
  fontScale: number;
}

interface ScreenshotFixtures {
  /** A manager of the demo organisation, whose data all tests share and none may change. */
  demoManager: SignInRequest;
  /**
   * Once the screen has loaded and shows `expectedText`, writes screenshots/<project>/<name>.png
   * and audits the screen.
   */
  captureScreen: CaptureFunction;
  /** Like `captureScreen`, for a state in which a request is still pending. */
  capturePendingScreen: CaptureFunction;
}

function trackPendingRequests(page: Page) {
  const requests = new Set<Request>();
  page.on('request', (request) => requests.add(request));
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  page.on('framenavigated', () => requests.clear());
  return requests;
}

/** Skips images below the viewport, which the browser loads lazily. */
function waitForImages(page: Page) {
  return page.waitForFunction(() =>
    [...document.images]
      .filter((image) => image.checkVisibility() && image.getBoundingClientRect().top < innerHeight)
      .every((image) => image.complete),
  );
}

export const test = baseTest.extend<ScreenshotOptions & ScreenshotFixtures>({
  fontScale: [1, { option: true }],

  page: async ({ page, fontScale }, provide) => {
    await page.addInitScript((scale) => void (window.simulatedFontScale = scale), fontScale);
    await provide(page);
  },

  demoManager: ({ language }, provide) => provide(getDemoManager(language)),

  capturePendingScreen: ({ page, device, language }, provide, { project }) =>
    provide(async (name, expectedText) => {
      if (expectedText)
        await expect(new AppPage(device, language).getText(expectedText).first()).toBeVisible();
      await waitForImages(page);
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', project.name, `${name}.png`),
        animations: 'disabled',
      });
      expect.soft(await auditScreen(page), `violations on ${name}`).toEqual([]);
      for (const warning of await page.evaluate(findTextWarnings))
        console.warn(`${project.name}/${name}: ${warning}`);
    }),

  captureScreen: async ({ page, device, language, capturePendingScreen }, provide) => {
    const app = new AppPage(device, language);
    const pendingRequests = trackPendingRequests(page);
    await provide(async (name, expectedText) => {
      if (expectedText) await expect(app.getText(expectedText).first()).toBeVisible();
      await app.waitForContent();
      // A list measures its rows before it shows them and requests their photos.
      await page.waitForTimeout(LIST_LAYOUT_DELAY_MS);
      await expect.poll(() => pendingRequests.size).toBe(0);
      await capturePendingScreen(name);
    });
  },
});
