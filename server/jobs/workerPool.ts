import { fileURLToPath } from 'node:url';
import type { ResourceLimits } from 'node:worker_threads';
import { Piscina } from 'piscina';
import { serverDirectory } from '../serverDirectory';

interface WorkerCall {
  /** The name of a function that the pool's module exports. */
  name: string;
  /** Its only argument. */
  task: unknown;
}

/** One thread, started on demand, that runs the exports of the TypeScript module at `server/<modulePath>`. */
export const createWorkerPool = (
  modulePath: string,
  options: { idleTimeout?: number; resourceLimits?: ResourceLimits } = {},
) =>
  new Piscina<WorkerCall, unknown>({
    filename: new URL('jobs/workerEntry.js', serverDirectory).href,
    workerData: { modulePath: fileURLToPath(new URL(modulePath, serverDirectory)) },
    execArgv: [],
    minThreads: 0,
    maxThreads: 1,
    ...options,
  });
