import { listLoans } from '@chalkline/domain/library/loans';
import { LoanList } from '@/components/library/LoanList';
import { SummaryCard } from '@/components/ui/Details';
import { Screen } from '@/components/ui/Screen';
import { usePaged } from '@/hooks/useRead';

export default function PastLoansScreen({ userId }: { userId: string }) {
  const read = usePaged(listLoans, { userId, status: 'closed' });
  const firstLoan = read.data?.[0];
  return (
    <Screen scrollable={false}>
      <LoanList
        showClosingDate
        read={read}
        emptyMessage="No past loans yet"
        header={
          firstLoan && <SummaryCard title={firstLoan.borrowerName} subtitle={firstLoan.borrowerDetail} />
        }
      />
    </Screen>
  );
}
