import { z } from 'zod';
import { endpoint } from '../endpoint';
import { id, text } from '../fields';
import { student } from '../students';
import { toHundredths } from './decimals';
import { academicStaff, exam, expectedVersion } from './exams';

export const mark = z.object({
  id: z.string(),
  examId: z.string(),
  studentId: z.string(),
  component: z.string(),
  score: z.number().nullable(),
  absent: z.boolean(),
});
export type Mark = z.infer<typeof mark>;

export const rosterStudent = student.pick({ id: true, name: true, admissionNo: true });
export type RosterStudent = z.infer<typeof rosterStudent>;

/** `marks` has no item for a blank cell. */
const markSheet = exam.extend({ students: z.array(rosterStudent), marks: z.array(mark) });
export type MarkSheet = z.infer<typeof markSheet>;

/** With neither `score` nor `absent`, the cell is cleared. */
const markInput = z.object({
  studentId: id,
  component: text(60),
  score: z.number().nullish(),
  absent: z.boolean().optional(),
});
export type MarkInput = z.infer<typeof markInput>;
export type MarkValue = Pick<MarkInput, 'score' | 'absent'>;

const markList = z.array(markInput).max(10_000);

/** The message for an invalid mark, or undefined for a valid one. */
export function validateMark({ score, absent }: MarkValue, maxMarks: number): string | undefined {
  if (score == null) return undefined;
  if (absent) return 'An absent student has no score';
  if (score < 0 || score > maxMarks) return `Enter 0 to ${maxMarks}`;
  return toHundredths(score) / 100 === score ? undefined : 'Max 2 decimals';
}

/** Parses a typed cell: a number, `A` for absent, or blank. Undefined for anything else. */
export function parseMarkText(typedText: string): MarkValue | undefined {
  const trimmedText = typedText.trim();
  if (trimmedText === '') return { score: null, absent: false };
  if (/^(a|ab|abs|absent)$/i.test(trimmedText)) return { score: null, absent: true };
  // Some phones' decimal keypads have only a comma.
  if (!/^-?(\d+[.,]?\d*|[.,]\d+)$/.test(trimmedText) || /,\d{3}/.test(trimmedText)) return undefined;
  return { score: Number(trimmedText.replace(',', '.')), absent: false };
}

export const formatMarkText = ({ score, absent }: MarkValue) => (absent ? 'A' : String(score ?? ''));

export const getMarkSheet = endpoint({
  method: 'GET',
  path: '/exams/:id/marks',
  summary: 'An exam with its roster and marks',
  access: academicStaff,
  reply: markSheet,
});

export const saveMarks = endpoint({
  method: 'PUT',
  path: '/exams/:id/marks',
  summary: 'Save these cells as a draft. One invalid cell refuses the whole save',
  access: academicStaff,
  input: expectedVersion.extend({ marks: markList }),
  reply: markSheet,
});

export const submitMarks = endpoint({
  method: 'POST',
  path: '/exams/:id/submit',
  summary: 'Save any `marks` and lock the sheet. Every cell needs a score or an absence',
  access: academicStaff,
  input: expectedVersion.extend({ marks: markList.optional() }),
  reply: exam,
});
