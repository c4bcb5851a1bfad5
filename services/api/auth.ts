import { logout, switchProfile as switchEndpoint, type SignIn } from '@chalkline/domain/auth';
import type { Endpoint } from '@chalkline/domain/endpoint';
import { adoptSignIn, endSession, signInCall } from '../session';
import { request, sendSignedIn } from './client';
import { send } from './http';

/** Signs in through an open endpoint that answers with a sign-in. */
export async function signIn(endpoint: Endpoint, input: object): Promise<SignIn> {
  const reply = await send<SignIn>(signInCall(endpoint, input));
  await adoptSignIn(reply);
  return reply;
}

export async function switchProfile(userId: string): Promise<void> {
  await adoptSignIn(await sendSignedIn(signInCall(switchEndpoint, { userId })));
}

export async function signOut(): Promise<void> {
  // With no connection the device still forgets its tokens and saved data.
  await request(logout, {}).catch(() => undefined);
  await endSession();
}
