import type { StagingDb } from '../../../db/stagingDb';
import { insertBookRow, updateBookRow } from '../../library/books';
import { generateBarcodes, insertCopy, offerCopiesToHolds } from '../../library/copies';
import { indexBooks } from '../../library/search';
import type { CatalogueBook } from './bookCatalogue';
import type { FinishWrites, ImportContext, PlanWriter } from './importer';
import { indexInBatches } from './indexing';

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
  db: StagingDb,
  { books, labelledCopies, unlabelledCopies, findCopy }: BookChanges,
  reportProgress: (fraction: number) => void,
): void {
  const newIdsByBook = new Map<CatalogueBook, string>();
  const getBookId = (book: CatalogueBook) => book.stored?.id ?? newIdsByBook.get(book) ?? '';
  const pickFields = ({ title, author, isbn, value }: CatalogueBook) => ({ title, author, isbn, value });

  db.groupWrites(() => {
    for (const book of books) if (book.stored) updateBookRow(ctx, book.stored, pickFields(book));
  });
  for (const book of books) if (!book.stored) newIdsByBook.set(book, insertBookRow(ctx, pickFields(book)));
  reportProgress(0.3);
  indexInBatches(db, 'bookSearch', books, (batch) =>
    indexBooks(
      ctx,
      batch.map((book) => ({ ...pickFields(book), id: getBookId(book) })),
    ),
  );
  reportProgress(0.8);

  for (const { book, barcode } of labelledCopies) insertCopy(ctx, getBookId(book), barcode);
  if (unlabelledCopies.length === 0) return;
  const givenBarcodes = new Set(labelledCopies.map(({ barcode }) => barcode.toUpperCase()));
  const isUsed = (barcode: string) => givenBarcodes.has(barcode) || findCopy(barcode) !== undefined;
  const barcodes = generateBarcodes(ctx, unlabelledCopies.length, isUsed);
  unlabelledCopies.forEach((book, index) => insertCopy(ctx, getBookId(book), barcodes[index] ?? ''));
}

const createFinisher =
  (ctx: ImportContext, bookIds: string[]): FinishWrites =>
  () =>
    offerCopiesToHolds(ctx, bookIds);

export const createBookWriter = (ctx: ImportContext, changes: BookChanges): PlanWriter => ({
  stageWrites(db, reportProgress) {
    stageBookWrites(ctx, db, changes, reportProgress);
    const booksWithNewCopies = new Set([
      ...changes.labelledCopies.map(({ book }) => book),
      ...changes.unlabelledCopies,
    ]);
    return createFinisher(
      ctx,
      [...booksWithNewCopies].flatMap(({ stored }) => stored?.id ?? []),
    );
  },
});
