import { z } from 'zod';

export const payrollHome = z.object({});
