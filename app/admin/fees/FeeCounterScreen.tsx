import { useRef, useState } from 'react';
import { Keyboard, Platform, type TextInput } from 'react-native';
import { getFeeAccount, type FeeAccount } from '@chalkline/domain/fees/accounts';
import type { Payment } from '@chalkline/domain/fees/payments';
import { CounterAccount } from '@/components/fees/CounterAccount';
import { CounterPaymentForm } from '@/components/fees/CounterPaymentForm';
import { CounterSearch } from '@/components/fees/CounterSearch';
import { ReceiptButton } from '@/components/fees/ReceiptButton';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { useMoney } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';

// On a phone, moving the focus would cover the student's dues with the on-screen keyboard.
const movesFocus = Platform.OS === 'web';

export default function FeeCounterScreen({ studentId: initialStudentId }: { studentId?: string }) {
  const formatAmount = useMoney();
  const searchRef = useRef<TextInput>(null);
  const [studentId, setStudentId] = useState(initialStudentId);
  const [lastPayment, setLastPayment] = useState<Payment>();
  const read = useRead(getFeeAccount, studentId !== undefined && { id: studentId });

  function handleSelect(nextStudentId?: string) {
    if (nextStudentId && !movesFocus) Keyboard.dismiss();
    setStudentId(nextStudentId);
    setLastPayment(undefined);
  }

  function handlePaid(payment: Payment) {
    setLastPayment(payment);
    if (movesFocus) searchRef.current?.focus();
  }

  function renderPaymentPanel(account: FeeAccount) {
    // Replaces the form, so that one Enter too many cannot take the remaining dues as well.
    if (lastPayment?.studentId === account.student.id) {
      return (
        <Card>
          <Banner
            tone="success"
            message={`${formatAmount(lastPayment.totalAmount)} received`}
            detail={`Receipt ${lastPayment.receiptNo}`}
          />
          <ButtonRow>
            <ReceiptButton paymentId={lastPayment.id} />
            {account.outstanding > 0 && (
              <Button
                variant="secondary"
                label="Take another payment"
                onPress={() => setLastPayment(undefined)}
              />
            )}
          </ButtonRow>
        </Card>
      );
    }
    if (account.outstanding === 0) return <Banner tone="success" message="Nothing to pay" />;
    return (
      <CounterPaymentForm
        key={account.student.id}
        account={account}
        autoFocus={movesFocus}
        onPaid={handlePaid}
      />
    );
  }

  return (
    <Screen>
      <CounterSearch
        ref={searchRef}
        autoFocus={!initialStudentId}
        showPrompt={!studentId}
        onSelect={handleSelect}
      />
      {studentId ? (
        <Loaded read={read}>
          {(account) => <CounterAccount account={account} paymentPanel={renderPaymentPanel(account)} />}
        </Loaded>
      ) : null}
    </Screen>
  );
}
