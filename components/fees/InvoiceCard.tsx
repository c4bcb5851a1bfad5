import type { Invoice } from '@chalkline/domain/fees/invoices';
import { useNav } from '@/hooks/useNav';
import { useMoney } from '@/hooks/useProfile';
import { ProgressBar } from '../charts/ProgressBar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { getInvoiceBadge, overdueBadge } from './labels';
import { describeDueDate } from './layouts';

export function InvoiceCard({ invoice }: { invoice: Invoice }) {
  const { id, title, total, balance, overdue, status } = invoice;
  const nav = useNav();
  const formatAmount = useMoney();
  const badge = getInvoiceBadge(invoice);
  return (
    <Touchable
      label={`${title}, ${badge.label}, balance ${formatAmount(balance)}, ${describeDueDate(invoice)}`}
      onPress={() => nav.go('Invoice', { id })}
    >
      <Card>
        <Row gap={12} align="flex-start">
          <Stack grow gap={2}>
            <Text weight="semibold">{title}</Text>
            <Text variant="caption" muted>
              {describeDueDate(invoice)}
            </Text>
          </Stack>
          <Stack gap={0} align="flex-end">
            <Text variant="title">{formatAmount(balance || total)}</Text>
            {status === 'partial' && <Text variant="caption" muted>{`left of ${formatAmount(total)}`}</Text>}
          </Stack>
        </Row>
        {status === 'partial' && (
          <ProgressBar label="Share settled" percent={(100 * (total - balance)) / total} tone="success" />
        )}
        <Row wrap>
          <Badge {...badge} />
          {overdue && <Badge {...overdueBadge} />}
        </Row>
      </Card>
    </Touchable>
  );
}
