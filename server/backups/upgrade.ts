import { existsSync } from 'node:fs';
import path from 'node:path';
import { dataPaths, openData } from '../dataDir';
import { Db } from '../db/db';
import { getMigrationState } from '../db/migrate';
import type { Settings } from '../settings';
import { createRotatedBackup } from './rotation';

const keepCount = 3;

/** The first migration that opening would apply to a database that already has tables. */
function findNextMigration(databaseFile: string): string | undefined {
  if (!existsSync(databaseFile)) return undefined;
  const db = new Db(databaseFile);
  try {
    const { applied, pending } = getMigrationState(db);
    return applied.length > 0 ? pending[0] : undefined;
  } finally {
    db.close();
  }
}

/** Like `openData`, but takes a backup before any migration, and does not migrate if that fails. */
export async function openDataWithBackup({ DATA_DIR, BACKUP_DIR }: Settings): Promise<Db> {
  const nextMigration = findNextMigration(dataPaths(DATA_DIR).database);
  if (nextMigration) {
    await createRotatedBackup({
      dataDirectory: DATA_DIR,
      createdAt: new Date().toISOString(),
      seriesDirectory: path.join(BACKUP_DIR, 'upgrades'),
      name: `before-${path.parse(nextMigration).name}`,
      namePattern: /^before-\d{12}_/,
      keepCount,
    }).catch((error: Error) => {
      throw new Error(`The database was not upgraded, because its backup failed. ${error.message}`);
    });
  }
  return openData(DATA_DIR);
}
