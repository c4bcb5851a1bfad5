import { formatDate } from '@chalkline/domain/dates';
import { getFeeAccount, listLedgerEntries, type LedgerEntry } from '@chalkline/domain/fees/accounts';
import { dotted } from '@chalkline/domain/words';
import { AccountTotals } from '@/components/fees/AccountTotals';
import { DuesRows } from '@/components/fees/StudentDues';
import { describeStudent } from '@/components/students/studentLayout';
import { SummaryCard } from '@/components/ui/Details';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import type { Column } from '@/components/ui/Table';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useMoney } from '@/hooks/useProfile';
import { usePaged, useRead } from '@/hooks/useRead';

const kindLabels: Record<LedgerEntry['kind'], string> = {
  invoice: 'Invoice',
  void: 'Invoice voided',
  waiver: 'Waiver',
  waiverReversal: 'Waiver reversed',
  payment: 'Payment',
  paymentReversal: 'Payment reversed',
  creditUse: 'Credit used',
  refund: 'Refund',
};

const columns: Column<LedgerEntry>[] = [
  { title: 'Entry', flex: 1.3, getValue: ({ kind }) => kindLabels[kind] },
  { title: 'Date', format: 'date', getValue: ({ date }) => date },
  { title: 'Details', flex: 3, getValue: ({ note }) => note },
  { title: 'Credit held', format: 'money', getValue: ({ creditChange }) => creditChange || null },
  { title: 'Change in dues', format: 'money', getValue: ({ change }) => change || null },
  { title: 'Balance', format: 'money', getValue: ({ balance }) => balance },
];

export default function LedgerScreen({ studentId }: { studentId: string }) {
  const nav = useNav();
  const formatAmount = useMoney();
  const { data: account } = useRead(getFeeAccount, { id: studentId });
  const read = usePaged(listLedgerEntries, { id: studentId });
  const formatChange = (amount: number) => `${amount > 0 ? '+' : ''}${formatAmount(amount)}`;

  function openEntry({ invoiceId, paymentId }: LedgerEntry) {
    if (paymentId) nav.go('Payment', { id: paymentId });
    else if (invoiceId) nav.go('Invoice', { id: invoiceId });
  }

  return (
    <Screen scrollable={false}>
      <List
        read={read}
        empty={{ topic: topics.fees, message: 'Nothing has been billed yet' }}
        header={
          account && (
            <SummaryCard title={account.student.name} subtitle={describeStudent(account.student)}>
              <AccountTotals {...account} />
              <DuesRows account={account} />
            </SummaryCard>
          )
        }
        columns={columns}
        getRow={({ kind, date, note, change, creditChange, balance }) => ({
          title: `${kindLabels[kind]}: ${note}`,
          subtitle: dotted(
            formatDate(date),
            `Balance ${formatAmount(balance)}`,
            creditChange !== 0 && `Credit ${formatChange(creditChange)}`,
          ),
          value: change === 0 ? undefined : formatChange(change),
        })}
        onItemPress={openEntry}
      />
    </Screen>
  );
}
