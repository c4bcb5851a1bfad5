import { once } from 'node:events';
import type { MessagePort } from 'node:worker_threads';
import type { Core, Member } from '../../context';
import { dataPaths } from '../../dataDir';
import { Db } from '../../db/db';
import { StagingDb } from '../../db/stagingDb';
import { forbidden, Refusal } from '../../http/errors';
import { institutionById } from '../institutions/records';
import { userById } from '../users/records';
import type { Plan } from './kinds/importer';
import { parseUpload } from './parsing';
import { publishPreviewRows, writePreviewRows } from './previewStore';
import { createFailure, getImportPaths, type ImportResult, type StoredImport } from './records';
import { summarizePlan } from './results';
import { writeRefusedRows } from './workbooks';

export interface WorkerTask {
  stored: StoredImport;
  dataDirectory: string;
  now: number;
  port: MessagePort;
}

/** A number is the progress in percent. The main thread replies to `lock` once it has paused its writes. */
export type WorkerMessage = number | 'lock' | 'unlock';

/** The shares of the progress bar. */
const progressShares = { parsingInCheck: 0.8, parsingInCommit: 0.45, staging: 0.4 };

/** After this many stale plans, the next is made with other writes paused, so that a commit always ends. */
const maxStalePlanCount = 2;
const largeImportRowCount = 5000;

async function withContext<Connection extends Db, Result>(
  { stored, dataDirectory, now }: WorkerTask,
  DbClass: new (file: string) => Connection,
  work: (ctx: Member & { db: Connection }) => Promise<Result>,
) {
  const db = new DbClass(dataPaths(dataDirectory).database);
  try {
    // The allocator keeps what the cache took, and a larger one does not shorten a commit.
    db.connection.pragma('cache_size = -8000');
    // An import sends nothing and signs nobody in, so its context has no senders, tokens or session.
    const core = { db: db as Db, clock: { now: () => now }, settings: { DATA_DIR: dataDirectory } } as Core;
    const { id, name, role, duties, active } = userById(core, stored.actorId);
    if (!active) throw forbidden();
    const member: Omit<Member, 'session'> = {
      ...core,
      user: { id, name, role, duties },
      institution: institutionById(core, stored.institutionId),
    };
    return await work({ ...(member as Member), db });
  } finally {
    db.close();
  }
}

/** Takes a fraction from 0 to 1, and never moves the progress bar back. */
function createProgressReporter(port: MessagePort) {
  let lastPercent = 0;
  return (fraction: number): void => {
    const percent = Math.floor(100 * fraction);
    if (percent <= lastPercent) return;
    port.postMessage(percent satisfies WorkerMessage);
    lastPercent = percent;
  };
}

type ProgressReporter = ReturnType<typeof createProgressReporter>;

async function pauseOtherWrites(port: MessagePort): Promise<void> {
  port.postMessage('lock' satisfies WorkerMessage);
  await once(port, 'message');
}

/** V8 would keep a large import's garbage while the next phase allocates. `server/start.sh` exposes `gc`. */
function collectGarbageAfter({ created, updated, unchanged, refused }: ImportResult): void {
  if (created + updated + unchanged + refused >= largeImportRowCount) globalThis.gc?.();
}

/** Plans the import and writes its preview rows. The parsed rows are garbage once it returns. */
async function planImport(
  ctx: Member,
  stored: StoredImport,
  reportProgress: ProgressReporter,
  beforePlanning?: () => Promise<void>,
): Promise<{ result: ImportResult; plan?: Plan }> {
  const { importer, rows, report, problem } = await parseUpload(ctx, stored, reportProgress);
  if (problem) return { result: createFailure(problem.message, report, problem.row) };
  await beforePlanning?.();
  const plan = ctx.db.readSnapshot(() => importer.createPlan(rows));
  writePreviewRows(getImportPaths(ctx, stored.id).preview, rows);
  return { result: { ...summarizePlan(rows, plan, report), status: 'ready' }, plan };
}

async function checkImport(ctx: Member, { stored }: WorkerTask, reportProgress: ProgressReporter) {
  const { result, plan } = await planImport(ctx, stored, (fraction) =>
    reportProgress(progressShares.parsingInCheck * fraction),
  );
  if (plan) publishPreviewRows(getImportPaths(ctx, stored.id).preview);
  return result;
}

/** Plans again, because records may have changed since the preview. Undefined if the new plan went stale. */
async function tryCommit(
  ctx: Member & { db: StagingDb },
  { stored, port }: WorkerTask,
  reportProgress: ProgressReporter,
  pausesWritesToPlan: boolean,
): Promise<ImportResult | undefined> {
  const { db } = ctx;
  const { parsingInCommit, staging } = progressShares;
  const { result, plan } = await planImport(
    ctx,
    stored,
    (fraction) => reportProgress(parsingInCommit * fraction),
    async () => {
      if (pausesWritesToPlan) await pauseOtherWrites(port);
      // Planning and staging read one snapshot, so that staging cannot refuse what the plan allowed.
      db.connection.exec('BEGIN DEFERRED');
    },
  );
  if (!plan) return result;
  const doneResult = { ...result, status: 'done' as const };
  collectGarbageAfter(result);
  plan.stageWrites?.((fraction) => reportProgress(parsingInCommit + staging * fraction));
  db.update('imports', stored.id, doneResult);
  db.connection.exec('COMMIT');
  collectGarbageAfter(result);

  if (!pausesWritesToPlan) await pauseOtherWrites(port);
  const isCommitted = db.commitIfCurrent(() => plan.finishWrites?.());
  if (isCommitted) publishPreviewRows(getImportPaths(ctx, stored.id).preview);
  port.postMessage('unlock' satisfies WorkerMessage);
  db.connection.pragma('wal_checkpoint(PASSIVE)');
  return isCommitted ? doneResult : undefined;
}

async function commitImport(task: WorkerTask, reportProgress: ProgressReporter): Promise<ImportResult> {
  for (let stalePlanCount = 0; ; stalePlanCount++) {
    const result = await withContext(task, StagingDb, (ctx) =>
      tryCommit(ctx, task, reportProgress, stalePlanCount >= maxStalePlanCount),
    );
    if (result) return result;
  }
}

export async function processImport(task: WorkerTask): Promise<ImportResult> {
  const reportProgress = createProgressReporter(task.port);
  try {
    const result = await (task.stored.status === 'importing'
      ? commitImport(task, reportProgress)
      : withContext(task, Db, (ctx) => checkImport(ctx, task, reportProgress)));
    collectGarbageAfter(result);
    return result;
  } catch (error) {
    if (error instanceof Refusal) return createFailure(error.message);
    throw error;
  }
}

export const exportRefusedRows = (task: WorkerTask) =>
  withContext(task, Db, (ctx) => writeRefusedRows(ctx, task.stored));
