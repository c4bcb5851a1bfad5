import type { Endpoint, Input, Reply } from '@chalkline/domain/endpoint';
import { uploadFile } from '@chalkline/domain/files';
import { contentOf } from '../files/device';
import { replacePickedFiles, type PickedFile } from '../files/pick';
import { accessToken, currentUserId, endSession, renewSession } from '../session';
import { ApiError, callOf, send, statusOf, type Call } from './http';

/** Sends as one User or not at all, even if the profile is switched meanwhile. Refreshes once on a 401. */
export async function sendSignedIn<Result>(call: Call, userId = currentUserId()): Promise<Result> {
  const attempt = (token: string) => {
    if (currentUserId() !== userId)
      throw new ApiError(0, { code: 'switched', message: 'The account was switched.' });
    return send<Result>({ ...call, headers: { ...call.headers, authorization: `Bearer ${token}` } });
  };
  const token = await accessToken();
  try {
    return await attempt(token);
  } catch (error) {
    if (statusOf(error) !== 401) throw error;
  }
  if ((await accessToken()) === token) await renewSession();
  return attempt(await accessToken()).catch(async (error: unknown) => {
    // Under /auth a 401 means a wrong password, not a dead sign-in.
    if (statusOf(error) === 401 && !call.url.startsWith('/auth/')) await endSession();
    throw error;
  });
}

interface Options {
  /** Stays the same for every try of one change. */
  key?: string;
  file?: PickedFile;
  asUserId?: string;
}

export async function request<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  options: Options = {},
): Promise<Reply<E>> {
  const { key, file, asUserId } = options;
  const call = callOf(endpoint, input);
  if (key) call.headers = { 'idempotency-key': key };
  if (file) {
    call.form = new FormData();
    call.form.append('name', file.name);
    call.form.append('file', await contentOf(file));
  }
  return endpoint.access === 'public' ? send(call) : sendSignedIn(call, asUserId);
}

export const download = (url: string) =>
  sendSignedIn<Uint8Array<ArrayBuffer>>({ method: 'GET', url, binary: true });

const uploaded = new Map<string, string>();

/** The address of a picked file on the server. However often it is asked for, one copy is stored. */
async function upload(file: PickedFile, asUserId?: string): Promise<string> {
  const url =
    uploaded.get(file.key) ?? (await request(uploadFile, {}, { file, key: file.key, asUserId })).url;
  uploaded.set(file.key, url);
  return url;
}

/** Uploads the picked files in `input`, replaces each with its URL, and sends the request. */
export async function uploadAndRequest<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  options: Options,
): Promise<Reply<E>> {
  const uploadedInput = await replacePickedFiles(input, (file) => upload(file, options.asUserId));
  return request(endpoint, uploadedInput as Input<E>, options);
}
