import { z } from 'zod';
import { toPercent } from '../exams/decimals';

export const attendanceStatuses = ['present', 'absent', 'late', 'excused'] as const;
export const attendanceStatus = z.enum(attendanceStatuses);
export type AttendanceStatus = z.infer<typeof attendanceStatus>;

export const attendanceCounts = z.object({
  present: z.number(),
  absent: z.number(),
  late: z.number(),
  excused: z.number(),
});
export type AttendanceCounts = z.infer<typeof attendanceCounts>;

/** `percent` has two decimals, and is null while no day counts. */
export const attendanceSummary = attendanceCounts.extend({ percent: z.number().nullable() });
export type AttendanceSummary = z.infer<typeof attendanceSummary>;

export const minAttendancePercent = 75;

export const getAttendedCount = ({ present, late }: AttendanceCounts) => present + late;
/** Excused days are left out. */
export const getExpectedCount = (counts: AttendanceCounts) => getAttendedCount(counts) + counts.absent;

export function addPercent<Counts extends AttendanceCounts>(counts: Counts): Counts & AttendanceSummary {
  const expectedCount = getExpectedCount(counts);
  const percent = expectedCount > 0 ? toPercent(getAttendedCount(counts), expectedCount) : null;
  // On Node 20, a spread that gains a field gives each row a hidden class of its own.
  return Object.assign({}, counts, { percent });
}

export function countStatuses(statuses: (AttendanceStatus | null)[]): AttendanceCounts {
  const counts = { present: 0, absent: 0, late: 0, excused: 0 };
  for (const status of statuses) if (status) counts[status] += 1;
  return counts;
}

export const isLowAttendance = ({ percent }: AttendanceSummary) =>
  percent !== null && percent < minAttendancePercent;
