import { updateStudent, type StudentRecord } from '@chalkline/domain/students';
import { updateUser } from '@chalkline/domain/users';
import { useNav } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { DateField, TextField } from '../form/fields';
import { EndpointSheet, SheetButton } from '../form/Form';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';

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

export function StudentActions({ student }: { student: StudentRecord }) {
  const { can } = useProfile();
  const nav = useNav();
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
    </Row>
  );
}
