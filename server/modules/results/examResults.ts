import type { Checked } from '@chalkline/domain/endpoint';
import type { ExamResult, listResults } from '@chalkline/domain/results/results';
import type { Core } from '../../context';
import { page } from '../../http/paging';
import { toMark } from '../exams/marks';

export interface ResultRow extends ExamResult {
  courseId: string;
  courseTitle: string;
}

/** The exams that count, as `e`, for the student `r.studentId`, with their sections as `s`. */
const resultSource = `examStudents r CROSS JOIN exams e ON e.id = r.examId AND e.effective
  CROSS JOIN sections s ON s.id = e.sectionId`;

const resultColumns = `e.id AS examId, e.name, e.date, e.courseId, e.revisesId IS NOT NULL AS "corrected:bool",
  (SELECT title FROM courses WHERE id = e.courseId) AS courseTitle,
  (SELECT json_group_array(json_object('component', name, 'score', score, 'maxMarks', maxMarks))
   FROM (SELECT c.name, m.score, c.maxMarks FROM examComponents c CROSS JOIN marks m USING (examId, position)
         WHERE c.examId = e.id AND m.studentId = r.studentId ORDER BY c.position)) AS "marks:json"`;

export function listResultsOfStudent({ db }: Core, query: Checked<typeof listResults>) {
  const { items, next } = page<ResultRow>(db, query, {
    select: resultColumns,
    from: resultSource,
    where: [
      'r.studentId = @id',
      query.courseId && 'e.courseId = @courseId',
      query.year !== undefined && 's.year = @year',
    ],
    orderBy: ['e.date', 'e.id'],
    descending: true,
  });
  const addMarkFields = (result: ResultRow) => ({
    ...result,
    marks: result.marks.map(({ component, score, maxMarks }, position) =>
      Object.assign(toMark(result.examId, query.id, { position, name: component }, score), { maxMarks }),
    ),
  });
  return { items: items.map(addMarkFields), next };
}

/** By course title, then by date. */
export const listResultsOfYear = ({ db }: Core, studentId: string, year: number) =>
  db.all<ResultRow>(
    `SELECT ${resultColumns} FROM ${resultSource} WHERE r.studentId = ? AND s.year = ?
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
