import type Database from 'better-sqlite3';
import { buildInsert } from './db';

/** A temporary table of rows that one statement applies. */
interface StagingTable {
  name: string;
  /** Applies the rows whose rowid is above the first parameter and at most the second. */
  applySql: string;
  rowCount: number;
  queuedRowCount: number;
}

type RunSql = (sql: string, ...params: unknown[]) => unknown;

/** Statements are stored in pages of about this many characters, because a row for each is slow to read back. */
const pageLength = 32_000;

const quoteName = (name: string) => `"${name}"`;
const stagedRangeSql = 'staged.rowid > ? AND staged.rowid <= ?';

/**
 * Writes that wait in temporary tables. Consecutive inserts become one statement for each table, and
 * consecutive updates one for each table and set of columns, in the order of first use.
 */
export class WriteQueue {
  private readonly insertTables = new Map<string, StagingTable>();
  private readonly updateTables = new Map<string, StagingTable>();
  private readonly updatedIds = new Set<string>();
  private readonly sqlIndexes = new Map<string, number>();
  /** Each entry is the JSON of an array: the index of the SQL, then its parameters. */
  private openPage = { entries: [] as string[], length: 0 };
  private pageCount = 0;
  private isGrouping = false;

  constructor(
    private readonly connection: Database.Database,
    private readonly runSql: RunSql,
  ) {
    connection.exec('CREATE TEMP TABLE statementPages (entries)');
  }

  addStatement(sql: string, params: unknown[]): void {
    if (!this.isGrouping) this.queueStagedRows();
    this.queueStatement(sql, params);
  }

  addInsert(table: string, row: object): void {
    if (!this.isGrouping) this.queueUpdates();
    this.stageRow(this.insertTables.get(table) ?? this.createInsertTable(table), row);
  }

  addUpdate(table: string, id: string, changes: object): void {
    const columns = Object.entries(changes).flatMap(([name, value]) => (value === undefined ? [] : name));
    if (columns.length === 0) return;
    if (!this.isGrouping) this.queueRowsOf(this.insertTables);
    // One statement changes a row only once.
    if (this.updatedIds.has(id)) this.queueUpdates();
    this.updatedIds.add(id);
    const key = [table, ...columns].join();
    const stagingTable = this.updateTables.get(key) ?? this.createUpdateTable(key, table, columns);
    this.stageRow(stagingTable, { ...changes, targetId: id });
  }

  /** Queues the writes of `work` by kind, however they alternate: other statements, then updates, then inserts. */
  group(work: () => void): void {
    this.queueStagedRows();
    this.isGrouping = true;
    work();
    this.isGrouping = false;
    this.queueStagedRows();
  }

  /** Runs every write, in order. */
  apply(): void {
    this.queueStagedRows();
    this.storePage();
    const sqlTexts = [...this.sqlIndexes.keys()];
    const selectPage = this.connection
      .prepare('SELECT entries FROM temp.statementPages WHERE rowid = ?')
      .pluck();
    for (let rowid = 1; rowid <= this.pageCount; rowid++) {
      const entries = JSON.parse(selectPage.get(rowid) as string) as [number, ...unknown[]][];
      for (const [sqlIndex, ...params] of entries) this.runSql(sqlTexts[sqlIndex] ?? '', ...params);
    }
  }

  /** The staging table has the columns and defaults of `table`, and none of its constraints. */
  private createInsertTable(table: string): StagingTable {
    const columns = this.connection.pragma(`table_info(${table})`) as {
      name: string;
      dflt_value: string | null;
    }[];
    const stagingTable = this.createStagingTable(
      `staged_${table}`,
      columns.map((column) => `${quoteName(column.name)} DEFAULT (${column.dflt_value ?? 'NULL'})`),
      (source) => `INSERT INTO ${table} (${columns.map(({ name }) => quoteName(name)).join()})
        SELECT * FROM ${source} WHERE ${stagedRangeSql} ORDER BY staged.rowid`,
    );
    this.insertTables.set(table, stagingTable);
    return stagingTable;
  }

  private createUpdateTable(key: string, table: string, columns: string[]): StagingTable {
    const names = columns.map(quoteName);
    const stagingTable = this.createStagingTable(
      `staged_${table}_${this.updateTables.size}`,
      ['targetId', ...names],
      (source) => `UPDATE ${table} SET ${names.map((name) => `${name} = staged.${name}`).join()}
        FROM ${source} WHERE ${stagedRangeSql} AND ${table}.id = +staged.targetId`,
    );
    this.updateTables.set(key, stagingTable);
    return stagingTable;
  }

  private createStagingTable(
    name: string,
    columnDefinitions: string[],
    buildApplySql: (source: string) => string,
  ): StagingTable {
    this.connection.exec(`CREATE TEMP TABLE ${name} (${columnDefinitions.join()})`);
    return { name, applySql: buildApplySql(`temp.${name} staged`), rowCount: 0, queuedRowCount: 0 };
  }

  private stageRow(stagingTable: StagingTable, row: object): void {
    this.runSql(...buildInsert(`temp.${stagingTable.name}`, row));
    stagingTable.rowCount++;
  }

  private queueStatement(sql: string, params: unknown[]): void {
    if (!this.sqlIndexes.has(sql)) this.sqlIndexes.set(sql, this.sqlIndexes.size);
    const entry = JSON.stringify([this.sqlIndexes.get(sql), ...params]);
    this.openPage.entries.push(entry);
    this.openPage.length += entry.length;
    if (this.openPage.length >= pageLength) this.storePage();
  }

  private storePage(): void {
    this.runSql('INSERT INTO temp.statementPages VALUES (?)', `[${this.openPage.entries.join()}]`);
    this.openPage = { entries: [], length: 0 };
    this.pageCount++;
  }

  private queueRowsOf(stagingTables: Map<string, StagingTable>): void {
    for (const stagingTable of stagingTables.values()) {
      const { applySql, rowCount, queuedRowCount } = stagingTable;
      if (rowCount > queuedRowCount) this.queueStatement(applySql, [queuedRowCount, rowCount]);
      stagingTable.queuedRowCount = rowCount;
    }
  }

  private queueUpdates(): void {
    if (this.updatedIds.size === 0) return;
    this.queueRowsOf(this.updateTables);
    this.updatedIds.clear();
  }

  private queueStagedRows(): void {
    this.queueUpdates();
    this.queueRowsOf(this.insertTables);
  }
}
