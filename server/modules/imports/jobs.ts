import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import type { Core } from '../../context';
import { dataPaths } from '../../dataDir';
import type { Job } from '../../jobs/timer';
import { hours, instant, minutes } from '../../time';
import { startImport } from './runner';
import { removeOrphanedFiles } from './uploads';

/** A commit is one transaction, so one that a restart interrupted stored nothing and can run again. */
function resumeImports(core: Core): void {
  for (const id of core.db.column(`SELECT id FROM imports WHERE status IN ('checking', 'importing')`))
    startImport(core, id);
}

async function removeExpiredImports(core: Core): Promise<void> {
  core.db.run(
    `DELETE FROM imports WHERE expiresAt < ? AND status NOT IN ('checking', 'importing')`,
    instant(core),
  );
  const directory = dataPaths(core.settings.DATA_DIR).imports;
  if (!existsSync(directory)) return;
  for (const id of await readdir(directory)) await removeOrphanedFiles(core, id);
}

export const importsJobs: Job[] = [
  { name: 'resume interrupted imports', everyMs: minutes(1), run: resumeImports },
  { name: 'remove expired imports', everyMs: hours(1), run: removeExpiredImports },
];
