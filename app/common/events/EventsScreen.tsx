import { useState } from 'react';
import { formatMonth } from '@chalkline/domain/dates';
import { createEvent, listEvents, type CalendarEvent } from '@chalkline/domain/events/events';
import { formatEventPeriod } from '@chalkline/domain/events/format';
import { EventCard } from '@/components/events/EventCard';
import { CardList, List } from '@/components/ui/List';
import { MonthStepper } from '@/components/ui/MonthStepper';
import { Screen } from '@/components/ui/Screen';
import type { Column } from '@/components/ui/Table';
import { topics } from '@/constants/topics';
import { useWide } from '@/contexts/appearance';
import { useNav } from '@/hooks/useNav';
import { useClock, useProfile } from '@/hooks/useProfile';
import { usePaged } from '@/hooks/useRead';

const columns: Column<CalendarEvent>[] = [
  { title: 'Event', flex: 1.5, getValue: (event) => event.title },
  { title: 'When', flex: 2, getValue: formatEventPeriod },
  { title: 'Venue', getValue: (event) => event.venue },
  { title: 'Audience', getValue: (event) => event.audienceLabel },
  { title: 'Attending', flex: 0.6, format: 'number', getValue: (event) => event.attendeeCount },
];

export default function EventsScreen() {
  const nav = useNav();
  const isOrganiser = useProfile().can(createEvent);
  const showsTable = useWide() && isOrganiser;
  const { today } = useClock();
  const [month, setMonth] = useState(today.slice(0, 7));
  const read = usePaged(listEvents, { month, omitAttendees: true });
  const createAction = isOrganiser && {
    label: 'New event',
    onPress: () => nav.go('NewEvent', month > today ? { date: `${month}-01` } : {}),
  };
  const listProps = {
    read,
    empty: { topic: topics.events, message: `No events in ${formatMonth(month)}`, action: createAction },
    header: <MonthStepper month={month} onChange={setMonth} />,
  };
  return (
    <Screen narrow={!showsTable} scrollable={false} createAction={createAction}>
      {showsTable ? (
        <List
          {...listProps}
          columns={columns}
          getRow={(event) => ({ title: event.title, subtitle: formatEventPeriod(event) })}
          onItemPress={({ id }) => nav.go('Event', { id })}
        />
      ) : (
        <CardList
          {...listProps}
          exportColumns={columns}
          renderCard={(event) => <EventCard event={event} />}
        />
      )}
    </Screen>
  );
}
