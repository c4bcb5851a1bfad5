import { yieldBetweenWrites } from './batches';
import type { Db } from './db';
import { createGroupQueue, type QueuedTask } from './groupQueue';

/** Past this, the remaining writes wait for the next group, so that reads are served in between. */
const groupTimeLimitMs = 15;

/** A write that throws is rolled back alone, unless SQLite has rolled back the whole transaction. */
function runInSavepoint(db: Db, write: QueuedTask): () => void {
  try {
    return db.transaction(write.run);
  } catch (error) {
    if (!db.connection.inTransaction) throw error;
    return () => write.reject(error);
  }
}

/** Takes writes from the front of `queue`, and settles none until all of them are durable. */
function commitGroup(db: Db, queue: QueuedTask[]): void {
  const deadlineMs = performance.now() + groupTimeLimitMs;
  const group = queue.splice(0, 1);
  try {
    const settleFunctions = db.transaction(() => {
      // The first write needs no savepoint, which would copy every page that it changes.
      const results = group.map((write) => write.run());
      while (performance.now() < deadlineMs) {
        const write = queue.shift();
        if (!write) break;
        group.push(write);
        results.push(runInSavepoint(db, write));
      }
      return results;
    });
    for (const settle of settleFunctions) settle();
  } catch (error) {
    for (const write of group) write.reject(error);
  }
}

/**
 * Runs `work` atomically, and resolves once it is durable. Writes that arrive together share one commit,
 * which is most of a small write's cost. A group runs without yielding, so no reader sees it uncommitted.
 */
export const commitInGroup = createGroupQueue({ waitForTurn: yieldBetweenWrites, runGroup: commitGroup });
