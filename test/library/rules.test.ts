import {
  appendIsbn13CheckDigit,
  getIsbnKey,
  isValidIsbn,
  toIsbn10,
  toIsbn13,
} from '@chalkline/domain/library/isbn';
import { calculateFine } from '@chalkline/domain/library/rules';
import { createRepeatFilter, interpretScan, rescanDelayMs } from '@chalkline/domain/library/scanning';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

describe('ISBNs', () => {
  const isbn13Arbitrary = fc.stringMatching(/^978\d{9}$/).map(appendIsbn13CheckDigit);

  test.each([
    ['0-306-40615-2', '9780306406157'],
    ['ISBN-13: 978 0 306 40615 7', '9780306406157'],
    ['isbn 080442957x', '9780804429573'],
    ['0306406153', null],
    ['9.78030640616e+12', null],
  ])('the ISBN-13 of %s is %s', (text, expected) => {
    expect(toIsbn13(text)).toBe(expected);
  });

  test('an ISBN in the 979 range has no ISBN-10', () => {
    expect([isValidIsbn('9791090636071'), toIsbn10('9791090636071')]).toEqual([true, null]);
  });

  test('an ISBN-10 has the key of its ISBN-13', () => {
    fc.assert(fc.property(isbn13Arbitrary, (isbn) => void expect(getIsbnKey(toIsbn10(isbn))).toBe(isbn)));
  });

  test('changing any one digit fails the checksum', () => {
    fc.assert(
      fc.property(isbn13Arbitrary, fc.nat(12), fc.integer({ min: 1, max: 9 }), (isbn, index, offset) => {
        const changedIsbn =
          isbn.slice(0, index) + ((Number(isbn[index]) + offset) % 10) + isbn.slice(index + 1);
        expect(isValidIsbn(changedIsbn)).toBe(false);
      }),
    );
  });
});

test.each([
  ['INR', 200],
  ['JPY', 2],
  ['KWD', 2000],
])('two days late in %s is %i minor units', (currency, expected) => {
  expect(calculateFine(2, null, currency)).toBe(expected);
});

describe('the repeat filter', () => {
  test('passes each of two codes once while both stay in view', () => {
    const isNewScan = createRepeatFilter();
    const frames = Array.from({ length: 100 }, (_, index) => (index % 2 ? 'B2' : 'B1'));
    expect(frames.filter((code, index) => isNewScan(code, index * 300))).toEqual(['B1', 'B2']);
  });

  test('passes a code again after it was out of view', () => {
    const isNewScan = createRepeatFilter();
    expect([isNewScan('B1', 0), isNewScan('B1', rescanDelayMs)]).toEqual([true, true]);
  });
});

test.each([
  ['returning', 'available', 'borrower'],
  ['returning', 'onLoan', 'ambiguous'],
  ['firstCopy', 'available', 'copy'],
  ['nextCopy', 'available', 'ambiguous'],
])('at stage %s, a code shared by a borrower and an %s copy is read as %s', (stage, status, expected) => {
  expect(interpretScan({ copy: { status }, borrowers: [{ id: '1' }], nameMatches: [] }, stage).kind).toBe(
    expected,
  );
});

test('scanning a card twice does not issue the copy that shares its number', () => {
  const matches = { copy: { status: 'available' }, borrowers: [{ id: '1' }], nameMatches: [] };
  expect(interpretScan(matches, 'firstCopy', '1').kind).toBe('ambiguous');
});
