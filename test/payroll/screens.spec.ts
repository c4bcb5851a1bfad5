import { expect } from '@playwright/test';
import {
  deskViewport,
  fillFields,
  getButton,
  getPrintedDocument,
  getVisibleText,
  pressButton,
  test,
} from '../support/browserTest';
import { createApprovedRun, createDraft, setSalary } from './fixtures';

test("a payslip's PDF shows its arithmetic and keeps markup as text", async ({ school, signInAs }) => {
  await setSalary(school, {
    joinedOn: '2026-07-17',
    allowances: [{ name: '<b>Rent</b>', amount: 5_000_00 }],
  });
  await createApprovedRun(school, '2026-07');
  const page = await signInAs(school.teacher, 'payslips');

  await pressButton(page, /^July 2026/);
  await pressButton(page, 'Download payslip');

  await expect(getPrintedDocument(page)).toContainText('Not in service ₹35,000 ÷ 31 × 16 days ₹18,064.52');
  await expect(getPrintedDocument(page)).toContainText('<b>Rent</b>');
});

test('opening a new payslip takes it off Home', async ({ school, signInAs }) => {
  await setSalary(school);
  await createApprovedRun(school);
  const page = await signInAs(school.teacher);
  const taskTitle = 'Your payslip for June 2026 is ready';

  await pressButton(page, taskTitle);
  await expect(getVisibleText(page, 'Earnings')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getVisibleText(page, 'Shortcuts')).toBeVisible();
  await expect(getButton(page, taskTitle)).toBeHidden();
});

test('the register of a paid run prints its reference and totals', async ({ school, signInAs }) => {
  await setSalary(school);
  await setSalary(school, { userId: school.admin.user.id });
  await createApprovedRun(school);
  const page = await signInAs(school.admin, '', { viewport: deskViewport });

  await pressButton(page, 'Payroll for June 2026 to pay');
  await pressButton(page, 'Mark as paid');
  await fillFields(page, { 'Bank or cheque reference': 'NEFT 42' });
  await pressButton(page, 'Record ₹66,000 as paid');
  await expect(getVisibleText(page, 'Paid')).toBeVisible();
  await pressButton(page, 'Print register');

  await expect(getPrintedDocument(page)).toContainText('Paid on 1 Jul 2026 · NEFT 42');
  await expect(getPrintedDocument(page)).toContainText('Total of 2 payslips ₹60,000₹70,000₹4,000₹0₹66,000');
});

test('discarding a draft returns to the list of runs', async ({ school, signInAs }) => {
  await createDraft(school);
  const page = await signInAs(school.admin, 'payroll');

  await pressButton(page, /^June 2026/);
  await pressButton(page, 'Discard draft');
  await pressButton(page, 'Discard');

  await expect(getVisibleText(page, 'No payroll runs yet')).toBeVisible();
});

test('a leaving date that removes the open payslip returns to its draft', async ({ school, signInAs }) => {
  await setSalary(school);
  const { run } = await createDraft(school);
  const page = await signInAs(school.admin, `payroll/runs/${run.id}`);

  await pressButton(page, /^Tina Teacher/);
  await pressButton(page, 'Edit salary');
  await fillFields(page, { 'Leaving date': '2026-05-31' });
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'Set a salary and its payslip appears here')).toBeVisible();
});

test("a run's search ignores accents", async ({ school, signInAs }) => {
  await setSalary(school);
  await setSalary(school, { userId: (await school.addStaff({ name: 'Zoë Wałęsa' })).user.id });
  const { run } = await createDraft(school);
  const page = await signInAs(school.admin, `payroll/runs/${run.id}`);
  await getButton(page, /^Tina Teacher/).waitFor();

  await fillFields(page, { 'Search by name or staff number': 'zoe walesa' });

  await expect(getButton(page, /^Tina Teacher/)).toBeHidden();
  await expect(getButton(page, /^Zoë Wałęsa/)).toBeVisible();
});

test("My payslips omits a payroll administrator's own draft", async ({ school, signInAs }) => {
  await setSalary(school, { userId: school.admin.user.id });
  await createDraft(school);

  const page = await signInAs(school.admin, 'payslips');

  await expect(getVisibleText(page, 'No payslips yet')).toBeVisible();
});
