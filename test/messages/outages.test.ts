import { once } from 'node:events';
import { createServer } from 'node:net';
import * as api from '@chalkline/domain/messages/messages';
import { updateMe } from '@chalkline/domain/users';
import { days, minutes } from '@chalkline/server/time';
import { expect, onTestFinished, test } from 'vitest';
import { startSmsServer } from '../../dev/standIns/smsServer';
import { startSmtpServer } from '../../dev/standIns/smtpServer';
import { createSchool } from '../support/school';
import { createTestServer, type TestServerOptions } from '../support/testServer';

const body = 'शाळा बंद & "closed" {to}\nSecond line';
const startersByChannel = { sms: startSmsServer, email: startSmtpServer };

async function createScenario(options: TestServerOptions) {
  const server = await createTestServer(options);
  onTestFinished(() => server.close());
  const { admin, enrolStudent } = await createSchool(server);
  const { parent } = await enrolStudent();
  const send = (channel, subject?) =>
    admin.send(api.sendMessage, { audience: [`user:${parent.user.id}`], subject, body, channels: [channel] });
  return { server, admin, parent, send };
}

/** Sends one copy while the channel's server is down. */
async function sendDuringOutage(channel: 'sms' | 'email', subject?: string) {
  const { port, settings, close } = await startersByChannel[channel](() => undefined);
  const { server, admin, parent, send } = await createScenario({ settings });
  await server.outbox.flush();
  await close();
  const { id } = (await send(channel, subject)).body;
  await server.outbox.flush();

  const received = [];
  async function advanceAndFlush(durationMs: number) {
    server.clock.advanceBy(durationMs);
    await server.outbox.flush();
  }
  async function endOutage() {
    const standIn = await startersByChannel[channel]((message) => received.push(message), port);
    onTestFinished(() => standIn.close());
    await advanceAndFlush(minutes(10));
  }
  const getCopy = async () => (await admin.call(api.listRecipients, { id })).items[0][channel];
  return { id, admin, parent, received, advanceAndFlush, endOutage, getCopy };
}

test.for(['sms', 'email'])(
  'an %s copy waits out an outage, then arrives once and unchanged',
  async (channel) => {
    const { received, advanceAndFlush, endOutage, getCopy } = await sendDuringOutage(channel);
    expect(await getCopy()).toEqual({
      status: 'waiting',
      detail: expect.stringContaining('could not be reached'),
    });

    await endOutage();
    await advanceAndFlush(minutes(10));

    expect(received).toMatchObject([{ text: body }]);
    expect(await getCopy()).toEqual({ status: 'sent', detail: null });
  },
);

test('a copy that failed after three days can be retried', async () => {
  const { id, admin, received, advanceAndFlush, endOutage } = await sendDuringOutage('sms');
  await advanceAndFlush(days(4));
  expect((await admin.call(api.getDelivery, { id })).copies).toEqual([
    { channel: 'sms', sent: 0, waiting: 0, failed: 1 },
  ]);
  await endOutage();

  await admin.call(api.retryCopies, { id });
  await advanceAndFlush(0);

  expect(received).toHaveLength(1);
});

test('withdrawing a message cancels its waiting copies', async () => {
  const { id, admin, received, endOutage } = await sendDuringOutage('sms');

  await admin.call(api.withdrawMessage, { id });
  await endOutage();

  expect(received).toEqual([]);
});

test('turning a channel off cancels the copies that are waiting on it', async () => {
  const { parent, received, endOutage, getCopy } = await sendDuringOutage('sms');

  await parent.call(updateMe, { notifications: { sms: false } });
  await endOutage();

  expect(received).toEqual([]);
  expect((await getCopy()).status).toBe('cancelled');
});

test('a line break in the subject adds no mail header', async () => {
  const { parent, received, endOutage } = await sendDuringOutage('email', 'Trip\r\nBcc: spy@example.test');

  await endOutage();

  expect(received).toEqual([{ to: parent.user.email, subject: 'Trip Bcc: spy@example.test', text: body }]);
});

test('a mail server that never greets holds up neither the request nor an SMS', async () => {
  const sockets = [];
  const silentServer = createServer((socket) => sockets.push(socket)).listen(0, '127.0.0.1');
  await once(silentServer, 'listening');
  const smsTexts = [];
  const { send } = await createScenario({
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${silentServer.address().port}`,
      MAIL_FROM: 'office@example.test',
    },
    parts: { sms: { send: async ({ text }) => void smsTexts.push(text) } },
  });
  onTestFinished(() => {
    silentServer.close();
    sockets.forEach((socket) => socket.destroy());
  });

  expect((await send('email')).status).toBe(200);
  await send('sms');

  await expect.poll(() => smsTexts, { timeout: 8000 }).toContain(body);
});

test('asking for a channel that is not set up is 409', async () => {
  const { send } = await createScenario({ parts: { sms: undefined } });

  expect(await send('sms')).toMatchObject({ status: 409, body: { code: 'not_set_up' } });
});
