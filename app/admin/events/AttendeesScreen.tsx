import { roleNames } from '@chalkline/domain/access';
import { listAttendees, type Attendee } from '@chalkline/domain/events/events';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import type { Column } from '@/components/ui/Table';
import { topics } from '@/constants/topics';
import { usePaged } from '@/hooks/useRead';

const columns: Column<Attendee>[] = [
  { title: 'Name', getValue: ({ name }) => name },
  { title: 'Role', getValue: ({ role }) => roleNames[role] },
  { title: 'Details', flex: 2, getValue: ({ detail }) => detail },
];

export default function AttendeesScreen({ id }: { id: string }) {
  const read = usePaged(listAttendees, { id });
  return (
    <Screen scrollable={false}>
      <List
        read={read}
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
