import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import type { ValueFormat } from '@chalkline/domain/exports/workbook';
import { touchSize, type Tone } from '@/constants/theme';
import { useColors } from '@/contexts/appearance';
import { useExportSheet } from '../exports/exportSources';
import { getBarColumns } from '../exports/kitColumns';
import { Badge, type BadgeProps } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface Bar {
  label: string;
  /** Null draws an empty track. */
  value: number | null;
  valueText: string;
  /** Drawn as a line across the bar, on the same scale as `value`. */
  target?: number;
  caption?: string;
  badge?: BadgeProps | false;
  tone?: Tone;
  onPress?(): void;
}

function BarRow({ bar, maxValue }: { bar: Bar; maxValue: number }) {
  const { label, value, valueText, target, caption, badge, tone = 'primary', onPress } = bar;
  const colors = useColors();
  const toPercent = (amount: number) => `${Math.min(100, Math.max(0, (100 * amount) / maxValue))}%`;
  const content = (
    <>
      <Row gap={12} align="flex-start">
        <Text weight="semibold" style={styles.label}>
          {label}
        </Text>
        <Text weight="bold">{valueText}</Text>
        {onPress && <Icon name="chevron-forward" size={18} />}
      </Row>
      <View aria-hidden>
        <Svg width="100%" height={20}>
          <Rect y={4} width="100%" height={12} rx={6} fill={colors.border} />
          {value ? <Rect y={4} width={toPercent(value)} height={12} rx={6} fill={colors.fill[tone]} /> : null}
          {target !== undefined && (
            <Line
              x1={toPercent(target)}
              x2={toPercent(target)}
              y1={0}
              y2={20}
              stroke={colors.text}
              strokeWidth={2}
            />
          )}
        </Svg>
      </View>
      {caption || badge ? (
        <Row>
          <Text variant="caption" muted style={styles.label}>
            {caption}
          </Text>
          {badge && <Badge {...badge} />}
        </Row>
      ) : null}
    </>
  );
  if (!onPress) return <View style={styles.bar}>{content}</View>;
  return (
    <Touchable
      label={[`${label}: ${valueText}`, caption, badge && badge.label].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.bar}
    >
      {content}
    </Touchable>
  );
}

interface BarChartProps {
  label: string;
  bars: Bar[];
  /** Defaults to the largest value. */
  maxValue?: number;
  /** The unit of the values in an export. Defaults to `percent` on a scale of 100. */
  valueFormat?: ValueFormat;
}

/** Horizontal bars, so long labels fit a phone. Every value is also text. */
export function BarChart({ label, bars, maxValue, valueFormat }: BarChartProps) {
  const format = valueFormat ?? (maxValue === 100 ? 'percent' : undefined);
  useExportSheet({ name: label, columns: getBarColumns(label, bars, format), items: bars });
  const scaleMax = maxValue ?? Math.max(1, ...bars.map((bar) => bar.value ?? 0));
  return (
    <Stack role="group" aria-label={label} gap={16}>
      {bars.map((bar, index) => (
        <BarRow key={index} bar={bar} maxValue={scaleMax} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 4, minHeight: touchSize },
  label: { flex: 1 },
});
