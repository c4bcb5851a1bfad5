import type { Trend } from '@chalkline/domain/outcomes/attainment';
import {
  computeAttainment,
  computeAveragePercent,
  type Attainment,
  type WeightedScore,
} from '@chalkline/domain/outcomes/rules';
import type { Core, Scoped } from '../../context';
import { nextNumber } from '../institutions/counters';

/** A published component's weight for one outcome, with its scores. */
export interface WeightedComponent {
  outcomeId: string;
  courseId: string;
  examName: string;
  date: string;
  year: number;
  publicationNo: number;
  component: string;
  maxMarks: number;
  weight: number;
  /** Keyed by student id. Null is an absence. */
  scores: Record<string, number | null>;
}

/** One student's mark in a published component, as it counts toward one outcome. */
export type OutcomeScore = WeightedScore & Pick<WeightedComponent, 'outcomeId' | 'courseId' | 'year'>;

interface ComponentFilter {
  studentIds: string[];
  courseId?: string;
  outcomeId?: string;
  maxYear?: number;
}

/** The next number of the sequence that orders an institution's publications and modules. */
export const takePublicationNo = (ctx: Scoped) => nextNumber(ctx, 'publication');

/** SQL for every section that one of the students in the JSON array `@ids` has belonged to. */
const attendedSectionsSql =
  'SELECT sectionId FROM memberships WHERE studentId IN (SELECT value FROM json_each(@ids))';

/** The courses in which these students may have published marks of `year`. */
export const listExaminedCourseIds = ({ db }: Core, studentIds: string[], year: number) =>
  db.column(
    `SELECT DISTINCT e.courseId FROM sections s CROSS JOIN exams e ON e.sectionId = s.id
     WHERE s.id IN (${attendedSectionsSql}) AND s.year = @year AND e.status = 'published'`,
    { ids: JSON.stringify(studentIds), year },
  );

/** A FROM clause for the weights `w` and components `c` of the exams `e` that count for the students `@ids`. */
const buildWeightSource = (courseId?: string) => `sections s
  CROSS JOIN exams e INDEXED BY examsByClass ON e.sectionId = s.id AND s.id IN (${attendedSectionsSql})
    AND e.status = 'published' AND e.effective ${courseId ? 'AND e.courseId = @courseId' : ''}
  CROSS JOIN outcomeWeights w ON w.examId = e.id
  CROSS JOIN examComponents c ON c.examId = e.id AND c.position = w.position`;

/** A student's published marks, from any section, in no order. */
export const listStudentScores = ({ db }: Core, studentId: string, courseId?: string) =>
  db.all<OutcomeScore>(
    `SELECT w.outcomeId, e.courseId, s.year, c.maxMarks, w.weight, m.score FROM ${buildWeightSource(courseId)}
     CROSS JOIN marks m ON m.examId = e.id AND m.position = w.position AND m.studentId = @studentId`,
    { ids: JSON.stringify([studentId]), studentId, courseId },
  );

/** The published components in which any of these students has a mark, from any section, by exam date. */
export function listWeightedComponents({ db }: Core, filter: ComponentFilter): WeightedComponent[] {
  const { studentIds, courseId, outcomeId, maxYear } = filter;
  // For one student a key lookup is cheapest; for a class, the plus makes SQLite read the component's range.
  const studentCondition =
    studentIds.length === 1 ? 'studentId = @firstId' : '+studentId IN (SELECT value FROM json_each(@ids))';
  const components = db.all<WeightedComponent>(
    `SELECT w.outcomeId, e.courseId, e.name AS examName, e.date, s.year, e.publicationNo,
       c.name AS component, c.maxMarks, w.weight,
       (SELECT json_group_object(studentId, score) FROM marks
        WHERE examId = e.id AND position = c.position AND ${studentCondition}) AS "scores:json"
     FROM ${buildWeightSource(courseId)}
     WHERE s.year <= coalesce(@maxYear, s.year) AND w.outcomeId = coalesce(@outcomeId, w.outcomeId)
     ORDER BY e.date, e.publicationNo, c.position`,
    { ids: JSON.stringify(studentIds), firstId: studentIds[0], courseId, outcomeId, maxYear },
  );
  return components.filter(({ scores }) => studentIds.some((studentId) => studentId in scores));
}

export const pickStudentScores = (components: WeightedComponent[], studentId: string) =>
  components.map(({ outcomeId, courseId, year, maxMarks, weight, scores }): OutcomeScore => ({
    outcomeId,
    courseId,
    year,
    maxMarks,
    weight,
    score: scores[studentId] ?? null,
  }));

export const computeStudentAttainment = (
  components: WeightedComponent[],
  studentId: string,
  target: number,
): Attainment => computeAttainment(pickStudentScores(components, studentId), target);

/** The students' mean cumulative attainment at each exam date. `components` are one outcome's, by date. */
export function computeTrend(components: WeightedComponent[], studentIds: string[], target: number): Trend {
  return [...new Set(components.map(({ date }) => date))].flatMap((date) => {
    const componentsToDate = components.filter((component) => component.date <= date);
    const percent = computeAveragePercent(
      studentIds.map((studentId) => computeStudentAttainment(componentsToDate, studentId, target)),
    );
    return percent === null ? [] : { date, percent };
  });
}
