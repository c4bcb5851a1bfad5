import { recordLeaving } from '@chalkline/domain/leaving';
import { moveStudent, updateStudent, type StudentRecord } from '@chalkline/domain/students';
import { updateUser } from '@chalkline/domain/users';
import { useNav } from '@/hooks/useNav';
import { useClock, useProfile } from '@/hooks/useProfile';
import { DateField, TextField } from '../form/fields';
import { EndpointSheet, SheetButton } from '../form/Form';
import { SectionField } from '../form/recordFields';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ClearanceSummary } from './ClearanceSummary';

interface SheetProps {
  student: StudentRecord;
  onClose(): void;
}

function EditSheet({ student: { id, version, name, dob }, onClose }: SheetProps) {
  return (
    <EndpointSheet
      title="Edit student"
      endpoint={updateStudent}
      initialValues={{ id, version, name, dob: dob ?? undefined }}
      successMessage="Student saved"
      onClose={onClose}
    >
      <TextField name="name" label="Full name" />
      <DateField name="dob" label="Date of birth" />
    </EndpointSheet>
  );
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

export function StudentActions({ student }: { student: StudentRecord }) {
  const { can } = useProfile();
  const nav = useNav();
  const isEnrolled = student.sectionId !== null;
  return (
    <Row wrap>
      <Button
        compact
        variant="secondary"
        label="Message family"
        onPress={() => nav.go('NewMessage', { audience: `family:${student.id}` })}
      />
      {can(updateStudent) && (
        <SheetButton
          compact
          variant="secondary"
          label="Edit"
          renderSheet={(close) => <EditSheet student={student} onClose={close} />}
        />
      )}
      {can(updateUser) && (
        <Button
          compact
          variant="secondary"
          label="Account"
          onPress={() => nav.go('Person', { id: student.userId })}
        />
      )}
      {can(moveStudent) && (
        <SheetButton
          compact
          variant="secondary"
          label={isEnrolled ? 'Move section' : 'Readmit'}
          renderSheet={(close) => <MoveSheet student={student} onClose={close} />}
        />
      )}
      {isEnrolled && can(recordLeaving) && (
        <SheetButton
          compact
          variant="danger"
          label="Record leaving"
          renderSheet={(close) => <LeavingSheet student={student} onClose={close} />}
        />
      )}
    </Row>
  );
}
