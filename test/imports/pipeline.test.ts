import { readdirSync } from 'node:fs';
import { createCourse } from '@chalkline/domain/courses';
import * as api from '@chalkline/domain/imports/imports';
import { listStudents } from '@chalkline/domain/students';
import { dataPaths } from '@chalkline/server/dataDir';
import { readSheet } from 'read-excel-file/node';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { createEmptyInstitution } from '../support/school';
import {
  checkFile,
  commitAndWait,
  createStudentCsv,
  createXlsx,
  importFile,
  studentHeadings,
  waitForImport,
} from './support';

test('a corrected column makes a failed import ready', async ({ school: { admin } }) => {
  const { id, status } = await checkFile(admin, 'students', ['नाम,कक्षा', 'आशा,५']);
  expect(status).toBe('failed');

  await admin.call(api.recheckImport, { id, columnFields: ['name', 'className'] });

  expect(await waitForImport(admin, id)).toMatchObject({ status: 'ready', created: 1 });
});

test('a commit that fails midway stores nothing', async ({ server, school: { admin } }) => {
  const { id } = await checkFile(admin, 'students', createStudentCsv(4));
  server.app.log.level = 'silent';
  server.db.run(
    `CREATE TRIGGER failLinks BEFORE INSERT ON guardians BEGIN SELECT RAISE(ABORT, 'Injected failure'); END`,
  );

  expect((await commitAndWait(admin, id)).status).toBe('failed');
  expect((await admin.call(listStudents, {})).items).toEqual([]);
});

test('a commit takes account of records stored since its preview', async ({ school: { admin } }) => {
  const { id } = await checkFile(admin, 'students', createStudentCsv(4));
  await importFile(admin, 'students', createStudentCsv(3));

  expect(await commitAndWait(admin, id)).toMatchObject({ status: 'done', created: 1, unchanged: 3 });
});

test('a second commit returns 409', async ({ school: { admin } }) => {
  const { id } = await importFile(admin, 'students', createStudentCsv(1));

  expect((await admin.send(api.commitImport, { id })).status).toBe(409);
});

test('writes during a commit all succeed', async ({ school: { admin } }) => {
  const { id } = await checkFile(admin, 'students', createStudentCsv(500));
  await admin.call(api.commitImport, { id });

  const statuses = new Set();
  for (let index = 0; api.isRunning(await admin.call(api.getImport, { id })); index++)
    statuses.add((await admin.send(createCourse, { code: `C${index}`, title: 'Course' })).status);

  expect([...statuses]).toEqual([200]);
});

test('a commit that a restart interrupted is resumed', async ({ server, school: { admin } }) => {
  const { id } = await checkFile(admin, 'students', createStudentCsv(2));
  server.db.update('imports', id, { status: 'importing' });

  await server.timer.runAll();

  expect(await waitForImport(admin, id)).toMatchObject({ status: 'done', created: 2 });
});

test("a mended refused row keeps its column's date order", async ({ school: { admin } }) => {
  const { id } = await importFile(admin, 'students', [
    studentHeadings,
    '1,Asha,5,A,03/25/2014,,',
    '2,Dev,5,A,01/02/2014,Ravi,98765',
  ]);
  const refusedRows = await readSheet(await admin.call(api.getRefusedRows, { id }));

  await importFile(
    admin,
    'students',
    await createXlsx(refusedRows.map((cells) => cells.map((cell) => (cell === '98765' ? 9876543210 : cell)))),
  );

  expect((await admin.call(listStudents, { q: 'Dev' })).items).toMatchObject([
    { dob: '2014-01-02', guardianPhone: '+919876543210' },
  ]);
});

test('every heading of every template is matched', async ({ school: { admin } }) => {
  for (const kind of ['students', 'staff', 'books', 'dues'] as const) {
    const { columns } = await checkFile(admin, kind, await admin.call(api.getImportTemplate, { kind }));

    expect(new Set(columns.map(({ field }) => typeof field))).toEqual(new Set(['string']));
  }
});

test('a file over 20 MB returns 413', async ({ school: { admin } }) => {
  const file = { name: 'large.csv', content: new Uint8Array(20 * 1024 * 1024 + 1) };

  expect((await admin.send(api.createImport, { kind: 'books' }, { file })).status).toBe(413);
});

test('a librarian may import only books', async ({ school }) => {
  const librarian = await school.addStaff({ role: 'admin', duties: ['library'] });
  const file = { name: 'upload.csv', content: 'Name\nAsha' };

  const statuses = [];
  for (const kind of ['students', 'staff', 'dues', 'marks', 'books'] as const)
    statuses.push((await librarian.send(api.createImport, { kind }, { file })).status);

  expect(statuses).toEqual([403, 403, 403, 403, 200]);
});

test('an import is 404 for another institution and for another clerk', async ({ server, school }) => {
  const { id } = await checkFile(school.admin, 'students', createStudentCsv(1));
  const outsiders = [
    (await createEmptyInstitution(server)).admin,
    await school.addStaff({ role: 'admin', duties: ['admissions'] }),
  ];

  for (const client of outsiders) {
    for (const endpoint of [
      api.getImport,
      api.listPreviewRows,
      api.getRefusedRows,
      api.recheckImport,
      api.commitImport,
      api.deleteImport,
    ])
      expect((await client.send(endpoint, { id })).status).toBe(404);
  }
});

test('an uploaded file is deleted after seven days', async ({ server, school }) => {
  await checkFile(school.admin, 'students', createStudentCsv(1));
  server.clock.setTime('2026-07-09T00:00:00Z');

  await server.timer.runAll();

  expect(readdirSync(dataPaths(server.settings.DATA_DIR).imports)).toEqual([]);
});
