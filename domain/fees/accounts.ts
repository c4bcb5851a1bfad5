import { z } from 'zod';
import { endpoint } from '../endpoint';
import { id, listQuery, pageOf, positiveMoney, reason } from '../fields';
import { student } from '../students';
import { feeOffice, feeViewers } from './access';
import { invoice } from './invoices';
import { gatewayOrder, paymentMethod, receiptSummary } from './payments';

/** billed − waived − (collected − refunded) = outstanding − credit */
export const feeTotals = z.object({
  billed: z.number(),
  waived: z.number(),
  collected: z.number(),
  refunded: z.number(),
  outstanding: z.number(),
  credit: z.number(),
});
export type FeeTotals = z.infer<typeof feeTotals>;

const feeAccount = feeTotals.extend({
  student,
  overdue: z.number(),
  /** Every open invoice by due date, then the latest settled ones. */
  invoices: z.array(invoice),
  receipts: z.array(receiptSummary),
  pendingOrders: z.array(gatewayOrder),
});
export type FeeAccount = z.infer<typeof feeAccount>;

export const getFeeAccount = endpoint({
  method: 'GET',
  path: '/students/:id/fees',
  summary: "A student's totals, invoices, latest receipts and pending payments",
  access: feeViewers,
  reply: feeAccount,
});

const ledgerEntry = z.object({
  id: z.string(),
  date: z.string(),
  kind: z.enum([
    'invoice',
    'void',
    'waiver',
    'waiverReversal',
    'payment',
    'paymentReversal',
    'creditUse',
    'refund',
  ]),
  note: z.string(),
  invoiceId: z.string().nullable(),
  paymentId: z.string().nullable(),
  /** The change in what is outstanding. */
  change: z.number(),
  creditChange: z.number(),
  /** What is outstanding after this entry. */
  balance: z.number(),
});
export type LedgerEntry = z.infer<typeof ledgerEntry>;

export const listLedgerEntries = endpoint({
  method: 'GET',
  path: '/students/:id/ledger',
  summary: "Every change to a student's balance, newest first",
  access: feeViewers,
  input: listQuery({}),
  reply: pageOf(ledgerEntry),
});

export const applyCredit = endpoint({
  method: 'POST',
  path: '/students/:id/credit/apply',
  summary: "Set a student's credit against one invoice, or against the oldest",
  access: feeOffice,
  input: z.object({ amount: positiveMoney, invoiceId: id.optional() }),
  reply: feeTotals,
});

export const refundCredit = endpoint({
  method: 'POST',
  path: '/students/:id/credit/refund',
  summary: 'Record that credit was paid back to the family',
  access: feeOffice,
  input: z.object({ amount: positiveMoney, method: paymentMethod, reason }),
  reply: feeTotals,
});
