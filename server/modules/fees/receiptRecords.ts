import type { Receipt } from '@chalkline/domain/fees/payments';
import type { Scoped } from '../../context';
import { conflict, found } from '../../http/errors';
import { invoiceItemsColumn } from './invoiceRecords';
import { addLocalTime, type PaymentRecord } from './paymentRecords';

/** A ReceiptSummary, for `receipts r`. */
export const receiptColumns = `r.id, r.receiptNo, r.studentId, r.studentName, r.amount, r.method, r.reference, r.date,
  r.reversalReason IS NOT NULL AS "reversed:bool", (SELECT name FROM users WHERE id = r.cashierId) AS cashierName,
  (SELECT min(id) FROM payments WHERE receiptId = r.id) AS paymentId`;

type ReceiptRow = Omit<Receipt, 'invoices' | 'localTime' | 'institutionName' | 'currency'> & { at: string };

export function getPaymentReceipt(ctx: Scoped, { receiptId }: PaymentRecord): Receipt {
  if (!receiptId) throw conflict('Only a successful payment has a receipt.');
  const row = ctx.db.get<ReceiptRow>(
    `SELECT ${receiptColumns}, r.at, r.sectionLabel, r.reversalReason, r.credited, r.balance, s.admissionNo
     FROM receipts r JOIN students s ON s.id = r.studentId WHERE r.id = ?`,
    receiptId,
  );
  const invoices = ctx.db.all<Receipt['invoices'][number]>(
    `SELECT i.id, i.title, i.dueDate, i.total, p.applied AS paid, p.balanceAfter AS balance, ${invoiceItemsColumn}
     FROM payments p JOIN invoices i ON i.id = p.invoiceId WHERE p.receiptId = ? ORDER BY p.id`,
    receiptId,
  );
  const { name: institutionName, currency } = ctx.institution;
  return { ...addLocalTime(ctx, found(row, 'Receipt')), invoices, institutionName, currency };
}
