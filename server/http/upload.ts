import type { FastifyRequest } from 'fastify';
import { invalid, tooLarge, unreadable } from './errors';

export interface Upload {
  name: string;
  bytes: Buffer;
}

async function firstFile(request: FastifyRequest, fileSize: number) {
  try {
    const part = await request.file({
      limits: { fileSize, files: 1, fields: 10 },
      throwFileSizeLimit: false,
    });
    // A phone's fetch percent-encodes file names, so the app sends the name in a field before the file.
    const named = part?.fields.name;
    const name = named && 'value' in named ? String(named.value) : part?.filename;
    return part && { name, bytes: await part.toBuffer(), cutShort: part.file.truncated };
  } catch {
    throw unreadable('Send the file as multipart form data, in a field named "file".');
  }
}

/** The request's multipart `file`, refused from its declared length where that is already too much. */
export async function readUpload(
  request: FastifyRequest,
  { uploadMegabytes }: { uploadMegabytes: number },
): Promise<Upload> {
  const limit = uploadMegabytes * 1024 * 1024;
  const envelope = 16 * 1024;
  const overLimit = () => tooLarge(`A file may be at most ${uploadMegabytes} MB.`);
  if (Number(request.headers['content-length']) > limit + envelope) throw overLimit();
  const file = await firstFile(request, limit);
  if (file?.cutShort) throw overLimit();
  if (!file?.bytes.length) throw invalid('file', 'The file is empty.');
  return {
    name: [...(file.name || 'file').toWellFormed().replace(/[/\\\p{Cc}]/gu, ' ')].slice(-120).join(''),
    bytes: file.bytes,
  };
}
