import { z } from 'zod';
import { endpoint } from '../endpoint';
import {
  changes,
  className,
  date,
  done,
  listQuery,
  pageOf,
  positiveMoney,
  queryNumber,
  searchText,
  text,
  year,
} from '../fields';
import { feeOffice } from './access';

export const maxInstalmentCount = 12;

const feeHead = z.object({
  id: z.string(),
  institutionId: z.string(),
  year: z.number(),
  className: z.string(),
  name: z.string(),
  /** The total of all instalments. */
  amount: z.number(),
  dueDate: z.string(),
  /** The due dates of the instalments after the first. */
  laterDueDates: z.array(z.string()),
  /** Bills only the students chosen for it, such as those who take the bus. */
  optional: z.boolean(),
  chosenCount: z.number(),
  exemptCount: z.number(),
  version: z.number(),
});
export type FeeHead = z.infer<typeof feeHead>;

const feeHeadDetails = feeHead.extend({
  /** False once any invoice refers to the head, even a voided one. */
  canDelete: z.boolean(),
});
export type FeeHeadDetails = z.infer<typeof feeHeadDetails>;

const fields = z.object({
  className,
  name: text(80),
  amount: positiveMoney,
  dueDate: date,
  year: year.optional(),
  laterDueDates: z
    .array(date)
    .max(maxInstalmentCount - 1)
    .optional(),
  optional: z.boolean().optional(),
});
export type FeeHeadFields = z.infer<typeof fields>;

export const listFeeHeads = endpoint({
  method: 'GET',
  path: '/fee-heads',
  summary: 'Fee heads by year, class and due date',
  access: feeOffice,
  input: listQuery({ className, year: queryNumber }),
  reply: pageOf(feeHead),
});

export const createFeeHead = endpoint({
  method: 'POST',
  path: '/fee-heads',
  summary: 'Define a fee for a class, in the current year by default',
  access: feeOffice,
  input: fields,
  reply: feeHead,
});

export const getFeeHead = endpoint({
  method: 'GET',
  path: '/fee-heads/:id',
  summary: 'A fee head',
  access: feeOffice,
  reply: feeHeadDetails,
});

export const updateFeeHead = endpoint({
  method: 'PUT',
  path: '/fee-heads/:id',
  summary: 'Edit a fee head. Issued invoices do not change',
  access: feeOffice,
  input: changes(fields),
  reply: feeHead,
});

export const deleteFeeHead = endpoint({
  method: 'DELETE',
  path: '/fee-heads/:id',
  summary: 'Delete a fee head that was never billed',
  access: feeOffice,
  reply: done,
});

const feeHeadStudent = z.object({
  id: z.string(),
  name: z.string(),
  admissionNo: z.string(),
  sectionLabel: z.string(),
  applies: z.boolean(),
  billed: z.boolean(),
});
export type FeeHeadStudent = z.infer<typeof feeHeadStudent>;

export const listFeeHeadStudents = endpoint({
  method: 'GET',
  path: '/fee-heads/:id/students',
  summary: "The students of a head's class, and whether it applies to each",
  access: feeOffice,
  input: listQuery({ q: searchText }),
  reply: pageOf(feeHeadStudent),
});

export const setFeeHeadStudent = endpoint({
  method: 'PUT',
  path: '/fee-heads/:id/students/:studentId',
  summary: 'Choose a student for a head, or exempt them from it',
  access: feeOffice,
  input: z.object({ applies: z.boolean() }),
  reply: done,
});
