import type { FeeTotals, LedgerEntry } from '@chalkline/domain/fees/accounts';
import type { Scoped } from '../../context';
import { found } from '../../http/errors';
import { today } from '../../time';

interface NewLedgerEntry extends Partial<FeeTotals> {
  studentId: string;
  kind: LedgerEntry['kind'];
  note: string;
  invoiceId?: string;
  paymentId?: string;
}

/** Each amount of `entry` is a change to that total. The table refuses an entry that does not balance. */
export function postLedgerEntry(ctx: Scoped, entry: NewLedgerEntry): void {
  const { billed = 0, waived = 0, collected = 0, refunded = 0, outstanding = 0, credit = 0 } = entry;
  const { studentId, kind, note, invoiceId, paymentId } = entry;
  ctx.db.insert('feeLedger', {
    institutionId: ctx.institution.id,
    studentId,
    date: today(ctx),
    kind,
    note,
    invoiceId,
    paymentId,
    billed,
    waived,
    collected,
    refunded,
    outstanding,
    credit,
  });
}

/** `outstanding` is what the student owes, and `credit` what the institution holds for them. */
export const getStudentBalance = ({ db, institution }: Scoped, studentId: string): FeeTotals =>
  found(
    db.get<FeeTotals>(
      `SELECT total(billed) AS billed, total(waived) AS waived, total(collected) AS collected,
         total(refunded) AS refunded, total(outstanding) AS outstanding, total(credit) AS credit
       FROM feeLedger WHERE studentId = ? AND institutionId = ?`,
      studentId,
      institution.id,
    ),
    'Student',
  );

export const getInstitutionTotals = ({ db, institution }: Scoped): FeeTotals =>
  found(db.get<FeeTotals>('SELECT * FROM feeTotals WHERE institutionId = ?', institution.id), 'Institution');
