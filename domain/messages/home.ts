import { z } from 'zod';
import { eventSummary } from '../events/events';

export const messagesHome = z.object({ unreadCount: z.number(), upcomingEvents: z.array(eventSummary) });
