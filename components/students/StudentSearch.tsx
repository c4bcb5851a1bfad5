import { useState } from 'react';
import { listStudents } from '@chalkline/domain/students';
import { useNav } from '@/hooks/useNav';
import { useRead } from '@/hooks/useRead';
import { SearchBox } from '../ui/SearchBox';
import { Loaded } from '../ui/States';
import { Table } from '../ui/Table';
import { Text } from '../ui/Text';
import { getStudentRow } from './studentLayout';

const maxResultCount = 8;

function SearchResults({ query }: { query: string }) {
  const nav = useNav();
  const read = useRead(listStudents, { q: query, limit: maxResultCount }, { keepPrevious: true });
  return (
    <Loaded read={read}>
      {({ items, next }) => (
        <>
          {items.length > 0 ? (
            <Table
              items={items}
              exportColumns={[]}
              getRow={getStudentRow}
              onItemPress={({ id }) => nav.go('Student', { id })}
            />
          ) : (
            <Text muted>No student matches your search</Text>
          )}
          {next ? <Text muted>More students match. Type more of the name.</Text> : null}
        </>
      )}
    </Loaded>
  );
}

export function StudentSearch() {
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchBox label="Find a student" onSearch={setQuery} />
      {query ? <SearchResults query={query} /> : null}
    </>
  );
}
