import { z } from 'zod';
import { endpoint } from '../endpoint';
import { className, date, id, listQuery, pageOf } from '../fields';
import { student } from '../students';
import { feeOffice } from './access';
import { feeTotals } from './accounts';
import { paymentMethod } from './payments';

export const getFeeSummary = endpoint({
  method: 'GET',
  path: '/fee-reports/summary',
  summary: "The institution's totals, and its collections in each of the last twelve months",
  access: feeOffice,
  reply: feeTotals.extend({
    collectedToday: z.number(),
    mismatchCount: z.number(),
    months: z.array(z.object({ month: z.string(), amount: z.number() })),
  }),
});

const takingsLine = z.object({ receiptCount: z.number(), collected: z.number(), refunded: z.number() });
const takings = takingsLine.extend({
  date: z.string(),
  /** The day's cash and cheque receipts that were since reversed. Not part of `collected`. */
  reversed: z.number(),
  byMethod: z.array(takingsLine.extend({ method: paymentMethod })),
  byCashier: z.array(takingsLine.extend({ method: paymentMethod, cashierName: z.string().nullable() })),
});
export type Takings = z.infer<typeof takings>;

export const getTakings = endpoint({
  method: 'GET',
  path: '/fee-reports/takings',
  summary: "A day's takings and refunds by method and cashier, today's by default",
  access: feeOffice,
  input: z.object({ date: date.optional() }),
  reply: takings,
});

const dues = z.object({
  /** `className` is null for students who have left. */
  byClass: z.array(
    z.object({
      className: z.string().nullable(),
      studentCount: z.number(),
      outstanding: z.number(),
      overdue: z.number(),
    }),
  ),
  byAge: z.array(z.object({ label: z.string(), amount: z.number() })),
});
export type Dues = z.infer<typeof dues>;

export const getDues = endpoint({
  method: 'GET',
  path: '/fee-reports/dues',
  summary: "Outstanding fees by the student's current class and by days overdue",
  access: feeOffice,
  reply: dues,
});

const studentIdentity = student.pick({
  id: true,
  name: true,
  admissionNo: true,
  sectionLabel: true,
  guardianPhone: true,
});

const creditHolder = studentIdentity.extend({ credit: z.number() });
export type CreditHolder = z.infer<typeof creditHolder>;

export const listCreditHolders = endpoint({
  method: 'GET',
  path: '/fee-reports/credit',
  summary: 'Students who have credit, by name',
  access: feeOffice,
  input: listQuery({}),
  reply: pageOf(creditHolder),
});

const defaulter = studentIdentity.extend({
  overdue: z.number(),
  oldestDueDate: z.string(),
  remindedOn: z.string().nullable(),
});
export type Defaulter = z.infer<typeof defaulter>;

export const listDefaulters = endpoint({
  method: 'GET',
  path: '/fee-reports/defaulters',
  summary: 'Students with overdue fees, largest amount first',
  access: feeOffice,
  input: listQuery({ className }),
  reply: pageOf(defaulter).extend({ studentCount: z.number(), overdue: z.number() }),
});

export const sendFeeReminders = endpoint({
  method: 'POST',
  path: '/fee-reminders',
  summary: "Remind defaulters' families: all, a class's or one student's. At most once a day each",
  access: feeOffice,
  limit: 'send',
  input: z.object({
    className: className.optional(),
    studentId: id.optional(),
    channels: z
      .array(z.enum(['sms', 'email']))
      .max(2)
      .optional(),
  }),
  reply: z.object({ sentCount: z.number() }),
});

const institutionFees = feeTotals.extend({
  id: z.string(),
  name: z.string(),
  currency: z.string(),
  country: z.string(),
});
export type InstitutionFees = z.infer<typeof institutionFees>;

export const listInstitutionFees = endpoint({
  method: 'GET',
  path: '/fee-reports/institutions',
  summary: "Each institution's totals, in its own currency",
  access: ['trustAdmin'],
  input: listQuery({}),
  reply: pageOf(institutionFees),
});
