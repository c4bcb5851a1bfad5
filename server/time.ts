import { IANAZone } from 'luxon';

/** Milliseconds since the epoch. The server's only source of time. */
export interface Clock {
  now(): number;
}

export const minutes = (count: number) => count * 60_000;
export const hours = (count: number) => minutes(60 * count);
export const days = (count: number) => hours(24 * count);

/** The instant as it is stored and sent, optionally some milliseconds on. */
export const instant = ({ clock }: { clock: Clock }, later = 0) =>
  new Date(clock.now() + later).toISOString();

// Looking an offset up costs more than most requests do, and offsets change only on a quarter hour.
const offsets = new Map<string, number>();

/** The wall clock in a zone, as YYYY-MM-DDTHH:MM:SS. */
export function localTime(at: number | string, timezone: string): string {
  const epoch = typeof at === 'string' ? Date.parse(at) : at;
  const key = `${timezone} ${Math.floor(epoch / minutes(15))}`;
  let offset = offsets.get(key);
  if (offset === undefined) {
    if (offsets.size > 50_000) offsets.clear();
    offset = IANAZone.create(timezone).offset(epoch);
    offsets.set(key, offset);
  }
  return new Date(epoch + minutes(offset)).toISOString().slice(0, 19);
}

// A request asks for the date many times, and it too changes only on a quarter hour.
const latestDatesByTimezone = new Map<string, { quarterHour: number; date: string }>();

export function today({ clock, institution }: { clock: Clock; institution: { timezone: string } }): string {
  const { timezone } = institution;
  const now = clock.now();
  const quarterHour = Math.floor(now / minutes(15));
  const latest = latestDatesByTimezone.get(timezone);
  if (latest?.quarterHour === quarterHour) return latest.date;
  const date = localTime(now, timezone).slice(0, 10);
  latestDatesByTimezone.set(timezone, { quarterHour, date });
  return date;
}
