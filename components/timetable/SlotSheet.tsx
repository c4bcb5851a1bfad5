import { dayName } from '@chalkline/domain/dates';
import { createSlot, deleteSlot, schoolDays, updateSlot, type Slot } from '@chalkline/domain/timetable';
import { useCourseChoices } from '@/hooks/useChoices';
import { DeleteButton } from '../form/ActionButton';
import { SelectField, TextField, useFormField } from '../form/fields';
import { EndpointSheet } from '../form/Form';
import { SectionField, TeacherField } from '../form/recordFields';
import { Grid } from '../ui/Layout';
import { Select } from '../ui/Select';
import { listPeriods, maxPeriodCount } from './slots';

const dayOptions = schoolDays.map((day) => ({ value: day, label: dayName(day) }));
const periodOptions = listPeriods([], maxPeriodCount).map((period) => ({
  value: period,
  label: `Period ${period}`,
}));

/** Choosing a course also fills an empty teacher and room from the section's other lessons in it. */
function LessonCourseField({ shownSlots }: { shownSlots: Slot[] }) {
  const choices = useCourseChoices();
  const sectionId = useFormField<string>('sectionId').value;
  const course = useFormField<string>('courseId');
  const teacher = useFormField<string>('teacherId');
  const room = useFormField<string>('room');

  function changeCourse(courseId: string) {
    const template = shownSlots.find((slot) => slot.sectionId === sectionId && slot.courseId === courseId);
    course.setValue(courseId);
    if (template && !teacher.value) teacher.setValue(template.teacherId);
    if (template && !room.value) room.setValue(template.room);
  }

  return (
    <Select
      {...choices}
      label="Course"
      value={course.value}
      error={course.error ?? choices.error}
      onChange={changeCourse}
    />
  );
}

interface SlotSheetProps {
  slot: Partial<Slot>;
  /** The timetable behind the sheet. */
  shownSlots: Slot[];
  onSuccess(savedSlot: Slot): void;
  onClose(): void;
}

export function SlotSheet({ slot, shownSlots, onSuccess, onClose }: SlotSheetProps) {
  return (
    <EndpointSheet
      title={slot.id ? 'Edit lesson' : 'Add lesson'}
      endpoint={slot.id ? updateSlot : createSlot}
      initialValues={{ room: '', group: '', ...slot }}
      successMessage="Timetable saved"
      onSuccess={onSuccess}
      onClose={onClose}
      extraButtons={
        slot.id ? (
          <DeleteButton
            endpoint={deleteSlot}
            input={{ id: slot.id }}
            recordName="this lesson"
            onSuccess={onClose}
          />
        ) : null
      }
    >
      <SectionField />
      <Grid columnCount={2}>
        <SelectField name="day" label="Day" options={dayOptions} />
        <SelectField name="period" label="Period" options={periodOptions} />
      </Grid>
      <LessonCourseField shownSlots={shownSlots} />
      <TeacherField />
      <TextField name="room" label="Room" optional />
      <TextField
        name="group"
        label="Group"
        optional
        hint="Only for a lab batch or an elective that shares its period."
      />
    </EndpointSheet>
  );
}
