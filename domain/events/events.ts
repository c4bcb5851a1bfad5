import { z } from 'zod';
import { members, roles } from '../access';
import { endpoint } from '../endpoint';
import { anyText, changes, done, listQuery, month, pageOf, queryFlag, text } from '../fields';
import { audience } from '../messages/audience';

export const eventSummary = z.object({
  id: z.string(),
  title: z.string(),
  start: z.string(),
  end: z.string(),
  /** On the institution's wall clock. */
  localStart: z.string(),
  localEnd: z.string(),
  venue: z.string(),
  /** For the caller. */
  attending: z.boolean(),
});
export type EventSummary = z.infer<typeof eventSummary>;

const calendarEvent = eventSummary.extend({
  institutionId: z.string(),
  description: z.string(),
  /** A family gets only the entries that name groups or themselves. */
  audience: z.array(z.string()),
  audienceLabel: z.string(),
  attendeeCount: z.number(),
  /** User ids: all of them for an administrator, and at most their own for anyone else. */
  attendees: z.array(z.string()).optional(),
  version: z.number(),
});
export type CalendarEvent = z.infer<typeof calendarEvent>;

/** ISO 8601. Without an offset it is read on the institution's wall clock. */
const dateTime = z.iso
  .datetime({ offset: true, local: true, error: 'Enter a date and a time' })
  // Room for nanoseconds and an offset. A longer fraction can round up to an invalid millisecond.
  .max(35)
  .refine((value) => value >= '1990' && value < '2200', 'Enter a date between 1990 and 2199');

const fields = z.object({
  title: text(200),
  start: dateTime,
  end: dateTime,
  venue: anyText(200),
  description: anyText(5000).optional(),
  audience,
});

const organisers = ['admin'] as const;

export const listEvents = endpoint({
  method: 'GET',
  path: '/events',
  summary: "The caller's events by start. `month` keeps those that overlap it",
  access: members,
  input: listQuery({ month, omitAttendees: queryFlag }),
  reply: pageOf(calendarEvent),
});

export const createEvent = endpoint({
  method: 'POST',
  path: '/events',
  summary: 'Create an event',
  access: organisers,
  input: fields,
  reply: calendarEvent,
});

export const getEvent = endpoint({
  method: 'GET',
  path: '/events/:id',
  summary: 'An event',
  access: members,
  reply: calendarEvent,
});

export const updateEvent = endpoint({
  method: 'PUT',
  path: '/events/:id',
  summary: 'Edit an event. Attendees are told of a new time or venue',
  access: organisers,
  input: changes(fields),
  reply: calendarEvent,
});

export const deleteEvent = endpoint({
  method: 'DELETE',
  path: '/events/:id',
  summary: 'Delete an event. Attendees are told, unless it is over',
  access: organisers,
  reply: done,
});

export const attendEvent = endpoint({
  method: 'POST',
  path: '/events/:id/attend',
  summary: 'Mark the caller as attending. `attending: false` undoes it',
  access: members,
  input: z.object({ attending: z.boolean().optional() }),
  reply: calendarEvent,
});

const attendee = z.object({
  id: z.string(),
  name: z.string(),
  role: z.enum(roles),
  detail: z.string().nullable(),
});
export type Attendee = z.infer<typeof attendee>;

export const listAttendees = endpoint({
  method: 'GET',
  path: '/events/:id/attendees',
  summary: 'Who is attending, by name',
  access: organisers,
  input: listQuery({}),
  reply: pageOf(attendee),
});

export const downloadEventCalendar = endpoint({
  method: 'GET',
  path: '/events/:id/calendar',
  summary: 'The event as an iCalendar (.ics) file',
  access: members,
});
