import type { Core } from '../context';

/** Finds its due work in the database, so whatever fell due while the server was down runs at start. */
export interface Job {
  name: string;
  everyMs: number;
  run(core: Core): void | Promise<void>;
}

export function createTimer(core: Core, jobs: Job[]) {
  const running = new Map<Job, Promise<void>>();
  const lastStarted = new Map<Job, number>();
  let interval: NodeJS.Timeout | undefined;

  function launch(job: Job) {
    if (running.has(job)) return;
    lastStarted.set(job, core.clock.now());
    const run = Promise.resolve(core.db.externalWrite)
      .then(() => job.run(core))
      .catch((err: unknown) => core.log.error({ err, job: job.name }, 'Job failed'))
      .finally(() => running.delete(job));
    running.set(job, run);
  }

  const isDue = (job: Job) => Math.abs(core.clock.now() - (lastStarted.get(job) ?? 0)) >= job.everyMs;
  const tick = () => jobs.filter(isDue).forEach(launch);
  const idle = () => Promise.all(running.values());

  return {
    start() {
      tick();
      interval = setInterval(tick, 1000).unref();
    },
    async runAll() {
      await idle();
      jobs.forEach(launch);
      await idle();
    },
    async stop() {
      clearInterval(interval);
      await idle();
    },
  };
}
