import type { z } from 'zod';
import type { Access } from './access';

/** One route, declared once for the server, the app's forms and the OpenAPI document. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** The JSON body of a POST or PUT; otherwise, and for an upload, the query. */
  input?: z.ZodType<object, object>;
  /** Absent when the reply is a file. Fields that it does not name never leave the server. */
  reply?: z.ZodType;
  /** The app keeps the last reply for reading offline. */
  saved?: true;
  limit?: 'signIn' | 'send' | 'upload';
  /** Takes a multipart `file` of at most this many megabytes. */
  uploadMegabytes?: number;
  /** The handler reads `request.body` as unparsed bytes, as checking a signature requires. */
  rawBody?: true;
}

export const endpoint = <const E extends Endpoint>(declared: E) => declared;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;
type Params<E extends Endpoint> = Record<ParamNames<E['path']>, string>;

/** What a caller hands over: the path's parameters and the input's fields, side by side. */
export type Input<E extends Endpoint> = E extends { input: z.ZodType }
  ? Params<E> & z.input<E['input']>
  : Params<E>;
export type Checked<E extends Endpoint> = E extends { input: z.ZodType }
  ? Params<E> & z.output<E['input']>
  : Params<E>;
export type Reply<E extends Endpoint> = E extends { reply: z.ZodType } ? z.output<E['reply']> : unknown;

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export interface ErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
}

export const takesJson = ({ method, uploadMegabytes, rawBody }: Endpoint) =>
  (method === 'POST' || method === 'PUT') && !uploadMegabytes && !rawBody;

export function toRequest(target: Endpoint, input: object = {}): { url: string; body?: object } {
  const rest = new Map<string, unknown>(Object.entries(input));
  const path = target.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = String(rest.get(name));
    rest.delete(name);
    return encodeURIComponent(value);
  });
  if (takesJson(target)) return { url: path, body: Object.fromEntries(rest) };
  const query = [...rest]
    .filter(([, value]) => value != null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return { url: query.length ? `${path}?${query.join('&')}` : path };
}
