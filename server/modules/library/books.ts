import type { Checked } from '@chalkline/domain/endpoint';
import type { Book, BookFields, listBooks } from '@chalkline/domain/library/books';
import { getIsbnKey } from '@chalkline/domain/library/isbn';
import type { Scoped } from '../../context';
import { newId } from '../../db/db';
import { deleteUnused, saveChanges } from '../../db/records';
import { conflict, found } from '../../http/errors';
import { page } from '../../http/paging';
import { audit } from '../audit/trail';
import { buildBookMatch, getTextKey, indexBook, unindexBook } from './search';

export type BookRow = Omit<Book, 'copies'>;

const rowColumns =
  'b.id, b.institutionId, b.title, b.author, b.isbn, b.value, b.copyCount, b.available, b.version';
const bookColumns = `${rowColumns},
  (SELECT json_group_array(json_object('id', id, 'barcode', barcode, 'status', status))
   FROM bookCopies WHERE bookId = b.id) AS "copies:json"`;

const selectBook = <Row>({ db, institution }: Scoped, columns: string, id: string) =>
  found(
    db.get<Row>(`SELECT ${columns} FROM books b WHERE id = ? AND institutionId = ?`, id, institution.id),
    'Book',
  );

/** A book of the institution, or 404. */
export const getBookRow = (ctx: Scoped, id: string) => selectBook<BookRow>(ctx, rowColumns, id);
export const getBookWithCopies = (ctx: Scoped, id: string) => selectBook<Book>(ctx, bookColumns, id);

/** By title. In a search, the titles that start with the query come first. */
export function searchBooks({ db, institution }: Scoped, query: Checked<typeof listBooks>) {
  const { q = '', available } = query;
  const match = buildBookMatch(institution.id, q);
  return page<Book>(db, query, {
    select: bookColumns,
    from: match ? 'bookSearch(@match) hit CROSS JOIN books b ON b.searchId = hit.rowid' : 'books b',
    where: ['b.institutionId = @scope', available !== undefined && '(b.available > 0) = @available'],
    orderBy: [...(match ? ['instr(b.titleKey, @queryKey) <> 1'] : []), 'b.titleKey', 'b.id'],
    params: { scope: institution.id, match, queryKey: getTextKey(q), available: Number(available) },
  });
}

/** An undefined field gives an undefined key, which leaves its column unchanged. */
const getKeyColumns = ({ title, isbn }: Partial<BookFields>) => ({
  titleKey: title && getTextKey(title),
  isbnKey: isbn && getIsbnKey(isbn),
});

/** Returns the id of the new book. `fields` must have passed the `bookFields` schema. */
export function addBook(ctx: Scoped, fields: BookFields): string {
  const id = newId();
  ctx.db.insert('books', { ...fields, ...getKeyColumns(fields), id, institutionId: ctx.institution.id });
  indexBook(ctx, { ...fields, id });
  return id;
}

/** Undefined fields of `changes` keep their value; null clears `isbn` or `value`. */
export function editBook(ctx: Scoped, id: string, changes: Partial<BookFields> & { version?: number }): void {
  const previous = getBookRow(ctx, id);
  saveChanges(ctx.db, 'books', previous, { ...changes, ...getKeyColumns(changes) });
  const book = getBookRow(ctx, id);
  indexBook(ctx, book);
  if (book.value === previous.value) return;
  audit(ctx, {
    action: 'book.revalued',
    recordId: id,
    subject: book.title,
    before: { value: previous.value },
    after: { value: book.value },
  });
}

export function removeBook(ctx: Scoped, id: string): void {
  getBookRow(ctx, id);
  if (ctx.db.has(`SELECT 1 FROM holds WHERE bookId = ? AND status IN ('waiting', 'ready')`, id))
    throw conflict('Someone has a hold on this book. Cancel the hold first.', 'in_use');
  unindexBook(ctx, id);
  deleteUnused(ctx.db, 'books', id, 'This book has been lent, so it stays in the records.');
}
