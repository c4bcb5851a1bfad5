import { useState } from 'react';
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

/** Reads a wall-clock time as UTC, which has no daylight saving. NaN while the date or time is empty. */
const parseWallClock = (value?: string | null) => Date.parse(`${value}:00Z`);

export function EventFields() {
  const start = useFormField<string>('start');
  const end = useFormField<string>('end');
  // Kept in state, because the start is incomplete while it is being typed.
  const [durationMs, setDurationMs] = useState(parseWallClock(end.value) - parseWallClock(start.value));

  function changeStart(date: string, time: string) {
    start.setValue(`${date}T${time}`);
    const startMs = parseWallClock(`${date}T${time}`);
    if (Number.isNaN(startMs)) return;
    const endMs = parseWallClock(end.value);
    // The end follows the start to another day, or when the start overtakes it.
    const movesEnd = durationMs >= 0 && (!start.value?.startsWith(date) || startMs >= endMs);
    if (movesEnd) end.setValue(new Date(startMs + durationMs).toISOString().slice(0, 16));
    else setDurationMs(endMs - startMs);
  }

  function changeEnd(date: string, time: string) {
    setDurationMs(parseWallClock(`${date}T${time}`) - parseWallClock(start.value));
    end.setValue(`${date}T${time}`);
  }

  return (
    <>
      <TextField name="title" label="Title" />
      <DateTimeInput label="Start" {...start} onChange={changeStart} />
      <DateTimeInput label="End" {...end} onChange={changeEnd} />
      <TextField optional name="venue" label="Venue" icon="location-outline" />
      <AudienceField label="Audience" />
      <TextField optional multiline name="description" label="Details" />
    </>
  );
}
