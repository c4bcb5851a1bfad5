import { listApplications } from '@chalkline/domain/admissions';
import { getStudent, listStudents, moveStudent, unlinkGuardian } from '@chalkline/domain/students';
import { createUser, deleteUser, updateUser } from '@chalkline/domain/users';
import { rosterOn } from '@chalkline/server/modules/students/membership';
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

test('a moved student stays on the old roster for earlier dates', async ({ server, school }) => {
  const { id } = await school.enrolStudent();
  const newSection = await school.addSection('Class 5', 'B');

  await school.admin.call(moveStudent, { id, sectionId: newSection.id });

  expect(rosterOn(server.core, school.section.id, '2026-06-30')).toHaveLength(1);
  expect(rosterOn(server.core, school.section.id, '2026-07-01')).toHaveLength(0);
});

test.for(['zoe', 'dsouza zo', '98765 43210', '1'])(
  'searching students for "%s" ranks the match first',
  async (q, { school }) => {
    await school.enrolStudent({ name: "Zoë D'Souza", guardianPhone: '+919876543210' });
    await school.enrolStudent({ name: 'Amit Rao' });

    expect((await school.admin.call(listStudents, { q })).items[0].name).toBe("Zoë D'Souza");
  },
);
