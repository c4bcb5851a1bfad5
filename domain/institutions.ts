import { z } from 'zod';
import { endpoint } from './endpoint';
import { anyText, blankable, changes, email, listQuery, pageOf, phone, text, time, year } from './fields';
import { fileUrl } from './files';

const institutionType = z.enum(['school', 'college']);
export const period = z.int().min(1).max(10);

export const institution = z.object({
  id: z.string(),
  trustId: z.string(),
  name: z.string(),
  type: institutionType,
  currency: z.string(),
  timezone: z.string(),
  country: z.string(),
  currentYear: z.number(),
  address: z.string(),
  logoUrl: z.string().nullable(),
  bellTimes: z.array(z.object({ period: z.number(), start: z.string(), end: z.string() })),
  version: z.number(),
});
export type Institution = z.infer<typeof institution>;

const bellTimes = z
  .array(z.object({ period, start: time, end: time }))
  .max(10)
  .superRefine((bells, check) => {
    bells.forEach((bell, index) => {
      const previous = bells[index - 1];
      const refuse = (field: string, message: string) =>
        check.addIssue({ code: 'custom', path: [index, field], message });
      if (bell.end <= bell.start) refuse('end', 'Must be after the start');
      if (previous && bell.period <= previous.period) refuse('period', 'List each period once, in order');
      if (previous && bell.start < previous.end) refuse('start', 'Overlaps the period before');
    });
  });

const fields = z.object({
  name: text(),
  type: institutionType,
  currency: z.string().trim().toUpperCase().length(3, 'Enter a three-letter code, such as INR'),
  timezone: text(64),
  country: z.string().trim().toUpperCase().length(2, 'Enter a two-letter code, such as IN'),
  currentYear: year,
  address: anyText(300).optional(),
});

export const listInstitutions = endpoint({
  method: 'GET',
  path: '/institutions',
  summary: "The trust's institutions",
  access: ['trustAdmin'],
  input: listQuery({}),
  reply: pageOf(institution),
});

const namedCode = z.object({ code: z.string(), name: z.string() });

export const getLocaleOptions = endpoint({
  method: 'GET',
  path: '/locale-options',
  summary: 'The countries, currencies and time zones that an institution can have',
  access: ['trustAdmin', 'admin:unlimited'],
  reply: z.object({
    countries: z.array(namedCode.extend({ currency: z.string(), timezones: z.array(z.string()) })),
    currencies: z.array(namedCode),
  }),
});

export const createInstitution = endpoint({
  method: 'POST',
  path: '/institutions',
  summary: 'Create an institution and invite its first administrator',
  access: ['trustAdmin'],
  input: fields.extend({
    admin: z
      .object({ name: text(), email: blankable(email), phone: blankable(phone) })
      .refine((admin) => admin.email || admin.phone, {
        path: ['email'],
        message: 'Enter an e-mail address or a phone number',
      }),
  }),
  reply: institution,
});

export const getInstitution = endpoint({
  method: 'GET',
  path: '/institutions/:id',
  summary: "An institution's details",
  access: ['trustAdmin', 'admin'],
  reply: institution,
});

export const updateInstitution = endpoint({
  method: 'PUT',
  path: '/institutions/:id',
  summary: "Change an institution's details, logo or bell times",
  access: ['trustAdmin', 'admin:unlimited'],
  input: changes(fields.extend({ logoUrl: blankable(fileUrl), bellTimes })),
  reply: institution,
});
