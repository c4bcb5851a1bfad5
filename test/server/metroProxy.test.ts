import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { createMetroProxy } from '../../dev/metroProxy';

test('the dev proxy passes on the Host that a phone used', async () => {
  const metro = Fastify().get('/font.ttf', async (request) => request.headers.host);
  const { port } = new URL(await metro.listen({ host: 'localhost', port: 0 }));
  const app = Fastify().register(createMetroProxy(port));
  onTestFinished(async () => {
    await app.close();
    await metro.close();
  });

  const response = await app.inject({ url: '/font.ttf', headers: { host: 'laptop.test:3000' } });

  expect(response.body).toBe('laptop.test:3000');
});
