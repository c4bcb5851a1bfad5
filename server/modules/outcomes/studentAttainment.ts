import type { DescribedOutcome, StudentAttainment } from '@chalkline/domain/outcomes/attainment';
import type { Student } from '@chalkline/domain/students';
import type { Core, Scoped } from '../../context';
import { computeStudentAttainment, computeTrend, listWeightedComponents } from './evidence';
import { describedOutcomeColumns } from './records';

/** SQL for the ids of the courses that `@sectionId` is taught or examined in. */
export const sectionCoursesSql = `SELECT courseId FROM teaching WHERE sectionId = @sectionId
  UNION ALL SELECT courseId FROM exams WHERE sectionId = @sectionId`;

/** Covers the courses of the student's section and those in which they have results, or `courseId` alone. */
export function listAttainmentOfStudent(
  ctx: Scoped,
  student: Student,
  courseId?: string,
): StudentAttainment[] {
  const components = listWeightedComponents(ctx, { studentIds: [student.id], courseId });
  const latestYear = student.sectionId
    ? ctx.institution.currentYear
    : Math.max(...components.map(({ year }) => year));
  const currentCourseIds = new Set([
    ...ctx.db.column(`SELECT DISTINCT courseId FROM (${sectionCoursesSql})`, {
      sectionId: student.sectionId,
    }),
    ...components.filter(({ year }) => year >= latestYear).map((component) => component.courseId),
  ]);
  const allCourseIds = new Set([...currentCourseIds, ...components.map((component) => component.courseId)]);
  const outcomes = ctx.db.all<DescribedOutcome>(
    `SELECT ${describedOutcomeColumns}, o.target FROM courses c JOIN outcomes o ON o.courseId = c.id
     WHERE c.id IN (SELECT value FROM json_each(?)) ORDER BY c.title, c.id, o.id`,
    JSON.stringify(courseId ? [courseId] : [...allCourseIds]),
  );
  return outcomes.map((outcome) => {
    const outcomeComponents = components.filter(({ outcomeId }) => outcomeId === outcome.outcomeId);
    const attainment = computeStudentAttainment(outcomeComponents, student.id, outcome.target);
    return Object.assign(outcome, attainment, { current: currentCourseIds.has(outcome.courseId) });
  });
}

export function getStudentOutcomeDetail(ctx: Core, studentId: string, outcome: DescribedOutcome) {
  const { courseId, outcomeId, target } = outcome;
  const components = listWeightedComponents(ctx, { studentIds: [studentId], courseId, outcomeId });
  return {
    ...outcome,
    ...computeStudentAttainment(components, studentId, target),
    evidence: components.map((component) => ({ ...component, score: component.scores[studentId] ?? null })),
    trend: computeTrend(components, [studentId], target),
  };
}
