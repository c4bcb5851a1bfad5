import path from 'node:path';
import type { ResourceLimits } from 'node:worker_threads';
import { Piscina } from 'piscina';
import { serverDirectory } from '../serverDirectory';

interface WorkerCall {
  /** The name of a function that the pool's module exports. */
  name: string;
  /** Its only argument. */
  task: unknown;
}

const bundleSuffix = '.bundle.mjs';

/** When `start.sh` bundles the server, it writes a bundle of each worker's module beside it. */
const resolveModule = (modulePath: string) =>
  new URL(
    import.meta.url.endsWith(bundleSuffix) ? path.parse(modulePath).name + bundleSuffix : modulePath,
    serverDirectory,
  );

/** One thread, started on demand, that runs the exports of the TypeScript module at `server/<modulePath>`. */
export const createWorkerPool = (
  modulePath: string,
  options: { idleTimeout?: number; resourceLimits?: ResourceLimits } = {},
) =>
  new Piscina<WorkerCall, unknown>({
    filename: new URL('jobs/workerEntry.js', serverDirectory).href,
    workerData: { moduleUrl: resolveModule(modulePath).href },
    execArgv: [],
    minThreads: 0,
    maxThreads: 1,
    ...options,
  });
