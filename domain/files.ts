import { z } from 'zod';
import { members, staff } from './access';
import { endpoint } from './endpoint';

/** A record holds a file as its address, `/files/ID/NAME`. */
export const fileUrl = z
  .string()
  .max(2000)
  .regex(/^\/files\/\w+\/[^/]+$/, 'Upload the file first');
export const fileIdOf = (url: string) => url.split('/')[2] ?? '';
export const fileNameOf = (url: string) => decodeURIComponent(url.split('/')[3] ?? '');

export const uploadFile = endpoint({
  method: 'POST',
  path: '/files',
  summary: 'Upload a PDF, image, office document or text file, to attach to a record',
  access: staff,
  limit: 'upload',
  uploadMegabytes: 10,
  reply: z.object({ id: z.string(), url: z.string(), type: z.string(), size: z.number() }),
});

export const downloadFile = endpoint({
  method: 'GET',
  path: '/files/:id/:name',
  summary: 'Download a file of a record that the caller may see',
  access: members,
});
