import { formatDate } from '@chalkline/domain/dates';
import { getFeeAccount } from '@chalkline/domain/fees/accounts';
import { getInvoice, type Invoice } from '@chalkline/domain/fees/invoices';
import { listPayments } from '@chalkline/domain/fees/payments';
import { InvoiceActions } from '@/components/fees/InvoiceActions';
import { InvoicePayments, InvoiceWaivers } from '@/components/fees/InvoiceHistory';
import { feeTopics, getInvoiceBadge } from '@/components/fees/labels';
import { PayButton, usePayDisabledReason } from '@/components/fees/PayButton';
import { StudentAccountButton } from '@/components/fees/StudentAccountButton';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { DetailRow, SummaryCard } from '@/components/ui/Details';
import { LoadedScreen, Screen } from '@/components/ui/Screen';
import { useMoney, useProfile } from '@/hooks/useProfile';
import { useAll, useRead } from '@/hooks/useRead';

function InvoiceAmounts({ invoice: { items, total, paid, waived, balance, voided } }: { invoice: Invoice }) {
  const formatAmount = useMoney();
  return (
    <Card>
      {items.map(({ name, amount }, index) => (
        <DetailRow key={index} label={name} value={formatAmount(amount)} />
      ))}
      <DetailRow emphasized label="Total" value={formatAmount(total)} />
      {paid > 0 && <DetailRow label="Paid" tone="success" value={formatAmount(-paid)} />}
      {waived > 0 && <DetailRow label="Waived" tone="success" value={formatAmount(-waived)} />}
      {!voided && <DetailRow emphasized label="Balance" value={formatAmount(balance)} />}
    </Card>
  );
}

function InvoiceDetails({ invoice }: { invoice: Invoice }) {
  const { id, studentId, studentName, admissionNo, issuedOn, dueDate, overdue, balance, voided } = invoice;
  const { family } = useProfile();
  const payable = family && balance > 0 && !voided;
  const { data: account } = useRead(getFeeAccount, payable && { id: studentId });
  const payDisabledReason = usePayDisabledReason();
  const paymentsRead = useAll(listPayments, { invoiceId: id });
  const hasPayment = paymentsRead.data?.some(({ status, reversed }) => status !== 'failed' && !reversed);
  const canVoid = !(hasPayment ?? invoice.paid > 0);
  const footer = family
    ? payable && <PayButton account={account} invoice={invoice} />
    : !voided && (canVoid || balance > 0) && <InvoiceActions invoice={invoice} canVoid={canVoid} />;
  return (
    <Screen narrow footer={footer}>
      {payable && payDisabledReason ? <Banner tone="info" message={payDisabledReason} /> : null}
      <SummaryCard
        title={studentName}
        subtitle={`Admission no. ${admissionNo}`}
        topic={feeTopics.invoices}
        badge={getInvoiceBadge(invoice)}
      >
        <DetailRow label="Issued" value={formatDate(issuedOn)} />
        <DetailRow
          label="Due"
          tone={overdue ? 'danger' : undefined}
          value={`${formatDate(dueDate)}${overdue ? ' (overdue)' : ''}`}
        />
        <DetailRow label="Voided because" value={invoice.voidReason} />
      </SummaryCard>
      <InvoiceAmounts invoice={invoice} />
      <InvoicePayments
        read={paymentsRead}
        hint={
          !family && hasPayment ? 'To void this invoice, first reverse or resolve its payments.' : undefined
        }
      />
      {!family && <InvoiceWaivers invoice={invoice} />}
      {!family && <StudentAccountButton studentId={studentId} />}
    </Screen>
  );
}

export default function InvoiceScreen({ id }: { id: string }) {
  const read = useRead(getInvoice, { id });
  return <LoadedScreen read={read}>{(invoice) => <InvoiceDetails invoice={invoice} />}</LoadedScreen>;
}
