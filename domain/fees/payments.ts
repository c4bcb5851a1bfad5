import { z } from 'zod';
import { endpoint } from '../endpoint';
import {
  blankable,
  date,
  done,
  id,
  listQuery,
  pageOf,
  positiveMoney,
  reason,
  searchText,
  text,
} from '../fields';
import { feeOffice, feeViewers } from './access';
import { invoiceItem } from './invoices';

export const paymentMethod = z.enum(['online', 'cash', 'cheque']);
export type PaymentMethod = z.infer<typeof paymentMethod>;
const paymentStatus = z.enum(['pending', 'success', 'failed']);
export type PaymentStatus = z.infer<typeof paymentStatus>;

/** The path to which the gateway sends the payer back. */
export const getReturnPath = (paymentId: string) => `/app/fees/payments/${paymentId}`;

const payment = z.object({
  id: z.string(),
  invoiceId: z.string(),
  studentId: z.string(),
  amount: z.number(),
  /** The whole sum that was paid, of which `amount` is this invoice's share. */
  totalAmount: z.number(),
  method: paymentMethod,
  status: paymentStatus,
  at: z.string(),
  localTime: z.string(),
  reference: z.string().nullable(),
  receiptNo: z.string().nullable(),
  reversed: z.boolean(),
  gatewayOrderId: z.string().nullable(),
  /** Set only while the payment is pending. */
  checkoutUrl: z.string().nullable(),
  /** The gateway reports another amount or currency, and the office has yet to resolve it. */
  mismatched: z.boolean(),
});
export type Payment = z.infer<typeof payment>;

export const listPayments = endpoint({
  method: 'GET',
  path: '/payments',
  summary: 'Payments, newest first',
  access: feeViewers,
  input: listQuery({ invoiceId: id, studentId: id }),
  reply: pageOf(payment),
});

export const createPayment = endpoint({
  method: 'POST',
  path: '/payments',
  summary:
    "Pay an invoice or, with `studentId` alone, a student's oldest invoices. Replies with the first Payment",
  access: feeViewers,
  input: z
    .object({
      invoiceId: id.optional(),
      studentId: id.optional(),
      amount: positiveMoney,
      method: paymentMethod,
      reference: blankable(text(80)),
    })
    .refine((input) => input.invoiceId || input.studentId, { path: ['invoiceId'], message: 'Required' }),
  reply: payment,
});

export const getPayment = endpoint({
  method: 'GET',
  path: '/payments/:id',
  summary: 'A payment',
  access: feeViewers,
  reply: payment,
});

export const checkPayment = endpoint({
  method: 'POST',
  path: '/payments/:id/check',
  summary: 'Ask the gateway about an online payment now',
  access: feeViewers,
  reply: payment,
});

export const reversePayment = endpoint({
  method: 'POST',
  path: '/payments/:id/reverse',
  summary: "Reverse a payment's whole receipt. An online payment becomes credit",
  access: feeOffice,
  input: z.object({ reason }),
  reply: payment,
});

export const receiptSummary = z.object({
  id: z.string(),
  /** The receipt's first Payment, through which it is read and reversed. */
  paymentId: z.string(),
  receiptNo: z.string(),
  studentId: z.string(),
  studentName: z.string(),
  amount: z.number(),
  method: paymentMethod,
  reference: z.string().nullable(),
  cashierName: z.string().nullable(),
  date: z.string(),
  reversed: z.boolean(),
});
export type ReceiptSummary = z.infer<typeof receiptSummary>;

const receipt = receiptSummary.extend({
  institutionName: z.string(),
  currency: z.string(),
  admissionNo: z.string(),
  sectionLabel: z.string().nullable(),
  localTime: z.string(),
  reversalReason: z.string().nullable(),
  invoices: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      dueDate: z.string(),
      items: z.array(invoiceItem),
      total: z.number(),
      paid: z.number(),
      balance: z.number(),
    }),
  ),
  /** The part of `amount` that became credit. */
  credited: z.number(),
  /** What the student owed on all invoices just after this payment. */
  balance: z.number(),
});
export type Receipt = z.infer<typeof receipt>;

export const getReceipt = endpoint({
  method: 'GET',
  path: '/payments/:id/receipt',
  summary: 'The receipt of a successful payment',
  access: feeViewers,
  reply: receipt,
});

export const listReceipts = endpoint({
  method: 'GET',
  path: '/receipts',
  summary: 'Receipts, newest first. `q` takes a receipt number, or the start of a cheque number',
  access: feeOffice,
  input: listQuery({ date, q: searchText }),
  reply: pageOf(receiptSummary),
});

export const gatewayOrder = z.object({
  id: z.string(),
  paymentId: z.string(),
  studentName: z.string(),
  amount: z.number(),
  date: z.string(),
  status: paymentStatus,
  mismatched: z.boolean(),
  /** What the gateway says it received, where that differs from the order. */
  reportedAmount: z.number().nullable(),
  reportedCurrency: z.string().nullable(),
});
export type GatewayOrder = z.infer<typeof gatewayOrder>;

const orderView = z.enum([...paymentStatus.options, 'mismatched']);
export type OrderView = z.infer<typeof orderView>;

export const listGatewayOrders = endpoint({
  method: 'GET',
  path: '/gateway/orders',
  summary: 'Online payments as the gateway knows them, newest first',
  access: feeOffice,
  input: listQuery({ view: orderView }),
  reply: pageOf(gatewayOrder),
});

export const resolvePayment = endpoint({
  method: 'POST',
  path: '/payments/:id/resolve',
  summary: 'Mark as failed an online payment that is mismatched, or still pending after 30 minutes',
  access: feeOffice,
  input: z.object({ reason }),
  reply: payment,
});

const gatewaySettings = z.object({ profileId: z.string().nullable() });

export const getGatewaySettings = endpoint({
  method: 'GET',
  path: '/gateway/settings',
  summary: "The institution's own profile in the gateway, if it has one",
  access: feeOffice,
  reply: gatewaySettings,
});

export const updateGatewaySettings = endpoint({
  method: 'PUT',
  path: '/gateway/settings',
  summary: "Set the gateway profile that receives the institution's payments",
  access: ['admin:unlimited'],
  input: z.object({ profileId: blankable(text(64)) }),
  reply: gatewaySettings,
});

export const receiveWebhook = endpoint({
  method: 'POST',
  path: '/gateway/webhook',
  summary: 'A signed event from the gateway. The server then asks the gateway for the status',
  access: 'public',
  rawBody: true,
  reply: done,
});
