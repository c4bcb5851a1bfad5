import {
  formatMarkText,
  parseMarkText,
  validateMark,
  type MarkInput,
  type MarkSheet,
} from '@chalkline/domain/exams/marks';

export interface Cell {
  text: string;
  /** What the server held when the sheet was last read. */
  savedText: string;
  /** Someone else saved this cell while it had an unsaved edit here. */
  conflicted: boolean;
}

/** Keyed by `getCellKey`. */
export type Cells = Record<string, Cell>;

export const blankCell: Cell = { text: '', savedText: '', conflicted: false };

export const getCellKey = (studentId: string, position: number) => `${studentId}_${position}`;

export function isEdited({ text, savedText }: Pick<Cell, 'text' | 'savedText'>): boolean {
  if (text === savedText) return false;
  const mark = parseMarkText(text);
  return !mark || formatMarkText(mark) !== savedText;
}

export function validateCellText(text: string, maxMarks: number): string | undefined {
  const mark = parseMarkText(text);
  return mark ? validateMark(mark, maxMarks) : 'Number or A';
}

/** Every cell of the sheet, row by row. */
export const listCells = (sheet: MarkSheet, cells: Cells) =>
  sheet.students.flatMap((student) =>
    sheet.components.map((component, position) => {
      const key = getCellKey(student.id, position);
      return { key, student, component, cell: cells[key] ?? blankCell };
    }),
  );

function mergeCell(cell: Cell, savedText: string, isOwnSave: boolean): Cell {
  // The same object is returned for an unchanged cell, so that it does not render again.
  if (cell.savedText === savedText) return cell;
  const text = isOwnSave || isEdited(cell) ? cell.text : savedText;
  return { text, savedText, conflicted: !isOwnSave && isEdited({ text, savedText }) };
}

/** Takes the marks of `sheet` and keeps the unsaved edits of `cells`. `isOwnSave` is true for a save's reply. */
export function mergeSavedMarks(sheet: MarkSheet, cells: Cells, isOwnSave = false): Cells {
  const savedTexts = new Map(
    sheet.marks.map((mark) => [mark.studentId + mark.component, formatMarkText(mark)]),
  );
  return Object.fromEntries(
    listCells(sheet, cells).map(({ key, student, component, cell }) => [
      key,
      mergeCell(cell, savedTexts.get(student.id + component.name) ?? '', isOwnSave && key in cells),
    ]),
  );
}

export const discardConflictedEdits = (cells: Cells): Cells =>
  Object.fromEntries(
    Object.entries(cells).map(([key, cell]) => [
      key,
      cell.conflicted ? { ...cell, text: cell.savedText, conflicted: false } : cell,
    ]),
  );

export const listEditedMarks = (sheet: MarkSheet, cells: Cells): MarkInput[] =>
  listCells(sheet, cells)
    .filter(({ cell }) => isEdited(cell))
    .map(({ student, component, cell }) => ({
      studentId: student.id,
      component: component.name,
      ...parseMarkText(cell.text),
    }));

export const hasConflict = (cell: Cell) => cell.conflicted && isEdited(cell);

export const countConflicts = (cells: Cells) => Object.values(cells).filter(hasConflict).length;

/** The students who have a valid mark in every component. */
export const countCompleteRows = (sheet: MarkSheet, cells: Cells) =>
  sheet.students.filter((student) =>
    sheet.components.every(({ maxMarks }, position) => {
      const { text, savedText } = cells[getCellKey(student.id, position)] ?? blankCell;
      return text.trim() !== '' && (text === savedText || !validateCellText(text, maxMarks));
    }),
  ).length;
