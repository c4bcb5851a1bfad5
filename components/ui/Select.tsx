import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useColors } from '@/contexts/appearance';
import { Button } from './Button';
import type { ChoiceProps } from './Choices';
import { InputFrame, PickerButton, useInputStyles, type LabelProps } from './Input';
import { Sheet } from './Sheet';

export interface SelectProps<Value> extends LabelProps, ChoiceProps<Value> {
  placeholder?: string;
}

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
  const [sheetOpen, setSheetOpen] = useState(false);
  const selected = options.find((option) => option.value === value);

  function handleValueChange(key: string) {
    const option = options.find((candidate) => String(candidate.value) === key);
    if (option) onChange(option.value);
  }

  const picker = (
    <Picker
      accessibilityLabel={labelProps.label}
      prompt={labelProps.label}
      selectedValue={selected ? String(selected.value) : placeholder}
      onValueChange={handleValueChange}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      dropdownIconColor={colors.muted}
      itemStyle={{ color: colors.text }}
      style={Platform.OS !== 'ios' && styles.control}
    >
      {(selected ? options : [{ value: placeholder, label: placeholder }, ...options]).map((option) => (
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
  const closeSheet = () => setSheetOpen(false);
  return (
    <>
      <PickerButton
        {...labelProps}
        text={selected?.label}
        placeholder={placeholder}
        icon="chevron-down"
        onPress={() => setSheetOpen(true)}
      />
      {sheetOpen && (
        <Sheet
          title={labelProps.label}
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          {picker}
        </Sheet>
      )}
    </>
  );
}
