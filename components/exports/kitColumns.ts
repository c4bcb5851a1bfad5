import type { ValueFormat } from '@chalkline/domain/exports/workbook';
import type { Bar } from '../charts/BarChart';
import type { ItemLayout } from '../ui/Table';
import type { ExportColumn } from './exportSources';

/** A list without columns is exported as the texts of its rows. */
export const getListColumns = <Item>({
  exportColumns,
  columns,
  getRow,
}: ItemLayout<Item>): ExportColumn<Item>[] =>
  exportColumns ??
  columns ?? [
    { title: 'Name', getValue: (item) => getRow(item).title },
    { title: 'Details', getValue: (item) => getRow(item).subtitle },
    { title: 'Status', getValue: (item) => (getRow(item).badge || undefined)?.label },
    { title: 'Value', getValue: (item) => getRow(item).value },
  ];

/** Without `format` the unit of a bar's value is unknown, so its text is exported. */
export function getBarColumns(
  label: string,
  bars: Bar[],
  format: ValueFormat | undefined,
): ExportColumn<Bar>[] {
  const optionalColumns: ExportColumn<Bar>[] = [
    { title: 'Target', format, getValue: (bar) => format && bar.target },
    { title: 'Status', getValue: (bar) => (bar.badge || undefined)?.label },
    { title: 'Details', getValue: (bar) => bar.caption },
  ];
  return [
    { title: 'Name', getValue: (bar) => bar.label },
    { title: label, format, getValue: (bar) => (format && bar.value) ?? bar.valueText },
    ...optionalColumns.filter((column) => bars.some((bar) => column.getValue(bar) !== undefined)),
  ];
}
