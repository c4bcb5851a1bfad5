import { useEffect } from 'react';
import { navigationRef, openScreen } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { tabIcons } from '@/navigators/screen';
import { switchProfile } from '@/services/api/auth';
import { cancelConfirmation, confirm, toastFailure } from '@/services/feedback';
import { usePushState } from '@/services/push/subscription';

const clearOpenedPush = () => usePushState.setState({ openedPush: undefined });

/** Switching closes every screen, so it asks first unless a tab's first screen is showing. */
async function switchToRecipient(userId: string) {
  const confirmed =
    (navigationRef.getCurrentRoute()?.name ?? '') in tabIcons ||
    (await confirm({
      title: 'Switch account?',
      message: 'This message is for another of your accounts. Anything unsaved here will be lost.',
      action: 'Switch',
    }));
  if (confirmed) await switchProfile(userId);
  else clearOpenedPush();
}

/** Shows the message of an opened push, switching first to the profile that received it. */
export function useOpenedPush(navigatorReady: boolean): void {
  const { user, profiles } = useProfile();
  const openedPush = usePushState((state) => state.openedPush);
  const recipientId = openedPush?.data.userId ?? user.id;
  const isOwnProfile = profiles.some(({ userId }) => userId === recipientId);

  useEffect(() => {
    if (!navigatorReady || !openedPush) return;
    if (recipientId !== user.id && isOwnProfile) {
      switchToRecipient(recipientId).catch(() => {
        clearOpenedPush();
        toastFailure('Could not open the message. Check your connection.');
      });
      return;
    }
    clearOpenedPush();
    const { messageId } = openedPush.data;
    if (!messageId || !isOwnProfile) return;
    cancelConfirmation();
    openScreen('Message', { id: messageId });
  }, [navigatorReady, openedPush, recipientId, isOwnProfile, user.id]);
}
