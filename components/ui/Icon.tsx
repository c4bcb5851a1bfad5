import type Ionicons from '@expo/vector-icons/Ionicons';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint, type Tone } from '@/constants/theme';
import { useColors } from '@/contexts/appearance';
import { getBackgroundStyle, memoizeStyle } from '@/utils/memoizeStyle';
import { Glyph } from './Glyph';
import { Text } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decorative: the parent control supplies the accessible name. */
export function Icon({ name, size = 20, tone, color }: IconProps) {
  const colors = useColors();
  return <Glyph name={name} size={size} color={color ?? (tone ? colors.fill[tone] : colors.muted)} />;
}

const getCircleStyle = memoizeStyle((size: number) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
}));

function TintedCircle({ tone, size, children }: PropsWithChildren<{ tone: Tone; size: number }>) {
  const backgroundColor = tint(useColors().fill[tone]);
  return (
    <View aria-hidden style={[styles.circle, getCircleStyle(size), getBackgroundStyle(backgroundColor)]}>
      {children}
    </View>
  );
}

export function IconCircle({ icon, tone, size = 48 }: { icon: IconName; tone: Tone; size?: number }) {
  return (
    <TintedCircle tone={tone} size={size}>
      <Icon name={icon} size={size / 2} tone={tone} />
    </TintedCircle>
  );
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => [...word][0]?.toUpperCase()).join('');
}

export function Avatar({ name, tone = 'primary', size = 40 }: { name: string; tone?: Tone; size?: number }) {
  return (
    <TintedCircle tone={tone} size={size}>
      <Text variant={size > 56 ? 'heading' : 'body'} weight="bold" tone={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </TintedCircle>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
