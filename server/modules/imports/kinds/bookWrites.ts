import { splitIntoBatches } from '../../../db/batches';
import { insertBookRow, updateBookRow } from '../../library/books';
import { generateBarcodes, insertCopy, offerCopiesToHolds } from '../../library/copies';
import { indexBooks } from '../../library/search';
import type { CatalogueBook } from './bookCatalogue';
import { indexBatchSize, type ImportContext, type PlanWriter } from './importer';

interface BookChanges {
  /** The new and the changed books. */
  books: CatalogueBook[];
  labelledCopies: { book: CatalogueBook; barcode: string }[];
  unlabelledCopies: CatalogueBook[];
  /** Finds a stored copy. */
  findCopy(barcode: string): object | undefined;
}

function stageBookWrites(
  ctx: ImportContext,
  { books, labelledCopies, unlabelledCopies, findCopy }: BookChanges,
  reportProgress: (fraction: number) => void,
): void {
  const newIdsByBook = new Map<CatalogueBook, string>();
  const getBookId = (book: CatalogueBook) => book.stored?.id ?? newIdsByBook.get(book) ?? '';
  const pickFields = ({ title, author, isbn, value }: CatalogueBook) => ({ title, author, isbn, value });

  for (const book of books) if (book.stored) updateBookRow(ctx, book.stored, pickFields(book));
  for (const book of books) if (!book.stored) newIdsByBook.set(book, insertBookRow(ctx, pickFields(book)));
  splitIntoBatches(books, indexBatchSize).forEach((batch, index, batches) => {
    indexBooks(
      ctx,
      batch.map((book) => ({ ...pickFields(book), id: getBookId(book) })),
    );
    reportProgress(0.3 + (0.5 * index) / batches.length);
  });

  for (const { book, barcode } of labelledCopies) insertCopy(ctx, getBookId(book), barcode);
  if (unlabelledCopies.length === 0) return;
  const givenBarcodes = new Set(labelledCopies.map(({ barcode }) => barcode.toUpperCase()));
  const isUsed = (barcode: string) => givenBarcodes.has(barcode) || findCopy(barcode) !== undefined;
  const barcodes = generateBarcodes(ctx, unlabelledCopies.length, isUsed);
  unlabelledCopies.forEach((book, index) => insertCopy(ctx, getBookId(book), barcodes[index] ?? ''));
}

export const createBookWriter = (ctx: ImportContext, changes: BookChanges): PlanWriter => ({
  stageWrites: (reportProgress) => stageBookWrites(ctx, changes, reportProgress),
  finishWrites() {
    const booksWithNewCopies = new Set([
      ...changes.labelledCopies.map(({ book }) => book),
      ...changes.unlabelledCopies,
    ]);
    offerCopiesToHolds(
      ctx,
      [...booksWithNewCopies].flatMap(({ stored }) => stored?.id ?? []),
    );
  },
});
