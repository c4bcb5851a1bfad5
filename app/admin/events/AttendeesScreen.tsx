import { roleNames } from '@chalkline/domain/access';
import { formatLocalTime } from '@chalkline/domain/dates';
import { getEvent, listAttendees, type Attendee } from '@chalkline/domain/events/events';
import { SummaryCard } from '@/components/ui/Details';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import type { Column } from '@/components/ui/Table';
import { topics } from '@/constants/topics';
import { usePaged, useRead } from '@/hooks/useRead';

const columns: Column<Attendee>[] = [
  { title: 'Name', flex: 2, getValue: ({ name }) => name },
  { title: 'Role', getValue: ({ role }) => roleNames[role] },
  { title: 'Details', flex: 2, getValue: ({ detail }) => detail },
];

export default function AttendeesScreen({ id }: { id: string }) {
  const read = usePaged(listAttendees, { id });
  const event = useRead(getEvent, { id }).data;
  return (
    <Screen scrollable={false}>
      <List
        read={read}
        header={
          event && (
            <SummaryCard
              title={event.title}
              subtitle={formatLocalTime(event.localStart)}
              topic={topics.events}
              badge={
                event.attendeeCount > 0 && {
                  label: `${event.attendeeCount} attending`,
                  tone: 'success',
                  icon: 'people',
                }
              }
            />
          )
        }
        empty={{ topic: topics.events, message: 'Nobody is attending yet' }}
        columns={columns}
        getRow={({ name, role, detail }) => ({
          title: name,
          avatarName: name,
          subtitle: detail ?? roleNames[role],
        })}
      />
    </Screen>
  );
}
