import { useState } from 'react';
import { getLibraryAccount } from '@chalkline/domain/library/desk';
import type { Loan } from '@chalkline/domain/library/loans';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useMoney } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Section } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Loaded } from '../ui/States';
import { describeHoldTiming, getHoldBadge } from './badges';
import { CancelHoldButton } from './CancelHoldButton';
import { LoanSheet } from './LoanSheet';
import { useLoanRow } from './useLoanRow';

/** The loans, holds and fines of `userId`, who must be the viewer or their child unless the viewer is a librarian. */
export function BorrowerAccount({ userId }: { userId: string }) {
  const read = useRead(getLibraryAccount, { userId });
  const nav = useNav();
  const formatAmount = useMoney();
  const getLoanRow = useLoanRow();
  const [selectedLoan, setSelectedLoan] = useState<Loan>();
  const renderLoan = (loan: Loan) => (
    <ListRow key={loan.id} {...getLoanRow(loan)} onPress={() => setSelectedLoan(loan)} />
  );

  return (
    <Loaded read={read}>
      {({ openLoans, unpaidLoans, holds, fineTotal }) => (
        <>
          {fineTotal > 0 && (
            <Banner
              tone="warning"
              icon="cash"
              message={`${formatAmount(fineTotal)} in fines`}
              detail={
                openLoans.some(({ fine }) => fine > 0)
                  ? 'Includes overdue books that are still out.'
                  : undefined
              }
            />
          )}
          <Section
            title={openLoans.length > 0 ? `On loan (${openLoans.length})` : 'On loan'}
            action={
              <Button
                compact
                variant="text"
                label="Past loans"
                onPress={() => nav.go('PastLoans', { userId })}
              />
            }
          >
            <RowGroup>
              {openLoans.length > 0 ? (
                openLoans.map(renderLoan)
              ) : (
                <ListRow topic={topics.library} title="No books on loan" />
              )}
            </RowGroup>
          </Section>
          {holds.length > 0 && (
            <Section title="Holds">
              <RowGroup>
                {holds.map((hold) => (
                  <ListRow
                    key={hold.id}
                    title={hold.title}
                    subtitle={`${getHoldBadge(hold).label}\n${describeHoldTiming(hold)}`}
                    topic={getHoldBadge(hold)}
                    trailing={<CancelHoldButton iconOnly hold={hold} />}
                    onPress={() => nav.go('Book', { id: hold.bookId })}
                  />
                ))}
              </RowGroup>
            </Section>
          )}
          {unpaidLoans.length > 0 && (
            <Section title="Fines to pay">
              <RowGroup>{unpaidLoans.map(renderLoan)}</RowGroup>
            </Section>
          )}
          {selectedLoan && <LoanSheet loan={selectedLoan} onClose={() => setSelectedLoan(undefined)} />}
        </>
      )}
    </Loaded>
  );
}
