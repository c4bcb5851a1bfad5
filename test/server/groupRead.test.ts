import { listCourses } from '@chalkline/domain/courses';
import { yieldBetweenWrites } from '@chalkline/server/db/batches';
import { Db } from '@chalkline/server/db/db';
import { readInGroup } from '@chalkline/server/db/groupRead';
import { expect, onTestFinished, vi } from 'vitest';
import { test as apiTest } from '../support/apiTest';

const test = apiTest.extend<{ db: Db }>({
  async db({ server: { db } }, provide) {
    db.run(`CREATE TABLE notes AS SELECT 'old' AS text`);
    await provide(db);
  },
});

const readNote = (db: Db) => db.value('SELECT text FROM notes');

function changeNoteElsewhere(db: Db) {
  const writer = new Db(db.connection.name);
  onTestFinished(() => writer.close());
  writer.run(`UPDATE notes SET text = 'new'`);
}

test('each read resolves with its own result', async ({ db }) => {
  const reads = [1, 2, 3].map((value) => readInGroup(db, () => db.number('SELECT ?', value)));

  expect(await Promise.all(reads)).toEqual([1, 2, 3]);
});

test('a read that throws fails alone', async ({ db }) => {
  const reads = ['SELECT 1', 'SELECT missing', 'SELECT 3'].map((sql) => readInGroup(db, () => db.value(sql)));

  const results = await Promise.allSettled(reads);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});

test('a read whose error ends the snapshot fails alone', async ({ db }) => {
  const failedRead = readInGroup(db, () => {
    // SQLite may roll back by itself when it fails to read the disk or runs out of memory.
    db.run('ROLLBACK');
    throw new Error('disk I/O error');
  });

  const results = await Promise.allSettled([failedRead, readInGroup(db, () => readNote(db))]);

  expect(results).toMatchObject([{ reason: { message: 'disk I/O error' } }, { value: 'old' }]);
});

test('reads that wait while their connection closes are rejected', async ({ db }) => {
  const reader = new Db(db.connection.name);
  const reads = [1, 2].map(() => readInGroup(reader, () => readNote(reader)));
  reader.close();

  const results = await Promise.allSettled(reads);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
});

test('a read sees a commit that was made after its group began to queue', async ({ db }) => {
  const earlierRead = readInGroup(db, () => readNote(db));
  changeNoteElsewhere(db);

  const [, text] = await Promise.all([earlierRead, readInGroup(db, () => readNote(db))]);

  expect(text).toBe('new');
});

test('a read keeps one view of the data', async ({ db }) => {
  const [before, after] = await readInGroup(db, () => {
    const firstText = readNote(db);
    changeNoteElsewhere(db);
    return [firstText, readNote(db)];
  });

  expect(after).toBe(before);
});

test('a slow read is answered before the next one runs', async ({ db }) => {
  const events: string[] = [];
  const sleep = () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 15);

  await Promise.all([
    readInGroup(db, sleep).then(() => events.push('first answered')),
    readInGroup(db, () => events.push('second ran')),
  ]);

  expect(events).toEqual(['first answered', 'second ran']);
});

test("a read runs before a job's next batch", async ({ db }) => {
  const events: string[] = [];

  await Promise.all([
    yieldBetweenWrites(db).then(() => events.push('batch')),
    readInGroup(db, () => events.push('read')),
  ]);

  expect(events).toEqual(['read', 'batch']);
});

test('a read is refused if its sign-in ends while it waits', async ({ server, school: { admin } }) => {
  const { tokens } = server.core;
  const { verify } = tokens;
  vi.spyOn(tokens, 'verify').mockImplementationOnce((kind, token) => {
    // Runs once the request has been authenticated, and before its group.
    queueMicrotask(() => server.db.run('DELETE FROM sessions WHERE userId = ?', admin.user.id));
    return verify(kind, token);
  });

  const { status } = await admin.send(listCourses, {});

  expect(status).toBe(401);
});
