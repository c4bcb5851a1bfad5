import { z } from 'zod';
import { endpoint } from '../endpoint';
import { blankable, date, done, listQuery, money, pageOf, queryFlag, searchText, text } from '../fields';
import { payrollAdmins } from './access';

export const maxLineCount = 20;

export const salaryLine = z.object({ name: z.string(), amount: z.number() });
export type SalaryLine = z.infer<typeof salaryLine>;

export const salaryLinesInput = z.array(z.object({ name: text(60), amount: money })).max(maxLineCount);

export const staffIdentity = z.object({
  userId: z.string(),
  name: z.string(),
  staffNo: z.string().nullable(),
  designation: z.string().nullable(),
});

/** A member of staff with their salary structure. Without one, `basic` is null and `version` is 0. */
const staffSalary = staffIdentity.extend({
  active: z.boolean(),
  basic: z.number().nullable(),
  allowances: z.array(salaryLine),
  deductions: z.array(salaryLine),
  joinedOn: z.string().nullable(),
  /** The last day in service. */
  leftOn: z.string().nullable(),
  version: z.number(),
});
export type StaffSalary = z.infer<typeof staffSalary>;
export type SalaryStructure = StaffSalary & { basic: number };

export const hasStructure = (salary: StaffSalary): salary is SalaryStructure => salary.basic !== null;

export const listSalaryStructures = endpoint({
  method: 'GET',
  path: '/salary-structures',
  summary: 'Staff by name with their salary structures. `missing` selects active staff without one',
  access: payrollAdmins,
  input: listQuery({ q: searchText, missing: queryFlag }),
  reply: pageOf(staffSalary),
});

export const getSalaryStructure = endpoint({
  method: 'GET',
  path: '/salary-structures/:userId',
  summary: "A member of staff's salary structure. `basic` is null until one is set",
  access: payrollAdmins,
  reply: staffSalary,
});

export const putSalaryStructure = endpoint({
  method: 'PUT',
  path: '/salary-structures/:userId',
  summary: 'Set a salary structure and update the drafts. Omitted fields keep their values',
  access: payrollAdmins,
  input: z.object({
    basic: money,
    allowances: salaryLinesInput.optional(),
    deductions: salaryLinesInput.optional(),
    joinedOn: blankable(date),
    leftOn: blankable(date),
    version: z.int().optional(),
  }),
  reply: staffSalary,
});

export const deleteSalaryStructure = endpoint({
  method: 'DELETE',
  path: '/salary-structures/:userId',
  summary: 'Delete the salary structure of someone who has no approved payslip',
  access: payrollAdmins,
  reply: done,
});
