import type { Scoped } from '../../context';

/** The next of an institution's running numbers, from 1. Call inside the transaction that uses it. */
export const nextNumber = ({ db, institution }: Scoped, name: string) =>
  db.number(
    'INSERT INTO counters VALUES (?, ?, 1) ON CONFLICT DO UPDATE SET last = last + 1 RETURNING last',
    institution.id,
    name,
  );

/** The highest number given so far, or 0. */
export const getLastNumber = ({ db, institution }: Scoped, name: string) =>
  db.number('SELECT last FROM counters WHERE institutionId = ? AND name = ?', institution.id, name);

/** Makes sure that a number given elsewhere is never given again. */
export function countPast({ db, institution }: Scoped, name: string, used: number): void {
  db.run(
    'INSERT INTO counters VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET last = max(last, excluded.last)',
    institution.id,
    name,
    used,
  );
}
