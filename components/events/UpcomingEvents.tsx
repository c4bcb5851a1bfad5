import type { EventSummary } from '@chalkline/domain/events/events';
import { useWide } from '@/contexts/appearance';
import { useNav } from '@/hooks/useNav';
import { Button } from '../ui/Button';
import { Grid, Section } from '../ui/Layout';
import { EventCard } from './EventCard';

export function UpcomingEvents({ events }: { events: EventSummary[] }) {
  const nav = useNav();
  const wide = useWide();
  return (
    <Section
      title="Upcoming events"
      action={<Button compact variant="text" label="All events" onPress={() => nav.go('Events')} />}
    >
      <Grid columnCount={wide ? 2 : 1}>
        {events.map((event) => (
          <EventCard key={event.id} event={event} />
        ))}
      </Grid>
    </Section>
  );
}
