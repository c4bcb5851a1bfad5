import { useState } from 'react';
import { dayName, weekday } from '@chalkline/domain/dates';
import { schoolDays } from '@chalkline/domain/timetable';
import { topics } from '@/constants/topics';
import { useClock } from '@/hooks/useProfile';
import { IconButton } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Segments } from '../ui/Choices';
import { Stack } from '../ui/Layout';
import { EmptyState } from '../ui/States';
import { LessonRow } from './LessonRow';
import { getSlotTone } from './slots';
import type { TimetableViewProps } from './WeekGrid';

const dayOptions = schoolDays.map((day) => ({ value: day, label: dayName(day).slice(0, 3) }));

export function DayView({ slots, owner, onEdit }: TimetableViewProps) {
  const currentDay = weekday(useClock().today);
  const [day, setDay] = useState(schoolDays.includes(currentDay) ? currentDay : 1);
  const daySlots = slots.filter((slot) => slot.day === day);
  return (
    <>
      <Segments label="Day of the week" options={dayOptions} value={day} onChange={setDay} />
      {daySlots.length === 0 && (
        <EmptyState topic={topics.timetable} message={`No lessons on ${dayName(day)}`} />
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
