import { useState } from 'react';
import { formatDate } from '@chalkline/domain/dates';
import { calculateTotals } from '@chalkline/domain/payroll/calculation';
import { hasStructure, listSalaryStructures, type StaffSalary } from '@chalkline/domain/payroll/salaries';
import { dotted } from '@chalkline/domain/words';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useMoney } from '@/hooks/useProfile';
import { usePaged } from '@/hooks/useRead';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Chips } from '../ui/Choices';
import { Stack } from '../ui/Layout';
import { List } from '../ui/List';
import { SearchBox } from '../ui/SearchBox';
import type { Column } from '../ui/Table';

const noSalaryBadge: BadgeProps = { label: 'No salary', tone: 'warning', icon: 'alert-circle' };
const filterOptions = [
  { value: undefined, label: 'All staff' },
  { value: true, label: 'No salary yet' },
];

const getTotals = (salary: StaffSalary) => (hasStructure(salary) ? calculateTotals(salary) : undefined);

function describePosition({ designation, leftOn, active }: StaffSalary): string {
  return dotted(designation, leftOn ? `Last day ${formatDate(leftOn)}` : !active && 'Deactivated');
}

const columns: Column<StaffSalary>[] = [
  { title: 'Name', flex: 1.6, getValue: (salary) => salary.name },
  { title: 'Staff no.', flex: 0.7, getValue: (salary) => salary.staffNo },
  { title: 'Designation', flex: 1.7, getValue: describePosition },
  { title: 'Basic', format: 'money', getValue: (salary) => salary.basic },
  { title: 'Gross pay', format: 'money', getValue: (salary) => getTotals(salary)?.gross },
  { title: 'Deductions', format: 'money', getValue: (salary) => getTotals(salary)?.deductions },
  {
    title: 'Net pay',
    format: 'money',
    getValue: (salary) => getTotals(salary)?.net,
    renderCell: (salary) =>
      hasStructure(salary) ? undefined : (
        <Stack align="flex-end">
          <Badge {...noSalaryBadge} />
        </Stack>
      ),
  },
];

export function SalaryList() {
  const nav = useNav();
  const formatAmount = useMoney();
  const [query, setQuery] = useState('');
  const [missing, setMissing] = useState<boolean>();
  const read = usePaged(listSalaryStructures, { q: query, missing }, { keepPrevious: true });
  return (
    <List
      read={read}
      empty={{ topic: topics.payroll, message: query ? 'No staff match' : 'Everyone has a salary' }}
      header={
        <>
          <SearchBox label="Search by name or staff number" onSearch={setQuery} />
          <Chips label="Show" options={filterOptions} value={missing} onChange={setMissing} />
        </>
      }
      columns={columns}
      getRow={(salary) => {
        const totals = getTotals(salary);
        return {
          title: salary.name,
          avatarName: salary.name,
          subtitle: describePosition(salary),
          value: totals && formatAmount(totals.net),
          badge: !totals && noSalaryBadge,
        };
      }}
      onItemPress={({ userId }) => nav.go('Salary', { userId })}
    />
  );
}
