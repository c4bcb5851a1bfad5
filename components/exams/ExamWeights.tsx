import { StyleSheet } from 'react-native';
import type { Exam } from '@chalkline/domain/exams/exams';
import { listOutcomes } from '@chalkline/domain/outcomes/outcomes';
import { gutter } from '@/constants/theme';
import { useAll } from '@/hooks/useRead';
import { OutcomeLabel } from '../curriculum/OutcomeLabel';
import { RowGroup } from '../ui/Card';
import { DetailRow } from '../ui/Details';
import { Section, Stack } from '../ui/Layout';
import { Loaded } from '../ui/States';

/** Each outcome of the exam's course, with the components that assess it. */
export function ExamWeights({ exam: { courseId, components } }: { exam: Exam }) {
  const read = useAll(listOutcomes, { courseId });
  if (read.data?.length === 0) return null;
  return (
    <Section title="Outcome weights">
      <Loaded read={read}>
        {(outcomes) => (
          <RowGroup>
            {outcomes.map((outcome) => (
              <Stack key={outcome.id} gap={6} style={styles.outcome}>
                <OutcomeLabel outcome={outcome} components={components} />
                {components
                  .filter(({ outcomeWeights }) => outcome.id in outcomeWeights)
                  .map(({ name, outcomeWeights }) => (
                    <DetailRow key={name} label={name} value={`Weight ${outcomeWeights[outcome.id]}`} />
                  ))}
              </Stack>
            ))}
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingHorizontal: gutter, paddingVertical: 12 },
});
