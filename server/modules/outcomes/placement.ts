import { groupBy } from '@chalkline/domain/collections';
import type { Section } from '@chalkline/domain/sections';
import type { Scoped } from '../../context';
import { sectionInScope } from '../sections/scope';
import { syncCohort, type CohortChange } from './cohorts';
import { refillSection } from './refill';
import { listStudentScores, type OutcomeScore } from './studentScores';
import {
  isScoredInYear,
  listStoredTallies,
  storeStudentBelowTarget,
  storeTallies,
  tallyStudent,
} from './tallies';

/** Adds one student to a section's figures, or subtracts one, without reading the other students' marks. */
function adjustSection(
  ctx: Scoped,
  section: Section,
  { studentId, direction }: CohortChange,
  studentScores: OutcomeScore[],
): void {
  const { db } = ctx;
  const sectionId = section.id;
  const studentCount = db.number('SELECT count(*) FROM cohortStudents WHERE sectionId = ?', sectionId);
  const talliesByCourse = groupBy(listStoredTallies(ctx, sectionId), ({ courseId }) => courseId);
  const countedScores = studentScores.filter(({ year }) => year <= section.year);
  const scoresByCourse = groupBy(countedScores, ({ courseId }) => courseId);
  const courseIds = new Set([
    ...db.column('SELECT courseId FROM classAttainment WHERE sectionId = ?', sectionId),
    ...countedScores.filter((score) => isScoredInYear(score, section)).map(({ courseId }) => courseId),
  ]);
  db.run('DELETE FROM studentsBelowTarget WHERE sectionId = ? AND studentId = ?', sectionId, studentId);

  for (const courseId of courseIds) {
    const tallies = talliesByCourse.get(courseId) ?? [];
    const scores = scoresByCourse.get(courseId) ?? [];
    const outcomes = tallyStudent(section, tallies, scores, direction);
    const gainsOutcome = scores.some(
      (score) =>
        isScoredInYear(score, section) && !tallies.some(({ outcomeId }) => outcomeId === score.outcomeId),
    );
    const losesOutcome = tallies.some(({ assessedInYear }) => assessedInYear === 0);
    // An outcome that gains or loses its figure changes the rows of the other students too.
    if (tallies.length === 0 || gainsOutcome || losesOutcome) {
      refillSection(ctx, section, courseId);
      continue;
    }
    storeTallies(ctx, section, courseId, tallies, studentCount);
    if (direction === 1) storeStudentBelowTarget(ctx, { sectionId, courseId, studentId, outcomes });
  }
}

/** Updates the cohorts and figures of sections whose members have changed. */
export function refillAfterPlacement(ctx: Scoped, sectionIds: Iterable<string>): void {
  // A move adjusts two sections with one student's scores.
  const scoresByStudent = new Map<string, OutcomeScore[]>();
  for (const sectionId of sectionIds) {
    const section = sectionInScope(ctx, sectionId);
    const [change, ...otherChanges] = syncCohort(ctx, section);
    if (!change) continue;
    if (otherChanges.length > 0) {
      refillSection(ctx, section);
      continue;
    }
    const scores = scoresByStudent.get(change.studentId) ?? listStudentScores(ctx, change.studentId);
    scoresByStudent.set(change.studentId, scores);
    adjustSection(ctx, section, change, scores);
  }
}
