import { getHome } from '@chalkline/domain/home';
import * as api from '@chalkline/domain/messages/messages';
import { moveStudent } from '@chalkline/domain/students';
import { scopedTo } from '@chalkline/server/modules/institutions/records';
import { sendNotice } from '@chalkline/server/modules/messages/notices';
import { expect } from 'vitest';
import { test as apiTest } from '../support/apiTest';

const test = apiTest.extend({
  async thread({ school }, provide) {
    const { teacher, section } = school;
    const { parent } = await school.enrolStudent();
    const { parent: otherParent } = await school.enrolStudent({ name: 'Olive Other' });
    const { id } = await teacher.call(api.sendMessage, {
      audience: [`section:${section.id}`],
      subject: 'Museum visit',
      body: 'Bring lunch',
    });
    await provide({ id, teacher, parent, otherParent });
  },
});

const listInboxBodies = async (client, query = {}) =>
  (await client.call(api.listInbox, query)).items.map(({ body }) => body);
const getUnreadCount = async (client) => (await client.call(api.getInboxStatus, {})).unreadCount;

test('reading marks the message for the reader only', async ({ thread: { id, parent, otherParent } }) => {
  expect((await parent.call(api.markMessageRead, { id })).read).toBe(true);

  expect(await getUnreadCount(parent)).toBe(0);
  expect((await otherParent.call(getHome, {})).messages.unreadCount).toBe(1);
});

test('only the sender sees who has read a message', async ({
  thread: { id, teacher, parent, otherParent },
}) => {
  await parent.call(api.markMessageRead, { id });

  expect((await teacher.call(api.getMessage, { id })).readBy).toEqual([parent.user.id]);
  expect(await teacher.call(api.getDelivery, { id })).toMatchObject({ recipientCount: 4, readCount: 1 });
  expect((await teacher.call(api.listRecipients, { id, filter: 'read' })).items).toMatchObject([
    { id: parent.user.id, localReadAt: '2026-07-01T10:00:00' },
  ]);
  expect((await otherParent.call(api.getMessage, { id })).readBy).toEqual([]);
});

test("the recipients list names a parent's children only where the sender teaches them", async ({
  school,
}) => {
  const otherSection = await school.addSection('Class 6', 'A');
  const { guardianPhone } = await school.enrolStudent();
  await school.enrolStudent({ name: 'Sid Sibling', guardianPhone, sectionId: otherSection.id });
  const { id } = await school.teacher.call(api.sendMessage, {
    audience: [`section:${school.section.id}`],
    body: 'Bring lunch',
  });

  const { items } = await school.teacher.call(api.listRecipients, { id });

  expect(items.find(({ role }) => role === 'parent').detail).toBe('Parent of Sam Student');
});

test('the recipients list hides the new section of a student who moved away from the sender', async ({
  school,
}) => {
  const otherSection = await school.addSection('Class 6', 'A');
  const student = await school.enrolStudent();
  const { id } = await school.teacher.call(api.sendMessage, {
    audience: [`user:${student.client.user.id}`],
    body: 'Bring lunch',
  });
  const getDetail = async () => (await school.teacher.call(api.listRecipients, { id })).items[0].detail;
  expect(await getDetail()).toBe(`Class 5 A · No. ${student.admissionNo}`);

  await school.admin.call(moveStudent, { id: student.id, sectionId: otherSection.id });

  expect(await getDetail()).toBeNull();
});

test('a member of staff who received a message cannot list its recipients', async ({ school }) => {
  const { id } = await school.admin.call(api.sendMessage, { audience: ['staff'], body: 'Meeting' });

  expect((await school.teacher.send(api.listRecipients, { id })).status).toBe(403);
});

test('a reply to an announcement is seen by its sender alone', async ({ school, thread }) => {
  const { id, threadId } = await thread.parent.call(api.replyToMessage, {
    id: thread.id,
    body: 'May I come?',
  });

  expect(threadId).toBe(thread.id);
  expect((await thread.teacher.send(api.getMessage, { id })).status).toBe(200);
  expect((await thread.otherParent.send(api.getMessage, { id })).status).toBe(404);
  expect((await school.admin.send(api.getMessage, { id })).status).toBe(404);
  expect((await thread.otherParent.call(api.getConversation, { id: thread.id })).items).toEqual([]);
});

