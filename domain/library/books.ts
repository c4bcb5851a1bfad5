import { z } from 'zod';
import { members } from '../access';
import { endpoint } from '../endpoint';
import {
  anyText,
  blankable,
  changes,
  done,
  id,
  listQuery,
  money,
  pageOf,
  queryFlag,
  searchText,
  text,
} from '../fields';
import { librarians } from './access';

const maxBarcodeLength = 48;
/** Printable ASCII, which is what a Code 128 label can carry. */
export const barcode = text(maxBarcodeLength).regex(
  /^[ -~]*$/,
  'Use English letters, digits and punctuation',
);

const copy = z.object({
  id: z.string(),
  barcode: z.string(),
  status: z.enum(['available', 'onLoan', 'held', 'lost']),
});
export const copyRecord = copy.extend({
  bookId: z.string(),
  title: z.string(),
  /** Who has the copy, or whom it is set aside for. */
  borrowerName: z.string().nullable(),
  dueAt: z.string().nullable(),
  version: z.number(),
});
export type Copy = z.infer<typeof copyRecord>;

const book = z.object({
  id: z.string(),
  institutionId: z.string(),
  title: z.string(),
  author: z.string(),
  isbn: z.string().nullable(),
  value: z.number().nullable(),
  copies: z.array(copy),
  /** Excludes lost copies. */
  copyCount: z.number(),
  available: z.number(),
  version: z.number(),
});
export type Book = z.infer<typeof book>;

const bookDetails = book.extend({ lentCopyIds: z.array(z.string()) });
export type BookDetails = z.infer<typeof bookDetails>;

export const bookFields = z.object({
  title: text(300),
  author: anyText(1000),
  // Not checked against its checksum: publishers do print wrong ISBNs.
  isbn: blankable(text(32)),
  value: money.nullish(),
});
export type BookFields = z.output<typeof bookFields>;

export const listBooks = endpoint({
  method: 'GET',
  path: '/books',
  summary: 'The catalogue by title. `q` searches titles, authors and ISBNs',
  access: members,
  input: listQuery({ q: searchText, available: queryFlag }),
  reply: pageOf(book),
});

export const createBook = endpoint({
  method: 'POST',
  path: '/books',
  summary: 'Add a book, with no copies yet',
  access: librarians,
  input: bookFields,
  reply: book,
});

export const getBook = endpoint({
  method: 'GET',
  path: '/books/:id',
  summary: 'A book. `lentCopyIds` lists the copies that were ever lent, which cannot be deleted',
  access: members,
  reply: bookDetails,
});

export const updateBook = endpoint({
  method: 'PUT',
  path: '/books/:id',
  summary: 'Edit a book',
  access: librarians,
  input: changes(bookFields),
  reply: book,
});

export const deleteBook = endpoint({
  method: 'DELETE',
  path: '/books/:id',
  summary: 'Delete a book that was never lent, with its copies',
  access: librarians,
  reply: done,
});

export const createCopy = endpoint({
  method: 'POST',
  path: '/books/:id/copies',
  summary: 'Add a copy that has a barcode. Replies with the book',
  access: librarians,
  input: z.object({ barcode }),
  reply: book.extend({ barcode: z.string() }),
});

export const generateCopies = endpoint({
  method: 'POST',
  path: '/books/:id/copies/generate',
  summary: "Add copies with the institution's next barcodes. Replies with the book",
  access: librarians,
  input: z.object({ count: z.int().min(1).max(200) }),
  reply: book,
});

export const listCopies = endpoint({
  method: 'GET',
  path: '/copies',
  summary: 'Copies, newest first',
  access: librarians,
  input: listQuery({ bookId: id }),
  reply: pageOf(copyRecord),
});

export const updateCopy = endpoint({
  method: 'PUT',
  path: '/copies/:id',
  summary: "Change a copy's barcode",
  access: librarians,
  input: changes(z.object({ barcode })),
  reply: copyRecord,
});

export const deleteCopy = endpoint({
  method: 'DELETE',
  path: '/copies/:id',
  summary: 'Delete a copy that was never lent',
  access: librarians,
  reply: done,
});

export const reportCopyLost = endpoint({
  method: 'POST',
  path: '/copies/:id/lost',
  summary: 'Mark a copy as lost, which closes its loan',
  access: librarians,
  reply: copyRecord,
});

export const reportCopyFound = endpoint({
  method: 'POST',
  path: '/copies/:id/found',
  summary: 'Put a lost copy back into circulation',
  access: librarians,
  reply: copyRecord,
});
