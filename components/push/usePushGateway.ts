import { useEffect } from 'react';
import { useOnline } from '@/hooks/useOnline';
import type { PushGateway } from '@/services/push/gateway';
import { registerDevice, subscribeToPushes } from '@/services/push/subscription';
import { useSession } from '@/services/session';

const retryDelayMs = 30_000;

/** Listens to `gateway`, and registers the device once someone is signed in and online. */
export function usePushGateway(gateway?: PushGateway): void {
  const userId = useSession((state) => state.profile?.user?.id);
  const online = useOnline();

  useEffect(() => gateway && subscribeToPushes(gateway), [gateway]);

  useEffect(() => {
    if (!gateway || !userId || !online) return undefined;
    const attemptRegistration = () =>
      void registerDevice(gateway).then(
        () => clearInterval(retryTimer),
        () => undefined,
      );
    const retryTimer = setInterval(attemptRegistration, retryDelayMs);
    attemptRegistration();
    return () => clearInterval(retryTimer);
  }, [gateway, userId, online]);
}
