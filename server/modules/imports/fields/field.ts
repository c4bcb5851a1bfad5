import type { DateOrder } from '@chalkline/domain/imports/imports';
import type { z } from 'zod';
import type { Scope } from '../../../context';
import { invalid } from '../../../http/errors';
import type { FilledCell } from '../reading/cells';

/** What the parsers decided for whole columns, for the preview to state. */
export interface ParserLog {
  notes: Set<string>;
  assumedDateOrder: DateOrder | null;
}

export interface ColumnContext {
  heading: string;
  cells: FilledCell[];
  institution: Pick<Scope, 'country' | 'currency' | 'timezone'>;
  today: string;
  /** The user's choice, for dates that fit both orders. */
  dateOrder?: DateOrder;
  log: ParserLog;
}

/** A parser throws `createRowError` for a bad cell, and returns undefined for one that means "none". */
export type ParserFactory<Value> = (column: ColumnContext) => (cell: FilledCell) => Value | undefined;

export interface Field<Value = unknown> {
  title: string;
  /** Other usual headings, best first. */
  aliases: string[];
  /** Tested against a heading in lower case, without spaces or punctuation. */
  headingPattern?: RegExp;
  /** Headings whose meaning depends on the fields that are already matched. */
  getContextualAliases?(matchedFields: (string | null)[]): string[];
  /** The template's instruction. A field without one is left out of the template. */
  hint?: string;
  /** Several columns may have this field. Its values are arrays, which are concatenated. */
  repeatable?: boolean;
  createParser: ParserFactory<Value>;
}

export type FieldMap = Record<string, Field>;
export type Fields<Values> = { [Key in keyof Values]-?: Field<Exclude<Values[Key], undefined>> };

/** Refuses the row that is being parsed or planned. */
export const createRowError = (message: string) => invalid('file', message);

/** What people type in a cell that has no value. */
export const isPlaceholder = (cell: FilledCell) =>
  typeof cell === 'string' && /^([-–—]+|n[/.]?a\.?|nil|none|null|nan)$/i.test(cell);

/** Applies the schema that the same value has in a form. */
export function validateValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw createRowError(`${result.error.issues[0]?.message}.`);
  return result.data;
}
