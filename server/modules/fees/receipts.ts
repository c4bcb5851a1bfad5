import { sumField } from '@chalkline/domain/collections';
import type { PaymentMethod } from '@chalkline/domain/fees/payments';
import { formatReceiptNo } from '@chalkline/domain/fees/rules';
import { formatMoney } from '@chalkline/domain/money';
import type { Student } from '@chalkline/domain/students';
import type { Scoped } from '../../context';
import { newId } from '../../db/db';
import { conflict } from '../../http/errors';
import { instant, today } from '../../time';
import { audit } from '../audit/trail';
import { nextNumber } from '../institutions/counters';
import { sendNotice } from '../messages/notices';
import { familyUserIds } from '../students/scope';
import { adjustInvoice, getStudentDues } from './invoiceRecords';
import { postLedgerEntry } from './ledger';
import { getFirstPaymentId, type PaymentRecord, type PaymentShare } from './paymentRecords';
import { getPaymentReceipt } from './receiptRecords';

interface ReceiptDetails {
  method: PaymentMethod;
  reference?: string | null;
  cashierId?: string;
  gatewayOrderId?: string;
}

/** The invoice may have been paid, waived or voided while an online payment was on its way. */
function applyShare(ctx: Scoped, receiptId: string, { id, invoiceId, amount }: PaymentShare) {
  const balance = ctx.db.number(
    'SELECT balance FROM invoices WHERE id = ? AND voidReason IS NULL',
    invoiceId,
  );
  const applied = Math.min(amount, balance);
  adjustInvoice(ctx, invoiceId, { paid: applied });
  ctx.db.update('payments', id, { receiptId, applied, balanceAfter: balance - applied });
  return { applied };
}

/** The only function that marks a payment successful. What its invoices no longer need becomes the student's credit. */
export function issueReceipt(
  ctx: Scoped,
  student: Student,
  shares: PaymentShare[],
  details: ReceiptDetails,
): void {
  const id = newId();
  const number = nextNumber(ctx, 'receipt');
  const receiptNo = formatReceiptNo(number);
  const paymentId = getFirstPaymentId(shares);
  const amount = sumField(shares, 'amount');
  const applied = sumField(
    shares.map((share) => applyShare(ctx, id, share)),
    'applied',
  );
  const credited = amount - applied;

  postLedgerEntry(ctx, {
    studentId: student.id,
    paymentId,
    kind: 'payment',
    note: `${receiptNo}, ${details.method}`,
    collected: amount,
    outstanding: -applied,
    credit: credited,
  });
  ctx.db.insert('receipts', {
    ...details,
    id,
    institutionId: ctx.institution.id,
    number,
    receiptNo,
    amount,
    credited,
    balance: getStudentDues(ctx, student.id).outstanding,
    at: instant(ctx),
    date: today(ctx),
    studentId: student.id,
    studentName: student.name,
    sectionLabel: student.sectionLabel,
  });
  audit(ctx, {
    action: 'payment.received',
    recordId: paymentId,
    subject: `${student.name}: ${receiptNo}`,
    after: { amount, method: details.method, credited },
  });
  sendNotice(ctx, {
    userIds: familyUserIds(ctx, [student.id]),
    subject: 'Payment received',
    body: `We have received ${formatMoney(amount, ctx.institution)} for ${student.name}. Your receipt is ${receiptNo}. Thank you.`,
    link: `fees/payments/${paymentId}`,
  });
}

/** Cash and cheques were never really collected. Online money was, so it becomes credit. */
export function reverseReceipt(ctx: Scoped, payment: PaymentRecord, reason: string): void {
  if (payment.status !== 'success') throw conflict('Only a successful payment can be reversed.');
  if (payment.reversed) throw conflict('This receipt has already been reversed.');
  const { id, paymentId, receiptNo, studentId, studentName, method, amount, invoices } = getPaymentReceipt(
    ctx,
    payment,
  );
  const applied = sumField(invoices, 'paid');

  ctx.db.update('receipts', id, { reversalReason: reason });
  for (const invoice of invoices) adjustInvoice(ctx, invoice.id, { paid: -invoice.paid });
  postLedgerEntry(ctx, {
    studentId,
    paymentId,
    kind: 'paymentReversal',
    note: `${receiptNo}: ${reason}`,
    outstanding: applied,
    ...(method === 'online' ? { credit: applied } : { collected: -amount }),
  });
  audit(ctx, {
    action: 'payment.reversed',
    recordId: paymentId,
    subject: `${studentName}: ${receiptNo}`,
    before: { amount, method, reversed: false },
    after: { amount, method, reversed: true },
    reason,
  });
  sendNotice(ctx, {
    userIds: familyUserIds(ctx, [studentId]),
    subject: 'Payment reversed',
    body: `Receipt ${receiptNo} of ${formatMoney(amount, ctx.institution)} for ${studentName} was reversed: ${reason}`,
    link: `fees?studentId=${studentId}`,
  });
}
