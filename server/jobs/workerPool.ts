import { fileURLToPath } from 'node:url';
import type { ResourceLimits } from 'node:worker_threads';
import { Piscina } from 'piscina';

interface WorkerCall {
  /** The name of a function that the pool's module exports. */
  name: string;
  /** Its only argument. */
  task: unknown;
}

/** One thread, started on demand, that runs the exports of the TypeScript module at `moduleUrl`. */
export const createWorkerPool = (
  moduleUrl: URL,
  options: { idleTimeout?: number; resourceLimits?: ResourceLimits } = {},
) =>
  new Piscina<WorkerCall, unknown>({
    filename: new URL('./workerEntry.js', import.meta.url).href,
    workerData: { modulePath: fileURLToPath(moduleUrl) },
    execArgv: [],
    minThreads: 0,
    maxThreads: 1,
    ...options,
  });
