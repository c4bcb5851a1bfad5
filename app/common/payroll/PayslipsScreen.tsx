import { formatMonth, formatShortDate } from '@chalkline/domain/dates';
import { listPayslips, type Payslip } from '@chalkline/domain/payroll/payslips';
import { registerAmounts } from '@/components/payroll/register';
import { runBadges } from '@/components/payroll/runBadges';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { createStatusColumn } from '@/components/ui/statusColumn';
import type { Column } from '@/components/ui/Table';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useMoney, useProfile } from '@/hooks/useProfile';
import { usePaged } from '@/hooks/useRead';

const columns: Column<Payslip>[] = [
  { title: 'Month', flex: 1.3, getValue: ({ month }) => formatMonth(month) },
  createStatusColumn(({ status }) => runBadges[status]),
  ...registerAmounts,
];

export default function PayslipsScreen() {
  const nav = useNav();
  const formatAmount = useMoney();
  const read = usePaged(listPayslips, { userId: useProfile().user.id });
  return (
    <Screen scrollable={false}>
      <List
        read={read}
        empty={{ topic: topics.payslips, message: 'No payslips yet' }}
        columns={columns}
        getRow={({ month, paidOn, net, status }) => ({
          title: formatMonth(month),
          topic: topics.payslips,
          subtitle: paidOn ? `Paid on ${formatShortDate(paidOn)}` : 'Not paid yet',
          value: formatAmount(net),
          badge: runBadges[status],
        })}
        onItemPress={({ id }) => nav.go('Payslip', { id })}
      />
    </Screen>
  );
}
