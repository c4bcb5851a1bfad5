import { useEffect } from 'react';
import { formatLocalTime } from '@chalkline/domain/dates';
import { getInvoice } from '@chalkline/domain/fees/invoices';
import { checkPayment, type Payment } from '@chalkline/domain/fees/payments';
import { useMoney, useProfile } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';
import { reloadReads } from '@/services/api/queries';
import { DetailRow, SummaryCard } from '../ui/Details';
import { Text } from '../ui/Text';
import { feeTopics, getPaymentBadge } from './labels';

const pollIntervalMs = 5000;

const wordings = {
  pending: {
    title: 'Waiting for the bank',
    familyText:
      'If you have paid, do not pay again: the receipt appears here once the bank confirms. A payment that you did not finish is cancelled after 30 minutes.',
    officeText:
      'The receipt appears here once the bank confirms. If it is still pending after 30 minutes, you can mark it as resolved.',
  },
  failed: {
    title: 'Payment failed',
    familyText:
      'The invoice has not changed. If your bank has charged you, give the office the reference below.',
    officeText:
      'The invoice has not changed. If the family was charged, look up the reference at the gateway.',
  },
  mismatched: {
    title: 'The office needs to review this',
    familyText: 'The bank reported a different amount or currency, so nothing has been credited yet.',
    officeText:
      'The gateway reported a different amount or currency, so nothing has been credited. Look up the reference at the gateway.',
  },
};

/** An online payment that has not succeeded. Has the server ask the gateway, repeatedly while it is pending. */
export function UnsettledPayment({ payment }: { payment: Payment }) {
  const { id, status, mismatched } = payment;
  const { family } = useProfile();
  const formatAmount = useMoney();
  const { data: invoice } = useRead(getInvoice, { id: payment.invoiceId });
  const { data: latest } = useRead(
    checkPayment,
    { id },
    { everyMs: status === 'pending' ? pollIntervalMs : undefined },
  );
  const changed = latest !== undefined && (latest.status !== status || latest.mismatched !== mismatched);
  useEffect(() => {
    if (changed) void reloadReads();
  }, [changed]);

  const { title, familyText, officeText } =
    wordings[mismatched ? 'mismatched' : status === 'failed' ? 'failed' : 'pending'];
  return (
    <SummaryCard title={title} topic={feeTopics.online} badge={getPaymentBadge(payment)}>
      <Text>{family ? familyText : officeText}</Text>
      <DetailRow label="Student" value={invoice?.studentName} />
      <DetailRow label="Amount" value={formatAmount(payment.totalAmount)} />
      <DetailRow label="Started" value={formatLocalTime(payment.localTime)} />
      <DetailRow label="Reference" value={payment.gatewayOrderId} />
    </SummaryCard>
  );
}
