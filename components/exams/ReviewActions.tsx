import { publishExam, reviseExam, sendExamBack, type Exam } from '@chalkline/domain/exams/exams';
import { useNav } from '@/hooks/useNav';
import { ActionButton } from '../form/ActionButton';
import { ReasonButton } from '../form/ReasonButton';

export function PublishActions({ exam: { id, version } }: { exam: Exam }) {
  const nav = useNav();
  return (
    <>
      <ReasonButton
        variant="secondary"
        label="Send back"
        title="Send the sheet back"
        submitLabel="Send back"
        endpoint={sendExamBack}
        input={{ id }}
        fieldName="note"
        hint="Tell the teacher what to check."
        multiline
        successMessage="Sheet sent back"
        onSuccess={() => nav.back()}
      />
      <ActionButton
        label="Publish"
        endpoint={publishExam}
        input={{ id, version }}
        confirmation={{
          title: 'Publish these results?',
          message: 'Families are told at once. After this, only a corrected sheet can change a mark.',
          action: 'Publish results',
        }}
        successMessage="Results published"
        onSuccess={() => nav.back()}
      />
    </>
  );
}

export function CorrectMarksButton({ examId }: { examId: string }) {
  const nav = useNav();
  return (
    <ReasonButton
      variant="secondary"
      label="Correct marks"
      title="Correct published marks"
      submitLabel="Open corrected sheet"
      endpoint={reviseExam}
      input={{ id: examId }}
      hint="Families see the present marks until the corrected sheet is published."
      multiline
      successMessage="Corrected sheet opened"
      onSuccess={({ id }) => nav.go('MarkSheet', { id })}
    />
  );
}
