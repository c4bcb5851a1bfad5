import { getFeeSummary } from '@chalkline/domain/fees/reports';
import { feeTopics, getPaymentBadge } from '@/components/fees/labels';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Grid, Section } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ErrorState } from '@/components/ui/States';
import { StatGrid } from '@/components/ui/StatGrid';
import { topics } from '@/constants/topics';
import { useWide } from '@/contexts/appearance';
import { useNav } from '@/hooks/useNav';
import { useMoney } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';

export default function FeeOfficeScreen() {
  const nav = useNav();
  const wide = useWide();
  const formatAmount = useMoney();
  const read = useRead(getFeeSummary, {});
  const summary = read.data;
  const formatTile = (amount?: number) => (amount === undefined ? '–' : formatAmount(amount));
  const openReports = () => nav.go('FeeReports');
  const openTakings = () => nav.go('Takings');
  return (
    <Screen
      footer={
        <Button icon={topics.counter.icon} label="Take a payment" onPress={() => nav.go('FeeCounter')} />
      }
    >
      {/* The tiles show dashes while loading, so that the rows below do not move under a finger. */}
      {read.error && !summary ? (
        <ErrorState error={read.error} onRetry={() => read.refetch()} />
      ) : (
        <StatGrid
          gradient
          stats={[
            {
              label: 'Collected today',
              value: formatTile(summary?.collectedToday),
              topic: topics.counter,
              onPress: openTakings,
            },
            {
              label: 'This month',
              value: formatTile(summary?.months.at(-1)?.amount),
              topic: feeTopics.collections,
              onPress: openReports,
            },
            {
              label: 'Outstanding',
              value: formatTile(summary?.outstanding),
              topic: feeTopics.dues,
              onPress: openReports,
            },
            {
              label: 'Credit held',
              value: formatTile(summary?.credit),
              topic: feeTopics.credit,
              onPress: () => nav.go('Credits'),
            },
          ]}
        />
      )}
      <Grid columnCount={wide ? 2 : 1} gap={16}>
        <Section title="Billing">
          <RowGroup>
            <ListRow
              title="Fee heads"
              subtitle="What each class pays, and when"
              topic={feeTopics.heads}
              onPress={() => nav.go('FeeHeads')}
            />
            <ListRow
              title="Generate invoices"
              subtitle="Preview, issue or void a run"
              topic={feeTopics.generation}
              onPress={() => nav.go('GenerateInvoices')}
            />
            <ListRow
              title="Invoices"
              subtitle="Open one to waive or void it"
              topic={feeTopics.invoices}
              onPress={() => nav.go('Invoices')}
            />
            <ListRow
              title="Receipts"
              subtitle="Open one to reprint or reverse it"
              topic={feeTopics.receipts}
              onPress={() => nav.go('Receipts')}
            />
            <ListRow
              title="Online payments"
              subtitle="Pending, received and failed"
              topic={feeTopics.online}
              badge={!!summary?.mismatchCount && getPaymentBadge({ status: 'pending', mismatched: true })}
              onPress={() => nav.go('OnlinePayments')}
            />
          </RowGroup>
        </Section>
        <Section title="Reports">
          <RowGroup>
            <ListRow
              title="Day's takings"
              subtitle="By method and cashier"
              topic={topics.counter}
              onPress={openTakings}
            />
            <ListRow
              title="Collections and dues"
              subtitle="By month, class and age"
              topic={feeTopics.collections}
              onPress={openReports}
            />
            <ListRow
              title="Defaulters"
              subtitle="Who is overdue, and reminders"
              topic={feeTopics.overdue}
              onPress={() => nav.go('Defaulters')}
            />
            <ListRow
              title="Waivers"
              subtitle="Waived amounts and concessions"
              topic={feeTopics.waivers}
              onPress={() => nav.go('Waivers')}
            />
            <ListRow
              title="Credit"
              subtitle="Money held for students"
              topic={feeTopics.credit}
              onPress={() => nav.go('Credits')}
            />
          </RowGroup>
        </Section>
      </Grid>
    </Screen>
  );
}
