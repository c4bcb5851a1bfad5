import { parse, useLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { ProfileContext } from '@/hooks/useProfile';
import { AppNavigator } from '@/navigators/AppNavigator';
import { keepSendingDrafts } from '@/services/drafts';
import { useSession } from '@/services/session';
import { SetPasswordScreen } from './auth/SetPasswordScreen';
import { SignInScreen } from './auth/SignInScreen';
import { UnlinkedScreen } from './auth/UnlinkedScreen';

function getPasswordToken(url: string | null): string | undefined {
  const token = url?.includes('set-password') ? parse(url).queryParams?.token : undefined;
  return typeof token === 'string' ? token : undefined;
}

/** Chooses between the signed-out screens and the navigator. */
export function SessionRouter() {
  const profile = useSession((state) => state.profile);
  const user = profile?.user;
  const userId = user?.id;
  const passwordToken = getPasswordToken(useLinkingURL());
  const [handledToken, setHandledToken] = useState<string>();
  // The launch URL applies to the first user only; after a switch or a sign-out it is someone else's.
  const [userChanged, setUserChanged] = useState(false);

  useEffect(() => (userId ? keepSendingDrafts(userId) : undefined), [userId]);

  useEffect(
    () =>
      useSession.subscribe((state, previousState) => {
        const previousUserId = previousState.profile?.user?.id;
        if (previousUserId && previousUserId !== state.profile?.user?.id) setUserChanged(true);
      }),
    [],
  );

  if (passwordToken && passwordToken !== handledToken) {
    return <SetPasswordScreen token={passwordToken} onClose={() => setHandledToken(passwordToken)} />;
  }
  if (!profile) return <SignInScreen />;
  if (!user) return <UnlinkedScreen />;
  return (
    <ProfileContext value={{ ...profile, user }}>
      <AppNavigator
        key={`${user.id} ${user.duties}`}
        startAtHome={userChanged || handledToken !== undefined}
      />
    </ProfileContext>
  );
}
