import type { Field } from './fields';

/** Has a meaning in HTML, a spreadsheet, SQL, FTS5, JSON, a URL, a template and a mail header. */
export const syntaxText = `=1+1 <b>"a" O'B</b>*\\ %s&to={to}#;--\r\nBcc: x`;

const wrongTypes = [undefined, null, true, 1.5, 'text', [], [null], { key: {} }];
const texts = ['', ' \t\n', syntaxText, 'a\0b', '\ud83d', '\u202eسلام 👩🏽‍🏫 ﷺ', '"*(', '__proto__'];
const numbers = [0, -1, 1e-9, 2 ** 31, 2 ** 53 - 1, -(2 ** 53), 1e308];

const dates = ['0000-01-01', '1900-01-01', '2026-02-30', '2028-02-29', '2199-12-31', '9999-12-31'];
const dateTimes = [
  '1990-01-01T00:00:00+23:59',
  '2199-12-31T23:59:59-23:59',
  '2026-07-20T10:00',
  '2026-07-20T24:00:60Z',
  `2026-07-20T10:00:00.${'9'.repeat(18)}Z`,
  `2026-07-20T10:00:00.${'9'.repeat(15)}`,
];
const encodeCursor = (json: string) => Buffer.from(json).toString('base64url');
const valuesByFormatOrName = {
  date: dates,
  start: dateTimes,
  end: dateTimes,
  month: ['1900-01', '2026-13', '2199-12'],
  timezone: ['Pacific/Kiritimati', '-23:59', 'local', 'Mars/Olympus'],
  currency: ['JPY', 'KWD', 'XXX', 'ßa'],
  country: ['AC', 'ZZ', 'ß'],
  after: ['[1]', '[1e999]', '["a"]', '["\\u0000",-1]', '[1,2,3]', '["","","",""]', '[{}]'].map(encodeCursor),
};

const buildText = (format: string, length: number) =>
  (format === 'email' ? '@example.test' : '').padStart(length, 'x');

/** The values just past the limits that `schema` states. `item` is a valid element of an array field. */
export function listValuesPastLimits(
  { format, maxLength, minimum, maximum, maxItems }: Field['schema'],
  item: unknown,
) {
  return [
    maxLength && buildText(format, maxLength + 1),
    maxItems && Array(maxItems + 1).fill(item),
    minimum === undefined ? undefined : minimum - 1,
    maximum === undefined ? undefined : maximum + 1,
  ].filter((value) => value !== undefined);
}

/** Wrong types, extremes and awkward text for a field. Some are valid. */
export function listEdgeValues({ path, schema }: Field, item: unknown) {
  const { type, format, maxLength, minimum, maximum, maxItems } = schema;
  const values = [
    ...wrongTypes,
    ...(schema.enum ?? (type === 'string' ? texts : [])),
    ...(['number', 'integer'].includes(type) ? [...numbers, minimum, maximum] : []),
    ...(valuesByFormatOrName[format] ?? valuesByFormatOrName[path.at(-1)] ?? []),
    maxLength && buildText(format, maxLength),
    maxLength && 'a '.repeat(maxLength / 2),
    maxItems && Array(maxItems).fill(item),
  ];
  return [...new Set(values)];
}
