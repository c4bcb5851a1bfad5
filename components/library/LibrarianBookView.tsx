import { useState } from 'react';
import { formatShortDate } from '@chalkline/domain/dates';
import { deleteBook, listCopies, type BookDetails, type Copy } from '@chalkline/domain/library/books';
import { listHolds } from '@chalkline/domain/library/holds';
import { dotted } from '@chalkline/domain/words';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useAll, usePaged } from '@/hooks/useRead';
import { DeleteButton } from '../form/ActionButton';
import { Button, ButtonRow } from '../ui/Button';
import { Section } from '../ui/Layout';
import { List } from '../ui/List';
import { Screen } from '../ui/Screen';
import { ErrorState } from '../ui/States';
import { createStatusColumn } from '../ui/statusColumn';
import { Table, type Column } from '../ui/Table';
import { AddCopiesSheet } from './AddCopiesSheet';
import { copyBadges } from './badges';
import { BookSheet } from './BookSheet';
import { BookSummary } from './BookSummary';
import { CopySheet } from './CopySheet';
import { bookQueueLayout } from './holdLayout';
import { PlaceHoldSheet } from './PlaceHoldSheet';

const copyColumns: Column<Copy>[] = [
  { title: 'Barcode', getValue: (copy) => copy.barcode },
  { title: 'Borrower', flex: 1.5, getValue: (copy) => copy.borrowerName },
  { title: 'Due', format: 'date', getValue: (copy) => copy.dueAt },
  createStatusColumn(({ status }) => copyBadges[status]),
];

export function LibrarianBookView({ book }: { book: BookDetails }) {
  const nav = useNav();
  const copiesRead = usePaged(listCopies, { bookId: book.id });
  const holdsRead = useAll(listHolds, { bookId: book.id });
  const holds = holdsRead.data ?? [];
  const isDeletable = holds.length === 0 && book.lentCopyIds.length === 0;
  const [openSheet, setOpenSheet] = useState<'edit' | 'addCopies' | 'placeHold'>();
  const [selectedCopy, setSelectedCopy] = useState<Copy>();
  const closeSheet = () => setOpenSheet(undefined);

  const header = (
    <>
      <BookSummary book={book}>
        <ButtonRow>
          <Button
            compact
            variant="secondary"
            icon="create-outline"
            label="Edit"
            needsConnection
            onPress={() => setOpenSheet('edit')}
          />
          <Button
            compact
            variant="secondary"
            icon="bookmark-outline"
            label="Place hold"
            needsConnection
            onPress={() => setOpenSheet('placeHold')}
          />
          {isDeletable && (
            <DeleteButton
              iconOnly
              endpoint={deleteBook}
              input={{ id: book.id }}
              recordName="this book and its copies"
              onSuccess={() => nav.back()}
            />
          )}
        </ButtonRow>
      </BookSummary>
      {holdsRead.error && !holdsRead.data && (
        <Section title="Holds">
          <ErrorState error={holdsRead.error} onRetry={() => holdsRead.refetch()} />
        </Section>
      )}
      {holds.length > 0 && (
        <Section title="Holds">
          <Table items={holds} {...bookQueueLayout} />
        </Section>
      )}
      <Section
        title="Copies"
        action={
          book.copies.length > 0 && (
            <Button
              compact
              variant="text"
              icon="print-outline"
              label="Labels"
              onPress={() => nav.go('Labels', { bookId: book.id })}
            />
          )
        }
      />
    </>
  );

  return (
    <Screen
      scrollable={false}
      footer={
        <Button icon="add" label="Add copies" needsConnection onPress={() => setOpenSheet('addCopies')} />
      }
    >
      <List<Copy>
        read={copiesRead}
        header={header}
        empty={{ topic: topics.libraryDesk, message: 'No copies yet. Add one so that it can be lent.' }}
        columns={copyColumns}
        getRow={({ barcode, borrowerName, dueAt, status }) => ({
          title: barcode,
          subtitle: dotted(borrowerName, dueAt && `Due ${formatShortDate(dueAt)}`),
          badge: copyBadges[status],
        })}
        onItemPress={setSelectedCopy}
      />
      {openSheet === 'edit' && <BookSheet book={book} onClose={closeSheet} />}
      {openSheet === 'addCopies' && <AddCopiesSheet book={book} onClose={closeSheet} />}
      {openSheet === 'placeHold' && <PlaceHoldSheet bookId={book.id} onClose={closeSheet} />}
      {selectedCopy && (
        <CopySheet
          copy={selectedCopy}
          wasLent={book.lentCopyIds.includes(selectedCopy.id)}
          onClose={() => setSelectedCopy(undefined)}
        />
      )}
    </Screen>
  );
}
