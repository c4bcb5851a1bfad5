import type { CalendarEvent } from '@chalkline/domain/events/events';
import ical from 'ical-generator';
import type { Core } from '../../context';
import { instant } from '../../time';

/** The UID is stable and SEQUENCE follows `version`, so importing an edited event replaces the old entry. */
export function renderCalendarFile(core: Core, event: CalendarEvent): string {
  const calendar = ical({ prodId: { company: 'Chalkline', product: 'Events' } });
  calendar.createEvent({
    id: `${event.id}@chalkline`,
    sequence: event.version - 1,
    stamp: instant(core),
    start: event.start,
    end: event.end > event.start ? event.end : null,
    summary: event.title,
    location: event.venue || null,
    description: event.description || null,
  });
  return calendar.toString();
}
