import type { ErrorBody } from '@chalkline/domain/endpoint';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** A request that is turned down on purpose. Its message is shown to the user. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export const unreadable = (message: string) => new Refusal(400, 'unreadable', message);
export const unauthorized = (message = 'Sign in to continue.') => new Refusal(401, 'unauthorized', message);
export const forbidden = (message = 'Your role does not allow this.') =>
  new Refusal(403, 'forbidden', message);
export const notFound = (what: string) => new Refusal(404, 'not_found', `${what} not found.`);
export const conflict = (message: string, code = 'conflict') => new Refusal(409, code, message);
export const notSetUp = (message: string) => conflict(message, 'not_set_up');
export const tooLarge = (message: string) => new Refusal(413, 'too_large', message);
export const invalid = (field: string, message: string) =>
  new Refusal(422, 'invalid', message, { [field]: message });
/** A value that another record already has. */
export const taken = (field: string, message: string) =>
  new Refusal(409, 'taken', message, { [field]: message });
export const tooOften = (message: string) => new Refusal(429, 'too_often', message);

/** The record, or a 404 that reads the same whether it is absent or out of scope. */
export function found<Row>(row: Row | null | undefined, what: string): Row {
  if (row == null) throw notFound(what);
  return row;
}

// SQLite reports only ENOSPC as FULL. A quota or a file size limit is IOERR_WRITE.
const diskFullCodes = new Set([
  'ENOSPC',
  'EDQUOT',
  'EFBIG',
  'SQLITE_FULL',
  'SQLITE_IOERR_WRITE',
  'SQLITE_IOERR_SHMSIZE',
]);

function asRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.code === 'SQLITE_CONSTRAINT_TRIGGER') return conflict(error.message);
  if (diskFullCodes.has(error.code)) {
    return new Refusal(
      507,
      'disk_full',
      "The server's disk is full or failing, so nothing was saved. Tell the office.",
    );
  }
  if (error.statusCode === 413) return tooLarge('That is too large to send.');
  if (error.statusCode && error.statusCode < 500) return unreadable('The request could not be read.');
  return undefined;
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, code, message, fields } =
    asRefusal(error) ?? new Refusal(500, 'server_error', 'Something went wrong on the server.');
  if (statusCode >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  return reply.code(statusCode).send({ code, message, fields } satisfies ErrorBody);
}
