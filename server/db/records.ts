import Database from 'better-sqlite3';
import { conflict } from '../http/errors';
import type { Db } from './db';

/** Saves an edit and raises the version; 409 when `changes.version` is not the current one. */
export function saveChanges<Changes extends object>(
  db: Db,
  table: string,
  current: { id: string; version: number },
  changes: Changes & { version?: number },
): void {
  if (changes.version !== undefined && changes.version !== current.version) {
    throw conflict(
      'Someone else changed this since you opened it. Open it again to see their change.',
      'stale',
    );
  }
  db.update(table, current.id, { ...changes, id: undefined, version: current.version + 1 });
}

/** Deletes a row; 409, saying `whyNot`, when another record refers to it. */
export function deleteUnused(db: Db, table: string, id: string, whyNot: string): void {
  try {
    db.run(`DELETE FROM ${table} WHERE id = ?`, id);
  } catch (error) {
    const inUse = error instanceof Database.SqliteError && error.code === 'SQLITE_CONSTRAINT_FOREIGNKEY';
    throw inUse ? conflict(whyNot, 'in_use') : error;
  }
}
