import { useRef, useState } from 'react';
import { formatDate } from '@chalkline/domain/dates';
import { reportCopyFound, type Copy } from '@chalkline/domain/library/books';
import { lookUpCode, type Borrower } from '@chalkline/domain/library/desk';
import { createLoan, returnLoan, type Loan } from '@chalkline/domain/library/loans';
import { interpretScan, type DeskStage, type ScanMeaning } from '@chalkline/domain/library/scanning';
import { dotted } from '@chalkline/domain/words';
import { useMoney } from '@/hooks/useProfile';
import { useWrite } from '@/hooks/useWrite';
import { request } from '@/services/api/client';
import { formatDaysLate } from './badges';
import { toFailure, useScanLog, type ScanOutcome } from './useScanLog';

export type AmbiguousScan = Extract<ScanMeaning, { kind: 'ambiguous' }> & { code: string };

interface DeskState {
  stage: DeskStage;
  borrower?: Borrower;
  ambiguousScan?: AmbiguousScan;
}

const formatSetAside = (holderName: string | null) => holderName && `Set it aside for ${holderName}`;

/** With a borrower selected, a scanned copy is issued; with none, it is returned. */
export function useDesk() {
  const formatAmount = useMoney();
  const sendIssue = useWrite(createLoan);
  const sendReturn = useWrite(returnLoan);
  const sendFound = useWrite(reportCopyFound);
  const { enqueue, busy, latestEntry, earlierEntries } = useScanLog();
  const [state, setState] = useState<DeskState>({ stage: 'returning' });
  // A queued scan can run before React renders the state left by the previous one.
  const stateRef = useRef(state);

  function updateState(changes: Partial<DeskState>): undefined {
    stateRef.current = { ...stateRef.current, ambiguousScan: undefined, ...changes };
    setState(stateRef.current);
  }

  const selectBorrower = (borrower?: Borrower) =>
    updateState({ borrower, stage: borrower ? 'firstCopy' : 'returning' });

  function describeReturn(loan: Loan & { heldFor: string | null }): ScanOutcome {
    const { title, borrowerName, daysLate, fine, heldFor } = loan;
    return {
      loan,
      tone: fine > 0 || heldFor ? 'warning' : 'success',
      message: `Returned: ${title}`,
      detail: dotted(
        borrowerName,
        daysLate > 0 && formatDaysLate(daysLate),
        fine > 0 && `Fine ${formatAmount(fine)}`,
        formatSetAside(heldFor),
      ),
    };
  }

  function markFound({ id, title }: Copy): Promise<ScanOutcome> {
    return sendFound({ id }).then(
      ({ borrowerName }) => ({
        tone: borrowerName ? 'warning' : 'success',
        message: `Found: ${title}`,
        detail: formatSetAside(borrowerName) ?? 'It can be issued again',
      }),
      (error: unknown) => toFailure('Not marked as found', error),
    );
  }

  const getFoundAction = (copy: Copy) =>
    copy.status === 'lost' && { label: 'Mark as found', onPress: () => enqueue(() => markFound(copy)) };

  function returnCopy(copy: Copy): Promise<ScanOutcome> {
    return sendReturn({ barcode: copy.barcode }).then(describeReturn, (error: unknown) => ({
      ...toFailure('Not returned', error),
      action: getFoundAction(copy),
    }));
  }

  const getReturnAction = (copy: Copy) =>
    copy.status === 'onLoan' && { label: 'Return this copy', onPress: () => enqueue(() => returnCopy(copy)) };

  function issueCopy(copy: Copy, borrower: Borrower): Promise<ScanOutcome> {
    return sendIssue({ barcode: copy.barcode, userId: borrower.id }).then(
      (loan) => ({
        loan,
        tone: 'success',
        message: `Issued: ${loan.title}`,
        detail: dotted(loan.borrowerName, `Due ${formatDate(loan.dueAt)}`),
      }),
      (error: unknown) => ({
        ...toFailure('Not issued', error),
        action: getReturnAction(copy) || getFoundAction(copy),
      }),
    );
  }

  function circulateCopy(copy: Copy): Promise<ScanOutcome> {
    const { borrower } = stateRef.current;
    updateState({ stage: borrower ? 'nextCopy' : 'returning' });
    return borrower ? issueCopy(copy, borrower) : returnCopy(copy);
  }

  async function processCode(code: string): Promise<ScanOutcome | undefined> {
    const { stage, borrower, ambiguousScan } = stateRef.current;
    const meaning = interpretScan(await request(lookUpCode, { code }), stage, borrower?.id);
    switch (meaning.kind) {
      case 'unknown':
        return {
          tone: 'danger',
          message: 'Unknown barcode',
          detail: `No copy or borrower matches “${code}”.`,
        };
      case 'borrower':
        return selectBorrower(meaning.borrower);
      case 'ambiguous':
        return updateState({ ambiguousScan: { ...meaning, code } });
      case 'copy':
        // Until the question is answered, the copy could go to the previous borrower.
        return ambiguousScan
          ? {
              tone: 'danger',
              message: `Skipped: ${meaning.copy.title}`,
              detail: 'Answer the question, then scan it again.',
            }
          : circulateCopy(meaning.copy);
    }
  }

  return {
    ...state,
    busy,
    latestEntry,
    earlierEntries,
    scanCode: (code: string) => enqueue(() => processCode(code)),
    chooseCopy: (copy: Copy) => enqueue(() => circulateCopy(copy)),
    chooseBorrower: (borrower?: Borrower) => enqueue(() => selectBorrower(borrower)),
    dismissQuestion: () => enqueue(() => updateState({})),
  };
}
