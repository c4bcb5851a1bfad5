import type { RosterStudent } from '@chalkline/domain/exams/marks';
import type { DescribedOutcome, SectionAttainment } from '@chalkline/domain/outcomes/attainment';
import type { Section } from '@chalkline/domain/sections';
import type { Core } from '../../context';
import { computeStudentAttainment, computeTrend, listWeightedComponents } from './evidence';
import { describedOutcomeColumns } from './records';
import { sectionCoursesSql } from './studentAttainment';

export function listAttainmentOfSection(
  { db }: Core,
  sectionId: string,
  courseId?: string,
): SectionAttainment[] {
  const courseIdsSql = courseId
    ? '@courseId'
    : `${sectionCoursesSql} UNION ALL SELECT courseId FROM classAttainment WHERE sectionId = @sectionId`;
  return db.all(
    `SELECT ${describedOutcomeColumns}, coalesce(a.target, o.target) AS target, a.averagePercent,
       (SELECT count(*) FROM cohortStudents WHERE sectionId = @sectionId) AS studentCount,
       coalesce(a.assessed, 0) AS assessed, coalesce(a.reached, 0) AS reached, coalesce(a.flagged, 0) AS "flagged:bool"
     FROM courses c JOIN outcomes o ON o.courseId = c.id
     LEFT JOIN sectionOutcomes a ON a.sectionId = @sectionId AND a.courseId = c.id AND a.outcomeId = o.id
     WHERE c.id IN (${courseIdsSql}) ORDER BY c.title, c.id, o.id`,
    { sectionId, courseId },
  );
}

export function getSectionOutcomeDetail(ctx: Core, section: Section, outcome: DescribedOutcome) {
  const { courseId, outcomeId } = outcome;
  const storedTarget = ctx.db.value<number>(
    'SELECT target FROM sectionOutcomes WHERE sectionId = ? AND courseId = ? AND outcomeId = ?',
    section.id,
    courseId,
    outcomeId,
  );
  const target = storedTarget ?? outcome.target;
  const students = ctx.db.all<RosterStudent>(
    `SELECT s.id, u.name, s.admissionNo
     FROM cohortStudents c JOIN students s ON s.id = c.studentId JOIN users u ON u.id = s.userId
     WHERE c.sectionId = ? ORDER BY u.name, s.id`,
    section.id,
  );
  const studentIds = students.map(({ id }) => id);
  const components =
    storedTarget === undefined
      ? []
      : listWeightedComponents(ctx, { studentIds, courseId, outcomeId, maxYear: section.year });
  return {
    ...outcome,
    target,
    trend: computeTrend(components, studentIds, target),
    students: students.map((student) =>
      Object.assign(student, computeStudentAttainment(components, student.id, target)),
    ),
  };
}

export interface StudentBelowTarget {
  studentId: string;
  sectionId: string;
  courseId: string;
  outcomes: { outcomeId: string; percent: number }[];
}

/** One item for each student and course, from the stored figures: it reads no marks. */
export const listStudentsBelowTarget = ({ db }: Core, sectionIds: string[]) =>
  db.all<StudentBelowTarget>(
    `SELECT studentId, sectionId, courseId, outcomes AS "outcomes:json" FROM studentsBelowTarget
     WHERE sectionId IN (SELECT value FROM json_each(?))`,
    JSON.stringify(sectionIds),
  );
