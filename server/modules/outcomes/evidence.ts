import { groupBy } from '@chalkline/domain/collections';
import type { Trend } from '@chalkline/domain/outcomes/attainment';
import {
  AttainmentSum,
  computeAttainment,
  computeAveragePercent,
  type Attainment,
  type WeightedScore,
} from '@chalkline/domain/outcomes/rules';
import type { Core, Scoped } from '../../context';
import { scorePairsSql, toScoreMap, type WithScorePairs } from '../exams/scoreMaps';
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
  scores: Map<string, number | null>;
}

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

/** The published components in which any of these students has a mark, from any section, by exam date. */
export function listWeightedComponents({ db }: Core, filter: ComponentFilter): WeightedComponent[] {
  const { studentIds, courseId, outcomeId, maxYear } = filter;
  // For one student a key lookup is cheapest; for a class, the plus makes SQLite read the component's range.
  const studentCondition =
    studentIds.length === 1 ? 'studentId = @firstId' : '+studentId IN (SELECT value FROM json_each(@ids))';
  const components = db.all<WithScorePairs<WeightedComponent>>(
    `SELECT w.outcomeId, e.courseId, e.name AS examName, e.date, s.year, e.publicationNo,
       c.name AS component, c.maxMarks, w.weight,
       (SELECT ${scorePairsSql} FROM marks
        WHERE examId = e.id AND position = c.position AND ${studentCondition}) AS "scores:json"
     FROM sections s
     CROSS JOIN exams e INDEXED BY examsByClass ON e.sectionId = s.id AND s.id IN (${attendedSectionsSql})
       AND e.status = 'published' AND e.effective ${courseId ? 'AND e.courseId = @courseId' : ''}
     CROSS JOIN outcomeWeights w ON w.examId = e.id
     CROSS JOIN examComponents c ON c.examId = e.id AND c.position = w.position
     WHERE s.year <= coalesce(@maxYear, s.year) AND w.outcomeId = coalesce(@outcomeId, w.outcomeId)
     ORDER BY e.date, e.publicationNo, c.position`,
    { ids: JSON.stringify(studentIds), firstId: studentIds[0], courseId, outcomeId, maxYear },
  );
  return components.filter(({ scores }) => scores.length > 0).map(toScoreMap);
}

const pickStudentScores = (components: WeightedComponent[], studentId: string) =>
  components.map(({ maxMarks, weight, scores }): WeightedScore => ({
    maxMarks,
    weight,
    score: scores.get(studentId) ?? null,
  }));

export const computeStudentAttainment = (
  components: WeightedComponent[],
  studentId: string,
  target: number,
): Attainment => computeAttainment(pickStudentScores(components, studentId), target);

/** The students' mean cumulative attainment at each exam date. `components` are one outcome's, by date. */
export function computeTrend(components: WeightedComponent[], studentIds: string[], target: number): Trend {
  const componentsByDate = [...groupBy(components, ({ date }) => date)];
  const studentSums = studentIds.map((studentId) => ({ studentId, sum: new AttainmentSum() }));
  return componentsByDate.flatMap(([date, componentsOfDate]) => {
    for (const { studentId, sum } of studentSums) sum.add(pickStudentScores(componentsOfDate, studentId));
    const percent = computeAveragePercent(studentSums.map(({ sum }) => sum.getAttainment(target)));
    return percent === null ? [] : { date, percent };
  });
}
