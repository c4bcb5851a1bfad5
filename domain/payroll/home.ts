import { z } from 'zod';
import { payrollRun } from './runs';

export const payrollHome = z.object({
  /** Pending leave requests that the caller may decide. */
  pendingLeaveCount: z.number().optional(),
  /** The oldest runs that await approval or payment. */
  openRuns: z.array(payrollRun.pick({ id: true, month: true, status: true })).optional(),
  /** The caller's last issued payslip, until they open it. */
  newPayslip: z.object({ id: z.string(), month: z.string() }).optional(),
});
