import { Db } from '@chalkline/server/db/db';
import { commitInGroup } from '@chalkline/server/db/groupCommit';
import { expect, onTestFinished } from 'vitest';
import { test as apiTest } from '../support/apiTest';

const test = apiTest.extend<{ db: Db }>({
  async db({ server: { db } }, provide) {
    db.run(
      'CREATE TABLE notes (text TEXT PRIMARY KEY, parent REFERENCES notes DEFERRABLE INITIALLY DEFERRED)',
    );
    await provide(db);
  },
});

const listNotes = (db: Db) => db.column('SELECT text FROM notes ORDER BY rowid');
const addNote = (db: Db, text: string, after = () => undefined) =>
  commitInGroup(db, () => {
    db.insert('notes', { text });
    after();
    return text;
  });
const throwError = () => {
  throw new Error('Refused');
};
const listStatuses = async (writes: Promise<unknown>[]) =>
  (await Promise.allSettled(writes)).map(({ status }) => status);

function openReader(db: Db) {
  const reader = new Db(db.connection.name, { readonly: true });
  onTestFinished(() => reader.close());
  return reader;
}

test('writes run in order, and each resolves with its own result', async ({ db }) => {
  const results = await Promise.all(['a', 'b', 'c'].map((text) => addNote(db, text)));

  expect(results).toEqual(['a', 'b', 'c']);
  expect(listNotes(db)).toEqual(['a', 'b', 'c']);
});

test('a write resolves only once another connection can read it', async ({ db }) => {
  const reader = openReader(db);

  const wasVisible = await Promise.all(
    ['a', 'b', 'c'].map((text) => addNote(db, text).then(() => listNotes(reader).includes(text))),
  );

  expect(wasVisible).toEqual([true, true, true]);
});

test.for([0, 1, 2])('a write that throws at position %i is rolled back alone', async (position, { db }) => {
  const texts = ['a', 'b', 'c'];

  const statuses = await listStatuses(
    texts.map((text, index) => addNote(db, text, index === position ? throwError : undefined)),
  );

  expect(statuses).toEqual(texts.map((_, index) => (index === position ? 'rejected' : 'fulfilled')));
  expect(listNotes(db)).toEqual(texts.toSpliced(position, 1));
});

test.for([
  { failure: 'SQLite rolls the transaction back', sql: `INSERT OR ROLLBACK INTO notes (text) VALUES ('b')` },
  { failure: 'the commit fails', sql: `UPDATE notes SET parent = 'missing' WHERE text = 'b'` },
])('when $failure, exactly the writes that resolve are stored', async ({ sql }, { db }) => {
  const results = await Promise.allSettled([
    addNote(db, 'a'),
    addNote(db, 'b', () => void db.run(sql)),
    addNote(db, 'c'),
  ]);

  expect(results[1].status).toBe('rejected');
  expect(listNotes(db)).toEqual(results.flatMap(({ value }) => value ?? []));
});

test('a write that is queued after a failed commit is stored', async ({ db }) => {
  await listStatuses([commitInGroup(db, () => db.insert('notes', { text: 'a', parent: 'missing' }))]);

  await addNote(db, 'b');

  expect(listNotes(db)).toEqual(['b']);
});
