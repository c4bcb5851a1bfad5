import { daysBetween } from '../dates';
import { minorPerUnit } from '../money';

export const loanDays = 14;
export const maxStudentLoans = 3;
export const holdHours = 72;
/** Keeps one borrower from setting a whole shelf aside. */
export const maxOpenHolds = 20;
export const maxCopiesPerBook = 2000;
export const labelsPerSheet = 24;

export const countDaysLate = (dueAt: string, date: string) => Math.max(0, daysBetween(dueAt, date));

/** One currency unit per day, capped at `listedValue`. Both the result and `listedValue` are minor units. */
export const calculateFine = (daysLate: number, listedValue: number | null, currency: string) =>
  Math.min(daysLate * minorPerUnit(currency), listedValue ?? Infinity);
