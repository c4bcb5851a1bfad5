import { useField } from 'formik';
import { use, useState } from 'react';
import { Platform } from 'react-native';
import { minorDigits, parseMoney, toUnits } from '@chalkline/domain/money';
import { useInstitution } from '@/hooks/useProfile';
import { IconButton } from '../ui/Button';
import { Chip, Segments, Toggle, type Option, type ToggleProps } from '../ui/Choices';
import { DateInput, type DateInputProps } from '../ui/DateInput';
import { decimalInputMode, Input, Labeled, type InputProps, type LabelProps } from '../ui/Input';
import { Row } from '../ui/Layout';
import { Select, type SelectProps } from '../ui/Select';
import { SubmitContext } from './Form';

/** `name` is a path into the form's values, such as `admin.email` or `bellTimes.0.start`. */
export type FieldProps<Props> = Omit<Props, 'value' | 'onChange'> & { name: string };

export function useFormField<Value>(name: string) {
  const [{ value }, { error }, helpers] = useField<Value | null | undefined>(name);
  return {
    value,
    // For an array field, `error` holds the items' errors unless the array itself is invalid.
    error: typeof error === 'string' ? error : undefined,
    setValue: (nextValue: Value | null) => void helpers.setValue(nextValue),
  };
}

/** Enter submits from a hardware keyboard. On a phone the return key only dismisses the keyboard. */
function useSubmitOnEnter() {
  const submit = use(SubmitContext);
  return Platform.OS === 'web' ? submit : undefined;
}

export function TextField({ name, ...props }: FieldProps<InputProps>) {
  const { value, error, setValue } = useFormField<string>(name);
  const submit = useSubmitOnEnter();
  return (
    <Input
      onSubmitEditing={props.multiline ? undefined : submit}
      {...props}
      value={value ?? ''}
      error={error}
      onChangeText={setValue}
    />
  );
}

export function EmailField(props: FieldProps<InputProps>) {
  return (
    <TextField
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      {...props}
    />
  );
}

export function PhoneField(props: FieldProps<InputProps>) {
  return <TextField icon="call-outline" inputMode="tel" autoComplete="off" {...props} />;
}

export function PasswordField(props: FieldProps<InputProps>) {
  const [visible, setVisible] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!visible}
      trailing={
        <IconButton
          icon={visible ? 'eye-off-outline' : 'eye-outline'}
          label={visible ? 'Hide characters' : 'Show characters'}
          onPress={() => setVisible(!visible)}
        />
      }
      {...props}
    />
  );
}

interface NumericFieldProps extends FieldProps<InputProps> {
  parseText(text: string): number | null;
  formatValue(value: number): string;
}

/** Stores a number, null when blank, or the raw text when it does not parse, which the schema then rejects. */
function NumericField({ name, parseText, formatValue, ...props }: NumericFieldProps) {
  const { value, error, setValue } = useFormField<number | string>(name);
  const submit = useSubmitOnEnter();
  const [typedText, setTypedText] = useState('');
  const toValue = (text: string) => (text.trim() === '' ? null : (parseText(text) ?? text));
  const storedText = typeof value === 'number' ? formatValue(value) : (value ?? '');

  function handleChangeText(text: string) {
    setTypedText(text);
    setValue(toValue(text));
  }

  // The typed text is kept while it matches the value, so that "1." is not rewritten to "1".
  const text = toValue(typedText) === value ? typedText : storedText;
  return (
    <Input
      inputMode={decimalInputMode}
      onSubmitEditing={submit}
      {...props}
      value={text}
      error={error}
      onChangeText={handleChangeText}
    />
  );
}

const parseDecimal = (text: string) => (/^-?(\d+\.?\d*|\.\d+)$/.test(text.trim()) ? Number(text) : null);

export function NumberField(props: FieldProps<InputProps>) {
  return <NumericField {...props} parseText={parseDecimal} formatValue={String} />;
}

/** Shows whole currency units and stores minor units. */
export function MoneyField(props: FieldProps<InputProps>) {
  const { currency } = useInstitution();
  function formatAmount(minorUnits: number) {
    const units = toUnits(minorUnits, currency);
    return Number.isInteger(units) ? String(units) : units.toFixed(minorDigits(currency));
  }
  return (
    <NumericField
      {...props}
      prefix={currency}
      parseText={(text) => parseMoney(text, currency)}
      formatValue={formatAmount}
    />
  );
}

export function SelectField<Value extends string | number>({
  name,
  ...props
}: FieldProps<SelectProps<Value>>) {
  const { value, error, setValue } = useFormField<Value>(name);
  return <Select {...props} value={value} error={error ?? props.error} onChange={setValue} />;
}

export function DateField({ name, ...props }: FieldProps<DateInputProps>) {
  const { value, error, setValue } = useFormField<string>(name);
  return <DateInput {...props} value={value ?? ''} error={error} onChange={setValue} />;
}

export function ToggleField({ name, ...props }: FieldProps<ToggleProps>) {
  const { value, setValue } = useFormField<boolean>(name);
  return <Toggle {...props} value={value ?? false} onChange={setValue} />;
}

type OptionFieldProps<Value> = FieldProps<LabelProps> & { options: readonly Option<Value>[] };

export function SegmentsField<Value>({ name, options, ...labelProps }: OptionFieldProps<Value>) {
  const { value, error, setValue } = useFormField<Value>(name);
  return (
    <Labeled {...labelProps} error={error}>
      <Segments label={labelProps.label} options={options} value={value} onChange={setValue} />
    </Labeled>
  );
}

/** Stores the selected values as an array. */
export function MultiSelectField<Value>({ name, options, ...labelProps }: OptionFieldProps<Value>) {
  const { value, error, setValue } = useFormField<Value[]>(name);
  const selectedValues = value ?? [];
  return (
    <Labeled {...labelProps} errorAbove error={error ?? labelProps.error}>
      <Row wrap role="group" aria-label={labelProps.label}>
        {options.map((option) => {
          const selected = selectedValues.includes(option.value);
          const toggledValues = selected
            ? selectedValues.filter((item) => item !== option.value)
            : [...selectedValues, option.value];
          return (
            <Chip
              key={String(option.value)}
              role="checkbox"
              label={option.label}
              selected={selected}
              onPress={() => setValue(toggledValues)}
            />
          );
        })}
      </Row>
    </Labeled>
  );
}
