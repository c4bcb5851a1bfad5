import { buildServer } from '../app';
import { openDataWithBackup } from '../backups/upgrade';
import type { Core } from '../context';
import type { Settings } from '../settings';

/** Makes one change to the data. A server may be running on it meanwhile. */
export async function changeData<Result>(
  settings: Settings,
  change: (core: Core) => Result,
): Promise<Result> {
  const db = await openDataWithBackup(settings);
  try {
    const { core } = await buildServer({ db, clock: Date, settings });
    return db.transaction(() => change(core));
  } finally {
    db.close();
  }
}
