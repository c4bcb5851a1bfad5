import { useEffect } from 'react';
import type { FeeAccount } from '@chalkline/domain/fees/accounts';
import { createPayment, type Payment, type PaymentMethod } from '@chalkline/domain/fees/payments';
import { useOnline } from '@/hooks/useOnline';
import { MoneyField, SegmentsField, TextField, useFormField } from '../form/fields';
import { Form, SubmitControls } from '../form/Form';
import { useForm } from '../form/useForm';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { getMethodOptions } from './labels';
import { offlinePaymentMessage } from './PayButton';

const methodOptions = getMethodOptions(['cash', 'cheque']);

export const counterDefaults = { method: 'cash' as PaymentMethod, reference: '' };

/** Drops a cheque number that was typed before the method went back to cash. */
export const toCounterInput = <Values extends typeof counterDefaults>(values: Values) => ({
  ...values,
  reference: values.method === 'cheque' ? values.reference : null,
});

export function CounterPaymentFields({ autoFocus, hint }: { autoFocus?: boolean; hint?: string }) {
  const online = useOnline();
  const { value: method } = useFormField<PaymentMethod>('method');
  return (
    <>
      {!online && <Banner tone="warning" message={offlinePaymentMessage} />}
      <MoneyField name="amount" label="Amount" autoFocus={autoFocus} selectTextOnFocus hint={hint} />
      <SegmentsField name="method" label="Method" options={methodOptions} />
      {method === 'cheque' && (
        <TextField name="reference" label="Cheque number and bank" optional autoFocus />
      )}
    </>
  );
}

interface CounterPaymentFormProps {
  account: FeeAccount;
  autoFocus: boolean;
  onPaid(payment: Payment): void;
}

export function CounterPaymentForm({ account, autoFocus, onPaid }: CounterPaymentFormProps) {
  const online = useOnline();
  const form = useForm({
    endpoint: createPayment,
    initialValues: { ...counterDefaults, studentId: account.student.id, amount: account.outstanding },
    toInput: toCounterInput,
    successMessage: 'Payment recorded',
    onSuccess: onPaid,
  });

  // Follows a refreshed balance only until the clerk types or submits: a retry must repeat the same request.
  const { dirty, submitCount, values, resetForm } = form.formik;
  const isStale = !dirty && submitCount === 0 && values.amount !== account.outstanding;
  useEffect(() => {
    if (isStale) resetForm({ values: { ...values, amount: account.outstanding } });
  }, [isStale, resetForm, values, account.outstanding]);

  return (
    <Card>
      <Form form={form} submitDisabled={!online}>
        <CounterPaymentFields autoFocus={autoFocus} hint="The oldest invoice is settled first." />
      </Form>
      <SubmitControls form={form} submitLabel="Take payment" submitDisabled={!online} />
    </Card>
  );
}
