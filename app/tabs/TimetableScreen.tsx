import { useState } from 'react';
import { weekday } from '@chalkline/domain/dates';
import { createSlot, listSlots, schoolDays, type Slot } from '@chalkline/domain/timetable';
import { ChildSwitcher } from '@/components/students/ChildSwitcher';
import { DayView } from '@/components/timetable/DayView';
import { OwnerPicker } from '@/components/timetable/OwnerPicker';
import { printTimetable } from '@/components/timetable/printTimetable';
import { SlotSheet } from '@/components/timetable/SlotSheet';
import { useOwnerOptions } from '@/components/timetable/useOwnerOptions';
import { WeekGrid } from '@/components/timetable/WeekGrid';
import { IconButton } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Choices';
import { Grid } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Loaded } from '@/components/ui/States';
import { topics } from '@/constants/topics';
import { useWide } from '@/contexts/appearance';
import { useAddSectionsAction } from '@/hooks/useAddSectionsAction';
import { useClock, useInstitution, useProfile } from '@/hooks/useProfile';
import { useAll } from '@/hooks/useRead';

const viewOptions = [
  { value: 'week', label: 'Week' },
  { value: 'day', label: 'Day' },
];

function NoSectionState() {
  const { student, family } = useProfile();
  const addSectionsAction = useAddSectionsAction();
  return (
    <EmptyState
      topic={topics.timetable}
      message={
        family ? `${student?.name ?? 'Your child'} is not in a section` : 'A timetable needs a section first'
      }
      action={addSectionsAction}
    />
  );
}

export default function TimetableScreen() {
  const { family, can } = useProfile();
  const institution = useInstitution();
  const wide = useWide();
  const currentDay = weekday(useClock().today);
  const ownersRead = useOwnerOptions();
  const [selectedId, setSelectedId] = useState<string>();
  const [view, setView] = useState('week');
  const [day, setDay] = useState(schoolDays.includes(currentDay) ? currentDay : 1);
  const [editedSlot, setEditedSlot] = useState<Partial<Slot>>();

  const ownerOptions = ownersRead.data ?? [];
  const selected = ownerOptions.find(({ value }) => value === selectedId) ?? ownerOptions[0];
  const filter =
    selected?.owner === 'teacher' ? { teacherId: selected.value } : { sectionId: selected?.value };
  const slotsRead = useAll(listSlots, selected !== undefined && filter);

  if (!selected) {
    return (
      <Screen>
        <ChildSwitcher />
        <Loaded read={ownersRead}>{() => <NoSectionState />}</Loaded>
      </Screen>
    );
  }

  const { owner } = selected;
  const slots = slotsRead.data ?? [];
  const editSlot = can(createSlot)
    ? (slot: Partial<Slot>) => setEditedSlot({ ...filter, ...slot })
    : undefined;
  const createAction = editSlot && {
    label: 'Add lesson',
    onPress: () => editSlot(view === 'day' ? { day } : {}),
  };

  function revealSlot(slot: Slot) {
    setSelectedId(owner === 'section' ? slot.sectionId : slot.teacherId);
    setDay(slot.day);
  }

  function renderSlots() {
    if (slots.length === 0) {
      return (
        <EmptyState
          topic={topics.timetable}
          message="No lessons in this timetable yet"
          action={createAction}
        />
      );
    }
    return view === 'week' ? (
      <WeekGrid slots={slots} owner={owner} onEdit={editSlot} />
    ) : (
      <DayView slots={slots} owner={owner} day={day} onDayChange={setDay} onEdit={editSlot} />
    );
  }

  return (
    <Screen
      createAction={createAction}
      headerActions={
        slots.length > 0 && (
          <IconButton
            icon="print-outline"
            label="Print timetable"
            onPress={() => printTimetable(institution, selected.label, owner, slots)}
          />
        )
      }
    >
      <ChildSwitcher />
      <Grid columnCount={wide ? 2 : 1}>
        {!family && (
          <OwnerPicker
            options={ownerOptions}
            loadFailed={ownersRead.error !== null}
            value={selected.value}
            onChange={setSelectedId}
          />
        )}
        <Segments label="View" options={viewOptions} value={view} onChange={setView} />
      </Grid>
      <Loaded read={slotsRead}>{renderSlots}</Loaded>
      {editedSlot && (
        <SlotSheet
          slot={editedSlot}
          shownSlots={slots}
          onSuccess={revealSlot}
          onClose={() => setEditedSlot(undefined)}
        />
      )}
    </Screen>
  );
}
