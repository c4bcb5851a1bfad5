import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { formatDate, formatTime } from '@chalkline/domain/dates';
import { useClock } from '@/hooks/useProfile';
import { Button, IconButton } from './Button';
import { PickerButton, type LabelProps } from './Input';
import { Sheet } from './Sheet';

export interface DateInputProps extends LabelProps {
  mode?: 'date' | 'time';
  /** YYYY-MM-DD, or HH:MM in time mode. Empty when unset. */
  value: string;
  onChange(value: string): void;
}

/** The picker works in the device's time zone, so its result is read back in that zone. */
function formatPickerValue(date: Date, mode: 'date' | 'time'): string {
  const localIso = new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString();
  return mode === 'date' ? localIso.slice(0, 10) : localIso.slice(11, 16);
}

export function DateInput({ mode = 'date', value, onChange, ...labelProps }: DateInputProps) {
  const { today, time } = useClock();
  const [sheetDate, setSheetDate] = useState<Date>();
  const formatValue = mode === 'date' ? formatDate : formatTime;

  function commitDate(date: Date) {
    onChange(formatPickerValue(date, mode));
    setSheetDate(undefined);
  }

  function openPicker() {
    const initialDate = new Date(
      mode === 'date' ? `${value || today}T12:00:00` : `${today}T${value || time}:00`,
    );
    if (Platform.OS === 'ios') setSheetDate(initialDate);
    else
      DateTimePickerAndroid.open({ mode, value: initialDate, onValueChange: (_, date) => commitDate(date) });
  }

  return (
    <>
      <PickerButton
        {...labelProps}
        text={value && formatValue(value)}
        placeholder={`Choose a ${mode}`}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={openPicker}
        trailing={
          labelProps.optional &&
          value !== '' && (
            <IconButton icon="close" label={`Clear ${labelProps.label}`} onPress={() => onChange('')} />
          )
        }
      />
      {sheetDate && (
        <Sheet
          title={labelProps.label}
          onClose={() => setSheetDate(undefined)}
          footer={<Button label="Done" onPress={() => commitDate(sheetDate)} />}
        >
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={sheetDate}
            onValueChange={(_, date) => setSheetDate(date)}
          />
        </Sheet>
      )}
    </>
  );
}
