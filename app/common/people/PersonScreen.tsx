import { listStudents } from '@chalkline/domain/students';
import { deleteUser, getUser, updateUser, type User } from '@chalkline/domain/users';
import { ActionButton, DeleteButton } from '@/components/form/ActionButton';
import { SheetButton } from '@/components/form/Form';
import { AccountCard } from '@/components/people/AccountCard';
import { AccountSheet } from '@/components/people/AccountSheet';
import { InviteStatus } from '@/components/people/InviteStatus';
import { getStudentRow } from '@/components/students/studentLayout';
import { ButtonRow } from '@/components/ui/Button';
import { Section } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { Table } from '@/components/ui/Table';
import { useNav } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { useAll, useRead } from '@/hooks/useRead';

function ParentChildren({ guardianId }: { guardianId: string }) {
  const nav = useNav();
  const read = useAll(listStudents, { guardianId });
  return (
    <Section title="Children">
      <Loaded read={read}>
        {(students) => (
          <Table
            items={students}
            getRow={getStudentRow}
            onItemPress={({ id }) => nav.go('Student', { id })}
          />
        )}
      </Loaded>
    </Section>
  );
}

function AccountActions({ user }: { user: User }) {
  const nav = useNav();
  const { id, name, active, version } = user;
  const isOwnAccount = useProfile().user.id === id;
  // Records always refer to a student, a linked guardian and the signed-in user.
  const mayBeUnused = user.role !== 'student' && user.studentIds.length === 0 && !isOwnAccount;
  return (
    <ButtonRow>
      <SheetButton
        variant="secondary"
        icon="create-outline"
        label="Edit"
        renderSheet={(close) => <AccountSheet user={user} onClose={close} />}
      />
      <ActionButton
        variant={active ? 'danger' : 'secondary'}
        icon={active ? 'ban-outline' : 'refresh'}
        label={active ? 'Deactivate' : 'Reactivate'}
        endpoint={updateUser}
        input={{ id, version, active: !active }}
        confirmation={
          active
            ? {
                title: `Deactivate ${name}?`,
                message: isOwnAccount
                  ? 'This is your own account. You are signed out at once, and cannot reactivate it yourself.'
                  : 'They are signed out at once. Their records stay.',
                action: 'Deactivate',
                destructive: true,
              }
            : undefined
        }
        successMessage={active ? 'Account deactivated' : 'Account reactivated'}
      />
      {mayBeUnused && (
        <DeleteButton endpoint={deleteUser} input={{ id }} recordName={name} onSuccess={() => nav.back()} />
      )}
    </ButtonRow>
  );
}

export default function PersonScreen({ id }: { id: string }) {
  const read = useRead(getUser, { id });
  return (
    <Screen narrow>
      <Loaded read={read}>
        {(user) => (
          <>
            <AccountCard user={user}>{user.active && <InviteStatus userId={id} />}</AccountCard>
            <AccountActions user={user} />
            {user.studentIds.length > 0 && <ParentChildren guardianId={id} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
