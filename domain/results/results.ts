import { z } from 'zod';
import { attendanceSummary } from '../attendance/rules';
import { endpoint } from '../endpoint';
import { academicReaders, academicStaff } from '../exams/exams';
import { mark } from '../exams/marks';
import { id, listQuery, pageOf, queryNumber } from '../fields';
import { gradeBand, gradedTotal } from './grades';

const examResult = z.object({
  examId: z.string(),
  name: z.string(),
  date: z.string(),
  corrected: z.boolean(),
  /** `score` is null for an absence. */
  marks: z.array(z.object({ component: z.string(), score: z.number().nullable(), maxMarks: z.number() })),
});
export type ExamResult = z.infer<typeof examResult>;

const courseFields = { courseId: z.string(), courseTitle: z.string() };

const courseResult = z.object({ ...courseFields, total: gradedTotal, exams: z.array(examResult) });
export type CourseResult = z.infer<typeof courseResult>;

const reportCard = z.object({
  studentId: z.string(),
  studentName: z.string(),
  admissionNo: z.string(),
  sectionLabel: z.string().nullable(),
  year: z.number(),
  courses: z.array(courseResult),
  total: gradedTotal,
  attendance: attendanceSummary,
  gradeBands: z.array(gradeBand),
});
export type ReportCard = z.infer<typeof reportCard>;

export const listResults = endpoint({
  method: 'GET',
  path: '/students/:id/results',
  summary: "A student's published results, latest first. A corrected sheet replaces the one it corrects",
  access: academicReaders,
  input: listQuery({ courseId: id, year: queryNumber }),
  reply: pageOf(
    examResult.extend({ ...courseFields, marks: z.array(mark.extend({ maxMarks: z.number() })) }),
  ),
});

export const getReportCard = endpoint({
  method: 'GET',
  path: '/students/:id/report-card',
  summary: "One year's results by course, with grades. Defaults to the latest of `years`, those with results",
  access: academicReaders,
  saved: true,
  input: z.object({ year: queryNumber.optional() }),
  reply: reportCard.extend({ years: z.array(z.number()) }),
});

export const listReportCards = endpoint({
  method: 'GET',
  path: '/sections/:id/report-cards',
  summary: "The report cards of a section's students by name, at most 20 to a page",
  access: academicStaff,
  input: listQuery({}),
  reply: pageOf(reportCard),
});
