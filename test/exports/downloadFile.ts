import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { pressButton } from '../support/browserTest';

export async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return readFileSync(await download.path());
}
