import { constants as zlibConstants } from 'node:zlib';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import jwt from '@fastify/jwt';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Core, Parts } from './context';
import { signingKeyOf } from './dataDir';
import { notFound, replyWithError } from './http/errors';
import { registerRoutes } from './http/register';
import { createTokens } from './http/tokens';
import { webApp } from './http/webApp';
import { createTimer } from './jobs/timer';
import { getLoggerOptions } from './logging';
import { waitForImports } from './modules/imports/runner';
import { jobs, routes } from './modules/index';
import { createDispatcher } from './modules/outbox/dispatcher';

export type Server = Awaited<ReturnType<typeof buildServer>>;

/** Assembles the server without listening. Jobs start when it listens. */
export async function buildServer(parts: Parts, webRoot?: string) {
  const { settings, clock } = parts;
  const app = Fastify({
    logger: getLoggerOptions(settings),
    // Addresses hold search terms and the tokens of links.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY,
    routerOptions: { maxParamLength: 2000 },
    frameworkErrors: replyWithError,
    // A request that reaches an open connection during shutdown is served like any other.
    return503OnClosing: false,
  });
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw notFound('Route');
  });

  const secret = signingKeyOf(settings.DATA_DIR);
  // Expiry is checked against the clock that was handed in.
  await app.register(jwt, { secret, verify: { ignoreExpiration: true } });
  await app.register(cookie, { hook: false });
  await app.register(rateLimit, { global: false });
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 32 * 1024,
    // Up to this size, a stream costs more than the compression does.
    syncThreshold: 256 * 1024,
    zlibOptions: { level: zlibConstants.Z_BEST_SPEED },
    globalDecompression: false,
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Chalkline', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  const core: Core = {
    ...parts,
    log: app.log,
    tokens: createTokens(app.jwt, secret, clock),
    wakeOutbox: () => outbox.wake(),
  };
  const outbox = createDispatcher(core);
  const timer = createTimer(core, jobs);

  await app.register(async (api) => {
    await api.register(multipart);
    registerRoutes(api, core, routes);
  });
  if (webRoot) await app.register(webApp, { root: webRoot });

  app.addHook('onListen', async () => timer.start());
  app.addHook('onClose', async () => {
    await Promise.all([timer.stop(), outbox.stop(), waitForImports(core)]);
  });
  return { app, core, outbox, timer };
}
