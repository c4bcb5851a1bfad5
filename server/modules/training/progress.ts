import type { RosterStudent } from '@chalkline/domain/exams/marks';
import type { Student } from '@chalkline/domain/students';
import type { Assignee, TrainingModule } from '@chalkline/domain/training/modules';
import type { Core, Scoped } from '../../context';
import { notFound } from '../../http/errors';
import { today } from '../../time';
import { computeStudentAttainment, listWeightedComponents } from '../outcomes/evidence';
import { getOutcomeInScope } from '../outcomes/records';
import { buildAssignedCondition, pendingStudentsSql } from './records';

/** A SQL condition on `modules m`, needing `@sectionId` and `@studentId`. */
const assignedToStudentSql = `m.sectionId = @sectionId AND ${buildAssignedCondition('@studentId')}`;

export function setCompletion(ctx: Scoped, moduleId: string, student: Student, completed: boolean): void {
  const params = { moduleId, studentId: student.id, sectionId: student.sectionId, today: today(ctx) };
  if (!ctx.db.has(`SELECT 1 FROM modules m WHERE m.id = @moduleId AND ${assignedToStudentSql}`, params))
    throw notFound('Module');
  ctx.db.run(
    completed
      ? 'INSERT OR IGNORE INTO moduleCompletions VALUES (@moduleId, @studentId, @today)'
      : 'DELETE FROM moduleCompletions WHERE moduleId = @moduleId AND studentId = @studentId',
    params,
  );
}

export function listModuleAssignees(ctx: Scoped, { id, outcomeId }: TrainingModule): Assignee[] {
  const students = ctx.db.all<RosterStudent & Pick<Assignee, 'completedOn'>>(
    `SELECT s.id, u.name, s.admissionNo,
       (SELECT completedOn FROM moduleCompletions WHERE moduleId = m.id AND studentId = s.id) AS completedOn
     FROM modules m CROSS JOIN students s CROSS JOIN users u ON u.id = s.userId
     WHERE m.id = ? AND s.id IN (${pendingStudentsSql} UNION ALL SELECT studentId FROM moduleCompletions WHERE moduleId = m.id)
     ORDER BY completedOn IS NOT NULL, u.name, s.id`,
    id,
  );
  if (!outcomeId)
    return students.map((student) => ({
      ...student,
      percentBefore: null,
      percentAfter: null,
      reachedAfter: false,
    }));

  const { courseId, target } = getOutcomeInScope(ctx, outcomeId);
  const publicationNo = ctx.db.number('SELECT publicationNo FROM modules WHERE id = ?', id);
  const studentIds = students.map((student) => student.id);
  const components = listWeightedComponents(ctx, { studentIds, courseId, outcomeId });
  const earlierComponents = components.filter((component) => component.publicationNo < publicationNo);
  const laterComponents = components.filter((component) => component.publicationNo > publicationNo);
  return students.map((student) => {
    const isReassessed = laterComponents.some(({ scores }) => scores.get(student.id) != null);
    const before = computeStudentAttainment(earlierComponents, student.id, target);
    const after = computeStudentAttainment(isReassessed ? components : [], student.id, target);
    return {
      ...student,
      percentBefore: before.percent,
      percentAfter: after.percent,
      reachedAfter: after.reached,
    };
  });
}

export const getIncompleteModuleSummary = ({ db }: Core, student: Student) =>
  db.get<{ count: number; firstDueDate: string | null }>(
    `SELECT count(*) AS count, min(dueDate) AS firstDueDate FROM modules m
     WHERE ${assignedToStudentSql}
       AND NOT EXISTS (SELECT 1 FROM moduleCompletions WHERE moduleId = m.id AND studentId = @studentId)`,
    { sectionId: student.sectionId, studentId: student.id },
  );

export interface OverdueModule extends Pick<TrainingModule, 'id' | 'sectionId' | 'title'> {
  dueDate: string;
  pendingStudentIds: string[];
}

/** The modules of these sections that are past their due date for at least one student. */
export const listOverdueModules = (ctx: Scoped, sectionIds: string[]) =>
  ctx.db
    .all<OverdueModule>(
      `SELECT m.id, m.sectionId, m.title, m.dueDate,
         (SELECT json_group_array(studentId) FROM (${pendingStudentsSql})) AS "pendingStudentIds:json"
       FROM modules m WHERE m.sectionId IN (SELECT value FROM json_each(?)) AND m.dueDate < ?`,
      JSON.stringify(sectionIds),
      today(ctx),
    )
    .filter(({ pendingStudentIds }) => pendingStudentIds.length > 0);
