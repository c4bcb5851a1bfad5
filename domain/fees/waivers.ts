import { z } from 'zod';
import { endpoint } from '../endpoint';
import { blankable, done, id, listQuery, pageOf, reason, text } from '../fields';
import { feeOffice } from './access';

const waiver = z.object({
  id: z.string(),
  invoiceId: z.string(),
  invoiceTitle: z.string(),
  studentName: z.string(),
  amount: z.number(),
  reason: z.string(),
  date: z.string(),
  /** Null for a standing concession. */
  grantedBy: z.string().nullable(),
  reversed: z.boolean(),
});
export type Waiver = z.infer<typeof waiver>;

export const listWaivers = endpoint({
  method: 'GET',
  path: '/waivers',
  summary: 'Waivers, newest first, without those of voided invoices',
  access: feeOffice,
  input: listQuery({ invoiceId: id }),
  reply: pageOf(waiver),
});

export const reverseWaiver = endpoint({
  method: 'POST',
  path: '/waivers/:id/reverse',
  summary: 'Reverse a waiver, so that its amount is owed again',
  access: feeOffice,
  input: z.object({ reason }),
  reply: waiver,
});

const concession = z.object({
  id: z.string(),
  studentId: z.string(),
  studentName: z.string(),
  percent: z.number(),
  /** Null for every head. A name, not an id, so that it carries over to later years. */
  feeHeadName: z.string().nullable(),
  reason: z.string(),
});
export type Concession = z.infer<typeof concession>;

export const listConcessions = endpoint({
  method: 'GET',
  path: '/concessions',
  summary: 'Standing concessions, newest first',
  access: feeOffice,
  input: listQuery({ studentId: id }),
  reply: pageOf(concession),
});

export const createConcession = endpoint({
  method: 'POST',
  path: '/concessions',
  summary: "Waive a percentage of a student's future invoices",
  access: feeOffice,
  input: z.object({
    studentId: id,
    percent: z.number().min(0.01).max(100).multipleOf(0.01, 'Use at most two decimals'),
    feeHeadName: blankable(text(80)),
    reason,
  }),
  reply: concession,
});

export const deleteConcession = endpoint({
  method: 'DELETE',
  path: '/concessions/:id',
  summary: 'End a concession. Waivers that it has made stay',
  access: feeOffice,
  reply: done,
});
