import type { Job } from '../../jobs/timer';

export const importsJobs: Job[] = [];
