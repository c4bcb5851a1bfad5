import { updatePayslip } from '@chalkline/domain/payroll/payslips';
import * as api from '@chalkline/domain/payroll/runs';
import { updateUser } from '@chalkline/domain/users';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import {
  addUnpaidLeave,
  createApprovedRun,
  createDraft,
  findPayslip,
  requestLeave,
  setSalary,
} from './fixtures';

test.beforeEach(async ({ school }) => {
  await setSalary(school);
});

test('a month has one run', async ({ school }) => {
  const { run } = await createDraft(school);

  expect((await school.admin.send(api.createPayrollRun, { month: run.month })).status).toBe(409);
});

test('a draft names the staff who lack a structure', async ({ school }) => {
  expect((await createDraft(school)).run.warnings).toMatchObject([
    { name: 'Asha Admin', cause: 'noStructure' },
  ]);
});

test("a draft counts its month's undecided leave", async ({ school }) => {
  await requestLeave(school.teacher, { startDate: '2026-06-30' });
  await requestLeave(school.teacher, { startDate: '2026-07-01' });

  expect((await createDraft(school)).run.pendingLeaveCount).toBe(1);
});

test("a draft carries last month's net for the run and for each person", async ({ school }) => {
  await createApprovedRun(school, '2025-12');
  await setSalary(school, { basic: 32_000_00 });

  const expected = { previousNet: 33_000_00, net: 35_000_00 };
  expect(await createDraft(school, '2026-01')).toMatchObject({ run: expected, payslip: expected });
});

test('a new structure reaches an open draft and its totals', async ({ school }) => {
  const { run } = await createDraft(school);

  await setSalary(school, { userId: school.admin.user.id });

  expect(await school.admin.call(api.getPayrollRun, { id: run.id })).toMatchObject({
    staffCount: 2,
    gross: 70_000_00,
    net: 66_000_00,
    warnings: [],
  });
});

test('approved unpaid leave reaches an open draft', async ({ school }) => {
  const { run } = await createDraft(school);

  await addUnpaidLeave(school, { halfDay: true });

  expect(await findPayslip(school, run.id)).toMatchObject({ leaveDaysUnpaid: 0.5, net: 32_500_00 });
});

test('recalculating keeps typed days and one-off lines', async ({ school }) => {
  const { run, payslip } = await createDraft(school);
  await school.admin.call(updatePayslip, { id: payslip.id, leaveDaysUnpaid: 3 });
  await school.admin.call(updatePayslip, {
    id: payslip.id,
    oneOffAllowances: [{ name: 'Bonus', amount: 700_00 }],
  });

  await school.admin.call(api.recalculatePayrollRun, { id: run.id });

  expect(await findPayslip(school, run.id)).toMatchObject({ leaveDaysUnpaid: 3, net: 30_700_00 });
});

test('typed days override approved leave until they are cleared', async ({ school }) => {
  await addUnpaidLeave(school);
  const { id } = (await createDraft(school)).payslip;

  expect((await school.admin.call(updatePayslip, { id, leaveDaysUnpaid: 0 })).net).toBe(33_000_00);
  expect((await school.admin.call(updatePayslip, { id, leaveDaysUnpaid: null })).net).toBe(32_000_00);
});

test('recalculating drops and names a deactivated person with no leaving date', async ({ school }) => {
  const { run } = await createDraft(school);
  await school.admin.call(updateUser, { id: school.teacher.user.id, active: false });

  expect(await school.admin.call(api.recalculatePayrollRun, { id: run.id })).toMatchObject({
    staffCount: 0,
    warnings: [{ name: 'Asha Admin' }, { name: 'Tina Teacher', cause: 'noLeavingDate' }],
  });
});

test('approving copies a name that was corrected only in case', async ({ school }) => {
  const { run } = await createDraft(school);
  await school.admin.call(updateUser, { id: school.teacher.user.id, name: 'TINA Teacher' });

  await school.admin.call(api.approvePayrollRun, { id: run.id });

  expect((await findPayslip(school, run.id)).name).toBe('TINA Teacher');
});

test('discarding a draft frees its month', async ({ school }) => {
  const { run, payslip } = await createDraft(school);
  await school.admin.call(updatePayslip, { id: payslip.id, leaveDaysUnpaid: 3 });

  await school.admin.call(api.discardPayrollRun, { id: run.id });

  expect((await createDraft(school)).payslip.leaveDaysUnpaid).toBe(0);
});

test('a draft that changed since it was reviewed is not approved', async ({ school }) => {
  const { id, version } = (await createDraft(school)).run;
  await setSalary(school, { basic: 90_000_00 });

  expect((await school.admin.send(api.approvePayrollRun, { id, version })).body.code).toBe('stale');
});

test('a draft without payslips cannot be approved', async ({ school }) => {
  await setSalary(school, { joinedOn: '2026-07-01' });
  const { run } = await createDraft(school);

  expect((await school.admin.send(api.approvePayrollRun, { id: run.id })).status).toBe(409);
});

test('a draft cannot be paid', async ({ school }) => {
  const { run } = await createDraft(school);

  expect((await school.admin.send(api.payPayrollRun, { id: run.id })).status).toBe(409);
});

test.for(['2025-12', '2026-07'])(
  'on 1 July 2026, the run for %s can be approved',
  async (month, { school }) => {
    expect((await createApprovedRun(school, month)).run.status).toBe('approved');
  },
);
