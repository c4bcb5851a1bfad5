import { addMonths } from '@chalkline/domain/dates';
import { createPayrollRun } from '@chalkline/domain/payroll/runs';
import { useNav } from '@/hooks/useNav';
import { useClock } from '@/hooks/useProfile';
import { useFormField } from '../form/fields';
import { EndpointSheet } from '../form/Form';
import { Labeled } from '../ui/Input';
import { MonthStepper } from '../ui/MonthStepper';

function MonthField() {
  const { value, error, setValue } = useFormField<string>('month');
  return (
    <Labeled
      label="Month"
      hint="The draft is filled from salaries and approved unpaid leave. Staff see nothing until you approve it."
      error={error}
    >
      <MonthStepper month={value ?? ''} onChange={setValue} />
    </Labeled>
  );
}

export function NewRunSheet({ lastRunMonth, onClose }: { lastRunMonth?: string; onClose(): void }) {
  const nav = useNav();
  const { today } = useClock();
  return (
    <EndpointSheet
      title="New payroll run"
      submitLabel="Create draft"
      endpoint={createPayrollRun}
      initialValues={{ month: lastRunMonth ? addMonths(lastRunMonth, 1) : today.slice(0, 7) }}
      successMessage="Draft created"
      onSuccess={({ id }) => nav.go('PayrollRun', { id })}
      onClose={onClose}
    >
      <MonthField />
    </EndpointSheet>
  );
}
