import { stringifyEntries } from '@chalkline/server/db/stringifyEntries';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const text = fc.string({ unit: fc.oneof(fc.constantFrom('"', '\\', '\n'), fc.string({ unit: 'binary' })) });
const value = fc.oneof(
  text,
  fc.double({ noNaN: true, noDefaultInfinity: true }),
  fc.constantFrom(null, undefined),
);

test('stringified entries parse to the same object as JSON.stringify gives', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.tuple(text, value), { selector: ([key]) => key }), (entries) => {
      const expected = JSON.parse(JSON.stringify(Object.fromEntries(entries)));

      expect(JSON.parse(stringifyEntries(entries))).toEqual(expected);
    }),
  );
});
