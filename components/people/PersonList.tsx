import { useState, type ReactNode } from 'react';
import { roleNames } from '@chalkline/domain/access';
import type { Input } from '@chalkline/domain/endpoint';
import { listPeople, type Person } from '@chalkline/domain/users';
import { topics } from '@/constants/topics';
import { usePaged } from '@/hooks/useRead';
import { List } from '../ui/List';
import { SearchBox } from '../ui/SearchBox';
import type { ItemLayout } from '../ui/Table';

interface PersonListProps extends Pick<ItemLayout<Person>, 'onItemPress' | 'renderActions'> {
  role?: Input<typeof listPeople>['role'];
  searchLabel: string;
  header?: ReactNode;
}

/** A searchable list of the people whom the user may choose. */
export function PersonList({ role, searchLabel, header, ...layout }: PersonListProps) {
  const [query, setQuery] = useState('');
  const read = usePaged(listPeople, { role, q: query }, { keepPrevious: true });
  return (
    <List
      {...layout}
      read={read}
      empty={{ topic: topics.people, message: 'Nobody matches' }}
      header={
        <>
          {header}
          <SearchBox autoFocus label={searchLabel} onSearch={setQuery} />
        </>
      }
      getRow={(person) => ({
        title: person.name,
        avatarName: person.name,
        subtitle: person.detail ?? roleNames[person.role],
      })}
    />
  );
}
