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

const formatRosterValue = (value: unknown) => (value == null ? null : capitalised(String(value)));

export function listChanges(ctx: Scoped, { action, before, after }: RecordedChange): FieldChange[] {
  // A reversal keeps its amount and method, which are what a reader needs, so nothing is compared.
  const baseline = action === 'payment.reversed' ? null : before;
  const describeChange = (key: string): FieldChange =>
    rosterActions.has(action)
      ? { label: key, before: formatRosterValue(baseline?.[key]), after: formatRosterValue(after?.[key]) }
      : {
          label: getFieldLabel(key),
          before: formatField(ctx, baseline, key),
          after: formatField(ctx, after, key),
        };

  return Object.keys({ ...before, ...after })
    .filter((key) => !hiddenFields.has(key))
    .map(describeChange)
    .filter((change) => change.before !== change.after);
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
