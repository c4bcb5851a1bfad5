export interface MoneyLocale {
  currency: string;
  country: string;
}

const formats = new Map<string, { format: Intl.NumberFormat; digits: number }>();

function formatOf({ currency, country }: MoneyLocale, whole = false) {
  const key = `${currency} ${country} ${whole}`;
  let known = formats.get(key);
  if (!known) {
    const fraction = whole ? { minimumFractionDigits: 0, maximumFractionDigits: 0 } : {};
    const format = new Intl.NumberFormat(`en-${country}`, { style: 'currency', currency, ...fraction });
    known = { format, digits: format.resolvedOptions().maximumFractionDigits ?? 2 };
    formats.set(key, known);
  }
  return known;
}

export const minorDigits = (currency: string) => formatOf({ currency, country: 'US' }).digits;
export const minorPerUnit = (currency: string) => 10 ** minorDigits(currency);
export const toUnits = (minor: number, currency: string) => minor / minorPerUnit(currency);

/** ₹1,25,000 or ₹1,25,000.50: the fraction shows when there is one. */
export function formatMoney(minor: number, locale: MoneyLocale): string {
  const units = toUnits(minor, locale.currency);
  return formatOf(locale, Number.isInteger(units)).format.format(units);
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
