import { appendToGroup } from '@chalkline/domain/collections';
import type { Book } from '@chalkline/domain/library/books';
import { getIsbnKey } from '@chalkline/domain/library/isbn';
import { getTextKey } from '../../../db/search';
import { createRowError } from '../fields/field';
import type { ImportContext } from './importer';
import { createIdentifierLookup, hasCommonWord } from './matching';

export type BookDetails = Pick<Book, 'title' | 'author' | 'isbn' | 'value'>;

/** A stored book, or one that an earlier row creates. */
export interface CatalogueBook extends BookDetails {
  /** The record before the import changes it. Undefined for a new book. */
  stored?: Pick<Book, 'id' | 'version' | 'title' | 'value'>;
  titleKey: string;
  isbnKey: string | null;
  /** Includes lost copies, so that importing again does not replace them. */
  copyCount: number;
}

export function loadCatalogue({ db, institution }: ImportContext) {
  const books = db
    .all<BookDetails & BookKeys & Pick<Book, 'id' | 'version'>>(
      'SELECT id, version, title, author, isbn, value, titleKey, isbnKey FROM books WHERE institutionId = ? ORDER BY +id',
      institution.id,
    )
    .map(({ id, version, title, author, isbn, value, titleKey, isbnKey }): CatalogueBook => {
      const stored = { id, version, title, value };
      return { title, author, isbn, value, titleKey, isbnKey, copyCount: 0, stored };
    });
  const booksById = new Map(books.map((book) => [book.stored?.id, book]));
  const copies = db.all<{ barcode: string; bookId: string }>(
    'SELECT barcode, bookId FROM bookCopies WHERE institutionId = ?',
    institution.id,
  );
  for (const { bookId } of copies) {
    const book = booksById.get(bookId);
    if (book) book.copyCount++;
  }
  const findCopy = createIdentifierLookup(copies, ({ barcode }) => barcode);
  const booksByIsbnKey = new Map<string, CatalogueBook[]>();
  const booksByTitleKey = new Map<string, CatalogueBook[]>();
  const booksByTitleAndAuthor = new Map<string, CatalogueBook[]>();

  function indexBook(book: CatalogueBook): void {
    if (book.isbnKey) appendToGroup(booksByIsbnKey, book.isbnKey, book);
    appendToGroup(booksByTitleKey, book.titleKey, book);
    appendToGroup(booksByTitleAndAuthor, `${book.titleKey}\n${getTextKey(book.author)}`, book);
  }
  books.forEach(indexBook);

  function findByBarcodes(
    barcodes: string[],
    { title, author }: Partial<BookDetails>,
    isbnKey: string | null,
  ) {
    const [book, otherBook] = new Set(
      barcodes.flatMap((barcode) => booksById.get(findCopy(barcode)?.bookId) ?? []),
    );
    if (!book) return undefined;
    if (otherBook)
      throw createRowError(
        `These barcodes are on copies of different books: “${book.title}” and “${otherBook.title}”.`,
      );
    const resemblesBook =
      !title ||
      hasCommonWord(title, book.title) ||
      (author && hasCommonWord(author, book.author)) ||
      (isbnKey && isbnKey === book.isbnKey);
    if (!resemblesBook) throw createRowError(`This barcode is already on a copy of “${book.title}”.`);
    return book;
  }

  function findByIsbn(isbnKey: string, { title, author }: Partial<BookDetails>, titleKey: string) {
    const candidates = booksByIsbnKey.get(isbnKey) ?? [];
    const book = candidates.find((candidate) => candidate.titleKey === titleKey) ?? candidates[0];
    if (book && title && !hasCommonWord(title, book.title) && !(author && hasCommonWord(author, book.author)))
      throw createRowError(`This ISBN already belongs to “${book.title}”.`);
    return book;
  }

  /** A book with another ISBN is another edition. */
  function findByTitle({ title, author }: Partial<BookDetails>, titleKey: string, isbnKey: string | null) {
    const namesakes = author
      ? booksByTitleAndAuthor.get(`${titleKey}\n${getTextKey(author)}`)
      : booksByTitleKey.get(titleKey);
    // "C", "C++" and "C#" have the same key.
    const getSymbols = (text = '') => text.replace(/[^+#]/g, '');
    const candidates = (namesakes ?? []).filter(
      (book) => !(isbnKey && book.isbnKey) && getSymbols(book.title) === getSymbols(title),
    );
    const anonymousBook = author ? undefined : candidates.find((book) => !book.author);
    if (anonymousBook) return anonymousBook;
    if (!author && candidates.some((book) => book.author !== candidates[0]?.author))
      throw createRowError('Several books have this title. Add the author or the ISBN.');
    return candidates.find((book) => !book.isbnKey) ?? candidates[0];
  }

  /** Matches by barcode, else ISBN, else title and author. */
  const findBook = (barcodes: string[], details: Partial<BookDetails>, { titleKey, isbnKey }: BookKeys) =>
    findByBarcodes(barcodes, details, isbnKey) ??
    (isbnKey ? findByIsbn(isbnKey, details, titleKey) : undefined) ??
    (details.title ? findByTitle(details, titleKey, isbnKey) : undefined);

  return { findBook, findCopy, indexBook };
}

type BookKeys = Pick<CatalogueBook, 'titleKey' | 'isbnKey'>;

export const getBookKeys = ({ title = '', isbn }: Partial<BookDetails>): BookKeys => ({
  titleKey: getTextKey(title),
  isbnKey: isbn ? getIsbnKey(isbn) : null,
});
