import { addDays, formatDate } from '@chalkline/domain/dates';
import type { Copy } from '@chalkline/domain/library/books';
import type { Loan } from '@chalkline/domain/library/loans';
import { loanDays, maxStudentLoans } from '@chalkline/domain/library/rules';
import type { Scoped } from '../../context';
import { newId } from '../../db/db';
import { conflict, Refusal } from '../../http/errors';
import { today } from '../../time';
import { getEligibleBorrower } from './borrowers';
import { detachHold, findCopyByBarcode, getCopy } from './copies';
import { auditFine } from './fines';
import { advanceQueue, findOpenHoldId, releaseHold } from './holdQueue';
import { countBorrowerLoans, getLoanInScope } from './loans';

/** The copy with `barcode`, after its book's expired holds have lapsed. Refuses a lost copy. */
function getCirculatingCopy(ctx: Scoped, barcode: string): Copy {
  const copy = findCopyByBarcode(ctx, barcode);
  if (!copy) throw new Refusal(404, 'unknown_barcode', `No copy has the barcode ${barcode}.`);
  if (copy.status === 'lost') throw conflict(`This copy of “${copy.title}” is marked as lost.`, 'lost');
  advanceQueue(ctx, copy.bookId);
  return getCopy(ctx, copy.id);
}

function openLoan(ctx: Scoped, { bookId, copyId, userId }: Pick<Loan, 'bookId' | 'copyId' | 'userId'>): Loan {
  const id = newId();
  const issuedAt = today(ctx);
  const dueAt = addDays(issuedAt, loanDays);
  ctx.db.insert('loans', { id, institutionId: ctx.institution.id, bookId, copyId, userId, issuedAt, dueAt });
  return getLoanInScope(ctx, id);
}

/** Closes the copy's open loan and fixes its fine. Undefined when the copy is not on loan. */
function closeLoan(ctx: Scoped, copyId: string, status: Exclude<Loan['status'], 'open'>): Loan | undefined {
  const id = ctx.db.value(`SELECT id FROM loans WHERE copyId = ? AND status = 'open'`, copyId);
  if (!id) return undefined;
  const { fine } = getLoanInScope(ctx, id);
  ctx.db.update('loans', id, {
    status,
    returnedAt: today(ctx),
    fine,
    fineStatus: fine > 0 ? 'unpaid' : null,
  });
  const loan = getLoanInScope(ctx, id);
  if (fine > 0) auditFine(ctx, 'fine.charged', loan);
  return loan;
}

export function issueCopy(ctx: Scoped, barcode: string, userId: string): Loan {
  const borrower = getEligibleBorrower(ctx, userId);
  const { id: copyId, bookId, title, status, borrowerName, dueAt } = getCirculatingCopy(ctx, barcode);
  if (dueAt)
    throw conflict(`“${title}” is already out to ${borrowerName}, due ${formatDate(dueAt)}.`, 'already_out');
  if (status === 'held' && ctx.db.value('SELECT userId FROM holds WHERE copyId = ?', copyId) !== userId)
    throw conflict(`This copy of “${title}” is held for ${borrowerName}.`, 'held');
  if (borrower.role === 'student' && countBorrowerLoans(ctx, userId, 'open') >= maxStudentLoans)
    throw conflict(
      `${borrower.name} already has ${maxStudentLoans} books on loan. Return one first.`,
      'loan_limit',
    );

  // Any copy of the book fulfils the borrower's hold, and frees the copy that was set aside.
  const holdId = findOpenHoldId(ctx, bookId, userId);
  if (holdId) releaseHold(ctx, holdId, 'collected');
  ctx.db.update('bookCopies', copyId, { status: 'onLoan' });
  advanceQueue(ctx, bookId);
  return openLoan(ctx, { bookId, copyId, userId });
}

function shelveCopy(ctx: Scoped, { id, bookId }: Copy): Copy {
  ctx.db.update('bookCopies', id, { status: 'available' });
  advanceQueue(ctx, bookId);
  return getCopy(ctx, id);
}

export function returnCopy(ctx: Scoped, barcode: string): Loan & { heldFor: string | null } {
  const copy = getCirculatingCopy(ctx, barcode);
  const loan = closeLoan(ctx, copy.id, 'returned');
  if (!loan) {
    const holdNote = copy.status === 'held' ? ` It is held for ${copy.borrowerName}.` : '';
    throw conflict(`This copy of “${copy.title}” is not on loan.${holdNote}`, 'not_on_loan');
  }
  return { ...loan, heldFor: shelveCopy(ctx, copy).borrowerName };
}

/** Returns the new loan. */
export function renewOpenLoan(ctx: Scoped, loan: Loan): Loan {
  if (loan.status !== 'open') throw conflict('This loan is already closed.');
  if (loan.daysLate > 0)
    throw conflict('An overdue book cannot be renewed. Return it to the library.', 'overdue');
  getEligibleBorrower(ctx, loan.userId);
  advanceQueue(ctx, loan.bookId);
  if (
    ctx.db.has(
      `SELECT 1 FROM holds WHERE bookId = ? AND status = 'waiting' AND userId <> ?`,
      loan.bookId,
      loan.userId,
    )
  )
    throw conflict('Someone is waiting for this book, so it cannot be renewed.', 'reserved');
  closeLoan(ctx, loan.copyId, 'renewed');
  return openLoan(ctx, loan);
}

export function markCopyLost(ctx: Scoped, id: string): Copy {
  const { bookId, status } = getCopy(ctx, id);
  if (status === 'lost') throw conflict('This copy is already marked as lost.');
  closeLoan(ctx, id, 'lost');
  detachHold(ctx, id);
  ctx.db.update('bookCopies', id, { status: 'lost' });
  advanceQueue(ctx, bookId);
  return getCopy(ctx, id);
}

export function markCopyFound(ctx: Scoped, id: string): Copy {
  const copy = getCopy(ctx, id);
  if (copy.status !== 'lost') throw conflict('This copy is not marked as lost.');
  return shelveCopy(ctx, copy);
}
