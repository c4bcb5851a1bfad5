import { formatDate } from '@chalkline/domain/dates';
import { getStudent, moveStudent, updateStudent, type StudentRecord } from '@chalkline/domain/students';
import { updateUser } from '@chalkline/domain/users';
import { DateField, TextField } from '@/components/form/fields';
import { EndpointSheet, SheetButton } from '@/components/form/Form';
import { SectionField } from '@/components/form/recordFields';
import { Guardians } from '@/components/students/Guardians';
import { describeStudent } from '@/components/students/studentLayout';
import { Button, ButtonRow } from '@/components/ui/Button';
import { DetailRow, SummaryCard } from '@/components/ui/Details';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useNav } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { useRead } from '@/hooks/useRead';

function StudentActions({ student: { id, userId, name, dob, version } }: { student: StudentRecord }) {
  const { can } = useProfile();
  const nav = useNav();
  return (
    <ButtonRow>
      {can(updateStudent) && (
        <SheetButton
          variant="secondary"
          label="Edit"
          renderSheet={(close) => (
            <EndpointSheet
              title="Edit student"
              endpoint={updateStudent}
              initialValues={{ id, version, name, dob: dob ?? undefined }}
              successMessage="Student saved"
              onClose={close}
            >
              <TextField name="name" label="Full name" />
              <DateField name="dob" label="Date of birth" />
            </EndpointSheet>
          )}
        />
      )}
      {can(moveStudent) && (
        <SheetButton
          variant="secondary"
          label="Move section"
          renderSheet={(close) => (
            <EndpointSheet
              title={`Move ${name}`}
              submitLabel="Move"
              endpoint={moveStudent}
              initialValues={{ id, sectionId: '' }}
              successMessage="Student moved"
              onClose={close}
            >
              <SectionField label="New section" />
              <Text muted>
                The move counts from today. Results, attendance and dues stay with the student.
              </Text>
            </EndpointSheet>
          )}
        />
      )}
      {can(updateUser) && (
        <Button variant="secondary" label="Account" onPress={() => nav.go('Person', { id: userId })} />
      )}
    </ButtonRow>
  );
}

export default function StudentScreen({ id }: { id: string }) {
  const read = useRead(getStudent, { id });
  return (
    <Screen narrow>
      <Loaded read={read}>
        {(student) => (
          <>
            <SummaryCard title={student.name} subtitle={describeStudent(student)}>
              <DetailRow label="Date of birth" value={student.dob && formatDate(student.dob)} />
              <DetailRow label="E-mail" value={student.email} />
              <DetailRow label="Phone" value={student.phone} />
            </SummaryCard>
            <StudentActions student={student} />
            <Guardians student={student} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
