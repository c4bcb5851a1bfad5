import { money } from '@chalkline/domain/fields';
import {
  formatMoney,
  minorDigits,
  minorPerUnit,
  parseMoney,
  type MoneyLocale,
} from '@chalkline/domain/money';
import { toAsciiDigits } from '../reading/cells';
import { createRowError, isPlaceholder, validateValue, type ParserFactory } from './field';
import { readText } from './text';

const decimalCommaAmount = /^(\d+|\d{1,3}(\.\d{3})+)(,\d\d?)?$/;
const provesDecimalComma = (text: string) => decimalCommaAmount.test(text) && /,|\..*\./.test(text);
const provesDecimalPoint = (text: string) => /\.\d\d?$|,\d{3}/.test(text);

/** Lower-case marks that may stand beside an amount. Another currency's mark makes the amount unreadable. */
function listCurrencyMarks(locale: MoneyLocale): string[] {
  const symbol = formatMoney(0, locale).replace(/[\d\s]/g, '');
  const rupeeMarks = ['INR', 'PKR', 'LKR', 'NPR'].includes(locale.currency) ? ['rs.', 'rs'] : [];
  return [locale.currency, symbol, ...rupeeMarks, '/-', '/='].map((mark) => mark.toLowerCase());
}

/** Gives minor units. The decimal separator is decided for the whole column. */
export const createAmountParser: ParserFactory<number> = ({ cells, heading, institution, log }) => {
  const { currency } = institution;
  const currencyMarks = listCurrencyMarks(institution);
  const removeMarks = (text: string) =>
    currencyMarks
      .reduce((rest, mark) => rest.replace(mark, ''), toAsciiDigits(text).toLowerCase())
      .replace(/(?<=\d)[ '’](?=(\d\d )*\d{3}(?!\d))/g, '')
      .replace(/^['+]/, '')
      .trim();

  const texts = cells.filter((cell) => typeof cell === 'string').map(removeMarks);
  const hasPoint = texts.some((text) => text.includes('.'));
  const hasDecimalComma = texts.some(provesDecimalComma) && !texts.some(provesDecimalPoint);
  if (hasDecimalComma)
    log.notes.add(`The comma in “${heading}” is read as the decimal mark: 12,50 is 12.50.`);

  function parseNumber(units: number): number {
    // Formulas leave binary noise, as in 0.1 + 0.2.
    const minorUnits = Number((units * minorPerUnit(currency)).toFixed(4));
    if (!Number.isInteger(minorUnits))
      log.notes.add(`“${heading}” is rounded to ${minorDigits(currency)} decimals.`);
    return Math.round(minorUnits);
  }

  function parseText(text: string): number | null {
    if (hasDecimalComma)
      return decimalCommaAmount.test(text)
        ? parseMoney(text.replaceAll('.', '').replace(',', '.'), currency)
        : null;
    if (/^[1-9]\d{0,2}\.\d{3}$/.test(text) && minorDigits(currency) < 3)
      throw createRowError(
        'The point could mark thousands or decimals. Write the amount without it, or with two decimals.',
      );
    if (/^\d{1,3},\d{3}$/.test(text) && minorDigits(currency) === 3 && !hasPoint)
      throw createRowError(
        'The comma could mark thousands or decimals. Write the amount without it, or with a decimal point.',
      );
    return parseMoney(text.replace(/^\.(?=\d)/, '0.'), currency);
  }

  return (cell) => {
    const text = removeMarks(readText(cell));
    if (isPlaceholder(text)) return undefined;
    if (/^[-−(] ?\d|\d ?(-|cr)$/.test(text)) throw createRowError('An amount cannot be negative.');
    if (/\de[+-]\d/.test(text))
      throw createRowError(
        'Scientific notation may be rounded. Format the column as a number and save it again.',
      );
    const amount = typeof cell === 'number' ? parseNumber(cell) : parseText(text);
    if (amount === null)
      throw createRowError(`This is not a clear amount in ${currency}. Write it like 12500.50.`);
    return validateValue(money, amount);
  };
};
