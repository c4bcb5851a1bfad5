import type { Copy } from './books';
import type { Borrower, CodeMatches } from './desk';

export type ScanMeaning =
  | { kind: 'unknown' }
  | { kind: 'copy'; copy: Copy }
  | { kind: 'borrower'; borrower: Borrower }
  | { kind: 'ambiguous'; copy: Copy | null; borrowers: Borrower[] };

/** `returning`: no borrower is selected. `firstCopy`: one was just selected. `nextCopy`: any later scan. */
export type DeskStage = 'returning' | 'firstCopy' | 'nextCopy';

/** Admission numbers, staff numbers and barcodes are separate series, so one code can match several. */
export function interpretScan(
  { copy, borrowers, nameMatches }: CodeMatches,
  stage: DeskStage,
  selectedUserId?: string,
): ScanMeaning {
  const [borrower] = borrowers;
  // The selected borrower's own number may be their card, scanned twice.
  const expectsCopy = stage === 'firstCopy' && !borrowers.some(({ id }) => id === selectedUserId);
  if (copy && (!borrower || expectsCopy)) return { kind: 'copy', copy };
  if (!borrower)
    return nameMatches.length > 0
      ? { kind: 'ambiguous', copy: null, borrowers: nameMatches }
      : { kind: 'unknown' };

  const candidateCopy = stage !== 'returning' || copy?.status === 'onLoan' ? copy : null;
  if (candidateCopy || borrowers.length > 1) return { kind: 'ambiguous', copy: candidateCopy, borrowers };
  return { kind: 'borrower', borrower };
}

export const rescanDelayMs = 3000;

/** A camera reports a code on every frame. The filter passes it again only after `rescanDelayMs` out of view. */
export function createRepeatFilter(): (code: string, nowMs: number) => boolean {
  const lastSeenByCode = new Map<string, number>();
  return (code, nowMs) => {
    const lastSeenMs = lastSeenByCode.get(code) ?? -Infinity;
    lastSeenByCode.set(code, nowMs);
    return nowMs - lastSeenMs >= rescanDelayMs;
  };
}
