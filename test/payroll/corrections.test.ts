import { approveLeaveRequest, cancelLeaveRequest } from '@chalkline/domain/payroll/leave';
import { updatePayslip } from '@chalkline/domain/payroll/payslips';
import { approvePayrollRun, discardPayrollRun } from '@chalkline/domain/payroll/runs';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { addUnpaidLeave, createApprovedRun, createDraft, findPayslip, setSalary } from './fixtures';

const lateJune = { startDate: '2026-06-29', endDate: '2026-06-30' };

test.beforeEach(async ({ school }) => {
  await setSalary(school);
});

test("unpaid leave in a locked month is deducted from the next payslip, at that month's rate", async ({
  school,
}) => {
  await createApprovedRun(school, '2026-06');
  await addUnpaidLeave(school, lateJune);

  const { payslip } = await createDraft(school, '2026-07');

  expect(payslip.lines.at(-1)).toMatchObject({ name: 'Unpaid leave in June 2026', amount: 2_000_00 });
  expect(payslip.net).toBe(31_000_00);
});

test('a correction is applied once, with two drafts open', async ({ school }) => {
  await createApprovedRun(school, '2026-06');
  const july = await createDraft(school, '2026-07');
  const august = await createDraft(school, '2026-08');

  await addUnpaidLeave(school, lateJune);

  expect((await findPayslip(school, july.run.id)).net).toBe(31_000_00);
  expect((await findPayslip(school, august.run.id)).net).toBe(33_000_00);
});

test('a correction moves to an earlier draft, and back when that draft is discarded', async ({ school }) => {
  await createApprovedRun(school, '2026-06');
  await addUnpaidLeave(school, lateJune);
  const august = await createDraft(school, '2026-08');

  const july = await createDraft(school, '2026-07');
  expect([july.payslip.net, (await findPayslip(school, august.run.id)).net]).toEqual([31_000_00, 33_000_00]);

  await school.admin.call(discardPayrollRun, { id: july.run.id });
  expect((await findPayslip(school, august.run.id)).net).toBe(31_000_00);
});

test('deducted leave that is changed to paid is refunded in the next payslip', async ({ school }) => {
  const { id } = await addUnpaidLeave(school, lateJune);
  await createApprovedRun(school, '2026-06');

  await school.admin.call(approveLeaveRequest, { id, paid: true });

  expect((await createDraft(school, '2026-07')).payslip.net).toBe(35_000_00);
});

test('cancelling leave refunds a correction that was already deducted', async ({ school }) => {
  await createApprovedRun(school, '2026-06');
  const { id } = await addUnpaidLeave(school, lateJune);
  await createApprovedRun(school, '2026-07');

  await school.admin.call(cancelLeaveRequest, { id });

  expect((await createDraft(school, '2026-08')).payslip.net).toBe(35_000_00);
});

test('days that were typed before their leave was approved are not deducted again', async ({ school }) => {
  const { run, payslip } = await createDraft(school, '2026-06');
  await school.admin.call(updatePayslip, { id: payslip.id, leaveDaysUnpaid: 2 });
  await school.admin.call(approvePayrollRun, { id: run.id });

  await addUnpaidLeave(school, lateJune);

  expect((await createDraft(school, '2026-07')).payslip.net).toBe(33_000_00);
});
