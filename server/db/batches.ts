import type { Db } from './db';
import { yieldToReads } from './groupRead';

export const splitIntoBatches = <Item>(items: Item[], batchSize: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );

/** One statement for rows that all have the keys of the first, in its order. Much cheaper than one for each. */
export function insertRows(db: Db, table: string, rows: Record<string, string | number | null>[]): void {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  db.run(
    `INSERT INTO ${table} (${columns.map((name) => `"${name}"`).join()})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM jsonb_each(?)`,
    JSON.stringify(rows.map((row) => Object.values(row))),
  );
}

/** Lets other requests run, and resolves when `db` may be written again. */
export async function yieldBetweenWrites(db: Db): Promise<void> {
  await yieldToReads();
  await db.externalWrite;
}
