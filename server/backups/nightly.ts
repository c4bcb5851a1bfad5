import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Core } from '../context';
import type { Job } from '../jobs/timer';
import { createWorkerPool } from '../jobs/workerPool';
import { trustTimezone } from '../modules/institutions/trust';
import { hours, instant, localTime, minutes } from '../time';
import type { BackupResult } from './create';
import type { RotationOptions } from './rotation';

const backupHour = 2;

const pool = createWorkerPool('backups/rotation.ts');

/** The date of the last backup that was due at or before `epochMs`. */
const getBackupDate = (core: Core, epochMs: number) =>
  localTime(epochMs - hours(backupHour), trustTimezone(core)).slice(0, 10);

export async function runNightlyBackup(core: Core, signal?: AbortSignal): Promise<void> {
  const { DATA_DIR, BACKUP_DIR, BACKUP_KEEP } = core.settings;
  const seriesDirectory = path.join(BACKUP_DIR, 'nightly');
  const name = getBackupDate(core, core.clock.now());
  const directory = path.join(seriesDirectory, name);
  const firstChangeAt = core.db.value('SELECT at FROM auditTrail ORDER BY id LIMIT 1');
  const hadDataWhenDue = firstChangeAt && getBackupDate(core, Date.parse(firstChangeAt)) < name;
  if (BACKUP_KEEP === 0 || !hadDataWhenDue || existsSync(directory)) return;

  const task: RotationOptions = {
    dataDirectory: DATA_DIR,
    createdAt: instant(core),
    seriesDirectory,
    name,
    namePattern: /^\d{4}-\d\d-\d\d$/,
    keepCount: BACKUP_KEEP,
  };
  try {
    const result = (await pool.run({ name: 'createRotatedBackup', task }, { signal })) as BackupResult;
    core.log[result.missingUploadIds.length > 0 ? 'error' : 'info'](
      { directory, ...result },
      'Backup written',
    );
  } catch (error) {
    // A backup's errors name files and sizes only, so the message is safe to log.
    if (!signal?.aborted) core.log.error({ directory, reason: (error as Error).message }, 'Backup failed');
  }
}

export const createNightlyBackupJob = (shutdownSignal: AbortSignal): Job => ({
  name: 'back up nightly',
  everyMs: minutes(30),
  run: (core) => runNightlyBackup(core, shutdownSignal),
});
