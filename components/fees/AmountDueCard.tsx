import { formatDate } from '@chalkline/domain/dates';
import type { FeeAccount } from '@chalkline/domain/fees/accounts';
import { getHome } from '@chalkline/domain/home';
import { onGradient } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { useMoney } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';
import { AmountCard } from '../money/AmountCard';
import { Text } from '../ui/Text';
import { PayButton, usePayDisabledReason } from './PayButton';

export function AmountDueCard({ studentId, account }: { studentId: string; account?: FeeAccount }) {
  const formatAmount = useMoney();
  const online = useOnline();
  const disabledReason = usePayDisabledReason();
  // The account is not saved for offline reading, but Home is, and it carries the amount.
  const { data: savedHome } = useRead(getHome, !account && !online && { studentId });
  const dues = account ?? savedHome?.fees?.family;
  const settled = dues?.outstanding === 0;

  function getCaption() {
    if (settled) return 'Nothing to pay';
    if (dues?.overdue) return `${formatAmount(dues.overdue)} is overdue`;
    const nextInvoice = account?.invoices[0];
    return nextInvoice && `Next due on ${formatDate(nextInvoice.dueDate)}`;
  }

  return (
    <AmountCard
      gradient={settled ? 'success' : 'indigo'}
      label="Amount due"
      amount={dues ? formatAmount(dues.outstanding) : '–'}
      caption={getCaption()}
    >
      {(!settled || !online) && (
        <>
          <PayButton variant="inverse" account={account} />
          {disabledReason ? (
            <Text role="status" color={onGradient}>
              {disabledReason}
            </Text>
          ) : null}
        </>
      )}
    </AmountCard>
  );
}
