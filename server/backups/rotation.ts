import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { createBackup, type BackupOptions, type BackupResult } from './create';
import { flushToDisk, listEntries } from './files';

export interface RotationOptions extends Pick<BackupOptions, 'dataDirectory' | 'createdAt'> {
  /** Holds one series of backups, each in a subdirectory. */
  seriesDirectory: string;
  name: string;
  /** Matches the names of the series, which sort oldest first. Other entries are never deleted. */
  namePattern: RegExp;
  keepCount: number;
}

const stagingName = 'partial';

/** Adds a backup to a series. Older ones are deleted only once the new one is complete. */
export async function createRotatedBackup(options: RotationOptions): Promise<BackupResult> {
  const { dataDirectory, createdAt, seriesDirectory, name, namePattern, keepCount } = options;
  const getPath = (entry: string) => path.join(seriesDirectory, entry);
  const removeEntry = (entry: string) => rm(getPath(entry), { recursive: true, force: true });
  const namesNewestFirst = (await listEntries(seriesDirectory))
    .filter((entry) => namePattern.test(entry) && entry !== name)
    .sort()
    .reverse();

  await removeEntry(stagingName);
  const result = await createBackup({
    dataDirectory,
    createdAt,
    backupDirectory: getPath(stagingName),
    previousDirectory: namesNewestFirst[0] && getPath(namesNewestFirst[0]),
  });
  await removeEntry(name);
  await rename(getPath(stagingName), getPath(name));
  await flushToDisk(seriesDirectory);
  for (const expiredName of namesNewestFirst.slice(keepCount - 1)) await removeEntry(expiredName);
  return result;
}
