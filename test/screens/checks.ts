import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { waitForPaint } from './sweep';

export const injectAxe = (page: Page) => page.evaluate(axe.source);

const runAxe = (page: Page, options: axe.RunOptions) =>
  page.evaluate(async (runOptions) => {
    const { violations } = await globalThis.axe.run({ ...runOptions, resultTypes: ['violations'] });
    return violations.map(({ id, nodes: [{ html, failureSummary }] }) => `${id}: ${failureSummary} ${html}`);
  }, options);

/** WCAG A and AA in the current theme, then contrast in the other, which stays on. Needs `injectAxe`. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  const violations = await runAxe(page, { runOnly: ['wcag2a', 'wcag2aa', 'wcag21aa'] });
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
  await waitForPaint(page);
  return [...violations, ...(await runAxe(page, { runOnly: ['color-contrast'] }))];
}

/** The text of each element that crosses a side of the viewport outside a horizontal scroller. */
export const findOverflowingText = (page: Page) =>
  page.evaluate(() => {
    function isInScroller(element: Element | null): boolean {
      if (!element) return false;
      const { overflowX, touchAction } = getComputedStyle(element);
      // `touch-action: none` marks a scroller that code moves, such as the mark sheet's header.
      return overflowX === 'auto' || touchAction === 'none' || isInScroller(element.parentElement);
    }
    return [...document.querySelectorAll('main *')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        return width > 0 && (left < -1 || right > innerWidth + 1) && !isInScroller(element);
      })
      .map((element) => element.textContent.slice(0, 60));
  });

/** The accessible names of the header buttons that cover part of the screen's title. */
export const findButtonsOverTitle = (page: Page) =>
  page
    .locator('main h1:visible')
    .first()
    .evaluate((title) => {
      const titleBox = title.getBoundingClientRect();
      return [...title.parentElement.querySelectorAll('button')]
        .filter((button) => {
          const { left, right } = button.getBoundingClientRect();
          return left < titleBox.right && right > titleBox.left;
        })
        .map((button) => button.ariaLabel);
    });
