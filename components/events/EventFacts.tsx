import { dayName, formatDate, formatLocalTime, weekday } from '@chalkline/domain/dates';
import type { CalendarEvent } from '@chalkline/domain/events/events';
import { formatEventHours } from '@chalkline/domain/events/format';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

const formatWeekday = (localTime: string) => dayName(weekday(localTime.slice(0, 10)));

function describePeriod(event: CalendarEvent) {
  const { localStart, localEnd } = event;
  if (localEnd.startsWith(localStart.slice(0, 10)))
    return {
      title: `${formatWeekday(localStart)}, ${formatDate(localStart)}`,
      subtitle: formatEventHours(event),
    };
  return {
    title: `${formatWeekday(localStart)}, ${formatLocalTime(localStart)}`,
    subtitle: `Until ${formatWeekday(localEnd)}, ${formatLocalTime(localEnd)}`,
  };
}

/** When, where and for whom. */
export function EventFacts({ event }: { event: CalendarEvent }) {
  return (
    <RowGroup>
      <ListRow {...describePeriod(event)} topic={{ icon: 'time', tone: 'primary' }} />
      {event.venue ? (
        <ListRow title={event.venue} subtitle="Venue" topic={{ icon: 'location', tone: 'success' }} />
      ) : null}
      <ListRow
        title={event.audienceLabel}
        subtitle="Invited"
        topic={{ icon: 'megaphone', tone: 'secondary' }}
      />
    </RowGroup>
  );
}
