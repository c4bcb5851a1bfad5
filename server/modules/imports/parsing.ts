import { readFile } from 'node:fs/promises';
import type { ImportReport } from '@chalkline/domain/imports/imports';
import type { Member } from '../../context';
import { today } from '../../time';
import type { ParserLog } from './fields/field';
import { createColumnParsers, parseRow } from './fields/rows';
import { formatList, type Importer } from './kinds/importer';
import { createImporter } from './kinds/index';
import { formatCell } from './reading/cells';
import { matchHeadings } from './reading/headings';
import { readTable, type Table } from './reading/table';
import { emptyReport, getImportPaths, type StoredImport } from './records';

/** Reads the uploaded file and prepares a parser for each column that has a field. */
export async function openUpload(ctx: Member, stored: StoredImport) {
  const { sheetName, dateOrder, columnFields: chosenFields } = stored.readOptions;
  const importer = createImporter(ctx, stored);
  const table = await readTable(
    await readFile(getImportPaths(ctx, stored.id).upload),
    importer.fields,
    sheetName,
  );
  const columnFields = chosenFields ?? matchHeadings(table.headings, importer.fields);
  const log: ParserLog = { notes: new Set(), assumedDateOrder: null };
  const parsers = createColumnParsers(table, columnFields, importer.fields, {
    institution: ctx.institution,
    today: today(ctx),
    dateOrder,
    log,
  });
  return { importer, table, columnFields, parsers, log };
}

function listTableNotes(
  { sheetName, sheetNames, skippedRowNumbers, errorCellCount }: Table,
  columns: ImportReport['columns'],
): string[] {
  const unreadHeadings = columns
    .filter(({ heading, field, sample }) => heading && sample && !field)
    .map(({ heading }) => heading);
  return [
    sheetNames.length > 1 && `Only the sheet “${sheetName}” is read, of ${sheetNames.length}.`,
    errorCellCount > 0 &&
      `Cells with an error such as #REF! are read as blank. The workbook has ${errorCellCount}.`,
    unreadHeadings.length > 0 && `Columns not read: ${formatList(unreadHeadings)}.`,
    skippedRowNumbers.length > 0 &&
      `Rows skipped as totals, notes or repeated headings: ${formatList(skippedRowNumbers)}.`,
  ].filter((note) => note !== false);
}

function findTableProblem(
  table: Table,
  columnFields: (string | null)[],
  { fields, requiredFieldGroups }: Importer,
) {
  const [missingKey] =
    requiredFieldGroups.find((group) => !group.some((key) => columnFields.includes(key))) ?? [];
  const row = table.headingRowNumber;
  if (missingKey)
    return {
      row,
      message: `No column is read as “${fields[missingKey]?.title}”. Match the columns, or add that heading to the file.`,
    };
  return table.rows.length === 0 ? { row, message: 'There are no rows below the headings.' } : undefined;
}

/** Turns the uploaded file into typed rows. With a `problem`, they cannot be imported. */
export async function parseUpload(
  ctx: Member,
  stored: StoredImport,
  reportProgress: (fraction: number) => void,
) {
  const { importer, table, columnFields, parsers, log } = await openUpload(ctx, stored);
  const rows = table.rows.map((row, index) => {
    reportProgress(index / table.rows.length);
    return parseRow(row, parsers, table.headings.length);
  });
  const columns = table.headings.map((heading, index) => ({
    heading,
    field: columnFields[index] ?? null,
    sample: formatCell(table.rows.find(({ cells }) => cells[index] != null)?.cells[index]).slice(0, 60),
  }));
  const report: ImportReport = {
    ...emptyReport,
    notes: [...log.notes, ...listTableNotes(table, columns)],
    sheetName: table.sheetName,
    sheetNames: table.sheetNames,
    assumedDateOrder: log.assumedDateOrder,
    columns,
    fields: Object.entries(importer.fields).map(([key, { title, repeatable = false }]) => ({
      key,
      title,
      repeatable,
    })),
  };
  return { importer, rows, report, problem: findTableProblem(table, columnFields, importer) };
}
