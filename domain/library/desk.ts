import { z } from 'zod';
import { members, roles } from '../access';
import { endpoint } from '../endpoint';
import { librarians } from './access';
import { copyRecord } from './books';
import { hold } from './holds';
import { loan, scannedCode } from './loans';

const borrower = z.object({ id: z.string(), name: z.string(), role: z.enum(roles), detail: z.string() });
export type Borrower = z.infer<typeof borrower>;

const libraryAccount = z.object({
  openLoans: z.array(loan),
  /** Closed loans whose fine is unpaid. */
  unpaidLoans: z.array(loan),
  holds: z.array(hold),
  /** Unpaid fines plus the fines so far on open loans. */
  fineTotal: z.number(),
});
export type LibraryAccount = z.infer<typeof libraryAccount>;

const codeMatches = z.object({
  copy: copyRecord.nullable(),
  /** Borrowers with exactly this admission or staff number. */
  borrowers: z.array(borrower),
  /** Filled only when nothing matches exactly. */
  nameMatches: z.array(borrower),
});
export type CodeMatches = z.infer<typeof codeMatches>;

export const getLibraryAccount = endpoint({
  method: 'GET',
  path: '/library/accounts/:userId',
  summary: "A borrower's open loans, holds and unpaid fines",
  access: members,
  saved: true,
  reply: libraryAccount,
});

export const lookUpCode = endpoint({
  method: 'GET',
  path: '/library/lookup',
  summary: 'The copy and the borrowers that a scanned or typed code may mean',
  access: librarians,
  input: z.object({ code: scannedCode }),
  reply: codeMatches,
});

export const getDeskSummary = endpoint({
  method: 'GET',
  path: '/library/summary',
  summary: "Totals of the institution's loans, holds and unpaid fines",
  access: librarians,
  reply: z.object({
    openCount: z.number(),
    overdueCount: z.number(),
    holdCount: z.number(),
    unpaidTotal: z.number(),
  }),
});
