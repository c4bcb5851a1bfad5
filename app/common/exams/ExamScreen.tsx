import { sumDecimals } from '@chalkline/domain/exams/decimals';
import {
  acceptsMarks,
  deleteExam,
  getExam,
  updateExam,
  type ExamDetail,
} from '@chalkline/domain/exams/exams';
import { listOutcomes } from '@chalkline/domain/outcomes/outcomes';
import { WeightGrid } from '@/components/curriculum/WeightGrid';
import { ExamCard } from '@/components/exams/ExamCard';
import { CorrectMarksButton } from '@/components/exams/ReviewActions';
import { DeleteButton } from '@/components/form/ActionButton';
import { Button, ButtonRow } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/Details';
import { Section } from '@/components/ui/Layout';
import { LoadedScreen, Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useNav } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { useAll, useRead } from '@/hooks/useRead';

function OutcomeWeights({ exam: { courseId, components } }: { exam: ExamDetail }) {
  const read = useAll(listOutcomes, { courseId });
  return (
    <Loaded read={read}>
      {(outcomes) =>
        outcomes.length > 0 && (
          <Section title="Outcome weights">
            <WeightGrid
              outcomes={outcomes}
              components={components}
              renderCell={({ id }, position) => (
                <Text weight="semibold">{components[position]?.outcomeWeights[id] ?? '–'}</Text>
              )}
            />
          </Section>
        )
      }
    </Loaded>
  );
}

function StaffActions({ exam }: { exam: ExamDetail }) {
  const nav = useNav();
  const { id, revisesId, revisionId } = exam;
  const editable = useProfile().can(updateExam) && exam.status !== 'published';
  if (!editable && !revisesId && !revisionId) return null;
  return (
    <ButtonRow>
      {editable && (
        <Button
          variant="secondary"
          icon="create-outline"
          label="Edit"
          onPress={() => nav.go('EditExam', { id })}
        />
      )}
      {editable && acceptsMarks(exam) && (
        <DeleteButton
          endpoint={deleteExam}
          input={{ id }}
          recordName={revisesId ? 'this corrected sheet' : 'this exam'}
          onSuccess={() => nav.back()}
        />
      )}
      {revisesId ? (
        <Button variant="secondary" label="Earlier sheet" onPress={() => nav.go('Exam', { id: revisesId })} />
      ) : null}
      {revisionId ? (
        <Button
          variant="secondary"
          label="Corrected sheet"
          onPress={() => nav.go('Exam', { id: revisionId })}
        />
      ) : null}
    </ButtonRow>
  );
}

function ExamDetails({ exam }: { exam: ExamDetail }) {
  const nav = useNav();
  const { family, can } = useProfile();
  const published = exam.status === 'published';
  const familyFooter = published && (
    <Button label="See results" onPress={() => nav.go('Results', { sectionId: exam.sectionId })} />
  );
  const staffFooter = exam.canMark && (
    <>
      {published && !exam.revisionId && can(updateExam) && <CorrectMarksButton examId={exam.id} />}
      {acceptsMarks(exam) && (
        <Button
          variant="secondary"
          label="Import marks"
          onPress={() => nav.go('ImportMarks', { examId: exam.id })}
        />
      )}
      <Button label="Mark sheet" onPress={() => nav.go('MarkSheet', { id: exam.id })} />
    </>
  );
  return (
    <Screen narrow footer={family ? familyFooter : staffFooter}>
      <ExamCard exam={exam}>
        {exam.components.map(({ name, maxMarks }) => (
          <DetailRow key={name} label={name} value={`out of ${maxMarks}`} />
        ))}
        <DetailRow
          emphasized
          label="Maximum marks"
          value={sumDecimals(exam.components.map(({ maxMarks }) => maxMarks))}
        />
      </ExamCard>
      {!family && (
        <>
          <StaffActions exam={exam} />
          <OutcomeWeights exam={exam} />
        </>
      )}
    </Screen>
  );
}

export default function ExamScreen({ id }: { id: string }) {
  const read = useRead(getExam, { id });
  return <LoadedScreen read={read}>{(exam) => <ExamDetails exam={exam} />}</LoadedScreen>;
}
