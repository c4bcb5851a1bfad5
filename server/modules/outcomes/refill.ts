import { groupBy } from '@chalkline/domain/collections';
import type { Exam } from '@chalkline/domain/exams/exams';
import type { Outcome } from '@chalkline/domain/outcomes/outcomes';
import type { Section } from '@chalkline/domain/sections';
import type { Scoped } from '../../context';
import { sectionInScope } from '../sections/scope';
import { listCohortIds } from './cohorts';
import { listExaminedCourseIds } from './evidence';
import { loadScoresByStudent, type OutcomeScore } from './studentScores';
import { storeStudentBelowTarget, storeTallies, tallyStudent, type OutcomeTally } from './tallies';

interface CohortStudent {
  studentId: string;
  scoresByCourse: Map<string, OutcomeScore[]>;
}

/** An outcome that the section already has a figure for keeps that figure's target. */
const listEmptyTallies = ({ db }: Scoped, sectionId: string, courseIds: string[]) =>
  db.all<OutcomeTally>(
    `SELECT o.id AS outcomeId, o.courseId, coalesce(stored.target, o.target) AS target,
       0 AS assessed, 0 AS assessedInYear, 0 AS reached, 0 AS percentSum
     FROM outcomes o
     LEFT JOIN sectionOutcomes stored ON stored.sectionId = ? AND stored.courseId = o.courseId AND stored.outcomeId = o.id
     WHERE o.courseId IN (SELECT value FROM json_each(?)) ORDER BY o.id`,
    sectionId,
    JSON.stringify(courseIds),
  );

function fillCourse(
  ctx: Scoped,
  section: Section,
  courseId: string,
  tallies: OutcomeTally[],
  cohort: CohortStudent[],
): void {
  const students = cohort.map(({ studentId, scoresByCourse }) => ({
    studentId,
    outcomes: tallyStudent(section, tallies, scoresByCourse.get(courseId) ?? [], 1),
  }));
  const assessedTallies = tallies.filter(({ assessedInYear }) => assessedInYear > 0);
  if (assessedTallies.length === 0) return;

  storeTallies(ctx, section, courseId, assessedTallies, cohort.length);
  const assessedOutcomeIds = new Set(assessedTallies.map(({ outcomeId }) => outcomeId));
  for (const { studentId, outcomes } of students) {
    storeStudentBelowTarget(ctx, {
      sectionId: section.id,
      courseId,
      studentId,
      outcomes: outcomes.filter(({ outcomeId }) => assessedOutcomeIds.has(outcomeId)),
    });
  }
}

/** Recomputes a section's stored figures from its marks, in one course or in all. */
export function refillSection(ctx: Scoped, section: Section, courseId?: string): void {
  const studentIds = listCohortIds(ctx, section.id);
  const courseIds = courseId ? [courseId] : listExaminedCourseIds(ctx, studentIds, section.year);
  const talliesByCourse = groupBy(listEmptyTallies(ctx, section.id, courseIds), (tally) => tally.courseId);
  ctx.db.run(
    'DELETE FROM classAttainment WHERE sectionId = ? AND courseId = coalesce(?, courseId)',
    section.id,
    courseId,
  );
  if (talliesByCourse.size === 0) return;
  const cohort = [...loadScoresByStudent(ctx, studentIds, courseId)].map(([studentId, allScores]) => {
    const scores = allScores.filter(({ year }) => year <= section.year);
    return { studentId, scoresByCourse: groupBy(scores, (score) => score.courseId) };
  });
  for (const [id, tallies] of talliesByCourse) fillCourse(ctx, section, id, tallies, cohort);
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
