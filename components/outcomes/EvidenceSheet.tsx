import { formatDate } from '@chalkline/domain/dates';
import { getStudentOutcome } from '@chalkline/domain/outcomes/attainment';
import { dotted } from '@chalkline/domain/words';
import { useRead } from '@/hooks/useRead';
import { BarChart } from '../charts/BarChart';
import { formatScore } from '../results/formatting';
import { Sheet } from '../ui/Sheet';
import { Loaded } from '../ui/States';
import { Table } from '../ui/Table';
import { Text } from '../ui/Text';
import { createStudentBar } from './attainmentDisplay';
import { AttainmentTrend } from './AttainmentTrend';

interface EvidenceSheetProps {
  title: string;
  studentId: string;
  outcomeId: string;
  onClose(): void;
}

/** The marks and weights behind one student's attainment of one outcome. */
export function EvidenceSheet({ title, studentId, outcomeId, onClose }: EvidenceSheetProps) {
  const read = useRead(getStudentOutcome, { id: studentId, outcomeId });
  return (
    <Sheet title={title} onClose={onClose}>
      <Loaded read={read}>
        {(outcome) => (
          <>
            <BarChart
              label="Attainment"
              maxValue={100}
              bars={[createStudentBar(dotted(outcome.code, outcome.text), outcome)]}
            />
            <Text muted>
              {outcome.evidence.length > 0
                ? 'The average of these marks as percentages, each counted by its weight. Absences are left out.'
                : 'No published exam assesses this outcome yet.'}
            </Text>
            {outcome.evidence.length > 0 && (
              <Table
                items={outcome.evidence}
                getRow={(evidence) => ({
                  title: dotted(evidence.examName, evidence.component),
                  subtitle: dotted(formatDate(evidence.date), `Weight ${evidence.weight}`),
                  value: formatScore(evidence),
                })}
              />
            )}
            {outcome.trend.length > 1 && (
              <AttainmentTrend title="Progress" trend={outcome.trend} target={outcome.target} />
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
