import { addDays } from '@chalkline/domain/dates';
import { date } from '@chalkline/domain/fields';
import type { DateOrder } from '@chalkline/domain/imports/imports';
import { Info } from 'luxon';
import { localTime } from '../../../time';
import { formatCell, toAsciiDigits, type FilledCell } from '../reading/cells';
import {
  createRowError,
  isPlaceholder,
  validateValue,
  type ColumnContext,
  type ParserFactory,
} from './field';

const monthFirstCountries = new Set(['US', 'PH', 'PR', 'GU', 'AS', 'VI', 'MP', 'FM', 'MH', 'PW']);
const monthNames = Info.months('long', { locale: 'en' }).map((name) => name.toLowerCase());
const orderNames: Record<DateOrder, string> = { dayFirst: 'day/month/year', monthFirst: 'month/day/year' };
/** Day 0 of a spreadsheet's serial dates. */
const serialEpoch = '1899-12-30';

const timeSuffix = /(,? |t)\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m|z|utc|[+-]\d\d:?\d\d)?$/;
const weekdayPrefix = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const zonedInstant = /^\d{4}-\d\d-\d\dT(?!00:00)[\d:.]+Z$/;

/** "Tue, 25th March 2014 00:00" gives [25, march, 2014]. */
const splitDate = (cell: FilledCell): string[] =>
  toAsciiDigits(formatCell(cell))
    .toLowerCase()
    .replace(timeSuffix, '')
    .replace(weekdayPrefix, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
    .match(/\d+|\p{L}+/gu) ?? [];

const hasNumericDayAndMonth = ([first = '', second = '']: string[]) =>
  /^\d\d?$/.test(first) && /^\d\d?$/.test(second);

/** The only order that `parts` can have, if there is just one. */
function getProvenOrder(parts: string[]): DateOrder | undefined {
  const [firstIsDay, secondIsDay] = parts.map((part) => Number(part) > 12);
  if (firstIsDay === secondIsDay) return undefined;
  return firstIsDay ? 'dayFirst' : 'monthFirst';
}

/** Undefined when the column mixes both orders. Up to 1 in 20 dates against the rest are typing mistakes. */
function decideOrder({ cells, heading, institution, dateOrder, log }: ColumnContext): DateOrder | undefined {
  const orders = cells.map(splitDate).filter(hasNumericDayAndMonth).map(getProvenOrder);
  if (orders.length === 0) return undefined;
  const provenOrders = orders.filter(Boolean);
  if (provenOrders.length === 0) {
    const order = dateOrder ?? (monthFirstCountries.has(institution.country) ? 'monthFirst' : 'dayFirst');
    log.assumedDateOrder = order;
    log.notes.add(
      `“${heading}” is read as ${orderNames[order]}, ${dateOrder ? 'as you chose' : 'as is usual in your country'}.`,
    );
    return order;
  }
  const dayFirstShare = provenOrders.filter((order) => order === 'dayFirst').length / provenOrders.length;
  if (dayFirstShare > 0.05 && dayFirstShare < 0.95) {
    log.notes.add(
      `“${heading}” mixes day/month and month/day dates, so those that fit both orders are refused.`,
    );
    return undefined;
  }
  const order = dayFirstShare > 0.5 ? 'dayFirst' : 'monthFirst';
  log.notes.add(`“${heading}” is read as ${orderNames[order]}, as its dates show.`);
  return order;
}

/** Returns [year, month, day]. */
function orderParts(parts: string[], columnOrder: DateOrder | undefined): [string, string, string] {
  const [first = '', second = '', third = ''] = parts;
  if (/^\d{4}$/.test(first)) return [first, second, third];
  if (!hasNumericDayAndMonth(parts))
    return /^\d/.test(first) ? [third, second, first] : [third, first, second];

  const provenOrder = getProvenOrder(parts);
  if (columnOrder && provenOrder && provenOrder !== columnOrder)
    throw createRowError(
      `The other dates of this column are ${orderNames[columnOrder]}, and this one cannot be.`,
    );
  const order = columnOrder ?? provenOrder;
  if (!order && Number(first) !== Number(second))
    throw createRowError(
      'The column mixes day/month and month/day, so this date is ambiguous. Write it like 25-Mar-2014.',
    );
  return order === 'monthFirst' ? [third, first, second] : [third, second, first];
}

/** A two-digit year is the latest such year up to next year. */
function expandYear(year: string, { today, heading, log }: ColumnContext): string {
  if (!/^\d\d$/.test(year)) return year;
  const lastYear = Number(today.slice(0, 4)) + 1;
  log.notes.add(`Two-digit years in “${heading}” are read as ${lastYear - 99} to ${lastYear}.`);
  return String(lastYear - ((lastYear - Number(year)) % 100));
}

const getMonthNumber = (month: string) =>
  month.length < 3 ? Number(month) : monthNames.findIndex((name) => name.startsWith(month)) + 1;

/** Gives YYYY-MM-DD. */
export const createDateParser: ParserFactory<string> = (column) => {
  const columnOrder = decideOrder(column);
  return (cell) => {
    if (isPlaceholder(cell)) return undefined;
    const text = formatCell(cell);
    if (/^[1-5]\d{4}(\.\d+)?$/.test(text)) {
      column.log.notes.add(
        `Plain numbers in “${column.heading}” are read as spreadsheet dates: 41723 is 25 Mar 2014.`,
      );
      return addDays(serialEpoch, Math.floor(Number(text)));
    }
    if (zonedInstant.test(text) && Date.parse(text))
      return localTime(text, column.institution.timezone).slice(0, 10);

    const parts = splitDate(cell);
    if (parts.length !== 3) throw createRowError('This is not a whole date. Write it like 25-Mar-2014.');
    const [year, month, day] = orderParts(parts, columnOrder);
    const paddedMonth = String(getMonthNumber(month)).padStart(2, '0');
    return validateValue(date, `${expandYear(year, column)}-${paddedMonth}-${day.padStart(2, '0')}`);
  };
};
