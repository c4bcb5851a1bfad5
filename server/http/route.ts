import type { Checked, Endpoint, Reply } from '@chalkline/domain/endpoint';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Caller, Core, Member, SignedIn } from '../context';
import { readInGroup } from '../db/groupRead';
import { reauthenticate } from './authenticate';
import { commitOnce } from './repeats';
import type { SerializedReply } from './serializedReply';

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

/** A POST's reply is stored for its `Idempotency-Key` as a value, so it cannot be serialized already. */
type HandlerReply<E extends Endpoint> = E['method'] extends 'POST'
  ? Reply<E>
  : Reply<E> | SerializedReply<Reply<E>>;

export interface Route {
  endpoint: Endpoint;
  handle(ctx: Core, input: object, exchange: Exchange): unknown;
}

/** For a handler that waits on something. It opens its own transaction, with `commitOnce`. */
export function asyncRoute<E extends Endpoint>(endpoint: E, handle: Handler<E, Promise<Reply<E>>>): Route {
  return { endpoint, handle: handle as Route['handle'] };
}

/** The handler runs in one transaction. Unless it is a GET, it may write, and honours `Idempotency-Key`. */
export function route<E extends Endpoint>(endpoint: E, handler: Handler<E, HandlerReply<E>>): Route {
  const handle = handler as Route['handle'];
  return {
    endpoint,
    handle(ctx, input, exchange) {
      const work = () => handle(ctx, input, exchange);
      if (endpoint.method !== 'GET') return commitOnce(ctx, exchange.request, work);
      return readInGroup(ctx.db, () => {
        reauthenticate(ctx, endpoint.access);
        return work();
      });
    },
  };
}

export const ok = { ok: true } as const;
