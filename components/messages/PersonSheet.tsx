import { type Person } from '@chalkline/domain/users';
import { PersonList } from '../people/PersonList';
import { Sheet } from '../ui/Sheet';

export function PersonSheet({ onSelect, onClose }: { onSelect(person: Person): void; onClose(): void }) {
  return (
    <Sheet title="Add a person" scrollable={false} onClose={onClose}>
      <PersonList
        searchLabel="Search by name"
        onItemPress={(person) => {
          onSelect(person);
          onClose();
        }}
      />
    </Sheet>
  );
}
