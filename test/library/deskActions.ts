import type { Page } from '@playwright/test';
import { getField } from '../support/browserTest';

/** Types each code and Enter without waiting in between, as a USB scanner does. */
export async function scanCodes(page: Page, ...codes: string[]) {
  await getField(page, 'Barcode or borrower').waitFor();
  for (const code of codes) await page.keyboard.type(`${code}\n`);
}
