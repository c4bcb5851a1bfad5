import { sumField } from '@chalkline/domain/collections';
import { getConcessionAmount, splitIntoInstalments } from '@chalkline/domain/fees/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getCheckoutAction } from '../../components/fees/checkoutLinks';

test('instalments always add up to the amount of the head', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e12 }),
      fc.nat(11),
      fc.constantFrom('INR', 'JPY', 'KWD'),
      (amount, laterCount, currency) => {
        const head = { amount, dueDate: '', laterDueDates: Array(laterCount).fill('') };
        expect(sumField(splitIntoInstalments(head, currency), 'amount')).toBe(amount);
      },
    ),
  );
});

test.each([
  [333, 50, 167],
  [100_000, 33.33, 33_330],
  [10_000, 1.15, 115],
])('a concession on %i of %d percent is %i', (amount, percent, expected) => {
  expect(getConcessionAmount(amount, percent)).toBe(expected);
});

test.each([
  ['https://bank.test/3ds', { type: 'load' }],
  ['https://bank.test/3ds?next=https://school.test/app/fees/payments/P1', { type: 'load' }],
  ['https://school.test/app/fees/payments/P1?status=succeeded', { type: 'return' }],
  ['upi://pay?pa=school@bank', { type: 'openApp', url: 'upi://pay?pa=school@bank' }],
  [
    'intent://pay?pa=school@bank#Intent;scheme=upi;package=app.pay;end',
    { type: 'openApp', url: 'upi://pay?pa=school@bank' },
  ],
  ['intent://scan#Intent;scheme=zxing;end', { type: 'block' }],
  ['tel:100', { type: 'block' }],
])('the payment WebView handles %s', (url, expected) => {
  expect(getCheckoutAction(url, 'P1')).toEqual(expected);
});
