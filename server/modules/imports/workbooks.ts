import { writeWorkbook, type SheetValue } from '@chalkline/domain/exports/workbook';
import { importLimits, type ImportTarget } from '@chalkline/domain/imports/imports';
import { kindDefinitions } from '@chalkline/domain/imports/kinds';
import type { Member } from '../../context';
import { createDateParser } from './fields/dates';
import { parseRow } from './fields/rows';
import { createImporter } from './kinds/index';
import { openUpload } from './parsing';
import { readPreviewRows } from './previewStore';
import { getImportPaths, type StoredImport } from './records';

/** The instructions have their own sheet, so that no example row is imported by mistake. */
export function writeTemplate(ctx: Member, target: ImportTarget) {
  const importer = createImporter(ctx, target);
  const fields = Object.values(importer.fields).filter(({ hint }) => hint);
  return writeWorkbook([
    {
      name: kindDefinitions[target.kind].title,
      columns: fields.map(({ title }) => ({ title })),
      rows: importer.listTemplateRows?.() ?? [],
    },
    {
      name: 'Help',
      columns: [{ title: 'How to fill in each column' }],
      rows: fields.map(({ title, hint }) => [`${title}: ${hint}`]),
    },
  ]);
}

export async function writeRefusedRows(ctx: Member, stored: StoredImport) {
  const { table, parsers } = await openUpload(ctx, stored);
  const { items } = readPreviewRows(getImportPaths(ctx, stored.id).preview, {
    outcome: 'refused',
    limit: importLimits.rowCount,
  });
  const problemsByRowNumber = new Map(items.map(({ row, problem }) => [row, problem]));
  const refusedRows = table.rows.filter(({ number }) => problemsByRowNumber.has(number));
  const dateParsers = parsers.filter(({ field }) => field.createParser === createDateParser);

  const rows = refusedRows.map((row) => {
    const cells: SheetValue[] = row.cells.slice(0, importLimits.columnCount);
    // These few rows may not show the day and month order, so readable dates become date cells.
    const { values } = parseRow(row, dateParsers, Infinity);
    for (const { index, fieldKey } of dateParsers)
      if (values[fieldKey]) cells[index] = new Date(String(values[fieldKey]));
    return [`Row ${row.number}: ${problemsByRowNumber.get(row.number)}`, ...cells];
  });
  return writeWorkbook([
    { name: 'Refused rows', columns: ['Problem', ...table.headings].map((title) => ({ title })), rows },
  ]);
}
