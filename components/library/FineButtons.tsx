import { payFine, reopenFine, waiveFine, type Loan } from '@chalkline/domain/library/loans';
import { useMoney } from '@/hooks/useProfile';
import { ActionButton } from '../form/ActionButton';
import { TextField } from '../form/fields';
import { EndpointSheet, SheetButton } from '../form/Form';

interface FineButtonsProps {
  loan: Loan;
  onSuccess?(): void;
}

interface ReasonButtonProps extends FineButtonsProps {
  label: string;
  endpoint: typeof waiveFine | typeof reopenFine;
  successMessage: string;
}

function ReasonButton({ loan, label, ...formProps }: ReasonButtonProps) {
  return (
    <SheetButton
      variant="secondary"
      label={label}
      renderSheet={(close) => (
        <EndpointSheet
          {...formProps}
          title={label}
          submitLabel={label}
          initialValues={{ id: loan.id, reason: '' }}
          onClose={close}
        >
          <TextField name="reason" label="Reason" autoFocus />
        </EndpointSheet>
      )}
    />
  );
}

/** Renders nothing for a loan without a fine. */
export function FineButtons({ loan, onSuccess }: FineButtonsProps) {
  const formatAmount = useMoney();
  if (!loan.fineStatus) return null;
  if (loan.fineStatus !== 'unpaid') {
    return (
      <ReasonButton
        loan={loan}
        label="Reopen fine"
        endpoint={reopenFine}
        successMessage="Fine reopened"
        onSuccess={onSuccess}
      />
    );
  }
  return (
    <>
      <ReasonButton
        loan={loan}
        label="Waive fine"
        endpoint={waiveFine}
        successMessage="Fine waived"
        onSuccess={onSuccess}
      />
      <ActionButton
        label={`Take ${formatAmount(loan.fine)}`}
        endpoint={payFine}
        input={{ id: loan.id }}
        successMessage="Fine paid"
        onSuccess={onSuccess}
      />
    </>
  );
}
