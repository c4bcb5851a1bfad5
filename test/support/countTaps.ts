import type { Page } from '@playwright/test';

/** Starts counting pointer presses on `page`. Returns a function that gets the count. */
export async function countTaps(page: Page): Promise<() => number> {
  let tapCount = 0;
  await page.exposeFunction('recordTap', () => tapCount++);
  await page.evaluate(() => addEventListener('pointerdown', () => globalThis.recordTap(), true));
  return () => tapCount;
}
