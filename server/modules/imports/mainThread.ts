// The messages between an import's worker and the main thread, whose connection makes all other writes.
import { once } from 'node:events';
import type { MessagePort } from 'node:worker_threads';
import { getDataVersion, watchChanges, type ChangeReport, type ChangeWatcher } from '../../db/changeWatcher';
import type { Db } from '../../db/db';
import type { KnownChanges, StagingDb } from '../../db/stagingDb';

/** A number is the progress in percent. `lock` and `reportChanges` have a reply. */
type WorkerMessage = number | 'lock' | 'unlock' | 'reportChanges';

/** Plans read these in bulk. A read of any other table is always repeated under the write lock. */
const watchedTables = [
  'users',
  'students',
  'guardians',
  'salaryStructures',
  'salaryLines',
  'books',
  'bookCopies',
  'invoices',
];

const reducedCacheKilobytes = 8000;

/** Serves a worker's messages on the main thread, until the returned function is called. */
export function serveWorker(db: Db, port: MessagePort, onProgress: (percent: number) => void): () => void {
  let resumeWrites: (() => void) | undefined;
  let watcher: ChangeWatcher | undefined;
  const checkpointPageCount = Number(db.connection.pragma('wal_autocheckpoint', { simple: true }));
  // The worker needs the memory, and its commit would empty this cache anyway.
  const cacheSize = Number(db.connection.pragma('cache_size', { simple: true }));
  db.connection.pragma(`cache_size = -${reducedCacheKilobytes}`);
  port.on('message', (message: WorkerMessage) => {
    if (message === 'lock') {
      // The worker checkpoints its own commit, which would block this thread for too long.
      db.connection.pragma('wal_autocheckpoint = 0');
      db.externalWrite = new Promise<void>((resolve) => (resumeWrites = resolve)).then(() => {
        db.externalWrite = undefined;
      });
      port.postMessage('paused');
    } else if (message === 'unlock') resumeWrites?.();
    else if (message === 'reportChanges') {
      watcher ??= watchChanges(db, watchedTables);
      port.postMessage(watcher.takeReport());
    } else onProgress(message);
  });
  return () => {
    port.removeAllListeners('message').close();
    resumeWrites?.();
    watcher?.stop();
    db.connection.pragma(`cache_size = ${cacheSize}`);
    db.connection.pragma(`wal_autocheckpoint = ${checkpointPageCount}`);
  };
}

const sendMessage = (port: MessagePort, message: WorkerMessage) => port.postMessage(message);

async function sendRequest(port: MessagePort, message: WorkerMessage): Promise<unknown> {
  sendMessage(port, message);
  const [reply] = (await once(port, 'message')) as [unknown];
  return reply;
}

export const pauseOtherWrites = (port: MessagePort) => sendRequest(port, 'lock');
export const resumeOtherWrites = (port: MessagePort) => sendMessage(port, 'unlock');

/** The changes since the previous call. The first call starts the watch. */
export const takeChangeReport = (port: MessagePort) =>
  sendRequest(port, 'reportChanges') as Promise<ChangeReport>;

/** The version is read first, so a commit that the report misses always changes it. */
export async function takeKnownChanges(db: StagingDb, port: MessagePort): Promise<KnownChanges> {
  const dataVersion = getDataVersion(db);
  return { dataVersion, report: await takeChangeReport(port) };
}

/** Takes a fraction from 0 to 1, and never moves the progress bar back. */
export function createProgressReporter(port: MessagePort) {
  let lastPercent = 0;
  return (fraction: number): void => {
    const percent = Math.floor(100 * fraction);
    if (percent <= lastPercent) return;
    sendMessage(port, percent);
    lastPercent = percent;
  };
}

export type ProgressReporter = ReturnType<typeof createProgressReporter>;
