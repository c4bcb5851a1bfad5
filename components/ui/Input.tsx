import { use, useEffect, useRef, useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { radius } from '@/constants/theme';
import { themedStyles, useColors } from '@/contexts/appearance';
import { RevealErrorContext } from '@/contexts/scrolling';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { fontStyles, Text } from './Text';
import { Touchable } from './Touchable';

export interface LabelProps {
  label: string;
  /** Keeps the label as the accessible name only. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
  /** Set when the control's options failed to load. */
  onRetry?(): unknown;
}

/** A label above a control, and its hint or error below. `errorAbove` is for a control that may be taller than the screen. */
export function Labeled({
  label,
  hideLabel,
  optional,
  hint,
  error,
  onRetry,
  errorAbove,
  children,
}: PropsWithChildren<LabelProps & { errorAbove?: boolean }>) {
  const styles = useInputStyles();
  const viewRef = useRef<View>(null);
  const revealError = use(RevealErrorContext);
  useEffect(() => {
    if (error && viewRef.current) revealError?.(viewRef.current);
  }, [error, revealError]);
  const errorText = error ? (
    <Text role="alert" variant="caption" tone="danger">
      {error}
    </Text>
  ) : null;
  return (
    <View ref={viewRef} style={styles.labeled}>
      {!hideLabel && (
        <Text weight="semibold">
          {label}
          {optional && <Text muted> (optional)</Text>}
        </Text>
      )}
      {errorAbove && errorText}
      {children}
      {!errorAbove && errorText}
      {hint && !error ? (
        <Text variant="caption" muted>
          {hint}
        </Text>
      ) : null}
      {onRetry && (
        <Row>
          <Button
            compact
            variant="secondary"
            icon="refresh"
            label="Retry"
            accessibilityLabel={`Retry loading ${label}`}
            onPress={onRetry}
          />
        </Row>
      )}
    </View>
  );
}

/** The labelled border shared by text inputs and pickers. */
export function InputFrame({
  focused,
  children,
  ...labelProps
}: PropsWithChildren<LabelProps & { focused?: boolean }>) {
  const styles = useInputStyles();
  return (
    <Labeled {...labelProps}>
      <Row style={[styles.frame, focused && styles.focused, !!labelProps.error && styles.invalid]}>
        {children}
      </Row>
    </Labeled>
  );
}

/** The iOS decimal keypad has no point in a region that writes a decimal comma. */
export const decimalInputMode =
  Platform.OS === 'ios' && (0.5).toLocaleString() !== '0.5' ? 'text' : 'decimal';

export interface InputProps extends LabelProps, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  prefix?: string;
  trailing?: ReactNode;
}

export function Input({
  label,
  hideLabel,
  optional,
  hint,
  error,
  icon,
  prefix,
  trailing,
  selectTextOnFocus,
  onFocus,
  onBlur,
  style,
  ...props
}: InputProps) {
  const styles = useInputStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <InputFrame
      label={label}
      hideLabel={hideLabel}
      optional={optional}
      hint={hint}
      error={error}
      focused={focused}
    >
      {icon && <Icon name={icon} />}
      {prefix ? (
        <Text weight="semibold" muted>
          {prefix}
        </Text>
      ) : null}
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        // iOS keeps the caret of a multiline input above the keyboard only if the input itself does not scroll.
        scrollEnabled={!props.multiline}
        {...props}
        selectTextOnFocus={selectTextOnFocus && Platform.OS !== 'web'}
        onFocus={(event) => {
          // react-native-web selects in a timer, which the first keystroke can overtake.
          if (selectTextOnFocus && Platform.OS === 'web' && event.target instanceof HTMLInputElement)
            event.target.select();
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.control, props.multiline && styles.multiline, style]}
      />
      {trailing}
    </InputFrame>
  );
}

interface PickerButtonProps extends LabelProps {
  text?: string;
  placeholder: string;
  icon: IconName;
  trailing?: ReactNode;
  onPress(): void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  text,
  placeholder,
  icon,
  trailing,
  onPress,
  ...labelProps
}: PickerButtonProps) {
  const styles = useInputStyles();
  return (
    <InputFrame {...labelProps}>
      <Touchable
        label={text ? `${labelProps.label}: ${text}` : labelProps.label}
        onPress={onPress}
        style={styles.pickerButton}
      >
        <Text variant="large" muted={!text} style={styles.pickerText}>
          {text || placeholder}
        </Text>
        <Icon name={icon} />
      </Touchable>
      {trailing}
    </InputFrame>
  );
}

export const useInputStyles = themedStyles((colors) => ({
  labeled: { gap: 6 },
  frame: {
    minHeight: 48,
    paddingLeft: 12,
    paddingRight: 4,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.solid, boxShadow: `0 0 0 1px ${colors.solid}` },
  invalid: { borderColor: colors.fill.danger },
  control: {
    ...fontStyles.regular,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    marginRight: 4,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.card,
    borderWidth: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 120, paddingVertical: 12, textAlignVertical: 'top' },
  pickerButton: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: 46, paddingRight: 8 },
  pickerText: { flex: 1 },
}));
