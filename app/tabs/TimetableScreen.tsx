import { useState } from 'react';
import { createSlot, listSlots, type Slot } from '@chalkline/domain/timetable';
import { listPeople } from '@chalkline/domain/users';
import { ChildSwitcher } from '@/components/students/ChildSwitcher';
import { DayView } from '@/components/timetable/DayView';
import { printTimetable } from '@/components/timetable/printTimetable';
import type { TimetableOwner } from '@/components/timetable/slots';
import { SlotSheet } from '@/components/timetable/SlotSheet';
import { WeekGrid } from '@/components/timetable/WeekGrid';
import { IconButton } from '@/components/ui/Button';
import { Segments, type Option } from '@/components/ui/Choices';
import { Grid } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Select } from '@/components/ui/Select';
import { EmptyState, Loaded } from '@/components/ui/States';
import { topics } from '@/constants/topics';
import { useWide } from '@/contexts/appearance';
import { useSections } from '@/hooks/useChoices';
import { useInstitution, useProfile } from '@/hooks/useProfile';
import { useAll, type Read } from '@/hooks/useRead';

type OwnerOption = Option & { owner: TimetableOwner };

const ownerLabels: Record<TimetableOwner, string> = { section: 'Section', teacher: 'Teacher' };

const viewOptions = [
  { value: 'week', label: 'Week' },
  { value: 'day', label: 'Day' },
];

/** The timetables that the user may open, their own first. */
function useOwnerOptions(): Read<OwnerOption[]> {
  const { user, family, student } = useProfile();
  const sections = useSections();
  const staff = useAll(listPeople, user.role === 'admin' && { role: 'staff' });
  const toSectionOption = (value: string, label: string): OwnerOption => ({ owner: 'section', value, label });
  const toTeacherOption = ({ id, name }: { id: string; name: string }): OwnerOption => ({
    owner: 'teacher',
    value: id,
    label: name,
  });
  const sectionOptions = sections.data?.map(({ id, label }) => toSectionOption(id, label));

  if (family)
    return {
      ...sections,
      data: student?.sectionId ? [toSectionOption(student.sectionId, student.sectionLabel ?? '')] : [],
    };
  if (user.role === 'faculty')
    return { ...sections, data: [toTeacherOption(user), ...(sectionOptions ?? [])] };
  return {
    ...sections,
    data: sectionOptions && [...sectionOptions, ...(staff.data ?? []).map(toTeacherOption)],
  };
}

export default function TimetableScreen() {
  const { user, can } = useProfile();
  const institution = useInstitution();
  const wide = useWide();
  const ownerOptions = useOwnerOptions();
  const [selectedId, setSelectedId] = useState<string>();
  const [view, setView] = useState('week');
  const [editedSlot, setEditedSlot] = useState<Partial<Slot>>();

  const selected = ownerOptions.data?.find(({ value }) => value === selectedId) ?? ownerOptions.data?.[0];
  const owner = selected?.owner ?? 'section';
  const filter = owner === 'section' ? { sectionId: selected?.value } : { teacherId: selected?.value };
  const slotsRead = useAll(listSlots, selected !== undefined && filter);
  const read: Read<Slot[]> = selected ? slotsRead : { ...ownerOptions, data: ownerOptions.data && [] };
  const slots = read.data ?? [];

  const editSlot = can(createSlot)
    ? (slot: Partial<Slot>) => setEditedSlot({ ...filter, ...slot })
    : undefined;
  const createAction = editSlot && { label: 'Add lesson', onPress: () => editSlot({}) };
  const TimetableView = view === 'week' ? WeekGrid : DayView;

  return (
    <Screen
      createAction={createAction}
      headerActions={
        selected &&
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
        {user.role === 'faculty' && (
          <Select
            hideLabel
            label="Timetable of"
            options={ownerOptions.data ?? []}
            value={selected?.value}
            onChange={setSelectedId}
          />
        )}
        {user.role === 'admin' && (
          <Grid columnCount={2}>
            {Object.entries(ownerLabels).map(([pickerOwner, label]) => (
              <Select
                key={pickerOwner}
                hideLabel
                label={label}
                placeholder={`${label}…`}
                options={ownerOptions.data?.filter((option) => option.owner === pickerOwner) ?? []}
                value={selected?.value}
                onChange={setSelectedId}
              />
            ))}
          </Grid>
        )}
        <Segments label="View" options={viewOptions} value={view} onChange={setView} />
      </Grid>
      <Loaded read={read}>
        {() =>
          slots.length > 0 ? (
            <TimetableView slots={slots} owner={owner} onEdit={editSlot} />
          ) : (
            <EmptyState
              topic={topics.timetable}
              message="No lessons in this timetable yet"
              action={createAction}
            />
          )
        }
      </Loaded>
      {editedSlot && <SlotSheet slot={editedSlot} onClose={() => setEditedSlot(undefined)} />}
    </Screen>
  );
}
