import { useState } from 'react';
import { listBooks, type Book } from '@chalkline/domain/library/books';
import { topics } from '@/constants/topics';
import { useNav } from '@/hooks/useNav';
import { usePaged } from '@/hooks/useRead';
import { catalogueColumns } from '../exports/reportColumns';
import { Chips } from '../ui/Choices';
import { List } from '../ui/List';
import { SearchBox } from '../ui/SearchBox';
import type { Action } from '../ui/States';
import { createStatusColumn } from '../ui/statusColumn';
import type { Column } from '../ui/Table';
import { getAvailabilityBadge } from './badges';

const columns: Column<Book>[] = [
  { title: 'Title', flex: 2.2, getValue: (book) => book.title },
  { title: 'Author', flex: 1.5, getValue: (book) => book.author },
  { title: 'ISBN', getValue: (book) => book.isbn },
  createStatusColumn(getAvailabilityBadge, { title: 'Copies' }),
];

const availabilityOptions = [
  { value: undefined, label: 'All books' },
  { value: true, label: 'Available now' },
  { value: false, label: 'None available' },
];

export function Catalogue({ createAction }: { createAction: Action | false }) {
  const nav = useNav();
  const [query, setQuery] = useState('');
  const [available, setAvailable] = useState<boolean>();
  const read = usePaged(listBooks, { q: query, available, limit: 30 }, { keepPrevious: true });
  const isFiltered = query !== '' || available !== undefined;
  return (
    <List
      read={read}
      empty={{
        topic: topics.library,
        message: isFiltered ? 'No books match' : 'No books in the catalogue yet',
        action: createAction,
      }}
      header={
        <>
          <SearchBox label="Search by title, author or ISBN" onSearch={setQuery} />
          <Chips
            label="Availability"
            options={availabilityOptions}
            value={available}
            onChange={setAvailable}
          />
        </>
      }
      columns={columns}
      exportColumns={catalogueColumns}
      getRow={(book) => ({ title: book.title, subtitle: book.author, badge: getAvailabilityBadge(book) })}
      onItemPress={({ id }) => nav.go('Book', { id })}
    />
  );
}
