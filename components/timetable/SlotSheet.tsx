import { dayName } from '@chalkline/domain/dates';
import { createSlot, deleteSlot, schoolDays, updateSlot, type Slot } from '@chalkline/domain/timetable';
import { DeleteButton } from '../form/ActionButton';
import { SelectField, TextField } from '../form/fields';
import { EndpointSheet } from '../form/Form';
import { CourseField, SectionField, TeacherField } from '../form/recordFields';
import { Grid } from '../ui/Layout';
import { listPeriods, maxPeriodCount } from './slots';

const dayOptions = schoolDays.map((day) => ({ value: day, label: dayName(day) }));
const periodOptions = listPeriods([], maxPeriodCount).map((period) => ({
  value: period,
  label: `Period ${period}`,
}));

export function SlotSheet({ slot, onClose }: { slot: Partial<Slot>; onClose(): void }) {
  return (
    <EndpointSheet
      title={slot.id ? 'Edit lesson' : 'Add lesson'}
      endpoint={slot.id ? updateSlot : createSlot}
      initialValues={{ room: '', group: '', ...slot }}
      successMessage="Timetable saved"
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
      <CourseField />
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
