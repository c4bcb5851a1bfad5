import {
  acceptsMarks,
  deleteExam,
  getExam,
  updateExam,
  type ExamDetail,
} from '@chalkline/domain/exams/exams';
import { counted } from '@chalkline/domain/words';
import { ComponentRows } from '@/components/exams/ComponentRows';
import { ExamCard } from '@/components/exams/ExamCard';
import { ExamWeights } from '@/components/exams/ExamWeights';
import { CorrectMarksButton } from '@/components/exams/ReviewActions';
import { DeleteButton } from '@/components/form/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { LoadedScreen, Screen } from '@/components/ui/Screen';
import { useNav } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';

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
          needsConnection
          onPress={() => nav.go('EditExam', { id })}
        />
      )}
      {editable && exam.canDelete && (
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
  // Once a sheet has been submitted, `studentIds` lists its whole roster, also after a send-back or correction.
  const electiveStudentIds = acceptsMarks(exam) && !exam.revisesId && !exam.returnNote && exam.studentIds;
  const familyFooter = published && (
    <Button label="All results" onPress={() => nav.go('Results', { sectionId: exam.sectionId })} />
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
        {electiveStudentIds && (
          <Banner tone="info" message={`For ${counted(electiveStudentIds.length, 'student')} only`} />
        )}
        <ComponentRows exam={exam} />
      </ExamCard>
      {!family && (
        <>
          <StaffActions exam={exam} />
          <ExamWeights exam={exam} />
        </>
      )}
    </Screen>
  );
}

export default function ExamScreen({ id }: { id: string }) {
  const read = useRead(getExam, { id });
  return <LoadedScreen read={read}>{(exam) => <ExamDetails exam={exam} />}</LoadedScreen>;
}
