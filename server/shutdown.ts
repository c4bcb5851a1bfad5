import type { FastifyInstance } from 'fastify';

const drainTimeoutMs = 25_000;

/** Stops listening, and resolves once the requests in flight have been answered or have timed out. */
export async function drainAndClose(app: FastifyInstance): Promise<void> {
  // close() ends only the connections that are idle now. The others would be kept alive after their reply.
  const idleSweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => {
    app.log.warn('Shutdown timed out. Closing the open connections');
    app.server.closeAllConnections();
  }, drainTimeoutMs);
  await app.close();
  clearInterval(idleSweep);
  clearTimeout(deadline);
}

/** Aborts on the first SIGINT or SIGTERM. Later ones are ignored: npm forwards a terminal's signal again. */
export function createShutdownSignal(): AbortSignal {
  const controller = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM']) process.on(name, () => controller.abort());
  return controller.signal;
}
