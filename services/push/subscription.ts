import { create } from 'zustand';
import { updateMe } from '@chalkline/domain/users';
import { request } from '../api/client';
import { reloadInboxStatus } from '../messages/reload';
import type { PushGateway, PushNotification } from './gateway';

interface PushState {
  permissionDenied: boolean;
  /** Held until its user is signed in and the navigator is ready. */
  openedPush?: PushNotification;
}

export const usePushState = create<PushState>(() => ({ permissionDenied: false }));

/** Returns an unsubscribe function. */
export function subscribeToPushes(gateway: PushGateway): () => void {
  const unsubscribers = [
    gateway.onReceive(reloadInboxStatus),
    gateway.onOpen((openedPush) => usePushState.setState({ openedPush })),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

/** The server stores the token with the sign-in, so signing out drops it. */
export async function registerDevice(gateway: PushGateway): Promise<void> {
  const pushToken = await gateway.register();
  usePushState.setState({ permissionDenied: pushToken === null });
  await request(updateMe, { pushToken });
}
