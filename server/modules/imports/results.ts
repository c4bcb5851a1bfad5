import type { ImportReport, PreviewRow, RowOutcome } from '@chalkline/domain/imports/imports';
import type { ImportRow, Plan } from './kinds/importer';
import { emptyCounts, type ImportResult } from './records';

const maxProblemCount = 1000;

function getOutcome({ errors, changes, isNew }: ImportRow): RowOutcome {
  if (errors.length > 0) return 'refused';
  if (!changes) return 'unchanged';
  return isNew ? 'created' : 'updated';
}

const getProblem = ({ errors, warnings }: ImportRow) => (errors.length > 0 ? errors : warnings).join(' ');

export function toPreviewRow(row: ImportRow): PreviewRow {
  const { name, title, admissionNo, staffNo } = row.values;
  const outcome = getOutcome(row);
  return {
    row: row.number,
    outcome,
    label: row.label ?? String(name ?? title ?? admissionNo ?? staffNo ?? ''),
    detail: outcome === 'refused' ? '' : row.changes,
    problem: getProblem(row) || null,
  };
}

export function summarizePlan(
  rows: ImportRow[],
  plan: Plan,
  report: ImportReport,
): Omit<ImportResult, 'status'> {
  const counts = { ...emptyCounts };
  for (const row of rows) counts[getOutcome(row)]++;
  const refusedRows = rows.filter(({ errors }) => errors.length > 0);
  const warnedRows = rows.filter(({ errors, warnings }) => errors.length === 0 && warnings.length > 0);
  const problems = [...refusedRows, ...warnedRows]
    .slice(0, maxProblemCount)
    .map((row) => ({ row: row.number, message: getProblem(row) }));
  return {
    ...counts,
    report: { ...report, problems, warningCount: warnedRows.length, notes: [...plan.notes, ...report.notes] },
  };
}
