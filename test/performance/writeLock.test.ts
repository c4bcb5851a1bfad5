import { setTimeout as sleep } from 'node:timers/promises';
import type { Db } from '@chalkline/server/db/db';
import { expect, vi } from 'vitest';
import { examples } from '../security/examples';
import { buildRequest, getInput, sendRequest, test } from '../security/support/worldTest';

/**
 * Runs `work` as if imports committed back to back: the lock is free only until the code that waited
 * for it next waits on something else. Returns the writes that ran under the lock.
 */
async function listWritesUnderLock(db: Db, work: () => Promise<unknown>): Promise<string[]> {
  const writes: string[] = [];
  const prepare = db.prepared.bind(db);
  const spy = vi.spyOn(db, 'prepared').mockImplementation((sql) => {
    const prepared = prepare(sql);
    if (db.externalWrite && !prepared.statement.readonly) writes.push(sql);
    return prepared;
  });

  let isFinished = false;
  const completion = work().finally(() => (isFinished = true));
  while (!isFinished) {
    db.externalWrite = sleep(1).then(() => (db.externalWrite = undefined));
    await db.externalWrite;
    // A tick that a microtask queues runs once no microtask is left.
    await new Promise((resolve) => process.nextTick(resolve));
  }
  spy.mockRestore();
  await completion;
  return writes;
}

test.for(examples)("$route does not write during an import's commit", async (example, { world }) => {
  const { runAndRestore, runAndRollBack } = world.isolation;
  const runIsolated = example.route.includes(' /imports') ? runAndRestore : runAndRollBack;
  const request = buildRequest(example, getInput(world, example));
  let status;

  const writes = await runIsolated(() =>
    listWritesUnderLock(world.server.db, async () => {
      status = (await sendRequest(world, example.allowedActors[0], request)).statusCode;
    }),
  );

  expect({ status, writes }).toEqual({ status: 200, writes: [] });
});

test('a write that does not wait for the lock is detected', async ({ world }) => {
  const { db } = world.server;
  const sql = 'DELETE FROM attempts WHERE false';

  const writes = await listWritesUnderLock(db, () => sleep(0).then(() => db.run(sql)));

  expect(writes).toEqual([sql]);
});
