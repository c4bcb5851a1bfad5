import { StackActions, useNavigation } from '@react-navigation/native';
import { getPayment, resolvePayment, reversePayment, type Payment } from '@chalkline/domain/fees/payments';
import { checkoutDurationMs } from '@chalkline/domain/fees/rules';
import { ReceiptButton } from '@/components/fees/ReceiptButton';
import { ReceiptDetails } from '@/components/fees/ReceiptDetails';
import { StudentAccountButton } from '@/components/fees/StudentAccountButton';
import { UnsettledPayment } from '@/components/fees/UnsettledPayment';
import { ReasonButton } from '@/components/form/ReasonButton';
import { Button, ButtonRow } from '@/components/ui/Button';
import { LoadedScreen, Screen } from '@/components/ui/Screen';
import { useNav } from '@/hooks/useNav';
import { useClock, useProfile } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';

function FamilyActions({ payment: { id, studentId, checkoutUrl } }: { payment: Payment }) {
  const navigation = useNavigation();
  const nav = useNav();
  return (
    <ButtonRow>
      {checkoutUrl ? (
        <Button label="Continue to payment" needsConnection onPress={() => nav.replace('Checkout', { id })} />
      ) : null}
      <Button
        variant="secondary"
        label="Back to fees"
        onPress={() => navigation.dispatch(StackActions.popTo('Fees', { studentId }))}
      />
    </ButtonRow>
  );
}

function OfficeActions({ payment }: { payment: Payment }) {
  const { id, studentId, method, status, receiptNo, reversed, mismatched, localTime } = payment;
  const { today, time } = useClock();
  const ageMs = Date.parse(`${today}T${time}Z`) - Date.parse(`${localTime}Z`);
  const canResolve = mismatched || (status === 'pending' && ageMs > checkoutDurationMs);
  return (
    <ButtonRow>
      <StudentAccountButton studentId={studentId} />
      {status === 'success' && !reversed && (
        <ReasonButton
          label="Reverse"
          title={`Reverse ${receiptNo}`}
          warning={`Its invoices are owed again${method === 'online' ? ', and the money becomes credit' : ''}. The family is told the reason. This cannot be undone.`}
          endpoint={reversePayment}
          input={{ id }}
          successMessage="Payment reversed"
        />
      )}
      {canResolve && (
        <ReasonButton
          label="Mark as resolved"
          title="Resolve this payment"
          warning={
            mismatched
              ? 'First refund it at the gateway, or record what was received at the counter. This marks the online payment as failed.'
              : 'This marks the payment as failed, so that its invoice can be voided. If the bank confirms it later, the money is still credited.'
          }
          endpoint={resolvePayment}
          input={{ id }}
          successMessage="Payment resolved"
        />
      )}
    </ButtonRow>
  );
}

export default function PaymentScreen({ id }: { id: string }) {
  const { family } = useProfile();
  const read = useRead(getPayment, { id });
  return (
    <LoadedScreen read={read}>
      {(payment) => {
        const succeeded = payment.status === 'success';
        return (
          <Screen
            narrow
            title={succeeded ? 'Receipt' : undefined}
            footer={succeeded && <ReceiptButton paymentId={id} />}
          >
            {succeeded ? <ReceiptDetails paymentId={id} /> : <UnsettledPayment payment={payment} />}
            {family ? <FamilyActions payment={payment} /> : <OfficeActions payment={payment} />}
          </Screen>
        );
      }}
    </LoadedScreen>
  );
}
