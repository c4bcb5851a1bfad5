import proxy from '@fastify/http-proxy';
import type { FastifyPluginAsync } from 'fastify';

/** Serves the app from the API's origin, as the release does, so cookies work and CORS is not needed. */
export const createMetroProxy =
  (metroPort: string): FastifyPluginAsync =>
  async (app) => {
    await app.register(proxy, {
      upstream: `http://localhost:${metroPort}`,
      websocket: true,
      httpMethods: ['GET'],
      replyOptions: {
        // Off loopback, Metro refuses a request whose Origin differs from its Host, and a font request has an Origin.
        rewriteRequestHeaders: (request, headers) => ({ ...headers, host: request.headers.host }),
      },
      async preHandler(request, reply) {
        if (request.url === '/') return reply.redirect('/app/');
        return request.headers.authorization ? reply.callNotFound() : undefined;
      },
    });
  };
