import { getEvent, updateEvent, type CalendarEvent } from '@chalkline/domain/events/events';
import { EventFields } from '@/components/events/EventFields';
import { FormScreen } from '@/components/form/Form';
import { useForm } from '@/components/form/useForm';
import { LoadedScreen } from '@/components/ui/Screen';
import { useNav } from '@/hooks/useNav';
import { useRead } from '@/hooks/useRead';

function EditEventForm({ event }: { event: CalendarEvent }) {
  const nav = useNav();
  const { id, version, title, venue, audience, description, localStart, localEnd } = event;
  const period = { start: localStart.slice(0, 16), end: localEnd.slice(0, 16) };
  const form = useForm({
    endpoint: updateEvent,
    initialValues: { id, version, title, venue, audience, description, ...period },
    successMessage: 'Event saved',
    onSuccess: () => nav.back(),
  });
  return (
    <FormScreen form={form}>
      <EventFields />
    </FormScreen>
  );
}

export default function EditEventScreen({ id }: { id: string }) {
  const read = useRead(getEvent, { id }, { snapshot: true });
  return <LoadedScreen read={read}>{(event) => <EditEventForm event={event} />}</LoadedScreen>;
}
