import { sumField } from '@chalkline/domain/collections';
import type { CodeMatches, LibraryAccount } from '@chalkline/domain/library/desk';
import type { Scoped } from '../../context';
import { findBorrowersByName, findBorrowersByNumber } from './borrowers';
import { findCopyByBarcode } from './copies';
import { isOpenHold, listOpenHolds } from './holds';
import { countInstitutionLoans, listBorrowerLoans, loanConditions } from './loans';

/** Checks no scope. */
export function loadAccount(ctx: Scoped, userId: string): LibraryAccount {
  const openLoans = listBorrowerLoans(ctx, userId, 'open');
  const unpaidLoans = listBorrowerLoans(ctx, userId, 'unpaid');
  const fineTotal = sumField([...openLoans, ...unpaidLoans], 'fine');
  return { openLoans, unpaidLoans, holds: listOpenHolds(ctx, userId), fineTotal };
}

export function findCodeMatches(ctx: Scoped, code: string): CodeMatches {
  const copy = findCopyByBarcode(ctx, code) ?? null;
  const borrowers = findBorrowersByNumber(ctx, code);
  // The user index also holds phone numbers, which an unknown barcode must not match.
  const mayBeName = !copy && borrowers.length === 0 && !/\d/.test(code);
  return { copy, borrowers, nameMatches: mayBeName ? findBorrowersByName(ctx, code) : [] };
}

export function summariseDesk(ctx: Scoped) {
  const { db, institution } = ctx;
  return {
    openCount: countInstitutionLoans(ctx, 'open'),
    overdueCount: countInstitutionLoans(ctx, 'overdue'),
    holdCount: db.number(
      `SELECT count(*) FROM holds h WHERE institutionId = ? AND ${isOpenHold}`,
      institution.id,
    ),
    unpaidTotal: db.number(
      `SELECT sum(fine) FROM loans l WHERE institutionId = ? AND ${loanConditions.unpaid}`,
      institution.id,
    ),
  };
}
