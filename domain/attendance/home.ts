import { z } from 'zod';

export const attendanceHome = z.object({});
