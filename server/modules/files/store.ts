import { isUtf8 } from 'node:buffer';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { fileTypeFromBuffer } from 'file-type';
import type { Core } from '../../context';
import { dataPaths } from '../../dataDir';
import { invalid } from '../../http/errors';
import { forgetRepeatOfRecord } from '../../http/repeats';
import type { Upload } from '../../http/upload';
import { days, instant } from '../../time';

const accepted = new Set(
  'pdf png apng jpg gif bmp tif webp heic avif docx xlsx pptx odt ods odp rtf'.split(' '),
);
/** The endings of the types that have several, the usual one first. */
const endingsByType: Record<string, string[]> = {
  apng: ['png', 'apng'],
  jpg: ['jpg', 'jpeg'],
  tif: ['tif', 'tiff'],
};
/** The types whose files can be plain text. Other text only starts like a type, as "GIFT" does like a GIF. */
const textualTypes = new Set(['pdf', 'rtf']);
const oldOfficeTypes = new Map([
  ['doc', 'application/msword'],
  ['xls', 'application/vnd.ms-excel'],
  ['ppt', 'application/vnd.ms-powerpoint'],
]);

export const storedPath = ({ settings }: Core, id: string) =>
  path.join(dataPaths(settings.DATA_DIR).uploads, id);

const isPlainText = (bytes: Buffer) =>
  isUtf8(bytes) &&
  !bytes.includes(0) &&
  !/^\s*<(\?xml|svg|html|script|!)/i.test(bytes.toString('utf8', 0, 1000));

/** The file's type by its content, and a name whose ending agrees, so that it opens as what it is. */
export async function identify({ name, bytes }: Upload): Promise<{ type: string; name: string }> {
  const ending = path.extname(name).slice(1).toLowerCase();
  const endingIn = (...endings: string[]) => (endings.includes(ending) ? name : `${name}.${endings[0]}`);
  const detected = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const isText = isPlainText(bytes);
  if (detected && (isText ? textualTypes : accepted).has(detected.ext))
    return { type: detected.mime, name: endingIn(...(endingsByType[detected.ext] ?? [detected.ext])) };
  const oldOffice = detected?.ext === 'cfb' && oldOfficeTypes.get(ending);
  if (oldOffice) return { type: oldOffice, name };
  if (isText) return { type: 'text/plain; charset=utf-8', name: endingIn('txt', 'csv', 'md') };
  throw invalid('file', 'Choose a PDF, a photo, an office document or a UTF-8 text file.');
}

/** Deletes uploads that no record has held for a week. */
export async function removeLooseFiles(core: Core): Promise<void> {
  const files = core.db.transaction(() => {
    const removed = core.db.all<{ id: string; uploaderId: string }>(
      'DELETE FROM files WHERE holderId IS NULL AND looseSince < ? RETURNING id, uploaderId',
      instant(core, -days(7)),
    );
    // A queued draft uploads its attachment under the same key on every try.
    for (const { id, uploaderId } of removed) forgetRepeatOfRecord(core, uploaderId, id);
    return removed;
  });
  for (const { id } of files) await rm(storedPath(core, id), { force: true });
}
