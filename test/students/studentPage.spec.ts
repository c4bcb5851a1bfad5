import { expect } from '@playwright/test';
import { markDays } from '../attendance/fixtures';
import { createDebtor } from '../fees/support';
import {
  fillFields,
  getActiveView,
  getPrintedDocument,
  getVisibleText,
  pressButton,
  test,
} from '../support/browserTest';

test('the office finds a student from Home, records leaving and prints the transfer certificate', async ({
  school,
  signInAs,
}) => {
  await createDebtor(school, 'Zoya <b>Khan</b>');
  const page = await signInAs(school.admin);

  await fillFields(page, { 'Find a student': 'zoya' });
  await pressButton(page, /^Zoya/);
  await pressButton(page, 'Record leaving');
  await expect(page.getByRole('dialog')).toContainText('₹5,000');
  await fillFields(page, { Reason: 'Moved to Nagpur' });
  await pressButton(page, 'Record leaving');
  await pressButton(page, 'Transfer certificate');
  await pressButton(page, 'Issue and print');

  await expect(getPrintedDocument(page)).toContainText(
    /Transfer certificate no\. 1.*Zoya <b>Khan<\/b>.*Moved to Nagpur.*Not cleared/s,
  );
});

test('a teacher messages the family of a student who needs attention', async ({ school, signInAs }) => {
  await markDays(school, await school.enrolStudent(), ['absent', 'present']);
  const page = await signInAs(school.teacher, 'attention');
  await expect(getActiveView(page)).toContainText('50% (1 of 2 days)');

  await pressButton(page, 'Message family of Sam Student');
  await fillFields(page, { Message: 'Can we talk this week?' });
  await pressButton(page, 'Send');

  await expect(getVisibleText(page, 'Message sent')).toBeVisible();
});
