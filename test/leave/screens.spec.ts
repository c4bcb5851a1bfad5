import { expect } from '@playwright/test';
import { createDraft, setSalary } from '../payroll/fixtures';
import { fillFields, getButton, pressButton, test } from '../support/browserTest';

test('leave that a teacher asks for and the office approves as unpaid fills the draft', async ({
  school,
  signInAs,
}) => {
  await setSalary(school);
  await createDraft(school, '2026-07');

  const teacherPage = await signInAs(school.teacher, 'leave');
  await pressButton(teacherPage, 'Ask for leave');
  await teacherPage.getByRole('radio', { name: 'Several days' }).click();
  await fillFields(teacherPage, { 'First day': '2026-07-13', 'Last day': '2026-07-15', Reason: 'Wedding' });
  await pressButton(teacherPage, 'Send request');
  await expect(getButton(teacherPage, /^13 Jul – 15 Jul 2026.*Pending$/)).toBeVisible();

  const adminPage = await signInAs(school.admin);
  await pressButton(adminPage, '1 leave request to decide');
  await pressButton(adminPage, /^Tina Teacher/);
  await pressButton(adminPage, 'Approve unpaid');
  await expect(adminPage.getByText('No pending leave')).toBeVisible();
  await pressButton(adminPage, 'Back');
  await pressButton(adminPage, 'Payroll for July 2026 to approve');

  await expect(getButton(adminPage, 'Tina Teacher, 3 days unpaid, ₹30,096.77')).toBeVisible();
});
