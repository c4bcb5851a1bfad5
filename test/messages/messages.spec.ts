import { listMessages, replyToMessage, sendMessage } from '@chalkline/domain/messages/messages';
import { scopedTo } from '@chalkline/server/modules/institutions/records';
import { sendNotice } from '@chalkline/server/modules/messages/notices';
import { expect } from '@playwright/test';
import { fillFields, getButton, getField, getVisibleText, pressButton, test } from '../support/browserTest';

test('without push permission, a new message appears in the list with no refresh', async ({
  server,
  school,
  signInAs,
}) => {
  const page = await signInAs(school.teacher, 'messages');
  await expect(getVisibleText(page, 'No messages yet')).toBeVisible();

  await school.admin.call(sendMessage, { audience: ['staff'], body: 'Fire drill' });

  await expect(getButton(page, /^Unread, Asha Admin, Fire drill/)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
  expect((await server.getSentMessages()).push).toEqual([]);
});

test('a reply that fails keeps its text, and is sent on the next try', async ({ school, signInAs }) => {
  const { parent } = await school.enrolStudent();
  const { id } = await school.admin.call(sendMessage, { audience: ['all'], body: 'Museum visit' });
  const page = await signInAs(parent, `messages/${id}`);
  await page.route(`**${replyToMessage.path.replace(':id', id)}`, (route) => route.abort(), { times: 1 });

  await fillFields(page, { Reply: 'May I come?' });
  await pressButton(page, 'Send reply');
  await expect(getVisibleText(page, 'Could not save, try again')).toBeVisible();
  await pressButton(page, 'Send reply');

  await expect(getField(page, 'Reply')).toHaveValue('');
  await expect(getVisibleText(page, 'May I come?')).toBeVisible();
});

test('the office finds one person and sends with an SMS copy', async ({ school, signInAs }) => {
  const { parent } = await school.enrolStudent();
  const page = await signInAs(school.admin, 'messages/new');

  await pressButton(page, 'Add a person');
  await fillFields(page, { 'Search by name': 'parent' });
  await pressButton(page, /^Parent of Sam Student/);
  await fillFields(page, { Message: 'Please call the office' });
  await page.getByRole('switch', { name: 'SMS copy' }).click();
  await pressButton(page, 'Send');

  await expect(getVisibleText(page, '1 sent')).toBeVisible();
  expect((await parent.call(listMessages, {})).items).toMatchObject([{ kind: 'direct', channels: ['sms'] }]);
});

test("a notice's button opens the screen that it links to", async ({ server, school, signInAs }) => {
  sendNotice(scopedTo(server.core, school.institution.id), {
    userIds: [school.teacher.user.id],
    subject: 'Diary reminder',
    body: 'See that week',
    link: 'diary?date=2026-06-10',
  });
  const page = await signInAs(school.teacher, 'messages');

  await pressButton(page, /Diary reminder/);
  await pressButton(page, 'Open diary');

  await expect(getVisibleText(page, '8 Jun – 14 Jun')).toBeVisible();
});
