import { isFamily } from '@chalkline/domain/access';
import { addMonths } from '@chalkline/domain/dates';
import type { Checked, Page } from '@chalkline/domain/endpoint';
import type { CalendarEvent, EventSummary, listEvents } from '@chalkline/domain/events/events';
import { DateTime } from 'luxon';
import type { Member } from '../../context';
import { found } from '../../http/errors';
import { page } from '../../http/paging';
import { instant, localTime } from '../../time';
import { describeAudience, type AudienceEntries } from '../messages/audience';
import { inOwnSections } from '../sections/scope';
import { maySeeStudent } from '../students/scope';

type SummaryRow = Omit<EventSummary, 'localStart' | 'localEnd'>;
type EventRow = Omit<CalendarEvent, 'localStart' | 'localEnd' | 'audience' | 'audienceLabel'> & {
  audienceEntries: AudienceEntries;
};

/** An ISO 8601 value as a stored instant. Without an offset it is read in the institution's time zone. */
export const toInstant = ({ institution }: Member, isoValue: string) =>
  DateTime.fromISO(isoValue, { zone: institution.timezone }).toJSDate().toISOString();

/** A SQL condition on `events e`, needing `@me` and `@scope`. Membership is judged at reading. */
function buildVisibilityCondition(ctx: Member): string {
  const ownSections = inOwnSections(ctx, 'sections.id');
  if (!ownSections) return 'e.institutionId = @scope';
  const roleEntries = isFamily(ctx.user)
    ? `SELECT 'family:' || s.id FROM students s WHERE ${maySeeStudent(ctx)}`
    : `SELECT 'staff'`;
  return `e.institutionId = @scope AND EXISTS (
    SELECT 1 FROM json_each(e.audienceEntries) a
    WHERE a.value ->> 'entry' = 'all' OR (a.value ->> 'entry') COLLATE NOCASE IN (
      SELECT 'user:' || @me UNION ALL ${roleEntries}
      UNION ALL SELECT 'section:' || sections.id FROM sections WHERE ${ownSections}
      UNION ALL SELECT 'class:' || className FROM sections WHERE ${ownSections}))`;
}

const summaryColumns = `e.id, e.title, e.start, e."end", e.venue,
  EXISTS (SELECT 1 FROM eventAttendees WHERE eventId = e.id AND userId = @me) AS "attending:bool"`;

function buildEventColumns({ user }: Member, omitAttendees = false): string {
  const columns = `${summaryColumns}, e.institutionId, e.description, e.version,
    e.audienceEntries AS "audienceEntries:json", (SELECT count(*) FROM eventAttendees WHERE eventId = e.id) AS attendeeCount`;
  if (omitAttendees) return columns;
  return `${columns}, (SELECT json_group_array(userId) FROM eventAttendees
    WHERE eventId = e.id ${user.role === 'admin' ? '' : 'AND userId = @me'}) AS "attendees:json"`;
}

const addLocalTimes = <Row extends SummaryRow>({ institution }: Member, row: Row) =>
  Object.assign(row, {
    localStart: localTime(row.start, institution.timezone),
    localEnd: localTime(row.end, institution.timezone),
  });

const toEvent = (ctx: Member, row: EventRow): CalendarEvent =>
  Object.assign(addLocalTimes(ctx, row), describeAudience(ctx, row.audienceEntries));

const getScopeParams = ({ user, institution }: Member) => ({ me: user.id, scope: institution.id });

/** An event whose audience includes the caller, or 404. The office sees all of its institution's. */
export function getVisibleEvent(ctx: Member, id: string): CalendarEvent {
  const row = ctx.db.get<EventRow>(
    `SELECT ${buildEventColumns(ctx)} FROM events e WHERE e.id = @id AND ${buildVisibilityCondition(ctx)}`,
    { id, ...getScopeParams(ctx) },
  );
  return toEvent(ctx, found(row, 'Event'));
}

export function listVisibleEvents(ctx: Member, query: Checked<typeof listEvents>): Page<CalendarEvent> {
  const { month } = query;
  const { items, next } = page<EventRow>(ctx.db, query, {
    select: buildEventColumns(ctx, query.omitAttendees),
    from: 'events e',
    where: [buildVisibilityCondition(ctx), month && 'e."end" >= @monthStart AND e.start < @nextMonthStart'],
    orderBy: ['e.start', 'e.id'],
    params: {
      ...getScopeParams(ctx),
      monthStart: month && toInstant(ctx, month),
      nextMonthStart: month && toInstant(ctx, addMonths(month, 1)),
    },
  });
  return { items: items.map((row) => toEvent(ctx, row)), next };
}

/** The next three events, counting those in progress. */
export function listUpcomingEvents(ctx: Member): EventSummary[] {
  const rows = ctx.db.all<SummaryRow>(
    `SELECT ${summaryColumns} FROM events e WHERE ${buildVisibilityCondition(ctx)} AND e."end" >= @now
     ORDER BY e.start LIMIT 3`,
    { now: instant(ctx), ...getScopeParams(ctx) },
  );
  return rows.map((row) => addLocalTimes(ctx, row));
}
