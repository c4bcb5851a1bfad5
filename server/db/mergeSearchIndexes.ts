import { yieldBetweenWrites } from './batches';
import type { Db } from './db';

/** `auditSearch` is left out: it is never edited, and grows without limit. */
const editedSearchTables = ['userSearch', 'bookSearch'];
const pagesPerStep = 8;

/** Returns whether the step merged anything. A negative `pageCount` starts a merge of all segments. */
function runMergeStep(db: Db, table: string, pageCount: number): boolean {
  const countChanges = () => db.number('SELECT total_changes()');
  const changeCountBefore = countChanges();
  db.run(`INSERT INTO ${table} (${table}, rank) VALUES ('merge', CAST(? AS INTEGER))`, pageCount);
  // The command itself counts as one change.
  return countChanges() - changeCountBefore > 1;
}

/** Merges each index into one segment, in short writes. Searches and edits slow down as segments accumulate. */
export async function mergeSearchIndexes(db: Db): Promise<void> {
  for (const table of editedSearchTables) {
    let hasMerged = runMergeStep(db, table, -pagesPerStep);
    while (hasMerged) {
      await yieldBetweenWrites(db);
      hasMerged = runMergeStep(db, table, pagesPerStep);
    }
  }
}
