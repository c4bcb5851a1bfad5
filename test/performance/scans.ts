import type { Db } from '@chalkline/server/db/db';
import { vi } from 'vitest';

/** Tables and partial indexes that stay small however large the trust is. Every other one counts as large. */
const smallBtrees = [
  ...['trusts', 'institutions', 'feeTotals', 'lockedPayrollRunsByMonth'],
  // Their rows expire within an hour.
  ...['attempts', 'signInCodes'],
];

/**
 * The large tables and indexes that `sql` reads from end to end. It reads the plan's bytecode, because
 * EXPLAIN QUERY PLAN names aliases instead of tables and leaves out triggers and cascades.
 */
export function listLargeScans({ connection }: Db, sql: string, params: unknown[] = []): string[] {
  const findBtree = connection.prepare('SELECT name, tbl_name FROM sqlite_schema WHERE rootpage = ?');
  const btreesByCursor = new Map();
  const scans = new Set<string>();
  const instructions = connection.prepare(`EXPLAIN ${sql}`).all(...params);
  let skippedUntilIndex = 0;
  for (const [index, { addr: address, opcode, p1: cursor, p2 }] of instructions.entries()) {
    // A new parent row looks for its children only while a foreign key is violated, as it can be in a trigger.
    const isInTrigger = address !== index;
    if (opcode === 'FkIfZero' && !isInTrigger) skippedUntilIndex = p2;
    if (index < skippedUntilIndex) continue;
    if (opcode === 'Init') btreesByCursor.clear();
    if (/^(OpenRead|OpenWrite|ReopenIdx)$/.test(opcode)) btreesByCursor.set(cursor, findBtree.get(p2));
    const btree = /^(Rewind|Last|Count)$/.test(opcode) && btreesByCursor.get(cursor);
    if (!btree || smallBtrees.includes(btree.name) || smallBtrees.includes(btree.tbl_name)) continue;
    const hasEndBound = instructions
      .slice(index, index + 12)
      .some((next) => /^Idx[GL][ET]$/.test(next.opcode) && next.p1 === cursor);
    if (!hasEndBound) scans.add(btree.tbl_name);
  }
  return [...scans];
}

/** Runs `work`, and describes each statement of it that scans a large table. */
export async function findLargeScans(db: Db, work: () => Promise<unknown>): Promise<string[]> {
  const spies = ['all', 'get', 'column', 'value', 'has', 'run'].map((method) => vi.spyOn(db, method));
  try {
    await work();
    const paramsBySql = new Map(
      spies.flatMap(({ mock }) => mock.calls.map(([sql, ...params]) => [sql, params])),
    );
    return [...paramsBySql].flatMap(([sql, params]) =>
      listLargeScans(db, sql, params).map((table) => `Scans ${table}: ${sql}`),
    );
  } finally {
    for (const spy of spies) spy.mockRestore();
  }
}
