import { View, type ViewProps } from 'react-native';
import { themedStyles, useColors } from '@/contexts/appearance';
import { Text } from '../ui/Text';

/** Decorative: the parent control states the count in its accessible name. */
export function UnreadBadge({ count, style }: { count: number } & Pick<ViewProps, 'style'>) {
  const styles = useStyles();
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="caption" weight="bold" color={colors.onSolid} maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 12,
    backgroundColor: colors.ink.danger,
  },
}));
