import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { unreadable } from '../../../http/errors';
import { isFilledRow, normalizeCell, type SheetRow } from './cells';
import { createRowLimitError, maxSheetRowCount } from './limits';

const delimiters = [',', ';', '\t', '|'];
const sampleLength = 32 * 1024;

const parserOptions = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_quotes: true,
  relax_column_count: true,
  ltrim: true,
} satisfies Options;

const createQuoteError = (rowNumber: number) =>
  unreadable(
    `Row ${rowNumber} has a quotation mark (") that is never closed. Remove it, or save the file as xlsx.`,
  );

/** The parser keeps an opening quote that has no matching end, with the lines that it consumed. */
const hasUnclosedQuote = (value: string) => value.startsWith('"') && /[\r\n]/.test(value);

const parseSample = (text: string, delimiter: string): SheetRow[] =>
  parse(text.slice(0, sampleLength), { ...parserOptions, delimiter, skip_records_with_error: true })
    .map((values, index) => ({ number: index + 1, cells: values.map(normalizeCell) }))
    .filter(isFilledRow);

function parseRows(text: string, delimiter: string | undefined): SheetRow[] {
  const rows: SheetRow[] = [];
  let lastRowNumber = 0;
  try {
    parse(text, {
      ...parserOptions,
      delimiter,
      skip_empty_lines: true,
      on_record(values, { records, empty_lines }) {
        lastRowNumber = records + empty_lines;
        if (values.some(hasUnclosedQuote)) throw createQuoteError(lastRowNumber);
        const row = { number: lastRowNumber, cells: values.map(normalizeCell) };
        if (isFilledRow(row)) rows.push(row);
        if (rows.length > maxSheetRowCount) throw createRowLimitError();
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? createQuoteError(lastRowNumber + 1) : error;
  }
  return rows;
}

/** Uses the delimiter that gives the first rows the highest `scoreRows`. */
export function readCsv(bytes: Buffer, scoreRows: (rows: SheetRow[]) => number): SheetRow[] {
  const text = legacyHookDecode(bytes, 'utf-8')
    // Excel does not show a "sep=;" line, so it has no row number.
    .replace(/^"?sep=."?\r?\n/i, '')
    // The parser takes a closing quote that spaces follow for part of the value.
    .replace(/" +(?=[,;\t|\r\n]|$)/g, '"');
  if (text.includes('\0'))
    throw unreadable('This is not a CSV or xlsx file. Save it as xlsx or as “CSV UTF-8”.');
  const scores = delimiters.map((delimiter) => scoreRows(parseSample(text, delimiter)));
  return parseRows(text, delimiters[scores.indexOf(Math.max(...scores))]);
}
