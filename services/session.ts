import AsyncStorage from '@react-native-async-storage/async-storage';
import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';
import { refresh, type SignIn } from '@chalkline/domain/auth';
import type { Endpoint } from '@chalkline/domain/endpoint';
import { ApiError, callOf, send, statusOf } from './api/http';
import { queryClient } from './api/queries';
import { cancelConfirmation } from './feedback';
import { openSavedReads, wipeSavedReads } from './savedReads';
import { loadTokens, signInHeaders, storeTokens, type Tokens } from './tokens';

export interface Profile extends Omit<SignIn, keyof Tokens | 'localTime'> {
  /** Added to the device's clock, it gives the institution's wall clock as if that were UTC. */
  clockShift: number;
  /** The child whose screens a parent is looking at. */
  childId?: string;
}

interface Claims {
  role: SignIn['role'];
  iat: number;
  exp: number;
}

export const useSession = create<{ started: boolean; profile: Profile | null }>(() => ({
  started: false,
  profile: null,
}));
export const currentUserId = () => useSession.getState().profile?.user?.id;

const profileKey = 'profile';
const signedOut = () => new ApiError(401, { code: 'unauthorized', message: 'Sign in to continue.' });

let tokens: Tokens | null = null;
let usableUntil = 0;
let renewal: Promise<void> | undefined;
let adoption: Promise<void> | undefined;

async function showProfile(profile: Profile) {
  if (profile.user?.id !== currentUserId()) await openSavedReads(profile.user?.id);
  useSession.setState({ profile });
  await AsyncStorage.setItem(profileKey, JSON.stringify(profile)).catch(() => undefined);
}

export const signInCall = (endpoint: Endpoint, input: object) => ({
  ...callOf(endpoint, input),
  headers: signInHeaders,
});

export async function adoptSignIn({
  accessToken,
  refreshToken,
  localTime,
  ...signIn
}: SignIn): Promise<void> {
  const { role, iat, exp } = jwtDecode<Claims>(accessToken);
  const clockShift = Date.parse(`${localTime}Z`) - Date.now();
  await storeTokens({ accessToken, refreshToken });
  tokens = { accessToken, refreshToken };
  // By the token's lifetime and not its expiry time, because a phone's clock may be far out.
  usableUntil = Date.now() + (exp - iat - 30) * 1000;
  adoption = showProfile({ ...signIn, role, clockShift, childId: useSession.getState().profile?.childId });
  await adoption;
}

/** Forgets the sign-in and its saved reads on this device. Unsent drafts stay. */
export async function endSession({ keepStoredTokens = false } = {}): Promise<void> {
  tokens = null;
  usableUntil = 0;
  await Promise.allSettled([
    !keepStoredTokens && storeTokens(null),
    AsyncStorage.removeItem(profileKey),
    wipeSavedReads(),
  ]);
  cancelConfirmation();
  useSession.setState({ profile: null });
  queryClient.clear();
}

async function renew() {
  const held = tokens;
  if (!held) throw signedOut();
  try {
    const signIn = await send<SignIn>(
      signInCall(refresh, { refreshToken: held.refreshToken, userId: currentUserId() }),
    );
    if (tokens === held) await adoptSignIn(signIn);
  } catch (error) {
    if (statusOf(error) === 401 && tokens === held) await endSession();
    throw error;
  }
}

/** Fetches new tokens and a fresh profile. Callers at the same moment share one request. */
export const renewSession = () => (renewal ??= renew().finally(() => (renewal = undefined)));

/** A live token of the User whose profile is showing. */
export async function accessToken(): Promise<string> {
  if (Date.now() >= usableUntil) await renewSession();
  await adoption;
  if (!tokens?.accessToken) throw signedOut();
  return tokens.accessToken;
}

/** Opens the last sign-in from the device alone, so the app starts with no connection. */
export async function restoreSession(): Promise<void> {
  try {
    const saved = await AsyncStorage.getItem(profileKey);
    tokens = saved ? await loadTokens() : null;
    usableUntil = 0;
    if (saved && tokens) await showProfile(JSON.parse(saved) as Profile);
  } finally {
    useSession.setState({ started: true });
  }
}

export function chooseChild(childId: string): void {
  const { profile } = useSession.getState();
  if (profile) void showProfile({ ...profile, childId });
}
