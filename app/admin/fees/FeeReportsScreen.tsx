import { formatMonth } from '@chalkline/domain/dates';
import type { Reply } from '@chalkline/domain/endpoint';
import { getDues, getFeeSummary } from '@chalkline/domain/fees/reports';
import { counted, dotted } from '@chalkline/domain/words';
import { useExportSheet } from '@/components/exports/exportSources';
import { feeTotalColumns } from '@/components/exports/reportColumns';
import { ChartCard } from '@/components/fees/ChartCard';
import { feeTopics } from '@/components/fees/labels';
import { TotalsStatement } from '@/components/fees/TotalsStatement';
import { SummaryCard } from '@/components/ui/Details';
import { Grid, Stack } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Loaded } from '@/components/ui/States';
import { topics } from '@/constants/topics';
import { useWide } from '@/contexts/appearance';
import { useNav } from '@/hooks/useNav';
import { useInstitution, useMoney } from '@/hooks/useProfile';
import { useRead, type Read } from '@/hooks/useRead';

function Collections({ summary: { months, ...totals } }: { summary: Reply<typeof getFeeSummary> }) {
  const institution = useInstitution();
  const formatAmount = useMoney();
  useExportSheet({ name: 'All fees', columns: feeTotalColumns, items: [{ ...institution, ...totals }] });
  const firstIndex = months.findIndex(({ amount }) => amount > 0);
  return (
    <Stack gap={16}>
      <SummaryCard title="All fees" subtitle="Since the first invoice" topic={topics.fees}>
        <TotalsStatement totals={totals} locale={institution} />
      </SummaryCard>
      <ChartCard
        title="Collections by month"
        bars={(firstIndex < 0 ? [] : months.slice(firstIndex)).map(({ month, amount }) => ({
          label: formatMonth(month),
          value: amount,
          valueText: formatAmount(amount),
          tone: 'success',
        }))}
      />
    </Stack>
  );
}

function Dues({ read }: { read: Read<Reply<typeof getDues>> }) {
  const nav = useNav();
  const formatAmount = useMoney();
  return (
    <Loaded read={read}>
      {({ byClass, byAge }) => (
        <Stack gap={16}>
          <ChartCard
            title="Dues by age"
            bars={byAge.map(({ label, amount }, index) => ({
              label,
              value: amount,
              valueText: formatAmount(amount),
              tone: index === 0 ? 'primary' : 'danger',
            }))}
          />
          <ChartCard
            title="Dues by class"
            bars={byClass.map(({ className, studentCount, outstanding, overdue }) => ({
              label: className ?? 'Students who have left',
              value: outstanding,
              valueText: formatAmount(outstanding),
              caption: dotted(
                counted(studentCount, 'student'),
                overdue > 0 && `${formatAmount(overdue)} overdue`,
              ),
              tone: 'warning',
              onPress: className && overdue > 0 ? () => nav.go('Defaulters', { className }) : undefined,
            }))}
          />
        </Stack>
      )}
    </Loaded>
  );
}

export default function FeeReportsScreen() {
  const nav = useNav();
  const wide = useWide();
  const summaryRead = useRead(getFeeSummary, {});
  const duesRead = useRead(getDues, {});
  return (
    <Screen>
      <Loaded read={summaryRead}>
        {(summary) =>
          summary.billed === 0 && summary.collected === 0 ? (
            <EmptyState
              topic={feeTopics.collections}
              message="Nothing has been billed yet"
              action={{ label: 'Generate invoices', onPress: () => nav.go('GenerateInvoices') }}
            />
          ) : (
            <Grid columnCount={wide ? 2 : 1} gap={16}>
              <Collections summary={summary} />
              <Dues read={duesRead} />
            </Grid>
          )
        }
      </Loaded>
    </Screen>
  );
}
