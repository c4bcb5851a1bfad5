import { z } from 'zod';
import { staff } from '../access';
import { endpoint } from '../endpoint';
import { changes, done, id, listQuery, pageOf } from '../fields';
import { payrollAdmins } from './access';
import { runStatus } from './runs';
import { salaryLine, salaryLinesInput, staffIdentity } from './salaries';

const payslipLine = salaryLine.extend({
  kind: z.enum(['allowance', 'deduction']),
  source: z.enum(['structure', 'service', 'correction', 'oneOff']),
  /** For a correction: the locked month whose unpaid leave changed. */
  correctedMonth: z.string().nullable(),
});
export type PayslipLine = z.infer<typeof payslipLine>;

const payslip = staffIdentity.extend({
  id: z.string(),
  runId: z.string(),
  month: z.string(),
  status: runStatus,
  paidOn: z.string().nullable(),
  basic: z.number(),
  lines: z.array(payslipLine),
  gross: z.number(),
  /** The sum of the deduction lines. It excludes `leaveDeduction`. */
  deductions: z.number(),
  /** The days deducted: `typedLeaveDays` if set, otherwise `approvedLeaveDays`. */
  leaveDaysUnpaid: z.number(),
  approvedLeaveDays: z.number(),
  typedLeaveDays: z.number().nullable(),
  leaveDeduction: z.number(),
  daysOutOfService: z.number(),
  net: z.number(),
  /** The net of the month before. Null without such a payslip, or without the payroll duty. */
  previousNet: z.number().nullable(),
  version: z.number(),
});
export type Payslip = z.infer<typeof payslip>;

export const listPayslips = endpoint({
  method: 'GET',
  path: '/payslips',
  summary:
    "A run's payslips by name, or all by month. Without the payroll duty, only one's own approved ones",
  access: staff,
  input: listQuery({ runId: id, userId: id }),
  reply: pageOf(payslip),
});

export const getPayslip = endpoint({
  method: 'GET',
  path: '/payslips/:id',
  summary: 'A payslip. `isNew` is true for its owner until they mark it seen',
  access: staff,
  reply: payslip.extend({ isNew: z.boolean() }),
});

export const updatePayslip = endpoint({
  method: 'PUT',
  path: '/payslips/:id',
  summary: "Set a draft payslip's unpaid days (null follows approved leave) or its one-off lines",
  access: payrollAdmins,
  input: changes(
    z.object({
      leaveDaysUnpaid: z
        .number()
        .min(0)
        .max(31)
        .refine((dayCount) => Number.isInteger(2 * dayCount), 'Use whole or half days')
        .nullable(),
      oneOffAllowances: salaryLinesInput,
      oneOffDeductions: salaryLinesInput,
    }),
  ),
  reply: payslip,
});

export const markPayslipSeen = endpoint({
  method: 'POST',
  path: '/payslips/:id/seen',
  summary: "Take the caller's own payslip off their Home",
  access: staff,
  reply: done,
});
