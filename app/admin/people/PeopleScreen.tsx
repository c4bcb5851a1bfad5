import { useState } from 'react';
import { isFamily, roleNames } from '@chalkline/domain/access';
import { listUsers, type User } from '@chalkline/domain/users';
import { dotted } from '@chalkline/domain/words';
import { ImportButton } from '@/components/imports/ImportButton';
import { deactivatedBadge } from '@/components/people/AccountCard';
import { AccountSheet } from '@/components/people/AccountSheet';
import { createPhoneColumn } from '@/components/people/PhoneNumber';
import { Chips } from '@/components/ui/Choices';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import type { Column } from '@/components/ui/Table';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { usePhoneFormatter } from '@/hooks/usePhoneFormatter';
import { usePaged } from '@/hooks/useRead';

const roleOptions = [
  { value: 'staff', label: 'Staff' },
  { value: 'parent', label: 'Parents' },
  { value: 'student', label: 'Students' },
] as const;

const columns: Column<User>[] = [
  { title: 'Name', flex: 3.6, getValue: (user) => user.name },
  { title: 'Role', flex: 3.8, getValue: (user) => dotted(roleNames[user.role], user.designation) },
  { title: 'E-mail', flex: 3.6, getValue: (user) => user.email },
  createPhoneColumn({ title: 'Phone', flex: 2.4, getValue: (user) => user.phone }),
  { title: 'Status', flex: 1.6, getValue: (user) => (user.active ? 'Active' : 'Deactivated') },
];

/** A family member has none: the selected chip already names their role. */
const getJobTitle = (user: User) => !isFamily(user) && (user.designation ?? roleNames[user.role]);

export default function PeopleScreen() {
  const nav = useNav();
  const formatPhone = usePhoneFormatter();
  const [role, setRole] = useState<(typeof roleOptions)[number]['value']>('staff');
  const [query, setQuery] = useState('');
  const [creating, setCreating] = useState(false);
  const read = usePaged(listUsers, { role, q: query }, { keepPrevious: true });
  const createAction = { label: 'Add staff', onPress: () => setCreating(true) };
  return (
    <Screen scrollable={false} createAction={createAction} headerActions={<ImportButton kind="staff" />}>
      <List
        read={read}
        empty={{
          topic: topics.people,
          message: query ? 'Nobody matches your search' : 'Families get their accounts at enrolment',
          action: role === 'staff' && createAction,
        }}
        header={
          <>
            <SearchBox label="Search by name or phone" onSearch={setQuery} />
            <Chips label="Role" options={roleOptions} value={role} onChange={setRole} />
          </>
        }
        columns={columns}
        getRow={(user) => ({
          title: user.name,
          avatarName: user.name,
          subtitle: [getJobTitle(user), formatPhone(user.phone) ?? user.email].filter(Boolean).join('\n'),
          badge: !user.active && deactivatedBadge,
        })}
        onItemPress={({ id }) => nav.go('Person', { id })}
      />
      {creating && <AccountSheet onClose={() => setCreating(false)} />}
    </Screen>
  );
}
