import type { MessagePort } from 'node:worker_threads';
import type { Core, Member } from '../../context';
import { dataPaths } from '../../dataDir';
import { Db } from '../../db/db';
import { StagingDb, type KnownChanges } from '../../db/stagingDb';
import { forbidden, Refusal } from '../../http/errors';
import { institutionById } from '../institutions/records';
import { userById } from '../users/records';
import type { FinishWrites, Plan } from './kinds/importer';
import {
  createProgressReporter,
  pauseOtherWrites,
  resumeOtherWrites,
  takeChangeReport,
  takeKnownChanges,
  type ProgressReporter,
} from './mainThread';
import { parseUpload } from './parsing';
import { publishPreviewRows, writePreviewRows } from './previewStore';
import {
  createFailure,
  getImportPaths,
  isLargeImport,
  type ImportResult,
  type StoredImport,
} from './records';
import { summarizePlan } from './results';
import { writeRefusedRows } from './workbooks';

export interface WorkerTask {
  stored: StoredImport;
  dataDirectory: string;
  now: number;
  port: MessagePort;
}

/** The shares of the progress bar. */
const progressShares = { parsingInCheck: 0.8, parsingInCommit: 0.45, staging: 0.4 };

/** After this many stale plans, the next is made with other writes paused, so that a commit always ends. */
const maxStalePlanCount = 2;
/** After this many repeats of a plan's reads that other changes overtook, the next is made with writes paused. */
const maxUnlockedCheckCount = 5;

/** A commit changes index pages at random, and has the memory that its plan has released. */
const cacheKilobytes = { planning: 2000, committing: 16_000 };

async function withContext<Connection extends Db, Result>(
  { stored, dataDirectory, now }: WorkerTask,
  DbClass: new (file: string) => Connection,
  work: (ctx: Member & { db: Connection }) => Promise<Result>,
) {
  const db = new DbClass(dataPaths(dataDirectory).database);
  try {
    db.connection.pragma(`cache_size = -${cacheKilobytes.planning}`);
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

/** V8 would keep a large import's garbage while the next phase allocates. `server/start.sh` exposes `gc`. */
function collectGarbageAfter(result: ImportResult): void {
  if (isLargeImport(result)) globalThis.gc?.();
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

/** Plans again, because records may have changed since the preview. The plan is garbage once it returns. */
async function stageImport(
  ctx: Member & { db: StagingDb },
  { stored, port }: WorkerTask,
  reportProgress: ProgressReporter,
  pausesWritesToPlan: boolean,
): Promise<{ result: ImportResult; finishWrites?: FinishWrites }> {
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
  if (!plan) return { result };
  const doneResult = { ...result, status: 'done' as const };
  collectGarbageAfter(result);
  const finishWrites = plan.stageWrites(db, (fraction) =>
    reportProgress(parsingInCommit + staging * fraction),
  );
  db.update('imports', stored.id, doneResult);
  db.connection.exec('COMMIT');
  return { result: doneResult, finishWrites };
}

/**
 * Pauses other writes at a moment when they have changed nothing that the plan read, so that the commit
 * need not repeat its large reads. Undefined, with writes resumed, if the plan is stale.
 */
async function pauseWhenCurrent(db: StagingDb, port: MessagePort): Promise<KnownChanges | undefined> {
  for (let checkCount = 0; ; checkCount++) {
    await pauseOtherWrites(port);
    const changes = await takeKnownChanges(db, port);
    if (checkCount >= maxUnlockedCheckCount || !db.reads.areAffectedBy(changes.report)) return changes;
    resumeOtherWrites(port);
    if (!db.reads.areCurrent(changes.report)) return undefined;
  }
}

/**
 * SQLite flushes the database only in a checkpoint that no commit overlaps. Writes pause for a large flush,
 * because a commit would wait behind it on the main thread, and so hold reads too.
 */
async function checkpointCommit(db: Db, port: MessagePort, result: ImportResult): Promise<void> {
  db.connection.pragma('wal_checkpoint(PASSIVE)');
  if (!isLargeImport(result)) return;
  await pauseOtherWrites(port);
  db.connection.pragma('wal_checkpoint(PASSIVE)');
  resumeOtherWrites(port);
}

/** Undefined if the plan went stale. */
async function tryCommit(
  ctx: Member & { db: StagingDb },
  task: WorkerTask,
  reportProgress: ProgressReporter,
  pausesWritesToPlan: boolean,
): Promise<ImportResult | undefined> {
  const { db } = ctx;
  const { stored, port } = task;
  const { result, finishWrites } = await stageImport(ctx, task, reportProgress, pausesWritesToPlan);
  if (result.status !== 'done') return result;
  collectGarbageAfter(result);

  const changes = await (pausesWritesToPlan ? takeKnownChanges(db, port) : pauseWhenCurrent(db, port));
  if (!changes) return undefined;
  db.connection.pragma(`cache_size = -${cacheKilobytes.committing}`);
  const isCommitted = db.commitIfCurrent(finishWrites, changes);
  if (isCommitted) publishPreviewRows(getImportPaths(ctx, stored.id).preview);
  resumeOtherWrites(port);
  await checkpointCommit(db, port, result);
  return isCommitted ? result : undefined;
}

async function commitImport(task: WorkerTask, reportProgress: ProgressReporter): Promise<ImportResult> {
  for (let stalePlanCount = 0; ; stalePlanCount++) {
    // Starts the watch before the first read, and discards what preceded it.
    await takeChangeReport(task.port);
    const result = await withContext(task, StagingDb, (ctx) =>
      tryCommit(ctx, task, reportProgress, stalePlanCount >= maxStalePlanCount),
    );
    if (result) return result;
  }
}

export async function processImport(task: WorkerTask): Promise<ImportResult> {
  const reportProgress = createProgressReporter(task.port);
  try {
    return await (task.stored.status === 'importing'
      ? commitImport(task, reportProgress)
      : withContext(task, Db, (ctx) => checkImport(ctx, task, reportProgress)));
  } catch (error) {
    if (error instanceof Refusal) return createFailure(error.message);
    throw error;
  }
}

export const exportRefusedRows = (task: WorkerTask) =>
  withContext(task, Db, (ctx) => writeRefusedRows(ctx, task.stored));
