import { useState } from 'react';
import { roleNames } from '@chalkline/domain/access';
import { listPeople, type Person } from '@chalkline/domain/users';
import { topics } from '@/constants/topics';
import { usePaged } from '@/hooks/useRead';
import { List } from '../ui/List';
import { SearchBox } from '../ui/SearchBox';
import { Sheet } from '../ui/Sheet';

export function PersonSheet({ onSelect, onClose }: { onSelect(person: Person): void; onClose(): void }) {
  const [query, setQuery] = useState('');
  const read = usePaged(listPeople, { q: query }, { keepPrevious: true });
  return (
    <Sheet title="Add a person" scrollable={false} onClose={onClose}>
      <List
        read={read}
        empty={{ topic: topics.people, message: 'Nobody matches' }}
        header={<SearchBox autoFocus label="Search by name" onSearch={setQuery} />}
        getRow={({ name, role, detail }) => ({
          title: name,
          avatarName: name,
          subtitle: detail ?? roleNames[role],
        })}
        onItemPress={(person) => {
          onSelect(person);
          onClose();
        }}
      />
    </Sheet>
  );
}
