import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { dataPaths } from '../dataDir';
import { copyDurably, fillEmptyDirectory, flushToDisk, hashFile } from './files';
import { readManifest, type Manifest } from './manifest';

async function restoreFile(source: string, destination: string, expectedHash: string): Promise<void> {
  if (!existsSync(source)) throw new Error(`The backup is incomplete: ${source} is missing.`);
  await copyDurably(source, destination);
  if ((await hashFile(destination)) !== expectedHash)
    throw new Error(`The backup is damaged: ${source} does not match its checksum.`);
}

/** Restores every file of a backup into an empty `dataDirectory`, or none. */
export async function restoreBackup(backupDirectory: string, dataDirectory: string): Promise<Manifest> {
  const manifest = await readManifest(backupDirectory);
  const source = dataPaths(backupDirectory);
  const destination = dataPaths(dataDirectory);

  await fillEmptyDirectory(dataDirectory, async () => {
    // Written first and renamed last, so that the server can refuse a restore that was interrupted.
    await restoreFile(source.database, destination.restoringDatabase, manifest.database);
    await restoreFile(source.signingKey, destination.signingKey, manifest.signingKey);
    await mkdir(destination.uploads, { mode: 0o700 });
    for (const [id, hash] of Object.entries(manifest.uploads))
      await restoreFile(path.join(source.uploads, id), path.join(destination.uploads, id), hash);
    await flushToDisk(destination.uploads);
    await rename(destination.restoringDatabase, destination.database);
  });
  return manifest;
}
