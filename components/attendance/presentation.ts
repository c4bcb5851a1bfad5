import {
  attendanceStatuses,
  getAttendedCount,
  getExpectedCount,
  type AttendanceCounts,
  type AttendanceStatus,
  type AttendanceSummary,
} from '@chalkline/domain/attendance/rules';
import { counted } from '@chalkline/domain/words';
import type { Tone } from '@/constants/theme';
import type { Column } from '../ui/Table';

export const statusStyles: Record<AttendanceStatus, { label: string; letter: string; tone: Tone }> = {
  present: { label: 'Present', letter: 'P', tone: 'success' },
  absent: { label: 'Absent', letter: 'A', tone: 'danger' },
  late: { label: 'Late', letter: 'L', tone: 'warning' },
  excused: { label: 'Excused', letter: 'E', tone: 'info' },
};

export const formatAttendancePercent = ({ percent }: Pick<AttendanceSummary, 'percent'>) =>
  percent === null ? '–' : `${percent}%`;

/** 42 of 45 days */
export const formatAttendedDays = (counts: AttendanceCounts) =>
  `${getAttendedCount(counts)} of ${counted(getExpectedCount(counts), 'day')}`;

/** 93.33% (42 of 45 days), or null while no day counts. */
export const formatAttendance = (summary: AttendanceSummary) =>
  summary.percent === null ? null : `${summary.percent}% (${formatAttendedDays(summary)})`;

export const countColumns: Column<AttendanceCounts>[] = attendanceStatuses.map((status) => ({
  title: statusStyles[status].label,
  format: 'number',
  getValue: (counts) => counts[status],
}));
