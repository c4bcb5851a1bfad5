import { onlineManager } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { toRequest, type Endpoint, type ErrorBody } from '@chalkline/domain/endpoint';

export function serverUrl(): string {
  if (Platform.OS === 'web') return window.location.origin;
  const configured: unknown = Constants.expoConfig?.extra?.serverUrl;
  return typeof configured === 'string' ? configured.replace(/\/+$/, '') : '';
}

/** `status` is 0 when no answer came. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, { code, message, fields = {} }: ErrorBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export const statusOf = (error: unknown) => (error instanceof ApiError ? error.status : undefined);
/** The server understood and said no, so sending the same again will not help. */
export const isRefusal = (error: unknown): error is ApiError =>
  [400, 403, 404, 409, 413, 422].includes(statusOf(error) ?? 0);

export interface Call {
  method: string;
  url: string;
  body?: object;
  form?: FormData;
  headers?: Record<string, string>;
  /** Read the reply as a file's bytes. */
  binary?: boolean;
}

export const callOf = (endpoint: Endpoint, input?: object): Call => ({
  method: endpoint.method,
  ...toRequest(endpoint, input),
});

const patience = { record: 15_000, file: 180_000 };

async function readReply(response: Response, binary?: boolean): Promise<unknown> {
  if (response.ok && binary) return new Uint8Array(await response.arrayBuffer());
  // Anything but JSON comes from a proxy or a hotspot's sign-in page, and so counts as no answer.
  const body: unknown = await response.json();
  if (!response.ok) throw new ApiError(response.status, body as ErrorBody);
  return body;
}

export async function send<Reply>({ method, url, body, form, headers, binary }: Call): Promise<Reply> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), form || binary ? patience.file : patience.record);
  try {
    const response = await fetch(serverUrl() + url, {
      method,
      headers: { ...(body && { 'content-type': 'application/json' }), ...headers },
      body: form ?? (body && JSON.stringify(body)),
      signal: abort.signal,
    });
    const reply = await readReply(response, binary);
    onlineManager.setOnline(true);
    return reply as Reply;
  } catch (error) {
    if (error instanceof ApiError) throw error;
    if (abort.signal.aborted)
      throw new ApiError(0, { code: 'slow', message: 'The server is taking too long.' });
    onlineManager.setOnline(false);
    throw new ApiError(0, { code: 'unreachable', message: 'The server cannot be reached.' });
  } finally {
    clearTimeout(timer);
  }
}
