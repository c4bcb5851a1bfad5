import { sumDecimals } from '@chalkline/domain/exams/decimals';
import type { Exam } from '@chalkline/domain/exams/exams';
import { listResults } from '@chalkline/domain/results/results';
import { useProfile } from '@/hooks/useProfile';
import { useAll } from '@/hooks/useRead';
import { formatExamTotal, formatScore } from '../results/formatting';
import { DetailRow } from '../ui/Details';
import { Text } from '../ui/Text';

function MaximumRows({ exam: { components } }: { exam: Exam }) {
  return (
    <>
      {components.map(({ name, maxMarks }) => (
        <DetailRow key={name} label={name} value={`out of ${maxMarks}`} />
      ))}
      <DetailRow
        emphasized
        label="Maximum marks"
        value={sumDecimals(components.map(({ maxMarks }) => maxMarks))}
      />
    </>
  );
}

/** A row for each component: the selected student's published mark if there is one, or else its maximum. */
export function ComponentRows({ exam }: { exam: Exam }) {
  const { student } = useProfile();
  const { data: results } = useAll(
    listResults,
    student && exam.status === 'published' ? { id: student.id, courseId: exam.courseId } : false,
  );
  const result = results?.find(({ examId }) => examId === exam.id);
  if (!student || !result) return <MaximumRows exam={exam} />;
  return (
    <>
      <Text weight="semibold">{`${student.name}'s marks`}</Text>
      {result.marks.map((mark) => (
        <DetailRow key={mark.component} label={mark.component} value={formatScore(mark)} />
      ))}
      <DetailRow emphasized label="Total" value={formatExamTotal(result)} />
    </>
  );
}
