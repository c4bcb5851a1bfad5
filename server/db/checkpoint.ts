import type Database from 'better-sqlite3';

const maxRoundCount = 20;

/**
 * Copies the write-ahead log into the database and flushes that, while another connection may be writing.
 * SQLite flushes only when no commit arrived during the copy, and otherwise leaves it to the next checkpoint,
 * which would be the server's. So this repeats until the log has not grown between two rounds.
 */
export function checkpointFully(connection: Database.Database): void {
  let previousFrameCount: number | undefined;
  for (let round = 0; round < maxRoundCount; round++) {
    const [result] = connection.pragma('wal_checkpoint(PASSIVE)') as { log: number }[];
    if (result?.log === previousFrameCount) return;
    previousFrameCount = result?.log;
  }
}
