import { useState } from 'react';
import { listStudentAttainment, type StudentAttainment } from '@chalkline/domain/outcomes/attainment';
import { isBelowTarget } from '@chalkline/domain/outcomes/rules';
import { dotted } from '@chalkline/domain/words';
import { onGradient } from '@/constants/theme';
import { topics } from '@/constants/topics';
import { useRead } from '@/hooks/useRead';
import { BarChart } from '../charts/BarChart';
import { Card, GradientCard } from '../ui/Card';
import { Chips } from '../ui/Choices';
import { Stack } from '../ui/Layout';
import { EmptyState, Loaded } from '../ui/States';
import { Text } from '../ui/Text';
import { createStudentBar } from './attainmentDisplay';
import { EvidenceSheet } from './EvidenceSheet';

const filters: { label: string; includes(outcome: StudentAttainment): boolean }[] = [
  { label: 'This year', includes: ({ current }) => current },
  { label: 'Below target', includes: (outcome) => outcome.current && isBelowTarget(outcome) },
  { label: 'Earlier years', includes: ({ current }) => !current },
];

function ReachedSummary({ outcomes }: { outcomes: StudentAttainment[] }) {
  const assessedOutcomes = outcomes.filter(({ current, percent }) => current && percent !== null);
  if (assessedOutcomes.length === 0) return null;
  return (
    <GradientCard gradient="secondary">
      <Stack gap={2}>
        <Text variant="figure" color={onGradient}>
          {`${assessedOutcomes.filter(({ reached }) => reached).length} of ${assessedOutcomes.length}`}
        </Text>
        <Text color={onGradient}>assessed outcomes at or above target</Text>
      </Stack>
    </GradientCard>
  );
}

function OutcomeCharts({ studentId, outcomes }: { studentId: string; outcomes: StudentAttainment[] }) {
  const [filterLabel, setFilterLabel] = useState<string>();
  const [openOutcome, setOpenOutcome] = useState<StudentAttainment>();
  const usableFilters = filters.filter(({ includes }) => outcomes.some(includes));
  const filter = usableFilters.find(({ label }) => label === filterLabel) ?? usableFilters[0];
  if (!filter) return <EmptyState topic={topics.outcomes} message="No learning outcomes yet" />;

  const shownOutcomes = outcomes.filter(filter.includes);
  const titlesByCourseId = new Map(shownOutcomes.map(({ courseId, courseTitle }) => [courseId, courseTitle]));
  return (
    <>
      <ReachedSummary outcomes={outcomes} />
      {usableFilters.length > 1 && (
        <Chips
          label="Show"
          options={usableFilters.map(({ label }) => ({ value: label, label }))}
          value={filter.label}
          onChange={setFilterLabel}
        />
      )}
      {[...titlesByCourseId].map(([courseId, courseTitle]) => (
        <Card key={courseId}>
          <Text variant="title" role="heading" aria-level={2}>
            {courseTitle}
          </Text>
          <BarChart
            label={courseTitle}
            maxValue={100}
            bars={shownOutcomes
              .filter((outcome) => outcome.courseId === courseId)
              .map((outcome) => ({
                ...createStudentBar(dotted(outcome.code, outcome.text), outcome),
                onPress: () => setOpenOutcome(outcome),
              }))}
          />
        </Card>
      ))}
      {openOutcome && (
        <EvidenceSheet
          title={openOutcome.courseTitle}
          studentId={studentId}
          outcomeId={openOutcome.outcomeId}
          onClose={() => setOpenOutcome(undefined)}
        />
      )}
    </>
  );
}

export function StudentOutcomes({ studentId }: { studentId: string }) {
  const read = useRead(listStudentAttainment, { id: studentId });
  return (
    <Loaded read={read}>{({ items }) => <OutcomeCharts studentId={studentId} outcomes={items} />}</Loaded>
  );
}
