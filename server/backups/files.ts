import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, open, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

export async function hashFile(file: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file, { highWaterMark: 2 ** 20 }), hash);
  return hash.digest('hex');
}

export async function flushToDisk(fileOrDirectory: string): Promise<void> {
  const handle = await open(fileOrDirectory);
  await handle.sync().finally(() => handle.close());
}

export async function copyDurably(source: string, destination: string): Promise<void> {
  await copyFile(source, destination);
  await chmod(destination, 0o600);
  await flushToDisk(destination);
}

/** Ignores `lost+found`, so that the root of a new volume counts as empty. */
export const listEntries = async (directory: string) =>
  existsSync(directory) ? (await readdir(directory)).filter((name) => name !== 'lost+found') : [];

/** Runs `fill` on a directory that is absent or empty, and empties it again if `fill` fails. */
export async function fillEmptyDirectory<Result>(
  directory: string,
  fill: () => Promise<Result>,
): Promise<Result> {
  if ((await listEntries(directory)).length > 0)
    throw new Error(`${directory} is not empty, so nothing was written. Use a new or empty directory.`);
  await mkdir(directory, { recursive: true, mode: 0o700 });
  try {
    const result = await fill();
    await flushToDisk(directory);
    return result;
  } catch (error) {
    for (const name of await listEntries(directory))
      await rm(path.join(directory, name), { recursive: true });
    throw error;
  }
}
