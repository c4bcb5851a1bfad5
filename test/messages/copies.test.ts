import { logout } from '@chalkline/domain/auth';
import { listInbox, listRecipients, sendMessage } from '@chalkline/domain/messages/messages';
import { updateMe } from '@chalkline/domain/users';
import { scopedTo } from '@chalkline/server/modules/institutions/records';
import { addAccount } from '@chalkline/server/modules/users/accounts';
import { expect, onTestFinished } from 'vitest';
import { UserClient } from '../../dev/apiClient';
import { startSmsServer } from '../../dev/standIns/smsServer';
import { addPublishedExam, createMark } from '../exams/fixtures';
import { createDebtor } from '../fees/support';
import { test } from '../support/apiTest';
import { createPhone, createSchool } from '../support/school';
import { createTestServer } from '../support/testServer';

const content = { subject: 'Scored 47', body: 'Dues are 5,123 & rising', channels: ['sms', 'email'] };

/** Returns what left the server because of this message. */
async function sendAndCollect(server, sender, ...recipients) {
  const sent = await server.getSentMessages();
  for (const messages of Object.values(sent)) messages.length = 0;
  const audience = recipients.map(({ user }) => `user:${user.id}`);
  const { id } = await sender.call(sendMessage, { ...content, audience });
  return { id, ...(await server.getSentMessages()) };
}

test('a push carries none of the typed text', async ({ server, school: { admin, teacher } }) => {
  await teacher.call(updateMe, { pushToken: 'phone' });

  const { id, push } = await sendAndCollect(server, admin, teacher);

  expect(push).toEqual([
    {
      token: 'phone',
      title: 'New message from Asha Admin',
      body: 'Test School',
      data: { messageId: id, userId: teacher.user.id },
    },
  ]);
});

test('each device gets a push until it signs out', async ({ server, school: { admin, teacher } }) => {
  const tablet = new UserClient(server, teacher.user.id);
  await teacher.call(updateMe, { pushToken: 'phone' });
  await tablet.call(updateMe, { pushToken: 'tablet' });
  const collectTokens = async () =>
    (await sendAndCollect(server, admin, teacher)).push.map(({ token }) => token);

  expect(await collectTokens()).toEqual(['phone', 'tablet']);
  await tablet.call(logout, {});
  expect(await collectTokens()).toEqual(['phone']);
});

test.for(['push', 'sms', 'email'])(
  'turning %s off stops that channel only',
  async (channel, { server, school }) => {
    const { parent } = await school.enrolStudent();
    await parent.call(updateMe, { pushToken: 'phone', notifications: { [channel]: false } });

    const { push, sms, email } = await sendAndCollect(server, school.admin, parent);

    const expectedCounts = { push: 1, sms: 1, email: 1, [channel]: 0 };
    expect({ push: push.length, sms: sms.length, email: email.length }).toEqual(expectedCounts);
  },
);

test('two users with one phone share one SMS', async ({ server, school }) => {
  const { parent } = await school.enrolStudent();
  const samePerson = await school.addStaff({ phone: parent.user.phone });

  const { id, sms } = await sendAndCollect(server, school.admin, parent, samePerson);

  expect(sms).toMatchObject([{ to: parent.user.phone, text: content.body }]);
  const { items } = await school.admin.call(listRecipients, { id });
  expect(items.map((recipient) => recipient.sms.status)).toEqual(['sent', 'sent']);
});

test('the sender is told why a copy was skipped', async ({ server, school: { admin, teacher } }) => {
  await teacher.call(updateMe, { notifications: { email: false } });

  const { id } = await sendAndCollect(server, admin, teacher);

  expect((await admin.call(listRecipients, { id })).items).toMatchObject([
    {
      sms: { status: 'skipped', detail: 'No phone number' },
      email: { status: 'skipped', detail: 'Turned off' },
    },
  ]);
});

async function broadcastToStaff(server, school) {
  const ctx = scopedTo(server.core, school.institution.id);
  const staff = server.db.transaction(() =>
    Array.from({ length: 520 }, () =>
      addAccount(ctx, { role: 'faculty', name: 'Staff', phone: createPhone() }),
    ),
  );
  await school.admin.call(sendMessage, { ...content, audience: ['staff'], channels: ['sms'] });
  return staff;
}

test('a broadcast of several batches sends one SMS to each phone', async ({ server, school }) => {
  const staff = await broadcastToStaff(server, school);

  const { sms } = await server.getSentMessages();

  expect(sms.map(({ to }) => to).sort()).toEqual(staff.map(({ phone }) => phone));
});

test("a broadcast is in its recipients' inboxes only", async ({ server, school }) => {
  const { parent } = await school.enrolStudent();

  await broadcastToStaff(server, school);

  expect((await school.teacher.call(listInbox, {})).items).toMatchObject([{ unreadCount: 1 }]);
  expect((await parent.call(listInbox, {})).items).toEqual([]);
});

test('an SMS copy is put into the template that is set', async () => {
  const texts = [];
  const smsServer = await startSmsServer(({ text }) => texts.push(text));
  const server = await createTestServer({
    settings: { ...smsServer.settings, SMS_NOTICE_TEXT: '{institution}: {text}' },
  });
  onTestFinished(async () => {
    await server.close();
    await smsServer.close();
  });
  const school = await createSchool(server);

  await sendAndCollect(server, school.admin, (await school.enrolStudent()).parent);

  expect(texts.at(-1)).toBe(`Test School: ${content.body}`);
});

test('the pushes for a payment and for results carry no figure', async ({ server, school }) => {
  const debtor = await createDebtor(school);
  await debtor.parent.call(updateMe, { pushToken: 'phone' });
  await debtor.payAtCounter(2000);
  await addPublishedExam(school, [createMark(debtor, 47)]);

  expect((await server.getSentMessages()).push.map(({ title, body }) => [title, body])).toEqual([
    ['Payment received', 'Test School'],
    ['Results published: Mathematics', 'Test School'],
  ]);
});
