import { existsSync } from 'node:fs';
import path from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

// `publishWebBuild` has already compressed the files.
const routeOptions = { schema: { hide: true }, compress: false } as const;

/** Serves the browser build under /app/, if there is one. */
export async function webApp(app: FastifyInstance, { root }: { root: string }) {
  if (!existsSync(path.join(root, 'index.html'))) return;

  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(staticFiles, { root, serve: false, preCompressed: true });

  for (const entrance of ['/', '/app'])
    app.get(entrance, routeOptions, (_, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', routeOptions, (request, reply) => {
    const file = request.params['*'];
    const namedByContent = /^(_expo|assets)\//.test(file);
    if (namedByContent) return reply.sendFile(file, { maxAge: '1y', immutable: true });
    return reply.sendFile(path.extname(file) ? file : 'index.html');
  });
}
