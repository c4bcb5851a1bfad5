import type { PaymentMethod } from '@chalkline/domain/fees/payments';
import type { Student } from '@chalkline/domain/students';
import type { Member } from '../../context';
import { newId } from '../../db/db';
import { today } from '../../time';
import { audit } from '../audit/trail';
import { adjustInvoice, allocateToInvoices, assertAmountWithin } from './invoiceRecords';
import { getStudentBalance, postLedgerEntry } from './ledger';

/** Refuses an `amount` above the student's credit. Returns the fields of its audit row. */
function checkWithdrawal(ctx: Member, student: Student, amount: number) {
  const { credit } = getStudentBalance(ctx, student.id);
  assertAmountWithin(ctx, amount, credit, 'credit');
  return {
    recordId: student.id,
    subject: student.name,
    before: { credit },
    after: { credit: credit - amount },
  };
}

/** No money changes hands, so there is no receipt and nothing in the takings. */
export function applyCredit(ctx: Member, student: Student, totalAmount: number, invoiceId?: string): void {
  const allocations = allocateToInvoices(ctx, student.id, totalAmount, invoiceId);
  const auditFields = checkWithdrawal(ctx, student, totalAmount);
  for (const { invoice, amount } of allocations) {
    adjustInvoice(ctx, invoice.id, { paid: amount });
    postLedgerEntry(ctx, {
      studentId: student.id,
      invoiceId: invoice.id,
      kind: 'creditUse',
      note: invoice.title,
      outstanding: -amount,
      credit: -amount,
    });
  }
  audit(ctx, { action: 'credit.applied', ...auditFields });
}

export function refundCredit(
  ctx: Member,
  student: Student,
  { amount, method, reason }: { amount: number; method: PaymentMethod; reason: string },
): void {
  const auditFields = checkWithdrawal(ctx, student, amount);
  const studentId = student.id;
  ctx.db.insert('refunds', {
    id: newId(),
    institutionId: ctx.institution.id,
    studentId,
    cashierId: ctx.user.id,
    date: today(ctx),
    method,
    amount,
  });
  postLedgerEntry(ctx, { studentId, kind: 'refund', note: reason, refunded: amount, credit: -amount });
  audit(ctx, { action: 'credit.refunded', ...auditFields, reason });
}
