import type { KeyboardEvent, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. */
  label: string;
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
}

interface PressableState {
  pressed: boolean;
  /** Set in a browser only. */
  hovered?: boolean;
}

const spaceActivatedRoles = new Set(['radio', 'checkbox', 'tab']);

/** react-native-web activates only buttons with Space. */
function pressOnSpace(event: KeyboardEvent<HTMLElement>) {
  if (event.key !== ' ' || !spaceActivatedRoles.has(event.currentTarget.getAttribute('role') ?? '')) return;
  event.preventDefault();
  event.currentTarget.click();
}

export function Touchable({ label, style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...(Platform.OS === 'web' && { onKeyDown: pressOnSpace })}
      {...props}
      style={({ pressed, hovered }: PressableState) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.96)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
