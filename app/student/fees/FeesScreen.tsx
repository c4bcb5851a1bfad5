import { useDeferredValue } from 'react';
import { getFeeAccount, type FeeAccount } from '@chalkline/domain/fees/accounts';
import { AccountTotals } from '@/components/fees/AccountTotals';
import { AmountDueCard } from '@/components/fees/AmountDueCard';
import { InvoiceCard } from '@/components/fees/InvoiceCard';
import { PendingOrders } from '@/components/fees/PendingOrders';
import { ReceiptsSection } from '@/components/fees/ReceiptsSection';
import { ChildScreen } from '@/components/students/ChildScreen';
import { useLinkedChild } from '@/components/students/useLinkedChild';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Layout';
import { EmptyState, Loaded } from '@/components/ui/States';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useMoney, useProfile } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';

const firstInvoiceCount = 3;

function AccountDetails({ account }: { account: FeeAccount }) {
  const { student, credit, invoices, receipts, pendingOrders } = account;
  const nav = useNav();
  const formatAmount = useMoney();
  // What lies below a phone's first screenful mounts after the first paint.
  const isComplete = useDeferredValue(true, invoices.length < firstInvoiceCount);
  if (invoices.length + receipts.length === 0)
    return <EmptyState topic={topics.fees} message="No invoices yet" />;
  return (
    <>
      <PendingOrders orders={pendingOrders} />
      {credit > 0 && (
        <Banner
          tone="info"
          message={`You have ${formatAmount(credit)} in credit`}
          detail="The office can set it against an invoice, or refund it."
        />
      )}
      <Card>
        <AccountTotals {...account} />
      </Card>
      <Section
        title="Invoices"
        action={
          <Button
            compact
            variant="text"
            label="Ledger"
            onPress={() => nav.go('FeeLedger', { studentId: student.id })}
          />
        }
      >
        {(isComplete ? invoices : invoices.slice(0, firstInvoiceCount)).map((invoice) => (
          <InvoiceCard key={invoice.id} invoice={invoice} />
        ))}
      </Section>
      {isComplete && <ReceiptsSection receipts={receipts} />}
    </>
  );
}

/** `studentId` comes from a notice's link, and selects that child. */
export default function FeesScreen({ studentId }: { studentId?: string }) {
  const { student } = useProfile();
  const read = useRead(getFeeAccount, student !== undefined && { id: student.id });
  useLinkedChild(studentId);

  return (
    <ChildScreen topic={topics.fees}>
      {(childId) => (
        <>
          <AmountDueCard studentId={childId} account={read.data} />
          <Loaded read={read}>{(account) => <AccountDetails account={account} />}</Loaded>
        </>
      )}
    </ChildScreen>
  );
}
