import type { Push, PushSender } from '@chalkline/server/adapters/senders';
import type { FastifyInstance } from 'fastify';

/** Stands in for a push service: holds each push until dev/app/localPushGateway.ts collects it. */
export function createPushRelay() {
  const pushesByToken = new Map<string, Push[]>();

  const sender: PushSender = {
    async send(push) {
      pushesByToken.get(push.token)?.push(push);
    },
  };

  async function registerRoutes(app: FastifyInstance) {
    app.get<{ Params: { token: string } }>(
      '/dev/push/:token',
      { schema: { hide: true } },
      (request, reply) => {
        const pushes = pushesByToken.get(request.params.token) ?? [];
        pushesByToken.set(request.params.token, []);
        return reply.header('cache-control', 'no-store').send(pushes);
      },
    );
  }

  return { sender, registerRoutes };
}
