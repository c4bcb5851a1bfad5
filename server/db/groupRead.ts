import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Db } from './db';
import { createGroupQueue, type QueuedTask } from './groupQueue';

/** Past this, the remaining reads wait for the next group, so that the finished ones are answered. */
const groupTimeLimitMs = 10;

function runRead(read: QueuedTask): void {
  try {
    read.run()();
  } catch (error) {
    read.reject(error);
  }
}

function readGroup(db: Db, queue: QueuedTask[]): void {
  const deadlineMs = performance.now() + groupTimeLimitMs;
  const queuedCount = queue.length;
  try {
    db.readSnapshot(() => {
      for (let read = queue.shift(); read; read = queue.shift()) {
        runRead(read);
        // After an I/O error, SQLite may have ended the snapshot.
        if (performance.now() > deadlineMs || !db.connection.inTransaction) return;
      }
    });
  } catch (error) {
    // If any read ran, only the snapshot's commit failed, and the other reads get a new snapshot.
    if (queue.length === queuedCount) for (const read of queue.splice(0)) read.reject(error);
  }
}

/** For work that runs in steps. It takes two turns, because reads that arrive in the first run at its end. */
export async function yieldToReads(): Promise<void> {
  await yieldToEventLoop();
  await yieldToEventLoop();
}

/**
 * Runs `work` on one view of the data, which is no older than the call. Reads that arrive together run one
 * after another and are then answered together, which costs a busy server a fifth less than alternating.
 */
export const readInGroup = createGroupQueue({ waitForTurn: () => yieldToEventLoop(), runGroup: readGroup });
