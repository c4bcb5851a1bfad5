import type { FieldChange } from '@chalkline/domain/oversight/audit';
import { capitalised, dotted } from '@chalkline/domain/words';
import type { Scoped } from '../../context';
import { formatField, getFieldLabel, hiddenFields, type Snapshot } from './auditFields';

export interface RecordedChange {
  action: string;
  before: Snapshot | null;
  after: Snapshot | null;
}

/** Their snapshots are keyed by a student's name, and not by field. */
export const rosterActions = new Set(['attendance.corrected', 'attendance.deleted', 'marks.saved']);
const summaryChangeCount = 3;

const formatRosterValue = (value: unknown) =>
  typeof value === 'string' ? capitalised(value) : (value?.toString() ?? null);

const listRecordedKeys = ({ before, after }: RecordedChange) =>
  [...new Set([...Object.keys(before ?? {}), ...Object.keys(after ?? {})])].filter(
    (key) => !hiddenFields.has(key),
  );

const isChanged = ({ before, after }: FieldChange) => before !== after;

/** For one of `rosterActions`. */
const listRosterChanges = (entry: RecordedChange): FieldChange[] =>
  listRecordedKeys(entry)
    .map((label) => ({
      label,
      before: formatRosterValue(entry.before?.[label]),
      after: formatRosterValue(entry.after?.[label]),
    }))
    .filter(isChanged);

export function listChanges(ctx: Scoped, entry: RecordedChange): FieldChange[] {
  if (rosterActions.has(entry.action)) return listRosterChanges(entry);
  // A reversal keeps its amount and method, which are what a reader needs, so nothing is compared.
  const baseline = entry.action === 'payment.reversed' ? null : entry.before;
  return listRecordedKeys(entry)
    .map((key) => ({
      label: getFieldLabel(key),
      before: formatField(ctx, baseline, key),
      after: formatField(ctx, entry.after, key),
    }))
    .filter(isChanged);
}

function formatChange({ label, before, after }: FieldChange): string {
  if (after === null) return `${label} was ${before}`;
  return before === null ? `${label}: ${after}` : `${label}: ${after} (was ${before})`;
}

export function summarizeChanges(changes: FieldChange[]): string {
  const remainingCount = changes.length - summaryChangeCount;
  return dotted(
    ...changes.slice(0, summaryChangeCount).map(formatChange),
    remainingCount > 0 && `${remainingCount} more`,
  );
}
