import { useState } from 'react';
import type { Book } from '@chalkline/domain/library/books';
import { createHold, type Hold } from '@chalkline/domain/library/holds';
import type { Loan } from '@chalkline/domain/library/loans';
import { holdHours } from '@chalkline/domain/library/rules';
import { useOnline } from '@/hooks/useOnline';
import { ActionButton } from '../form/ActionButton';
import { ChildSwitcher } from '../students/ChildSwitcher';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Loaded } from '../ui/States';
import { Text } from '../ui/Text';
import { describeHoldTiming, getHoldBadge } from './badges';
import { BookSummary } from './BookSummary';
import { CancelHoldButton } from './CancelHoldButton';
import { LoanSheet } from './LoanSheet';
import { useLoanRow } from './useLoanRow';
import { useOwnAccount } from './useOwnAccount';

const noticePromise = 'You get a message when a copy is ready.';

function HoldBanner({ hold }: { hold: Hold }) {
  const { label, tone, icon } = getHoldBadge(hold);
  return hold.status === 'ready' ? (
    <Banner tone={tone} icon={icon} message="A copy is set aside" detail={describeHoldTiming(hold)} />
  ) : (
    <Banner tone={tone} icon={icon} message={label} detail={noticePromise} />
  );
}

function OpenLoanRow({ loan }: { loan: Loan }) {
  const getLoanRow = useLoanRow();
  const [sheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          {...getLoanRow(loan)}
          title={`On loan to ${loan.borrowerName}`}
          onPress={() => setSheetOpen(true)}
        />
      </RowGroup>
      {sheetOpen && <LoanSheet loan={loan} onClose={() => setSheetOpen(false)} />}
    </>
  );
}

function explainHold({ available }: Book, online: boolean): string {
  if (!online) return 'Placing a hold needs a connection.';
  return available > 0
    ? `A hold sets a copy aside at the library desk for ${holdHours / 24} days.`
    : `No copy is free, so a hold joins the line. ${noticePromise}`;
}

export function BorrowerBookView({ book }: { book: Book }) {
  const { userId, accountRead } = useOwnAccount();
  const account = accountRead.data;
  const online = useOnline();
  const hold = account?.holds.find(({ bookId }) => bookId === book.id);
  const loan = account?.openLoans.find(({ bookId }) => bookId === book.id);
  const placeHoldButton = !loan && (
    <ActionButton
      key={userId}
      icon="bookmark-outline"
      label="Place hold"
      endpoint={createHold}
      input={{ bookId: book.id, userId }}
      successMessage="Hold placed"
    />
  );
  return (
    <Screen narrow footer={account && (hold ? <CancelHoldButton hold={hold} /> : placeHoldButton)}>
      <ChildSwitcher />
      <BookSummary book={book} />
      {loan && <OpenLoanRow loan={loan} />}
      {hold && <HoldBanner hold={hold} />}
      <Loaded read={accountRead}>
        {() => !hold && !loan && <Text muted>{explainHold(book, online)}</Text>}
      </Loaded>
    </Screen>
  );
}
