import { z } from 'zod';

export const libraryHome = z.object({});
