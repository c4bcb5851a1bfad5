import { z } from 'zod';
import { endpoint } from '../endpoint';
import { percentage, sumDecimals, toHundredths, toPercent } from '../exams/decimals';
import { academicAdmins, academicReaders, expectedVersion } from '../exams/exams';
import { text } from '../fields';

export const gradeBand = z.object({ grade: z.string(), minPercent: z.number() });
export type GradeBand = z.infer<typeof gradeBand>;

export const defaultGradeBands: GradeBand[] = [
  { grade: 'A+', minPercent: 90 },
  { grade: 'A', minPercent: 80 },
  { grade: 'B', minPercent: 70 },
  { grade: 'C', minPercent: 60 },
  { grade: 'D', minPercent: 50 },
  { grade: 'E', minPercent: 35 },
  { grade: 'F', minPercent: 0 },
];

export const gradedTotal = z.object({
  score: z.number(),
  maxMarks: z.number(),
  percent: z.number().nullable(),
  grade: z.string().nullable(),
  absenceCount: z.number(),
});
export type GradedTotal = z.infer<typeof gradedTotal>;

/** Totals the components that were sat. `bands` is sorted by `minPercent`, descending. */
export function computeGradedTotal(
  marks: { score: number | null; maxMarks: number }[],
  bands: GradeBand[],
): GradedTotal {
  const scoredMarks = marks.filter((mark) => mark.score !== null);
  const score = sumDecimals(scoredMarks.map((mark) => mark.score ?? 0));
  const maxMarks = sumDecimals(scoredMarks.map((mark) => mark.maxMarks));
  const percent = maxMarks > 0 ? toPercent(toHundredths(score), toHundredths(maxMarks)) : null;
  const grade = bands.find(({ minPercent }) => percent !== null && percent >= minPercent)?.grade ?? null;
  return { score, maxMarks, percent, grade, absenceCount: marks.length - scoredMarks.length };
}

const bandList = z
  .array(z.object({ grade: text(20), minPercent: percentage }))
  .min(1)
  .max(20, { abort: true })
  .superRefine((bands, check) => {
    const addIssue = (message: string) => check.addIssue({ code: 'custom', message });
    if (!bands.some(({ minPercent }) => minPercent === 0)) addIssue('The lowest grade must start from 0');
    if (new Set(bands.map(({ minPercent }) => minPercent)).size < bands.length)
      addIssue('Two grades start from the same percentage');
    if (new Set(bands.map(({ grade }) => grade)).size < bands.length) addIssue('Use each grade once');
  });

const gradeScale = z.object({ bands: z.array(gradeBand), version: z.number() });
export type GradeScale = z.infer<typeof gradeScale>;

export const getGradeScale = endpoint({
  method: 'GET',
  path: '/grade-scale',
  summary: "The institution's grade bands, highest first",
  access: academicReaders,
  reply: gradeScale,
});

export const updateGradeScale = endpoint({
  method: 'PUT',
  path: '/grade-scale',
  summary: 'Set the grade bands from the current year on. Earlier years keep theirs',
  access: academicAdmins,
  input: expectedVersion.extend({ bands: bandList }),
  reply: gradeScale,
});
