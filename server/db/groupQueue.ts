import type { Db } from './db';

export interface QueuedTask {
  /** Returns a function that resolves the caller's promise with the result. */
  run(): () => void;
  reject(error: unknown): void;
}

interface GroupRunner {
  /** Resolves when the next group may run. Tasks that are queued meanwhile join it. */
  waitForTurn(db: Db): Promise<unknown>;
  /** Takes at least one task from the front of `queue`, and settles each that it takes. */
  runGroup(db: Db, queue: QueuedTask[]): void;
}

/** Returns a function that queues synchronous work on a connection, and resolves with its result. */
export function createGroupQueue({ waitForTurn, runGroup }: GroupRunner) {
  const queuesByDb = new WeakMap<Db, QueuedTask[]>();

  async function drainQueue(db: Db, queue: QueuedTask[]): Promise<void> {
    while (queue.length > 0) {
      await waitForTurn(db);
      runGroup(db, queue);
    }
    queuesByDb.delete(db);
  }

  return <Result>(db: Db, work: () => Result) =>
    new Promise<Result>((resolve, reject) => {
      const task: QueuedTask = {
        run() {
          const result = work();
          return () => resolve(result);
        },
        reject,
      };
      const activeQueue = queuesByDb.get(db);
      if (activeQueue) {
        activeQueue.push(task);
        return;
      }
      const queue = [task];
      queuesByDb.set(db, queue);
      void drainQueue(db, queue);
    });
}
