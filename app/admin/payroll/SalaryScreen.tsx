import { calculateTotals } from '@chalkline/domain/payroll/calculation';
import {
  deleteSalaryStructure,
  getSalaryStructure,
  hasStructure,
  putSalaryStructure,
  type StaffSalary,
} from '@chalkline/domain/payroll/salaries';
import { dotted } from '@chalkline/domain/words';
import { DeleteButton } from '@/components/form/ActionButton';
import { DateField, MoneyField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/Form';
import { useForm } from '@/components/form/useForm';
import { SalaryLinesField } from '@/components/payroll/SalaryLinesField';
import { DetailRow, SummaryCard } from '@/components/ui/Details';
import { LoadedScreen } from '@/components/ui/Screen';
import { useNav } from '@/hooks/useNav';
import { useMoney } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';

/** Shows dashes while `values` are incomplete, so that the fields below do not move during typing. */
function SalaryPreview({ values }: { values: StaffSalary }) {
  const formatAmount = useMoney();
  const isComplete = putSalaryStructure.input.safeParse(values).success;
  const totals = isComplete && hasStructure(values) ? calculateTotals(values) : undefined;
  return (
    <SummaryCard title={values.name} subtitle={dotted(values.designation, values.staffNo)}>
      <DetailRow label="Gross pay" value={totals ? formatAmount(totals.gross) : '–'} />
      <DetailRow emphasized label="Net pay a month" value={totals ? formatAmount(totals.net) : '–'} />
    </SummaryCard>
  );
}

function SalaryForm({ salary }: { salary: StaffSalary }) {
  const nav = useNav();
  const form = useForm({
    endpoint: putSalaryStructure,
    initialValues: salary,
    successMessage: 'Salary saved',
    onSuccess: () => nav.back(),
  });
  const deleteButton = hasStructure(salary) && !form.hasUnsavedChanges && (
    <DeleteButton
      iconOnly
      endpoint={deleteSalaryStructure}
      input={{ userId: salary.userId }}
      recordName="this salary"
      onSuccess={() => nav.back()}
    />
  );
  return (
    <FormScreen form={form} headerActions={deleteButton}>
      <SalaryPreview values={form.values} />
      <MoneyField name="basic" label="Basic pay a month" hint="Approved payslips keep their own figures." />
      <SalaryLinesField name="allowances" label="Allowances" itemName="Allowance" />
      <SalaryLinesField name="deductions" label="Deductions" itemName="Deduction" />
      <DateField name="joinedOn" label="Joining date" optional hint="Days before it are not paid." />
      <DateField name="leftOn" label="Leaving date" optional hint="The last day that is paid." />
    </FormScreen>
  );
}

export default function SalaryScreen({ userId }: { userId: string }) {
  const read = useRead(getSalaryStructure, { userId }, { snapshot: true });
  return <LoadedScreen read={read}>{(salary) => <SalaryForm salary={salary} />}</LoadedScreen>;
}
