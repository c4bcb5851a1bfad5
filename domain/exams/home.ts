import { z } from 'zod';

export const examsHome = z.object({});
