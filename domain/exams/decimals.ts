import { z } from 'zod';
import { sumBy } from '../collections';

/** A number with at most `digitCount` decimals, so that it scales to an exact integer. */
export function createDecimalSchema(digitCount: number) {
  const scale = 10 ** digitCount;
  return z
    .number()
    .refine((value) => Math.round(value * scale) / scale === value, `Use at most ${digitCount} decimals`);
}

export const percentage = createDecimalSchema(2).min(0).max(100);

export const toHundredths = (value: number) => Math.round(value * 100);

/** The exact sum of values that have at most two decimals. */
export const sumDecimals = (values: number[]) => sumBy(values, toHundredths) / 100;

/** `numerator` ÷ `denominator` as a percentage, rounded half up to two decimals. Both are integers. */
export const toPercent = (numerator: number | bigint, denominator: number | bigint) =>
  Number((20_000n * BigInt(numerator) + BigInt(denominator)) / (2n * BigInt(denominator))) / 100;
