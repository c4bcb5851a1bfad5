import type { Checked } from '@chalkline/domain/endpoint';
import {
  listBooks,
  type Book,
  type BookDetails,
  type BookFields,
  type updateBook,
} from '@chalkline/domain/library/books';
import { getIsbnKey } from '@chalkline/domain/library/isbn';
import type { Scoped } from '../../context';
import { newId } from '../../db/db';
import { deleteUnused, saveChanges } from '../../db/records';
import { getTextKey } from '../../db/search';
import { conflict, found } from '../../http/errors';
import { serializePage } from '../../http/paging';
import { audit } from '../audit/trail';
import { buildBookMatch, indexBooks, unindexBook } from './search';

export type BookRow = Omit<Book, 'copies'>;

const rowColumns =
  'b.id, b.institutionId, b.title, b.author, b.isbn, b.value, b.copyCount, b.available, b.version';
const bookColumns = `${rowColumns},
  (SELECT json_group_array(json_object('id', id, 'barcode', barcode, 'status', status))
   FROM bookCopies WHERE bookId = b.id) AS "copies:json"`;

const detailColumns = `${bookColumns},
  (SELECT json_group_array(c.id) FROM bookCopies c
   WHERE c.bookId = b.id AND EXISTS (SELECT 1 FROM loans WHERE copyId = c.id)) AS "lentCopyIds:json"`;

const selectBook = <Row>({ db, institution }: Scoped, columns: string, id: string) =>
  found(
    db.get<Row>(`SELECT ${columns} FROM books b WHERE id = ? AND institutionId = ?`, id, institution.id),
    'Book',
  );

/** A book of the institution, or 404. */
export const getBookRow = (ctx: Scoped, id: string) => selectBook<BookRow>(ctx, rowColumns, id);
export const getBookWithCopies = (ctx: Scoped, id: string) => selectBook<BookDetails>(ctx, detailColumns, id);

/** The key of the title at `offset` among those that start with `prefix`, if there are that many. */
function findPrefixedTitleKey(
  { db, institution }: Scoped,
  prefix: string,
  offset: number,
): string | undefined {
  const titleKey = db.value(
    'SELECT titleKey FROM books WHERE institutionId = ? AND titleKey >= ? ORDER BY titleKey LIMIT 1 OFFSET CAST(? AS INTEGER)',
    institution.id,
    prefix,
    offset,
  );
  return titleKey?.startsWith(prefix) ? titleKey : undefined;
}

/** By title. In a search, the titles that start with the query come first. */
export function searchBooks(
  ctx: Scoped,
  { q = '', available, limit = 50, after }: Checked<typeof listBooks>,
) {
  const scope = ctx.institution.id;
  const match = buildBookMatch(scope, q);
  const queryKey = getTextKey(q);
  // When such titles fill the first page, as for "the", the other matches need not be read and sorted.
  const lastKey =
    match && !after && available === undefined ? findPrefixedTitleKey(ctx, queryKey, limit) : undefined;
  return serializePage(
    ctx.db,
    listBooks,
    { limit, after },
    {
      select: bookColumns,
      from:
        match && !lastKey ? 'bookSearch(@match) hit CROSS JOIN books b ON b.searchId = hit.rowid' : 'books b',
      where: [
        'b.institutionId = @scope',
        lastKey && 'b.titleKey BETWEEN @queryKey AND @lastKey',
        available !== undefined && '(b.available > 0) = @available',
      ],
      orderBy: [...(match ? ['instr(b.titleKey, @queryKey) <> 1'] : []), 'b.titleKey', 'b.id'],
      params: { scope, match, queryKey, lastKey, available: Number(available) },
    },
  );
}

/** An undefined field gives an undefined key, which leaves its column unchanged. */
const getKeyColumns = ({ title, isbn }: Partial<BookFields>) => ({
  titleKey: title && getTextKey(title),
  isbnKey: isbn && getIsbnKey(isbn),
});

/** With `id`, changes to that book: an undefined field keeps its value, and null clears `isbn` or `value`. */
export type BookInput = (BookFields & { id?: undefined }) | BookChanges;
type BookChanges = Checked<typeof updateBook>;

/** `fields` must have passed the `bookFields` schema. The caller indexes the book. */
export function insertBookRow(ctx: Scoped, fields: BookFields): string {
  const id = newId();
  ctx.db.insert('books', { ...fields, id, ...getKeyColumns(fields), institutionId: ctx.institution.id });
  return id;
}

/** The caller indexes the book. */
export function updateBookRow(
  ctx: Scoped,
  previous: Pick<BookRow, 'id' | 'version' | 'title' | 'value'>,
  changes: Omit<BookChanges, 'id'>,
): void {
  saveChanges(ctx.db, 'books', previous, { ...changes, ...getKeyColumns(changes) });
  const { title = previous.title, value = previous.value } = changes;
  if (value === previous.value) return;
  audit(ctx, {
    action: 'book.revalued',
    recordId: previous.id,
    subject: title,
    before: { value: previous.value },
    after: { value },
  });
}

export function saveBook(ctx: Scoped, input: BookInput): Book {
  if (input.id !== undefined) updateBookRow(ctx, getBookRow(ctx, input.id), input);
  const book = getBookWithCopies(ctx, input.id === undefined ? insertBookRow(ctx, input) : input.id);
  indexBooks(ctx, [book]);
  return book;
}

export function removeBook(ctx: Scoped, id: string): void {
  getBookRow(ctx, id);
  if (ctx.db.has(`SELECT 1 FROM holds WHERE bookId = ? AND status IN ('waiting', 'ready')`, id))
    throw conflict('Someone has a hold on this book. Cancel the hold first.', 'in_use');
  unindexBook(ctx, id);
  deleteUnused(ctx.db, 'books', id, 'This book has been lent, so it stays in the records.');
}
