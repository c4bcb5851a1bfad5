import { z } from 'zod';

export const messagesHome = z.object({});
