import type { Checked, Endpoint, Reply } from '@chalkline/domain/endpoint';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Caller, Core, Member, SignedIn } from '../context';
import { commitOnce } from './repeats';

type ContextFor<E extends Endpoint> = E['access'] extends 'public'
  ? Core
  : E['access'] extends 'signedIn'
    ? SignedIn
    : 'trustAdmin' extends E['access'][number]
      ? Caller
      : Member;

export interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
}

type Handler<E extends Endpoint, Result> = (
  ctx: ContextFor<E>,
  input: Checked<E>,
  exchange: Exchange,
) => Result;

export interface Route {
  endpoint: Endpoint;
  handle(ctx: Core, input: object, exchange: Exchange): unknown;
}

/** For a handler that waits on something. It opens its own transaction, with `commitOnce`. */
export function asyncRoute<E extends Endpoint>(endpoint: E, handle: Handler<E, Promise<Reply<E>>>): Route {
  return { endpoint, handle: handle as Route['handle'] };
}

/** Unless it is a GET, the handler runs in one transaction and honours `Idempotency-Key`. */
export function route<E extends Endpoint>(endpoint: E, handler: Handler<E, Reply<E>>): Route {
  const handle = handler as Route['handle'];
  if (endpoint.method === 'GET') return { endpoint, handle };
  return {
    endpoint,
    handle: (ctx, input, exchange) => commitOnce(ctx, exchange.request, () => handle(ctx, input, exchange)),
  };
}

export const ok = { ok: true } as const;
