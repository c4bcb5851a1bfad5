import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getDataVersion, watchChanges } from '@chalkline/server/db/changeWatcher';
import { Db } from '@chalkline/server/db/db';
import { StagingDb } from '@chalkline/server/db/stagingDb';
import { test as baseTest, expect } from 'vitest';

const test = baseTest.extend<{ connections: { db: Db; stagingDb: StagingDb } }>({
  async connections({}, provide) {
    const directory = mkdtempSync(path.join(tmpdir(), 'chalkline-staging-'));
    const db = new Db(path.join(directory, 'test.db'));
    db.run(`CREATE TABLE pets (id INTEGER PRIMARY KEY, name TEXT UNIQUE, kind TEXT NOT NULL DEFAULT 'cat')`);
    db.run('CREATE TABLE collars (petId INTEGER REFERENCES pets (id))');
    const stagingDb = new StagingDb(path.join(directory, 'test.db'));
    await provide({ db, stagingDb });
    for (const connection of [stagingDb, db]) connection.close();
    rmSync(directory, { recursive: true });
  },
});

const listNames = (db: Db) => db.column('SELECT name FROM pets ORDER BY id');
const doNothing = () => undefined;

test('a staged row gets its id and defaults', ({ connections: { db, stagingDb } }) => {
  stagingDb.insert('pets', { name: 'Tom' });
  stagingDb.insert('pets', { name: 'Rex', kind: 'dog' });

  stagingDb.commitIfCurrent(doNothing);

  expect(db.all('SELECT * FROM pets')).toEqual([
    { id: 1, name: 'Tom', kind: 'cat' },
    { id: 2, name: 'Rex', kind: 'dog' },
  ]);
});

test('a statement runs between the inserts around it', ({ connections: { db, stagingDb } }) => {
  stagingDb.insert('pets', { name: 'Tom' });
  stagingDb.run('UPDATE pets SET name = upper(name)');
  stagingDb.insert('pets', { name: 'Rex' });

  stagingDb.commitIfCurrent(doNothing);

  expect(listNames(db)).toEqual(['TOM', 'Rex']);
});

test('a group applies its inserts after its other writes', ({ connections: { db, stagingDb } }) => {
  db.insert('pets', { id: 1, name: 'Tom' });
  stagingDb.groupWrites(() => {
    stagingDb.insert('pets', { name: 'Tom' });
    stagingDb.update('pets', '1', { name: 'Old Tom' });
    stagingDb.run('UPDATE pets SET name = upper(name)');
  });

  stagingDb.commitIfCurrent(doNothing);

  expect(listNames(db)).toEqual(['Old Tom', 'Tom']);
});

test('a change after the report was taken stops the commit', ({ connections: { db, stagingDb } }) => {
  const watcher = watchChanges(db, ['pets']);
  stagingDb.all('SELECT name FROM pets');
  const knownChanges = { dataVersion: getDataVersion(stagingDb), report: watcher.takeReport() };
  db.insert('pets', { name: 'Rex' });

  expect(stagingDb.commitIfCurrent(doNothing, knownChanges)).toBe(false);
});

test('a staged row may refer to a table that is first used later', ({ connections: { db, stagingDb } }) => {
  db.insert('pets', { id: 1, name: 'Tom' });
  stagingDb.insert('collars', { petId: 1 });
  stagingDb.insert('pets', { id: 2, name: 'Rex' });
  stagingDb.insert('collars', { petId: 2 });

  stagingDb.commitIfCurrent(doNothing);

  expect(db.column('SELECT petId FROM collars')).toEqual([1, 2]);
});

test('a staged row that refers to no row stores nothing', ({ connections: { db, stagingDb } }) => {
  stagingDb.insert('pets', { id: 1, name: 'Tom' });
  stagingDb.insert('collars', { petId: 2 });

  expect(() => stagingDb.commitIfCurrent(doNothing)).toThrow('FOREIGN KEY');
  expect(listNames(db)).toEqual([]);
});

test('a write that changes no recorded read does not stop the commit', ({
  connections: { db, stagingDb },
}) => {
  stagingDb.has('SELECT 1 FROM pets WHERE name = ?', 'Tom');
  stagingDb.insert('pets', { name: 'Tom' });
  db.insert('pets', { name: 'Rex' });

  stagingDb.commitIfCurrent(doNothing);

  expect(listNames(db)).toEqual(['Rex', 'Tom']);
});

test.for(['all', 'get', 'column', 'value', 'number', 'has'] as const)(
  'a changed result of %s stops the commit',
  (method, { connections: { db, stagingDb } }) => {
    stagingDb[method]('SELECT id FROM pets');
    stagingDb.insert('pets', { name: 'Tom' });
    db.insert('pets', { name: 'Rex' });

    expect(stagingDb.commitIfCurrent(doNothing)).toBe(false);
    expect(listNames(db)).toEqual(['Rex']);
  },
);

test('a staged row that breaks a constraint stores nothing', ({ connections: { db, stagingDb } }) => {
  stagingDb.insert('pets', { name: 'Tom' });
  stagingDb.run('UPDATE pets SET kind = ?', 'dog');
  stagingDb.insert('pets', { name: 'Tom' });

  expect(() => stagingDb.commitIfCurrent(doNothing)).toThrow('UNIQUE');
  expect(listNames(db)).toEqual([]);
});
