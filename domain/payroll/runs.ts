import { z } from 'zod';
import { endpoint } from '../endpoint';
import { blankable, date, done, listQuery, month, pageOf, text } from '../fields';
import { payrollAdmins } from './access';

export const runStatus = z.enum(['draft', 'approved', 'paid']);
export type RunStatus = z.infer<typeof runStatus>;

const runTotals = z.object({ staffCount: z.number(), gross: z.number(), net: z.number() });

export const payrollRun = runTotals.extend({
  id: z.string(),
  institutionId: z.string(),
  month: z.string(),
  status: runStatus,
  approvedOn: z.string().nullable(),
  approverName: z.string().nullable(),
  paidOn: z.string().nullable(),
  paymentReference: z.string().nullable(),
  version: z.number(),
});
export type PayrollRun = z.infer<typeof payrollRun>;

const draftWarning = z.object({
  userId: z.string(),
  name: z.string(),
  /** `noLeavingDate`: the account is deactivated. `notCalculated`: it was reactivated after the draft. */
  cause: z.enum(['noStructure', 'noLeavingDate', 'notCalculated']),
});
export type DraftWarning = z.infer<typeof draftWarning>;

const runDetails = payrollRun.extend({
  /** The net total of the month before, if it has a run. */
  previousNet: z.number().nullable(),
  /** Empty once approved. */
  warnings: z.array(draftWarning),
  /** Undecided leave requests that overlap the month. 0 once approved. */
  pendingLeaveCount: z.number(),
});
export type RunDetails = z.infer<typeof runDetails>;

const runAction = { method: 'POST', access: payrollAdmins, reply: runDetails } as const;

export const listPayrollRuns = endpoint({
  method: 'GET',
  path: '/payroll-runs',
  summary: 'Payroll runs with their totals, latest month first',
  access: payrollAdmins,
  input: listQuery({ status: runStatus, month }),
  reply: pageOf(payrollRun),
});

export const createPayrollRun = endpoint({
  ...runAction,
  path: '/payroll-runs',
  summary: "Draft a month's payslips from the salary structures and approved unpaid leave",
  input: z.object({ month }),
});

export const getPayrollRun = endpoint({
  method: 'GET',
  path: '/payroll-runs/:id',
  summary: 'A run with its totals and, for a draft, the staff who need attention',
  access: payrollAdmins,
  reply: runDetails,
});

export const discardPayrollRun = endpoint({
  method: 'DELETE',
  path: '/payroll-runs/:id',
  summary: 'Discard a draft',
  access: payrollAdmins,
  reply: done,
});

export const recalculatePayrollRun = endpoint({
  ...runAction,
  path: '/payroll-runs/:id/recalculate',
  summary: 'Rebuild a draft for the current staff. Typed days and one-off lines are kept',
});

export const approvePayrollRun = endpoint({
  ...runAction,
  path: '/payroll-runs/:id/approve',
  summary: 'Lock a draft and issue its payslips. 409 when `version` is given and the draft has changed',
  input: z.object({ version: z.int().optional() }),
});

export const payPayrollRun = endpoint({
  ...runAction,
  path: '/payroll-runs/:id/pay',
  summary: 'Record that an approved run was paid, today by default',
  input: z.object({ paidOn: blankable(date), paymentReference: blankable(text(80)) }),
});

const moneyLocale = { currency: z.string(), country: z.string() };

/** The figures are 0 until the institution's run is approved. */
const institutionPayroll = runTotals.extend({
  ...moneyLocale,
  institutionId: z.string(),
  name: z.string(),
  status: runStatus.nullable(),
});
export type InstitutionPayroll = z.infer<typeof institutionPayroll>;

const currencyTotal = runTotals.extend(moneyLocale);
export type CurrencyTotal = z.infer<typeof currencyTotal>;

export const getPayrollTotals = endpoint({
  method: 'GET',
  path: '/payroll-totals',
  summary: "A month's approved payroll by institution and by currency. Defaults to the last approved month",
  access: ['trustAdmin'],
  input: z.object({ month: month.optional() }),
  reply: pageOf(institutionPayroll).extend({ month: z.string(), totals: z.array(currencyTotal) }),
});
