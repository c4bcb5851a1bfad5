import { getReceipt } from '@chalkline/domain/fees/payments';
import { gutter } from '@/constants/theme';
import { themedStyles } from '@/contexts/appearance';
import { useNav } from '@/hooks/useNav';
import { useMoney } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/Details';
import { IconCircle } from '../ui/Icon';
import { Section, Stack } from '../ui/Layout';
import { Loaded } from '../ui/States';
import { Table } from '../ui/Table';
import { Text } from '../ui/Text';
import { getPaymentBadge } from './labels';
import { getReceiptFacts } from './printReceipt';

export function ReceiptDetails({ paymentId }: { paymentId: string }) {
  const styles = useStyles();
  const nav = useNav();
  const formatAmount = useMoney();
  const read = useRead(getReceipt, { id: paymentId });
  return (
    <Loaded read={read}>
      {(receipt) => (
        <>
          <Card>
            <Stack align="center" gap={4} style={styles.amount}>
              <IconCircle {...getPaymentBadge({ status: 'success', reversed: receipt.reversed })} size={64} />
              <Text variant="figure">{formatAmount(receipt.amount)}</Text>
              <Text weight="semibold" align="center" tone={receipt.reversed ? 'danger' : 'success'}>
                {receipt.reversed ? `Reversed: ${receipt.reversalReason}` : 'Payment received'}
              </Text>
            </Stack>
            {getReceiptFacts(receipt).map(([label, value]) => (
              <DetailRow key={label} label={label} value={value} />
            ))}
            {receipt.credited > 0 && (
              <DetailRow label="Kept as credit" value={formatAmount(receipt.credited)} />
            )}
            <DetailRow label="Balance after payment" value={formatAmount(receipt.balance)} />
          </Card>
          <Section title="Paid towards">
            <Table
              items={receipt.invoices}
              exportColumns={[]}
              getRow={({ title, paid, balance }) => ({
                title,
                subtitle:
                  balance > 0
                    ? `${formatAmount(balance)} left after this payment`
                    : 'Nothing left after this payment',
                value: formatAmount(paid),
              })}
              onItemPress={({ id }) => nav.go('Invoice', { id })}
            />
          </Section>
        </>
      )}
    </Loaded>
  );
}

const useStyles = themedStyles((colors) => ({
  amount: { paddingBottom: gutter, borderBottomWidth: 1, borderColor: colors.border },
}));
