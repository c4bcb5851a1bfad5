import type { MarkSheet } from '@chalkline/domain/exams/marks';
import { computeGradedTotal } from '@chalkline/domain/results/grades';

/** Totals the saved marks of one student, or of the whole sheet. As on the report card, absences are left out. */
export function computeSheetTotal({ components, marks }: MarkSheet, studentId?: string) {
  const maxMarksByName = new Map(components.map(({ name, maxMarks }) => [name, maxMarks]));
  const scores = marks
    .filter((mark) => studentId === undefined || mark.studentId === studentId)
    .map(({ component, score }) => ({ score, maxMarks: maxMarksByName.get(component) ?? 0 }));
  return computeGradedTotal(scores, []);
}
