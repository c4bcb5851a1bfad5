import { getHome } from '@chalkline/domain/home';
import { getPayslip, listPayslips, markPayslipSeen, updatePayslip } from '@chalkline/domain/payroll/payslips';
import * as runApi from '@chalkline/domain/payroll/runs';
import * as salaryApi from '@chalkline/domain/payroll/salaries';
import { updateMe } from '@chalkline/domain/users';
import { describe, expect } from 'vitest';
import { test } from '../support/apiTest';
import { createSchool } from '../support/school';
import { createApprovedRun, createDraft, setSalary } from './fixtures';

test.beforeEach(async ({ school }) => {
  await setSalary(school);
});

describe.for([
  { label: 'a colleague', account: { role: 'faculty' } },
  {
    label: 'an administrator with every duty but payroll',
    account: { role: 'admin', duties: ['admissions', 'academics', 'fees', 'library'] },
  },
])('$label', ({ account }) => {
  test('lists only their own payslips', async ({ school }) => {
    const viewer = await school.addStaff(account);
    const { userId } = await setSalary(school, { userId: viewer.user.id });
    const { run } = await createApprovedRun(school);

    expect((await viewer.call(listPayslips, {})).items).toMatchObject([{ userId }]);
    expect((await viewer.call(listPayslips, { runId: run.id })).items).toMatchObject([{ userId }]);
  });

  test("gets 404 for someone else's payslip", async ({ school }) => {
    const viewer = await school.addStaff(account);
    const { id, userId } = (await createApprovedRun(school)).payslip;

    expect((await viewer.send(getPayslip, { id })).status).toBe(404);
    expect((await viewer.send(markPayslipSeen, { id })).status).toBe(404);
    expect((await viewer.send(listPayslips, { userId })).status).toBe(404);
  });

  test("gets 403 from the office's routes", async ({ school }) => {
    const viewer = await school.addStaff(account);
    const { run, payslip } = await createDraft(school);

    const responses = [
      await viewer.send(salaryApi.listSalaryStructures, {}),
      await viewer.send(salaryApi.getSalaryStructure, { userId: payslip.userId }),
      await viewer.send(salaryApi.putSalaryStructure, { userId: viewer.user.id, basic: 1 }),
      await viewer.send(runApi.listPayrollRuns, {}),
      await viewer.send(runApi.getPayrollRun, { id: run.id }),
      await viewer.send(runApi.approvePayrollRun, { id: run.id }),
      await viewer.send(runApi.getPayrollTotals, {}),
      await viewer.send(updatePayslip, { id: payslip.id }),
    ];

    expect(responses.map(({ status }) => status)).toEqual(responses.map(() => 403));
  });

  test('has no run on Home', async ({ school }) => {
    const viewer = await school.addStaff(account);
    await createApprovedRun(school);

    expect((await viewer.call(getHome, {})).payroll).toEqual({});
  });
});

test("an administrator with only the payroll duty sees a colleague's payslip", async ({ school }) => {
  const clerk = await school.addStaff({ role: 'admin', duties: ['payroll'] });
  const { payslip } = await createDraft(school);

  expect((await clerk.call(getPayslip, { id: payslip.id })).net).toBe(33_000_00);
});

test('staff see their payslip only once it is approved', async ({ school }) => {
  const { run, payslip } = await createDraft(school);
  expect((await school.teacher.send(getPayslip, { id: payslip.id })).status).toBe(404);
  expect((await school.teacher.call(listPayslips, { runId: run.id })).items).toEqual([]);

  await school.admin.call(runApi.approvePayrollRun, { id: run.id });

  expect((await school.teacher.call(getPayslip, { id: payslip.id })).net).toBe(33_000_00);
});

test("a payslip does not reveal the previous month's draft to its owner", async ({ school }) => {
  await createDraft(school, '2026-05');
  const { payslip } = await createApprovedRun(school, '2026-06');

  expect((await school.teacher.call(getPayslip, { id: payslip.id })).previousNet).toBeNull();
});

test("another institution's administrator finds none of the records", async ({ server, school }) => {
  const { admin: outsider } = await createSchool(server);
  const { run, payslip } = await createDraft(school);
  const { id, userId } = payslip;

  const responses = [
    await outsider.send(salaryApi.getSalaryStructure, { userId }),
    await outsider.send(salaryApi.putSalaryStructure, { userId, basic: 1 }),
    await outsider.send(runApi.getPayrollRun, { id: run.id }),
    await outsider.send(runApi.approvePayrollRun, { id: run.id }),
    await outsider.send(runApi.discardPayrollRun, { id: run.id }),
    await outsider.send(listPayslips, { runId: run.id }),
    await outsider.send(listPayslips, { userId }),
    await outsider.send(getPayslip, { id }),
    await outsider.send(updatePayslip, { id, leaveDaysUnpaid: 1 }),
  ];

  expect(responses.map(({ status }) => status)).toEqual(responses.map(() => 404));
  expect((await outsider.call(listPayslips, {})).items).toEqual([]);
});

test('the trust administrator cannot list payslips', async ({ school }) => {
  expect((await school.trustAdmin.send(listPayslips, {})).status).toBe(403);
});

test('the push for a payslip carries no figure', async ({ server, school }) => {
  await school.teacher.call(updateMe, { pushToken: 'teacher-device' });
  await createApprovedRun(school);

  const pushes = JSON.stringify((await server.getSentMessages()).push);

  expect(pushes).toContain('Your payslip for June 2026 is ready');
  expect(pushes).not.toMatch(/3[035],?000/);
});
