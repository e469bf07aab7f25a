import path from 'node:path';

import { DEMO_DRIVER, DEMO_MANAGER } from '@dev/demo/demoLogins';
import { ROOT_DIRECTORY } from '@dev/scripts/environment';
import { type ApiUser, getData, signIn } from '@dev/seeding/apiUser';

import { test as baseTest } from './fixtures';
import { API_URL } from './settings';

interface ScreenshotFixtures {
  /** The demo organisation's logins, set to the project's language. All tests share its data. */
  demo: { manager: ApiUser; driver: ApiUser };
  /** Writes screenshots/<project>/<name>.png. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = baseTest.extend<ScreenshotFixtures>({
  demo: async ({ language }, provide) => {
    const [manager, driver] = await Promise.all([
      signIn(API_URL, DEMO_MANAGER),
      signIn(API_URL, DEMO_DRIVER),
    ]);
    for (const { api } of [manager, driver])
      await getData(api.PATCH('/me', { body: { language } }));
    await provide({ manager, driver });
  },

  captureScreen: ({ page }, provide, { project }) =>
    provide(async (name) => {
      await page.waitForFunction(() =>
        [...document.images].every((image) => image.complete || !image.checkVisibility()),
      );
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', project.name, `${name}.png`),
        animations: 'disabled',
      });
    }),
});
