import { getLibraryAccount } from '@chalkline/domain/library/desk';
import { useProfile } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';

/** The library account of the signed-in user or, for a parent, of the chosen child. */
export function useOwnAccount() {
  const { user, student } = useProfile();
  const userId = student?.userId ?? user.id;
  return { userId, accountRead: useRead(getLibraryAccount, { userId }) };
}
