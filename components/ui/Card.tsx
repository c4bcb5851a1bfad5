import { LinearGradient } from 'expo-linear-gradient';
import { Children, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { gradients, gutter, radius } from '@/constants/theme';
import { themedStyles } from '@/contexts/appearance';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.surface, styles.padded, style]} />;
}

/** A card of unpadded rows with a divider between them. */
export function RowGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.clipped]}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divider}>{child}</View>
      ))}
    </View>
  );
}

export function GradientCard({
  gradient,
  style,
  ...props
}: ViewProps & { gradient: keyof typeof gradients }) {
  const styles = useStyles();
  return (
    <LinearGradient
      {...props}
      colors={gradients[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.gradient, styles.padded, style]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  surface: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  padded: { padding: gutter, gap: 12 },
  clipped: { overflow: 'hidden' },
  divider: { borderTopWidth: 1, borderColor: colors.border },
  gradient: { borderRadius: radius.card },
}));
