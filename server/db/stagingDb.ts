import { getDataVersion, type ChangeReport } from './changeWatcher';
import { Db } from './db';
import { RecordedReads } from './recordedReads';
import { WriteQueue } from './writeQueue';

/** The changes since the reads were last current, up to the moment that the connection saw `dataVersion`. */
export interface KnownChanges {
  report: ChangeReport;
  dataVersion: unknown;
}

/**
 * A connection that prepares one large transaction without the write lock. Until `commitIfCurrent`, writes
 * are only queued, so no read sees them, and each read is recorded so that the commit can repeat it.
 */
export class StagingDb extends Db {
  readonly reads: RecordedReads;
  private readonly writes: WriteQueue;
  private isStaging = true;

  constructor(file: string) {
    super(file);
    // Writes wait in a temporary file, which SQLite deletes, instead of in memory.
    this.connection.pragma('temp_store = FILE');
    this.connection.pragma('temp.cache_size = -1000');
    this.reads = new RecordedReads(
      super.column(`SELECT lower(name) FROM sqlite_schema WHERE type IN ('table', 'view')`),
    );
    this.writes = new WriteQueue(this.connection, (sql, ...params) => super.run(sql, ...params));
  }

  private recordRead<Result>(sql: string, read: () => Result): Result {
    return this.isStaging ? this.reads.record(sql, read) : read();
  }

  override all<Row>(sql: string, ...params: unknown[]): Row[] {
    return this.recordRead(sql, () => super.all<Row>(sql, ...params));
  }

  override get<Row>(sql: string, ...params: unknown[]): Row | undefined {
    return this.recordRead(sql, () => super.get<Row>(sql, ...params));
  }

  override column<Value = string>(sql: string, ...params: unknown[]): Value[] {
    return this.recordRead(sql, () => super.column<Value>(sql, ...params));
  }

  override value<Value = string>(sql: string, ...params: unknown[]): Value | undefined {
    return this.recordRead(sql, () => super.value<Value>(sql, ...params));
  }

  override has(sql: string, ...params: unknown[]): boolean {
    return this.recordRead(sql, () => super.has(sql, ...params));
  }

  /** While staging, queues the statement after all earlier writes, and returns 0. */
  override run(sql: string, ...params: unknown[]): number {
    if (!this.isStaging) return super.run(sql, ...params);
    this.writes.addStatement(sql, params);
    return 0;
  }

  override insert(table: string, row: object): void {
    if (this.isStaging) this.writes.addInsert(table, row);
    else super.insert(table, row);
  }

  override update(table: string, id: string, changes: object): void {
    if (this.isStaging) this.writes.addUpdate(table, id, changes);
    else super.update(table, id, changes);
  }

  /** For a loop that alternates kinds of write. Its `run` calls apply first, then its updates, then its inserts. */
  groupWrites(work: () => void): void {
    this.writes.group(work);
  }

  /**
   * In one transaction, runs the queued writes and then `finish`, which reads and writes directly.
   * Returns false, and stores nothing, if any recorded read now has another result. Call once, and
   * checkpoint afterwards: an automatic checkpoint would delay the return, and so whoever waits for it.
   */
  commitIfCurrent(finish?: () => void, knownChanges?: KnownChanges): boolean {
    this.connection.pragma('wal_autocheckpoint = 0');
    this.isStaging = false;
    return this.transaction(() => {
      const isComplete = knownChanges && knownChanges.dataVersion === getDataVersion(this);
      if (!this.reads.areCurrent(isComplete ? knownChanges.report : new Map())) return false;
      // Rows are copied a table at a time, so a row may precede the row that it refers to.
      this.connection.pragma('defer_foreign_keys = ON');
      this.writes.apply();
      finish?.();
      return true;
    });
  }
}
