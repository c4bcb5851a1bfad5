import { addPercent, type AttendanceCounts } from '@chalkline/domain/attendance/rules';
import type {
  AttentionReason,
  FlaggedStudent,
  listFlaggedStudents,
} from '@chalkline/domain/attention/attention';
import type { Checked, Page } from '@chalkline/domain/endpoint';
import type { Member } from '../../context';
import { page } from '../../http/paging';
import { today } from '../../time';
import { buildSectionScope, lowAttendanceSql } from '../attendance/reports';
import { buildAssignedCondition } from '../training/records';

/** For `sections c` and `students s`: the FROM and WHERE clauses of the rows behind each reason. */
const sourcesByReason: Record<AttentionReason, string> = {
  attendance: `attendanceTotals t WHERE t.year = c.year AND t.studentId = s.id AND ${lowAttendanceSql}`,
  outcomes: `studentsBelowTarget b CROSS JOIN courses course ON course.id = b.courseId
    CROSS JOIN json_each(b.outcomes) below CROSS JOIN outcomes o ON o.id = below.value ->> 'outcomeId'
    WHERE b.sectionId = c.id AND b.studentId = s.id`,
  // With ORDER BY, SQLite merges two index ranges, which is cheaper than a lookup for each module.
  modules: `(SELECT id FROM modules m WHERE m.sectionId = c.id AND m.dueDate < @today AND ${buildAssignedCondition('s.id')}
    EXCEPT SELECT moduleId FROM moduleCompletions WHERE studentId = s.id ORDER BY 1 LIMIT -1) overdue
    CROSS JOIN modules m ON m.id = overdue.id`,
};

const columns = `s.id, u.name, s.admissionNo, c.id AS sectionId, c.label AS sectionLabel,
  (SELECT json_object('present', t.present, 'absent', t.absent, 'late', t.late, 'excused', t.excused)
   FROM ${sourcesByReason.attendance}) AS "lowAttendance:json",
  (SELECT json_group_array(
     json_object('courseTitle', course.title, 'code', o.code, 'percent', below.value ->> 'percent', 'target', o.target)
     ORDER BY below.value ->> 'percent', o.id)
   FROM ${sourcesByReason.outcomes}) AS "outcomesBelowTarget:json",
  (SELECT json_group_array(json_object('title', m.title, 'dueDate', m.dueDate) ORDER BY m.dueDate DESC)
   FROM ${sourcesByReason.modules}) AS "overdueModules:json"`;

type FlaggedRow = Omit<FlaggedStudent, 'lowAttendance'> & { lowAttendance: AttendanceCounts | null };

export function listStudentsNeedingAttention(
  ctx: Member,
  query: Checked<typeof listFlaggedStudents>,
): Page<FlaggedStudent> {
  const { condition, params } = buildSectionScope(ctx, query.sectionId);
  const sources = query.reason ? [sourcesByReason[query.reason]] : Object.values(sourcesByReason);
  const { items, next } = page<FlaggedRow>(ctx.db, query, {
    select: columns,
    from: 'sections c CROSS JOIN students s ON s.sectionId = c.id CROSS JOIN users u ON u.id = s.userId',
    where: [condition, sources.map((source) => `EXISTS (SELECT 1 FROM ${source})`).join(' OR ')],
    orderBy: ['c.sortKey', 'c.id', 'u.name', 's.id'],
    params: { ...params, today: today(ctx) },
  });
  return {
    items: items.map((row) => ({
      ...row,
      lowAttendance: row.lowAttendance && addPercent(row.lowAttendance),
    })),
    next,
  };
}
