import { formatDay, formatShortDate, formatTime } from '../dates';
import type { EventSummary } from './events';

type EventPeriod = Pick<EventSummary, 'localStart' | 'localEnd'>;

const formatTimeOf = (localTime: string) => formatTime(localTime.slice(11));

/** "9:00 am – 1:00 pm", for an event within one day. */
export function formatEventHours({ localStart, localEnd }: EventPeriod): string {
  const startTime = formatTimeOf(localStart);
  const endTime = formatTimeOf(localEnd);
  return startTime === endTime ? startTime : `${startTime} – ${endTime}`;
}

/** "Wednesday, 15 Jul, 9:00 am – 1:00 pm", with both dates when the event spans several days. */
export function formatEventPeriod(period: EventPeriod): string {
  const { localStart, localEnd } = period;
  const startDate = localStart.slice(0, 10);
  if (localEnd.startsWith(startDate)) return `${formatDay(startDate)}, ${formatEventHours(period)}`;
  return `${formatShortDate(localStart)}, ${formatTimeOf(localStart)} – ${formatShortDate(localEnd)}, ${formatTimeOf(localEnd)}`;
}
