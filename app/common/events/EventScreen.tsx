import { formatLocalTime } from '@chalkline/domain/dates';
import { toRequest } from '@chalkline/domain/endpoint';
import {
  deleteEvent,
  downloadEventCalendar,
  getEvent,
  updateEvent,
  type CalendarEvent,
} from '@chalkline/domain/events/events';
import { AttendButton } from '@/components/events/AttendButton';
import { DeleteButton } from '@/components/form/ActionButton';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { DetailRow, SummaryCard } from '@/components/ui/Details';
import { ListRow } from '@/components/ui/ListRow';
import { LoadedScreen, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';
import { download } from '@/services/api/client';
import { openFile } from '@/services/files/device';

async function offerCalendarFile({ id, title }: CalendarEvent) {
  await openFile(`${title}.ics`, await download(toRequest(downloadEventCalendar, { id }).url));
}

export default function EventScreen({ id }: { id: string }) {
  const nav = useNav();
  const { can } = useProfile();
  const read = useRead(getEvent, { id });
  return (
    <LoadedScreen read={read}>
      {(event) => (
        <Screen
          narrow
          footer={
            <Button
              icon="calendar-outline"
              label="Add to calendar"
              onPress={() => offerCalendarFile(event)}
            />
          }
        >
          <SummaryCard title={event.title} topic={topics.events}>
            <DetailRow label="Starts" value={formatLocalTime(event.localStart)} />
            <DetailRow label="Ends" value={formatLocalTime(event.localEnd)} />
            <DetailRow label="Venue" value={event.venue} />
            <DetailRow label="For" value={event.audienceLabel} />
            <AttendButton event={event} />
          </SummaryCard>
          {event.description ? (
            <Card>
              <Text selectable variant="large">
                {event.description}
              </Text>
            </Card>
          ) : null}
          {can(updateEvent) && (
            <>
              <RowGroup>
                <ListRow
                  title="Attendees"
                  topic={topics.people}
                  value={String(event.attendeeCount)}
                  onPress={() => nav.go('EventAttendees', { id })}
                />
              </RowGroup>
              <ButtonRow>
                <Button
                  variant="secondary"
                  icon="create-outline"
                  label="Edit"
                  onPress={() => nav.go('EditEvent', { id })}
                />
                <DeleteButton
                  recordName="this event"
                  endpoint={deleteEvent}
                  input={{ id }}
                  onSuccess={() => nav.back()}
                />
              </ButtonRow>
            </>
          )}
        </Screen>
      )}
    </LoadedScreen>
  );
}
