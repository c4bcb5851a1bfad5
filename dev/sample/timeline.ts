export const defaultTime = '10:00';

/**
 * Interleaves seeders by date. An inbox lists messages in the order in which they were written,
 * so a seeder awaits `advanceTo` before any step that sends a message or a notice.
 */
export function createTimeline(setDate: (date: string, time: string) => void) {
  const suspendedTasks: { dateTime: string; resume(): void }[] = [];
  let runningTask: { resolve(): void; reject(error: unknown): void };

  const runUntilSuspended = (run: () => void) =>
    new Promise<void>((resolve, reject) => {
      runningTask = { resolve, reject };
      run();
    });

  /** Suspends the calling task until no other task has earlier work, then sets the clock. */
  async function advanceTo(date: string, time = defaultTime) {
    await new Promise<void>((resume) => {
      suspendedTasks.push({ dateTime: `${date}T${time}`, resume });
      suspendedTasks.sort((first, second) => first.dateTime.localeCompare(second.dateTime));
      runningTask.resolve();
    });
    setDate(date, time);
  }

  /** Only one task runs at a time. */
  async function runInDateOrder(tasks: (() => Promise<void>)[]) {
    for (const task of tasks) {
      await runUntilSuspended(() => {
        task().then(
          () => runningTask.resolve(),
          (error: unknown) => runningTask.reject(error),
        );
      });
    }
    for (let next = suspendedTasks.shift(); next; next = suspendedTasks.shift())
      await runUntilSuspended(next.resume);
  }

  return { advanceTo, runInDateOrder };
}

export type Timeline = ReturnType<typeof createTimeline>;
