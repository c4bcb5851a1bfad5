import { addPercent, type AttendanceCounts } from '@chalkline/domain/attendance/rules';
import type {
  AttentionReason,
  FlaggedStudent,
  listFlaggedStudents,
} from '@chalkline/domain/attention/attention';
import type { Checked, Page } from '@chalkline/domain/endpoint';
import type { Member } from '../../context';
import { found } from '../../http/errors';
import { page } from '../../http/paging';
import { today } from '../../time';
import { buildSectionScope, lowAttendanceSql } from '../attendance/reports';
import type { StudentBelowTarget } from '../outcomes/sectionAttainment';
import { buildAssignedCondition } from '../training/records';

/** For `sections c` and `students s`: the FROM and WHERE clauses of the rows behind each reason. */
const sourcesByReason: Record<AttentionReason, string> = {
  attendance: `attendanceTotals t WHERE t.year = c.year AND t.studentId = s.id AND ${lowAttendanceSql}`,
  outcomes: 'studentsBelowTarget b WHERE b.sectionId = c.id AND b.studentId = s.id',
  // With ORDER BY, SQLite merges two index ranges, which is cheaper than a lookup for each module.
  modules: `(SELECT id FROM modules m WHERE m.sectionId = c.id AND m.dueDate < @today AND ${buildAssignedCondition('s.id')}
    EXCEPT SELECT moduleId FROM moduleCompletions WHERE studentId = s.id ORDER BY 1 LIMIT -1) overdue
    CROSS JOIN modules m ON m.id = overdue.id`,
};

// The lists are sorted in JavaScript, because SQLite would open two sorters for each student.
const columns = `s.id, u.name, s.admissionNo, c.id AS sectionId, c.label AS sectionLabel,
  (SELECT json_object('present', t.present, 'absent', t.absent, 'late', t.late, 'excused', t.excused)
   FROM ${sourcesByReason.attendance}) AS "lowAttendance:json",
  (SELECT concat('[', group_concat(trim(b.outcomes, '[]')), ']') FROM ${sourcesByReason.outcomes}) AS "outcomes:json",
  (SELECT json_group_array(json_object('title', m.title, 'dueDate', m.dueDate))
   FROM ${sourcesByReason.modules}) AS "overdueModules:json"`;

interface FlaggedRow extends Omit<FlaggedStudent, 'lowAttendance' | 'outcomesBelowTarget'> {
  lowAttendance: AttendanceCounts | null;
  /** The stored lists of all courses, concatenated. */
  outcomes: StudentBelowTarget['outcomes'];
}

type OutcomeDetails = Omit<FlaggedStudent['outcomesBelowTarget'][number], 'percent'> & { id: string };

/** Every outcome that the sections of `rows` have a figure for. A page's students share most of them. */
function loadOutcomesById({ db }: Member, rows: FlaggedRow[]): Map<string, OutcomeDetails> {
  const outcomes = db.all<OutcomeDetails>(
    `SELECT o.id, o.code, o.target, c.title AS courseTitle FROM outcomes o CROSS JOIN courses c ON c.id = o.courseId
     WHERE o.id IN (SELECT outcomeId FROM sectionOutcomes WHERE sectionId IN (SELECT value FROM json_each(?)))`,
    JSON.stringify([...new Set(rows.map(({ sectionId }) => sectionId))]),
  );
  return new Map(outcomes.map((outcome) => [outcome.id, outcome]));
}

function toFlaggedStudent(row: FlaggedRow, outcomesById: Map<string, OutcomeDetails>): FlaggedStudent {
  const { id, name, admissionNo, sectionId, sectionLabel } = row;
  const overdueModules = row.overdueModules.sort((left, right) => right.dueDate.localeCompare(left.dueDate));
  const outcomesBelowTarget = row.outcomes
    .sort((left, right) => left.percent - right.percent || (left.outcomeId < right.outcomeId ? -1 : 1))
    .map(({ outcomeId, percent }) => {
      const { courseTitle, code, target } = found(outcomesById.get(outcomeId), 'Outcome');
      return { courseTitle, code, percent, target };
    });
  const lowAttendance = row.lowAttendance && addPercent(row.lowAttendance);
  return {
    id,
    name,
    admissionNo,
    sectionId,
    sectionLabel,
    lowAttendance,
    outcomesBelowTarget,
    overdueModules,
  };
}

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
  const outcomesById = loadOutcomesById(ctx, items);
  return { items: items.map((row) => toFlaggedStudent(row, outcomesById)), next };
}
