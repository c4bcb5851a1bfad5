import { useEffect, useRef } from 'react';
import { getInboxStatus } from '@chalkline/domain/messages/messages';
import { useProfile } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';
import { reloadMessageReads } from '@/services/messages/reload';

export const pollIntervalMs = 8000;

/** Polls while the app is in the foreground, and reloads the message screens when a message arrives. */
export function useUnreadCount(): number {
  const { can } = useProfile();
  const status = useRead(getInboxStatus, can(getInboxStatus) && {}, { everyMs: pollIntervalMs }).data;
  const revision = status?.revision;
  const previousRevision = useRef(revision);

  useEffect(() => {
    if (previousRevision.current !== undefined && previousRevision.current !== revision) reloadMessageReads();
    previousRevision.current = revision;
  }, [revision]);

  return status?.unreadCount ?? 0;
}
