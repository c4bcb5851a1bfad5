import { publishExam, reviseExam, sendExamBack, type Exam } from '@chalkline/domain/exams/exams';
import { useNav } from '@/hooks/useNav';
import { ActionButton } from '../form/ActionButton';
import { TextField } from '../form/fields';
import { EndpointSheet, SheetButton } from '../form/Form';

export function PublishActions({ exam: { id, version } }: { exam: Exam }) {
  const nav = useNav();
  return (
    <>
      <SheetButton
        variant="secondary"
        label="Send back"
        renderSheet={(close) => (
          <EndpointSheet
            title="Send the sheet back"
            submitLabel="Send back"
            endpoint={sendExamBack}
            initialValues={{ id, note: '' }}
            successMessage="Sheet sent back"
            onSuccess={() => nav.back()}
            onClose={close}
          >
            <TextField name="note" label="Note" hint="Tell the teacher what to check." multiline autoFocus />
          </EndpointSheet>
        )}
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
    <SheetButton
      variant="secondary"
      label="Correct marks"
      renderSheet={(close) => (
        <EndpointSheet
          title="Correct published marks"
          submitLabel="Open corrected sheet"
          endpoint={reviseExam}
          initialValues={{ id: examId, reason: '' }}
          successMessage="Corrected sheet opened"
          onSuccess={({ id }) => nav.go('MarkSheet', { id })}
          onClose={close}
        >
          <TextField
            name="reason"
            label="Reason"
            hint="Families see the present marks until the corrected sheet is published."
            multiline
            autoFocus
          />
        </EndpointSheet>
      )}
    />
  );
}
