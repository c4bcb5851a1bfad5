import { useRef } from 'react';
import { Dimensions, Switch, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { gutter, narrowWidth, onGradient, palettes, radius, touchSize, type Colors } from '@/constants/theme';
import { themedStyles, useColors } from '@/contexts/appearance';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { ScrollingRow } from './ScrollingRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value = string> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
}

interface ChipProps {
  label: string;
  selected: boolean;
  role: 'radio' | 'checkbox';
  /** For use on a GradientCard. */
  inverse?: boolean;
  onPress(): void;
  onLayout?(event: LayoutChangeEvent): void;
}

function getChipColors(colors: Colors, { selected, inverse }: Pick<ChipProps, 'selected' | 'inverse'>) {
  if (inverse && selected)
    return { color: palettes.light.text, backgroundColor: onGradient, borderColor: onGradient };
  if (inverse) return { color: onGradient, backgroundColor: 'transparent', borderColor: onGradient };
  if (selected) return { color: colors.onSolid, backgroundColor: colors.solid, borderColor: colors.solid };
  return { color: colors.text, backgroundColor: colors.card, borderColor: colors.border };
}

export function Chip({ label, selected, role, inverse, onPress, onLayout }: ChipProps) {
  const styles = useStyles();
  const { color, ...surfaceColors } = getChipColors(useColors(), { selected, inverse });
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={selected}
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.chip, surfaceColors]}
    >
      {selected && role === 'checkbox' && <Icon name="checkmark" size={16} color={color} />}
      <Text weight="semibold" color={color} numberOfLines={2} style={styles.chipLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A single choice. Scrolls sideways on a phone and wraps on a wide screen. */
export function Chips<Value>({
  label,
  options,
  value,
  inverse,
  onChange,
}: ChoiceProps<Value> & Pick<ChipProps, 'inverse'>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const pressedRef = useRef(false);

  function selectOption(option: Option<Value>) {
    pressedRef.current = true;
    onChange(option.value);
  }

  /** A screen can open with a chip selected that is past the right edge. A pressed chip is in view already. */
  function scrollChipIntoView({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (pressedRef.current) return;
    const overflow = layout.x + layout.width + 2 * gutter - Dimensions.get('window').width;
    if (overflow > 0) scrollViewRef.current?.scrollTo({ x: overflow + gutter, animated: false });
  }

  return (
    <ScrollingRow role="radiogroup" aria-label={label} scrollViewRef={scrollViewRef}>
      {options.map((option, index) => (
        <Chip
          key={String(option.value)}
          inverse={inverse}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => selectOption(option)}
          onLayout={index > 0 && option.value === value ? scrollChipIntoView : undefined}
        />
      ))}
    </ScrollingRow>
  );
}

/** A single choice among two to four short options. */
export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap={0} align="stretch" style={styles.segments}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            label={option.label}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selectedSegment]}
          >
            <Text weight="semibold" tone={selected ? 'primary' : 'neutral'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

interface StepperProps {
  label: string;
  /** Completes the buttons' accessible names: "Previous week", "Next week". */
  unit: string;
  onStep(delta: -1 | 1): void;
  nextDisabled?: boolean;
}

export function Stepper({ label, unit, onStep, nextDisabled }: StepperProps) {
  const styles = useStyles();
  return (
    <Row style={styles.stepper}>
      <IconButton icon="chevron-back" label={`Previous ${unit}`} onPress={() => onStep(-1)} />
      <Text weight="semibold" align="center" aria-live="polite" style={styles.stepperLabel}>
        {label}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        disabled={nextDisabled}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function Toggle({ label, hint, value, disabled, onChange }: ToggleProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row gap={12} style={styles.toggle}>
      <Stack grow gap={2}>
        <Text weight="semibold">{label}</Text>
        {hint ? (
          <Text variant="caption" muted>
            {hint}
          </Text>
        ) : null}
      </Stack>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ false: colors.fill.neutral, true: colors.fill.primary }}
        {...thumbColors}
      />
    </Row>
  );
}

// react-native-web colours the thumb of an active switch with its own `activeThumbColor` prop.
const thumbColors = { thumbColor: onGradient, activeThumbColor: onGradient };

const maxControlWidth = narrowWidth - 2 * gutter;

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: touchSize,
    paddingHorizontal: 16,
    borderRadius: touchSize / 2,
    borderWidth: 1,
  },
  // Leaves part of the next chip in view after a long name.
  chipLabel: { maxWidth: 240 },
  segments: {
    maxWidth: maxControlWidth,
    padding: 2,
    borderRadius: radius.control,
    backgroundColor: colors.border,
  },
  segment: {
    flex: 1,
    minHeight: touchSize,
    paddingHorizontal: 4,
    justifyContent: 'center',
    borderRadius: radius.control - 2,
    borderWidth: 1,
    borderColor: colors.border,
  },
  // In the dark theme the card colour is darker than the track, so it alone would read as unselected.
  selectedSegment: { backgroundColor: colors.card, borderColor: colors.fill.primary },
  stepper: {
    maxWidth: maxControlWidth,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  stepperLabel: { flex: 1 },
  toggle: { minHeight: touchSize },
}));
