// Calendar dates as YYYY-MM-DD. They carry no zone, so nothing here needs a phone's zone data.
const dayLength = 86_400_000;

export const dayNames = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const monthNames =
  'January February March April May June July August September October November December'.split(' ');

export const addDays = (date: string, days: number) =>
  new Date(Date.parse(date) + days * dayLength).toISOString().slice(0, 10);
export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / dayLength;
/** Monday is 1 and Sunday 7. */
export const weekday = (date: string) => new Date(date).getUTCDay() || 7;
export const weekStart = (date: string) => addDays(date, 1 - weekday(date));
export const dayName = (day: number) => dayNames[day - 1] ?? '';

export function addMonths(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 7);
}
/** Day 0 of the next month is the last day of this one. */
export const daysInMonth = (month: string) =>
  new Date(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5, 7)), 0)).getUTCDate();

export const monthName = (dateOrMonth: string) => monthNames[Number(dateOrMonth.slice(5, 7)) - 1] ?? '';
/** July 2026 */
export const formatMonth = (month: string) => `${monthName(month)} ${month.slice(0, 4)}`;
/** 15 Jul */
export const formatShortDate = (date: string) =>
  `${Number(date.slice(8, 10))} ${monthName(date).slice(0, 3)}`;
/** 15 Jul 2026 */
export const formatDate = (date: string) => `${formatShortDate(date)} ${date.slice(0, 4)}`;
/** Wednesday, 15 Jul */
export const formatDay = (date: string) => `${dayName(weekday(date))}, ${formatShortDate(date)}`;

/** 14:05 as 2:05 pm */
export function formatTime(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3, 5)} ${hour < 12 ? 'am' : 'pm'}`;
}
/** A wall-clock time from the server, YYYY-MM-DDTHH:MM, as 15 Jul 2026, 2:05 pm */
export const formatLocalTime = (local: string) => `${formatDate(local)}, ${formatTime(local.slice(11))}`;

/** Without `today`, the text is not relative. */
export function formatDueDate(dueDate: string, today?: string): string {
  if (today && dueDate < today) return `Was due ${formatShortDate(dueDate)}`;
  if (dueDate === today) return 'Due today';
  return today && dueDate === addDays(today, 1) ? 'Due tomorrow' : `Due ${formatShortDate(dueDate)}`;
}
