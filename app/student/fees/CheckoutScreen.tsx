import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { getPayment } from '@chalkline/domain/fees/payments';
import { GatewayPage } from '@/components/fees/GatewayPage';
import { LoadedScreen, Screen } from '@/components/ui/Screen';
import { LoadingState } from '@/components/ui/States';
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
    if (!finished) return undefined;
    // The navigator drops an action that is dispatched in the commit that mounts this screen from a URL.
    const timer = setTimeout(() => nav.replace('Payment', { id }));
    return () => clearTimeout(timer);
  }, [finished, id, nav]);

  return (
    <LoadedScreen read={read}>
      {({ checkoutUrl }) => (
        <Screen scrollable={false}>
          {checkoutUrl ? (
            <GatewayPage paymentId={id} checkoutUrl={checkoutUrl} onReturn={() => setReturned(true)} />
          ) : (
            <LoadingState />
          )}
        </Screen>
      )}
    </LoadedScreen>
  );
}
