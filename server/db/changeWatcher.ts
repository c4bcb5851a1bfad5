import type { Db } from './db';

/** Stands for every column of a table: rows were added or removed. */
export const everyColumn = '*';

/** The changed columns of each watched table, in lower case. A table without an entry is not watched. */
export type ChangeReport = Map<string, Set<string>>;

export type ChangeWatcher = ReturnType<typeof watchChanges>;

/** Changes whenever another connection commits. */
export const getDataVersion = (db: Db) => db.connection.pragma('data_version', { simple: true });

function listTriggers(db: Db, table: string) {
  const buildReportSql = (column: string) => `SELECT reportChange('${table}', '${column}')`;
  const comparisons = db
    .column('SELECT name FROM pragma_table_xinfo(?)', table)
    .map((column) => `${buildReportSql(column)} WHERE old."${column}" IS NOT new."${column}" COLLATE BINARY`);
  const bodiesByEvent = {
    INSERT: buildReportSql(everyColumn),
    DELETE: buildReportSql(everyColumn),
    UPDATE: comparisons.join(';'),
  };
  return Object.entries(bodiesByEvent).map(([event, body]) => ({
    name: `watch_${table}_${event}`,
    definition: `AFTER ${event} ON main.${table} BEGIN ${body}; END`,
  }));
}

/** Notes what `db` changes in `tables`, with temporary triggers, until `stop` is called. */
export function watchChanges(db: Db, tables: string[]) {
  const createReport = (columns: string[]): ChangeReport =>
    new Map(tables.map((table) => [table.toLowerCase(), new Set(columns)]));
  let report = createReport([]);
  let dataVersion = getDataVersion(db);

  db.connection.function('reportChange', (table: string, column: string) => {
    report.get(table.toLowerCase())?.add(column.toLowerCase());
  });
  const triggers = tables.flatMap((table) => listTriggers(db, table));
  for (const { name, definition } of triggers)
    db.connection.exec(`CREATE TEMP TRIGGER ${name} ${definition}`);

  return {
    /** The changes since the previous call. A commit by another connection counts as a change to everything. */
    takeReport(): ChangeReport {
      const previousVersion = dataVersion;
      dataVersion = getDataVersion(db);
      const takenReport = dataVersion === previousVersion ? report : createReport([everyColumn]);
      report = createReport([]);
      return takenReport;
    },
    stop(): void {
      for (const { name } of triggers) db.connection.exec(`DROP TRIGGER temp.${name}`);
    },
  };
}
