import type { Payment } from '@chalkline/domain/fees/payments';
import type { Member, Scoped } from '../../context';
import { newId } from '../../db/db';
import { found } from '../../http/errors';
import { localTime } from '../../time';
import { visibleStudent } from '../students/scope';
import { allocateToInvoices, getVisibleInvoice } from './invoiceRecords';
import { getScopeCondition, getScopeParams } from './scope';

// A Payment is one invoice's share of a receipt or of a gateway order, and takes its state from them.
export const paymentSource = `payments p LEFT JOIN receipts r ON r.id = p.receiptId
  LEFT JOIN gatewayOrders o ON o.id = p.gatewayOrderId`;
export const paymentColumns = `p.id, p.invoiceId, p.studentId, p.amount, p.gatewayOrderId, p.receiptId, r.receiptNo, r.reference,
  coalesce(r.method, 'online') AS method, coalesce(o.status, 'success') AS status, coalesce(r.at, o.createdAt) AS at,
  r.reversalReason IS NOT NULL AS "reversed:bool", coalesce(o.mismatched, 0) AS "mismatched:bool",
  coalesce(r.amount, o.amount) AS totalAmount,
  iif(o.status = 'pending' AND NOT o.mismatched, o.checkoutUrl, NULL) AS checkoutUrl`;

export type PaymentRecord = Payment & { receiptId: string | null };
export type PaymentRow = Omit<PaymentRecord, 'localTime'>;

export const addLocalTime = <Row extends { at: string }>({ institution }: Scoped, row: Row) =>
  Object.assign(row, {
    localTime: localTime(row.at, institution.timezone),
  });

export function getVisiblePayment(ctx: Member, id: string): PaymentRecord {
  const row = ctx.db.get<PaymentRow>(
    `SELECT ${paymentColumns} FROM ${paymentSource} WHERE p.id = @id AND ${getScopeCondition(ctx, 'p')}`,
    { id, ...getScopeParams(ctx) },
  );
  return addLocalTime(ctx, found(row, 'Payment'));
}

export interface PaymentRequest {
  studentId?: string;
  invoiceId?: string;
  amount: number;
}

export type PaymentShare = Pick<Payment, 'id' | 'invoiceId' | 'amount'>;

/** Checks a request against the caller's scope and the balance, and splits it into a share for each invoice. */
export function planPayment(ctx: Member, { studentId, invoiceId = '', amount }: PaymentRequest) {
  const student = visibleStudent(ctx, studentId ?? getVisibleInvoice(ctx, invoiceId).studentId);
  const shares = allocateToInvoices(ctx, student.id, amount, invoiceId).map((allocation): PaymentShare => ({
    id: newId(),
    invoiceId: allocation.invoice.id,
    amount: allocation.amount,
  }));
  return { student, shares };
}

export function insertPayments(
  ctx: Scoped,
  studentId: string,
  shares: PaymentShare[],
  gatewayOrderId?: string,
): void {
  for (const share of shares) {
    ctx.db.insert('payments', { ...share, institutionId: ctx.institution.id, studentId, gatewayOrderId });
  }
}

/** The Payment that stands for a whole receipt or order. */
export const getFirstPaymentId = (shares: PaymentShare[]): string => found(shares[0], 'Payment').id;
