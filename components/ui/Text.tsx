import { Platform, Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { fonts, type Tone } from '@/constants/theme';
import { useColors } from '@/contexts/appearance';
import { getColorStyle } from '@/utils/memoizeStyle';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variantStyles;
  weight?: keyof typeof fonts;
  tone?: Tone;
  muted?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', weight, tone, muted, color, align, style, ...props }: TextProps) {
  const colors = useColors();
  const themeColor = tone ? colors.ink[tone] : colors[muted ? 'muted' : 'text'];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScaleByVariant[variant]}
      {...props}
      style={[
        variantStyles[variant],
        weight && fontStyles[weight],
        getColorStyle(color ?? themeColor),
        align && alignStyles[align],
        style,
      ]}
    />
  );
}

// Phones fall back to a system font for scripts that Inter lacks; a browser needs the fallback listed.
const createFontStyle = (family: string) => ({
  fontFamily: Platform.OS === 'web' ? `${family}, system-ui, sans-serif` : family,
});

export const fontStyles = StyleSheet.create({
  regular: createFontStyle(fonts.regular),
  semibold: createFontStyle(fonts.semibold),
  bold: createFontStyle(fonts.bold),
});

const alignStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

// Large type grows less than body text, so that an amount still fits on one line.
const maxScaleByVariant = { caption: 2, body: 2, large: 2, title: 1.8, heading: 1.5, figure: 1.25 };

const variantStyles = StyleSheet.create({
  caption: { ...fontStyles.regular, fontSize: 12, lineHeight: 16 },
  body: { ...fontStyles.regular, fontSize: 14, lineHeight: 20 },
  large: { ...fontStyles.regular, fontSize: 16, lineHeight: 22 },
  title: { ...fontStyles.bold, fontSize: 18, lineHeight: 24 },
  heading: { ...fontStyles.bold, fontSize: 24, lineHeight: 30 },
  figure: { ...fontStyles.bold, fontSize: 32, lineHeight: 40 },
});
