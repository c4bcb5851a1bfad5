import { mkdir, rm, writeFile } from 'node:fs/promises';
import type { Core } from '../../context';
import { newId } from '../../db/db';
import { getImportPaths } from './records';

/** Imports whose file is being written and which have no row yet. */
const pendingUploadIds = new Set<string>();

/** Deletes the files of `id`, unless an import has that id. */
export async function removeOrphanedFiles(core: Core, id: string): Promise<void> {
  if (pendingUploadIds.has(id) || core.db.has('SELECT 1 FROM imports WHERE id = ?', id)) return;
  await rm(getImportPaths(core, id).directory, { recursive: true, force: true });
}

/** Writes `bytes` for a new import id, and keeps them if `insertImport` stores a row with that id. */
export async function storeUpload<Result>(
  core: Core,
  bytes: Buffer,
  insertImport: (id: string) => Promise<Result>,
): Promise<Result> {
  const id = newId();
  const { directory, upload } = getImportPaths(core, id);
  pendingUploadIds.add(id);
  try {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    await writeFile(upload, bytes, { flush: true });
    return await insertImport(id);
  } finally {
    pendingUploadIds.delete(id);
    await removeOrphanedFiles(core, id);
  }
}
