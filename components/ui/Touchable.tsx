import { useState } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ label, style, ...props }: TouchableProps) {
  const [hovered, setHovered] = useState(false);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      {...props}
      style={({ pressed }) => [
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
