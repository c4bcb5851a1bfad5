import { createEvent } from '@chalkline/domain/events/events';
import { EventFields } from '@/components/events/EventFields';
import { FormScreen } from '@/components/form/Form';
import { useForm } from '@/components/form/useForm';
import { useNav } from '@/hooks/useNav';
import { useClock } from '@/hooks/useProfile';

export default function NewEventScreen({ date }: { date?: string }) {
  const nav = useNav();
  const { today } = useClock();
  const form = useForm({
    endpoint: createEvent,
    initialValues: {
      title: '',
      start: `${date ?? today}T09:00`,
      end: `${date ?? today}T10:00`,
      venue: '',
      audience: [],
      description: '',
    },
    successMessage: 'Event created',
    onSuccess: ({ id }) => nav.replace('Event', { id }),
  });
  return (
    <FormScreen form={form}>
      <EventFields />
    </FormScreen>
  );
}
