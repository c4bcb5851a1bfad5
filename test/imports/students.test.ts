import { getPendingInvites, sendPendingInvites } from '@chalkline/domain/imports/invites';
import { recordLeaving } from '@chalkline/domain/leaving';
import { listSections } from '@chalkline/domain/sections';
import { getStudent, listStudents } from '@chalkline/domain/students';
import { waitForImports } from '@chalkline/server/modules/imports/runner';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import type { School } from '../support/school';
import { checkFile, createStudentCsv, importFile, studentHeadings } from './support';

const ashaRow = '2041,Asha Rao,5,A,25/03/2014,Ravi Rao,98765 43210';
const siblingFile = [studentHeadings, ashaRow, '2040,Dev Rao,6,B,01/02/2013,Mr. Ravi Rao,9876543210'];

const getStudents = async ({ admin }: School, q?: string) => (await admin.call(listStudents, { q })).items;

async function getGuardians(school: School, name: string) {
  const [{ id }] = await getStudents(school, name);
  return (await school.admin.call(getStudent, { id })).guardians;
}

test('a commit stores each student with their section, date of birth and guardian', async ({ school }) => {
  await importFile(school.admin, 'students', siblingFile);

  expect(await getStudents(school)).toMatchObject([
    {
      name: 'Asha Rao',
      admissionNo: '2041',
      sectionLabel: 'Class 5 A',
      dob: '2014-03-25',
      guardianPhone: '+919876543210',
    },
    { name: 'Dev Rao', admissionNo: '2040', sectionLabel: '6 B', dob: '2013-02-01' },
  ]);
});

test('a preview names the missing sections and stores nothing', async ({ school }) => {
  const preview = await checkFile(school.admin, 'students', siblingFile);

  expect(preview.notes).toContain('1 new section in 2026: 6 (B).');
  expect((await school.admin.call(listSections, {})).items).toMatchObject([{ studentCount: 0 }]);
});

test('siblings share one parent', async ({ school }) => {
  await importFile(school.admin, 'students', siblingFile);

  const [{ userId }] = await getGuardians(school, 'Asha');
  expect(await getGuardians(school, 'Dev')).toMatchObject([{ userId }]);
});

test("a student is found by their guardian's phone", async ({ school }) => {
  await importFile(school.admin, 'students', siblingFile);

  expect(await getStudents(school, '9876543210')).toHaveLength(2);
});

test('a renamed student is found by the new name and not the old', async ({ school }) => {
  await importFile(school.admin, 'students', siblingFile);
  await importFile(school.admin, 'students', ['Adm No,Name', '2041,Usha Rao']);

  expect(await getStudents(school, 'Usha 9876543210')).toHaveLength(1);
  expect(await getStudents(school, 'Asha')).toEqual([]);
});

test("a guardian's corrected phone finds a sibling who is not in the file", async ({ school }) => {
  await importFile(school.admin, 'students', siblingFile);
  await importFile(school.admin, 'students', [studentHeadings, ashaRow.replace('43210', '43219')]);

  expect(await getStudents(school, '9876543219')).toHaveLength(2);
  expect(await getStudents(school, '9876543210')).toEqual([]);
});

test('a blank cell keeps the stored value', async ({ school }) => {
  await importFile(school.admin, 'students', [studentHeadings, ashaRow]);

  await importFile(school.admin, 'students', [studentHeadings, '2041,Asha R Rao,,,,,']);

  expect(await getStudents(school)).toMatchObject([
    { name: 'Asha R Rao', sectionLabel: 'Class 5 A', dob: '2014-03-25', guardianPhone: '+919876543210' },
  ]);
});

test('the admission number after an imported 2041 is 2042', async ({ school }) => {
  await importFile(school.admin, 'students', [studentHeadings, ',Zoya Khan,5,A,,,', ashaRow]);

  expect(await getStudents(school, 'Zoya')).toMatchObject([{ admissionNo: '2042' }]);
});

test('another section moves the student', async ({ school }) => {
  await importFile(school.admin, 'students', [studentHeadings, ashaRow]);

  await importFile(school.admin, 'students', ['Adm No,Class', '2041,Std. V-b']);

  expect(await getStudents(school)).toMatchObject([{ sectionLabel: 'Class 5 B' }]);
});

test('a student who has left is not readmitted', async ({ school }) => {
  await importFile(school.admin, 'students', [studentHeadings, ashaRow]);
  const [{ id }] = await getStudents(school);
  await school.admin.call(recordLeaving, { id, reason: 'Moved away' });

  const preview = await checkFile(school.admin, 'students', [studentHeadings, ashaRow]);

  expect(preview).toMatchObject({ unchanged: 1, warningCount: 1 });
});

