import { z } from 'zod';

export const feesHome = z.object({
  family: z.object({ outstanding: z.number(), overdue: z.number() }).optional(),
  office: z
    .object({ collectedToday: z.number(), outstanding: z.number(), mismatchCount: z.number() })
    .optional(),
  /** One entry for each currency. */
  trust: z
    .array(
      z.object({ currency: z.string(), country: z.string(), collected: z.number(), outstanding: z.number() }),
    )
    .optional(),
});
