import type { Page } from '@playwright/test';

/** Counts in the browser, so that no page object can hide a press. */
export function startPressCounter(page: Page) {
  return page.evaluateHandle(() => {
    const counter = { pressCount: 0 };
    window.addEventListener('pointerdown', () => (counter.pressCount += 1), { capture: true });
    return counter;
  });
}
