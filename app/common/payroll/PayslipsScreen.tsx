import { formatMonth, formatShortDate } from '@chalkline/domain/dates';
import { listPayslips, type Payslip } from '@chalkline/domain/payroll/payslips';
import { AmountCard } from '@/components/money/AmountCard';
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

const describePayment = ({ paidOn }: Payslip) =>
  paidOn ? `Paid on ${formatShortDate(paidOn)}` : 'Not paid yet';

export default function PayslipsScreen() {
  const nav = useNav();
  const formatAmount = useMoney();
  const read = usePaged(listPayslips, { userId: useProfile().user.id });
  // With the payroll duty, the reply includes the caller's own drafts.
  const payslips = read.data?.filter(({ status }) => status !== 'draft');
  const latest = payslips?.[0];
  return (
    <Screen scrollable={false}>
      <List
        read={{ ...read, data: payslips }}
        header={
          latest && (
            <AmountCard
              gradient="info"
              label={`Net pay for ${formatMonth(latest.month)}`}
              amount={formatAmount(latest.net)}
              caption={describePayment(latest)}
            />
          )
        }
        empty={{ topic: topics.payslips, message: 'No payslips yet' }}
        columns={columns}
        getRow={(payslip) => ({
          title: formatMonth(payslip.month),
          topic: topics.payslips,
          subtitle: describePayment(payslip),
          value: formatAmount(payslip.net),
          badge: runBadges[payslip.status],
        })}
        onItemPress={({ id }) => nav.go('Payslip', { id })}
      />
    </Screen>
  );
}
