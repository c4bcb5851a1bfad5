import type { Register, RegisterEntry } from '@chalkline/domain/attendance/registers';
import type { Section } from '@chalkline/domain/sections';
import type { Core, Member, Scoped } from '../../context';
import { today } from '../../time';
import { taughtSections } from '../sections/scope';
import { memberOn } from '../students/membership';
import { findHolidayName } from './holidays';

export const findRegisterRow = ({ db }: Core, sectionId: string, date: string) =>
  db.get<{ id: number; markedBy: string; version: number }>(
    'SELECT id, markedBy, version FROM attendanceRegisters WHERE sectionId = ? AND date = ?',
    sectionId,
    date,
  );

/** Lists the section's members on `date`, and anyone who was marked before moving out that day. */
export function buildRegister(ctx: Scoped, section: Section, date: string): Register {
  const row = findRegisterRow(ctx, section.id, date);
  const entries = ctx.db.all<RegisterEntry>(
    `SELECT s.id AS studentId, u.name, s.admissionNo,
       (SELECT status FROM attendanceEntries WHERE registerId = @registerId AND studentId = s.id) AS status
     FROM students s CROSS JOIN users u ON u.id = s.userId
     WHERE s.id IN (SELECT studentId FROM memberships m WHERE m.sectionId = @sectionId AND ${memberOn('@date')}
                    UNION ALL SELECT studentId FROM attendanceEntries WHERE registerId = @registerId)
     ORDER BY u.name, s.id`,
    { registerId: row?.id, sectionId: section.id, date },
  );
  return {
    sectionId: section.id,
    sectionLabel: section.label,
    date,
    holidayName: findHolidayName(ctx, date),
    markedBy: row?.markedBy ?? null,
    version: row?.version ?? 0,
    entries,
  };
}

export const listTaughtRegisters = (ctx: Member) =>
  ctx.db
    .all<Section>(
      `SELECT * FROM sections WHERE id IN (${taughtSections}) AND year = @year AND studentCount > 0 ORDER BY sortKey`,
      { me: ctx.user.id, year: ctx.institution.currentYear },
    )
    .map((section) => buildRegister(ctx, section, today(ctx)));
