import { formatMoney, parseMoney, shareOf } from '@chalkline/domain/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test('parseMoney reads back any formatted amount', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e12 }), (minorUnits) => {
      const text = formatMoney(minorUnits, { currency: 'INR', country: 'IN' }).replace('₹', '');
      expect(parseMoney(text, 'INR')).toBe(minorUnits);
    }),
  );
});

test.for(['12,50', '1.005', '-5', '1e3', ''])('parseMoney rejects "%s"', (text) => {
  expect(parseMoney(text, 'INR')).toBeNull();
});

test('shareOf rounds half up', () => {
  expect(shareOf(5, 1, 2)).toBe(3);
});
