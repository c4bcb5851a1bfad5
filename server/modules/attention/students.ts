import { addPercent, type AttendanceCounts } from '@chalkline/domain/attendance/rules';
import type {
  AttentionReason,
  FlaggedStudent,
  listFlaggedStudents,
} from '@chalkline/domain/attention/attention';
import type { Checked, Page } from '@chalkline/domain/endpoint';
import type { Member } from '../../context';
import { found } from '../../http/errors';
import { buildSerializedPage, page } from '../../http/paging';
import type { SerializedReply } from '../../http/serializedReply';
import { today } from '../../time';
import { buildSectionScope, lowAttendanceSql } from '../attendance/reports';
import type { StudentBelowTarget } from '../outcomes/sectionAttainment';
import { buildAssignedCondition } from '../training/records';

/** For `students s`, needing `@scope`, `@year` and `@today`: the rows behind each reason, the commonest first. */
const sourcesByReason: Record<AttentionReason, string> = {
  outcomes: 'studentsBelowTarget b WHERE b.sectionId = s.sectionId AND b.studentId = s.id',
  attendance: `attendanceTotals t INDEXED BY lowAttendance
    WHERE t.institutionId = @scope AND t.year = @year AND t.studentId = s.id AND ${lowAttendanceSql}`,
  // With ORDER BY, SQLite merges two index ranges, which is cheaper than a lookup for each module.
  modules: `(SELECT id FROM modules m WHERE m.sectionId = s.sectionId AND m.dueDate < @today AND ${buildAssignedCondition('s.id')}
    EXCEPT SELECT moduleId FROM moduleCompletions WHERE studentId = s.id ORDER BY 1 LIMIT -1) overdue
    CROSS JOIN modules m ON m.id = overdue.id`,
};

// The lists are sorted in JavaScript, because SQLite would open two sorters for each student.
const detailColumns = `s.id, s.name, s.sectionId, s.sectionLabel,
  (SELECT admissionNo FROM students WHERE rowid = s.studentRowid) AS admissionNo,
  (SELECT json_object('present', t.present, 'absent', t.absent, 'late', t.late, 'excused', t.excused)
   FROM ${sourcesByReason.attendance}) AS "lowAttendance:json",
  (SELECT coalesce(replace(group_concat(b.outcomes, ''), '][', ','), '[]') FROM ${sourcesByReason.outcomes}) AS "outcomes:json",
  (SELECT json_group_array(json_object('title', m.title, 'dueDate', m.dueDate))
   FROM ${sourcesByReason.modules}) AS "overdueModules:json"`;

interface FlaggedRow extends Omit<FlaggedStudent, 'lowAttendance' | 'outcomesBelowTarget'> {
  lowAttendance: AttendanceCounts | null;
  /** The stored lists of all courses, concatenated. */
  outcomes: StudentBelowTarget['outcomes'];
}

/** The JSON of each outcome's item, up to the value of `percent`. A page's students share most of their outcomes. */
function loadOutcomePrefixes({ db }: Member, rows: FlaggedRow[]): Map<string, string> {
  const outcomeIds = new Set<string>();
  for (const row of rows) for (const { outcomeId } of row.outcomes) outcomeIds.add(outcomeId);
  const outcomes = db.all<{ id: string; json: string }>(
    `SELECT o.id, json_object('courseTitle', c.title, 'code', o.code, 'target', o.target) AS json
     FROM json_each(?) entry CROSS JOIN outcomes o ON o.id = entry.value CROSS JOIN courses c ON c.id = o.courseId`,
    JSON.stringify([...outcomeIds]),
  );
  return new Map(outcomes.map(({ id, json }) => [id, `${json.slice(0, -1)},"percent":`]));
}

function serializeStudent(row: FlaggedRow, outcomePrefixes: Map<string, string>): string {
  const { id, name, admissionNo, sectionId, sectionLabel } = row;
  const otherFields = JSON.stringify({
    id,
    name,
    admissionNo,
    sectionId,
    sectionLabel,
    lowAttendance: row.lowAttendance && addPercent(row.lowAttendance),
    overdueModules: row.overdueModules.sort((left, right) => right.dueDate.localeCompare(left.dueDate)),
  } satisfies Omit<FlaggedStudent, 'outcomesBelowTarget'>);
  const outcomes = row.outcomes
    .sort((left, right) => left.percent - right.percent || (left.outcomeId < right.outcomeId ? -1 : 1))
    .map(({ outcomeId, percent }) => `${found(outcomePrefixes.get(outcomeId), 'Outcome')}${percent}}`);
  return `${otherFields.slice(0, -1)},"outcomesBelowTarget":[${outcomes.join()}]}`;
}

export function listStudentsNeedingAttention(
  ctx: Member,
  query: Checked<typeof listFlaggedStudents>,
): SerializedReply<Page<FlaggedStudent>> {
  const { condition, params } = buildSectionScope(ctx, query.sectionId);
  const sources = query.reason ? [sourcesByReason[query.reason]] : Object.values(sourcesByReason);
  const { items, next } = page<FlaggedRow>(ctx.db, query, {
    select: 's.rowid AS studentRowid, s.id, u.name, c.id AS sectionId, c.label AS sectionLabel',
    from: 'sections c CROSS JOIN students s ON s.sectionId = c.id CROSS JOIN users u ON u.id = s.userId',
    where: [condition, sources.map((source) => `EXISTS (SELECT 1 FROM ${source})`).join(' OR ')],
    orderBy: ['c.sortKey', 'c.id', 'u.name', 's.id'],
    params: { ...params, today: today(ctx) },
    details: { alias: 's', select: detailColumns },
  });
  const outcomePrefixes = loadOutcomePrefixes(ctx, items);
  return buildSerializedPage(items.map((row) => serializeStudent(row, outcomePrefixes)).join(), next);
}
