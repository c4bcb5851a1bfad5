import { ScrollView, View } from 'react-native';
import { dayName, weekday } from '@chalkline/domain/dates';
import { schoolDays, type Slot } from '@chalkline/domain/timetable';
import { radius, tint } from '@/constants/theme';
import { themedStyles, useColors } from '@/contexts/appearance';
import { useClock, useInstitution } from '@/hooks/useProfile';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import {
  findSlotsAt,
  formatPeriodStart,
  getCourseTone,
  getSlotDetails,
  getSlotTitle,
  listPeriods,
  type TimetableOwner,
} from './slots';

export interface TimetableViewProps {
  slots: Slot[];
  owner: TimetableOwner;
  /** Receives an existing slot, or the day and period of an empty cell. Omit for read-only. */
  onEdit?(slot: Partial<Slot>): void;
}

const defaultPeriodCount = 8;

function SlotCell({ slot, owner, onEdit }: Omit<TimetableViewProps, 'slots'> & { slot: Slot }) {
  const styles = useStyles();
  const tone = getCourseTone(slot.courseTitle);
  const style = [styles.slot, { backgroundColor: tint(useColors().fill[tone]) }];
  const content = (
    <>
      <Text weight="semibold" tone={tone}>
        {getSlotTitle(slot)}
      </Text>
      <Text variant="caption" tone="neutral">
        {getSlotDetails(slot, owner).join('\n')}
      </Text>
    </>
  );
  if (!onEdit) return <View style={style}>{content}</View>;
  return (
    <Touchable
      label={`Edit ${getSlotTitle(slot)}, ${dayName(slot.day)} period ${slot.period}`}
      onPress={() => onEdit(slot)}
      style={style}
    >
      {content}
    </Touchable>
  );
}

export function WeekGrid({ slots, owner, onEdit }: TimetableViewProps) {
  const styles = useStyles();
  const institution = useInstitution();
  const currentDay = weekday(useClock().today);
  const periods = listPeriods(slots, onEdit ? institution.bellTimes.length || defaultPeriodCount : 0);
  return (
    <Card style={styles.card}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.scrollContent}>
        <Stack gap={6} style={styles.grid}>
          <Row gap={6}>
            <View style={styles.periodColumn} />
            {schoolDays.map((day) => (
              <Text
                key={day}
                weight="bold"
                align="center"
                tone={day === currentDay ? 'primary' : undefined}
                style={styles.dayColumn}
              >
                {day === currentDay ? `${dayName(day)} · today` : dayName(day)}
              </Text>
            ))}
          </Row>
          {periods.map((period) => (
            <Row key={period} gap={6} align="stretch">
              <View style={styles.periodColumn}>
                <Text weight="bold">{`P${period}`}</Text>
                <Text variant="caption" muted>
                  {formatPeriodStart(institution, period)}
                </Text>
              </View>
              {schoolDays.map((day) => {
                const cellSlots = findSlotsAt(slots, day, period);
                return (
                  <Stack key={day} gap={4} style={styles.dayColumn}>
                    {cellSlots.map((slot) => (
                      <SlotCell key={slot.id} slot={slot} owner={owner} onEdit={onEdit} />
                    ))}
                    {cellSlots.length === 0 && onEdit && (
                      <Touchable
                        label={`Add ${dayName(day)} period ${period}`}
                        onPress={() => onEdit({ day, period })}
                        style={styles.emptyCell}
                      >
                        <Icon name="add" />
                      </Touchable>
                    )}
                    {cellSlots.length === 0 && !onEdit && <View style={styles.emptyCell} />}
                  </Stack>
                );
              })}
            </Row>
          ))}
        </Stack>
      </ScrollView>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: 0, overflow: 'hidden' },
  scrollContent: { flexGrow: 1 },
  grid: { flexGrow: 1, padding: 12 },
  periodColumn: { width: 60, justifyContent: 'center' },
  dayColumn: { width: 136, flexGrow: 1 },
  slot: { flexGrow: 1, padding: 8, borderRadius: radius.badge },
  emptyCell: {
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
    backgroundColor: colors.page,
  },
}));
