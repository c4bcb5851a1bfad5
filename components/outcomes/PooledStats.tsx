import type { PooledAttainment } from '@chalkline/domain/outcomes/attainment';
import { topics } from '@/constants/topics';
import { StatGrid } from '../ui/StatGrid';

export function PooledStats({
  total: { percentReached, flaggedClassCount, classCount },
}: {
  total: PooledAttainment;
}) {
  if (percentReached === null) return null;
  return (
    <StatGrid
      stats={[
        { label: 'Reach outcome targets', value: `${percentReached}%`, topic: topics.outcomes },
        { label: 'Classes flagged', value: `${flaggedClassCount} of ${classCount}`, topic: topics.attention },
      ]}
    />
  );
}
