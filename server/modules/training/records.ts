import { isFamily } from '@chalkline/domain/access';
import type { Checked } from '@chalkline/domain/endpoint';
import { listModules, type TrainingModule } from '@chalkline/domain/training/modules';
import type { Member } from '../../context';
import { found } from '../../http/errors';
import { serializePage } from '../../http/paging';
import { heldFiles } from '../files/holding';
import { getOutcomeInScope } from '../outcomes/records';
import { inOwnSections, visibleSection } from '../sections/scope';
import { maySeeStudent, visibleStudent } from '../students/scope';

/** A SQL condition on `modules m`: it is for the whole section, or lists one of `studentIdsSql`. */
export const buildAssignedCondition = (studentIdsSql: string) =>
  `(NOT m.targeted OR EXISTS (SELECT 1 FROM moduleStudents WHERE moduleId = m.id AND studentId IN (${studentIdsSql})))`;

/** SQL for the students of `modules m` who have not completed it. */
export const pendingStudentsSql = `SELECT c.studentId FROM cohortStudents c
  WHERE c.sectionId = m.sectionId AND ${buildAssignedCondition('c.studentId')}
  EXCEPT SELECT studentId FROM moduleCompletions WHERE moduleId = m.id`;

/** With ORDER BY, SQLite merges two index ranges, which is cheaper than a lookup for each student. */
const pendingCountSql = `(SELECT count(*) FROM (${pendingStudentsSql} ORDER BY 1 LIMIT -1))`;

const buildOwnStudentsSql = (ctx: Member) => `SELECT id FROM students s WHERE ${maySeeStudent(ctx)}`;

function getModuleColumns(ctx: Member): string {
  const ownStudentsOnly = isFamily(ctx.user) ? `AND studentId IN (${buildOwnStudentsSql(ctx)})` : '';
  return `m.id, m.sectionId, m.authorId, m.outcomeId, m.title, m.bodyMd, m.postedOn, m.dueDate, m.version,
    m.targeted AS "targeted:bool", ${heldFiles('m.id')} AS "files:json",
    (SELECT label FROM sections WHERE id = m.sectionId) AS sectionLabel,
    (SELECT name FROM users WHERE id = m.authorId) AS authorName,
    (SELECT code || ' · ' || text FROM outcomes WHERE id = m.outcomeId) AS outcomeLabel,
    (SELECT count(*) FROM moduleCompletions WHERE moduleId = m.id) AS completedCount,
    ${pendingCountSql} AS pendingCount,
    (SELECT json_group_array(studentId) FROM moduleCompletions WHERE moduleId = m.id ${ownStudentsOnly}) AS "completedBy:json"`;
}

/** A SQL condition on `modules m`, needing `@me` and `@scope`. */
function buildModuleScopeCondition(ctx: Member): string {
  const sectionCondition = inOwnSections(ctx, 'm.sectionId') ?? 'm.institutionId = @scope';
  return isFamily(ctx.user)
    ? `${sectionCondition} AND ${buildAssignedCondition(buildOwnStudentsSql(ctx))}`
    : sectionCondition;
}

export const findModule = (ctx: Member, id: string) =>
  ctx.db.get<TrainingModule>(
    `SELECT ${getModuleColumns(ctx)} FROM modules m WHERE m.id = @id AND ${buildModuleScopeCondition(ctx)}`,
    { id, me: ctx.user.id, scope: ctx.institution.id },
  );

export const getVisibleModule = (ctx: Member, id: string) => found(findModule(ctx, id), 'Module');

export function listVisibleModules(ctx: Member, query: Checked<typeof listModules>) {
  const { sectionId, studentId, outcomeId } = query;
  if (sectionId) visibleSection(ctx, sectionId);
  if (outcomeId) getOutcomeInScope(ctx, outcomeId);
  const student = studentId ? visibleStudent(ctx, studentId) : undefined;
  // For staff a checked section implies the scope, and leaving the scope out selects the section's index.
  const isScopeImplied = !isFamily(ctx.user) && (sectionId || student);
  return serializePage(ctx.db, listModules, query, {
    select: getModuleColumns(ctx),
    from: 'modules m',
    where: [
      !isScopeImplied && buildModuleScopeCondition(ctx),
      sectionId && 'm.sectionId = @sectionId',
      student && `m.sectionId = @studentSectionId AND ${buildAssignedCondition('@studentId')}`,
      outcomeId && 'm.outcomeId = @outcomeId',
    ],
    orderBy: ['m.id'],
    descending: true,
    params: { me: ctx.user.id, scope: ctx.institution.id, studentSectionId: student?.sectionId },
  });
}
