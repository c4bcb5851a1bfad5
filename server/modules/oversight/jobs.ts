import type { Job } from '../../jobs/timer';
import { indexAuditTrail } from './auditSearch';

export const oversightJobs: Job[] = [{ name: 'index the audit trail', everyMs: 2000, run: indexAuditTrail }];
