import { expect } from '@playwright/test';
import { fillFields, getActiveView, getVisibleText, pressButton, test } from '../support/browserTest';

test('3 unpaid days in a 30-day month give an approved payslip with a net of 30,000', async ({
  school,
  signInAs,
}) => {
  const adminPage = await signInAs(school.admin);
  await pressButton(adminPage, 'Payroll');
  await adminPage.getByRole('radio', { name: 'Salaries' }).click();
  await pressButton(adminPage, /^Tina Teacher/);
  await pressButton(adminPage, 'Add allowance');
  await pressButton(adminPage, 'Add deduction');
  await fillFields(adminPage, {
    'Basic pay a month': '30,000',
    'Allowance 1 name': 'House rent',
    'Allowance 1 amount': '5000',
    'Deduction 1 name': 'Provident fund',
    'Deduction 1 amount': '2000',
  });
  await pressButton(adminPage, 'Save');

  await adminPage.getByRole('radio', { name: 'Monthly runs' }).click();
  await pressButton(adminPage, 'New payroll run');
  await pressButton(adminPage, 'Previous month');
  await pressButton(adminPage, 'Create draft');
  await pressButton(adminPage, /^Tina Teacher/);
  await pressButton(adminPage, 'Adjust');
  await fillFields(adminPage, { 'Unpaid days': '3' });
  await pressButton(adminPage, 'Save');
  await pressButton(adminPage, 'Back');
  await expect(getVisibleText(adminPage, '3 days unpaid, typed')).toBeVisible();
  await expect(getActiveView(adminPage)).toContainText('₹30,000Net pay');
  await pressButton(adminPage, 'Approve');
  await pressButton(adminPage, 'Approve and lock');
  await expect(getVisibleText(adminPage, 'Approved')).toBeVisible();

  const teacherPage = await signInAs(school.teacher);
  await pressButton(teacherPage, 'Your payslip for June 2026 is ready');

  await expect(teacherPage.getByRole('group', { name: 'Net pay: ₹30,000', exact: true })).toBeVisible();
  await expect(getVisibleText(teacherPage, '₹30,000 ÷ 30 × 3 days')).toBeVisible();
});
