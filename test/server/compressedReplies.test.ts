import { gzipSync } from 'node:zlib';
import { httpGateway } from '@chalkline/server/adapters/gateway';
import { httpSmsSender } from '@chalkline/server/adapters/httpSms';
import { readSettings } from '@chalkline/server/settings';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

/** A provider that compresses whenever HTTP allows it, which includes a request without Accept-Encoding. */
async function startProvider(body: object) {
  const app = Fastify({ forceCloseConnections: true });
  app.get('/*', ({ headers }, reply) =>
    (headers['accept-encoding'] ?? 'gzip').includes('gzip')
      ? reply.header('content-encoding', 'gzip').send(gzipSync(JSON.stringify(body)))
      : reply.send(body),
  );
  onTestFinished(() => app.close());
  return app.listen({ host: '127.0.0.1', port: 0 });
}

test.for(['{}', '{"Accept-Encoding":"gzip"}'])(
  'the reply of an SMS provider that may compress is read, with SMS_HEADERS %s',
  async (SMS_HEADERS) => {
    const url = await startProvider({ messages: Array(20).fill({ status: 'Accepted' }) });
    const sender = httpSmsSender(
      readSettings({ SMS_URL: `${url}/send`, SMS_HEADERS, SMS_OK_PATTERN: 'Accepted' }),
    );

    const sending = sender.send({ to: '+919000000001', purpose: 'notice', text: 'No school today' });

    await expect(sending).resolves.toBeUndefined();
  },
);

test('the reply of a gateway that may compress is read', async () => {
  const GATEWAY_URL = await startProvider({
    status: 'succeeded',
    amount: 5000,
    amount_received: 5000,
    currency: 'INR',
  });
  const gateway = httpGateway(
    readSettings({ GATEWAY_URL, GATEWAY_API_KEY: 'key', GATEWAY_WEBHOOK_SECRET: 'secret' }),
  );

  expect(await gateway.getOrderState('order')).toMatchObject({ amount: 5000 });
});
