import { z } from 'zod';

export const attendanceHome = z.object({
  holidayName: z.string().nullable(),
  /** For a parent: each of their children who is marked absent today. */
  absentChildren: z.array(z.object({ id: z.string(), name: z.string() })).optional(),
  /** For staff: their sections that meet today and have no register yet. */
  unmarkedCount: z.number().optional(),
  /** For staff: today's attendance over the sections marked so far. */
  percent: z.number().nullish(),
});
