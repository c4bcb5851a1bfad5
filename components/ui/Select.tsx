import { Picker } from '@react-native-picker/picker';
import { useDeferredValue, useState } from 'react';
import { Platform } from 'react-native';
import { useColors } from '@/contexts/appearance';
import { Button } from './Button';
import type { ChoiceProps } from './Choices';
import { InputFrame, PickerButton, useInputStyles, type LabelProps } from './Input';
import { Sheet } from './Sheet';

export interface SelectProps<Value> extends LabelProps, ChoiceProps<Value> {
  placeholder?: string;
}

// Android's picker pads its own text.
const androidStyle = { marginLeft: -12, marginRight: -4, backgroundColor: 'transparent' };
const webStyle = { overflow: 'hidden', textOverflow: 'ellipsis' } as const;

/** The platform's picker. To allow "none" or "all", include an option for it. */
export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  placeholder = 'Choose…',
  ...labelProps
}: SelectProps<Value>) {
  const styles = useInputStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  // Set while the iOS sheet is open. Its wheel reports every row that it stops on, so only Done commits.
  const [wheelKey, setWheelKey] = useState<string>();
  const selected = options.find((option) => option.value === value);
  const selectedKey = selected ? String(selected.value) : placeholder;
  const selectedOption = selected ?? { value: placeholder, label: placeholder };
  const allOptions = selected ? options : [selectedOption, ...options];
  // A browser has an element for each option, so the hidden ones mount after the screen's first paint.
  const hasAllOptions = useDeferredValue(true, Platform.OS !== 'web');

  function handleValueChange(key: string) {
    const option = options.find((candidate) => String(candidate.value) === key);
    setWheelKey(undefined);
    if (option && option !== selected) onChange(option.value);
  }

  const picker = (
    <Picker
      accessibilityLabel={labelProps.label}
      prompt={labelProps.label}
      selectedValue={wheelKey ?? selectedKey}
      onValueChange={(key) => (Platform.OS === 'ios' ? setWheelKey(key) : handleValueChange(key))}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      dropdownIconColor={colors.muted}
      itemStyle={{ color: colors.text }}
      style={Platform.OS !== 'ios' && [styles.control, Platform.OS === 'android' ? androidStyle : webStyle]}
    >
      {(hasAllOptions ? allOptions : [selectedOption]).map((option) => (
        <Picker.Item key={option.value} value={String(option.value)} label={option.label} />
      ))}
    </Picker>
  );

  if (Platform.OS !== 'ios') {
    return (
      <InputFrame {...labelProps} focused={focused}>
        {picker}
      </InputFrame>
    );
  }
  // The iOS picker is an inline wheel, too tall for a form, so it opens in a sheet.
  return (
    <>
      <PickerButton
        {...labelProps}
        text={selected?.label}
        placeholder={placeholder}
        icon="chevron-down"
        onPress={() => setWheelKey(selectedKey)}
      />
      {wheelKey !== undefined && (
        <Sheet
          title={labelProps.label}
          onClose={() => setWheelKey(undefined)}
          footer={<Button label="Done" onPress={() => handleValueChange(wheelKey)} />}
        >
          {picker}
        </Sheet>
      )}
    </>
  );
}
