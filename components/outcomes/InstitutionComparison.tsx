import { listInstitutionAttainment } from '@chalkline/domain/outcomes/attainment';
import { flagThresholdPercent } from '@chalkline/domain/outcomes/rules';
import { counted } from '@chalkline/domain/words';
import { topics } from '@/constants/topics';
import { useRead } from '@/hooks/useRead';
import { BarChart } from '../charts/BarChart';
import { Card } from '../ui/Card';
import { EmptyState, Loaded } from '../ui/States';
import { Text } from '../ui/Text';
import { formatAttainment } from './attainmentDisplay';
import { FlagRuleNote } from './FlagRuleNote';
import { PooledStats } from './PooledStats';

const title = 'Students reaching targets';

export function InstitutionComparison() {
  const read = useRead(listInstitutionAttainment, {});
  if (read.data?.items.length === 0)
    return <EmptyState topic={topics.outcomes} message="No institutions yet" />;
  return (
    <Loaded read={read}>
      {({ items, total }) => (
        <>
          <PooledStats total={total} />
          <Card>
            <Text variant="title" role="heading" aria-level={2}>
              {title}
            </Text>
            <Text variant="caption" muted>
              {`This year. A student counts once for each assessed outcome. The line marks ${flagThresholdPercent}%.`}
            </Text>
            <BarChart
              label={title}
              maxValue={100}
              bars={items.map(({ name, percentReached, flaggedClassCount, classCount }) => ({
                label: name,
                value: percentReached,
                valueText: formatAttainment(percentReached),
                target: flagThresholdPercent,
                tone: 'secondary',
                caption:
                  classCount > 0
                    ? `${flaggedClassCount} of ${counted(classCount, 'class', 'classes')} flagged`
                    : undefined,
              }))}
            />
          </Card>
          <FlagRuleNote />
        </>
      )}
    </Loaded>
  );
}
