import { StyleSheet } from 'react-native';
import { formatDate } from '@chalkline/domain/dates';
import { getFeeAccount, listLedgerEntries, type LedgerEntry } from '@chalkline/domain/fees/accounts';
import { dotted } from '@chalkline/domain/words';
import { AccountTotals } from '@/components/fees/AccountTotals';
import { DuesRows } from '@/components/fees/StudentDues';
import { describeStudent } from '@/components/students/studentLayout';
import { Card } from '@/components/ui/Card';
import { SummaryCard } from '@/components/ui/Details';
import { Grid } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import type { Column } from '@/components/ui/Table';
import { topics } from '@/constants/topics';
import { useWide } from '@/contexts/appearance';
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
  { title: 'Details', flex: 2.3, getValue: ({ note }) => note },
  {
    title: 'Change in credit',
    format: 'money',
    flex: 1.2,
    getValue: ({ creditChange }) => creditChange || null,
  },
  { title: 'Change in dues', format: 'money', flex: 1.5, getValue: ({ change }) => change || null },
  { title: 'Balance', format: 'money', flex: 1.4, getValue: ({ balance }) => balance },
];

export default function LedgerScreen({ studentId }: { studentId: string }) {
  const nav = useNav();
  const wide = useWide();
  const formatAmount = useMoney();
  const { data: account } = useRead(getFeeAccount, { id: studentId });
  const read = usePaged(listLedgerEntries, { id: studentId });
  const formatChange = (amount: number) => `${amount > 0 ? '+' : ''}${formatAmount(amount)}`;
  const describeBalance = ({ date, balance, creditChange }: LedgerEntry) =>
    dotted(
      formatDate(date),
      `Balance ${formatAmount(balance)}`,
      creditChange !== 0 && `Credit ${formatChange(creditChange)}`,
    );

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
            <Grid columnCount={wide ? 2 : 1}>
              <SummaryCard title={account.student.name} subtitle={describeStudent(account.student)}>
                <DuesRows account={account} />
              </SummaryCard>
              <Card style={styles.totals}>
                <AccountTotals {...account} />
              </Card>
            </Grid>
          )
        }
        columns={columns}
        getRow={(entry) => ({
          title: kindLabels[entry.kind],
          subtitle: `${describeBalance(entry)}\n${entry.note}`,
          value: entry.change === 0 ? undefined : formatChange(entry.change),
        })}
        onItemPress={openEntry}
        isPressable={({ paymentId, invoiceId }) => Boolean(paymentId ?? invoiceId)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { flexGrow: 1, justifyContent: 'center' },
});
