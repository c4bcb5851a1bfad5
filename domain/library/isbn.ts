/** Removes an "ISBN" prefix, spaces and dashes, and upper-cases the rest. */
export const compactIsbn = (text: string) =>
  text
    .toUpperCase()
    .replace(/^\s*ISBN(-?1[03]\b)?:?/, '')
    .replace(/[\s\u2010-\u2015-]/g, '');

const sumDigits = (digits: string, getWeight: (index: number) => number) =>
  [...digits].reduce((sum, digit, index) => sum + Number(digit) * getWeight(index), 0);

function appendIsbn10CheckDigit(nineDigits: string): string {
  const checkValue = sumDigits(nineDigits, (index) => index + 1) % 11;
  return nineDigits + (checkValue === 10 ? 'X' : checkValue);
}

export function appendIsbn13CheckDigit(twelveDigits: string): string {
  const remainder = sumDigits(twelveDigits, (index) => (index % 2 === 0 ? 1 : 3)) % 10;
  return twelveDigits + ((10 - remainder) % 10);
}

/** The ISBN-13 of an ISBN-10 or ISBN-13. Null when the format or the checksum of `text` is wrong. */
export function toIsbn13(text: string): string | null {
  const isbn = compactIsbn(text);
  if (/^97[89]\d{10}$/.test(isbn) && isbn === appendIsbn13CheckDigit(isbn.slice(0, 12))) return isbn;
  if (/^\d{9}[\dX]$/.test(isbn) && isbn === appendIsbn10CheckDigit(isbn.slice(0, 9)))
    return appendIsbn13CheckDigit(`978${isbn.slice(0, 9)}`);
  return null;
}

/** Null for an invalid ISBN, and for the 979 range, which has no ISBN-10. */
export function toIsbn10(text: string): string | null {
  const isbn13 = toIsbn13(text);
  return isbn13?.startsWith('978') ? appendIsbn10CheckDigit(isbn13.slice(3, 12)) : null;
}

export const isValidIsbn = (text: string) => toIsbn13(text) !== null;

/** Equal for every spelling of one ISBN. An invalid ISBN keeps its own characters. */
export const getIsbnKey = (text: string) => toIsbn13(text) ?? compactIsbn(text);
