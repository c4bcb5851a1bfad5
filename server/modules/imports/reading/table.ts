import { importLimits } from '@chalkline/domain/imports/imports';
import { tooLarge, unreadable } from '../../../http/errors';
import type { FieldMap } from '../fields/field';
import { formatCell, listFilledCells, type Sheet, type SheetRow } from './cells';
import { readCsv } from './csv';
import { findHeadingRow, formatHeading } from './headings';
import { createRowLimitError } from './limits';
import { readXlsx } from './xlsx';

export interface Table {
  sheetName: string | null;
  /** Every sheet of the workbook that is not empty. */
  sheetNames: string[];
  headingRowNumber: number;
  headings: string[];
  rows: SheetRow[];
  /** Repeated headings, totals and footnotes. */
  skippedRowNumbers: number[];
  errorCellCount: number;
}

const signatures = { zip: '504b0304', compoundFile: 'd0cf11e0', pdf: '25504446' };

async function readSheets(bytes: Buffer, fields: FieldMap): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === signatures.zip) return readXlsx(bytes);
  if (signature === signatures.compoundFile)
    throw unreadable(
      'This is an old Excel file (xls) or has a password. Save it as xlsx, without a password.',
    );
  if (signature === signatures.pdf) throw unreadable('A PDF cannot be imported. Choose a CSV or xlsx file.');
  return [{ name: null, rows: readCsv(bytes, (rows) => findHeadingRow(rows, fields).score) }];
}

function isTotalRow(row: SheetRow): boolean {
  const [label, ...figures] = listFilledCells(row);
  return (
    /^(grand |sub[ -]?)?totals? ?:?$/i.test(formatCell(label)) &&
    figures.every((cell) => !/\p{L}{4}/u.test(formatCell(cell)))
  );
}

const isSeparatorRow = ({ cells }: SheetRow) => cells.every((cell) => /^[-=_*`~. ]*$/.test(formatCell(cell)));

/** Footnotes are the single-cell rows that end a wider table, from the first that follows an empty row. */
function findFootnotes(rows: SheetRow[]): SheetRow[] {
  const lastWideIndex = rows.findLastIndex((row) => listFilledCells(row).length > 1);
  if (lastWideIndex < 0) return [];
  const startIndex = rows.findIndex(
    (row, index) => index > lastWideIndex && row.number - 1 !== rows[index - 1]?.number,
  );
  return startIndex < 0 ? [] : rows.slice(startIndex);
}

/** Reads the sheet named `sheetName`, or else the one with the most known headings. */
export async function readTable(bytes: Buffer, fields: FieldMap, sheetName?: string): Promise<Table> {
  const sheets = (await readSheets(bytes, fields)).filter(({ rows }) => rows.length > 0);
  const rankedSheets = sheets
    .map((sheet) => ({ ...sheet, heading: findHeadingRow(sheet.rows, fields) }))
    .sort((first, second) => Math.floor(second.heading.score) - Math.floor(first.heading.score));
  const sheet = rankedSheets.find(({ name }) => name === sheetName) ?? rankedSheets[0];
  const headingRow = sheet?.rows[sheet.heading.index];
  if (!sheet || !headingRow) throw unreadable('The file is empty.');

  const headings = headingRow.cells.map(formatHeading);
  if (headings.findLastIndex(Boolean) >= importLimits.columnCount)
    throw tooLarge(
      `A file may have at most ${importLimits.columnCount} columns. Delete those that are not needed.`,
    );

  const bodyRows = sheet.rows.slice(sheet.heading.index + 1);
  const repeatsHeadings = ({ cells }: SheetRow) =>
    headingRow.cells.every((cell, index) => cell === (cells[index] ?? null));
  const skippedRows = new Set([
    ...bodyRows.filter((row) => repeatsHeadings(row) || isTotalRow(row) || isSeparatorRow(row)),
    ...findFootnotes(bodyRows),
  ]);
  const rows = bodyRows.filter((row) => !skippedRows.has(row));
  if (rows.length > importLimits.rowCount) throw createRowLimitError();
  return {
    sheetName: sheet.name,
    errorCellCount: sheet.errorCellCount ?? 0,
    sheetNames: sheets.flatMap(({ name }) => name ?? []),
    headingRowNumber: headingRow.number,
    headings: headings.slice(0, importLimits.columnCount),
    rows,
    skippedRowNumbers: [...skippedRows].map(({ number }) => number),
  };
}
