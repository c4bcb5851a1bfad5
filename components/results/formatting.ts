import { computeGradedTotal, type GradedTotal } from '@chalkline/domain/results/grades';
import type { ExamResult } from '@chalkline/domain/results/results';
import { counted } from '@chalkline/domain/words';

export const formatScore = ({ score, maxMarks }: { score: number | null; maxMarks: number }) =>
  score === null || maxMarks === 0 ? 'Absent' : `${score} / ${maxMarks}`;

export const formatExamTotal = ({ marks }: ExamResult) => formatScore(computeGradedTotal(marks, []));

export const formatTotalPercent = ({ percent }: GradedTotal) => (percent === null ? '–' : `${percent}%`);

export const formatExamName = ({ name, corrected }: ExamResult) => (corrected ? `${name} (corrected)` : name);

export const formatAbsenceNote = ({ absenceCount }: GradedTotal) =>
  absenceCount > 0
    ? `Totals leave out ${counted(absenceCount, 'component')} missed through absence.`
    : undefined;
