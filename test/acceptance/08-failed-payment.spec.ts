import { expect } from '@playwright/test';
import { test } from '../fees/feeBrowserTest';
import { createDebtor } from '../fees/support';
import { getButton, getVisibleText, pressButton } from '../support/browserTest';

test('a gateway failure leaves the invoice unpaid and the payment marked failed', async ({
  school,
  signInAs,
}) => {
  const { client } = await createDebtor(school);
  const page = await signInAs(client, 'fees');
  await pressButton(page, 'Pay');
  await pressButton(page, 'Continue to payment');
  await pressButton(page, 'Fail the payment');
  await expect(getVisibleText(page, 'Payment failed')).toBeVisible();

  await pressButton(page, 'Back to fees');
  await pressButton(page, /^Tuition, Unpaid, balance ₹5,000/);
  await expect(getButton(page, /^Online, .*₹5,000, Failed$/)).toBeVisible();
});
