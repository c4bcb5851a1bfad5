import { expect } from '@playwright/test';
import { test } from '../fees/feeBrowserTest';
import { createDebtor } from '../fees/support';
import { fillFields, getButton, getPrintedDocument, pressButton } from '../support/browserTest';
import { countTaps } from '../support/countTaps';

test('an online payment of 2000 on 5000 leaves it partial at 3000, with a receipt', async ({
  school,
  signInAs,
}) => {
  const { parent } = await createDebtor(school);
  const page = await signInAs(parent);
  const getTapCount = await countTaps(page);
  await pressButton(page, 'Fee due: ₹5,000');
  await pressButton(page, 'Pay');
  await fillFields(page, { Amount: '2000' });
  await pressButton(page, 'Continue to payment');
  await expect(getButton(page, 'Pay successfully')).toBeVisible();
  expect(getTapCount()).toBe(3);
  await pressButton(page, 'Pay successfully');

  await pressButton(page, 'Download receipt');
  await expect(getPrintedDocument(page)).toContainText(/Test School.*R-000001.*Tuition.*₹2,000.*₹3,000/s);

  await pressButton(page, 'Back to fees');
  await expect(getButton(page, /^Tuition, Partial, balance ₹3,000/)).toBeVisible();
});
