import { updatePayslip } from '@chalkline/domain/payroll/payslips';
import { updateUser } from '@chalkline/domain/users';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { addUnpaidLeave, createDraft, setSalary } from './fixtures';

test.for([
  { month: '2026-06', leaveDaysUnpaid: 3, net: 30_000_00 },
  { month: '2026-07', leaveDaysUnpaid: 3, net: 30_096_77 },
  { month: '2026-06', leaveDaysUnpaid: 0.5, net: 32_500_00 },
  { month: '2028-02', leaveDaysUnpaid: 29, net: 3_000_00 },
])('$leaveDaysUnpaid unpaid days in $month give a net of $net', async (expected, { school }) => {
  await setSalary(school);
  const { payslip } = await createDraft(school, expected.month);

  const updated = await school.admin.call(updatePayslip, {
    id: payslip.id,
    leaveDaysUnpaid: expected.leaveDaysUnpaid,
  });

  expect(updated).toMatchObject({ ...expected, gross: 35_000_00, deductions: 2_000_00 });
});

test.for([-1, 0.25, 30.5])('%s unpaid days in June are refused', async (leaveDaysUnpaid, { school }) => {
  await setSalary(school);
  const { payslip } = await createDraft(school);

  const response = await school.admin.send(updatePayslip, { id: payslip.id, leaveDaysUnpaid });

  expect(response).toMatchObject({ status: 422, body: { fields: { leaveDaysUnpaid: expect.any(String) } } });
});

test('net is never below 0', async ({ school }) => {
  await setSalary(school, { deductions: [{ name: 'Loan', amount: 40_000_00 }] });

  expect((await createDraft(school)).payslip.net).toBe(0);
});

test('joining on 17 July deducts 18,064.52 and leaves 14,935.48', async ({ school }) => {
  await setSalary(school, { joinedOn: '2026-07-17' });

  const { payslip } = await createDraft(school, '2026-07');

  expect(payslip.lines.at(-1)).toMatchObject({
    kind: 'deduction',
    name: 'Not in service',
    amount: 18_064_52,
  });
  expect(payslip.net).toBe(14_935_48);
});

test('a deactivated leaver is paid through their last day', async ({ school }) => {
  await setSalary(school, { leftOn: '2026-06-15' });
  await school.admin.call(updateUser, { id: school.teacher.user.id, active: false });

  expect((await createDraft(school)).payslip).toMatchObject({ daysOutOfService: 15, net: 15_500_00 });
});

test.for([{ joinedOn: '2026-07-01' }, { leftOn: '2026-05-31' }])(
  '%o gives no payslip for June',
  async (dates, { school }) => {
    await setSalary(school, dates);

    expect((await createDraft(school)).run.staffCount).toBe(0);
  },
);

test("unpaid leave over a month's end is split between the months", async ({ school }) => {
  await setSalary(school, { basic: 28_000_00, allowances: [], deductions: [] });
  await addUnpaidLeave(school, { startDate: '2027-01-30', endDate: '2027-02-02' });

  expect((await createDraft(school, '2027-01')).payslip).toMatchObject({
    leaveDaysUnpaid: 2,
    net: 26_193_55,
  });
  expect((await createDraft(school, '2027-02')).payslip).toMatchObject({
    leaveDaysUnpaid: 2,
    net: 26_000_00,
  });
});

test('unpaid leave after the leaving date is not deducted a second time', async ({ school }) => {
  await setSalary(school, { leftOn: '2026-06-15' });
  await addUnpaidLeave(school, { startDate: '2026-06-14', endDate: '2026-06-20' });

  expect((await createDraft(school)).payslip).toMatchObject({ leaveDaysUnpaid: 2, net: 13_500_00 });
});
