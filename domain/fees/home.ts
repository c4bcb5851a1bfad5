import { z } from 'zod';

export const feesHome = z.object({});
