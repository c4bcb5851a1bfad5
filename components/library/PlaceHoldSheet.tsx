import { useState } from 'react';
import { createHold } from '@chalkline/domain/library/holds';
import { ActionButton } from '../form/ActionButton';
import { PersonList } from '../people/PersonList';
import { Segments } from '../ui/Choices';
import { Sheet } from '../ui/Sheet';

const roleOptions = [
  { value: 'student', label: 'Students' },
  { value: 'staff', label: 'Staff' },
] as const;

/** Lets a librarian place a hold for any borrower. */
export function PlaceHoldSheet({ bookId, onClose }: { bookId: string; onClose(): void }) {
  const [role, setRole] = useState<'student' | 'staff'>('student');
  return (
    <Sheet title="Place a hold" scrollable={false} onClose={onClose}>
      <PersonList
        role={role}
        searchLabel="Search by name or number"
        header={<Segments label="Borrowers" options={roleOptions} value={role} onChange={setRole} />}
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
