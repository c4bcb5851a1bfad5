import { logout } from '@chalkline/domain/auth';
import { createCourse, listCourses } from '@chalkline/domain/courses';
import { createFeeHead } from '@chalkline/domain/fees/heads';
import { generateInvoices } from '@chalkline/domain/fees/invoices';

import { updateUser } from '@chalkline/domain/users';
import { beginYear, copySections } from '@chalkline/domain/yearEnd/yearEnd';
import { expect } from 'vitest';
import { UserClient } from '../../dev/apiClient';
import { test } from '../support/apiTest';

const course = { code: 'SCI5', title: 'Science', units: [] };

/** Both requests are authenticated before the first one's write runs. Resolves with the second response. */
async function sendBehind<Response>(first: Promise<unknown>, second: Promise<Response>) {
  const [, response] = await Promise.all([first, second]);
  return response;
}

test('a write that is queued behind a sign-out is refused', async ({ server, school }) => {
  const client = new UserClient(server, school.admin.user.id);

  const { status } = await sendBehind(client.call(logout, {}), client.send(createCourse, course));

  expect(status).toBe(401);
  expect((await school.admin.call(listCourses, {})).items).toHaveLength(1);
});

test.for([
  { change: 'deactivation', fields: { active: false }, expectedStatus: 401 },
  { change: 'loss of the duty', fields: { duties: ['library'] }, expectedStatus: 403 },
])("a write that is queued behind its user's $change is refused", async (example, { school }) => {
  const client = await school.addStaff({ role: 'admin' });

  const { status } = await sendBehind(
    school.admin.call(updateUser, { id: client.user.id, ...example.fields }),
    client.send(createCourse, course),
  );

  expect(status).toBe(example.expectedStatus);
});

test.for([
  {
    record: 'a fee head',
    endpoint: createFeeHead,
    input: { className: 'Class 5', name: 'Tuition', amount: 5000, dueDate: '2027-07-10' },
  },
  { record: 'an invoice run', endpoint: generateInvoices, input: { className: 'Class 5' } },
])('$record that is queued behind the start of a year is in that year', async (example, { school }) => {
  const { admin } = school;
  await admin.call(copySections, { year: 2027 });

  const { year } = await sendBehind(
    admin.call(beginYear, { year: 2027 }),
    admin.call(example.endpoint, example.input),
  );

  expect(year).toBe(2027);
});

test('simultaneous requests with one Idempotency-Key make one change', async ({ school: { admin } }) => {
  const sendCourse = () => admin.call(createCourse, course, { headers: { 'idempotency-key': 'one' } });

  const [first, second] = await Promise.all([sendCourse(), sendCourse()]);

  expect(second).toEqual(first);
  expect((await admin.call(listCourses, {})).items).toHaveLength(2);
});
