import Ionicons from '@expo/vector-icons/Ionicons';

export interface GlyphProps {
  name: keyof typeof Ionicons.glyphMap;
  size: number;
  color: string;
}

export const Glyph = (props: GlyphProps) => <Ionicons aria-hidden {...props} />;
