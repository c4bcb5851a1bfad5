import { openURL } from 'expo-linking';
import { linkGuardian, unlinkGuardian, type Guardian, type StudentRecord } from '@chalkline/domain/students';
import { updateUser } from '@chalkline/domain/users';
import { useNav } from '@/hooks/useNav';
import { usePhoneFormatter } from '@/hooks/usePhoneFormatter';
import { useProfile } from '@/hooks/useProfile';
import { ActionButton } from '../form/ActionButton';
import { EmailField, PhoneField, TextField } from '../form/fields';
import { FormSheet, SheetButton } from '../form/Form';
import { useForm } from '../form/useForm';
import { InviteStatus } from '../people/InviteStatus';
import { Button } from '../ui/Button';
import { SummaryCard } from '../ui/Details';
import { Row, Section } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ExistingParentNotice, useExistingParent } from './ExistingParentNotice';

function LinkGuardianSheet({ studentId, onClose }: { studentId: string; onClose(): void }) {
  const form = useForm({
    endpoint: linkGuardian,
    initialValues: { id: studentId, name: '', phone: '', email: '' },
    successMessage: 'Guardian linked',
    onSuccess: onClose,
  });
  const { parent, pending } = useExistingParent(form.values.phone);
  return (
    <FormSheet
      form={form}
      title="Add guardian"
      submitLabel="Link guardian"
      submitDisabled={pending}
      onClose={onClose}
    >
      <PhoneField name="phone" label="Phone number" autoFocus />
      <ExistingParentNotice parent={parent} />
      <TextField name="name" label="Full name" />
      <EmailField name="email" label="E-mail address" optional />
    </FormSheet>
  );
}

function GuardianCard({
  student,
  guardian: { userId, name, phone, email },
}: {
  student: StudentRecord;
  guardian: Guardian;
}) {
  const { can } = useProfile();
  const nav = useNav();
  const formatPhone = usePhoneFormatter();
  return (
    <SummaryCard title={name} subtitle={[formatPhone(phone), email].filter(Boolean).join('\n')}>
      {can(linkGuardian) && <InviteStatus userId={userId} />}
      <Row wrap>
        {phone ? (
          <Button
            compact
            variant="secondary"
            icon="call-outline"
            label="Call"
            accessibilityLabel={`Call ${name}`}
            onPress={() => openURL(`tel:${phone}`)}
          />
        ) : null}
        {can(updateUser) && (
          <Button
            compact
            variant="secondary"
            label="Account"
            accessibilityLabel={`Account of ${name}`}
            onPress={() => nav.go('Person', { id: userId })}
          />
        )}
        {can(unlinkGuardian) && (
          <ActionButton
            compact
            variant="danger"
            label="Unlink"
            accessibilityLabel={`Unlink ${name}`}
            endpoint={unlinkGuardian}
            input={{ id: student.id, userId }}
            confirmation={{
              title: `Unlink ${name}?`,
              message: `They will no longer see the records of ${student.name}.`,
              action: 'Unlink',
              destructive: true,
            }}
            successMessage="Guardian unlinked"
          />
        )}
      </Row>
    </SummaryCard>
  );
}

export function Guardians({ student }: { student: StudentRecord }) {
  const { can } = useProfile();
  return (
    <Section
      title="Guardians"
      action={
        can(linkGuardian) && (
          <SheetButton
            compact
            variant="text"
            icon="add"
            label="Add guardian"
            renderSheet={(close) => <LinkGuardianSheet studentId={student.id} onClose={close} />}
          />
        )
      }
    >
      {student.guardians.length === 0 && <Text muted>No guardian is linked</Text>}
      {student.guardians.map((guardian) => (
        <GuardianCard key={guardian.userId} student={student} guardian={guardian} />
      ))}
    </Section>
  );
}
