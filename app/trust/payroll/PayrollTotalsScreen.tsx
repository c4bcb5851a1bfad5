import { useState } from 'react';
import { formatMoney } from '@chalkline/domain/money';
import { getPayrollTotals, type InstitutionPayroll } from '@chalkline/domain/payroll/runs';
import { counted } from '@chalkline/domain/words';
import { createCurrencyColumn } from '@/components/money/currencyColumn';
import { PayTotals } from '@/components/payroll/PayTotals';
import { runBadges } from '@/components/payroll/runBadges';
import { type BadgeProps } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { List } from '@/components/ui/List';
import { MonthStepper } from '@/components/ui/MonthStepper';
import { Screen } from '@/components/ui/Screen';
import { createStatusColumn } from '@/components/ui/statusColumn';
import type { Column } from '@/components/ui/Table';
import { topics } from '@/constants/topics';
import { useRead } from '@/hooks/useRead';

const notStartedBadge: BadgeProps = { label: 'Not started', tone: 'neutral', icon: 'ellipse-outline' };

const getBadge = ({ status }: InstitutionPayroll) => (status ? runBadges[status] : notStartedBadge);
const hasFigures = ({ staffCount }: InstitutionPayroll) => staffCount > 0;

const columns: Column<InstitutionPayroll>[] = [
  { title: 'Institution', flex: 2, getValue: (payroll) => payroll.name },
  createStatusColumn(getBadge),
  { title: 'Currency', flex: 0.6, getValue: (payroll) => payroll.currency },
  { title: 'Staff', format: 'number', flex: 0.5, getValue: (payroll) => payroll.staffCount || null },
  createCurrencyColumn('Gross pay', (payroll) => (hasFigures(payroll) ? payroll.gross : null)),
  createCurrencyColumn('Net pay', (payroll) => (hasFigures(payroll) ? payroll.net : null)),
];

export default function PayrollTotalsScreen() {
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const read = useRead(getPayrollTotals, { month: selectedMonth });
  const month = selectedMonth ?? read.data?.month;
  return (
    <Screen scrollable={false}>
      <List
        read={{ ...read, data: read.data?.items }}
        empty={{ topic: topics.payroll, message: 'No institutions yet' }}
        header={
          <>
            {month ? <MonthStepper month={month} onChange={setSelectedMonth} /> : null}
            {read.data?.totals.map((total) => (
              <PayTotals key={total.currency} totals={total} locale={total} />
            ))}
            {read.data?.totals.length === 0 && read.data.items.length > 0 && (
              <Banner tone="info" message="Totals appear once an institution approves this month's payroll" />
            )}
          </>
        }
        columns={columns}
        getRow={(payroll) => ({
          title: payroll.name,
          badge: getBadge(payroll),
          ...(hasFigures(payroll) && {
            subtitle: counted(payroll.staffCount, 'payslip'),
            value: formatMoney(payroll.net, payroll),
          }),
        })}
      />
    </Screen>
  );
}
