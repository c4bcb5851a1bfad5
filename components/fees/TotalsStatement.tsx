import type { FeeTotals } from '@chalkline/domain/fees/accounts';
import { getSettledPercent } from '@chalkline/domain/fees/rules';
import { formatMoney, type MoneyLocale } from '@chalkline/domain/money';
import { ProgressBar } from '../charts/ProgressBar';
import { DetailRow } from '../ui/Details';
import { Text } from '../ui/Text';

/** Leads from what was billed to what is outstanding, one line for each term. */
export function TotalsStatement({ totals, locale }: { totals: FeeTotals; locale: MoneyLocale }) {
  const { billed, waived, collected, refunded, credit, outstanding } = totals;
  const settledPercent = getSettledPercent(totals);
  const adjustmentsByLabel = {
    Waived: -waived,
    Collected: -collected,
    Refunded: refunded,
    'Held as credit': credit,
  };
  return (
    <>
      <DetailRow label="Billed" value={formatMoney(billed, locale)} />
      {Object.entries(adjustmentsByLabel).map(
        ([label, amount]) =>
          amount !== 0 && <DetailRow key={label} label={label} value={formatMoney(amount, locale)} />,
      )}
      <DetailRow emphasized label="Outstanding" value={formatMoney(outstanding, locale)} />
      {settledPercent !== null && (
        <>
          <ProgressBar label="Share of fees paid" percent={settledPercent} tone="success" />
          <Text variant="caption" muted>{`${settledPercent}% of fees paid`}</Text>
        </>
      )}
    </>
  );
}
