import { takesJson, type Endpoint } from '@chalkline/domain/endpoint';
import { fieldErrors } from '@chalkline/domain/fields';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Core, SignedIn } from '../context';
import { minutes } from '../time';
import { authenticate } from './authenticate';
import { Refusal, tooOften } from './errors';
import type { Route } from './route';
import { SerializedReply } from './serializedReply';

declare module 'fastify' {
  interface FastifyRequest {
    signedIn: SignedIn | null;
  }
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

// Signing in is counted by network address, which a whole school shares; the rest by User.
const requestsPerMinute = { signIn: 6000, send: 300, upload: 120 };

const noFields = z.object({});

function schemaOf(endpoint: Endpoint): FastifySchema {
  const { path, summary, access, input, reply, uploadMegabytes } = endpoint;
  const params = path.match(/(?<=:)\w+/g)?.map((name) => [name, z.string()] as const);
  return {
    summary,
    description: `Access: ${[access].flat().join(', ')}`,
    tags: [path.split('/')[1] ?? ''],
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(params && { params: z.object(Object.fromEntries(params)) }),
    ...(takesJson(endpoint) ? { body: input ?? noFields } : input && { querystring: input }),
    ...(uploadMegabytes && { consumes: ['multipart/form-data'] }),
    ...(reply && { response: { 200: reply } }),
  };
}

/** Compiles at first use, so that start-up does not pay for every route. */
function compileLazily(schema: z.ZodType) {
  let compiledSchema: z.ZodType | undefined;
  return () => (compiledSchema ??= z.compile(schema));
}

function check(schema: z.ZodType, data: unknown) {
  const result = schema.safeParse(data ?? {});
  if (result.success) return { value: result.data };
  const fields = fieldErrors(result.error);
  const first = Object.entries(fields).at(-1);
  return { error: new Refusal(422, 'invalid', first?.join(': ') ?? 'Check the values.', fields) };
}

function rateLimitOf({ limit }: Endpoint) {
  return (
    limit && {
      max: requestsPerMinute[limit],
      timeWindow: minutes(1),
      keyGenerator: (request: FastifyRequest) => request.signedIn?.user?.id ?? request.ip,
      errorResponseBuilder: () => tooOften('Too many requests. Wait a minute and try again.'),
    }
  );
}

function registerRoute(api: FastifyInstance, core: Core, { endpoint, handle }: Route): void {
  const { method, path, access, input } = endpoint;
  const source = takesJson(endpoint) ? 'body' : 'query';
  api.route({
    method,
    url: path,
    schema: schemaOf(endpoint),
    exposeHeadRoute: false,
    config: { endpoint, rateLimit: rateLimitOf(endpoint) },
    onRequest(request, reply, next) {
      reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
      if (access !== 'public') request.signedIn = authenticate(core, access, request.headers.authorization);
      next();
    },
    preHandler(_request, _reply, next) {
      if (method !== 'GET' && core.db.externalWrite) void core.db.externalWrite.then(() => next());
      else next();
    },
    handler: (request, reply) =>
      handle(request.signedIn ?? core, Object.assign({}, input && request[source], request.params), {
        request,
        reply,
      }),
  });
}

/** Many HTTP clients send a JSON content type with every request, which Fastify refuses when there is no body. */
function acceptEmptyJsonBody(api: FastifyInstance): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    parseJson(request, body || '{}', done),
  );
}

export function registerRoutes(api: FastifyInstance, core: Core, routes: Route[]): void {
  acceptEmptyJsonBody(api);
  api.decorateRequest('signedIn', null);
  api.setValidatorCompiler<z.ZodType>(({ schema }) => {
    const getSchema = compileLazily(schema);
    return (data) => check(getSchema(), data);
  });
  api.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const getSchema = compileLazily(schema);
    return (data) => (data instanceof SerializedReply ? data.json : JSON.stringify(getSchema().parse(data)));
  });
  api.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.endpoint?.access.length)
      throw new Error(`${String(method)} ${url} does not say who may call it.`);
  });

  for (const route of routes.filter(({ endpoint }) => !endpoint.rawBody)) registerRoute(api, core, route);

  // Body parsers belong to a Fastify scope, so raw-body routes get their own.
  api.register(async (rawApi) => {
    rawApi.removeAllContentTypeParsers();
    rawApi.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
    for (const route of routes.filter(({ endpoint }) => endpoint.rawBody)) registerRoute(rawApi, core, route);
  });
}
