import { formatDate } from '@chalkline/domain/dates';
import type { Loan } from '@chalkline/domain/library/loans';
import { capitalised } from '@chalkline/domain/words';
import { useMoney } from '@/hooks/useProfile';
import type { ListRowProps } from '../ui/ListRow';
import { getLoanBadge } from './badges';

function describeLoanDate({ status, issuedAt, dueAt, returnedAt, daysLate }: Loan): string {
  if (returnedAt) return `${capitalised(status)} ${formatDate(returnedAt)}`;
  return daysLate > 0 ? `Was due ${formatDate(dueAt)}` : `Issued ${formatDate(issuedAt)}`;
}

export function useLoanRow(showBorrower = false): (loan: Loan) => ListRowProps {
  const formatAmount = useMoney();
  return (loan) => ({
    title: loan.title,
    subtitle: showBorrower ? `${loan.borrowerName}\n${loan.borrowerDetail}` : describeLoanDate(loan),
    value: loan.fine > 0 ? formatAmount(loan.fine) : undefined,
    badge: getLoanBadge(loan),
  });
}
