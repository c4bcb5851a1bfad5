import { addDays, addMonths } from '@chalkline/domain/dates';
import type { Input } from '@chalkline/domain/endpoint';
import { approveLeaveRequest, createLeaveRequest, rejectLeaveRequest } from '@chalkline/domain/payroll/leave';
import { listPayslips, updatePayslip } from '@chalkline/domain/payroll/payslips';
import { approvePayrollRun, createPayrollRun, payPayrollRun } from '@chalkline/domain/payroll/runs';
import { putSalaryStructure } from '@chalkline/domain/payroll/salaries';
import { createUser } from '@chalkline/domain/users';
import type { UserClient } from '../apiClient';
import type { SampleInstitution } from './institution';
import { getCyclicItem, getSeededFraction } from './random';

const paidMonthCount = 3;

const toPaise = (rupees: number) => 100 * Math.round(rupees);
const getMonth = ({ today }: SampleInstitution, monthOffset: number) =>
  addMonths(today.slice(0, 7), monthOffset);

function setSalary({ admin }: SampleInstitution, userId: string, basicRupees: number, joinedOn?: string) {
  return admin.call(putSalaryStructure, {
    userId,
    joinedOn,
    basic: toPaise(basicRupees),
    allowances: [
      { name: 'House rent', amount: toPaise(0.2 * basicRupees) },
      { name: 'Transport', amount: toPaise(1600) },
    ],
    deductions: [
      { name: 'Provident fund', amount: toPaise(0.12 * basicRupees) },
      { name: 'Professional tax', amount: toPaise(200) },
    ],
  });
}

/** Adds someone who has no contact, and so never signs in. */
async function addSupportStaff({ admin }: SampleInstitution, name: string, designation: string) {
  return (await admin.call(createUser, { role: 'faculty', name, designation })).id;
}

async function seedSalaries(institution: SampleInstitution) {
  const { admin, limitedAdmins, teachers } = institution;
  await setSalary(institution, admin.user.id, 58_000);
  for (const { user } of limitedAdmins) await setSalary(institution, user.id, 24_000);
  for (const { user } of teachers)
    await setSalary(
      institution,
      user.id,
      30_000 + 1000 * Math.floor(14 * getSeededFraction(user.name, user.staffNo ?? '')),
    );
}

/** Leave that was requested and approved in the month at `monthOffset`. */
async function seedApprovedLeave(institution: SampleInstitution, monthOffset: number) {
  const { admin, teachers, advanceTo } = institution;
  async function addLeave(applicant: UserClient, paid: boolean, leave: Input<typeof createLeaveRequest>) {
    await advanceTo(addDays(leave.startDate, -4));
    const { id } = await applicant.call(createLeaveRequest, leave);
    await admin.call(approveLeaveRequest, { id, paid });
  }
  const month = getMonth(institution, monthOffset);
  const firstTeacher = getCyclicItem(teachers, 0);
  if (monthOffset === -2) await addLeave(firstTeacher, true, { startDate: `${month}-12`, reason: 'Fever' });
  if (monthOffset !== -1) return;
  await addLeave(firstTeacher, false, {
    startDate: `${month}-09`,
    endDate: `${month}-10`,
    reason: "My brother's wedding in Nagpur",
  });
  await addLeave(getCyclicItem(teachers, 1), false, {
    startDate: addDays(`${getMonth(institution, 0)}-01`, -1),
    endDate: `${getMonth(institution, 0)}-03`,
    reason: 'Caring for my mother after her operation',
  });
}

async function seedPaidMonths(institution: SampleInstitution) {
  const { admin, advanceTo } = institution;
  for (let monthOffset = -paidMonthCount; monthOffset < 0; monthOffset++) {
    const month = getMonth(institution, monthOffset);
    await seedApprovedLeave(institution, monthOffset);
    await advanceTo(`${month}-28`);
    const { id } = await admin.call(createPayrollRun, { month });
    await admin.call(approvePayrollRun, { id });
    await admin.call(payPayrollRun, { id, paymentReference: `NEFT ${month.replace('-', '')}28` });
  }
}

/** This month's draft has a raise, a joiner, a one-off allowance and someone without a salary. */
async function seedDraft(institution: SampleInstitution) {
  const { admin, teachers } = institution;
  const month = getMonth(institution, 0);
  const joinerId = await addSupportStaff(institution, 'Bhavna Kale', 'Lab assistant');
  await setSalary(institution, joinerId, 18_000, `${month}-06`);
  await setSalary(institution, getCyclicItem(teachers, 2).user.id, 45_000);
  await addSupportStaff(institution, 'Salim Attar', 'Security guard');

  const run = await admin.call(createPayrollRun, { month });
  const { items } = await admin.call(listPayslips, {
    runId: run.id,
    userId: getCyclicItem(teachers, 3).user.id,
  });
  await admin.call(updatePayslip, {
    id: getCyclicItem(items, 0).id,
    oneOffAllowances: [{ name: 'Exam duty', amount: toPaise(1500) }],
  });
}

async function seedUpcomingLeave({ admin, teachers, today }: SampleInstitution) {
  const requestLeave = (teacherIndex: number, leave: Input<typeof createLeaveRequest>) =>
    getCyclicItem(teachers, teacherIndex).call(createLeaveRequest, leave);
  await requestLeave(0, { startDate: addDays(today, 6), halfDay: true, reason: 'Dentist in the afternoon' });
  await requestLeave(2, {
    startDate: addDays(today, 10),
    endDate: addDays(today, 12),
    reason: 'Moving house',
  });
  const { id } = await requestLeave(3, {
    startDate: addDays(today, 3),
    endDate: addDays(today, 5),
    reason: 'Family trip to Goa',
  });
  await admin.call(rejectLeaveRequest, {
    id,
    note: 'We have no cover that week. Could you go a week later?',
  });
}

export async function seedPayroll(institution: SampleInstitution): Promise<void> {
  const { details, today, setDate } = institution;
  const isSchool = details.type === 'school';
  setDate(`${getMonth(institution, -paidMonthCount)}-01`);
  await seedSalaries(institution);
  if (isSchool)
    await setSalary(institution, await addSupportStaff(institution, 'Ganesh More', 'Bus driver'), 16_000);
  await seedPaidMonths(institution);

  await institution.advanceTo(today);
  await seedUpcomingLeave(institution);
  // The college has no draft, so that its administrator can try a run from the start.
  if (isSchool) await seedDraft(institution);
}
