import { listApplications } from '@chalkline/domain/admissions';
import { getStudent, listStudents, unlinkGuardian } from '@chalkline/domain/students';
import { createUser, deleteUser, updateMe, updateUser } from '@chalkline/domain/users';
import { minutes } from '@chalkline/server/time';
import { expect, vi } from 'vitest';
import { test } from '../support/apiTest';
import { createEmptyInstitution } from '../support/school';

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

test('the last unlimited administrator cannot be deleted', async ({ server }) => {
  const { admin, trustAdmin } = await createEmptyInstitution(server);
  expect((await trustAdmin.send(deleteUser, { id: admin.user.id })).status).toBe(409);
});

test.for(['schoolmate', 'teacher'])(
  "a student cannot take a %s's e-mail address",
  async (holder, { school }) => {
    const { email } = holder === 'teacher' ? school.teacher.user : await school.enrolStudent();
    const { userId } = await school.enrolStudent();
    expect((await school.admin.send(updateUser, { id: userId, email })).status).toBe(422);
  },
);

test("a parent cannot take a student's e-mail address", async ({ school }) => {
  const { parent, email } = await school.enrolStudent();
  expect((await school.admin.send(updateUser, { id: parent.user.id, email })).status).toBe(422);
});

test('a user cannot change their own contacts', async ({ school: { teacher } }) => {
  const changes = { email: 'changed@example.test', phone: '9876543210' };
  expect(await teacher.call(updateMe, changes)).toMatchObject({ email: teacher.user.email, phone: null });
});

test("replacing a guardian's number cancels the invite that waits for the old one", async ({
  server,
  school,
}) => {
  vi.spyOn(server.core.sms, 'send').mockRejectedValueOnce(new Error('Outage'));
  const { parent } = await school.enrolStudent();
  await server.outbox.flush();
  await school.admin.call(updateUser, { id: parent.user.id, phone: '9876543210' });
  server.clock.advanceBy(minutes(10));

  expect((await server.getSentMessages()).sms).toEqual([]);
});
