import type { Hold } from '@chalkline/domain/library/holds';
import { dotted } from '@chalkline/domain/words';
import { createStatusColumn } from '../ui/statusColumn';
import type { Column, ItemLayout } from '../ui/Table';
import { describeHoldTiming, getHoldBadge } from './badges';
import { CancelHoldButton } from './CancelHoldButton';

const describeHold = (hold: Hold) =>
  `${dotted(getHoldBadge(hold).label, hold.barcode)}\n${describeHoldTiming(hold)}`;

const queueColumns: Column<Hold>[] = [
  { title: 'Borrower', flex: 1.2, getValue: (hold) => hold.borrowerName },
  { title: 'Class or post', flex: 1.3, getValue: (hold) => hold.borrowerDetail },
  { title: 'Copy', getValue: (hold) => hold.barcode },
  { title: 'When', flex: 1.9, getValue: describeHoldTiming },
  createStatusColumn(getHoldBadge),
];

/** The holds on one book, for a librarian. */
export const bookQueueLayout: ItemLayout<Hold> = {
  columns: queueColumns,
  getRow: (hold) => ({
    title: hold.borrowerName,
    subtitle: `${hold.borrowerDetail}\n${describeHold(hold)}`,
    topic: getHoldBadge(hold),
  }),
  renderActions: (hold) => <CancelHoldButton key={hold.id} iconOnly hold={hold} />,
  actionsWidth: 56,
};

/** The holds on every book, for a librarian. */
export const allHoldsLayout: ItemLayout<Hold> = {
  ...bookQueueLayout,
  columns: [{ title: 'Title', flex: 1.8, getValue: (hold) => hold.title }, ...queueColumns],
  getRow: (hold) => ({
    title: hold.title,
    subtitle: `${hold.borrowerName}\n${describeHold(hold)}`,
    topic: getHoldBadge(hold),
  }),
};
