import type { Home } from '@chalkline/domain/home';
import { isMember, type Caller } from '../../context';
import { listUpcomingEvents } from '../events/records';
import { getInboxStatus } from './inbox';

export function getMessagesHome(ctx: Caller): Home['messages'] {
  if (!isMember(ctx)) return undefined;
  return { unreadCount: getInboxStatus(ctx).unreadCount, upcomingEvents: listUpcomingEvents(ctx) };
}
