import { z } from 'zod';
import { members } from '../access';
import { endpoint } from '../endpoint';
import { id, listQuery, pageOf, reason, searchText, text } from '../fields';
import { librarians } from './access';

export const loan = z.object({
  id: z.string(),
  bookId: z.string(),
  title: z.string(),
  copyId: z.string(),
  barcode: z.string(),
  userId: z.string(),
  borrowerName: z.string(),
  borrowerDetail: z.string(),
  issuedAt: z.string(),
  dueAt: z.string(),
  /** The date on which the loan closed, whatever its `status`. */
  returnedAt: z.string().nullable(),
  status: z.enum(['open', 'returned', 'renewed', 'lost']),
  daysLate: z.number(),
  /** For an open loan, the fine so far. */
  fine: z.number(),
  /** Null until the loan closes with a fine. */
  fineStatus: z.enum(['unpaid', 'paid', 'waived']).nullable(),
});
export type Loan = z.infer<typeof loan>;

const loanFilter = z.enum(['open', 'overdue', 'unpaid', 'closed']);
export type LoanFilter = z.infer<typeof loanFilter>;

/** Any text, so that a misread code is reported as unknown. */
export const scannedCode = text(200);

export const listLoans = endpoint({
  method: 'GET',
  path: '/loans',
  summary: "One's own or one's children's loans; a librarian sees all. `q` searches borrowers",
  access: members,
  saved: true,
  input: listQuery({ userId: id, studentId: id, bookId: id, status: loanFilter, q: searchText }),
  reply: pageOf(loan),
});

export const getLoan = endpoint({
  method: 'GET',
  path: '/loans/:id',
  summary: 'A loan',
  access: members,
  reply: loan,
});

export const createLoan = endpoint({
  method: 'POST',
  path: '/loans',
  summary: 'Issue a copy to a student or a member of staff',
  access: librarians,
  input: z.object({ barcode: scannedCode, userId: id }),
  reply: loan,
});

export const returnLoan = endpoint({
  method: 'POST',
  path: '/loans/return',
  summary: 'Return a copy. `heldFor` names the borrower it is now set aside for',
  access: librarians,
  input: z.object({ barcode: scannedCode }),
  reply: loan.extend({ heldFor: z.string().nullable() }),
});

export const renewLoan = endpoint({
  method: 'POST',
  path: '/loans/:id/renew',
  summary: 'Close a loan and open a new one from today. Replies with the new loan',
  access: members,
  reply: loan,
});

export const payFine = endpoint({
  method: 'POST',
  path: '/loans/:id/fine/pay',
  summary: "Record that a closed loan's fine was paid at the desk",
  access: librarians,
  reply: loan,
});

export const waiveFine = endpoint({
  method: 'POST',
  path: '/loans/:id/fine/waive',
  summary: "Waive a closed loan's fine",
  access: librarians,
  input: z.object({ reason }),
  reply: loan,
});

export const reopenFine = endpoint({
  method: 'POST',
  path: '/loans/:id/fine/reopen',
  summary: 'Reverse the payment or waiver of a fine',
  access: librarians,
  input: z.object({ reason }),
  reply: loan,
});
