import { useEffect } from 'react';
import { formatLocalTime } from '@chalkline/domain/dates';
import { checkPayment, type Payment } from '@chalkline/domain/fees/payments';
import { useMoney } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';
import { reloadReads } from '@/services/api/queries';
import { DetailRow, SummaryCard } from '../ui/Details';
import { Text } from '../ui/Text';
import { feeTopics, getPaymentBadge } from './labels';

const pollIntervalMs = 5000;

const wordings = {
  pending: {
    title: 'Waiting for the bank',
    explanation:
      'If you have paid, do not pay again: the receipt appears here once the bank confirms. A payment that you did not finish is cancelled after 30 minutes.',
  },
  failed: {
    title: 'Payment failed',
    explanation:
      'The invoice has not changed. If your bank has charged you, give the office the reference below.',
  },
  mismatched: {
    title: 'The office needs to review this',
    explanation: 'The bank reported a different amount or currency, so nothing has been credited yet.',
  },
};

/** An online payment that has not succeeded. Has the server ask the gateway, repeatedly while it is pending. */
export function UnsettledPayment({ payment }: { payment: Payment }) {
  const { id, status, mismatched } = payment;
  const formatAmount = useMoney();
  const { data: latest } = useRead(
    checkPayment,
    { id },
    { everyMs: status === 'pending' ? pollIntervalMs : undefined },
  );
  const changed = latest !== undefined && (latest.status !== status || latest.mismatched !== mismatched);
  useEffect(() => {
    if (changed) void reloadReads();
  }, [changed]);

  const { title, explanation } =
    wordings[mismatched ? 'mismatched' : status === 'failed' ? 'failed' : 'pending'];
  return (
    <SummaryCard title={title} topic={feeTopics.online} badge={getPaymentBadge(payment)}>
      <Text>{explanation}</Text>
      <DetailRow label="Amount" value={formatAmount(payment.totalAmount)} />
      <DetailRow label="Started" value={formatLocalTime(payment.localTime)} />
      <DetailRow label="Reference" value={payment.gatewayOrderId} />
    </SummaryCard>
  );
}
