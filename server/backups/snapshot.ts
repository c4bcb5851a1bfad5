import { closeSync, fdatasyncSync, openSync } from 'node:fs';
import Database from 'better-sqlite3';

const flushIntervalBytes = 2 ** 20;

/** The progress callback of a backup cannot be async. */
const sleepSync = (durationMs: number) =>
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, durationMs);

const maxCheckpointCount = 20;

/**
 * SQLite flushes the database only in a checkpoint that no commit overlaps, and otherwise leaves that to the
 * next one, which would be the server's. So this repeats until the log has not grown between two of them.
 */
function checkpointFully(connection: Database.Database): void {
  let previousFrameCount: number | undefined;
  for (let count = 0; count < maxCheckpointCount; count++) {
    const [result] = connection.pragma('wal_checkpoint(PASSIVE)') as { log: number }[];
    if (result?.log === previousFrameCount) return;
    previousFrameCount = result?.log;
  }
}

/** Copies the database as it is at one instant, while another connection writes to it. */
export async function copyDatabase(sourceFile: string, destinationFile: string): Promise<void> {
  const source = new Database(sourceFile, { fileMustExist: true });
  try {
    // Outside a read transaction, every commit by the server would restart the copy.
    source.exec('BEGIN; SELECT count(*) FROM sqlite_schema');
    const pagesPerStep = flushIntervalBytes / Number(source.pragma('page_size', { simple: true }));
    const descriptor = openSync(destinationFile, 'wx', 0o600);
    // The server's commits wait behind a flush on the same disk, so each is small and leaves as much idle time.
    const flushStep = () => {
      const startMs = performance.now();
      fdatasyncSync(descriptor);
      sleepSync(performance.now() - startMs);
      return pagesPerStep;
    };
    await source.backup(destinationFile, { progress: flushStep }).finally(() => closeSync(descriptor));
    // The read transaction has held back checkpoints. Otherwise the server's next commit would catch up.
    source.exec('COMMIT');
    checkpointFully(source);
  } finally {
    source.close();
  }
}

export interface StoredUpload {
  id: string;
  size: number;
  holderId: string | null;
}

/** Makes a copy self-contained, checks its structure, and returns the uploads that it refers to. */
export function finalizeCopy(file: string): StoredUpload[] {
  const copy = new Database(file, { fileMustExist: true });
  try {
    copy.pragma('journal_mode = DELETE');
    const checkResult = copy.pragma('quick_check(1)', { simple: true });
    if (checkResult !== 'ok') throw new Error(`The database is damaged: ${String(checkResult)}`);
    return copy.prepare<[], StoredUpload>('SELECT id, size, holderId FROM files').all();
  } finally {
    copy.close();
  }
}
