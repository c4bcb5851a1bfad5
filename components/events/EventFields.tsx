import { useFormField, TextField } from '../form/fields';
import { AudienceField } from '../messages/AudienceField';
import { DateInput } from '../ui/DateInput';
import { Row, Stack } from '../ui/Layout';

interface DateTimeInputProps {
  label: string;
  /** YYYY-MM-DDTHH:MM. Either side of the T may be empty. */
  value?: string | null;
  error?: string;
  onChange(date: string, time: string): void;
}

function DateTimeInput({ label, value, error, onChange }: DateTimeInputProps) {
  const [date = '', time = ''] = value?.split('T') ?? [];
  return (
    <Row gap={12} align="flex-start">
      <Stack grow>
        <DateInput
          label={`${label} date`}
          value={date}
          error={error}
          onChange={(next) => onChange(next, time)}
        />
      </Stack>
      <Stack grow>
        <DateInput
          mode="time"
          label={`${label} time`}
          value={time}
          onChange={(next) => onChange(date, next)}
        />
      </Stack>
    </Row>
  );
}

export function EventFields() {
  const start = useFormField<string>('start');
  const end = useFormField<string>('end');

  function changeStart(date: string, time: string) {
    const [endDate, endTime] = end.value?.split('T') ?? [];
    // A one-day event stays a one-day event.
    if (start.value?.startsWith(`${endDate}T`)) end.setValue(`${date}T${endTime}`);
    start.setValue(`${date}T${time}`);
  }

  return (
    <>
      <TextField name="title" label="Title" />
      <DateTimeInput label="Start" {...start} onChange={changeStart} />
      <DateTimeInput label="End" {...end} onChange={(date, time) => end.setValue(`${date}T${time}`)} />
      <TextField optional name="venue" label="Venue" icon="location-outline" />
      <AudienceField label="Audience" />
      <TextField optional multiline name="description" label="Details" />
    </>
  );
}
