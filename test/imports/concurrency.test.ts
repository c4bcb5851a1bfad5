import { commitImport } from '@chalkline/domain/imports/imports';
import { listStudents } from '@chalkline/domain/students';
import { dataPaths } from '@chalkline/server/dataDir';
import { Db } from '@chalkline/server/db/db';
import { waitForImports } from '@chalkline/server/modules/imports/runner';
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

test('a commit plans again when another process changes a record', async ({ server, school: { admin } }) => {
  await importFile(admin, 'students', [headings, '1,Asha Rao,5']);
  const { id } = await checkFile(admin, 'students', [headings, '2,Asha Rao,5']);
  const otherDb = new Db(dataPaths(server.settings.DATA_DIR).database);
  writeBeforeEachLock(server.db, () => otherDb.run(`UPDATE students SET admissionNo = '2'`));

  const record = await commitAndWait(admin, id);

  otherDb.close();
  expect(record).toMatchObject({ status: 'done', created: 0, unchanged: 1 });
});

test('a commit takes the lock once when only unread columns change', async ({
  server,
  school: { admin },
}) => {
  const { id } = await checkFile(admin, 'students', [headings, '1,Asha Rao,5']);
  let lockCount = 0;
  writeBeforeEachLock(server.db, () => {
    lockCount++;
    server.db.run('UPDATE users SET wantsSms = NOT wantsSms');
  });

  expect(await commitAndWait(admin, id)).toMatchObject({ status: 'done', created: 1 });
  expect(lockCount).toBe(1);
});

test('a commit ends although other records never stop changing', async ({ server, school: { admin } }) => {
  const { id } = await checkFile(admin, 'students', [headings, '1,Asha Rao,5']);
  writeBeforeEachLock(server.db, () =>
    server.db.run(`UPDATE users SET name = name || '.' WHERE role = 'trustAdmin'`),
  );

  expect(await commitAndWait(admin, id)).toMatchObject({ status: 'done', created: 1 });
});

test('a commit leaves the server’s connection as it was', async ({ server, school: { admin } }) => {
  const readState = () => ({
    triggers: server.db.column('SELECT name FROM sqlite_temp_schema'),
    checkpointPageCount: server.db.connection.pragma('wal_autocheckpoint', { simple: true }),
  });
  const stateBefore = readState();

  await importFile(admin, 'students', [headings, '1,Asha Rao,5']);
  await waitForImports(server.core);

  expect(readState()).toEqual(stateBefore);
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
