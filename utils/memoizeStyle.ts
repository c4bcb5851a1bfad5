import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/**
 * For a style that depends on one of a few values, such as a gap or a palette colour. Each is registered once,
 * because a browser converts an inline style again for every element and every render.
 */
export function memoizeStyle<Key extends string | number, Style extends ViewStyle | TextStyle>(
  createStyle: (key: Key) => Style,
): (key: Key) => Style {
  const stylesByKey = new Map<Key, Style>();
  return function getStyle(key) {
    const style = stylesByKey.get(key) ?? StyleSheet.create({ style: createStyle(key) }).style;
    stylesByKey.set(key, style);
    return style;
  };
}

export const getBackgroundStyle = memoizeStyle((backgroundColor: string) => ({ backgroundColor }));
export const getColorStyle = memoizeStyle((color: string) => ({ color }));
