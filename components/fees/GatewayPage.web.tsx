import { useEffect } from 'react';
import { LoadingState } from '../ui/States';
import type { GatewayPageProps } from './GatewayPage';

export function GatewayPage({ checkoutUrl }: GatewayPageProps) {
  // Replaces this history entry, so that Back from the gateway does not redirect to it again.
  useEffect(() => window.location.replace(checkoutUrl), [checkoutUrl]);
  return <LoadingState caption="Opening the payment page…" />;
}
