import { changePassword, forgotPassword, login, setPassword } from '@chalkline/domain/auth';
import { listAuditEntries } from '@chalkline/domain/oversight/audit';
import { getMe, updateUser } from '@chalkline/domain/users';
import { days, hours, minutes } from '@chalkline/server/time';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { createSchool, setTestPassword, testPassword, type School } from '../support/school';
import { getMailedToken, logIn, withToken } from '../support/signIn';

test('an invite link sets the password that then signs in', async ({ server, school }) => {
  const { email } = school.teacher.user;
  await server.anonymous.call(setPassword, {
    token: await getMailedToken(server, email),
    password: testPassword,
  });

  const signIn = await server.anonymous.call(login, { email, password: testPassword });

  expect(signIn).toMatchObject({
    role: 'faculty',
    institution: { id: school.institution.id },
    user: { email },
  });
});

test('an e-mail address ignores case and surrounding spaces', async ({ server, school }) => {
  const { email } = school.teacher.user;
  await setTestPassword(server, email);

  const response = await server.anonymous.send(login, {
    email: ` ${email.toUpperCase()} `,
    password: testPassword,
  });

  expect(response.status).toBe(200);
});

test('a link works once', async ({ server, school }) => {
  const input = { token: await getMailedToken(server, school.teacher.user.email), password: testPassword };
  await server.anonymous.call(setPassword, input);

  expect((await server.anonymous.send(setPassword, input)).status).toBe(401);
});

test.for([
  { elapsedMs: days(7) - 1, expectedStatus: 200 },
  { elapsedMs: days(7), expectedStatus: 401 },
])(
  'an invite link returns $expectedStatus after $elapsedMs ms',
  async ({ elapsedMs, expectedStatus }, { server, school }) => {
    const token = await getMailedToken(server, school.teacher.user.email);
    server.clock.advanceBy(elapsedMs);

    expect((await server.anonymous.send(setPassword, { token, password: testPassword })).status).toBe(
      expectedStatus,
    );
  },
);

test('a reset link expires after an hour', async ({ server, school }) => {
  const { email } = school.teacher.user;
  await server.getSentMessages();
  await server.anonymous.call(forgotPassword, { email });
  const token = await getMailedToken(server, email);
  server.clock.advanceBy(hours(1));

  expect((await server.anonymous.send(setPassword, { token, password: testPassword })).status).toBe(401);
});

test('changing an address cancels its unused link', async ({ server, school: { admin, teacher } }) => {
  const token = await getMailedToken(server, teacher.user.email);
  await admin.call(updateUser, { id: teacher.user.id, email: 'corrected@example.test' });

  expect((await server.anonymous.send(setPassword, { token, password: testPassword })).status).toBe(401);
});

test.for(['short', 'password123', 'x'.repeat(129)])(
  'the password %s is refused',
  async (password, { server, school }) => {
    const token = await getMailedToken(server, school.teacher.user.email);

    const response = await server.anonymous.send(setPassword, { token, password });

    expect(response).toMatchObject({ status: 422, body: { fields: { password: expect.any(String) } } });
  },
);

test('a wrong password and an unknown address get the same 401', async ({ server, school }) => {
  await setTestPassword(server, school.teacher.user.email);

  const wrongPassword = await server.anonymous.send(login, {
    email: school.teacher.user.email,
    password: 'wrong',
  });
  const unknownAddress = await server.anonymous.send(login, {
    email: 'nobody@example.test',
    password: 'wrong',
  });

  expect(wrongPassword).toMatchObject({ status: 401, body: unknownAddress.body });
});

test('ten wrong passwords lock an address for 15 minutes', async ({ server, school }) => {
  const { email } = school.teacher.user;
  await setTestPassword(server, email);
  for (let attempt = 0; attempt < 10; attempt++)
    await server.anonymous.send(login, { email, password: 'wrong' });

  expect((await server.anonymous.send(login, { email, password: testPassword })).status).toBe(429);
  server.clock.advanceBy(minutes(15));
  expect((await server.anonymous.send(login, { email, password: testPassword })).status).toBe(200);
});

