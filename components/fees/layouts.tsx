import { formatDate } from '@chalkline/domain/dates';
import type { Invoice } from '@chalkline/domain/fees/invoices';
import type { ReceiptSummary } from '@chalkline/domain/fees/payments';
import type { Student } from '@chalkline/domain/students';
import { dotted } from '@chalkline/domain/words';
import { useNav } from '@/hooks/useNav';
import { useMoney } from '@/hooks/useProfile';
import { createStatusColumn } from '../ui/statusColumn';
import type { Column, ItemLayout } from '../ui/Table';
import { Text } from '../ui/Text';
import {
  feeTopics,
  getInvoiceBadge,
  getPaymentBadge,
  methodLabels,
  overdueBadge,
  reversedBadge,
} from './labels';

export const studentNameColumn: Column<{ studentName: string }> = {
  title: 'Student',
  flex: 1.5,
  getValue: ({ studentName }) => studentName,
};

export const studentIdentityColumns: Column<Pick<Student, 'name' | 'admissionNo' | 'sectionLabel'>>[] = [
  { title: 'Student', flex: 1.6, getValue: ({ name }) => name },
  { title: 'Admission no', getValue: ({ admissionNo }) => admissionNo },
  { title: 'Section', getValue: ({ sectionLabel }) => sectionLabel ?? 'Left' },
];

export const describeDueDate = ({ dueDate, overdue }: Invoice) =>
  `${overdue ? 'Was due' : 'Due'} ${formatDate(dueDate)}`;

/** `showStudent` is for lists that mix students. */
export function useInvoiceLayout({ showStudent = false } = {}): ItemLayout<Invoice> {
  const nav = useNav();
  const formatAmount = useMoney();
  return {
    columns: [
      ...(showStudent ? [studentNameColumn] : []),
      { title: 'Invoice', flex: 2.2, getValue: ({ title }) => title },
      {
        title: 'Due',
        format: 'date',
        getValue: ({ dueDate }) => dueDate,
        renderCell: ({ dueDate, overdue }) =>
          overdue ? <Text tone="danger">{`${formatDate(dueDate)}\nOverdue`}</Text> : undefined,
      },
      { title: 'Total', format: 'money', flex: 1.3, getValue: ({ total }) => total },
      {
        title: 'Balance',
        format: 'money',
        flex: 1.3,
        getValue: ({ balance, voided }) => (voided ? null : balance),
      },
      createStatusColumn(getInvoiceBadge),
    ],
    getRow: (invoice) => ({
      title: showStudent ? invoice.studentName : invoice.title,
      subtitle: showStudent ? `${invoice.title}\n${describeDueDate(invoice)}` : describeDueDate(invoice),
      value: formatAmount(invoice.balance || invoice.total),
      badge: invoice.overdue ? overdueBadge : getInvoiceBadge(invoice),
    }),
    onItemPress: ({ id }) => nav.go('Invoice', { id }),
  };
}

export function useReceiptLayout({ showStudent = false } = {}): ItemLayout<ReceiptSummary> {
  const nav = useNav();
  const formatAmount = useMoney();
  const officeColumns: Column<ReceiptSummary>[] = [
    studentNameColumn,
    { title: 'Cashier', flex: 1.4, getValue: ({ cashierName }) => cashierName },
    { title: 'Reference', getValue: ({ reference }) => reference },
  ];
  return {
    columns: [
      { title: 'Receipt', getValue: ({ receiptNo }) => receiptNo },
      { title: 'Date', format: 'date', getValue: ({ date }) => date },
      ...(showStudent ? officeColumns : []),
      { title: 'Method', flex: 0.8, getValue: ({ method }) => methodLabels[method] },
      { title: 'Amount', format: 'money', flex: 1.5, getValue: ({ amount }) => amount },
      createStatusColumn(({ reversed }) => getPaymentBadge({ status: 'success', reversed }), { flex: 1.1 }),
    ],
    getRow: (receipt) => ({
      title: showStudent ? receipt.studentName : receipt.receiptNo,
      subtitle: dotted(
        showStudent && receipt.receiptNo,
        formatDate(receipt.date),
        methodLabels[receipt.method],
      ),
      topic: showStudent ? undefined : feeTopics.receipts,
      value: formatAmount(receipt.amount),
      badge: receipt.reversed && reversedBadge,
    }),
    onItemPress: ({ paymentId }) => nav.go('Payment', { id: paymentId }),
  };
}
