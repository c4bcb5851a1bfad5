import type { Job } from '../../jobs/timer';

export const oversightJobs: Job[] = [];
