import { logout, switchProfile as switchEndpoint, type SignIn } from '@chalkline/domain/auth';
import type { Endpoint } from '@chalkline/domain/endpoint';
import { clearPendingSignOut, markSignOutPending, sendPendingSignOut } from '../pendingSignOut';
import { adoptSignIn, endSession, signInCall } from '../session';
import { request, sendSignedIn } from './client';
import { send } from './http';

/** Signs in through an open endpoint that answers with a sign-in. */
export async function signIn(endpoint: Endpoint, input: object): Promise<SignIn> {
  // The new sign-in replaces the stored tokens, which a pending sign-out needs.
  await sendPendingSignOut();
  const reply = await send<SignIn>(signInCall(endpoint, input));
  await clearPendingSignOut();
  await adoptSignIn(reply);
  return reply;
}

export async function switchProfile(userId: string): Promise<void> {
  await adoptSignIn(await sendSignedIn(signInCall(switchEndpoint, { userId })));
}

/** Without a connection, the stored tokens are kept only to end the sign-in on the server later. */
export async function signOut(): Promise<void> {
  let keepStoredTokens = false;
  try {
    await request(logout, {});
  } catch {
    await markSignOutPending();
    keepStoredTokens = true;
  } finally {
    await endSession({ keepStoredTokens });
  }
}
