import type { Checked } from '@chalkline/domain/endpoint';
import { listResults, type ExamResult } from '@chalkline/domain/results/results';
import type { Core } from '../../context';
import { serializePage } from '../../http/paging';

export interface ResultRow extends ExamResult {
  courseId: string;
  courseTitle: string;
}

/** The exams that count, as `e`, for the student `r.studentId`, with their sections as `s`. */
const resultSource = `studentResults r CROSS JOIN exams e ON e.id = r.examId
  CROSS JOIN sections s ON s.id = e.sectionId`;

const scoreFieldsSql = `'component', c.name, 'score', c.score, 'maxMarks', c.maxMarks`;

/** `markFieldsSql` gives the arguments of `json_object` for the component `c` and its score `c.score`. */
const buildResultColumns = (markFieldsSql: string) =>
  `e.id AS examId, e.name, e.date, e.courseId, e.revisesId IS NOT NULL AS "corrected:bool",
  (SELECT title FROM courses WHERE id = e.courseId) AS courseTitle,
  (SELECT json_group_array(json_object(${markFieldsSql}))
   FROM (SELECT *, r.scores ->> position AS score FROM examComponents WHERE examId = e.id ORDER BY position) c
  ) AS "marks:json"`;

export const listResultsOfStudent = ({ db }: Core, query: Checked<typeof listResults>) =>
  serializePage(db, listResults, query, {
    select: buildResultColumns(`'id', concat_ws('.', c.examId, c.position, r.studentId), 'examId', c.examId,
      'studentId', r.studentId, 'absent', json(iif(c.score IS NULL, 'true', 'false')), ${scoreFieldsSql}`),
    from: resultSource,
    where: [
      'r.studentId = @id',
      query.courseId && 'e.courseId = @courseId',
      query.year !== undefined && 's.year = @year',
    ],
    orderBy: ['e.date', 'e.id'],
    descending: true,
  });

/** By course title, then by date. */
export const listResultsOfYear = ({ db }: Core, studentId: string, year: number) =>
  db.all<ResultRow>(
    `SELECT ${buildResultColumns(scoreFieldsSql)}
     FROM ${resultSource} WHERE r.studentId = ? AND s.year = ?
     ORDER BY courseTitle COLLATE NOCASE, e.courseId, e.date, e.publicationNo`,
    studentId,
    year,
  );

/** The years in which a student has results, latest first. */
export const listResultYears = ({ db }: Core, studentId: string) =>
  db.column<number>(
    `SELECT DISTINCT s.year FROM ${resultSource} WHERE r.studentId = ? ORDER BY s.year DESC`,
    studentId,
  );
