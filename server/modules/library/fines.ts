import type { Loan } from '@chalkline/domain/library/loans';
import { dotted } from '@chalkline/domain/words';
import type { Scoped } from '../../context';
import { conflict } from '../../http/errors';
import { audit } from '../audit/trail';
import { getLoanInScope } from './loans';

type FineStatus = NonNullable<Loan['fineStatus']>;

const auditActions: Record<FineStatus, string> = {
  paid: 'fine.paid',
  waived: 'fine.waived',
  unpaid: 'fine.reopened',
};

export function auditFine(ctx: Scoped, action: string, loan: Loan, previous?: Loan, reason?: string): void {
  const pickFine = ({ fine, fineStatus }: Loan) => ({ fine, fineStatus });
  audit(ctx, {
    action,
    recordId: loan.id,
    subject: dotted(loan.borrowerName, loan.title),
    before: previous && pickFine(previous),
    after: pickFine(loan),
    reason,
  });
}

/** Settles an unpaid fine or, with `unpaid`, reopens a settled one. */
export function setFineStatus(ctx: Scoped, loanId: string, fineStatus: FineStatus, reason?: string): Loan {
  const previous = getLoanInScope(ctx, loanId);
  if (previous.status === 'open') throw conflict('Return the book first. Its fine is settled after that.');
  if (!previous.fineStatus) throw conflict('This loan has no fine.');
  const isAllowed =
    fineStatus === 'unpaid' ? previous.fineStatus !== 'unpaid' : previous.fineStatus === 'unpaid';
  if (!isAllowed) throw conflict(`This fine is already ${previous.fineStatus}.`);

  ctx.db.update('loans', loanId, { fineStatus });
  const loan = { ...previous, fineStatus };
  auditFine(ctx, auditActions[fineStatus], loan, previous, reason);
  return loan;
}
