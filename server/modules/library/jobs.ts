import type { Job } from '../../jobs/timer';

export const libraryJobs: Job[] = [];
