import { z } from 'zod';
import { staff } from '../access';
import { endpoint } from '../endpoint';
import { text } from '../fields';

/** `family:STUDENT_ID` is one student and their guardians. */
const audienceEntry = text(100)
  .overwrite((entry) => entry.replace(/:\s*/, ':'))
  .regex(
    /^(all|staff|(class|section|family|user):[\s\S]+)$/,
    'Use all, staff, class:NAME, section:ID, family:STUDENT_ID or user:ID',
  );

export const audience = z.array(audienceEntry).min(1, 'Choose who this is for').max(100);

const audiencePreview = z.object({
  entries: z.array(z.object({ entry: z.string(), label: z.string() })),
  recipientCount: z.number(),
  copyCounts: z.object({ sms: z.number(), email: z.number() }),
});
export type AudiencePreview = z.infer<typeof audiencePreview>;

export const previewAudience = endpoint({
  method: 'POST',
  path: '/audiences/preview',
  summary: 'The names in an audience, and how many people and copies it would reach. Sends nothing',
  access: staff,
  input: z.object({ audience }),
  reply: audiencePreview,
});
