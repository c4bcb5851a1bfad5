import type { SheetValue } from '@chalkline/domain/exports/workbook';
import { dotted } from '@chalkline/domain/words';
import type { Actor, Scoped } from '../../../context';
import type { StagingDb } from '../../../db/stagingDb';
import { Refusal } from '../../../http/errors';
import type { Fields } from '../fields/field';

export type ImportContext = Scoped & { user: Actor };

export interface ImportRow<Values = Record<string, unknown>> {
  number: number;
  /** A blank cell has no entry. */
  values: Values;
  /** Any error refuses the row. */
  errors: string[];
  /** Problems that do not refuse the row. */
  warnings: string[];
  /** What the row stores, in the user's words. Empty for an unchanged row. */
  changes: string;
  isNew: boolean;
  /** The name of the row's record. */
  label?: string;
}

export interface Plan extends PlanWriter {
  notes: string[];
}

/**
 * Makes the writes that read the staged ones. It holds the write lock, so it does as little as it can.
 * It is made outside the writer's function, whose closure would keep the whole plan in memory.
 */
export type FinishWrites = () => void;

/** Made outside the planner's function, whose closure would keep every parsed row in memory. */
export interface PlanWriter {
  /**
   * Queues writes before the write lock is taken, so no read sees them and `run` returns 0.
   * `db` is the context's connection, and `fraction` runs from 0 to 1.
   */
  stageWrites(db: StagingDb, reportProgress: (fraction: number) => void): FinishWrites | undefined;
}

/** One kind of import. The rest of the pipeline is the same for every kind. */
export interface Importer<Values = Record<string, unknown>> {
  fields: Fields<Values>;
  /** The file needs a column for at least one field of each group. */
  requiredFieldGroups: (keyof Values & string)[][];
  /** Matches `rows` to stored records and annotates them, without writing to the database. */
  createPlan(rows: ImportRow<Values>[]): Plan;
  listTemplateRows?(): SheetValue[][];
}

/** Returns the message of a Refusal that `action` throws. */
export function catchRefusal(action: () => void): string | undefined {
  try {
    action();
    return undefined;
  } catch (error) {
    if (error instanceof Refusal) return error.message;
    throw error;
  }
}

/** Calls `planRow` for each row without errors. It refuses a row by throwing, before it plans any write. */
export function planRows<Values>(rows: ImportRow<Values>[], planRow: (row: ImportRow<Values>) => void): void {
  for (const row of rows) {
    const error = row.errors.length === 0 && catchRefusal(() => planRow(row));
    if (error) row.errors.push(error);
  }
}

/** One joined string takes a third of the memory of an array of descriptions. */
export function addChanges(row: ImportRow<unknown>, ...descriptions: string[]): void {
  row.changes = dotted(row.changes, ...descriptions);
}

export const describeChange = (title: string, before: string | null | undefined, after: string) =>
  before ? `${title}: ${before} → ${after}` : `${title}: ${after}`;

const maxListLength = 16;

export const formatList = (items: (string | number)[]) =>
  items.slice(0, maxListLength).join(', ') +
  (items.length > maxListLength ? ` and ${items.length - maxListLength} more` : '');
