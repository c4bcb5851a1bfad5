import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Db } from './db';

export const splitIntoBatches = <Item>(items: Item[], batchSize: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );

/** Lets other requests run, and resolves when `db` may be written again. */
export async function yieldBetweenWrites(db: Db): Promise<void> {
  await yieldToEventLoop();
  await db.externalWrite;
}
