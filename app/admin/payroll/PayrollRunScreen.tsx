import { useState } from 'react';
import { formatMonth } from '@chalkline/domain/dates';
import { foldText } from '@chalkline/domain/foldText';
import { formatDayCount } from '@chalkline/domain/payroll/formatting';
import { listPayslips, type Payslip } from '@chalkline/domain/payroll/payslips';
import { getPayrollRun, type RunDetails } from '@chalkline/domain/payroll/runs';
import { dotted } from '@chalkline/domain/words';
import { registerAmounts } from '@/components/payroll/register';
import { PrintDraftButton, RunFooterActions } from '@/components/payroll/RunActions';
import { RunSummary } from '@/components/payroll/RunSummary';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Chips } from '@/components/ui/Choices';
import { Stack } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { LoadedScreen, Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import type { Column, ItemLayout } from '@/components/ui/Table';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useMoney } from '@/hooks/useProfile';
import { useAll, useRead, type Read } from '@/hooks/useRead';

const filters = {
  All: () => true,
  Changed: (payslip: Payslip) => payslip.net !== payslip.previousNet,
  'Unpaid leave': (payslip: Payslip) => payslip.leaveDaysUnpaid > 0 || payslip.approvedLeaveDays > 0,
};
type FilterName = keyof typeof filters;

const matchesQuery = ({ name, staffNo }: Payslip, query: string) =>
  foldText(dotted(name, staffNo)).includes(foldText(query));

function describeUnpaidDays({ leaveDaysUnpaid, typedLeaveDays }: Payslip) {
  if (typedLeaveDays !== null) return `${formatDayCount(typedLeaveDays)} unpaid, typed`;
  return leaveDaysUnpaid > 0 && `${formatDayCount(leaveDaysUnpaid)} unpaid`;
}

function useRegisterLayout(hasPreviousRun: boolean): ItemLayout<Payslip> {
  const nav = useNav();
  const formatAmount = useMoney();

  function getChangeBadge({ net, previousNet }: Payslip): BadgeProps | undefined {
    if (!hasPreviousRun || net === previousNet) return undefined;
    if (previousNet === null) return { label: 'New', tone: 'info', icon: 'person-add' };
    const difference = formatAmount(Math.abs(net - previousNet));
    return net > previousNet
      ? { label: `+${difference}`, tone: 'success', icon: 'arrow-up' }
      : { label: `−${difference}`, tone: 'danger', icon: 'arrow-down' };
  }

  const changeColumn: Column<Payslip> = {
    title: 'From last month',
    format: 'money',
    flex: 1.4,
    getValue: ({ net, previousNet }) =>
      previousNet === null || net === previousNet ? null : net - previousNet,
    renderCell(payslip) {
      const badge = getChangeBadge(payslip);
      return (
        badge && (
          <Stack align="flex-end">
            <Badge {...badge} />
          </Stack>
        )
      );
    },
  };

  return {
    columns: [
      { title: 'Name', flex: 1.7, getValue: (payslip) => payslip.name },
      { title: 'Unpaid days', format: 'number', flex: 0.9, getValue: (payslip) => payslip.leaveDaysUnpaid },
      ...registerAmounts,
      ...(hasPreviousRun ? [changeColumn] : []),
    ],
    getRow: (payslip) => ({
      title: payslip.name,
      avatarName: payslip.name,
      subtitle: describeUnpaidDays(payslip) || payslip.designation,
      value: formatAmount(payslip.net),
      badge: getChangeBadge(payslip),
    }),
    onItemPress: ({ id }) => nav.go('Payslip', { id }),
  };
}

function Register({ run, read }: { run: RunDetails; read: Read<Payslip[]> }) {
  const hasPreviousRun = run.previousNet !== null;
  const layout = useRegisterLayout(hasPreviousRun);
  const [filterName, setFilterName] = useState<FilterName>('All');
  const [query, setQuery] = useState('');
  const searchResults = read.data?.filter((payslip) => matchesQuery(payslip, query));
  const filterNames: FilterName[] = hasPreviousRun
    ? ['All', 'Changed', 'Unpaid leave']
    : ['All', 'Unpaid leave'];
  const filterOptions = filterNames.map((name) => ({
    value: name,
    label: searchResults ? `${name} (${searchResults.filter(filters[name]).length})` : name,
  }));
  const hasPayslips = run.staffCount > 0;
  return (
    <List
      {...layout}
      read={{ ...read, data: searchResults?.filter(filters[filterName]) }}
      empty={{
        topic: topics.payslips,
        message: hasPayslips ? 'No payslips match' : 'Set a salary and its payslip appears here',
      }}
      header={
        <>
          <RunSummary run={run} />
          {hasPayslips && <SearchBox label="Search by name or staff number" onSearch={setQuery} />}
          {hasPayslips && (
            <Chips label="Show" options={filterOptions} value={filterName} onChange={setFilterName} />
          )}
        </>
      }
    />
  );
}

export default function PayrollRunScreen({ id }: { id: string }) {
  const runRead = useRead(getPayrollRun, { id });
  const payslipsRead = useAll(listPayslips, { runId: id });
  return (
    <LoadedScreen read={runRead}>
      {(run) => (
        <Screen
          scrollable={false}
          title={formatMonth(run.month)}
          headerActions={run.status === 'draft' && run.staffCount > 0 && <PrintDraftButton run={run} />}
          footer={<RunFooterActions run={run} />}
        >
          <Register run={run} read={payslipsRead} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
