import { refresh } from '@chalkline/domain/auth';
import { endOtherSessions, endOwnSession, listOwnSessions } from '@chalkline/domain/oversight/sessions';
import { updateUser } from '@chalkline/domain/users';
import { startSession } from '@chalkline/server/modules/auth/sessions';
import { describeDevice } from '@chalkline/server/modules/oversight/sessions';
import { expect } from 'vitest';
import type { UserClient } from '../../dev/apiClient';
import { test } from '../support/apiTest';
import { createSchool } from '../support/school';
import { withToken } from '../support/signIn';

const listSessions = async (client: UserClient) => (await client.call(listOwnSessions, {})).items;

test('sign-ins by e-mail and by phone are listed, the current one first', async ({ server, school }) => {
  const { parent } = await school.enrolStudent();
  await listSessions(parent);
  startSession(server.core, parent.user.phone, 'okhttp/4.12.0');

  const firstPage = await parent.call(listOwnSessions, { limit: 1 });
  const secondPage = await parent.call(listOwnSessions, { after: firstPage.next });

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { contact: parent.user.email, isCurrent: true },
    {
      contact: parent.user.phone,
      isCurrent: false,
      deviceName: 'Chalkline app on Android',
      localStartedAt: '2026-07-01T10:00:00',
    },
  ]);
});

test('ending a sign-in revokes its tokens at once', async ({ server, school: { teacher } }) => {
  const lostPhone = startSession(server.core, teacher.user.email);
  const [, { id }] = await listSessions(teacher);

  await teacher.call(endOwnSession, { id });

  expect((await server.anonymous.send(listOwnSessions, {}, withToken(lostPhone))).status).toBe(401);
  expect((await server.anonymous.send(refresh, { refreshToken: lostPhone.refreshToken })).status).toBe(401);
});

test("ending the others keeps the current sign-in and other people's", async ({
  server,
  school: { teacher, admin },
}) => {
  for (const { user } of [teacher, teacher, admin]) startSession(server.core, user.email);

  await teacher.call(endOtherSessions, {});

  expect(await listSessions(teacher)).toMatchObject([{ isCurrent: true }]);
  expect(await listSessions(admin)).toHaveLength(2);
});

test("an administrator cannot end another person's sign-in", async ({ school: { teacher, admin } }) => {
  const [{ id }] = await listSessions(teacher);

  expect((await admin.send(endOwnSession, { id })).status).toBe(404);
});

test("typing someone's number into one's own account reveals none of their sign-ins", async ({
  server,
  school,
}) => {
  const { parent } = await school.enrolStudent();
  startSession(server.core, parent.user.phone);
  const { admin: otherAdmin } = await createSchool(server);

  await otherAdmin.call(updateUser, { id: otherAdmin.user.id, phone: parent.user.phone });

  expect(await listSessions(otherAdmin)).toMatchObject([{ isCurrent: true }]);
});

test.for([
  ['Chalkline/1 CFNetwork/1568.100.1 Darwin/24.0.0', 'Chalkline app on iOS'],
  ['Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:133.0) Gecko/20100101 Firefox/133.0', 'Firefox on Windows'],
  ['curl/8.5.0', 'Unknown device'],
  ['', 'Unknown device'],
])('the user agent "%s" reads as %s', ([userAgent, expected]) => {
  expect(describeDevice(userAgent).deviceName).toBe(expected);
});
