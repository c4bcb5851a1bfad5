import { voidInvoice, waiveInvoice, type Invoice } from '@chalkline/domain/fees/invoices';
import { createPayment } from '@chalkline/domain/fees/payments';
import { useOnline } from '@/hooks/useOnline';
import { MoneyField, TextField } from '../form/fields';
import { EndpointSheet, SheetButton } from '../form/Form';
import { ReasonButton } from '../form/ReasonButton';
import { counterDefaults, CounterPaymentFields, toCounterInput } from './CounterPaymentForm';

/** The office's buttons for an invoice that is not voided. */
export function InvoiceActions({
  invoice: { id, balance },
  canVoid,
}: {
  invoice: Invoice;
  canVoid: boolean;
}) {
  const online = useOnline();
  return (
    <>
      {canVoid && (
        <ReasonButton
          label="Void"
          title="Void this invoice"
          warning="It stops being owed, and its fee heads can be billed again. This cannot be undone."
          endpoint={voidInvoice}
          input={{ id }}
          successMessage="Invoice voided"
        />
      )}
      {balance > 0 && (
        <>
          <SheetButton
            variant="secondary"
            label="Waive"
            renderSheet={(close) => (
              <EndpointSheet
                title="Waive an amount"
                submitLabel="Waive"
                endpoint={waiveInvoice}
                initialValues={{ id, amount: balance, reason: '' }}
                successMessage="Amount waived"
                onClose={close}
              >
                <MoneyField name="amount" label="Amount" selectTextOnFocus />
                <TextField name="reason" label="Reason" hint="The family sees this in their ledger." />
              </EndpointSheet>
            )}
          />
          <SheetButton
            label="Take payment"
            renderSheet={(close) => (
              <EndpointSheet
                title="Pay this invoice"
                submitLabel="Take payment"
                submitDisabled={!online}
                endpoint={createPayment}
                initialValues={{ ...counterDefaults, invoiceId: id, amount: balance }}
                toInput={toCounterInput}
                successMessage="Payment recorded"
                onClose={close}
              >
                <CounterPaymentFields />
              </EndpointSheet>
            )}
          />
        </>
      )}
    </>
  );
}
