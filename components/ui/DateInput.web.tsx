import { useState } from 'react';
import { useColorScheme } from 'react-native';
import type { DateInputProps } from './DateInput';
import { InputFrame, useInputStyles } from './Input';

export function DateInput({ mode = 'date', value, onChange, ...labelProps }: DateInputProps) {
  const styles = useInputStyles();
  const colorScheme = useColorScheme();
  const [focused, setFocused] = useState(false);
  return (
    <InputFrame {...labelProps} focused={focused}>
      <input
        type={mode}
        aria-label={labelProps.label}
        aria-invalid={!!labelProps.error}
        // Without `max`, Chromium accepts a six-digit year.
        max={mode === 'date' ? '2199-12-31' : undefined}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...styles.control, padding: 0, colorScheme }}
      />
    </InputFrame>
  );
}
