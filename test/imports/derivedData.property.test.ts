import type { Db } from '@chalkline/server/db/db';
import { indexUsers } from '@chalkline/server/modules/users/search';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { createEmptyInstitution } from '../support/school';
import { importFile } from './support';

// Few values for each column, so that a later file renames, moves and relinks an earlier file's students.
const valuesByHeading = {
  'Adm No': ['11', '12', '13', '14'],
  Name: ['Asha Rao', 'Asha Khan'],
  Class: ['5', '6'],
  Section: ['A', 'B'],
  DOB: ['', '25/03/2014', '26/03/2014'],
  Father: ['', 'Ravi Rao', 'Imran Khan'],
  'Father mobile': ['', '9876543210', '9876543211'],
};

const fileArbitrary = fc.uniqueArray(
  fc.tuple(...Object.values(valuesByHeading).map((values) => fc.constantFrom(...values))),
  { minLength: 2, selector: ([admissionNo]) => admissionNo },
);

const readDerivedData = (db: Db) => ({
  counts: db.all('SELECT id, studentCount FROM sections ORDER BY id'),
  memberships: db.all('SELECT studentId, sectionId FROM memberships WHERE endsOn IS NULL ORDER BY studentId'),
  cohorts: db.all('SELECT studentId, sectionId FROM cohortStudents ORDER BY studentId'),
  guardianPhones: db.column('SELECT guardianPhone FROM students ORDER BY id'),
  searchWords: db.all('SELECT doc, term FROM temp.userWords GROUP BY doc, term'),
});

function recomputeDerivedData(db: Db) {
  indexUsers(db, db.column('SELECT id FROM users'));
  const placements = db.all('SELECT id AS studentId, sectionId FROM students ORDER BY id');
  return {
    ...readDerivedData(db),
    counts: db.all(
      'SELECT id, (SELECT count(*) FROM students WHERE sectionId = c.id) AS studentCount FROM sections c ORDER BY id',
    ),
    memberships: placements,
    cohorts: placements,
    guardianPhones: db.column('SELECT phone FROM firstGuardianPhones ORDER BY studentId'),
  };
}

test('what student imports derive equals a recomputation from the records', async ({ server }) => {
  const { db } = server;
  db.connection.exec('CREATE VIRTUAL TABLE temp.userWords USING fts5vocab (main, userSearch, instance)');

  await fc.assert(
    fc.asyncProperty(fc.array(fileArbitrary, { minLength: 2, maxLength: 3 }), async (files) => {
      const { admin } = await createEmptyInstitution(server);
      for (const rows of files) {
        const lines = [Object.keys(valuesByHeading), ...rows].map((cells) => cells.join());
        expect((await importFile(admin, 'students', lines)).status).toBe('done');
      }

      expect(readDerivedData(db)).toEqual(recomputeDerivedData(db));
    }),
    { numRuns: 8 },
  );
});