test('changing a password ends only the other sessions', async ({ server, school }) => {
  const otherSession = await logIn(server, school.teacher);
  const currentSession = await logIn(server, school.teacher);

  await server.anonymous.call(
    changePassword,
    { currentPassword: testPassword, password: 'another-long-one' },
    withToken(currentSession),
  );

  expect((await server.anonymous.send(getMe, {}, withToken(otherSession))).status).toBe(401);
  expect((await server.anonymous.send(getMe, {}, withToken(currentSession))).status).toBe(200);
});

test.for([
  { length: 7, expectedStatus: 422 },
  { length: 8, expectedStatus: 200 },
  { length: 128, expectedStatus: 200 },
])(
  'a password of $length characters returns $expectedStatus',
  async ({ length, expectedStatus }, { server, school }) => {
    const token = await getMailedToken(server, school.teacher.user.email);
    const password = 'q7#'.repeat(50).slice(0, length);
    expect((await server.anonymous.send(setPassword, { token, password })).status).toBe(expectedStatus);
  },
);

test('a reset link works once', async ({ server, school }) => {
  const { email } = school.teacher.user;
  await server.getSentMessages();
  await server.anonymous.call(forgotPassword, { email });
  const input = { token: await getMailedToken(server, email), password: testPassword };
  await server.anonymous.call(setPassword, input);

  expect((await server.anonymous.send(setPassword, input)).status).toBe(401);
});

test('a link is not stored in clear', async ({ server, school }) => {
  const token = await getMailedToken(server, school.teacher.user.email);
  expect(server.db.connection.serialize().includes(token)).toBe(false);
});

test('changing a password needs the current one', async ({ server, school }) => {
  await setTestPassword(server, school.teacher.user.email);
  const input = { currentPassword: 'wrong', password: 'another-long-one' };
  expect((await school.teacher.send(changePassword, input)).status).toBe(401);
});

test('an administrator cannot set a password', async ({ server, school: { admin, teacher } }) => {
  await admin.call(updateUser, { id: teacher.user.id, password: testPassword });
  expect(
    (await server.anonymous.send(login, { email: teacher.user.email, password: testPassword })).status,
  ).toBe(401);
});

test("a password stays with its address when an account takes someone else's", async ({
  server,
  school: { admin, teacher },
}) => {
  const { email } = (await createSchool(server)).admin.user;
  await setTestPassword(server, teacher.user.email);
  await admin.call(updateUser, { id: teacher.user.id, email });

  expect((await server.anonymous.send(login, { email, password: testPassword })).status).toBe(401);
});

test('the password of a deactivated account signs in without a role', async ({
  server,
  school: { admin, teacher },
}) => {
  await admin.call(updateUser, { id: teacher.user.id, active: false });
  expect(await logIn(server, teacher)).toMatchObject({ role: null, profiles: [] });
});

test("one address's wrong passwords do not lock another", async ({ server, school }) => {
  for (let attempt = 0; attempt < 11; attempt++)
    await server.anonymous.send(login, { email: school.teacher.user.email, password: 'wrong' });
  expect((await logIn(server, school.admin)).role).toBe('admin');
});

const listPasswordEntries = async ({ admin }: School) =>
  (await admin.call(listAuditEntries, {})).items.filter(({ action }) => action === 'account.passwordSet');

test('a password set through a link is audited in each institution of the address', async ({
  server,
  school,
}) => {
  const { email } = school.teacher.user;
  const college = await createSchool(server, { name: 'Test College' });
  const secondProfile = await college.addStaff({ email });

  await server.anonymous.call(setPassword, {
    token: await getMailedToken(server, email),
    password: testPassword,
  });

  expect(await listPasswordEntries(school)).toMatchObject([{ reason: 'Through a link' }]);
  expect(await listPasswordEntries(college)).toMatchObject([{ subject: secondProfile.user.name }]);
});

test('a changed password is audited', async ({ server, school }) => {
  await setTestPassword(server, school.teacher.user.email);

  await school.teacher.call(changePassword, {
    currentPassword: testPassword,
    password: 'slate-and-duster-7',
  });

  expect(await listPasswordEntries(school)).toMatchObject([{ reason: 'With the previous password' }]);
});
