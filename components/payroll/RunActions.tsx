import { formatMonth } from '@chalkline/domain/dates';
import * as api from '@chalkline/domain/payroll/runs';
import { counted } from '@chalkline/domain/words';
import { useNav } from '@/hooks/useNav';
import { useClock, useInstitution, useMoney } from '@/hooks/useProfile';
import { ActionButton } from '../form/ActionButton';
import { DateField, TextField } from '../form/fields';
import { EndpointSheet, SheetButton } from '../form/Form';
import { Button, IconButton } from '../ui/Button';
import { printRegister } from './printRegister';

interface RunProps {
  run: api.RunDetails;
}

const maxListedNames = 3;

const describeStaff = (staff: { name: string }[]) =>
  staff.length > maxListedNames ? `${staff.length} people` : staff.map(({ name }) => name).join(', ');

function ApproveButton({ run }: RunProps) {
  const formatAmount = useMoney();
  const { id, version, month, net, staffCount, warnings, pendingLeaveCount } = run;
  const sentences = [
    `This issues ${counted(staffCount, 'payslip')}, ${formatAmount(net)} in all, and cannot be undone.`,
    warnings.length > 0 && `Still to check: ${describeStaff(warnings)}.`,
    pendingLeaveCount > 0 && `Still to decide: ${counted(pendingLeaveCount, 'leave request')}.`,
  ];
  return (
    <ActionButton
      label="Approve"
      disabled={staffCount === 0}
      endpoint={api.approvePayrollRun}
      input={{ id, version }}
      confirmation={{
        title: `Approve ${formatMonth(month)}?`,
        message: sentences.filter(Boolean).join('\n'),
        action: 'Approve and lock',
      }}
      successMessage="Payroll approved"
    />
  );
}

function PaymentSheet({ run, onClose }: RunProps & { onClose(): void }) {
  const { today } = useClock();
  const formatAmount = useMoney();
  return (
    <EndpointSheet
      title={`Mark ${formatMonth(run.month)} as paid`}
      submitLabel={`Record ${formatAmount(run.net)} as paid`}
      endpoint={api.payPayrollRun}
      initialValues={{ id: run.id, paidOn: today, paymentReference: '' }}
      successMessage="Payroll marked as paid"
      onClose={onClose}
    >
      <DateField
        name="paidOn"
        label="Paid on"
        hint="Chalkline moves no money. This record cannot be undone."
      />
      <TextField name="paymentReference" label="Bank or cheque reference" optional />
    </EndpointSheet>
  );
}

function DiscardButton({ run }: RunProps) {
  const nav = useNav();
  return (
    <ActionButton
      iconOnly
      icon="trash-outline"
      variant="danger"
      label="Discard draft"
      endpoint={api.discardPayrollRun}
      input={{ id: run.id }}
      confirmation={{
        title: `Discard the draft for ${formatMonth(run.month)}?`,
        message: 'Typed unpaid days and one-off lines are lost. Salaries and leave stay as they are.',
        action: 'Discard',
        destructive: true,
      }}
      successMessage="Draft discarded"
      onSuccess={() => nav.back()}
    />
  );
}

export function PrintDraftButton({ run }: RunProps) {
  const institution = useInstitution();
  return (
    <IconButton icon="print-outline" label="Print register" onPress={() => printRegister(institution, run)} />
  );
}

export function RunFooterActions({ run }: RunProps) {
  const institution = useInstitution();
  if (run.status === 'draft') {
    return (
      <>
        <DiscardButton run={run} />
        <ActionButton
          variant="secondary"
          label="Recalculate"
          endpoint={api.recalculatePayrollRun}
          input={{ id: run.id }}
          successMessage="Draft recalculated"
        />
        <ApproveButton run={run} />
      </>
    );
  }
  return (
    <>
      <Button variant="secondary" label="Print register" onPress={() => printRegister(institution, run)} />
      {run.status === 'approved' && (
        <SheetButton
          label="Mark as paid"
          renderSheet={(close) => <PaymentSheet run={run} onClose={close} />}
        />
      )}
    </>
  );
}
