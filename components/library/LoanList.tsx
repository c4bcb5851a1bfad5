import { useState, type ReactNode } from 'react';
import type { Loan } from '@chalkline/domain/library/loans';
import { topics } from '@/constants/topics';
import type { PagedRead } from '@/hooks/useRead';
import { List } from '../ui/List';
import { createStatusColumn } from '../ui/statusColumn';
import type { Column } from '../ui/Table';
import { getLoanBadge } from './badges';
import { LoanSheet } from './LoanSheet';
import { useLoanRow } from './useLoanRow';

const borrowerColumns: Column<Loan>[] = [
  { title: 'Borrower', flex: 1.3, getValue: (loan) => loan.borrowerName },
  { title: 'Class or post', flex: 1.4, getValue: (loan) => loan.borrowerDetail },
];

const closingDateColumn: Column<Loan> = {
  title: 'Closed',
  flex: 1.1,
  format: 'date',
  getValue: (loan) => loan.returnedAt,
};

const getColumns = (showBorrower: boolean, showClosingDate: boolean): Column<Loan>[] => [
  { title: 'Title', flex: 2, getValue: (loan) => loan.title },
  ...(showBorrower ? borrowerColumns : []),
  { title: 'Barcode', getValue: (loan) => loan.barcode },
  { title: 'Due', flex: 1.1, format: 'date', getValue: (loan) => loan.dueAt },
  ...(showClosingDate ? [closingDateColumn] : []),
  { title: 'Fine', flex: 0.5, format: 'money', getValue: (loan) => loan.fine || null },
  createStatusColumn(getLoanBadge, { flex: 1.2 }),
];

interface LoanListProps {
  read: PagedRead<Loan>;
  emptyMessage: string;
  showBorrower?: boolean;
  /** For closed loans: the day of the return, renewal or loss. */
  showClosingDate?: boolean;
  header?: ReactNode;
}

export function LoanList({
  read,
  emptyMessage,
  showBorrower = false,
  showClosingDate = false,
  header,
}: LoanListProps) {
  const getRow = useLoanRow(showBorrower);
  const [selectedLoan, setSelectedLoan] = useState<Loan>();
  return (
    <>
      <List<Loan>
        read={read}
        header={header}
        empty={{ topic: topics.library, message: emptyMessage }}
        columns={getColumns(showBorrower, showClosingDate)}
        getRow={getRow}
        onItemPress={setSelectedLoan}
      />
      {selectedLoan && <LoanSheet loan={selectedLoan} onClose={() => setSelectedLoan(undefined)} />}
    </>
  );
}
