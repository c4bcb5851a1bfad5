import { formatTime } from '@chalkline/domain/dates';
import type { Institution } from '@chalkline/domain/institutions';
import type { Slot } from '@chalkline/domain/timetable';
import type { Tone } from '@/constants/theme';

/** Whose timetable is shown. A slot then names the other party. */
export type TimetableOwner = 'section' | 'teacher';

const courseTones: Tone[] = [
  'primary',
  'success',
  'warning',
  'secondary',
  'pink',
  'info',
  'danger',
  'neutral',
];

const getToneKey = ({ courseTitle, sectionLabel }: Slot) => `${courseTitle} ${sectionLabel}`;

/** Each course and section among `slots` has its own tone, until `courseTones` runs out. */
export function getSlotTone(slot: Slot, slots: Slot[]): Tone {
  const index = [...new Set(slots.map(getToneKey))].sort().indexOf(getToneKey(slot));
  return courseTones[index % courseTones.length] ?? 'primary';
}

export const getSlotTitle = ({ courseTitle, group }: Slot) =>
  group ? `${courseTitle} (${group})` : courseTitle;

export const getSlotDetails = (slot: Slot, owner: TimetableOwner): string[] =>
  [owner === 'section' ? slot.teacherName : slot.sectionLabel, slot.room].filter(Boolean);

export const findBellTime = ({ bellTimes }: Institution, period: number) =>
  bellTimes.find((bell) => bell.period === period);

export function formatPeriodStart(institution: Institution, period: number): string {
  const bellTime = findBellTime(institution, period);
  return bellTime ? formatTime(bellTime.start) : '';
}

export const maxPeriodCount = 10;

/** 1 to the last period that has a slot, or to `minCount` if that is later. */
export function listPeriods(slots: Slot[], minCount = 0): number[] {
  const periodCount = Math.max(minCount, ...slots.map(({ period }) => period));
  return Array.from({ length: periodCount }, (_, index) => index + 1);
}

export const findSlotsAt = (slots: Slot[], day: number, period: number) =>
  slots.filter((slot) => slot.day === day && slot.period === period);
