import { sumField } from '@chalkline/domain/collections';
import type { FeeAccount } from '@chalkline/domain/fees/accounts';
import type { Invoice } from '@chalkline/domain/fees/invoices';
import { createPayment } from '@chalkline/domain/fees/payments';
import { useNav } from '@/hooks/useNav';
import { useOnline } from '@/hooks/useOnline';
import { useMoney, useProfile } from '@/hooks/useProfile';
import { MoneyField } from '../form/fields';
import { FormSheet, SheetButton } from '../form/Form';
import { useForm } from '../form/useForm';
import { Banner } from '../ui/Banner';
import type { ButtonProps } from '../ui/Button';
import { Chips } from '../ui/Choices';

export const offlinePaymentMessage = 'You are offline. Payments need a connection.';

/** Why a family cannot pay online now, or undefined when it can. */
export function usePayDisabledReason(): string | undefined {
  const online = useOnline();
  const { services } = useProfile();
  if (!online) return offlinePaymentMessage;
  return services.gateway ? undefined : 'Online payment is not set up. Please pay at the office.';
}

interface PaySheetProps {
  account: FeeAccount;
  /** Without it, the payment settles the oldest invoices first. */
  invoice?: Invoice;
  onClose(): void;
}

function PaySheet({ account, invoice, onClose }: PaySheetProps) {
  const { student, outstanding, overdue, invoices, pendingOrders } = account;
  const nav = useNav();
  const formatAmount = useMoney();
  const disabledReason = usePayDisabledReason();
  const form = useForm({
    endpoint: createPayment,
    initialValues: {
      studentId: student.id,
      invoiceId: invoice?.id,
      amount: invoice?.balance ?? outstanding,
      method: 'online',
    },
    onSuccess({ id }) {
      onClose();
      nav.go('Checkout', { id });
    },
  });
  const earliestAmount = overdue || (invoices[0]?.balance ?? 0);
  const amountOptions = [
    { value: outstanding, label: `All ${formatAmount(outstanding)}` },
    { value: earliestAmount, label: `${overdue ? 'Overdue' : 'Next due'} ${formatAmount(earliestAmount)}` },
  ];
  return (
    <FormSheet
      title={`Pay for ${student.name}`}
      form={form}
      submitLabel="Continue to payment"
      submitDisabled={!!disabledReason}
      onClose={onClose}
    >
      {disabledReason ? <Banner tone="warning" message={disabledReason} /> : null}
      {pendingOrders.length > 0 && (
        <Banner
          tone="warning"
          message={`${formatAmount(sumField(pendingOrders, 'amount'))} is still pending`}
          detail="If your bank has already charged you, wait for it instead of paying again."
        />
      )}
      {!invoice && earliestAmount < outstanding && (
        <Chips
          label="How much to pay"
          options={amountOptions}
          value={form.values.amount}
          onChange={(amount) => void form.formik.setFieldValue('amount', amount)}
        />
      )}
      <MoneyField
        name="amount"
        label="Amount"
        selectTextOnFocus
        hint={invoice ? 'You can pay part of it.' : 'You can pay part. The oldest invoice is settled first.'}
      />
    </FormSheet>
  );
}

/** Stays on screen, disabled, while `account` is not loaded or payment is not possible. */
export function PayButton({
  account,
  invoice,
  variant,
}: Partial<Omit<PaySheetProps, 'onClose'>> & Pick<ButtonProps, 'variant'>) {
  const disabledReason = usePayDisabledReason();
  return (
    <SheetButton
      label="Pay"
      icon="card"
      variant={variant}
      disabled={!!disabledReason || !account?.outstanding}
      renderSheet={(close) => account && <PaySheet account={account} invoice={invoice} onClose={close} />}
    />
  );
}
