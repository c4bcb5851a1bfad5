import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { logout, refresh, type SignIn } from '@chalkline/domain/auth';
import { callOf, send, statusOf } from './api/http';
import { signInCall } from './session';
import { loadTokens, storeTokens } from './tokens';

const pendingKey = 'pendingSignOut';

let activeAttempt: Promise<void> | undefined;

/** Records that the stored tokens belong to a sign-in that the server has yet to end. */
export const markSignOutPending = () => AsyncStorage.setItem(pendingKey, 'true');
export const clearPendingSignOut = () => AsyncStorage.removeItem(pendingKey);

async function revokeStoredTokens() {
  const tokens = (await AsyncStorage.getItem(pendingKey)) && (await loadTokens());
  if (!tokens) return;
  try {
    // The stored access token has usually expired.
    const { accessToken } = await send<SignIn>(signInCall(refresh, { refreshToken: tokens.refreshToken }));
    await send({ ...callOf(logout), headers: { authorization: `Bearer ${accessToken}` } });
  } catch (error) {
    if (statusOf(error) !== 401) throw error;
  }
  await storeTokens(null);
  await clearPendingSignOut();
}

/** Never rejects: after a failure the sign-out stays pending. Concurrent callers share one attempt. */
export const sendPendingSignOut = (): Promise<void> =>
  (activeAttempt ??= revokeStoredTokens()
    .catch(() => undefined)
    .finally(() => (activeAttempt = undefined)));

/** Sends a pending sign-out now, and whenever the connection returns. Returns an unsubscribe function. */
export function watchPendingSignOut(): () => void {
  void sendPendingSignOut();
  return onlineManager.subscribe((online) => online && void sendPendingSignOut());
}
