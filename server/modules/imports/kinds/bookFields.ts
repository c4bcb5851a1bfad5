import { barcode, bookFields } from '@chalkline/domain/library/books';
import { compactIsbn, isValidIsbn } from '@chalkline/domain/library/isbn';
import { maxCopiesPerBook } from '@chalkline/domain/library/rules';
import { createAmountParser } from '../fields/amounts';
import {
  createRowError,
  isPlaceholder,
  validateValue,
  type Fields,
  type ParserFactory,
} from '../fields/field';
import { createTextParser, hasLostDigits, readIdentifier, readText } from '../fields/text';

interface ParsedIsbn {
  text: string;
  /** Whether leading zeros that a spreadsheet dropped were restored. */
  isPadded?: boolean;
  /** A `malformed` ISBN is not stored. */
  status: 'valid' | 'badChecksum' | 'malformed';
}

export type BookValues = {
  title?: string;
  author?: string;
  isbn?: ParsedIsbn;
  secondIsbn?: ParsedIsbn;
  barcodes?: string[];
  copyCount?: number;
  value?: number;
};

const createIsbnParser: ParserFactory<ParsedIsbn> =
  ({ heading, log }) =>
  (cell) => {
    if (hasLostDigits(cell)) {
      log.notes.add(
        `Numbers like 9.78E+12 in “${heading}” were rounded by a spreadsheet, so they are not used as ISBNs.`,
      );
      return undefined;
    }
    const text = isPlaceholder(cell) ? '' : compactIsbn(readIdentifier(cell));
    if (/^0*$/.test(text)) return undefined;
    if (!/^(\d{6,9}[\dX]|\d{13})$/.test(text))
      return { text: readText(cell).slice(0, 40), status: 'malformed' };
    const isbn = text.padStart(10, '0');
    return { text: isbn, isPadded: isbn !== text, status: isValidIsbn(isbn) ? 'valid' : 'badChecksum' };
  };

const createBarcodesParser: ParserFactory<string[]> = () => (cell) => {
  if (isPlaceholder(cell)) return undefined;
  if (/^\d{3}(,\d{3})+$/.test(String(cell)))
    throw createRowError('This could be one barcode or several. Separate barcodes with semicolons.');
  const isOneNumber = typeof cell !== 'string' || /^\d\d?(,\d{2,3})*,\d{3}$|^\d,\d+e\+\d+$/i.test(cell);
  const parts = isOneNumber ? [cell] : cell.split(/ ?[,;|] ?/).filter(Boolean);
  return parts.map((part) => validateValue(barcode, readIdentifier(part)));
};

const createCopyCountParser: ParserFactory<number> = () => (cell) => {
  if (isPlaceholder(cell)) return undefined;
  const text = readIdentifier(cell);
  if (!/^\d+$/.test(text) || Number(text) > maxCopiesPerBook)
    throw createRowError(`Enter a whole number up to ${maxCopiesPerBook}.`);
  return Number(text);
};

export const importedBookFields: Fields<BookValues> = {
  title: {
    title: 'Title',
    aliases: ['Book title', 'Title of book', 'Book name', 'Name of book', 'Book', 'Name'],
    hint: 'Required for a new book.',
    createParser: createTextParser(bookFields.shape.title),
  },
  author: {
    title: 'Author',
    aliases: ['Authors', 'Author name', 'Authors name', 'Name of author', 'Writer'],
    hint: 'Optional.',
    createParser: createTextParser(bookFields.shape.author),
  },
  isbn: {
    title: 'ISBN',
    aliases: ['ISBN no', 'ISBN-10', 'ISBN-13'],
    hint: 'Optional. 10 or 13 digits.',
    createParser: createIsbnParser,
  },
  secondIsbn: { title: 'Second ISBN', aliases: ['ISBN-13', 'ISBN-10'], createParser: createIsbnParser },
  barcodes: {
    title: 'Barcode',
    aliases: ['Barcodes', 'Barcode no', 'Copy barcode', 'Accession no', 'Acc no', 'Accn no', 'Accession'],
    hint: 'The label on a copy. Give each copy a row, or separate several with semicolons.',
    createParser: createBarcodesParser,
  },
  copyCount: {
    title: 'Copies',
    aliases: ['No of copies', 'Total copies', 'Copy count', 'Quantity', 'Qty'],
    hint: 'For copies without labels. Barcodes are made for them.',
    createParser: createCopyCountParser,
  },
  value: {
    title: 'Price',
    aliases: ['Value', 'Listed value', 'Cost', 'MRP'],
    hint: 'Optional. A late fine never exceeds it.',
    createParser: createAmountParser,
  },
};
