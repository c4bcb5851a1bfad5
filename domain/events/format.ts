import { formatDay, formatShortDate, formatTime } from '../dates';
import type { EventSummary } from './events';

/** "Wednesday, 15 Jul, 9:00 am – 1:00 pm", with both dates when the event spans several days. */
export function formatEventPeriod({
  localStart,
  localEnd,
}: Pick<EventSummary, 'localStart' | 'localEnd'>): string {
  const startDate = localStart.slice(0, 10);
  const startTime = formatTime(localStart.slice(11));
  const endTime = formatTime(localEnd.slice(11));
  if (!localEnd.startsWith(startDate)) {
    return `${formatShortDate(localStart)}, ${startTime} – ${formatShortDate(localEnd)}, ${endTime}`;
  }
  return `${formatDay(startDate)}, ${startTime === endTime ? startTime : `${startTime} – ${endTime}`}`;
}
