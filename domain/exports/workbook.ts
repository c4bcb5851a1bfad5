import writeXlsxFile, { type Cell } from 'write-excel-file/universal-single-thread';
import { minorDigits, toUnits } from '../money';

/** `money` values are minor units, `date` values YYYY-MM-DD, and `percent` values 0 to 100. */
export type ValueFormat = 'money' | 'date' | 'number' | 'percent';
export type SheetValue = string | number | Date | null | undefined;

export interface SheetContent {
  name: string;
  columns: { title: string; format?: ValueFormat }[];
  rows: SheetValue[][];
}

export const workbookMediaType = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const maxSheetNameLength = 31;
const columnWidth = { min: 14, max: 50, sampleRowCount: 200 };

// The month is a name, so that the day and month order is never in doubt.
const createDateCell = (value: Date): Cell => ({ type: Date, value, format: 'dd-mmm-yyyy' });

function createCell(value: SheetValue, format: ValueFormat | undefined, currency?: string): Cell {
  if (value == null || value === '') return null;
  if (value instanceof Date) return createDateCell(value);
  if (typeof value === 'string') {
    if (format === 'date') return createDateCell(new Date(value.slice(0, 10)));
    // The text format keeps a leading "=" or zero as it is when the cell is edited, too.
    return { type: String, value, format: '@' };
  }
  if (format === 'percent') return { type: Number, value: Number((value / 100).toFixed(6)), format: '0.00%' };
  if (format === 'money' && currency)
    return {
      type: Number,
      value: toUnits(value, currency),
      format: `#,##${(0).toFixed(minorDigits(currency))}`,
    };
  return { type: Number, value };
}

function getColumnWidth({ rows }: SheetContent, title: string, columnIndex: number): number {
  const lengths = rows.slice(0, columnWidth.sampleRowCount).map((row) => {
    const value = row[columnIndex];
    return typeof value === 'string' ? value.length : 0;
  });
  return Math.min(columnWidth.max, Math.max(columnWidth.min, title.length, ...lengths) + 2);
}

/** Excel limits the length and characters of sheet names, and requires them to be unique. */
function getSheetName(name: string, index: number, sheetCount: number): string {
  const prefix = sheetCount > 1 ? `${index + 1}. ` : '';
  return (prefix + name.replace(/[[\]/\\:*?']/g, ' ')).slice(0, maxSheetNameLength).trim() || 'Sheet';
}

/** The bytes of an xlsx file. `currency` is required for `money` columns. */
export async function writeWorkbook(
  sheets: SheetContent[],
  currency?: string,
): Promise<Uint8Array<ArrayBuffer>> {
  const workbook = writeXlsxFile(
    sheets.map((sheet, sheetIndex) => ({
      sheet: getSheetName(sheet.name, sheetIndex, sheets.length),
      stickyRowsCount: 1,
      columns: sheet.columns.map(({ title }, index) => ({ width: getColumnWidth(sheet, title, index) })),
      data: [
        sheet.columns.map(({ title }): Cell => ({ type: String, value: title, fontWeight: 'bold' })),
        ...sheet.rows.map((row) =>
          row.map((value, index) => createCell(value, sheet.columns[index]?.format, currency)),
        ),
      ],
    })),
  );
  return new Uint8Array(await workbook.toArrayBuffer());
}
