import { View } from 'react-native';
import { monthName } from '@chalkline/domain/dates';
import type { EventSummary } from '@chalkline/domain/events/events';
import { formatEventPeriod } from '@chalkline/domain/events/format';
import { radius, tint } from '@/constants/theme';
import { topics } from '@/constants/topics';
import { themedStyles } from '@/contexts/appearance';
import { useNav } from '@/hooks/useNav';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AttendButton, useEventStatus } from './AttendButton';

const { tone } = topics.events;

export function EventCard({ event }: { event: EventSummary }) {
  const styles = useStyles();
  const nav = useNav();
  const { id, title, venue, localStart } = event;
  const period = formatEventPeriod(event);
  const { ended, badge } = useEventStatus(event);
  return (
    <Card style={styles.card}>
      <Touchable label={`${title}, ${period}`} onPress={() => nav.go('Event', { id })} style={styles.summary}>
        <View style={styles.dateTile}>
          <Text variant="title" tone={tone}>
            {Number(localStart.slice(8, 10))}
          </Text>
          <Text variant="caption" weight="semibold" tone={tone}>
            {monthName(localStart).slice(0, 3)}
          </Text>
        </View>
        <Stack grow gap={2}>
          <Text variant="large" weight="semibold">
            {title}
          </Text>
          <Text variant="caption" muted>
            {period}
          </Text>
        </Stack>
      </Touchable>
      <Row wrap gap={6}>
        {venue ? <Icon name="location-outline" size={16} /> : null}
        <Text muted numberOfLines={1} style={styles.venue}>
          {venue}
        </Text>
        {badge && <Badge {...badge} />}
        {!ended && <AttendButton compact event={event} />}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 8, paddingBottom: 12 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  venue: { flex: 1, minWidth: 96 },
  dateTile: {
    alignItems: 'center',
    minWidth: 52,
    padding: 6,
    borderRadius: radius.control,
    backgroundColor: tint(colors.fill[tone]),
  },
}));
