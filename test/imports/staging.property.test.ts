import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getDataVersion, watchChanges } from '@chalkline/server/db/changeWatcher';
import { Db } from '@chalkline/server/db/db';
import { StagingDb } from '@chalkline/server/db/stagingDb';
import { indexInBatches } from '@chalkline/server/modules/imports/kinds/indexing';
import fc from 'fast-check';
import { test as baseTest, expect } from 'vitest';

const schemaSql = `
  CREATE TABLE pets (
    id TEXT PRIMARY KEY, name TEXT COLLATE NOCASE, age INTEGER NOT NULL DEFAULT 1, label TEXT AS (name || age)
  ) STRICT;
  CREATE TABLE collars (petId TEXT REFERENCES pets (id) ON DELETE CASCADE, colour TEXT) STRICT;
  CREATE TABLE visits (petId TEXT) STRICT;
  CREATE VIEW oldPets AS SELECT id FROM pets WHERE age > 1`;

const resetSql = `
  DELETE FROM pets; DELETE FROM visits;
  INSERT INTO pets (id, name) VALUES ('a', 'Tom'), ('b', 'Rex');
  INSERT INTO collars VALUES ('a', 'red')`;

const test = baseTest.extend<{ db: Db }>({
  async db({}, provide) {
    const directory = mkdtempSync(path.join(tmpdir(), 'chalkline-staging-'));
    const db = new Db(path.join(directory, 'test.db'));
    db.connection.exec(schemaSql);
    await provide(db);
    db.close();
    rmSync(directory, { recursive: true });
  },
});

const idArbitrary = fc.constantFrom('a', 'b', 'new0', 'new1');
const fieldsArbitrary = fc.record(
  { name: fc.constantFrom('Tom', 'TOM', 'Rex', null, undefined), age: fc.constantFrom(1, 2, undefined) },
  { requiredKeys: [] },
);
const writeArbitrary = fc.oneof(
  fc.record({ method: fc.constant('insert'), fields: fieldsArbitrary }),
  fc.record({ method: fc.constant('update'), id: idArbitrary, fields: fieldsArbitrary }),
  fc.record({ method: fc.constant('update'), id: idArbitrary, fields: fieldsArbitrary }),
  fc.record({
    method: fc.constant('run'),
    id: idArbitrary,
    sql: fc.constantFrom(
      'UPDATE pets SET age = age + 1 WHERE id = ?',
      'DELETE FROM pets WHERE id = ?',
      `UPDATE collars SET colour = 'blue' WHERE petId = ?`,
      'INSERT INTO visits VALUES (?)',
    ),
  }),
);

function applyWrites(db: Db, writes): void {
  let insertCount = 0;
  for (const { method, id, fields, sql } of writes) {
    if (method === 'insert') db.insert('pets', { ...fields, id: `new${insertCount++}` });
    else if (method === 'update') db.update('pets', id, fields);
    else db.run(sql, id);
  }
}

const dumpTables = (db: Db) => ['pets', 'collars', 'visits'].map((table) => db.all(`SELECT * FROM ${table}`));

test('staged writes store what the same writes store directly', ({ db }) => {
  fc.assert(
    fc.property(fc.array(writeArbitrary, { maxLength: 12, size: 'max' }), (writes) => {
      db.connection.exec(resetSql);
      applyWrites(db, writes);
      const expected = dumpTables(db);
      db.connection.exec(resetSql);

      const stagingDb = new StagingDb(db.connection.name);
      applyWrites(stagingDb, writes);
      stagingDb.commitIfCurrent();
      stagingDb.close();

      expect(dumpTables(db)).toEqual(expected);
    }),
    { numRuns: 80 },
  );
});

test.for([
  'SELECT name FROM pets',
  'SELECT id FROM Pets WHERE "Age" > 1',
  `SELECT * FROM pets WHERE id = 'a'`,
  'SELECT label FROM pets',
  'SELECT count(1) FROM pets',
  'SELECT id FROM oldPets',
  'SELECT colour FROM collars',
  'SELECT id FROM pets WHERE id IN (SELECT petId FROM visits)',
])('with a change report, a commit stops exactly when “%s” has another result', (sql, { db }) => {
  const watcher = watchChanges(db, ['pets', 'collars']);

  fc.assert(
    fc.property(fc.array(writeArbitrary, { maxLength: 3 }), (writes) => {
      db.connection.exec(resetSql);
      const stagingDb = new StagingDb(db.connection.name);
      watcher.takeReport();
      const resultBefore = JSON.stringify(stagingDb.all(sql));
      applyWrites(db, writes);

      const knownChanges = { dataVersion: getDataVersion(stagingDb), report: watcher.takeReport() };
      const isCommitted = stagingDb.commitIfCurrent(undefined, knownChanges);
      stagingDb.close();

      expect(isCommitted).toBe(JSON.stringify(db.all(sql)) === resultBefore);
    }),
    { numRuns: 20, examples: [[[{ method: 'update', id: 'a', fields: { name: 'TOM' } }]]] },
  );
});

test('a search index merges again after it was filled in several batches', ({ db }) => {
  db.connection.exec('CREATE VIRTUAL TABLE userSearch USING fts5 (words)');
  const readAutomerge = () => db.value(`SELECT v FROM userSearch_config WHERE k = 'automerge'`);
  const valuesDuringBatches = [];

  indexInBatches(db, 'userSearch', Array(5001), () => valuesDuringBatches.push(readAutomerge()));

  expect([...valuesDuringBatches, readAutomerge()]).toEqual([0, 0, 4]);
});