test('the inbox has one row for each conversation', async ({
  thread: { id, teacher, parent, otherParent },
}) => {
  const question = await parent.call(api.replyToMessage, { id, body: 'May I come?' });
  await otherParent.call(api.replyToMessage, { id, body: 'What time?' });
  await teacher.call(api.replyToMessage, { id: question.id, body: 'Yes please' });

  expect(await listInboxBodies(teacher)).toEqual(['Yes please', 'What time?', 'Bring lunch']);
  expect(await listInboxBodies(parent)).toEqual(['Yes please']);
  expect(await listInboxBodies(otherParent)).toEqual(['What time?']);
});

test('a direct message and its replies are one row for its sender', async ({
  school: { admin, teacher },
}) => {
  const { id } = await admin.call(api.sendMessage, { audience: [`user:${teacher.user.id}`], body: 'Free?' });
  await teacher.call(api.replyToMessage, { id, body: 'At two' });

  expect(await listInboxBodies(admin, { filter: 'conversations' })).toEqual(['At two']);
  expect(await listInboxBodies(admin, { filter: 'announcements' })).toEqual([]);
});

test('includeEarlier leaves later replies unread', async ({ thread: { id, teacher, parent } }) => {
  const replies = [];
  for (const body of ['One', 'Two', 'Three'])
    replies.push(await parent.call(api.replyToMessage, { id, body }));

  await teacher.call(api.markMessageRead, { id: replies[1].id, includeEarlier: true });

  expect((await teacher.call(api.listInbox, { filter: 'unread' })).items).toMatchObject([
    { body: 'Three', unreadCount: 1, threadSubject: 'Museum visit' },
  ]);
});

test("search covers one's whole conversation and nobody else's", async ({
  thread: { id, parent, otherParent },
}) => {
  await parent.call(api.replyToMessage, { id, body: 'May I come?' });
  await otherParent.call(api.replyToMessage, { id, body: 'Olive has asthma' });

  expect(await listInboxBodies(parent, { q: 'MUSEUM' })).toEqual(['May I come?']);
  expect(await listInboxBodies(parent, { q: 'asthma' })).toEqual([]);
});

test('a withdrawn message shows no text', async ({ thread: { id, teacher, parent } }) => {
  await teacher.call(api.withdrawMessage, { id });

  expect((await parent.call(api.listInbox, {})).items).toMatchObject([
    { withdrawn: true, subject: null, threadSubject: null, body: '' },
  ]);
  expect(await listInboxBodies(parent, { q: 'lunch' })).toEqual([]);
});

test('a notice comes from the institution and takes no reply', async ({ server, school }) => {
  const { teacher, institution } = school;
  const notice = { subject: 'Payment received', body: 'We received 2,000', link: 'fees' };
  sendNotice(scopedTo(server.core, institution.id), { ...notice, userIds: [teacher.user.id] });

  const [message] = (await teacher.call(api.listMessages, {})).items;

  expect(message).toMatchObject({ ...notice, kind: 'notice', senderName: 'Test School', read: false });
  expect((await teacher.send(api.replyToMessage, { id: message.id, body: 'Thanks' })).status).toBe(409);
});

test.for([
  { body: 'Réunion à l’ÉCOLE', q: "reunion a l'école" },
  { body: 'Meet Zoe at noon', q: 'ZOË' },
  { body: 'Родительское СОБРАНИЕ', q: 'собрание' },
  { body: 'ज़रूरी सूचना', q: 'जरूरी' },
])('searching for $q finds $body', async ({ body, q }, { school: { admin, teacher } }) => {
  for (const text of [body, 'Fire drill'])
    await admin.call(api.sendMessage, { audience: ['staff'], body: text });
  expect(await listInboxBodies(teacher, { q })).toEqual([body]);
});
