import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { weekday } from '@chalkline/domain/dates';
import type { Slot } from '@chalkline/domain/timetable';
import { dotted } from '@chalkline/domain/words';
import { tint, type Tone } from '@/constants/theme';
import { useColors, useLargeText } from '@/contexts/appearance';
import { useClock, useInstitution } from '@/hooks/useProfile';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { findBellTime, formatPeriodStart, getSlotDetails, getSlotTitle, type TimetableOwner } from './slots';

export function LessonRow({
  slot,
  owner,
  tone,
  trailing,
}: {
  slot: Slot;
  owner: TimetableOwner;
  /** Omit for today's lessons: the edge then turns grey when the lesson ends. */
  tone?: Tone;
  trailing?: ReactNode;
}) {
  const colors = useColors();
  const institution = useInstitution();
  const { today, time } = useClock();
  const bellTime = findBellTime(institution, slot.period);
  const inProgress =
    bellTime !== undefined && slot.day === weekday(today) && bellTime.start <= time && time < bellTime.end;
  const ended = bellTime !== undefined && bellTime.end <= time;
  const edgeTone = tone ?? (!ended && 'primary');
  const details = getSlotDetails(slot, owner);
  const largeText = useLargeText();
  const actions = trailing ? <Row gap={6}>{trailing}</Row> : null;
  return (
    <Row gap={10} style={[styles.row, inProgress && { backgroundColor: tint(colors.fill.primary) }]}>
      <View style={[styles.edge, { backgroundColor: edgeTone ? colors.fill[edgeTone] : colors.border }]} />
      <View style={styles.period}>
        <Text weight="bold" tone={inProgress ? 'primary' : undefined}>
          {inProgress ? 'Now' : `P${slot.period}`}
        </Text>
        {bellTime && (
          <Text variant="caption" muted>
            {formatPeriodStart(institution, slot.period)}
          </Text>
        )}
      </View>
      <Stack grow gap={0}>
        <Text weight="semibold">{getSlotTitle(slot)}</Text>
        <Text variant="caption" muted>
          {actions ? details.join('\n') : dotted(...details)}
        </Text>
        {largeText && actions}
      </Stack>
      {!largeText && actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: 10, paddingVertical: 8 },
  edge: { width: 4, borderRadius: 2, alignSelf: 'stretch' },
  period: { minWidth: 58 },
});
