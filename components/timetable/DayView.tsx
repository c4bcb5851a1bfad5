import { dayName } from '@chalkline/domain/dates';
import { schoolDays } from '@chalkline/domain/timetable';
import { radius, touchSize } from '@/constants/theme';
import { topics } from '@/constants/topics';
import { themedStyles, useColors, useLargeText } from '@/contexts/appearance';
import { IconButton } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Row, Stack } from '../ui/Layout';
import { EmptyState } from '../ui/States';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { LessonRow } from './LessonRow';
import { getSlotTone } from './slots';
import type { TimetableViewProps } from './WeekGrid';

interface DayChoice {
  day: number;
  onDayChange(day: number): void;
}

/** Narrower than Chips, so that the whole week fits a phone without scrolling. */
function DayChips({ day: selectedDay, onDayChange }: DayChoice) {
  const styles = useStyles();
  const colors = useColors();
  const largeText = useLargeText();
  return (
    <Row wrap gap={6} role="radiogroup" aria-label="Day of the week">
      {schoolDays.map((day) => {
        const selected = day === selectedDay;
        return (
          <Touchable
            key={day}
            role="radio"
            label={dayName(day)}
            aria-checked={selected}
            onPress={() => onDayChange(day)}
            style={[styles.chip, largeText && styles.largeChip, selected && styles.selectedChip]}
          >
            <Text weight="semibold" color={selected ? colors.onSolid : undefined}>
              {dayName(day).slice(0, 3)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function DayView({ slots, owner, day, onDayChange, onEdit }: TimetableViewProps & DayChoice) {
  const daySlots = slots.filter((slot) => slot.day === day);
  return (
    <>
      <DayChips day={day} onDayChange={onDayChange} />
      {daySlots.length === 0 && (
        <EmptyState
          topic={topics.timetable}
          message={`No lessons on ${dayName(day)}`}
          action={onEdit && { label: 'Add lesson', onPress: () => onEdit({ day }) }}
        />
      )}
      <Stack gap={8}>
        {daySlots.map((slot) => (
          <RowGroup key={slot.id}>
            <LessonRow
              slot={slot}
              owner={owner}
              tone={getSlotTone(slot, slots)}
              trailing={
                onEdit && (
                  <IconButton
                    icon="create-outline"
                    label={`Edit period ${slot.period}`}
                    needsConnection
                    onPress={() => onEdit(slot)}
                  />
                )
              }
            />
          </RowGroup>
        ))}
      </Stack>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexGrow: 1,
    flexBasis: touchSize,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: touchSize,
    borderWidth: 1,
    borderRadius: radius.sheet,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // Two rows of three.
  largeChip: { flexBasis: '30%' },
  selectedChip: { borderColor: colors.solid, backgroundColor: colors.solid },
}));
