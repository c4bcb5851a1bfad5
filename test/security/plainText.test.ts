import { downloadFile, uploadFile } from '@chalkline/domain/files';
import { sendMessage } from '@chalkline/domain/messages/messages';
import { listStudents } from '@chalkline/domain/students';
import { expect, onTestFinished } from 'vitest';
import { startSmsServer } from '../../dev/standIns/smsServer';
import { startSmtpServer } from '../../dev/standIns/smtpServer';
import { test } from '../support/apiTest';
import { createEmptyInstitution, createSchool } from '../support/school';
import { createTestServer } from '../support/testServer';
import { syntaxText } from './support/edgeValues';

async function createServerWith(standIn) {
  const server = await createTestServer({ settings: standIn.settings });
  onTestFinished(async () => {
    await server.close();
    await standIn.close();
  });
  return server;
}

test('a name full of syntax is stored as typed, and found by searching for it', async ({ school }) => {
  await school.enrolStudent();
  await school.enrolStudent({ name: syntaxText });

  expect((await school.admin.call(listStudents, { q: syntaxText })).items).toMatchObject([
    { name: syntaxText },
  ]);
});

test('the text of a message adds no parameter to the SMS request', async () => {
  const received = [];
  const server = await createServerWith(await startSmsServer((sms) => received.push(sms)));
  const school = await createSchool(server);
  const { id, phone } = (await school.enrolStudent()).parent.user;

  await school.admin.call(sendMessage, { audience: [`user:${id}`], body: syntaxText, channels: ['sms'] });
  await server.outbox.flush();

  expect(received).toContainEqual({ to: phone, text: syntaxText });
});

test("an institution's name adds no header to its invites", async () => {
  const received = [];
  const server = await createServerWith(await startSmtpServer((mail) => received.push(mail)));

  const { admin } = await createEmptyInstitution(server, { name: 'Hill\r\nBcc: other@example.test' });
  await server.outbox.flush();

  expect(received).toMatchObject([
    { to: admin.user.email, subject: 'Hill Bcc: other@example.test invites you to Chalkline' },
  ]);
});

test('a file named as a page downloads as a text attachment', async ({ school: { teacher } }) => {
  const file = { name: 'notes".html', content: 'Notes <script>alert(1)</script>' };
  const { id } = await teacher.call(uploadFile, {}, { file });

  expect((await teacher.send(downloadFile, { id, name: 'notes.html' })).headers).toMatchObject({
    'content-type': 'text/plain; charset=utf-8',
    'content-disposition': expect.stringMatching(/^attachment; .*\.html\.txt"?$/),
    'x-content-type-options': 'nosniff',
  });
});
