import { listApplications } from '@chalkline/domain/admissions';
import { getStudent, listStudents, unlinkGuardian } from '@chalkline/domain/students';
import { createUser, deleteUser, updateUser } from '@chalkline/domain/users';
import { expect } from 'vitest';
import { test } from '../support/apiTest';

test.for([{ active: false }, { duties: ['fees'] }, { email: null }])(
  'the last unlimited administrator cannot take the change %o',
  async (changes, { school: { admin } }) => {
    expect((await admin.send(updateUser, { id: admin.user.id, ...changes })).status).toBe(409);
  },
);

test('a limited administrator is refused outside their duties', async ({ school }) => {
  const librarian = await school.addStaff({ role: 'admin', duties: ['library'] });

  expect((await librarian.send(listApplications, {})).status).toBe(403);
});

test("a student cannot take a parent's phone", async ({ school }) => {
  const student = await school.enrolStudent();

  expect(
    (await school.admin.send(updateUser, { id: student.userId, phone: student.guardianPhone })).status,
  ).toBe(422);
});

test("staff cannot take a student's e-mail address", async ({ school }) => {
  const student = await school.enrolStudent();

  expect(
    (await school.admin.send(createUser, { role: 'faculty', name: 'New', email: student.email })).status,
  ).toBe(422);
});

test('an account that records refer to cannot be deleted', async ({ school }) => {
  const { parent } = await school.enrolStudent();

  expect((await school.admin.send(deleteUser, { id: parent.user.id })).status).toBe(409);
});

test('an unlinked guardian no longer sees the student', async ({ school }) => {
  const { id, parent } = await school.enrolStudent();
  await school.admin.call(unlinkGuardian, { id, userId: parent.user.id });

  expect((await parent.send(getStudent, { id })).status).toBe(404);
});

test.for(['zoe', 'dsouza zo', '98765 43210', '1'])(
  'searching students for "%s" ranks the match first',
  async (q, { school }) => {
    await school.enrolStudent({ name: "Zoë D'Souza", guardianPhone: '+919876543210' });
    await school.enrolStudent({ name: 'Amit Rao' });

    expect((await school.admin.call(listStudents, { q })).items[0].name).toBe("Zoë D'Souza");
  },
);
