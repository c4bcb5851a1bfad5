import { fileIdOf } from '@chalkline/domain/files';
import type { Member } from '../../context';
import { found } from '../../http/errors';
import { instant } from '../../time';

export type HolderKind = 'logo' | 'application' | 'diary' | 'module';

interface Holder {
  kind: HolderKind;
  id: string;
}

/** A SQL column with the addresses of a record's files, in the order they were uploaded. */
export const heldFiles = (holderId: string) =>
  // The guard saves opening a sorter for each record that has no file.
  `iif(EXISTS (SELECT 1 FROM files WHERE holderId = ${holderId}),
    (SELECT json_group_array(url ORDER BY files.id) FROM files WHERE holderId = ${holderId}), '[]')`;

/** Makes these the record's files, and lets its others go. A new one must be the caller's own upload. */
export function holdFiles(ctx: Member, holder: Holder, urls: string[]): string[] {
  const held = urls.map((url) =>
    found(
      ctx.db.value(
        `UPDATE files SET holderKind = @kind, holderId = @id, looseSince = NULL
         WHERE id = @fileId AND (holderId = @id OR (holderId IS NULL AND uploaderId = @me)) RETURNING url`,
        { ...holder, fileId: fileIdOf(url), me: ctx.user.id },
      ),
      'File',
    ),
  );
  ctx.db.run(
    `UPDATE files SET holderKind = NULL, holderId = NULL, looseSince = ?
     WHERE holderId = ? AND url NOT IN (SELECT value FROM json_each(?))`,
    instant(ctx),
    holder.id,
    JSON.stringify(held),
  );
  return held;
}

/** The same for a record with one file. Undefined leaves it as it is. */
export function holdFile(ctx: Member, holder: Holder, url: string | null | undefined) {
  return url === undefined ? undefined : (holdFiles(ctx, holder, url ? [url] : [])[0] ?? null);
}

export const isImage = ({ db }: Member, url: string) =>
  db.has(
    `SELECT 1 FROM files WHERE id = ? AND type IN ('image/png', 'image/jpeg', 'image/webp')`,
    fileIdOf(url),
  );
