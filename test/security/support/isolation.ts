import { cpSync } from 'node:fs';
import path from 'node:path';
import { dataPaths } from '@chalkline/server/dataDir';
import { Db } from '@chalkline/server/db/db';
import { waitForImports } from '@chalkline/server/modules/imports/runner';
import type { TestServer } from '../../support/testServer';

/** Takes the server's present data as the baseline that every request starts from. */
export async function createIsolation({ db, core, outbox, settings }: TestServer) {
  await waitForImports(core);
  await outbox.flush();
  await outbox.stop();

  const tables = db.column(
    `SELECT name FROM pragma_table_list WHERE schema = 'main' AND type IN ('table', 'shadow')`,
  );
  const dumpTable = (table: string) => JSON.stringify(db.all(`SELECT * FROM "${table}"`));
  const baseline = new Map(tables.map((table) => [table, dumpTable(table)]));
  const countWrites = () => db.number('SELECT total_changes()');

  const livePaths = dataPaths(settings.DATA_DIR);
  const snapshotPaths = dataPaths(path.join(settings.DATA_DIR, 'snapshot'));
  cpSync(livePaths.imports, snapshotPaths.imports, { recursive: true });
  await db.connection.backup(snapshotPaths.database);

  return {
    /** Returns a function that lists the tables that have come to differ from the baseline. */
    watchTables() {
      const writeCount = countWrites();
      // The count includes writes that were rolled back, so a rise calls for a comparison.
      return () =>
        countWrites() === writeCount
          ? []
          : tables.filter((table) => dumpTable(table) !== baseline.get(table));
    },

    /** The server's own transactions nest in this one as savepoints. */
    async runAndRollBack<Result>(work: () => Promise<Result>) {
      db.run('BEGIN');
      try {
        return await work();
      } finally {
        db.run('ROLLBACK');
      }
    },

    /** Slower. For imports, whose worker has its own connection and files. */
    async runAndRestore<Result>(work: () => Promise<Result>) {
      const writeCount = countWrites();
      try {
        return await work();
      } finally {
        if (countWrites() > writeCount) {
          await waitForImports(core);
          const snapshot = new Db(snapshotPaths.database);
          await snapshot.connection.backup(livePaths.database);
          snapshot.close();
          cpSync(snapshotPaths.imports, livePaths.imports, { recursive: true });
        }
      }
    },
  };
}
