import { useState } from 'react';
import { listReceipts } from '@chalkline/domain/fees/payments';
import { getTakings, type Takings } from '@chalkline/domain/fees/reports';
import { counted, dotted } from '@chalkline/domain/words';
import type { Bar } from '@/components/charts/BarChart';
import { ChartCard } from '@/components/fees/ChartCard';
import { feeTopics, methodLabels } from '@/components/fees/labels';
import { useReceiptLayout } from '@/components/fees/layouts';
import { GradientCard } from '@/components/ui/Card';
import { DateInput } from '@/components/ui/DateInput';
import { Grid, Stack } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { onGradient } from '@/constants/theme';
import { useWide } from '@/contexts/appearance';
import { useClock, useMoney } from '@/hooks/useProfile';
import { usePaged, useRead } from '@/hooks/useRead';

function TakingsSummary({ takings }: { takings: Takings }) {
  const { collected, refunded, reversed, receiptCount, byMethod, byCashier } = takings;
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
      <GradientCard gradient="success">
        <Stack gap={2}>
          <Text color={onGradient}>Collected</Text>
          <Text variant="figure" color={onGradient}>
            {formatAmount(collected)}
          </Text>
          <Text color={onGradient}>
            {dotted(
              counted(receiptCount, 'receipt'),
              describeRefunds({ collected, refunded }),
              reversed > 0 && `${formatAmount(reversed)} reversed and not counted`,
            )}
          </Text>
        </Stack>
      </GradientCard>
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
            <DateInput hideLabel label="Day" value={typedDate} onChange={setTypedDate} />
            {receiptsRead.data && (
              <Loaded read={takingsRead}>{(takings) => <TakingsSummary takings={takings} />}</Loaded>
            )}
          </>
        }
      />
    </Screen>
  );
}
