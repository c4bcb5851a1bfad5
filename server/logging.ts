import type { FastifyServerOptions } from 'fastify';
import type { Settings } from './settings';

/** Their messages name tables, constraints and HTTP statuses, never a request's values. */
const typesWithSafeMessages = new Set(['SqliteError', 'GatewayError']);

type LoggedError = { type: string; message: string; stack: string; code?: string; cause?: LoggedError };

/** Any other error's message and properties are dropped, since they can quote a password, mark or amount. */
export function serializeError(error: unknown): LoggedError {
  // A SqliteError that a worker thread throws arrives as a plain object with only its `code`.
  if (!(error instanceof Error))
    return { type: typeof error, code: (error as Partial<LoggedError> | null)?.code, message: '', stack: '' };
  const { code, syscall, message, stack = '', cause } = error as NodeJS.ErrnoException;
  const type = error.constructor.name;
  const frames = stack.replace(`: ${message}`, '').match(/^ {4}at .+$/gm) ?? [];
  return {
    type,
    code,
    message: syscall || typesWithSafeMessages.has(type) ? message : '',
    stack: frames.join('\n'),
    cause: cause === undefined ? undefined : serializeError(cause),
  };
}

export const getLoggerOptions = ({ LOG_LEVEL }: Settings): FastifyServerOptions['logger'] => ({
  level: LOG_LEVEL,
  stream: process.stdout,
  serializers: {
    err: serializeError,
    req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }),
  },
});
