import { formatDate } from '@chalkline/domain/dates';
import { getLoan, renewLoan, returnLoan, type Loan } from '@chalkline/domain/library/loans';
import { loanDays } from '@chalkline/domain/library/rules';
import { capitalised } from '@chalkline/domain/words';
import { topics } from '@/constants/topics';
import { useOnline } from '@/hooks/useOnline';
import { useMoney, useProfile } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';
import { toast } from '@/services/feedback';
import { ActionButton } from '../form/ActionButton';
import { Banner } from '../ui/Banner';
import { DetailRow, SummaryCard } from '../ui/Details';
import { Sheet } from '../ui/Sheet';
import { getLoanBadge } from './badges';
import { FineButtons } from './FineButtons';
import { LostCopyButton } from './LostCopyButton';

interface LoanSheetProps {
  loan: Loan;
  onClose(): void;
}

function OpenLoanButtons({ loan, onClose }: LoanSheetProps) {
  const isLibrarian = useProfile().can(returnLoan);
  // With a fine, the sheet stays open so that it can be settled.
  const closeUnlessFined = () => void (loan.fine === 0 && onClose());
  return (
    <>
      {isLibrarian && <LostCopyButton label="Lost" copyId={loan.copyId} onSuccess={closeUnlessFined} />}
      {loan.daysLate === 0 && (
        <ActionButton
          variant={isLibrarian ? 'secondary' : 'primary'}
          label="Renew"
          endpoint={renewLoan}
          input={{ id: loan.id }}
          successMessage={`Renewed for ${loanDays} days from today`}
          onSuccess={onClose}
        />
      )}
      {isLibrarian && (
        <ActionButton
          label="Return"
          endpoint={returnLoan}
          input={{ barcode: loan.barcode }}
          successMessage="Returned"
          onSuccess={({ heldFor }) => {
            if (heldFor) toast(`Returned. Set it aside for ${heldFor}`);
            closeUnlessFined();
          }}
        />
      )}
    </>
  );
}

function getBorrowerAdvice({ status, daysLate, fineStatus }: Loan): string | undefined {
  if (fineStatus === 'unpaid') return 'Pay this fine at the library desk.';
  return status === 'open' && daysLate > 0
    ? 'An overdue book cannot be renewed. Return it to the library.'
    : undefined;
}

/** Shows `loan` at once, offline too, and then keeps it up to date. */
export function LoanSheet({ loan: initialLoan, onClose }: LoanSheetProps) {
  const loan = useRead(getLoan, { id: initialLoan.id }).data ?? initialLoan;
  const isLibrarian = useProfile().can(returnLoan);
  const online = useOnline();
  const formatAmount = useMoney();
  const isOpen = loan.status === 'open';
  const advice = isLibrarian ? undefined : getBorrowerAdvice(loan);
  const hasButtons = isLibrarian ? isOpen || loan.fine > 0 : isOpen && loan.daysLate === 0;
  const buttons = isOpen ? (
    <OpenLoanButtons loan={loan} onClose={onClose} />
  ) : (
    <FineButtons loan={loan} onSuccess={onClose} />
  );
  return (
    <Sheet title="Loan" onClose={onClose} footer={online && hasButtons && buttons}>
      <SummaryCard title={loan.title} topic={topics.library} badge={getLoanBadge(loan)}>
        <DetailRow label="Borrower" value={loan.borrowerName} />
        {isLibrarian && <DetailRow label="Class or post" value={loan.borrowerDetail} />}
        <DetailRow label="Barcode" value={loan.barcode} />
        <DetailRow label="Issued" value={formatDate(loan.issuedAt)} />
        <DetailRow label="Due" value={formatDate(loan.dueAt)} />
        <DetailRow label={capitalised(loan.status)} value={loan.returnedAt && formatDate(loan.returnedAt)} />
        {loan.fine > 0 && (
          <DetailRow emphasized label={isOpen ? 'Fine so far' : 'Fine'} value={formatAmount(loan.fine)} />
        )}
      </SummaryCard>
      {advice ? <Banner tone="warning" message={advice} /> : null}
      {!online && hasButtons && (
        <Banner tone="neutral" icon="cloud-offline" message="Changing a loan needs a connection." />
      )}
    </Sheet>
  );
}
