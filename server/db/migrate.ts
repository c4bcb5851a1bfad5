import { readdirSync, readFileSync } from 'node:fs';
import { serverDirectory } from '../serverDirectory';
import type { Db } from './db';

const migrationsDirectory = new URL('db/migrations/', serverDirectory);

/** Throws when the database has a migration that this release does not know. */
export function getMigrationState(db: Db): { applied: string[]; pending: string[] } {
  db.run('CREATE TABLE IF NOT EXISTS migrations (name TEXT PRIMARY KEY) STRICT');
  const known = readdirSync(migrationsDirectory)
    .filter((name) => name.endsWith('.sql'))
    .sort();
  const applied = db.column('SELECT name FROM migrations');
  const unknown = applied.find((name) => !known.includes(name));
  if (unknown) {
    throw new Error(
      `This database was written by a newer Chalkline (it has ${unknown}). Upgrade the server.`,
    );
  }
  return { applied, pending: known.filter((name) => !applied.includes(name)) };
}

export function migrate(db: Db): void {
  for (const name of getMigrationState(db).pending) {
    db.transaction(() => {
      db.connection.exec(readFileSync(new URL(name, migrationsDirectory), 'utf8'));
      db.insert('migrations', { name });
    });
  }
}
