import { hash } from 'node:crypto';
import { buildInsert, Db } from './db';

interface StagingTable {
  /** Copies the rows whose rowid is above the first parameter and at most the second. */
  copySql: string;
  rowCount: number;
  queuedRowCount: number;
}

const computeDigest = (result: unknown) => hash('sha1', JSON.stringify([result]), 'base64');

/**
 * A connection that prepares one large transaction without the write lock. Until `commitIfCurrent`, writes
 * are only queued, so no read sees them, and each read is recorded so that the commit can repeat it.
 */
export class StagingDb extends Db {
  private isStaging = true;
  private readonly recordedReads: { read: () => unknown; digest: string }[] = [];
  private readonly stagingTables = new Map<string, StagingTable>();
  private queuedWriteCount = 0;

  constructor(file: string) {
    super(file);
    // Writes wait in a temporary file, which SQLite deletes, instead of in memory.
    this.connection.pragma('temp_store = FILE');
    this.connection.pragma('temp.cache_size = -1000');
    this.connection.exec('CREATE TEMP TABLE queuedWrites (sql, params)');
  }

  private recordRead<Result>(read: () => Result): Result {
    const result = read();
    if (this.isStaging) this.recordedReads.push({ read, digest: computeDigest(result) });
    return result;
  }

  override all<Row>(sql: string, ...params: unknown[]): Row[] {
    return this.recordRead(() => super.all<Row>(sql, ...params));
  }

  override get<Row>(sql: string, ...params: unknown[]): Row | undefined {
    return this.recordRead(() => super.get<Row>(sql, ...params));
  }

  override column<Value = string>(sql: string, ...params: unknown[]): Value[] {
    return this.recordRead(() => super.column<Value>(sql, ...params));
  }

  override value<Value = string>(sql: string, ...params: unknown[]): Value | undefined {
    return this.recordRead(() => super.value<Value>(sql, ...params));
  }

  override has(sql: string, ...params: unknown[]): boolean {
    return this.recordRead(() => super.has(sql, ...params));
  }

  /** While staging, queues the statement after all earlier writes, and returns 0. */
  override run(sql: string, ...params: unknown[]): number {
    if (!this.isStaging) return super.run(sql, ...params);
    this.queueStagedRows();
    this.queueWrite(sql, params);
    return 0;
  }

  /** While staging, consecutive inserts become one statement for each table, in the order of first use. */
  override insert(table: string, row: object): void {
    if (!this.isStaging) return super.insert(table, row);
    const stagingTable = this.stagingTables.get(table) ?? this.createStagingTable(table);
    super.run(...buildInsert(`temp.staged_${table}`, row));
    stagingTable.rowCount++;
  }

  /** The staging table has the columns and defaults of `table`, and none of its constraints. */
  private createStagingTable(table: string): StagingTable {
    const columns = super.all<{ name: string; defaultSql: string | null }>(
      'SELECT name, dflt_value AS defaultSql FROM pragma_table_info(?)',
      table,
    );
    const definitions = columns.map(({ name, defaultSql }) => `"${name}" DEFAULT (${defaultSql ?? 'NULL'})`);
    this.connection.exec(`CREATE TEMP TABLE staged_${table} (${definitions.join()})`);
    const columnList = columns.map(({ name }) => `"${name}"`).join();
    const stagingTable = {
      copySql: `INSERT INTO ${table} (${columnList})
        SELECT * FROM temp.staged_${table} WHERE rowid > ? AND rowid <= ? ORDER BY rowid`,
      rowCount: 0,
      queuedRowCount: 0,
    };
    this.stagingTables.set(table, stagingTable);
    return stagingTable;
  }

  private queueWrite(sql: string, params: unknown[]): void {
    super.run('INSERT INTO temp.queuedWrites VALUES (?, ?)', sql, JSON.stringify(params));
    this.queuedWriteCount++;
  }

  private queueStagedRows(): void {
    for (const stagingTable of this.stagingTables.values()) {
      const { copySql, rowCount, queuedRowCount } = stagingTable;
      if (rowCount > queuedRowCount) this.queueWrite(copySql, [queuedRowCount, rowCount]);
      stagingTable.queuedRowCount = rowCount;
    }
  }

  /**
   * In one transaction, runs the queued writes and then `finish`, which reads and writes directly.
   * Returns false, and stores nothing, if any recorded read now has another result. Call once, and
   * checkpoint afterwards: an automatic checkpoint would delay the return, and so whoever waits for it.
   */
  commitIfCurrent(finish: () => void): boolean {
    this.connection.pragma('wal_autocheckpoint = 0');
    this.queueStagedRows();
    this.isStaging = false;
    return this.transaction(() => {
      if (this.recordedReads.some(({ read, digest }) => computeDigest(read()) !== digest)) return false;
      // Rows are copied a table at a time, so a row may precede the row that it refers to.
      this.connection.pragma('defer_foreign_keys = ON');
      for (let rowid = 1; rowid <= this.queuedWriteCount; rowid++) {
        const write = this.get<{ sql: string; params: unknown[] }>(
          'SELECT sql, params AS "params:json" FROM temp.queuedWrites WHERE rowid = ?',
          rowid,
        );
        if (write) this.run(write.sql, ...write.params);
      }
      finish();
      return true;
    });
  }
}
