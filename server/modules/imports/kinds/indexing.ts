import { splitIntoBatches } from '../../../db/batches';
import type { Db } from '../../../db/db';

/** Records in one statement to a search index. It bounds the memory that the statement takes. */
const indexBatchSize = 5000;

/** The default of FTS5. */
const automergeSegmentCount = 4;
/** Above the segments that the largest import adds. At this many, FTS5 merges them all within one write. */
const crisisMergeSegmentCount = 200;

/**
 * Calls `indexBatch` for all of `records`. With several batches, `searchTable` merges no segments meanwhile,
 * because that takes longer than the indexing and can follow the commit in short steps.
 */
export function indexInBatches<Item>(
  db: Db,
  searchTable: 'userSearch' | 'bookSearch',
  records: Item[],
  indexBatch: (batch: Item[]) => void,
): void {
  const setOption = (name: string, value: number) =>
    db.run(`INSERT INTO ${searchTable} (${searchTable}, rank) VALUES (?, CAST(? AS INTEGER))`, name, value);
  const batches = splitIntoBatches(records, indexBatchSize);
  const defersMerging = batches.length > 1;
  if (defersMerging) {
    setOption('crisismerge', crisisMergeSegmentCount);
    setOption('automerge', 0);
  }
  for (const batch of batches) indexBatch(batch);
  if (defersMerging) setOption('automerge', automergeSegmentCount);
}
