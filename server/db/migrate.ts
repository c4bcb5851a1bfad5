import { readdirSync, readFileSync } from 'node:fs';
import type { Db } from './db';

const folder = new URL('./migrations/', import.meta.url);

export function migrate(db: Db): void {
  db.run('CREATE TABLE IF NOT EXISTS migrations (name TEXT PRIMARY KEY) STRICT');
  const known = readdirSync(folder)
    .filter((name) => name.endsWith('.sql'))
    .sort();
  const applied = db.column('SELECT name FROM migrations');
  const unknown = applied.find((name) => !known.includes(name));
  if (unknown) {
    throw new Error(
      `This database was written by a newer Chalkline (it has ${unknown}). Upgrade the server.`,
    );
  }
  for (const name of known.filter((each) => !applied.includes(each))) {
    db.transaction(() => {
      db.connection.exec(readFileSync(new URL(name, folder), 'utf8'));
      db.insert('migrations', { name });
    });
  }
}
