import { recordLeaving } from '@chalkline/domain/leaving';
import { moveStudent, type StudentRecord } from '@chalkline/domain/students';
import { useClock, useProfile } from '@/hooks/useProfile';
import { DateField, TextField } from '../form/fields';
import { EndpointSheet, SheetButton } from '../form/Form';
import { SectionField } from '../form/recordFields';
import { ButtonRow } from '../ui/Button';
import { Text } from '../ui/Text';
import { ClearanceSummary } from './ClearanceSummary';

interface SheetProps {
  student: StudentRecord;
  onClose(): void;
}

function MoveSheet({ student: { id, name, sectionId }, onClose }: SheetProps) {
  const verb = sectionId ? 'Move' : 'Readmit';
  return (
    <EndpointSheet
      title={`${verb} ${name}`}
      submitLabel={verb}
      endpoint={moveStudent}
      initialValues={{ id, sectionId: '' }}
      successMessage={sectionId ? 'Student moved' : 'Student readmitted'}
      onClose={onClose}
    >
      <SectionField label="New section" />
      <Text muted>This counts from today. Results, attendance and dues stay with the student.</Text>
    </EndpointSheet>
  );
}

function LeavingSheet({ student: { id, name }, onClose }: SheetProps) {
  const { today } = useClock();
  return (
    <EndpointSheet
      title={`${name} is leaving`}
      submitLabel="Record leaving"
      endpoint={recordLeaving}
      initialValues={{ id, date: today, reason: '' }}
      successMessage="Leaving recorded"
      onClose={onClose}
    >
      <ClearanceSummary studentId={id} />
      <DateField name="date" label="Date of leaving" />
      <TextField name="reason" label="Reason" hint="Printed on the transfer certificate." />
      <Text muted>The family can still sign in to read results and receipts, and to pay what is due.</Text>
    </EndpointSheet>
  );
}

export function MembershipActions({ student }: { student: StudentRecord }) {
  const { can } = useProfile();
  const isEnrolled = student.sectionId !== null;
  if (!can(moveStudent)) return null;
  return (
    <ButtonRow>
      <SheetButton
        variant="secondary"
        label={isEnrolled ? 'Move section' : 'Readmit'}
        renderSheet={(close) => <MoveSheet student={student} onClose={close} />}
      />
      {isEnrolled && can(recordLeaving) && (
        <SheetButton
          variant="danger"
          label="Record leaving"
          renderSheet={(close) => <LeavingSheet student={student} onClose={close} />}
        />
      )}
    </ButtonRow>
  );
}
