import type { Checked } from '@chalkline/domain/endpoint';
import type { CalendarEvent, createEvent, updateEvent } from '@chalkline/domain/events/events';
import { formatEventPeriod } from '@chalkline/domain/events/format';
import type { Member, Scoped } from '../../context';
import { newId } from '../../db/db';
import { saveChanges } from '../../db/records';
import { nameKey } from '../../db/search';
import { invalid } from '../../http/errors';
import { instant } from '../../time';
import { resolveAudience, type AudienceEntries } from '../messages/audience';
import { sendNotice, type Notice } from '../messages/notices';
import { getVisibleEvent, toInstant } from './records';

function parsePeriod(ctx: Member, start: string, end: string) {
  const period = { start: toInstant(ctx, start), end: toInstant(ctx, end) };
  if (period.end < period.start) throw invalid('end', 'The end cannot be before the start');
  return period;
}

function notifyAttendees(ctx: Member, event: CalendarEvent, notice: Omit<Notice, 'userIds'>): void {
  if (event.end >= instant(ctx)) sendNotice(ctx, { ...notice, userIds: event.attendees ?? [] });
}

export function addEvent(ctx: Member, { audience, ...fields }: Checked<typeof createEvent>): CalendarEvent {
  const id = newId();
  ctx.db.insert('events', {
    ...fields,
    ...parsePeriod(ctx, fields.start, fields.end),
    id,
    institutionId: ctx.institution.id,
    audienceEntries: resolveAudience(ctx, audience).entries,
  });
  return getVisibleEvent(ctx, id);
}

/** Checks only the new entries: a stored one may name a person or class that has since gone. */
function mergeAudience(ctx: Member, eventId: string, audience: string[]): AudienceEntries {
  const keptEntries = ctx.db
    .all<AudienceEntries[number]>(
      `SELECT value ->> 'entry' AS entry, value ->> 'label' AS label
       FROM events e, json_each(e.audienceEntries) WHERE e.id = ?`,
      eventId,
    )
    .filter(({ entry }) => audience.includes(entry));
  const addedAudience = audience.filter((entry) => !keptEntries.some((kept) => kept.entry === entry));
  return [...keptEntries, ...resolveAudience(ctx, addedAudience).entries];
}

export function editEvent(
  ctx: Member,
  { id, audience, ...changes }: Checked<typeof updateEvent>,
): CalendarEvent {
  const before = getVisibleEvent(ctx, id);
  saveChanges(ctx.db, 'events', before, {
    ...changes,
    ...parsePeriod(ctx, changes.start ?? before.start, changes.end ?? before.end),
    audienceEntries: audience && mergeAudience(ctx, id, audience),
  });
  const after = getVisibleEvent(ctx, id);
  if (after.start !== before.start || after.end !== before.end || after.venue !== before.venue) {
    notifyAttendees(ctx, after, {
      subject: 'An event has changed',
      body: `${after.title} is now on ${formatEventPeriod(after)}${after.venue && `, at ${after.venue}`}.`,
      link: `events/${id}`,
    });
  }
  return after;
}

export function removeEvent(ctx: Member, id: string): void {
  const event = getVisibleEvent(ctx, id);
  notifyAttendees(ctx, event, {
    subject: 'An event is cancelled',
    body: `${event.title} (${formatEventPeriod(event)}) is cancelled.`,
  });
  ctx.db.run('DELETE FROM events WHERE id = ?', id);
}

export function renameEventClass({ db, institution }: Scoped, oldName: string, newName: string): void {
  const oldEntryKey = nameKey(`class:${oldName}`);
  const events = db.all<{ id: string; version: number; entries: AudienceEntries }>(
    'SELECT id, version, audienceEntries AS "entries:json" FROM events WHERE institutionId = ?',
    institution.id,
  );
  for (const event of events) {
    const index = event.entries.findIndex(({ entry }) => nameKey(entry) === oldEntryKey);
    if (index < 0) continue;
    const audienceEntries = event.entries.with(index, { entry: `class:${newName}`, label: newName });
    saveChanges(db, 'events', event, { audienceEntries });
  }
}
