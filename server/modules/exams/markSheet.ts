import type { Exam } from '@chalkline/domain/exams/exams';
import type { MarkSheet } from '@chalkline/domain/exams/marks';
import type { Core } from '../../context';
import { SerializedReply } from '../../http/serializedReply';
import { listScoreColumns, type StoredSheet } from './marks';
import { getRoster } from './roster';

export const loadSheet = (ctx: Core, exam: Exam): StoredSheet => ({
  exam,
  students: getRoster(ctx, exam),
  columns: listScoreColumns(ctx, exam.id),
});

/** Writes the marks as text, at a quarter of the cost of an object for each. Ids need no escaping. */
function serializeMarks({ exam, students, columns }: StoredSheet): string {
  const quotedNames = columns.map(({ name }) => JSON.stringify(name));
  const marks: string[] = [];
  for (const { id: studentId } of students) {
    columns.forEach(({ position, scores }, index) => {
      const score = scores.get(studentId);
      if (score === undefined) return;
      marks.push(
        `{"id":"${exam.id}.${position}.${studentId}","examId":"${exam.id}","studentId":"${studentId}",` +
          `"component":${quotedNames[index]},"score":${score},"absent":${score === null}}`,
      );
    });
  }
  return `[${marks.join()}]`;
}

export function serializeMarkSheet(sheet: StoredSheet): SerializedReply<MarkSheet> {
  const otherFields = JSON.stringify({ students: sheet.students, ...sheet.exam });
  return new SerializedReply(`${otherFields.slice(0, -1)},"marks":${serializeMarks(sheet)}}`);
}
