import { email } from '@chalkline/domain/fields';
import type { z } from 'zod';
import { parsePhone } from '../../users/contacts';
import { toAsciiDigits, type FilledCell } from '../reading/cells';
import { createRowError, isPlaceholder, validateValue, type ParserFactory } from './field';

export function readText(cell: FilledCell): string {
  if (cell instanceof Date)
    throw createRowError(
      'The spreadsheet turned this into a date. Format the column as text and type it again.',
    );
  return String(cell);
}

const scientificNotation = /^\d(?:[.,](\d+))?e\+(\d+)$/i;

/** A number that a spreadsheet shortened, such as 9.78044E+12. */
export function hasLostDigits(cell: FilledCell): boolean {
  if (typeof cell === 'number') return cell >= 1e15;
  const [, fraction = '', exponent] = scientificNotation.exec(String(cell)) ?? [];
  return fraction.length < Number(exponent);
}

/** The text of an identifier or phone number, without what spreadsheets add to digits. */
export function readIdentifier(cell: FilledCell): string {
  if (hasLostDigits(cell))
    throw createRowError(
      'The spreadsheet rounded this to scientific notation, so digits are lost. Format the column as text and type it again.',
    );
  const text = toAsciiDigits(readText(cell)).replace(/^'|^="(.*)"$/, '$1');
  if (scientificNotation.test(text)) return String(Number(text.replace(',', '.')));
  if (/^\d{1,3}([, ]\d{2,3})*[, ]\d{3}(\.0+)?$|^\d+\.00?$/.test(text)) return text.replace(/[, ]|\.0+$/g, '');
  return text;
}

/** "Nil" and "Na" are names too, so only unmistakable placeholders count as blank. */
export const createTextParser =
  (schema: z.ZodType<string | null | undefined>): ParserFactory<string> =>
  () =>
  (cell) => {
    const text = scientificNotation.test(String(cell)) ? readIdentifier(cell) : readText(cell);
    return /^([-–—]+|[nN]\/[aA]|NA|NULL)$/.test(text)
      ? undefined
      : (validateValue(schema, text) ?? undefined);
  };

export const createIdentifierParser =
  (schema: z.ZodType<string | null | undefined>): ParserFactory<string> =>
  () =>
  (cell) =>
    isPlaceholder(cell) ? undefined : (validateValue(schema, readIdentifier(cell)) ?? undefined);

export const createEmailParser: ParserFactory<string> = () => (cell) =>
  isPlaceholder(cell) ? undefined : validateValue(email, readText(cell).replace(/^mailto:/i, ''));

/** Gives E.164. */
export const createPhoneParser: ParserFactory<string> =
  ({ institution }) =>
  (cell) => {
    if (isPlaceholder(cell) || String(cell) === '0') return undefined;
    const text = readIdentifier(cell);
    if (/\d{4} ?([/,;&]|or) ?\+?[\d -]{8}/.test(text))
      throw createRowError('Keep one phone number in the cell.');
    const phone = parsePhone(text, institution.country);
    if (!phone)
      throw createRowError('This is not a whole phone number. A foreign one needs + and its country code.');
    return phone;
  };
