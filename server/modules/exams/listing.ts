import { isFamily } from '@chalkline/domain/access';
import type { Checked } from '@chalkline/domain/endpoint';
import { listExams } from '@chalkline/domain/exams/exams';
import type { Member } from '../../context';
import { serializePage } from '../../http/paging';
import { today } from '../../time';
import { courseInScope } from '../courses/records';
import { visibleSection } from '../sections/scope';
import { visibleStudent } from '../students/scope';
import { buildExamScopeCondition, buildRosterCondition, getExamColumns } from './records';

/** SQL for the (sectionId, courseId) pairs that `@me` teaches. */
export const taughtClassesSql = 'SELECT DISTINCT sectionId, courseId FROM teaching WHERE teacherId = @me';

/** SQL conditions on `exams e`, needing `@today`. */
export const viewConditions = {
  upcoming: `e.date >= @today AND e.status IN ('scheduled', 'marking') AND e.revisesId IS NULL`,
  past: `e.date < @today OR e.status IN ('submitted', 'published')`,
  toMark: `e.status IN ('scheduled', 'marking') AND (e.date <= @today OR e.status = 'marking')`,
};

export function listVisibleExams(ctx: Member, query: Checked<typeof listExams>) {
  const { sectionId, courseId, studentId, status, view } = query;
  if (sectionId) visibleSection(ctx, sectionId);
  if (courseId) courseInScope(ctx, courseId);
  const student = studentId ? visibleStudent(ctx, studentId) : undefined;
  // For staff a checked section implies the scope, and leaving the scope out selects the section's index.
  const isScopeImplied = !isFamily(ctx.user) && (sectionId || student);
  return serializePage(ctx.db, listExams, query, {
    select: getExamColumns(ctx),
    from: 'exams e',
    where: [
      !isScopeImplied && buildExamScopeCondition(ctx),
      'NOT e.superseded',
      sectionId && 'e.sectionId = @sectionId',
      courseId && 'e.courseId = @courseId',
      student && `e.sectionId = @studentSectionId AND ${buildRosterCondition('@studentId')}`,
      status && 'e.status = @status',
      view && viewConditions[view],
      view === 'toMark' &&
        ctx.user.role === 'faculty' &&
        `(e.sectionId, e.courseId) IN (${taughtClassesSql})`,
    ],
    orderBy: ['e.date', 'e.id'],
    descending: view !== 'upcoming',
    params: {
      me: ctx.user.id,
      scope: ctx.institution.id,
      today: today(ctx),
      studentSectionId: student?.sectionId,
    },
  });
}
