import type * as api from '@chalkline/domain/attendance/registers';
import {
  addPercent,
  countStatuses,
  minAttendancePercent,
  type AttendanceCounts,
} from '@chalkline/domain/attendance/rules';
import { weekday } from '@chalkline/domain/dates';
import type { Checked } from '@chalkline/domain/endpoint';
import type { Section } from '@chalkline/domain/sections';
import type { Member, Scoped } from '../../context';
import { page } from '../../http/paging';
import { today } from '../../time';
import { inOwnSections, visibleSection } from '../sections/scope';

/** For `attendanceTotals t`. Null while no day counts. */
const percentSql = '100.0 * (t.present + t.late) / (t.present + t.late + t.absent)';
/** The index `lowAttendance` has the same condition. */
export const lowAttendanceSql = `${percentSql} < ${minAttendancePercent}`;

/** A condition on `sections c`, with its parameters: `sectionId`, or else the caller's sections of this year. */
export function buildSectionScope(ctx: Member, sectionId?: string) {
  const year = sectionId ? visibleSection(ctx, sectionId).year : ctx.institution.currentYear;
  // The plus keeps SQLite on the index in class order, so a page can stop early.
  const ownCondition = inOwnSections(ctx, '+c.id') ?? 'true';
  return {
    condition: sectionId
      ? 'c.id = @sectionId'
      : `c.institutionId = @scope AND c.year = @year AND ${ownCondition}`,
    params: { sectionId, me: ctx.user.id, scope: ctx.institution.id, year },
  };
}

/** For `sections c`, needing `@day`. A section with no timetable meets from Monday to Saturday. */
const meetsSql = `(EXISTS (SELECT 1 FROM timetableSlots WHERE sectionId = c.id AND day = @day)
  OR (@day < 7 AND NOT EXISTS (SELECT 1 FROM timetableSlots WHERE sectionId = c.id)))`;

export function listSectionsOnDate(ctx: Member, date: string): api.SectionDay[] {
  const { condition, params } = buildSectionScope(ctx);
  return ctx.db.all(
    `SELECT c.id, c.label, c.studentCount, r.id IS NOT NULL AS "marked:bool", ${meetsSql} AS "meets:bool",
       coalesce(r.present, 0) AS present, coalesce(r.absent, 0) AS absent,
       coalesce(r.late, 0) AS late, coalesce(r.excused, 0) AS excused
     FROM sections c LEFT JOIN attendanceRegisters r ON r.sectionId = c.id AND r.date = @date
     WHERE ${condition} AND (c.studentCount > 0 OR r.id IS NOT NULL)
     ORDER BY "marked:bool" OR NOT "meets:bool", c.sortKey`,
    { ...params, date, day: weekday(date) },
  );
}

export function summariseDay(ctx: Member, date: string) {
  const { condition, params } = buildSectionScope(ctx);
  const totals = ctx.db.get<AttendanceCounts & { unmarkedCount: number }>(
    `SELECT count(*) FILTER (WHERE r.id IS NULL AND c.studentCount > 0 AND ${meetsSql}) AS unmarkedCount,
       total(r.present) AS present, total(r.absent) AS absent, total(r.late) AS late, total(r.excused) AS excused
     FROM sections c LEFT JOIN attendanceRegisters r ON r.sectionId = c.id AND r.date = @date WHERE ${condition}`,
    { ...params, date, day: weekday(date) },
  );
  return totals && addPercent(totals);
}

export function buildMonthlyRegister(
  ctx: Scoped,
  section: Section,
  requestedMonth?: string,
): api.MonthlyRegister {
  const { db } = ctx;
  const latestDate = db.value<string | null>(
    'SELECT max(date) FROM attendanceRegisters WHERE sectionId = ?',
    section.id,
  );
  const month = requestedMonth ?? (latestDate ?? today(ctx)).slice(0, 7);
  const inMonthSql = `r.sectionId = @sectionId AND r.date BETWEEN @month || '-01' AND @month || '-31'`;
  const params = { sectionId: section.id, month };
  const rows = db.all<Pick<api.MonthlyRow, 'id' | 'name' | 'admissionNo' | 'statusesByDate'>>(
    `SELECT s.id, u.name, s.admissionNo, days.statuses AS "statusesByDate:json"
     FROM (SELECT e.studentId, json_group_object(r.date, e.status) AS statuses
           FROM attendanceRegisters r CROSS JOIN attendanceEntries e ON e.registerId = r.id
           WHERE ${inMonthSql} GROUP BY e.studentId) days
     CROSS JOIN students s ON s.id = days.studentId CROSS JOIN users u ON u.id = s.userId ORDER BY u.name, s.id`,
    params,
  );
  return {
    sectionLabel: section.label,
    month,
    markedDates: db.column(
      `SELECT r.date FROM attendanceRegisters r WHERE ${inMonthSql} ORDER BY r.date`,
      params,
    ),
    items: rows.map((row) =>
      addPercent(Object.assign(row, countStatuses(Object.values(row.statusesByDate)))),
    ),
    next: null,
  };
}

export function listStudentsWithLowAttendance(ctx: Member, query: Checked<typeof api.listLowAttendance>) {
  const { condition, params } = buildSectionScope(ctx, query.sectionId);
  const { items, next } = page<Omit<api.LowAttendance, 'percent'>>(ctx.db, query, {
    select: 's.id, u.name, s.admissionNo, c.label AS sectionLabel, t.present, t.absent, t.late, t.excused',
    from: `attendanceTotals t INDEXED BY lowAttendance CROSS JOIN students s ON s.id = t.studentId
      CROSS JOIN sections c ON c.id = s.sectionId CROSS JOIN users u ON u.id = s.userId`,
    where: ['t.institutionId = @scope AND t.year = @year', lowAttendanceSql, condition],
    // An integer, because a fraction may not survive the cursor's JSON exactly.
    orderBy: [`CAST(100 * ${percentSql} AS INTEGER)`, 's.id'],
    params,
  });
  return { items: items.map(addPercent), next };
}
