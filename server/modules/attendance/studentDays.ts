import type { StudentAttendance } from '@chalkline/domain/attendance/registers';
import {
  addPercent,
  countStatuses,
  type AttendanceCounts,
  type AttendanceStatus,
  type AttendanceSummary,
} from '@chalkline/domain/attendance/rules';
import type { Core, Scoped } from '../../context';
import { today } from '../../time';
import { listSectionHistory } from '../students/history';
import { listHolidaysBetween } from './holidays';

export const getAttendanceOfYear = ({ db }: Core, studentId: string, year: number): AttendanceSummary =>
  addPercent(
    db.get<AttendanceCounts>(
      'SELECT present, absent, late, excused FROM attendanceTotals WHERE year = ? AND studentId = ?',
      year,
      studentId,
    ) ?? countStatuses([]),
  );

export function buildStudentAttendance(
  ctx: Scoped,
  studentId: string,
  query: { year?: number; month?: string },
): StudentAttendance {
  const month = query.month ?? today(ctx).slice(0, 7);
  const [firstDate, lastDate] = [`${month}-01`, `${month}-31`];
  const days = ctx.db.all<{ date: string; year: number; status: AttendanceStatus }>(
    `SELECT r.date, r.year, e.status FROM attendanceRegisters r
     CROSS JOIN attendanceEntries e ON e.registerId = r.id AND e.studentId = @studentId
     WHERE r.sectionId IN (SELECT sectionId FROM memberships WHERE studentId = @studentId)
       AND r.date BETWEEN @firstDate AND @lastDate ORDER BY r.date, r.year`,
    { studentId, firstDate, lastDate },
  );
  const yearOfMonth = query.month ? days.at(-1)?.year : undefined;
  const year =
    query.year ?? yearOfMonth ?? listSectionHistory(ctx, studentId)[0]?.year ?? ctx.institution.currentYear;
  return {
    ...getAttendanceOfYear(ctx, studentId, year),
    year,
    month,
    statusesByDate: Object.fromEntries(days.map(({ date, status }) => [date, status])),
    holidays: listHolidaysBetween(ctx, firstDate, lastDate),
  };
}
