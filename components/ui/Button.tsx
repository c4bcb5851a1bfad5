import { createContext, use, useRef, useState, type PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { onGradient, palettes, radius, tint, touchSize, type Colors } from '@/constants/theme';
import { useColors, useWide } from '@/contexts/appearance';
import { useOnline } from '@/hooks/useOnline';
import { reasonOf, toastFailure } from '@/services/feedback';
import { getBackgroundStyle } from '@/utils/memoizeStyle';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const getVariants = (colors: Colors) => ({
  primary: { backgroundColor: colors.solid, color: colors.onSolid },
  secondary: { backgroundColor: tint(colors.fill.primary), color: colors.ink.primary },
  danger: { backgroundColor: tint(colors.fill.danger), color: colors.ink.danger },
  text: { backgroundColor: 'transparent', color: colors.ink.primary },
  /** For use on a GradientCard. */
  inverse: { backgroundColor: onGradient, color: palettes.light.text },
});

export interface ButtonProps {
  label: string;
  /** A returned promise shows a spinner until it settles; a rejection shows as a toast. */
  onPress(): unknown;
  variant?: keyof ReturnType<typeof getVariants>;
  icon?: IconName;
  disabled?: boolean;
  /** Disables the button while offline. */
  needsConnection?: boolean;
  loading?: boolean;
  /** Sized to its label instead of the full width. */
  compact?: boolean;
  /** Replaces `label` as the accessible name, where several buttons share one label. */
  accessibilityLabel?: string;
}

function useAsyncPress(onPress: () => unknown) {
  const [pending, setPending] = useState(false);
  // A ref as well as state, because a double tap can arrive before the next render.
  const pendingRef = useRef(false);
  function handlePress() {
    if (pendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    pendingRef.current = true;
    setPending(true);
    void result
      .catch((error: unknown) => toastFailure(reasonOf(error) ?? 'That did not work. Try again.'))
      .finally(() => {
        pendingRef.current = false;
        setPending(false);
      });
  }
  return { pending, handlePress };
}

const InButtonRowContext = createContext(false);

/** Buttons side by side. On a phone they share the width and wrap. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <InButtonRowContext value>
      <Row wrap>{children}</Row>
    </InButtonRowContext>
  );
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  needsConnection,
  loading,
  compact,
  accessibilityLabel,
}: ButtonProps) {
  const { backgroundColor, color } = getVariants(useColors())[variant];
  const { pending, handlePress } = useAsyncPress(onPress);
  const online = useOnline();
  const wide = useWide();
  const inButtonRow = use(InButtonRowContext);
  const busy = pending || loading;
  const widthStyle = wide ? styles.wide : inButtonRow && styles.sharedWidth;
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || (needsConnection && !online)}
      onPress={loading ? undefined : handlePress}
      style={[styles.button, compact ? styles.compact : widthStyle, getBackgroundStyle(backgroundColor)]}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text
        variant={compact ? 'body' : 'large'}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  onPress,
  variant = 'text',
  icon,
  disabled,
  needsConnection,
  loading,
}: ButtonProps & { icon: IconName }) {
  const { backgroundColor, color } = getVariants(useColors())[variant];
  const { pending, handlePress } = useAsyncPress(onPress);
  const online = useOnline();
  return (
    <Touchable
      label={label}
      disabled={disabled || (needsConnection && !online)}
      onPress={handlePress}
      style={[styles.iconButton, getBackgroundStyle(backgroundColor)]}
    >
      {pending || loading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: radius.control,
  },
  compact: { minHeight: touchSize, paddingHorizontal: 12, gap: 6 },
  wide: { alignSelf: 'flex-start', minWidth: 120 },
  sharedWidth: { flexGrow: 1 },
  label: { flexShrink: 1, minWidth: 0 },
  iconButton: {
    width: touchSize,
    height: touchSize,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
