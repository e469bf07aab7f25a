import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MINIMUM_TARGET_SIZE = 48;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** Rules about the HTML document and keyboard focus, which have no counterpart on a phone. */
const BROWSER_ONLY_RULES = [
  'aria-hidden-focus',
  'bypass',
  'document-title',
  'html-has-lang',
  'scrollable-region-focusable',
];

/** Resolves one line per violation of a role, label, contrast, target size or overflow rule. */
export async function auditScreen(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    // The default mode opens a second page per analysis, to merge the results of frames.
    .setLegacyMode()
    .analyze();
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    ),
    ...(await page.evaluate(findLayoutViolations, MINIMUM_TARGET_SIZE)),
  ];
}

/** Runs in the browser, so it cannot use the module's scope. */
function findLayoutViolations(minimumTargetSize: number): string[] {
  const ROUNDING_TOLERANCE = 1;
  const CONTROL_SELECTOR =
    'input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  const violations: string[] = [];

  function findElements(selector: string) {
    return [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  }

  function addViolation(rule: string, element: HTMLElement) {
    violations.push(`${rule}: "${element.ariaLabel ?? element.innerText}"`);
  }

  function isInHorizontalScrollView(element: HTMLElement | null): boolean {
    if (!element) return false;
    const { overflowX, overflowY } = getComputedStyle(element);
    const isScrollView = overflowX === 'auto' && overflowY === 'hidden';
    return isScrollView || isInHorizontalScrollView(element.parentElement);
  }

  for (const element of findElements(`[tabindex="0"]:not(${CONTROL_SELECTOR})`)) {
    if (getComputedStyle(element).cursor === 'pointer') addViolation('missing-role', element);
  }

  for (const control of findElements(CONTROL_SELECTOR)) {
    const { offsetWidth, offsetHeight } = control;
    if (Math.min(offsetWidth, offsetHeight) < minimumTargetSize)
      addViolation(`target-size ${offsetWidth}x${offsetHeight}`, control);
  }

  // React Native Web sets `dir` on each Text and TextInput.
  for (const element of findElements(`div[dir], h1[dir], ${CONTROL_SELECTOR}`)) {
    if (isInHorizontalScrollView(element)) continue;
    const { left, right } = element.getBoundingClientRect();
    const isOffScreen = left < -ROUNDING_TOLERANCE || right > innerWidth + ROUNDING_TOLERANCE;
    const canTruncate =
      element.matches('input') || getComputedStyle(element).textOverflow === 'ellipsis';
    const isClipped =
      !canTruncate && element.scrollWidth > element.clientWidth + ROUNDING_TOLERANCE;
    if (isOffScreen || isClipped) addViolation('horizontal-overflow', element);
  }
  return violations;
}

/**
 * Lists truncated texts and words that break across lines. They are warnings, because a long name
 * may do either. Runs in the browser.
 */
export function findTextWarnings(): string[] {
  const warnings = new Set<string>();

  function isBroken(node: Node, { index, 0: word }: RegExpExecArray) {
    const range = new Range();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
  }

  for (const element of document.querySelectorAll<HTMLElement>('div[dir], h1[dir]')) {
    if (!element.checkVisibility() || element.closest('[aria-hidden=true]')) continue;
    const { scrollWidth, clientWidth, scrollHeight, clientHeight } = element;
    const isOverflowing = scrollWidth > clientWidth || scrollHeight > clientHeight + 2;
    if (isOverflowing && getComputedStyle(element).textOverflow === 'ellipsis')
      warnings.add(`truncated "${element.innerText}"`);
    for (const node of element.childNodes) {
      for (const match of node.nodeValue?.matchAll(/\p{L}+/gu) ?? []) {
        if (isBroken(node, match)) warnings.add(`broken word "${match[0]}"`);
      }
    }
  }
  return [...warnings];
}
