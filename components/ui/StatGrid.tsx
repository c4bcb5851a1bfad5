import { StyleSheet } from 'react-native';
import { onGradient } from '@/constants/theme';
import type { Topic } from '@/constants/topics';
import { useWide } from '@/contexts/appearance';
import { Card, GradientCard } from './Card';
import { Icon, IconCircle } from './Icon';
import { Grid, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Stat {
  label: string;
  value: string | number;
  topic: Topic;
  onPress?(): void;
}

/** The longest value that fits a half-width phone tile at heading size. */
const maxHeadingLength = 8;
/** The longest line that fits it at title size. A longer amount would break between its digits. */
const maxTitleLength = 13;

interface StatTileProps extends Stat {
  gradient?: boolean;
  valueVariant: 'title' | 'heading';
}

function StatTile({ label, value, topic, onPress, gradient, valueVariant }: StatTileProps) {
  const color = gradient ? onGradient : undefined;
  const text = (
    <Stack gap={2}>
      <Text variant={valueVariant} color={color} style={styles.value}>
        {value}
      </Text>
      <Text variant="caption" muted color={color}>
        {label}
      </Text>
    </Stack>
  );
  const tile = gradient ? (
    <GradientCard gradient={topic.tone} style={styles.tile}>
      <Icon name={topic.icon} size={24} color={onGradient} />
      {text}
    </GradientCard>
  ) : (
    <Card style={styles.tile}>
      <IconCircle {...topic} size={40} />
      {text}
    </Card>
  );
  if (!onPress) return tile;
  return (
    <Touchable label={`${label}: ${value}`} onPress={onPress} style={styles.pressable}>
      {tile}
    </Touchable>
  );
}

/** Two tiles to a row on a phone, up to four on a wide screen. */
export function StatGrid({ stats, gradient }: { stats: Stat[]; gradient?: boolean }) {
  const wide = useWide();
  if (stats.length === 0) return null;
  const hasLongValue = stats.some(({ value }) => String(value).length > maxHeadingLength);
  const valueVariant = hasLongValue ? 'title' : 'heading';
  const lines = stats.flatMap(({ value }) => String(value).split('\n'));
  const phoneColumnCount = lines.some((line) => line.length > maxTitleLength) ? 1 : 2;
  return (
    <Grid columnCount={Math.min(stats.length, wide ? 4 : phoneColumnCount)}>
      {stats.map((stat) => (
        <StatTile key={stat.label} {...stat} gradient={gradient} valueVariant={valueVariant} />
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  pressable: { flexGrow: 1 },
  tile: { flexGrow: 1, gap: 8, padding: 14 },
  value: { lineHeight: 30 },
});
