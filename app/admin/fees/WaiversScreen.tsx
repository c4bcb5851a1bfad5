import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '@chalkline/domain/dates';
import { getFeeSummary } from '@chalkline/domain/fees/reports';
import { listConcessions, listWaivers, type Concession, type Waiver } from '@chalkline/domain/fees/waivers';
import { dotted } from '@chalkline/domain/words';
import { feeTopics, reversedBadge } from '@/components/fees/labels';
import { studentNameColumn } from '@/components/fees/layouts';
import { describeConcession } from '@/components/fees/StudentConcessions';
import { AmountCard } from '@/components/money/AmountCard';
import { Segments } from '@/components/ui/Choices';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { createStatusColumn } from '@/components/ui/statusColumn';
import type { Column } from '@/components/ui/Table';
import { gutter } from '@/constants/theme';
import { useNav } from '@/hooks/useNav';
import { useMoney } from '@/hooks/useProfile';
import { usePaged, useRead } from '@/hooks/useRead';

const waiverColumns: Column<Waiver>[] = [
  studentNameColumn,
  { title: 'Date', format: 'date', getValue: ({ date }) => date },
  { title: 'Invoice', flex: 1.7, getValue: ({ invoiceTitle }) => invoiceTitle },
  { title: 'Reason', flex: 1.7, getValue: ({ reason }) => reason },
  { title: 'Granted by', flex: 1.4, getValue: ({ grantedBy }) => grantedBy ?? 'Concession' },
  { title: 'Amount', format: 'money', flex: 1.5, getValue: ({ amount }) => amount },
  createStatusColumn(({ reversed }) =>
    reversed ? reversedBadge : { label: 'Waived', ...feeTopics.waivers },
  ),
];

const concessionColumns: Column<Concession>[] = [
  studentNameColumn,
  { title: 'Reason', flex: 2, getValue: ({ reason }) => reason },
  { title: 'Fee head', getValue: ({ feeHeadName }) => feeHeadName ?? 'Every fee' },
  { title: 'Percent off', format: 'percent', getValue: ({ percent }) => percent },
];

function WaiverList() {
  const nav = useNav();
  const formatAmount = useMoney();
  const read = usePaged(listWaivers, {});
  const { data: summary } = useRead(getFeeSummary, {});
  return (
    <List
      read={read}
      empty={{
        topic: feeTopics.waivers,
        message: 'Nothing has been waived',
        action: { label: 'Find an invoice', icon: 'search', onPress: () => nav.go('Invoices') },
      }}
      header={
        !!summary?.waived && (
          <AmountCard gradient="pink" label="Waived in all" amount={formatAmount(summary.waived)} />
        )
      }
      columns={waiverColumns}
      getRow={({ studentName, invoiceTitle, reason, date, amount, reversed }) => ({
        title: studentName,
        subtitle: `${invoiceTitle}\n${dotted(formatDate(date), reason)}`,
        value: formatAmount(amount),
        badge: reversed && reversedBadge,
      })}
      onItemPress={({ invoiceId }) => nav.go('Invoice', { id: invoiceId })}
    />
  );
}

function ConcessionList() {
  const nav = useNav();
  const read = usePaged(listConcessions, {});
  return (
    <List
      read={read}
      empty={{
        topic: feeTopics.waivers,
        message: 'No standing concessions',
        action: { label: 'Find a student', icon: 'search', onPress: () => nav.go('FeeCounter') },
      }}
      columns={concessionColumns}
      getRow={(concession) => ({
        title: concession.studentName,
        avatarName: concession.studentName,
        subtitle: dotted(describeConcession(concession), concession.reason),
      })}
      onItemPress={({ studentId }) => nav.go('FeeCounter', { studentId })}
    />
  );
}

const viewOptions = [
  { value: 'waivers', label: 'Waivers' },
  { value: 'concessions', label: 'Concessions' },
];

export default function WaiversScreen() {
  const [view, setView] = useState('waivers');
  return (
    <Screen scrollable={false}>
      <View style={styles.segments}>
        <Segments label="Show" options={viewOptions} value={view} onChange={setView} />
      </View>
      {view === 'waivers' ? <WaiverList /> : <ConcessionList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: gutter, paddingTop: gutter },
});
