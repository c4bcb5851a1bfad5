import { appendToGroup, sumField } from '@chalkline/domain/collections';
import type { Exam } from '@chalkline/domain/exams/exams';
import type { Outcome } from '@chalkline/domain/outcomes/outcomes';
import { computeAveragePercent, isFlagged } from '@chalkline/domain/outcomes/rules';
import type { Section } from '@chalkline/domain/sections';
import type { Scoped } from '../../context';
import { sectionInScope } from '../sections/scope';
import { listCohortIds, syncCohort } from './cohorts';
import {
  computeStudentAttainment,
  listExaminedCourseIds,
  listWeightedComponents,
  type WeightedComponent,
} from './evidence';

type OutcomeTarget = Pick<Outcome, 'id' | 'target'>;
type OutcomeFigures = ReturnType<typeof computeOutcomeFigures>;

function computeOutcomeFigures(
  { id, target }: OutcomeTarget,
  components: WeightedComponent[],
  studentIds: string[],
) {
  const outcomeComponents = components.filter(({ outcomeId }) => outcomeId === id);
  const assessedStudents = studentIds
    .map((studentId) => ({ studentId, ...computeStudentAttainment(outcomeComponents, studentId, target) }))
    .filter(({ percent }) => percent !== null);
  const belowTarget = assessedStudents.filter(({ reached }) => !reached);
  const counts = { assessed: assessedStudents.length, reached: assessedStudents.length - belowTarget.length };
  return {
    outcomeId: id,
    target,
    ...counts,
    flagged: isFlagged({ ...counts, studentCount: studentIds.length }),
    averagePercent: computeAveragePercent(assessedStudents),
    belowTarget,
  };
}

function storeClassFigures(
  { db }: Scoped,
  section: Section,
  courseId: string,
  figures: OutcomeFigures[],
  cohortSize: number,
) {
  const classKey = { sectionId: section.id, courseId };
  db.insert('classAttainment', {
    ...classKey,
    institutionId: section.institutionId,
    year: section.year,
    outcomeCount: figures.length,
    flaggedCount: figures.filter(({ flagged }) => flagged).length,
    studentCount: figures.length * cohortSize,
    reached: sumField(figures, 'reached'),
  });
  const outcomesByStudent = new Map<string, object[]>();
  for (const { belowTarget, ...row } of figures) {
    db.insert('sectionOutcomes', { ...classKey, ...row });
    for (const { studentId, percent } of belowTarget)
      appendToGroup(outcomesByStudent, studentId, { outcomeId: row.outcomeId, percent });
  }
  for (const [studentId, outcomes] of outcomesByStudent)
    db.insert('studentsBelowTarget', { ...classKey, studentId, outcomes });
}

/** Recomputes a section's stored figures, in one course or in all. */
export function refillSection(ctx: Scoped, section: Section, courseId?: string): void {
  const studentIds = listCohortIds(ctx, section.id);
  const courseIds = courseId ? [courseId] : listExaminedCourseIds(ctx, studentIds, section.year);
  const components = courseIds.flatMap((id) =>
    listWeightedComponents(ctx, { studentIds, courseId: id, maxYear: section.year }),
  );
  // Marks of earlier years alone give no figure, or a promoted class would start its year flagged.
  const assessedOutcomeIds = components
    .filter(({ year, scores }) => year === section.year && studentIds.some((id) => scores[id] != null))
    .map(({ outcomeId }) => outcomeId);
  const outcomes = ctx.db.all<OutcomeTarget & { courseId: string }>(
    `SELECT o.id, o.courseId, coalesce(stored.target, o.target) AS target FROM outcomes o
     LEFT JOIN sectionOutcomes stored ON stored.sectionId = ? AND stored.courseId = o.courseId AND stored.outcomeId = o.id
     WHERE o.id IN (SELECT value FROM json_each(?))`,
    section.id,
    JSON.stringify([...new Set(assessedOutcomeIds)]),
  );

  ctx.db.run(
    'DELETE FROM classAttainment WHERE sectionId = ? AND courseId = coalesce(?, courseId)',
    section.id,
    courseId,
  );
  for (const assessedCourseId of new Set(outcomes.map((outcome) => outcome.courseId))) {
    const figures = outcomes
      .filter((outcome) => outcome.courseId === assessedCourseId)
      .map((outcome) => computeOutcomeFigures(outcome, components, studentIds));
    storeClassFigures(ctx, section, assessedCourseId, figures, studentIds.length);
  }
}

export function refillAfterPlacement(ctx: Scoped, sectionIds: Iterable<string>): void {
  for (const sectionId of sectionIds) {
    const section = sectionInScope(ctx, sectionId);
    if (syncCohort(ctx, section)) refillSection(ctx, section);
  }
}

/** Refills each section that now counts one of `studentIds`, who may have moved since the exam. */
export function refillAfterPublishing(ctx: Scoped, exam: Exam, studentIds: string[]): void {
  const sections = ctx.db.all<Section>(
    `SELECT * FROM sections
     WHERE id IN (SELECT sectionId FROM cohortStudents WHERE studentId IN (SELECT value FROM json_each(?)))
       AND year >= (SELECT year FROM sections WHERE id = ?)`,
    JSON.stringify(studentIds),
    exam.sectionId,
  );
  for (const section of sections) refillSection(ctx, section, exam.courseId);
}

/** Sections of closed years keep the target that they had. */
export function refillAfterTargetChange(ctx: Scoped, outcome: Outcome): void {
  const sectionIds = ctx.db.column(
    `UPDATE sectionOutcomes SET target = ?
     WHERE outcomeId = ? AND (SELECT year FROM sections WHERE id = sectionId) >= ? RETURNING sectionId`,
    outcome.target,
    outcome.id,
    ctx.institution.currentYear,
  );
  for (const sectionId of sectionIds) refillSection(ctx, sectionInScope(ctx, sectionId), outcome.courseId);
}
