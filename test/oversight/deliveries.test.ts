import { sendMessage, withdrawMessage } from '@chalkline/domain/messages/messages';
import {
  listFailedDeliveries,
  retryAllDeliveries,
  retryDelivery,
} from '@chalkline/domain/oversight/deliveries';
import { updateUser } from '@chalkline/domain/users';
import { invite } from '@chalkline/server/modules/users/invites';
import { days } from '@chalkline/server/time';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { createPhone, createSchool, type School } from '../support/school';
import type { TestServer } from '../support/testServer';
import { withFailingSms } from './failSms';

const listFailures = async ({ admin }: School) => (await admin.call(listFailedDeliveries, {})).items;
const listSmsRecipients = async (server: TestServer) =>
  (await server.getSentMessages()).sms.map(({ to }) => to);

const addFailedInvite = async (server: TestServer, school: School) =>
  (await withFailingSms(server, () => school.addStaff({ phone: createPhone() }))).user;

async function addFailedMessage(server: TestServer, school: School) {
  const { parent } = await school.enrolStudent();
  const message = {
    audience: [`user:${parent.user.id}`],
    subject: 'Private',
    body: 'Private',
    channels: ['sms'],
  };
  return withFailingSms(server, () => school.teacher.call(sendMessage, message));
}

test('a failed invite is listed with its cause', async ({ server, school }) => {
  const { name, phone } = await addFailedInvite(server, school);

  expect(await listFailures(school)).toMatchObject([
    {
      userName: name,
      recipient: phone,
      channel: 'sms',
      description: 'Invite',
      lastError: 'The SMS provider answered 402',
    },
  ]);
});

test("a failed message's text stays private", async ({ server, school }) => {
  await addFailedMessage(server, school);

  const failures = await listFailures(school);

  expect(failures).toMatchObject([{ description: 'Message from Tina Teacher' }]);
  expect(JSON.stringify(failures)).not.toContain('Private');
});

test('a retry sends that delivery only', async ({ server, school }) => {
  await addFailedInvite(server, school);
  await addFailedInvite(server, school);
  const [retried, remaining] = await listFailures(school);

  await school.admin.call(retryDelivery, { id: retried.id });

  expect(await listSmsRecipients(server)).toEqual([retried.recipient]);
  expect(await listFailures(school)).toEqual([remaining]);
});

test("retrying all leaves another institution's deliveries alone", async ({ server, school }) => {
  await addFailedInvite(server, await createSchool(server));
  const { phone } = await addFailedInvite(server, school);

  expect(await school.admin.call(retryAllDeliveries, {})).toEqual({ queuedCount: 1 });
  expect(await listSmsRecipients(server)).toEqual([phone]);
});

test('an invite cannot be retried to a number that has been corrected', async ({ server, school }) => {
  const user = await addFailedInvite(server, school);
  const [{ id }] = await listFailures(school);

  await school.admin.call(updateUser, { id: user.id, phone: createPhone() });

  expect((await school.admin.send(retryDelivery, { id })).status).toBe(404);
});

test('an invite that was sent again leaves the list', async ({ server, school }) => {
  invite(server.core, await addFailedInvite(server, school));

  expect(await listFailures(school)).toEqual([]);
});

test('a withdrawn message is not retried', async ({ server, school }) => {
  const { id } = await addFailedMessage(server, school);

  await school.teacher.call(withdrawMessage, { id });

  expect(await school.admin.call(retryAllDeliveries, {})).toEqual({ queuedCount: 0 });
});

test('a failure leaves the list after 30 days', async ({ server, school }) => {
  await addFailedInvite(server, school);

  server.clock.advanceBy(days(30) + 1);

  expect(await listFailures(school)).toEqual([]);
});
