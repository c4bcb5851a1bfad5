import { SendFailure } from '@chalkline/server/adapters/senders';
import type { TestServer } from '../support/testServer';

/** Runs `action`, and has the provider permanently refuse every SMS that it queues. */
export async function withFailingSms<Result>(
  server: TestServer,
  action: () => Promise<Result>,
): Promise<Result> {
  const { sms } = server.core;
  const { send } = sms;
  await server.outbox.flush();
  sms.send = () => Promise.reject(new SendFailure('The SMS provider answered 402', true));
  const result = await action();
  await server.outbox.flush();
  sms.send = send;
  return result;
}
