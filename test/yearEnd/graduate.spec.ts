import { createPayment } from '@chalkline/domain/fees/payments';
import { beginYear } from '@chalkline/domain/yearEnd/yearEnd';
import { expect } from '@playwright/test';
import { test } from '../fees/feeBrowserTest';
import { createDebtor } from '../fees/support';
import { getActiveView, getButton, getVisibleText, openTab, pressButton } from '../support/browserTest';
import { decideSection } from './fixtures';

test('a parent who is signed in through graduation sees the change and can still pay', async ({
  school,
  signInAs,
}) => {
  const student = await createDebtor(school);
  await decideSection(school, [student], ['graduate']);
  const page = await signInAs(student.parent, 'profile');
  await expect(getActiveView(page)).toContainText('Class 5 A');

  await school.admin.call(beginYear, { year: 2027 });
  await openTab(page, 'Home');

  await expect(getVisibleText(page, 'Sam Student · Test School')).toBeVisible();
  await pressButton(page, 'Fee due: ₹5,000');
  await expect(getButton(page, 'Pay')).toBeEnabled();
  expect(
    (
      await student.parent.call(createPayment, {
        invoiceId: student.invoice.id,
        amount: 500_000,
        method: 'online',
      })
    ).status,
  ).toBe('pending');
});
