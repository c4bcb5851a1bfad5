import { memo, useEffect, useRef, useState } from 'react';
import { Platform, TextInput, View, type FocusEvent, type TextInputKeyPressEvent } from 'react-native';
import { decimalInputMode } from '@/components/ui/Input';
import { fontStyles, Text } from '@/components/ui/Text';
import { radius, tint } from '@/constants/theme';
import { themedStyles } from '@/contexts/appearance';
import type { CellFocus } from './CellFocus';
import { hasConflict, isEdited, validateCellText, type Cell } from './cells';

/** Rows have a fixed height, which follows the system's text size up to this factor. */
export const maxFontScale = 1.5;

const isWeb = Platform.OS === 'web';
const arrowOffsets: Record<string, -1 | 1> = { ArrowUp: -1, ArrowDown: 1 };

interface MarkCellProps {
  cellKey: string;
  label: string;
  maxMarks: number;
  width: number;
  cellFocus: CellFocus;
  cell: Cell;
  required: boolean;
  onChange(cellKey: string, cell: Cell): unknown;
}

export const MarkCell = memo(function MarkCell({
  cellKey,
  label,
  maxMarks,
  width,
  cellFocus,
  cell,
  required,
  onChange,
}: MarkCellProps) {
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const edited = isEdited(cell);
  const conflicted = hasConflict(cell);
  const error = required && cell.text.trim() === '' ? 'Required' : validateCellText(cell.text, maxMarks);
  const message = error ?? (conflicted ? `Theirs: ${cell.savedText || 'blank'}` : undefined);

  useEffect(
    () => (inputRef.current ? cellFocus.registerInput(cellKey, inputRef.current) : undefined),
    [cellFocus, cellKey],
  );

  function handleFocus({ target }: FocusEvent) {
    // react-native-web's selectTextOnFocus selects on a timer, which can swallow a fast typist's first digit.
    if (isWeb && target instanceof HTMLInputElement) target.select();
    setFocused(true);
    cellFocus.setActiveKey(cellKey);
  }

  function handleKeyPress(event: TextInputKeyPressEvent) {
    const offset = arrowOffsets[event.nativeEvent.key];
    if (!offset) return;
    event.preventDefault();
    cellFocus.moveFocus(offset, 'down');
  }

  return (
    <View style={[styles.cell, { width }]}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        aria-invalid={!!error}
        value={cell.text}
        inputMode={decimalInputMode}
        enterKeyHint="next"
        autoComplete="off"
        autoCorrect={false}
        maxLength={8}
        maxFontSizeMultiplier={maxFontScale}
        selectTextOnFocus={!isWeb}
        submitBehavior="submit"
        // react-native-web does not read submitBehavior.
        blurOnSubmit={false}
        onChangeText={(text) => onChange(cellKey, { ...cell, text })}
        onSubmitEditing={() => cellFocus.advanceFocus()}
        onKeyPress={handleKeyPress}
        onFocus={handleFocus}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          edited && styles.edited,
          focused && styles.focused,
          conflicted && styles.conflicted,
          !!error && styles.invalid,
          !!message && styles.withMessage,
        ]}
      />
      {message ? (
        <Text
          tone={error ? 'danger' : 'warning'}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.message}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
});

export function LockedMarkCell({ label, text, width }: { label: string; text: string; width: number }) {
  const styles = useStyles();
  const displayText = text === 'A' ? 'Absent' : text;
  return (
    <View accessible role="group" aria-label={`${label}: ${displayText}`} style={[styles.cell, { width }]}>
      <Text weight="semibold" align="center" muted={text === 'A'} maxFontSizeMultiplier={maxFontScale}>
        {displayText}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: { justifyContent: 'center', paddingVertical: 4, paddingRight: 6 },
  input: {
    ...fontStyles.semibold,
    flex: 1,
    width: '100%',
    padding: 0,
    fontSize: 16,
    textAlign: 'center',
    color: colors.text,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.badge,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  edited: { backgroundColor: tint(colors.fill.primary) },
  focused: { borderWidth: 2, borderColor: colors.solid },
  conflicted: { borderColor: colors.fill.warning, backgroundColor: tint(colors.fill.warning) },
  invalid: { borderColor: colors.fill.danger, backgroundColor: tint(colors.fill.danger) },
  withMessage: { paddingBottom: 14 },
  message: {
    position: 'absolute',
    left: 0,
    right: 6,
    bottom: 7,
    fontSize: 11,
    lineHeight: 14,
    pointerEvents: 'none',
  },
}));
