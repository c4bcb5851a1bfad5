import { groupBy } from '@chalkline/domain/collections';
import type { Exam } from '@chalkline/domain/exams/exams';
import { validateMark, type MarkInput, type RosterStudent } from '@chalkline/domain/exams/marks';
import type { Core, Scoped } from '../../context';
import { saveChanges } from '../../db/records';
import { stringifyEntries, type JsonEntry } from '../../db/stringifyEntries';
import { invalid } from '../../http/errors';
import { getStudentInScope } from '../students/scope';
import { assertExamStatus, auditExam } from './records';
import { getRoster } from './roster';
import { scorePairsSql, toScoreMap, type WithScorePairs } from './scoreMaps';

/** Null is an absence; undefined is a blank cell. */
type CellValue = number | null | undefined;

/** A component with its stored scores, keyed by student id. */
export interface ScoreColumn {
  position: number;
  name: string;
  maxMarks: number;
  scores: Map<string, CellValue>;
}

export const listScoreColumns = ({ db }: Core, examId: string): ScoreColumn[] =>
  db
    .all<WithScorePairs<ScoreColumn>>(
      `SELECT position, name, maxMarks,
       (SELECT ${scorePairsSql} FROM marks WHERE examId = c.examId AND position = c.position) AS "scores:json"
     FROM examComponents c WHERE examId = ? ORDER BY position`,
      examId,
    )
    .map(toScoreMap);

/** Validates every mark, and resolves it to its student and column. */
function resolveCells(ctx: Scoped, marks: MarkInput[], students: RosterStudent[], columns: ScoreColumn[]) {
  const rowsByStudentId = new Map(
    students.map((student) => [student.id, { student, givenColumns: [] as ScoreColumn[] }]),
  );
  return marks.map((mark, index) => {
    const row = rowsByStudentId.get(mark.studentId);
    if (!row) {
      getStudentInScope(ctx, mark.studentId);
      throw invalid(`marks.${index}.studentId`, 'This student is not on the mark sheet');
    }
    const column = columns.find(({ name }) => name === mark.component);
    if (!column) throw invalid(`marks.${index}.component`, `This exam has no component "${mark.component}"`);

    const { student, givenColumns } = row;
    const error = givenColumns.includes(column) ? 'Given twice' : validateMark(mark, column.maxMarks);
    if (error) throw invalid(`marks.${index}.score`, `${student.name}, ${column.name}: ${error}`);
    givenColumns.push(column);
    const value: CellValue = mark.absent ? null : (mark.score ?? undefined);
    return { student, column, value };
  });
}

/** One statement a column, because SQLite journals a page for each statement that a trigger may abort. */
function writeCells({ db }: Core, examId: string, cells: ReturnType<typeof resolveCells>): void {
  for (const [position, columnCells] of groupBy(cells, ({ column }) => column.position)) {
    const scores: [studentId: string, score: number | null][] = [];
    for (const { student, value } of columnCells) {
      if (value !== undefined) scores.push([student.id, value]);
      else
        db.run(
          'DELETE FROM marks WHERE examId = ? AND studentId = ? AND position = ?',
          examId,
          student.id,
          position,
        );
    }
    db.run(
      `INSERT INTO marks SELECT ?, key, ?, value FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET score = excluded.score`,
      examId,
      position,
      stringifyEntries(scores),
    );
  }
}

const toAuditValue = (value: CellValue) => (value === null ? 'absent' : value);

export interface StoredSheet {
  exam: Exam;
  students: RosterStudent[];
  columns: ScoreColumn[];
}

/** Saves these cells as a draft, or none when one is invalid. `version` is the exam's, as it was read. */
export function saveDraftMarks(ctx: Scoped, exam: Exam, marks: MarkInput[], version?: number): StoredSheet {
  assertExamStatus(exam, 'scheduled', 'marking');
  // Setting the status again would rewrite three indexes.
  saveChanges(ctx.db, 'exams', exam, { status: exam.status === 'marking' ? undefined : 'marking', version });
  const students = getRoster(ctx, exam);
  const columns = listScoreColumns(ctx, exam.id);
  const changedCells = resolveCells(ctx, marks, students, columns).filter(
    ({ student, column, value }) => column.scores.get(student.id) !== value,
  );

  const before: JsonEntry[] = [];
  const after: JsonEntry[] = [];
  for (const { student, column, value } of changedCells) {
    const cellLabel = `${student.name} (${student.admissionNo}), ${column.name}`;
    before.push([cellLabel, toAuditValue(column.scores.get(student.id))]);
    after.push([cellLabel, toAuditValue(value)]);
    column.scores.set(student.id, value);
  }
  writeCells(ctx, exam.id, changedCells);
  if (changedCells.length > 0)
    auditExam(ctx, 'marks.saved', exam, { before: stringifyEntries(before), after: stringifyEntries(after) });
  return { exam: { ...exam, status: 'marking', version: exam.version + 1 }, students, columns };
}
