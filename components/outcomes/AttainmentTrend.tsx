import { formatShortDate } from '@chalkline/domain/dates';
import type { Trend } from '@chalkline/domain/outcomes/attainment';
import { TrendLine } from '../charts/TrendLine';
import { Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { formatAttainment } from './attainmentDisplay';

export function AttainmentTrend({ title, trend, target }: { title: string; trend: Trend; target: number }) {
  return (
    <Stack gap={2}>
      <Text weight="semibold">{title}</Text>
      <Text
        variant="caption"
        muted
      >{`Cumulative, after each exam. The dashed line is the ${target}% target.`}</Text>
      <TrendLine
        label={title}
        tone="secondary"
        points={trend.map(({ date, percent }) => ({ label: formatShortDate(date), value: percent }))}
        formatValue={formatAttainment}
        maxValue={100}
        target={target}
      />
    </Stack>
  );
}
