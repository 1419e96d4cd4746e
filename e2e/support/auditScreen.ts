import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '../../src/theme';

/** The axe rules that also hold on a phone. The others are about HTML documents and keyboards. */
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
  'role-img-alt',
];

/** Returns one line for each accessibility or layout fault of the screen or its topmost sheet. */
export async function auditScreen(page: Page): Promise<string[]> {
  const rootSelector =
    (await page.getByRole('dialog').count()) > 0
      ? '[role="dialog"]:not(:has(~ [role="dialog"]))'
      : '#root';
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .include(rootSelector)
    .exclude('[aria-hidden="true"]')
    .withRules(AXE_RULES)
    .analyze();
  const axeFaults = violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, any }) =>
        `${id}: ${any[0]?.message ?? ''} ${html.replace(/ (class|style)="[^"]*"/g, '')}`,
    ),
  );
  return [
    ...axeFaults,
    ...(await page.locator(rootSelector).evaluate(findLayoutFaults, MIN_TOUCH_SIZE)),
  ];
}

/** Runs in the page. */
function findLayoutFaults(root: Element, minTouchSize: number): string[] {
  const listVisible = (selector: string) =>
    [...root.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  const describeElement = (element: HTMLElement) =>
    JSON.stringify(element.ariaLabel ?? element.innerText);

  const smallTargets = listVisible(
    '[role="button"], [role="radio"], [role="checkbox"], [role="tab"], [role="link"]',
  ).filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minTouchSize);
  const texts = listVisible('[dir="auto"]:not(input, textarea)');
  // A line limit shortens text on purpose, and sets `text-overflow`.
  const clippedTexts = texts.filter(
    (element) =>
      getComputedStyle(element).textOverflow !== 'ellipsis' &&
      element.scrollWidth > element.clientWidth + 1,
  );
  const offScreenTexts = texts.filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    if (left >= -1 && right <= innerWidth + 1) return false;
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      if (getComputedStyle(parent).overflowX === 'auto') return false;
    }
    return true;
  });
  const brokenWords = texts.flatMap((element) =>
    [...element.childNodes]
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .flatMap((node) =>
        [...node.textContent!.matchAll(/[a-z]{2,20}/gi)].filter(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
        }),
      ),
  );
  return [
    ...brokenWords.map(([word]) => `word split across lines: ${word}`),
    ...smallTargets.map(
      (element) => `target under ${minTouchSize} pt: ${describeElement(element)}`,
    ),
    ...clippedTexts.map((element) => `clipped text: ${describeElement(element)}`),
    ...offScreenTexts.map((element) => `text off the screen: ${describeElement(element)}`),
  ];
}
