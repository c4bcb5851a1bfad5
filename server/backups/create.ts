import { existsSync } from 'node:fs';
import { link, mkdir, stat, statfs } from 'node:fs/promises';
import path from 'node:path';
import { dataPaths, signingKeyOf } from '../dataDir';
import { copyDurably, fillEmptyDirectory, flushToDisk, hashFile } from './files';
import { writeManifest, type Manifest } from './manifest';
import { copyDatabase, finalizeCopy, type StoredUpload } from './snapshot';

export interface BackupOptions {
  dataDirectory: string;
  backupDirectory: string;
  createdAt: string;
  /** An earlier backup on the same file system. Uploads that it holds intact are hard-linked, not copied. */
  previousDirectory?: string;
}

export interface BackupResult {
  uploadCount: number;
  /** Attachments that the data directory itself has lost. They do not stop the rest from being saved. */
  missingUploadIds: string[];
}

const megabyte = 2 ** 20;
const reservedBytes = 100 * megabyte;

/** A backup may share the server's disk, and must not be what fills it. */
async function assertFreeSpace(directory: string, byteCount: number): Promise<void> {
  const { bavail, bsize } = await statfs(directory);
  const shortfall = byteCount + reservedBytes - bavail * bsize;
  if (shortfall > 0)
    throw new Error(
      `The backup needs at least ${Math.ceil(shortfall / megabyte)} MB more free space in ${directory}.`,
    );
}

async function copyAndVerify(source: string, destination: string, previousCopy?: string): Promise<string> {
  const expectedHash = await hashFile(source);
  if (previousCopy && existsSync(previousCopy) && (await hashFile(previousCopy)) === expectedHash) {
    // Some file systems, such as exFAT on a USB disk, have no hard links.
    const isLinked = await link(previousCopy, destination).then(
      () => true,
      () => false,
    );
    if (isLinked) return expectedHash;
  }
  await copyDurably(source, destination);
  if ((await hashFile(destination)) !== expectedHash)
    throw new Error(`${destination} differs from ${source}.`);
  return expectedHash;
}

async function copyUploads(options: BackupOptions, uploads: StoredUpload[]) {
  const { dataDirectory, backupDirectory, previousDirectory } = options;
  const hashesById: Manifest['uploads'] = {};
  const missingUploadIds: string[] = [];
  await mkdir(dataPaths(backupDirectory).uploads, { mode: 0o700 });
  for (const { id, size, holderId } of uploads) {
    const getPath = (directory: string) => path.join(dataPaths(directory).uploads, id);
    const previousCopy = previousDirectory && getPath(previousDirectory);
    await assertFreeSpace(backupDirectory, size);
    try {
      hashesById[id] = await copyAndVerify(getPath(dataDirectory), getPath(backupDirectory), previousCopy);
    } catch (error) {
      if (existsSync(getPath(dataDirectory))) throw error;
      // Housekeeping may delete an upload that no record holds at any moment.
      if (holderId !== null) missingUploadIds.push(id);
    }
  }
  await flushToDisk(dataPaths(backupDirectory).uploads);
  return { hashesById, missingUploadIds };
}

/** Safe while a server uses `dataDirectory`. It blocks its thread, so the server runs it in a worker. */
export async function createBackup(options: BackupOptions): Promise<BackupResult> {
  const { dataDirectory, backupDirectory, createdAt } = options;
  const source = dataPaths(dataDirectory);
  const destination = dataPaths(backupDirectory);
  if (!existsSync(source.database))
    throw new Error(`There is no database in ${dataDirectory}. Check DATA_DIR.`);

  return fillEmptyDirectory(backupDirectory, async () => {
    await assertFreeSpace(backupDirectory, (await stat(source.database)).size);
    await copyDatabase(source.database, destination.database);
    const { hashesById, missingUploadIds } = await copyUploads(options, finalizeCopy(destination.database));
    // An operator who deleted the key, to end every sign-in, gets the new one here.
    signingKeyOf(dataDirectory);
    await writeManifest(backupDirectory, {
      format: 1,
      createdAt,
      database: await hashFile(destination.database),
      signingKey: await copyAndVerify(source.signingKey, destination.signingKey),
      uploads: hashesById,
    });
    return { uploadCount: Object.keys(hashesById).length, missingUploadIds };
  });
}
