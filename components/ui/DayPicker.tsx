import { addDays } from '@chalkline/domain/dates';
import { useWide } from '@/contexts/appearance';
import { IconButton } from './Button';
import { DateInput } from './DateInput';
import { Grid, Row, Stack } from './Layout';

interface DayPickerProps {
  /** Empty while a typed date is incomplete. The buttons then step from `today`. */
  value: string;
  today: string;
  onChange(date: string): void;
}

export function DayPicker({ value, today, onChange }: DayPickerProps) {
  const wide = useWide();
  const date = value || today;
  return (
    <Grid columnCount={wide ? 2 : 1}>
      <Row>
        <IconButton
          variant="secondary"
          icon="chevron-back"
          label="Previous day"
          onPress={() => onChange(addDays(date, -1))}
        />
        <Stack grow>
          <DateInput hideLabel label="Date" value={value} onChange={onChange} />
        </Stack>
        <IconButton
          variant="secondary"
          icon="chevron-forward"
          label="Next day"
          disabled={date >= today}
          onPress={() => onChange(addDays(date, 1))}
        />
      </Row>
    </Grid>
  );
}
