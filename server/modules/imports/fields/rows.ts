import { Refusal } from '../../../http/errors';
import type { ImportRow } from '../kinds/importer';
import { formatCell, type Cell, type FilledCell, type SheetRow } from '../reading/cells';
import type { Table } from '../reading/table';
import { createRowError, type ColumnContext, type Field, type FieldMap } from './field';

export interface ColumnParser {
  index: number;
  heading: string;
  fieldKey: string;
  field: Field;
  parseCell(cell: FilledCell): unknown;
}

const spreadsheetError = /^#(#+|N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!)$/;
const maxCellLength = 5000;

function assertReadable(cell: FilledCell): void {
  if (typeof cell !== 'string') return;
  if (cell.length > maxCellLength) throw createRowError('This cell is too long.');
  if (spreadsheetError.test(cell)) throw createRowError('This is a spreadsheet error, not a value.');
  if (cell.includes('\ufffd') || /^\?{2,}[? .]*$/.test(cell))
    throw createRowError(
      'The file’s encoding lost some letters. Save the original as xlsx or as “CSV UTF-8”.',
    );
}

export function createColumnParsers(
  table: Table,
  columnFields: (string | null)[],
  fields: FieldMap,
  context: Omit<ColumnContext, 'heading' | 'cells'>,
): ColumnParser[] {
  return columnFields.flatMap((fieldKey, index) => {
    const field = fieldKey && fields[fieldKey];
    if (!field) return [];
    const heading = table.headings[index] || field.title;
    const cells = table.rows.map((row): Cell => row.cells[index] ?? null).filter((cell) => cell !== null);
    return { index, heading, fieldKey, field, parseCell: field.createParser({ ...context, heading, cells }) };
  });
}

export function parseRow(
  { number, cells }: SheetRow,
  parsers: ColumnParser[],
  columnCount: number,
): ImportRow {
  const values: Record<string, unknown> = {};
  const errors: string[] = [];
  if (cells.findLastIndex((cell) => cell !== null) >= columnCount)
    errors.push(
      'This row has more cells than the headings. A value that contains a comma needs quotation marks.',
    );
  for (const { index, heading, fieldKey, field, parseCell } of parsers) {
    const cell = cells[index];
    if (cell == null) continue;
    try {
      assertReadable(cell);
      const value = parseCell(cell);
      if (value !== undefined)
        values[fieldKey] = field.repeatable ? ([] as unknown[]).concat(values[fieldKey] ?? [], value) : value;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      errors.push(`${heading} “${formatCell(cell).slice(0, 40)}”: ${error.message}`);
    }
  }
  return { number, values, errors, warnings: [], changes: '', isNew: false };
}
