import Ionicons from '@expo/vector-icons/Ionicons';
import type { GlyphProps } from './Glyph';

// This rejects when the font is slow, but the browser still applies the font once it arrives.
Ionicons.loadFont().catch(() => undefined);

/** One element, where Ionicons' own component renders four components in a browser. */
export function Glyph({ name, size, color }: GlyphProps) {
  const font = `${size}px ${Ionicons.getFontFamily()}`;
  return (
    <div aria-hidden style={{ font, color, textAlign: 'start', userSelect: 'none' }}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </div>
  );
}
