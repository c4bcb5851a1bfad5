import { MessageChannel } from 'node:worker_threads';
import { isRunning } from '@chalkline/domain/imports/imports';
import pLimit from 'p-limit';
import type { Core } from '../../context';
import { yieldBetweenWrites } from '../../db/batches';
import type { Db } from '../../db/db';
import { mergeSearchIndexes } from '../../db/mergeSearchIndexes';
import { createWorkerPool } from '../../jobs/workerPool';
import { minutes } from '../../time';
import { serveWorker } from './mainThread';
import { createFailure, findImport, isLargeImport, type ImportResult, type StoredImport } from './records';
import type * as worker from './worker';

type TaskName = 'processImport' | 'exportRefusedRows';

const taskTimeoutMs = minutes(5);

// One thread, started on demand, bounds the memory that reading files can take.
const createPool = () =>
  createWorkerPool('modules/imports/worker.ts', {
    idleTimeout: minutes(2),
    resourceLimits: { maxOldGenerationSizeMb: 256 },
  });
let pool = createPool();
// Tasks wait here and not in the pool, so that waiting does not count toward their timeout.
const enqueueTask = pLimit(1);

const activeRuns = new Map<string, { db: Db; progressPercent: number; completion: Promise<void> }>();

export const getProgressPercent = (id: string) => activeRuns.get(id)?.progressPercent ?? 0;

async function runInWorker(core: Core, name: TaskName, stored: StoredImport): Promise<unknown> {
  const { port1: mainPort, port2: port } = new MessageChannel();
  const stopServing = serveWorker(core.db, mainPort, (percent) => {
    const run = activeRuns.get(stored.id);
    if (run) run.progressPercent = percent;
  });
  try {
    const task: worker.WorkerTask = {
      stored,
      dataDirectory: core.settings.DATA_DIR,
      now: core.clock.now(),
      port,
    };
    return await pool.run(
      { name, task },
      { transferList: [port], signal: AbortSignal.timeout(taskTimeoutMs) },
    );
  } finally {
    stopServing();
  }
}

export const exportRefusedRows = (core: Core, stored: StoredImport) =>
  enqueueTask(() => runInWorker(core, 'exportRefusedRows', stored)) as ReturnType<
    typeof worker.exportRefusedRows
  >;

const oversizeMessage =
  'The file is too large to read. Copy the rows and columns that you need into a new file.';
const diskFullMessage = 'The server’s disk is full, so nothing was imported.';
const messagesByErrorCode: Record<string, string> = {
  ERR_WORKER_OUT_OF_MEMORY: oversizeMessage,
  SQLITE_FULL: diskFullMessage,
  ENOSPC: diskFullMessage,
  ENOENT: 'The server no longer has this file. Upload it again.',
};

async function processInWorker(core: Core, stored: StoredImport): Promise<ImportResult> {
  const result = (await runInWorker(core, 'processImport', stored)) as ImportResult;
  // A thread keeps much of the memory that a large import took, until it ends.
  if (isLargeImport(result)) {
    const usedPool = pool;
    pool = createPool();
    await usedPool.destroy();
  }
  return result;
}

async function runImport(core: Core, id: string): Promise<void> {
  const stored = findImport(core, id);
  if (!stored || !isRunning(stored)) return;
  const result = await enqueueTask(() => processInWorker(core, stored)).catch(
    (err: { code?: string }): ImportResult => {
      core.log.error({ err, importId: id }, 'Import failed');
      return createFailure(
        messagesByErrorCode[err.code ?? ''] ?? 'Something went wrong on the server, so nothing was imported.',
        stored.report,
      );
    },
  );
  await core.db.externalWrite;
  // A successful commit has stored its result already, in its own transaction.
  if (findImport(core, id)?.status === stored.status) core.db.update('imports', id, result);
  if (result.status !== 'done' || !isLargeImport(result)) return;
  // The commit has left its index segments unmerged.
  await yieldBetweenWrites(core.db);
  await mergeSearchIndexes(core.db);
}

/** Checks or commits the import, as its status asks, once the current transaction is over. */
export function startImport(core: Core, id: string): void {
  if (activeRuns.has(id)) return;
  const completion = Promise.resolve()
    .then(() => runImport(core, id))
    .catch((err: unknown) => core.log.error({ err, importId: id }, 'Import result not stored'))
    .finally(() => activeRuns.delete(id));
  activeRuns.set(id, { db: core.db, progressPercent: 0, completion });
}

export const waitForImports = (core: Core) =>
  Promise.all(
    [...activeRuns.values()].filter(({ db }) => db === core.db).map(({ completion }) => completion),
  );
