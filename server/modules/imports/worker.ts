import { once } from 'node:events';
import type { MessagePort } from 'node:worker_threads';
import type { Core, Member } from '../../context';
import { dataPaths } from '../../dataDir';
import { Db } from '../../db/db';
import { forbidden, Refusal } from '../../http/errors';
import { institutionById } from '../institutions/records';
import { userById } from '../users/records';
import { parseUpload } from './parsing';
import { writePreviewRows } from './previewStore';
import { createFailure, getImportPaths, type ImportResult, type StoredImport } from './records';
import { summarizePlan, toPreviewRow } from './results';
import { writeRefusedRows } from './workbooks';

export interface WorkerTask {
  stored: StoredImport;
  dataDirectory: string;
  now: number;
  port: MessagePort;
}

/** A number is the progress in percent. The main thread replies to `lock` once it has paused its writes. */
export type WorkerMessage = number | 'lock' | 'unlock';

/** The share of the progress bar that parsing takes. */
const parsingShare = { checking: 0.8, importing: 0.3 };

async function withContext<Result>(
  { stored, dataDirectory, now }: WorkerTask,
  work: (ctx: Member) => Promise<Result>,
) {
  const db = new Db(dataPaths(dataDirectory).database);
  try {
    // Otherwise a large commit writes its pages to disk repeatedly.
    db.connection.pragma('cache_size = -48000');
    // An import sends nothing and signs nobody in, so its context has no senders, tokens or session.
    const core = { db, clock: { now: () => now }, settings: { DATA_DIR: dataDirectory } } as Core;
    const { id, name, role, duties, active } = userById(core, stored.actorId);
    if (!active) throw forbidden();
    const member: Omit<Member, 'session'> = {
      ...core,
      user: { id, name, role, duties },
      institution: institutionById(core, stored.institutionId),
    };
    return await work(member as Member);
  } finally {
    db.close();
  }
}

async function checkOrCommit(ctx: Member, { stored, port }: WorkerTask): Promise<ImportResult> {
  const sendMessage = (message: WorkerMessage) => port.postMessage(message);
  let lastPercent = 0;
  function reportProgress(fraction: number): void {
    const percent = Math.floor(100 * fraction);
    if (percent > lastPercent) sendMessage(percent);
    lastPercent = percent;
  }

  const isCommit = stored.status === 'importing';
  const share = isCommit ? parsingShare.importing : parsingShare.checking;
  const { importer, rows, report, problem } = await parseUpload(ctx, stored, (fraction) =>
    reportProgress(share * fraction),
  );
  if (problem) return createFailure(problem.message, report, problem.row);

  let result: ImportResult;
  if (isCommit) {
    sendMessage('lock');
    await once(port, 'message');
    // The plan is made again under the write lock, because records may have changed since the preview.
    result = ctx.db.transaction(() => {
      const plan = importer.createPlan(rows);
      plan.apply((fraction) => reportProgress(share + (1 - share) * fraction));
      const doneResult = { ...summarizePlan(rows, plan, report), status: 'done' as const };
      ctx.db.update('imports', stored.id, doneResult);
      return doneResult;
    });
    sendMessage('unlock');
  } else {
    result = { ...summarizePlan(rows, importer.createPlan(rows), report), status: 'ready' };
  }
  writePreviewRows(getImportPaths(ctx, stored.id).preview, rows.map(toPreviewRow));
  return result;
}

export async function processImport(task: WorkerTask): Promise<ImportResult> {
  try {
    return await withContext(task, (ctx) => checkOrCommit(ctx, task));
  } catch (error) {
    if (error instanceof Refusal) return createFailure(error.message);
    throw error;
  }
}

export const exportRefusedRows = (task: WorkerTask) =>
  withContext(task, (ctx) => writeRefusedRows(ctx, task.stored));
