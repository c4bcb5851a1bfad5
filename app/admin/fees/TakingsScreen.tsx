import { useState } from 'react';
import { formatDay } from '@chalkline/domain/dates';
import { listReceipts } from '@chalkline/domain/fees/payments';
import { getTakings, type Takings } from '@chalkline/domain/fees/reports';
import { counted, dotted } from '@chalkline/domain/words';
import type { Bar } from '@/components/charts/BarChart';
import { ChartCard } from '@/components/fees/ChartCard';
import { DayPicker } from '@/components/ui/DayPicker';
import { feeTopics, methodLabels } from '@/components/fees/labels';
import { useReceiptLayout } from '@/components/fees/layouts';
import { AmountCard } from '@/components/money/AmountCard';
import { Grid, Section } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { useWide } from '@/contexts/appearance';
import { useClock, useMoney } from '@/hooks/useProfile';
import { usePaged, useRead } from '@/hooks/useRead';

function TakingsSummary({ takings }: { takings: Takings }) {
  const { date, collected, refunded, reversed, receiptCount, byMethod, byCashier } = takings;
  const wide = useWide();
  const formatAmount = useMoney();
  const describeRefunds = (line: Pick<Takings, 'collected' | 'refunded'>) =>
    line.refunded > 0 &&
    `${formatAmount(line.refunded)} refunded, leaving ${formatAmount(line.collected - line.refunded)}`;
  const toBar = (line: Takings['byMethod'][number], cashierName?: string | null): Bar => ({
    label: dotted(cashierName, methodLabels[line.method]),
    value: line.collected,
    valueText: formatAmount(line.collected),
    caption: dotted(counted(line.receiptCount, 'receipt'), describeRefunds(line)),
    tone: 'success',
  });
  return (
    <>
      <AmountCard
        gradient="success"
        label={`Collected on ${formatDay(date)}`}
        amount={formatAmount(collected)}
        caption={dotted(
          counted(receiptCount, 'receipt'),
          describeRefunds({ collected, refunded }),
          reversed > 0 && `${formatAmount(reversed)} reversed and not counted`,
        )}
      />
      {byCashier.length > 0 && (
        <Grid columnCount={wide ? 2 : 1}>
          <ChartCard title="By method" bars={byMethod.map((line) => toBar(line))} />
          <ChartCard title="By cashier" bars={byCashier.map((line) => toBar(line, line.cashierName))} />
        </Grid>
      )}
    </>
  );
}

export default function TakingsScreen() {
  const { today } = useClock();
  const [typedDate, setTypedDate] = useState(today);
  const date = typedDate || today;
  const takingsRead = useRead(getTakings, { date }, { keepPrevious: true });
  const receiptsRead = usePaged(listReceipts, { date }, { keepPrevious: true });
  const layout = useReceiptLayout({ showStudent: true });
  return (
    <Screen scrollable={false}>
      <List
        {...layout}
        read={receiptsRead}
        empty={{ topic: feeTopics.receipts, message: 'No receipts on this day' }}
        header={
          <>
            <DayPicker value={typedDate} today={today} onChange={setTypedDate} />
            {receiptsRead.data && (
              <Loaded read={takingsRead}>{(takings) => <TakingsSummary takings={takings} />}</Loaded>
            )}
            {!!receiptsRead.data?.length && <Section title="Receipts" />}
          </>
        }
      />
    </Screen>
  );
}
