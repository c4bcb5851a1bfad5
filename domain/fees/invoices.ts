import { z } from 'zod';
import { endpoint } from '../endpoint';
import {
  className,
  date,
  id,
  listQuery,
  pageOf,
  positiveMoney,
  queryNumber,
  reason,
  searchText,
  text,
  year,
} from '../fields';
import { feeOffice, feeViewers } from './access';
import { invoiceStatuses } from './rules';

export const invoiceItem = z.object({
  feeHeadId: z.string().nullable(),
  name: z.string(),
  amount: z.number(),
});

export const invoice = z.object({
  id: z.string(),
  studentId: z.string(),
  studentName: z.string(),
  admissionNo: z.string(),
  title: z.string(),
  items: z.array(invoiceItem),
  total: z.number(),
  paid: z.number(),
  waived: z.number(),
  balance: z.number(),
  status: z.enum(invoiceStatuses),
  issuedOn: z.string(),
  dueDate: z.string(),
  overdue: z.boolean(),
  /** A voided invoice counts in no total, whatever its balance. */
  voided: z.boolean(),
  voidReason: z.string().nullable(),
});
export type Invoice = z.infer<typeof invoice>;

const invoiceView = z.enum(['open', 'overdue', 'settled', 'voided']);
export type InvoiceView = z.infer<typeof invoiceView>;

export const listInvoices = endpoint({
  method: 'GET',
  path: '/invoices',
  summary: "Invoices: a student's by due date, otherwise newest first. Voided ones only with `view=voided`",
  access: feeViewers,
  input: listQuery({ studentId: id, runId: id, view: invoiceView, q: searchText }),
  reply: pageOf(invoice),
});

export const createInvoice = endpoint({
  method: 'POST',
  path: '/invoices',
  summary: 'Issue a one-off invoice to a student',
  access: feeOffice,
  input: z.object({ studentId: id, name: text(80), amount: positiveMoney, dueDate: date }),
  reply: invoice,
});

export const getInvoice = endpoint({
  method: 'GET',
  path: '/invoices/:id',
  summary: 'An invoice',
  access: feeViewers,
  reply: invoice,
});

export const waiveInvoice = endpoint({
  method: 'POST',
  path: '/invoices/:id/waive',
  summary: "Waive all or part of an invoice's balance",
  access: feeOffice,
  input: z.object({ amount: positiveMoney, reason }),
  reply: invoice,
});

export const voidInvoice = endpoint({
  method: 'POST',
  path: '/invoices/:id/void',
  summary: 'Void an invoice that has no standing or pending payment, which frees its heads',
  access: feeOffice,
  input: z.object({ reason }),
  reply: invoice,
});

const runSummary = z.object({
  className: z.string(),
  year: z.number(),
  studentCount: z.number(),
  invoiceCount: z.number(),
  total: z.number(),
  /** The part of `total` that standing concessions waive. */
  waived: z.number(),
});
export type RunSummary = z.infer<typeof runSummary>;

const invoiceRun = runSummary.extend({ id: z.string(), date: z.string(), voided: z.boolean() });
export type InvoiceRun = z.infer<typeof invoiceRun>;

export const previewInvoices = endpoint({
  method: 'GET',
  path: '/invoices/preview',
  summary: 'What generating would issue, for each class that has something unbilled',
  access: feeOffice,
  input: z.object({ year: queryNumber.optional() }),
  reply: pageOf(runSummary.extend({ headNames: z.array(z.string()) })),
});

export const generateInvoices = endpoint({
  method: 'POST',
  path: '/invoices/generate',
  summary: "Bill a class's unbilled heads: an invoice for each student and due date",
  access: feeOffice,
  input: z.object({ className, year: year.optional() }),
  reply: invoiceRun,
});

export const listInvoiceRuns = endpoint({
  method: 'GET',
  path: '/invoice-runs',
  summary: 'Generation runs, newest first',
  access: feeOffice,
  input: listQuery({ year: queryNumber }),
  reply: pageOf(invoiceRun),
});

export const voidInvoiceRun = endpoint({
  method: 'POST',
  path: '/invoice-runs/:id/void',
  summary: "Void a run's invoices, keeping those with a standing or pending payment",
  access: feeOffice,
  input: z.object({ reason }),
  reply: z.object({ voidedCount: z.number(), keptCount: z.number() }),
});
