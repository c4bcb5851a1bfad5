import { commitImport } from '@chalkline/domain/imports/imports';
import { listStudents } from '@chalkline/domain/students';
import type { Db } from '@chalkline/server/db/db';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { checkFile, commitAndWait, importFile, waitForImport } from './support';

/** Calls `write` each time that an import asks for the write lock, as the last write before it gets it. */
function writeBeforeEachLock(db: Db, write: () => void): void {
  let externalWrite: Db['externalWrite'];
  Object.defineProperty(db, 'externalWrite', {
    get: () => externalWrite,
    set(value) {
      if (value) write();
      externalWrite = value;
    },
  });
}

const headings = 'Adm No,Name,Class';

test('a commit plans again when a record changes after its plan', async ({ server, school: { admin } }) => {
  await importFile(admin, 'students', [headings, '1,Asha Rao,5']);
  const { id } = await checkFile(admin, 'students', [headings, '2,Asha Rao,5']);
  writeBeforeEachLock(server.db, () => server.db.run(`UPDATE students SET admissionNo = '2'`));

  expect(await commitAndWait(admin, id)).toMatchObject({ status: 'done', created: 0, unchanged: 1 });
});

test('a commit ends although its records never stop changing', async ({ server, school: { admin } }) => {
  await importFile(admin, 'students', [headings, '1,Asha Rao,5']);
  const { id } = await checkFile(admin, 'students', [headings, '2,Dev Rao,5']);
  writeBeforeEachLock(server.db, () => server.db.run('UPDATE students SET version = version + 1'));

  expect(await commitAndWait(admin, id)).toMatchObject({ status: 'done', created: 1 });
});

test('a commit stores nothing if its author loses the duty after its plan', async ({ server, school }) => {
  const clerk = await school.addStaff({ role: 'admin', duties: ['admissions'] });
  const { id } = await checkFile(clerk, 'students', [headings, '1,Asha Rao,5']);
  writeBeforeEachLock(server.db, () =>
    server.db.run(`UPDATE users SET duties = '[]' WHERE duties IS NOT NULL`),
  );

  await clerk.call(commitImport, { id });

  expect((await waitForImport(school.admin, id)).status).toBe('failed');
  expect((await school.admin.call(listStudents, {})).items).toEqual([]);
});
