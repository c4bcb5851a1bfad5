import { deleteEvent, type CalendarEvent } from '@chalkline/domain/events/events';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { ActionButton } from '../form/ActionButton';
import { Button, ButtonRow } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function OrganiserControls({ event, ended }: { event: CalendarEvent; ended: boolean }) {
  const nav = useNav();
  const { id, attendeeCount } = event;
  const notifiesAttendees = attendeeCount > 0 && !ended;
  return (
    <>
      <RowGroup>
        <ListRow
          title="Attendees"
          topic={topics.people}
          value={String(attendeeCount)}
          onPress={() => nav.go('EventAttendees', { id })}
        />
      </RowGroup>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="create-outline"
          label="Edit"
          needsConnection
          onPress={() => nav.go('EditEvent', { id })}
        />
        <ActionButton
          variant="danger"
          icon="trash-outline"
          label="Delete"
          endpoint={deleteEvent}
          input={{ id }}
          confirmation={{
            title: 'Delete this event?',
            message: notifiesAttendees
              ? 'Those who are attending will be told. This cannot be undone.'
              : 'This cannot be undone.',
            action: 'Delete',
            destructive: true,
          }}
          successMessage="Event deleted"
          onSuccess={() => nav.back()}
        />
      </ButtonRow>
    </>
  );
}
