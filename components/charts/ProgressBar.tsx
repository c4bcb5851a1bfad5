import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { themedStyles, useColors } from '@/contexts/appearance';

export function ProgressBar({
  label,
  percent,
  tone = 'primary',
}: {
  label: string;
  percent: number;
  tone?: Tone;
}) {
  const styles = useStyles();
  const colors = useColors();
  const clampedPercent = Math.min(100, Math.max(0, percent || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampedPercent)}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${clampedPercent}%`, backgroundColor: colors.fill[tone] }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.border },
  bar: { height: 8, borderRadius: 4 },
}));
