import { allows } from '@chalkline/domain/access';
import { attendanceStaff } from '@chalkline/domain/attendance/registers';
import type { Home } from '@chalkline/domain/home';
import { isMember, type Caller, type Member } from '../../context';
import { today } from '../../time';
import { findHolidayName } from './holidays';
import { summariseDay } from './reports';

const listAbsentChildren = (ctx: Member) =>
  ctx.db.all<{ id: string; name: string }>(
    `SELECT s.id, u.name FROM guardians g CROSS JOIN students s ON s.id = g.studentId
     CROSS JOIN attendanceRegisters r ON r.sectionId = s.sectionId AND r.date = ?
     CROSS JOIN attendanceEntries e ON e.registerId = r.id AND e.studentId = s.id AND e.status = 'absent'
     CROSS JOIN users u ON u.id = s.userId WHERE g.userId = ?`,
    today(ctx),
    ctx.user.id,
  );

export function getAttendanceHome(ctx: Caller): Home['attendance'] {
  if (!isMember(ctx)) return undefined;
  const date = today(ctx);
  const holidayName = findHolidayName(ctx, date);
  if (holidayName) return { holidayName, unmarkedCount: 0 };
  if (ctx.user.role === 'parent') return { holidayName, absentChildren: listAbsentChildren(ctx) };
  return { holidayName, ...(allows(attendanceStaff, ctx.user) && summariseDay(ctx, date)) };
}
