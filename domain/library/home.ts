import { z } from 'zod';

export const libraryHome = z.object({
  /** The caller's own, or the shown child's. */
  overdueCount: z.number(),
  readyHoldCount: z.number(),
  /** For librarians only. */
  institutionOverdueCount: z.number().optional(),
});
