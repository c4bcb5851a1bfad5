import type { Job } from '../../jobs/timer';
import { minutes } from '../../time';
import { recheckDueOrders } from './recheck';
import { sendQueuedReminders } from './reminders';

export const feesJobs: Job[] = [
  { name: 're-check online payments', everyMs: 5000, run: recheckDueOrders },
  { name: 'send fee reminders left by a restart', everyMs: minutes(10), run: sendQueuedReminders },
];
