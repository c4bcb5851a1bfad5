import { attendEvent, type EventSummary } from '@chalkline/domain/events/events';
import { useClock } from '@/hooks/useProfile';
import { ActionButton } from '../form/ActionButton';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Layout';

/** Marks or undoes attending, until the event is over. */
export function AttendButton({ event: { id, title, attending, localEnd } }: { event: EventSummary }) {
  const { today, time } = useClock();
  if (localEnd < `${today}T${time}`) return <Badge label="Ended" tone="neutral" icon="time-outline" />;
  return (
    <Row wrap>
      {attending && <Badge label="Attending" tone="success" icon="checkmark-circle" />}
      <ActionButton
        key={`${id} ${attending}`}
        compact
        variant={attending ? 'text' : 'secondary'}
        icon={attending ? undefined : 'add'}
        label={attending ? 'Undo' : 'Attend'}
        accessibilityLabel={attending ? `Undo attending ${title}` : `Attend ${title}`}
        endpoint={attendEvent}
        input={{ id, attending: !attending }}
        successMessage={attending ? 'You are no longer attending' : 'You are attending'}
      />
    </Row>
  );
}
