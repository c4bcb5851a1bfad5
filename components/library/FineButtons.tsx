import { payFine, reopenFine, waiveFine, type Loan } from '@chalkline/domain/library/loans';
import { useMoney } from '@/hooks/useProfile';
import { ActionButton } from '../form/ActionButton';
import { ReasonButton } from '../form/ReasonButton';

interface FineButtonsProps {
  loan: Loan;
  onSuccess?(): void;
}

/** Renders nothing for a loan without a fine. */
export function FineButtons({ loan, onSuccess }: FineButtonsProps) {
  const formatAmount = useMoney();
  if (!loan.fineStatus) return null;
  const description = `${loan.borrowerName}'s fine of ${formatAmount(loan.fine)} for “${loan.title}”`;
  if (loan.fineStatus !== 'unpaid') {
    return (
      <ReasonButton
        variant="secondary"
        input={{ id: loan.id }}
        label="Reopen fine"
        hint={description}
        endpoint={reopenFine}
        successMessage="Fine reopened"
        onSuccess={onSuccess}
      />
    );
  }
  return (
    <>
      <ReasonButton
        variant="secondary"
        input={{ id: loan.id }}
        label="Waive fine"
        hint={description}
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
