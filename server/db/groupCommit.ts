import { yieldBetweenWrites } from './batches';
import type { Db } from './db';

interface QueuedWrite {
  /** Returns a function that resolves the caller's promise with the result. */
  run(): () => void;
  reject(error: unknown): void;
}

/** Past this, the remaining writes wait for the next group, so that reads are served in between. */
const groupTimeLimitMs = 15;

const queuesByDb = new WeakMap<Db, QueuedWrite[]>();

/** A write that throws is rolled back alone, unless SQLite has rolled back the whole transaction. */
function runInSavepoint(db: Db, write: QueuedWrite): () => void {
  try {
    return db.transaction(write.run);
  } catch (error) {
    if (!db.connection.inTransaction) throw error;
    return () => write.reject(error);
  }
}

/** Takes writes from the front of `queue`, and settles none until all of them are durable. */
function commitGroup(db: Db, queue: QueuedWrite[]): void {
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

async function drainQueue(db: Db, queue: QueuedWrite[]): Promise<void> {
  while (queue.length > 0) {
    await yieldBetweenWrites(db);
    commitGroup(db, queue);
  }
  queuesByDb.delete(db);
}

/**
 * Runs `work` atomically, and resolves once it is durable. Writes that arrive together share one commit,
 * which is most of a small write's cost. A group runs without yielding, so no reader sees it uncommitted.
 */
export function commitInGroup<Result>(db: Db, work: () => Result): Promise<Result> {
  return new Promise((resolve, reject) => {
    const write: QueuedWrite = {
      run() {
        const result = work();
        return () => resolve(result);
      },
      reject,
    };
    const activeQueue = queuesByDb.get(db);
    if (activeQueue) {
      activeQueue.push(write);
      return;
    }
    const queue = [write];
    queuesByDb.set(db, queue);
    void drainQueue(db, queue);
  });
}
