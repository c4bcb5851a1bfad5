import { formatDate } from '@chalkline/domain/dates';
import type { GatewayOrder } from '@chalkline/domain/fees/payments';
import { useNav } from '@/hooks/useNav';
import { useMoney } from '@/hooks/useProfile';
import { Table } from '../ui/Table';
import { feeTopics, getPaymentBadge } from './labels';

export function PendingOrders({ orders }: { orders: GatewayOrder[] }) {
  const nav = useNav();
  const formatAmount = useMoney();
  if (orders.length === 0) return null;
  return (
    <Table
      items={orders}
      getRow={(order) => ({
        title: 'Online payment',
        subtitle: `Started ${formatDate(order.date)}`,
        topic: feeTopics.online,
        value: formatAmount(order.amount),
        badge: getPaymentBadge(order),
      })}
      onItemPress={({ paymentId }) => nav.go('Payment', { id: paymentId })}
    />
  );
}
