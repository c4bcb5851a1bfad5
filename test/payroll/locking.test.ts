import { updatePayslip } from '@chalkline/domain/payroll/payslips';
import * as api from '@chalkline/domain/payroll/runs';
import { deleteSalaryStructure } from '@chalkline/domain/payroll/salaries';
import { deleteUser, updateUser } from '@chalkline/domain/users';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { addUnpaidLeave, createApprovedRun, findPayslip, setSalary } from './fixtures';

test.beforeEach(async ({ school }) => {
  await setSalary(school);
});

test.for(['approved', 'paid'])('every write to a run that is %s is refused', async (status, { school }) => {
  const { admin } = school;
  const { id } = (await createApprovedRun(school)).run;
  if (status === 'paid') await admin.call(api.payPayrollRun, { id });
  const readState = async () => ({
    run: await admin.call(api.getPayrollRun, { id }),
    payslip: await findPayslip(school, id),
  });
  const expected = await readState();
  const { id: payslipId, userId } = expected.payslip;

  const responses = [
    await admin.send(updatePayslip, { id: payslipId, leaveDaysUnpaid: 1 }),
    await admin.send(updatePayslip, { id: payslipId, oneOffAllowances: [{ name: 'Bonus', amount: 1 }] }),
    await admin.send(api.createPayrollRun, { month: expected.run.month }),
    await admin.send(api.recalculatePayrollRun, { id }),
    await admin.send(api.approvePayrollRun, { id }),
    await admin.send(api.discardPayrollRun, { id }),
    await admin.send(deleteSalaryStructure, { userId }),
    await admin.send(deleteUser, { id: userId }),
  ];

  expect(responses.map((response) => response.status)).toEqual(responses.map(() => 409));
  expect(await readState()).toEqual(expected);
});

test('later changes to the salary, the leave and the account leave an approved payslip as it was', async ({
  school,
}) => {
  const { run, payslip } = await createApprovedRun(school);

  await setSalary(school, { basic: 50_000_00, allowances: [], leftOn: '2026-06-20' });
  await addUnpaidLeave(school);
  await school.admin.call(updateUser, { id: payslip.userId, name: 'Tina Renamed', active: false });

  expect(await findPayslip(school, run.id)).toEqual(payslip);
});

test('the database refuses to change an approved run', async ({ server, school }) => {
  await createApprovedRun(school);
  const statements = [
    `UPDATE payrollRuns SET status = 'draft', approvedOn = NULL`,
    `UPDATE payrollRuns SET status = 'paid', paidOn = '2026-07-01', net = 0`,
    'DELETE FROM payrollRuns',
    'INSERT OR REPLACE INTO payslips SELECT * FROM payslips',
    'UPDATE payslips SET basic = 0',
    'DELETE FROM payslips',
    `INSERT INTO payslipLines SELECT id, 9, 'allowance', 'oneOff', 'Bonus', 1, NULL FROM payslips`,
    'UPDATE payslipLines SET amount = 0',
    'DELETE FROM payslipLines',
  ];

  for (const sql of statements) expect(() => server.db.run(sql), sql).toThrow(/is locked/);
});

test('the database refuses to reopen a paid run', async ({ server, school }) => {
  const { run } = await createApprovedRun(school);
  await school.admin.call(api.payPayrollRun, { id: run.id });

  expect(() => server.db.run(`UPDATE payrollRuns SET status = 'approved', paidOn = NULL`)).toThrow(
    /is locked/,
  );
});

test("a run is paid once, on the institution's date", async ({ server, school }) => {
  const { id } = (await createApprovedRun(school)).run;
  server.clock.setTime('2026-07-01T18:45:00Z');

  expect(await school.admin.call(api.payPayrollRun, { id })).toMatchObject({
    status: 'paid',
    paidOn: '2026-07-02',
  });
  expect((await school.admin.send(api.payPayrollRun, { id })).status).toBe(409);
});

test('a payment date in the future is refused', async ({ school }) => {
  const { id } = (await createApprovedRun(school)).run;

  expect((await school.admin.send(api.payPayrollRun, { id, paidOn: '2026-07-02' })).status).toBe(422);
});
