import type { Core } from '../../context';
import type { Job } from '../../jobs/timer';
import { instant } from '../../time';
import { scopedTo } from '../institutions/records';
import { advanceQueue } from './holdQueue';

/** Handles one batch per run, so that a backlog after downtime does not block requests. */
function lapseExpiredHolds(core: Core): void {
  const expiredHolds = core.db.all<{ institutionId: string; bookId: string }>(
    'SELECT institutionId, bookId FROM holds WHERE expiresAt <= ? ORDER BY expiresAt LIMIT 50',
    instant(core),
  );
  if (expiredHolds.length === 0) return;
  core.db.transaction(() => {
    for (const { institutionId, bookId } of expiredHolds) advanceQueue(scopedTo(core, institutionId), bookId);
  });
}

export const libraryJobs: Job[] = [{ name: 'lapse expired holds', everyMs: 1000, run: lapseExpiredHolds }];
