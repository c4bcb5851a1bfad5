import { attendEvent, type EventSummary } from '@chalkline/domain/events/events';
import { useClock } from '@/hooks/useProfile';
import { ActionButton } from '../form/ActionButton';
import type { BadgeProps } from '../ui/Badge';

const endedBadge: BadgeProps = { label: 'Ended', tone: 'neutral', icon: 'time-outline' };
const attendingBadge: BadgeProps = { label: 'Attending', tone: 'success', icon: 'checkmark-circle' };

export function useEventStatus({ attending, localEnd }: EventSummary) {
  const { today, time } = useClock();
  const ended = localEnd < `${today}T${time}`;
  return { ended, badge: ended ? endedBadge : attending && attendingBadge };
}

/** Marks or undoes attending. `compact` is for a card in a list. */
export function AttendButton({ event, compact }: { event: EventSummary; compact?: boolean }) {
  const { id, title, attending } = event;
  const request = { compact, endpoint: attendEvent, input: { id, attending: !attending } };
  return attending ? (
    <ActionButton
      key={`undo ${id}`}
      {...request}
      variant={compact ? 'text' : 'secondary'}
      label={compact ? 'Undo' : "Can't attend"}
      accessibilityLabel={compact ? `Undo attending ${title}` : undefined}
      successMessage="You are no longer attending"
    />
  ) : (
    <ActionButton
      key={id}
      {...request}
      variant={compact ? 'secondary' : 'primary'}
      icon="add"
      label="Attend"
      accessibilityLabel={`Attend ${title}`}
      successMessage="You are attending"
    />
  );
}
