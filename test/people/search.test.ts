import { listApplications, createApplication, updateApplication } from '@chalkline/domain/admissions';
import { listFeeHeadStudents } from '@chalkline/domain/fees/heads';
import { listInvoices } from '@chalkline/domain/fees/invoices';
import { listStudents } from '@chalkline/domain/students';
import { listPeople, listUsers } from '@chalkline/domain/users';
import { expect } from 'vitest';
import { addHead, addInvoice } from '../fees/support';
import { test } from '../support/apiTest';
import type { School } from '../support/school';

/** Enrols `name` and a classmate, and returns the number of results for `q` in each list of people. */
async function countResults(school: School, name: string, q: string) {
  const { admin } = school;
  const student = await school.enrolStudent({ name, guardianPhone: '9876543210' });
  const classmate = await school.enrolStudent();
  for (const { id } of [student, classmate]) await addInvoice(school, id, 100);
  const head = await addHead(school);
  const pages = await Promise.all([
    admin.call(listStudents, { q }),
    admin.call(listUsers, { q, role: 'student' }),
    admin.call(listPeople, { q, role: 'student' }),
    admin.call(listApplications, { q }),
    admin.call(listInvoices, { q }),
    admin.call(listFeeHeadStudents, { id: head.id, q }),
  ]);
  return pages.map(({ items }) => items.length);
}

test.for([
  ['Søren Wałęsa', 'walesa soren'],
  ['Émile Zola', 'émile'],
  ['\u0639\u0644\u06cc', '\u0639\u064e\u0644\u064a'],
  ['ज़ोया', 'जोया'],
])('every list finds %s by %s', async ([name, query], { school }) => {
  expect(await countResults(school, name, query)).toEqual([1, 1, 1, 1, 1, 1]);
});

test.for(['98765 43210', '098765-43210', '+91 (98765) 43210', '98765 43'])(
  'every list finds a guardian phone typed as %s',
  async (query, { school }) => {
    expect(await countResults(school, 'Asha Rao', query)).toEqual([1, 1, 1, 1, 1, 1]);
  },
);

test('a corrected application is found by its new name', async ({ school: { admin } }) => {
  const fields = { applicantName: 'Ria', className: 'Class 5', guardianPhone: '9876543210' };
  const { id } = await admin.call(createApplication, fields);

  await admin.call(updateApplication, { id, applicantName: 'Riya' });

  expect((await admin.call(listApplications, { q: 'riya' })).items).toMatchObject([{ id }]);
});
