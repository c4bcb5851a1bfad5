import type { Checked } from '@chalkline/domain/endpoint';
import type { listLoans, Loan, LoanFilter } from '@chalkline/domain/library/loans';
import { calculateFine, countDaysLate } from '@chalkline/domain/library/rules';
import type { Member, Scoped } from '../../context';
import { found } from '../../http/errors';
import { page } from '../../http/paging';
import { today } from '../../time';
import { buildUserMatch } from '../users/search';
import { assertBorrowerVisible, borrowerDetail, buildListScope } from './borrowers';

type LoanRow = Omit<Loan, 'daysLate'> & { listedValue: number | null };

const loanTables = `loans l CROSS JOIN users u ON u.id = l.userId
  CROSS JOIN books b ON b.id = l.bookId CROSS JOIN bookCopies c ON c.id = l.copyId`;
const loanColumns = `l.id, l.bookId, b.title, b.value AS listedValue, l.copyId, c.barcode, l.userId,
  u.name AS borrowerName, ${borrowerDetail} AS borrowerDetail,
  l.issuedAt, l.dueAt, l.returnedAt, l.status, l.fine, l.fineStatus`;

/** SQL conditions on `loans l`. `overdue` needs `@today`. */
export const loanConditions: Record<LoanFilter, string> = {
  open: `l.status = 'open'`,
  overdue: `l.status = 'open' AND l.dueAt < @today`,
  unpaid: `l.fineStatus = 'unpaid'`,
  closed: `l.status <> 'open'`,
};

const matchesBorrower = `l.userId IN (
  SELECT id FROM userSearch(@match) hit CROSS JOIN users ON searchId = hit.rowid WHERE institutionId = @scope)`;

function toLoan(ctx: Scoped, row: LoanRow): Loan {
  const daysLate = countDaysLate(row.dueAt, row.returnedAt ?? today(ctx));
  const fine = row.returnedAt ? row.fine : calculateFine(daysLate, row.listedValue, ctx.institution.currency);
  return Object.assign(row, { daysLate, fine });
}

/** A loan of the institution, or 404. */
export function getLoanInScope(ctx: Scoped, id: string): Loan {
  const row = ctx.db.get<LoanRow>(
    `SELECT ${loanColumns} FROM ${loanTables} WHERE l.id = ? AND l.institutionId = ?`,
    id,
    ctx.institution.id,
  );
  return toLoan(ctx, found(row, 'Loan'));
}

export function getVisibleLoan(ctx: Member, id: string): Loan {
  const loan = getLoanInScope(ctx, id);
  assertBorrowerVisible(ctx, loan.userId, 'Loan');
  return loan;
}

/** Open and overdue loans are listed by due date; the others newest first. */
export function listVisibleLoans(ctx: Member, query: Checked<typeof listLoans>) {
  const { status, q } = query;
  const { where, params } = buildListScope(ctx, 'l', query, q ? matchesBorrower : undefined);
  const byDueDate = status === 'open' || status === 'overdue';
  const { items, next } = page<LoanRow>(ctx.db, query, {
    select: loanColumns,
    from: loanTables,
    where: [...where, status && loanConditions[status]],
    orderBy: byDueDate ? ['l.dueAt', 'l.id'] : ['l.id'],
    descending: !byDueDate,
    params: { ...params, today: today(ctx), match: q && buildUserMatch(ctx.institution.id, q) },
  });
  return { items: items.map((row) => toLoan(ctx, row)), next };
}

/** Checks no scope. */
export const listBorrowerLoans = (ctx: Scoped, userId: string, filter: 'open' | 'unpaid') =>
  ctx.db
    .all<LoanRow>(
      `SELECT ${loanColumns} FROM ${loanTables} WHERE l.userId = ? AND ${loanConditions[filter]} ORDER BY l.dueAt, l.id`,
      userId,
    )
    .map((row) => toLoan(ctx, row));

export const countInstitutionLoans = (ctx: Scoped, filter: 'open' | 'overdue') =>
  ctx.db.number(`SELECT count(*) FROM loans l WHERE l.institutionId = @scope AND ${loanConditions[filter]}`, {
    scope: ctx.institution.id,
    today: today(ctx),
  });

export const countBorrowerLoans = (ctx: Scoped, userId: string, filter: 'open' | 'overdue') =>
  ctx.db.number(`SELECT count(*) FROM loans l WHERE l.userId = @userId AND ${loanConditions[filter]}`, {
    userId,
    today: today(ctx),
  });
