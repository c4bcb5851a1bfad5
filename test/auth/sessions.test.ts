import { cookieHeader, logout, refresh, switchProfile, verifyCode } from '@chalkline/domain/auth';
import { listStudents } from '@chalkline/domain/students';
import { getMe, updateUser } from '@chalkline/domain/users';
import { days, minutes } from '@chalkline/server/time';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { createSchool } from '../support/school';
import { logIn, requestSmsCode, withToken } from '../support/signIn';

const phone = '+919876543210';

test('an access token expires after 15 minutes', async ({ server, school }) => {
  const signIn = await logIn(server, school.teacher);
  server.clock.advanceBy(minutes(15));

  expect((await server.anonymous.send(getMe, {}, withToken(signIn))).status).toBe(401);
});

test('a refresh token expires after 90 days', async ({ server, school }) => {
  const { refreshToken } = await logIn(server, school.teacher);
  server.clock.advanceBy(days(90));

  expect((await server.anonymous.send(refresh, { refreshToken })).status).toBe(401);
});

test('a refresh token is not an access token', async ({ server, school }) => {
  const { refreshToken } = await logIn(server, school.teacher);

  expect((await server.anonymous.send(getMe, {}, withToken({ accessToken: refreshToken }))).status).toBe(401);
});

test('a refresh token stays valid while its successor is unused', async ({ server, school }) => {
  const { refreshToken } = await logIn(server, school.teacher);
  await server.anonymous.call(refresh, { refreshToken });
  server.clock.advanceBy(days(1));

  expect((await server.anonymous.send(refresh, { refreshToken })).status).toBe(200);
});

test('reusing a refresh token a minute after its successor was used ends the session', async ({
  server,
  school,
}) => {
  const first = await logIn(server, school.teacher);
  const second = await server.anonymous.call(refresh, { refreshToken: first.refreshToken });
  const third = await server.anonymous.call(refresh, { refreshToken: second.refreshToken });
  server.clock.advanceBy(minutes(1));

  await server.anonymous.send(refresh, { refreshToken: first.refreshToken });

  expect((await server.anonymous.send(getMe, {}, withToken(third))).status).toBe(401);
});

test('a browser receives its refresh token only in an HttpOnly cookie', async ({ server, school }) => {
  const { refreshToken } = await logIn(server, school.teacher);

  const { body, headers } = await server.anonymous.send(
    refresh,
    { refreshToken },
    { headers: { [cookieHeader]: '1' } },
  );

  expect(body.refreshToken).toBeNull();
  expect(headers['set-cookie']).toMatch(/HttpOnly; SameSite=Strict/);
});

test('signing out takes effect on the next request', async ({ server, school }) => {
  const signIn = await logIn(server, school.teacher);
  await server.anonymous.call(logout, {}, withToken(signIn));

  expect((await server.anonymous.send(getMe, {}, withToken(signIn))).status).toBe(401);
});

test.for([{ active: false }, { email: 'changed@example.test' }])(
  'the account change %o takes effect on the next request',
  async (changes, { server, school }) => {
    const signIn = await logIn(server, school.teacher);
    await school.admin.call(updateUser, { id: school.teacher.user.id, ...changes });

    expect((await server.anonymous.send(getMe, {}, withToken(signIn))).status).toBe(401);
  },
);

test('the profile that was last switched to opens first', async ({ server, school }) => {
  await school.addStaff({ phone });
  const { parent } = await school.enrolStudent({ guardianPhone: phone });
  const signInByPhone = async () =>
    server.anonymous.call(verifyCode, { phone, code: await requestSmsCode(server, phone) });
  const asTeacher = await signInByPhone();
  server.clock.advanceBy(1000);

  await server.anonymous.call(switchProfile, { userId: parent.user.id }, withToken(asTeacher));

  expect([asTeacher.role, (await signInByPhone()).role]).toEqual(['faculty', 'parent']);
});

test('a session cannot switch to a user that lacks the proved contact', async ({ server, school }) => {
  const teacher = await school.addStaff({ phone });
  const { parent } = await school.enrolStudent({ guardianPhone: phone });
  const emailSignIn = await logIn(server, teacher);

  expect(
    (await server.anonymous.send(switchProfile, { userId: parent.user.id }, withToken(emailSignIn))).status,
  ).toBe(404);
});

test('a refresh token stays valid for a minute after its successor was used', async ({ server, school }) => {
  const { refreshToken } = await logIn(server, school.teacher);
  const successor = await server.anonymous.call(refresh, { refreshToken });
  await server.anonymous.call(refresh, { refreshToken: successor.refreshToken });
  server.clock.advanceBy(minutes(1) - 1);

  expect((await server.anonymous.send(refresh, { refreshToken })).status).toBe(200);
});

test('a refresh checks the contact again', async ({ server, school: { admin, teacher } }) => {
  const { refreshToken } = await logIn(server, teacher);
  await admin.call(updateUser, { id: teacher.user.id, email: 'changed@example.test' });
  expect((await server.anonymous.send(refresh, { refreshToken })).status).toBe(401);
});

test('a refresh opens the user that it names', async ({ server, school }) => {
  const { user } = await (await createSchool(server)).addStaff({ email: school.teacher.user.email });
  const { refreshToken } = await logIn(server, school.teacher);
  expect((await server.anonymous.call(refresh, { refreshToken, userId: user.id })).user.id).toBe(user.id);
});

test('a refresh does not open a named user that lacks the contact', async ({
  server,
  school: { admin, teacher },
}) => {
  const { refreshToken } = await logIn(server, teacher);
  expect((await server.anonymous.call(refresh, { refreshToken, userId: admin.user.id })).role).toBe(
    'faculty',
  );
});

test('a parent at two schools has a token for one school at a time', async ({ server, school }) => {
  await school.enrolStudent({ name: 'Elder', guardianPhone: phone });
  const { parent } = await (
    await createSchool(server)
  ).enrolStudent({ name: 'Younger', guardianPhone: phone });
  const first = await server.anonymous.call(verifyCode, { phone, code: await requestSmsCode(server, phone) });
  const second = await server.anonymous.call(switchProfile, { userId: parent.user.id }, withToken(first));

  const pages = await Promise.all(
    [first, second].map((signIn) => server.anonymous.call(listStudents, {}, withToken(signIn))),
  );
  expect(pages).toMatchObject([{ items: [{ name: 'Elder' }] }, { items: [{ name: 'Younger' }] }]);
});
