import { exam as examSchema, type Exam } from '@chalkline/domain/exams/exams';
import type { MarkSheet, RosterStudent } from '@chalkline/domain/exams/marks';
import type { Core } from '../../context';
import { SerializedReply } from '../../http/serializedReply';

/** The arguments of `json_object` for a Mark in `examComponents c`. A null score is an absence. */
export const buildMarkFieldsSql = (studentIdSql: string, scoreSql: string) =>
  `'id', concat_ws('.', c.examId, c.position, ${studentIdSql}), 'examId', c.examId, 'studentId', ${studentIdSql},
   'component', c.name, 'score', ${scoreSql}, 'absent', json(iif(${scoreSql} IS NULL, 'true', 'false'))`;

/** The marks are in the order of `students`, and then of the components. */
export function serializeMarkSheet({ db }: Core, exam: Exam, students: RosterStudent[]) {
  const marksJson = db.value(
    `SELECT json_group_array(json_object(${buildMarkFieldsSql('m.studentId', 'm.score')}))
     FROM json_each(?) roster CROSS JOIN examComponents c ON c.examId = ?
     CROSS JOIN marks m ON m.examId = c.examId AND m.position = c.position AND m.studentId = roster.value`,
    JSON.stringify(students.map(({ id }) => id)),
    exam.id,
  );
  const otherFieldsJson = JSON.stringify({ ...examSchema.parse(exam), students }).slice(1, -1);
  return new SerializedReply<MarkSheet>(`{${otherFieldsJson},"marks":${marksJson}}`);
}
