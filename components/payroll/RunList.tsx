import { formatMonth } from '@chalkline/domain/dates';
import type { PayrollRun } from '@chalkline/domain/payroll/runs';
import { counted } from '@chalkline/domain/words';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useMoney } from '@/hooks/useProfile';
import type { PagedRead } from '@/hooks/useRead';
import { List } from '../ui/List';
import type { Action } from '../ui/States';
import { createStatusColumn } from '../ui/statusColumn';
import type { Column } from '../ui/Table';
import { runBadges } from './runBadges';

const columns: Column<PayrollRun>[] = [
  { title: 'Month', flex: 1.3, getValue: ({ month }) => formatMonth(month) },
  createStatusColumn(({ status }) => runBadges[status]),
  { title: 'Paid on', format: 'date', getValue: (run) => run.paidOn },
  { title: 'Staff', format: 'number', flex: 0.5, getValue: (run) => run.staffCount },
  { title: 'Gross pay', format: 'money', getValue: (run) => run.gross },
  { title: 'Net pay', format: 'money', getValue: (run) => run.net },
];

export function RunList({ read, createAction }: { read: PagedRead<PayrollRun>; createAction: Action }) {
  const nav = useNav();
  const formatAmount = useMoney();
  return (
    <List
      read={read}
      empty={{ topic: topics.payroll, message: 'No payroll runs yet', action: createAction }}
      columns={columns}
      getRow={(run) => ({
        title: formatMonth(run.month),
        topic: topics.payroll,
        subtitle: counted(run.staffCount, 'payslip'),
        value: formatAmount(run.net),
        badge: runBadges[run.status],
      })}
      onItemPress={({ id }) => nav.go('PayrollRun', { id })}
    />
  );
}
