import { deepStrictEqual } from 'node:assert';
import { SerializedReply } from '@chalkline/server/http/serializedReply';
import type { FastifyInstance } from 'fastify';

/** The server sends a `SerializedReply` unchecked. In tests, one that its schema would change is a 500. */
export function checkSerializedReplies(app: FastifyInstance): void {
  app.addHook('preSerialization', async (request, _reply, payload) => {
    if (!(payload instanceof SerializedReply)) return payload;
    const body = JSON.parse(payload.json);
    deepStrictEqual(body, request.routeOptions.config.endpoint.reply.parse(body));
    return payload;
  });
}
