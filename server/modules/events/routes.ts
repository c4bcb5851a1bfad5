import * as api from '@chalkline/domain/events/events';
import { page } from '../../http/paging';
import { ok, route } from '../../http/route';
import { maySeeStudent } from '../students/scope';
import { buildPersonDetailSql } from '../users/records';
import { renderCalendarFile } from './calendarFile';
import { addEvent, editEvent, removeEvent } from './editing';
import { getVisibleEvent, listVisibleEvents } from './records';

export const eventRoutes = [
  route(api.listEvents, listVisibleEvents),

  route(api.createEvent, addEvent),

  route(api.getEvent, (ctx, { id }) => getVisibleEvent(ctx, id)),

  route(api.updateEvent, editEvent),

  route(api.deleteEvent, (ctx, { id }) => {
    removeEvent(ctx, id);
    return ok;
  }),

  route(api.attendEvent, (ctx, { id, attending = true }) => {
    getVisibleEvent(ctx, id);
    ctx.db.run(
      attending
        ? 'INSERT OR IGNORE INTO eventAttendees (eventId, userId) VALUES (?, ?)'
        : 'DELETE FROM eventAttendees WHERE eventId = ? AND userId = ?',
      id,
      ctx.user.id,
    );
    return getVisibleEvent(ctx, id);
  }),

  route(api.listAttendees, (ctx, query) => {
    getVisibleEvent(ctx, query.id);
    return page<api.Attendee>(ctx.db, query, {
      select: `u.id, u.name, u.role, ${buildPersonDetailSql(maySeeStudent(ctx))} AS detail`,
      from: 'eventAttendees a CROSS JOIN users u ON u.id = a.userId',
      where: ['a.eventId = @id'],
      orderBy: ['u.name', 'u.id'],
    });
  }),

  route(api.downloadEventCalendar, (ctx, { id }, { reply }) => {
    const event = getVisibleEvent(ctx, id);
    reply
      .type('text/calendar; charset=utf-8')
      .header('content-disposition', 'attachment; filename="event.ics"');
    return renderCalendarFile(ctx, event);
  }),
];