test("another child's admission number is refused", async ({ school }) => {
  await importFile(school.admin, 'students', [studentHeadings, ashaRow]);

  const { problems } = await checkFile(school.admin, 'students', [
    studentHeadings,
    '2041,Zoya Khan,5,A,26/04/2015,,',
  ]);

  expect(problems).toEqual([{ row: 2, message: 'Admission no. 2041 belongs to Asha Rao, not Zoya Khan.' }]);
});

test("a number under different guardians' names is held back", async ({ school }) => {
  const { problems } = await importFile(school.admin, 'students', [
    studentHeadings,
    ashaRow,
    '7,Zoya Khan,5,A,,Imran Khan,9876543210',
  ]);

  expect(problems.map(({ row }) => row)).toEqual([2, 3]);
  expect(await getStudents(school)).toMatchObject([{ guardianPhone: null }, { guardianPhone: null }]);
});

test("a stored parent's number under another name is held back", async ({ school }) => {
  await school.enrolStudent({ guardianPhone: '+919876543210' });

  await importFile(school.admin, 'students', [studentHeadings, ashaRow]);

  expect(await getGuardians(school, 'Asha')).toEqual([]);
});

test.for([
  { childCount: 5, warningCount: 0 },
  { childCount: 6, warningCount: 6 },
])(
  'a number over $childCount children is held back in $warningCount rows',
  async ({ childCount, warningCount }, { school }) => {
    const rows = Array.from(
      { length: childCount },
      (_, index) => `${index + 1},Child ${index},5,A,,Ravi Rao,9876543210`,
    );

    expect(await checkFile(school.admin, 'students', [studentHeadings, ...rows])).toMatchObject({
      warningCount,
    });
  },
);

test('a corrected number replaces that of a parent who has not signed in', async ({ school }) => {
  await importFile(school.admin, 'students', [studentHeadings, ashaRow]);

  await importFile(school.admin, 'students', [studentHeadings, ashaRow.replace('43210', '43211')]);

  expect(await getGuardians(school, 'Asha')).toMatchObject([{ phone: '+919876543211' }]);
});

test('the contacts of a parent who has signed in never change', async ({ school }) => {
  const { parent, admissionNo, guardians } = await school.enrolStudent();
  await parent.call(listStudents, {});

  await importFile(school.admin, 'students', [
    'Adm No,Guardian,Guardian phone,Guardian email',
    `${admissionNo},${parent.user.name},9876543211,new@example.test`,
  ]);

  expect(await getGuardians(school, 'Sam')).toEqual(guardians);
});

test('an admissions clerk cannot change a contact by importing', async ({ school }) => {
  const clerk = await school.addStaff({ role: 'admin', duties: ['admissions'] });
  await importFile(clerk, 'students', [studentHeadings, ashaRow]);

  await importFile(clerk, 'students', [studentHeadings, ashaRow.replace('43210', '43211')]);

  expect(await getGuardians(school, 'Asha')).toMatchObject([{ phone: '+919876543210' }]);
});

test('two students cannot share a contact', async ({ school }) => {
  const { problems } = await checkFile(school.admin, 'students', [
    'Name,Class,Student email',
    'Asha,5,a@example.test',
    'Dev,5,A@example.test',
  ]);

  expect(problems).toEqual([{ row: 3, message: expect.stringContaining('must be their own') }]);
});

test('importing sends nothing', async ({ server, school }) => {
  await importFile(school.admin, 'students', siblingFile);

  expect((await server.getSentMessages()).sms).toEqual([]);
});

test('each parent gets one invite, however often the office asks', async ({ server, school }) => {
  await importFile(school.admin, 'students', siblingFile);
  expect(await school.admin.call(getPendingInvites, {})).toEqual({ families: 1, staff: 0 });

  await school.admin.call(sendPendingInvites, { group: 'families' });
  await school.admin.call(sendPendingInvites, { group: 'families' });

  expect((await server.getSentMessages()).sms).toMatchObject([{ to: '+919876543210' }]);
});

test.for(['5E+00', '5.00E+00', '"5,00E+00"'])(
  'a class written %s is Class 5',
  async (className, { school }) => {
    await importFile(school.admin, 'students', ['Name,Class,Section', `Asha Rao,${className},A`]);

    expect(await getStudents(school)).toMatchObject([{ sectionId: school.section.id }]);
  },
);

test('a large import leaves its students in a search index of one segment', async ({ server, school }) => {
  await importFile(school.admin, 'students', createStudentCsv(5000));
  await waitForImports(server.core);

  expect(await getStudents(school, '6000')).toMatchObject([{ name: 'Student 4999' }]);
  expect(server.db.number('SELECT count(DISTINCT segid) FROM userSearch_idx')).toBe(1);
});
