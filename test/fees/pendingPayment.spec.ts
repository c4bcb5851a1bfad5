import { checkoutDurationMs } from '@chalkline/domain/fees/rules';
import { expect } from '@playwright/test';
import { getButton, getVisibleText } from '../support/browserTest';
import { test } from './feeBrowserTest';
import { createDebtor } from './support';

test('the office can resolve a pending payment only after its checkout expires', async ({
  gateway,
  server,
  school,
  signInAs,
}) => {
  const { id } = await (await createDebtor(school)).payOnline(2000);
  const page = await signInAs(school.admin, `fees/payments/${id}`);
  await expect(getVisibleText(page, 'Waiting for the bank')).toBeVisible();
  await expect(getButton(page, 'Mark as resolved')).toBeHidden();

  // A gateway that answers would let the re-check job fail the expired payment.
  gateway.setAvailable(false);
  server.clock.advanceBy(checkoutDurationMs + 2 * 60_000);
  await server.timer.runAll();
  await page.reload();

  await expect(getButton(page, 'Mark as resolved')).toBeVisible();
});
