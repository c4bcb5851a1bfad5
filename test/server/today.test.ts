import { today } from '@chalkline/server/time';
import { expect, test } from 'vitest';

const getDateAt = (instant: string, timezone: string) =>
  today({ clock: { now: () => Date.parse(instant) }, institution: { timezone } });

test("the date changes at the zone's own midnight", () => {
  expect(getDateAt('2026-07-01T18:14:59.999Z', 'Asia/Kathmandu')).toBe('2026-07-01');
  expect(getDateAt('2026-07-01T18:15:00.000Z', 'Asia/Kathmandu')).toBe('2026-07-02');
  expect(getDateAt('2026-07-01T18:15:00.000Z', 'Asia/Kolkata')).toBe('2026-07-01');
});
