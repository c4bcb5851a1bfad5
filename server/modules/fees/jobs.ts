import type { Job } from '../../jobs/timer';

export const feesJobs: Job[] = [];
