import { z } from 'zod';

z.config({
  customError(issue) {
    if (issue.input == null || issue.input === '') return 'Required';
    switch (issue.code) {
      case 'too_small':
        if (issue.origin === 'string') return `Use at least ${issue.minimum} characters`;
        if (issue.origin === 'array') return `Add at least ${issue.minimum}`;
        return `Must be ${issue.inclusive ? 'at least' : 'more than'} ${issue.minimum}`;
      case 'too_big':
        if (issue.origin === 'string') return `Use at most ${issue.maximum} characters`;
        return `Must be at most ${issue.maximum}`;
      case 'invalid_type':
        if (issue.expected === 'int') return 'Enter a whole number';
        return issue.expected === 'number' ? 'Enter a number' : undefined;
      default:
        return undefined;
    }
  },
});

// NUL cuts text short in SQLite, and half a surrogate pair cannot be encoded.
const unstorable = /\0|[\ud800-\udbff](?![\udc00-\udfff])|(?:^|[^\ud800-\udbff])[\udc00-\udfff]/;

/** Trimmed text that may be empty. */
export const anyText = (max: number) =>
  z
    .string()
    .trim()
    .max(max, { abort: true })
    .refine((value) => !unstorable.test(value), 'Remove the unreadable characters');
export const text = (max = 120) => anyText(max).min(1);

/** Left out stays undefined; blank or null becomes null. */
export const blankable = <T extends z.ZodType<unknown, string>>(schema: T) =>
  z
    .string()
    .nullable()
    .transform((value) => value?.trim() || null)
    .pipe(schema.nullable() as z.ZodType<z.output<T> | null, string | null>)
    .optional();

export const id = text(64);
export const date = z.iso
  .date({ error: (issue) => (issue.input ? 'Enter a real date' : 'Required') })
  .refine((value) => value >= '1900' && value < '2200', 'Enter a date between 1900 and 2199');
export const month = z.string().regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/, 'Enter a month as YYYY-MM');
export const time = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time as HH:MM');
export const year = z.int().min(1990).max(2199);
export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .pipe(z.email('Enter an e-mail address'));
/** As typed. The server reads it with the institution's country. */
export const phone = text(32);
/** Fee heads and events find their class by name, so repeated spaces must not make another class. */
export const className = text(60).overwrite((name) => name.replace(/ {2,}/g, ' '));
export const reason = text(500);

/** Minor units. The cap keeps every sum an exact integer. */
export const money = z.int().min(0).max(1e12, 'That amount is too large');
export const positiveMoney = money.min(1, 'Must be more than 0');

export const queryNumber = z.coerce.number<number>().int();
export const queryFlag = z.union([z.boolean(), z.stringbool()]);
export const searchText = anyText(100).optional();

/** The query of a list: its filters, each optional, and paging. */
export const listQuery = <Shape extends z.ZodRawShape>(filters: Shape) =>
  z
    .object(filters)
    .partial()
    .extend({ limit: queryNumber.min(1).max(200).optional(), after: z.string().max(4000).optional() });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

/** The body of a PUT: any of the fields, and the version that was read. Keep defaults out of `fields`. */
export const changes = <Shape extends z.ZodRawShape>(fields: z.ZodObject<Shape>) =>
  fields.partial().extend({ version: z.int().optional() });

export const done = z.object({ ok: z.literal(true) });

/** The first problem of each field, keyed by its dotted path. */
export function fieldErrors(error: z.ZodError): Record<string, string> {
  const issues = error.issues.slice(0, 500).reverse();
  return Object.fromEntries(issues.map((issue) => [issue.path.join('.') || 'body', issue.message]));
}
