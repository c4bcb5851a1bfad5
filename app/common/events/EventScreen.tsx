import { toRequest } from '@chalkline/domain/endpoint';
import {
  downloadEventCalendar,
  getEvent,
  updateEvent,
  type CalendarEvent,
} from '@chalkline/domain/events/events';
import { AttendButton, useEventStatus } from '@/components/events/AttendButton';
import { EventFacts } from '@/components/events/EventFacts';
import { OrganiserControls } from '@/components/events/OrganiserControls';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SummaryCard } from '@/components/ui/Details';
import { LoadedScreen, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { topics } from '@/constants/topics';
import { useProfile } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';
import { download } from '@/services/api/client';
import { openFile } from '@/services/files/device';

async function offerCalendarFile({ id, title }: CalendarEvent) {
  await openFile(`${title}.ics`, await download(toRequest(downloadEventCalendar, { id }).url));
}

function EventView({ event }: { event: CalendarEvent }) {
  const { can } = useProfile();
  const { ended, badge } = useEventStatus(event);
  const footer = !ended && (
    <>
      <Button variant="secondary" label="Add to calendar" onPress={() => offerCalendarFile(event)} />
      <AttendButton event={event} />
    </>
  );
  return (
    <Screen narrow footer={footer}>
      <SummaryCard title={event.title} topic={topics.events} badge={badge} />
      <EventFacts event={event} />
      {event.description ? (
        <Card>
          <Text selectable variant="large">
            {event.description}
          </Text>
        </Card>
      ) : null}
      {can(updateEvent) && <OrganiserControls event={event} ended={ended} />}
    </Screen>
  );
}

export default function EventScreen({ id }: { id: string }) {
  const read = useRead(getEvent, { id });
  return <LoadedScreen read={read}>{(event) => <EventView event={event} />}</LoadedScreen>;
}
