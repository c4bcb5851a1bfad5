import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Db } from './db/db';
import { migrate } from './db/migrate';

export const dataPaths = (dataDir: string) => ({
  database: path.join(dataDir, 'chalkline.db'),
  restoringDatabase: path.join(dataDir, 'chalkline.db.restoring'),
  uploads: path.join(dataDir, 'uploads'),
  imports: path.join(dataDir, 'imports'),
  signingKey: path.join(dataDir, 'signing.key'),
});

/** Opens the database in `dataDir`, creating and migrating as needed. */
export function openData(dataDir: string): Db {
  const paths = dataPaths(dataDir);
  if (existsSync(paths.restoringDatabase))
    throw new Error(`A restore into ${dataDir} has not finished. Empty the directory and restore again.`);
  mkdirSync(paths.uploads, { recursive: true, mode: 0o700 });
  const db = new Db(paths.database);
  migrate(db);
  return db;
}

export function signingKeyOf(dataDir: string): string {
  const file = dataPaths(dataDir).signingKey;
  if (!existsSync(file)) {
    // Renamed into place, so that a crash never leaves an empty key.
    writeFileSync(`${file}.new`, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
    renameSync(`${file}.new`, file);
  }
  return readFileSync(file, 'utf8');
}
