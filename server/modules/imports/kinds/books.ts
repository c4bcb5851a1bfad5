import { importLimits } from '@chalkline/domain/imports/imports';
import { maxCopiesPerBook } from '@chalkline/domain/library/rules';
import { formatMoney } from '@chalkline/domain/money';
import { counted, dotted } from '@chalkline/domain/words';
import { createRowError } from '../fields/field';
import { getBookKeys, loadCatalogue, type BookDetails, type CatalogueBook } from './bookCatalogue';
import { importedBookFields, type BookValues } from './bookFields';
import { createBookWriter } from './bookWrites';
import {
  addChanges,
  describeChange,
  planRows,
  type ImportContext,
  type Importer,
  type ImportRow,
  type Plan,
} from './importer';
import { createDuplicateCheck, isNewText } from './matching';

const detailKeys = ['title', 'author', 'isbn', 'value'] as const;

/** Prefers a valid ISBN. One that fails its checksum is kept, because publishers do print those. */
function chooseIsbn({ values, warnings }: ImportRow<BookValues>): string | undefined {
  const isbns = [values.isbn, values.secondIsbn].filter((isbn) => isbn !== undefined);
  const isbn = isbns.find(({ status }) => status === 'valid') ?? isbns[0];
  if (isbn?.status === 'badChecksum')
    warnings.push(`ISBN ${isbn.text} fails its checksum. The book is kept; check the number.`);
  if (isbn?.status !== 'malformed') return isbn?.text;
  warnings.push(`“${isbn.text}” is not an ISBN. The book is kept without it.`);
  return undefined;
}

const getSpecificity = ({ title, author, isbn, secondIsbn }: BookValues) =>
  (title ? 4 : 0) + (isbn || secondIsbn ? 2 : 0) + (author ? 1 : 0);

function createBookPlan(ctx: ImportContext, rows: ImportRow<BookValues>[]): Plan {
  const { findBook, findCopy, indexBook } = loadCatalogue(ctx);
  const assertUniqueBarcode = createDuplicateCheck('barcode');
  const changedBooks = new Set<CatalogueBook>();
  /** Rows for copies of one book may disagree. The first that gives a detail decides it. */
  const decidedBooks = { title: new Set(), author: new Set(), isbn: new Set(), value: new Set() };
  const labelledCopies: { book: CatalogueBook; barcode: string }[] = [];
  const unlabelledCopies: CatalogueBook[] = [];

  const formatDetail = (detail: string | number | null | undefined) =>
    typeof detail === 'number' ? formatMoney(detail, ctx.institution) : (detail ?? '');

  function planDetails(
    row: ImportRow<BookValues>,
    book: CatalogueBook,
    details: Partial<BookDetails>,
    isbnKey: string | null,
  ): void {
    const differences = {
      title: isNewText(details.title, book.title),
      author: isNewText(details.author, book.author),
      isbn: isbnKey !== book.isbnKey,
      value: details.value !== book.value,
    };
    for (const key of detailKeys) {
      if (details[key] === undefined || decidedBooks[key].has(book)) continue;
      decidedBooks[key].add(book);
      if (!differences[key]) continue;
      addChanges(
        row,
        describeChange(importedBookFields[key].title, formatDetail(book[key]), formatDetail(details[key])),
      );
      Object.assign(book, { [key]: details[key] });
      indexBook(Object.assign(book, getBookKeys(book)));
      changedBooks.add(book);
    }
  }

  const listedCopyCounts = new Map<CatalogueBook, number>();

  function planCopies(row: ImportRow<BookValues>, book: CatalogueBook): void {
    const { barcodes = [], copyCount = 0 } = row.values;
    const newBarcodes = barcodes.filter((barcode) => !findCopy(barcode));
    // Beside a barcode, "Copies" repeats the book's total on each copy's row.
    const listedCopyCount = (listedCopyCounts.get(book) ?? 0) + (barcodes.length || copyCount);
    const unlabelledCount = barcodes.length > 0 ? 0 : Math.max(0, listedCopyCount - book.copyCount);
    const addedCount = newBarcodes.length + unlabelledCount;
    if (book.copyCount + addedCount > maxCopiesPerBook)
      throw createRowError(`A book can have at most ${maxCopiesPerBook} copies.`);
    if (labelledCopies.length + unlabelledCopies.length + addedCount > importLimits.rowCount)
      throw createRowError(
        `An import adds at most ${importLimits.rowCount} copies. Import this row again afterwards.`,
      );

    listedCopyCounts.set(book, listedCopyCount);
    book.copyCount += addedCount;
    labelledCopies.push(...newBarcodes.map((barcode) => ({ book, barcode })));
    unlabelledCopies.push(...Array<CatalogueBook>(unlabelledCount).fill(book));
    if (addedCount > 0)
      addChanges(row, dotted(counted(addedCount, 'new copy', 'new copies'), newBarcodes.join(', ')));
  }

  const booksByRow = new Map<ImportRow<BookValues>, CatalogueBook>();
  planRows(rows, ({ number, values: { barcodes = [] } }) => {
    for (const barcode of barcodes) assertUniqueBarcode(barcode.toLowerCase(), number);
  });
  // The most specific rows go first, so that a vaguer row matches the same book in every import.
  const sortedRows = rows.toSorted(
    (first, second) => getSpecificity(second.values) - getSpecificity(first.values),
  );
  planRows(sortedRows, (row) => {
    const { title, author, value, barcodes = [] } = row.values;
    const details = { title, author, value, isbn: chooseIsbn(row) };
    const keys = getBookKeys(details);

    const matchedBook = findBook(barcodes, details, keys);
    const book = matchedBook ?? {
      title: title ?? '',
      author: author ?? '',
      isbn: details.isbn ?? null,
      value: value ?? null,
      copyCount: 0,
      ...keys,
    };
    if (!book.title) throw createRowError('A new book needs a title.');
    row.label = book.title;
    row.isNew = !matchedBook?.stored;
    if (!matchedBook) addChanges(row, dotted(author, details.isbn) || 'New book');
    planCopies(row, book);
    planDetails(row, book, details, keys.isbnKey);
    booksByRow.set(row, book);
    if (matchedBook) return;
    indexBook(book);
    changedBooks.add(book);
  });
  for (const [{ values, warnings }, book] of booksByRow) {
    if (values.copyCount && values.copyCount > book.copyCount)
      warnings.push(
        `Only ${book.copyCount} of the ${values.copyCount} copies have barcodes, and only those are added.`,
      );
  }

  const books = [...changedBooks];
  const copylessCount = books.filter(({ stored, copyCount }) => !stored && copyCount === 0).length;
  const paddedIsbnCount = rows.filter(({ values }) => values.isbn?.isPadded).length;
  return {
    notes: [
      paddedIsbnCount > 0 && `Lost leading zeros are restored in ${counted(paddedIsbnCount, 'ISBN')}.`,
      copylessCount > 0 &&
        `${counted(copylessCount, 'new book has', 'new books have')} no copies yet. A Barcode or Copies column adds them.`,
      unlabelledCopies.length > 0 &&
        `Barcodes are made for ${counted(unlabelledCopies.length, 'copy', 'copies')}. Print their labels from the library.`,
    ].filter((note) => note !== false),
    ...createBookWriter(ctx, { books, labelledCopies, unlabelledCopies, findCopy }),
  };
}

export const createBookImporter = (ctx: ImportContext): Importer<BookValues> => ({
  fields: importedBookFields,
  requiredFieldGroups: [['title', 'isbn', 'barcodes']],
  createPlan: (rows) => createBookPlan(ctx, rows),
});
