export type FilledCell = string | number | Date;
export type Cell = FilledCell | null;

export interface SheetRow {
  /** From 1, counting empty rows, as a spreadsheet does. */
  number: number;
  cells: Cell[];
}

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  /** Without the empty rows. */
  rows: SheetRow[];
  /** Cells such as #REF! in the whole workbook, which the xlsx library returns as empty. */
  errorCellCount?: number;
}

// Excludes the zero-width joiner and non-joiner, which change how Indic and Arabic text is drawn.
const invisibleCharacters = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Gives equal texts one spelling, and turns a blank text into null. */
export function normalizeCell(value: unknown): Cell {
  if (value == null) return null;
  if (typeof value === 'number') return value;
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '#VALUE!' : value;
  return (
    String(value)
      .replace(invisibleCharacters, '')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
      .normalize() || null
  );
}

export const formatCell = (cell: Cell | undefined) =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');

export const listFilledCells = ({ cells }: SheetRow) => cells.filter((cell) => cell !== null);
export const isFilledRow = ({ cells }: SheetRow) => cells.some((cell) => cell !== null);

/** Converts the decimal digits of other scripts, such as २०१४ and ٢٠١٤. */
export const toAsciiDigits = (text: string) =>
  text.normalize('NFKC').replace(/(?![0-9])\p{Nd}/gu, (digit) => {
    const codePoint = digit.codePointAt(0) ?? 0;
    // Zero's code point ends in 6 in the Indic blocks, and in 0 in the others.
    const zeroOffset = codePoint >= 0x0966 && codePoint <= 0x0def ? 6 : 0;
    return String((codePoint % 16) - zeroOffset);
  });
