export interface MoneyLocale {
  currency: string;
  country: string;
}

// From ISO 4217, as gateways use. Intl's digits differ from it, and between a phone and the server.
const zeroDecimalCurrencies = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);
const threeDecimalCurrencies = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

export function minorDigits(currency: string): number {
  if (zeroDecimalCurrencies.has(currency)) return 0;
  return threeDecimalCurrencies.has(currency) ? 3 : 2;
}

const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter({ currency, country }: MoneyLocale, digitCount: number): Intl.NumberFormat {
  const key = `${currency} ${country} ${digitCount}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    const digits = { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount };
    formatter = new Intl.NumberFormat(`en-${country}`, { style: 'currency', currency, ...digits });
    formatters.set(key, formatter);
  }
  return formatter;
}

export const minorPerUnit = (currency: string) => 10 ** minorDigits(currency);
export const toUnits = (minor: number, currency: string) => minor / minorPerUnit(currency);

/** ₹1,25,000 or ₹1,25,000.50: the fraction shows when there is one. */
export function formatMoney(minor: number, locale: MoneyLocale): string {
  const units = toUnits(minor, locale.currency);
  return getFormatter(locale, Number.isInteger(units) ? 0 : minorDigits(locale.currency)).format(units);
}

/** Reads 1,25,000.50 as minor units. Null when unclear, as 12,50 is, or finer than the currency. */
export function parseMoney(typed: string, currency: string): number | null {
  const [, whole, fraction = ''] = /^(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/.exec(typed.trim()) ?? [];
  const digits = minorDigits(currency);
  if (!whole || /[1-9]/.test(fraction.slice(digits))) return null;
  return Number(whole.replaceAll(',', '') + fraction.slice(0, digits).padEnd(digits, '0'));
}

/** amount × part ÷ whole, exactly, rounded half up. All three are whole and not negative. */
export const shareOf = (amount: number, part: number, whole: number) =>
  Number((2n * BigInt(amount) * BigInt(part) + BigInt(whole)) / (2n * BigInt(whole)));
