import { groupBy } from '@chalkline/domain/collections';
import type { DescribedOutcome, StudentAttainment } from '@chalkline/domain/outcomes/attainment';
import { computeAttainment } from '@chalkline/domain/outcomes/rules';
import type { Student } from '@chalkline/domain/students';
import type { Core, Scoped } from '../../context';
import { computeStudentAttainment, computeTrend, listWeightedComponents } from './evidence';
import { describedOutcomeColumns } from './records';
import { listStudentScores } from './studentScores';

/** SQL for the ids of the courses that `@sectionId` is taught or examined in. */
export const sectionCoursesSql = `SELECT courseId FROM teaching WHERE sectionId = @sectionId
  UNION ALL SELECT courseId FROM exams WHERE sectionId = @sectionId`;

/** Covers the courses of the student's section and those in which they have results, or `courseId` alone. */
export function listAttainmentOfStudent(
  ctx: Scoped,
  student: Student,
  courseId?: string,
): StudentAttainment[] {
  const scores = listStudentScores(ctx, student.id, courseId);
  const latestYear = student.sectionId
    ? ctx.institution.currentYear
    : Math.max(...scores.map(({ year }) => year));
  const currentCourseIds = new Set([
    ...ctx.db.column(`SELECT DISTINCT courseId FROM (${sectionCoursesSql})`, {
      sectionId: student.sectionId,
    }),
    ...scores.filter(({ year }) => year >= latestYear).map((score) => score.courseId),
  ]);
  const allCourseIds = new Set([...currentCourseIds, ...scores.map((score) => score.courseId)]);
  const outcomes = ctx.db.all<DescribedOutcome>(
    `SELECT ${describedOutcomeColumns}, o.target FROM courses c JOIN outcomes o ON o.courseId = c.id
     WHERE c.id IN (SELECT value FROM json_each(?)) ORDER BY c.title, c.id, o.id`,
    JSON.stringify(courseId ? [courseId] : [...allCourseIds]),
  );
  const scoresByOutcome = groupBy(scores, ({ outcomeId }) => outcomeId);
  return outcomes.map((outcome) => {
    const attainment = computeAttainment(scoresByOutcome.get(outcome.outcomeId) ?? [], outcome.target);
    return Object.assign(outcome, attainment, { current: currentCourseIds.has(outcome.courseId) });
  });
}

export function getStudentOutcomeDetail(ctx: Core, studentId: string, outcome: DescribedOutcome) {
  const { courseId, outcomeId, target } = outcome;
  const components = listWeightedComponents(ctx, { studentIds: [studentId], courseId, outcomeId });
  return {
    ...outcome,
    ...computeStudentAttainment(components, studentId, target),
    evidence: components.map((component) => ({
      ...component,
      score: component.scores.get(studentId) ?? null,
    })),
    trend: computeTrend(components, [studentId], target),
  };
}
