import type { Input } from '@chalkline/domain/endpoint';
import { approveLeaveRequest, createLeaveRequest } from '@chalkline/domain/payroll/leave';
import { listPayslips } from '@chalkline/domain/payroll/payslips';
import { approvePayrollRun, createPayrollRun } from '@chalkline/domain/payroll/runs';
import { putSalaryStructure } from '@chalkline/domain/payroll/salaries';
import type { UserClient } from '../../dev/apiClient';
import type { School } from '../support/school';

/** Basic 30,000, allowances 5,000 and deductions 2,000: a net of 33,000. */
export const standardSalary = {
  basic: 30_000_00,
  allowances: [{ name: 'House rent', amount: 5_000_00 }],
  deductions: [{ name: 'Provident fund', amount: 2_000_00 }],
};

/** Sets the teacher's salary, unless `overrides` names another user. */
export const setSalary = (school: School, overrides: Partial<Input<typeof putSalaryStructure>> = {}) =>
  school.admin.call(putSalaryStructure, { userId: school.teacher.user.id, ...standardSalary, ...overrides });

export async function findPayslip(school: School, runId: string, userId = school.teacher.user.id) {
  return (await school.admin.call(listPayslips, { runId, userId })).items[0];
}

/** Returns the new run and the teacher's payslip. June has 30 days. */
export async function createDraft(school: School, month = '2026-06') {
  const run = await school.admin.call(createPayrollRun, { month });
  return { run, payslip: await findPayslip(school, run.id) };
}

export async function createApprovedRun(school: School, month = '2026-06') {
  const { run: draft } = await createDraft(school, month);
  const run = await school.admin.call(approvePayrollRun, { id: draft.id });
  return { run, payslip: await findPayslip(school, run.id) };
}

type LeaveInput = Partial<Input<typeof createLeaveRequest>>;

export const requestLeave = (applicant: UserClient, input: LeaveInput = {}) =>
  applicant.call(createLeaveRequest, { startDate: '2026-06-10', reason: 'Wedding', ...input });

export async function addUnpaidLeave(school: School, input: LeaveInput = {}) {
  const { id } = await requestLeave(school.teacher, input);
  return school.admin.call(approveLeaveRequest, { id, paid: false });
}
