import { z } from 'zod';
import { examSummary } from './exams';

export const examsHome = z.object({
  upcoming: z.array(examSummary).optional(),
  /** A teacher's oldest sheets, and how many there are in all. */
  toMark: z.object({ count: z.number(), oldest: z.array(examSummary) }).optional(),
  toPublishCount: z.number().optional(),
  flaggedClassCount: z.number().optional(),
  /** Pooled over the institution or the trust. Null until an outcome is assessed. */
  percentReached: z.number().nullable().optional(),
  incompleteModules: z.object({ count: z.number(), firstDueDate: z.string().nullable() }).optional(),
});
export type ExamsHome = z.infer<typeof examsHome>;
