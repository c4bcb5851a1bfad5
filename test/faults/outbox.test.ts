import { sendMessage } from '@chalkline/domain/messages/messages';
import { expect, vi } from 'vitest';
import { test } from '../support/apiTest';

test('an SMS is sent once, however long its status cannot be stored', async ({ server, school }) => {
  const { parent } = await school.enrolStudent();
  await server.outbox.flush();
  vi.spyOn(server.core.log, 'error').mockReturnValue();
  const sendSms = vi.spyOn(server.core.sms, 'send').mockImplementationOnce(async () => {
    server.db.connection.pragma('query_only = ON');
  });
  await school.admin.call(sendMessage, {
    audience: [`user:${parent.user.id}`],
    body: 'Hello',
    channels: ['sms'],
  });

  for (let flushCount = 0; flushCount < 3; flushCount++) await server.outbox.flush();
  server.db.connection.pragma('query_only = OFF');
  await server.outbox.flush();

  expect(sendSms).toHaveBeenCalledOnce();
  expect(server.db.column(`SELECT status FROM outbox WHERE purpose = 'notice'`)).toEqual(['sent']);
});
