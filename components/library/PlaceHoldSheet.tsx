import { useState } from 'react';
import { createHold } from '@chalkline/domain/library/holds';
import { listPeople } from '@chalkline/domain/users';
import { topics } from '@/constants/topics';
import { usePaged } from '@/hooks/useRead';
import { ActionButton } from '../form/ActionButton';
import { Segments } from '../ui/Choices';
import { List } from '../ui/List';
import { SearchBox } from '../ui/SearchBox';
import { Sheet } from '../ui/Sheet';

const roleOptions = [
  { value: 'student', label: 'Students' },
  { value: 'staff', label: 'Staff' },
] as const;

/** Lets a librarian place a hold for any borrower. */
export function PlaceHoldSheet({ bookId, onClose }: { bookId: string; onClose(): void }) {
  const [query, setQuery] = useState('');
  const [role, setRole] = useState<'student' | 'staff'>('student');
  const read = usePaged(listPeople, { role, q: query }, { keepPrevious: true });
  return (
    <Sheet title="Place a hold" scrollable={false} onClose={onClose}>
      <List
        read={read}
        empty={{ topic: topics.people, message: 'Nobody matches' }}
        header={
          <>
            <Segments label="Borrowers" options={roleOptions} value={role} onChange={setRole} />
            <SearchBox label="Search by name or number" autoFocus onSearch={setQuery} />
          </>
        }
        getRow={({ name, detail }) => ({ title: name, subtitle: detail, avatarName: name })}
        renderActions={({ id, name }) => (
          <ActionButton
            key={id}
            compact
            variant="secondary"
            label="Hold"
            accessibilityLabel={`Hold for ${name}`}
            endpoint={createHold}
            input={{ bookId, userId: id }}
            successMessage="Hold placed"
            onSuccess={onClose}
          />
        )}
      />
    </Sheet>
  );
}
