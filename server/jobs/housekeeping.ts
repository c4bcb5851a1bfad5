import { mergeSearchIndexes } from '../db/mergeSearchIndexes';
import { forgetOldRepeats } from '../http/repeats';
import { forgetExpiredSecrets } from '../modules/auth/expiry';
import { removeLooseFiles } from '../modules/files/store';
import { days, minutes } from '../time';
import type { Job } from './timer';

export const housekeepingJobs: Job[] = [
  { name: 'retry the outbox', everyMs: 1000, run: (core) => core.wakeOutbox() },
  { name: 'forget expired secrets', everyMs: minutes(10), run: forgetExpiredSecrets },
  { name: 'forget old repeat keys', everyMs: minutes(10), run: forgetOldRepeats },
  { name: 'remove loose files', everyMs: minutes(60), run: removeLooseFiles },
  { name: 'merge the search indexes', everyMs: days(1), run: ({ db }) => mergeSearchIndexes(db) },
];
