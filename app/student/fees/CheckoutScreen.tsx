import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { getPayment } from '@chalkline/domain/fees/payments';
import { GatewayPage } from '@/components/fees/GatewayPage';
import { LoadedScreen, Screen } from '@/components/ui/Screen';
import { useNav } from '@/hooks/useNav';
import { useRead } from '@/hooks/useRead';
import { confirm } from '@/services/feedback';

const leaveQuestion = {
  title: 'Leave this payment?',
  message: 'If your bank is still working on it, wait here until it finishes.',
  action: 'Leave',
};

export default function CheckoutScreen({ id }: { id: string }) {
  const nav = useNav();
  const read = useRead(getPayment, { id });
  const [returned, setReturned] = useState(false);
  const finished = returned || read.data?.checkoutUrl === null;
  // Leads to the payment's status, so that a payer who has been charged does not pay again.
  usePreventRemove(read.data !== undefined && !finished, async () => {
    if (await confirm(leaveQuestion)) setReturned(true);
  });

  useEffect(() => {
    if (finished) nav.replace('Payment', { id });
  }, [finished, id, nav]);

  return (
    <LoadedScreen read={read}>
      {({ checkoutUrl }) => (
        <Screen scrollable={false}>
          {checkoutUrl ? (
            <GatewayPage paymentId={id} checkoutUrl={checkoutUrl} onReturn={() => setReturned(true)} />
          ) : null}
        </Screen>
      )}
    </LoadedScreen>
  );
}
