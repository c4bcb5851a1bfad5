import { z } from 'zod';
import { families } from '../access';
import { endpoint } from '../endpoint';
import { changes, className, date, done, id, listQuery, pageOf, reason, text } from '../fields';
import { createDecimalSchema } from './decimals';

export const academicAdmins = ['admin:academics'] as const;
export const academicStaff = ['faculty', ...academicAdmins] as const;
export const academicReaders = [...families, ...academicStaff] as const;

export const maxComponentCount = 20;
export const weightDigitCount = 4;

const examStatus = z.enum(['scheduled', 'marking', 'submitted', 'published']);
export type ExamStatus = z.infer<typeof examStatus>;

export const acceptsMarks = ({ status }: { status: ExamStatus }) =>
  status === 'scheduled' || status === 'marking';

const examComponent = z.object({
  name: z.string(),
  maxMarks: z.number(),
  outcomeWeights: z.record(z.string(), z.number()),
});
export type ExamComponent = z.infer<typeof examComponent>;

export const examSummary = z.object({
  id: z.string(),
  name: z.string(),
  date: z.string(),
  sectionLabel: z.string(),
  courseTitle: z.string(),
});
export type ExamSummary = z.infer<typeof examSummary>;

export const exam = examSummary.extend({
  sectionId: z.string(),
  courseId: z.string(),
  components: z.array(examComponent),
  status: examStatus,
  /** Why the sheet was sent back. Null for a family, because it may quote a mark. */
  returnNote: z.string().nullable(),
  /** The published exam that this one corrects. */
  revisesId: z.string().nullable(),
  /** Null for a family, because it may quote a mark. */
  revisionReason: z.string().nullable(),
  /** A corrected sheet has been published, so this one no longer counts. */
  superseded: z.boolean(),
  version: z.number(),
});
export type Exam = z.infer<typeof exam>;

const examDetail = exam.extend({
  /** An elective's students, or the roster that submitting fixed. Otherwise, and for a family, null. */
  studentIds: z.array(z.string()).nullable(),
  /** The corrected sheet of this exam. Null for a family. */
  revisionId: z.string().nullable(),
  /** The unpublished exams of other sections that were scheduled together with this one. */
  siblingCount: z.number(),
  /** Whether the caller may open the mark sheet. */
  canMark: z.boolean(),
  /** Whether the exam is unsubmitted and either has no marks or is a corrected sheet. False for a family. */
  canDelete: z.boolean(),
});
export type ExamDetail = z.infer<typeof examDetail>;

// The keys are counted first, so that an oversized map is refused without validating its entries.
const outcomeWeights = z.preprocess(
  (weights: Record<string, number>, check) => {
    if (typeof weights === 'object' && Object.keys(weights ?? {}).length > 100)
      check.addIssue('Map at most 100 outcomes');
    return weights;
  },
  z.record(id, createDecimalSchema(weightDigitCount).positive().max(1000)),
);

const componentInput = z.object({
  name: text(60),
  maxMarks: createDecimalSchema(2).positive().max(10_000),
  outcomeWeights: outcomeWeights.optional(),
});
export type ComponentInput = z.infer<typeof componentInput>;

const componentList = z
  .array(componentInput)
  .min(1)
  .max(maxComponentCount, { abort: true })
  .superRefine((components, check) => {
    const names = components.map(({ name }) => name.toLowerCase());
    names.forEach((name, index) => {
      if (names.indexOf(name) < index)
        check.addIssue({ code: 'custom', path: [index, 'name'], message: 'Use each name once' });
    });
  });

const fields = z.object({ name: text(), date, components: componentList });
/** For an elective. Null means everyone in the section on the exam's date. */
const studentIds = z.array(id).min(1, 'Choose at least one student').max(2000).nullish();
export const expectedVersion = z.object({ version: z.int().optional() });

export const listExams = endpoint({
  method: 'GET',
  path: '/exams',
  summary: 'Exams, latest first; `view=upcoming` is soonest first. Superseded sheets are left out',
  access: academicReaders,
  input: listQuery({
    sectionId: id,
    courseId: id,
    studentId: id,
    status: examStatus,
    view: z.enum(['upcoming', 'past', 'toMark']),
  }),
  reply: pageOf(exam),
});

export const createExam = endpoint({
  method: 'POST',
  path: '/exams',
  summary: 'Schedule an exam for one section',
  access: academicAdmins,
  input: fields.extend({ sectionId: id, courseId: id, studentIds }),
  reply: examDetail,
});

export const createClassExams = endpoint({
  method: 'POST',
  path: '/exams/batch',
  summary: 'Schedule the same exam for every section that a class has this year',
  access: academicAdmins,
  input: fields.extend({ className, courseId: id }),
  reply: pageOf(exam),
});

export const getExam = endpoint({
  method: 'GET',
  path: '/exams/:id',
  summary: 'An exam, without its marks',
  access: academicReaders,
  reply: examDetail,
});

export const updateExam = endpoint({
  method: 'PUT',
  path: '/exams/:id',
  summary: 'Change an exam. The first draft fixes its components, and publishing fixes its weights',
  access: academicAdmins,
  input: changes(fields.extend({ studentIds, applyToSiblings: z.boolean() })),
  reply: examDetail,
});

export const deleteExam = endpoint({
  method: 'DELETE',
  path: '/exams/:id',
  summary: 'Delete an exam that has no marks, or discard an unsubmitted corrected sheet',
  access: academicAdmins,
  reply: done,
});

export const sendExamBack = endpoint({
  method: 'POST',
  path: '/exams/:id/send-back',
  summary: 'Unlock a submitted sheet, with a note for its teachers',
  access: academicAdmins,
  input: z.object({ note: reason }),
  reply: exam,
});

export const publishExam = endpoint({
  method: 'POST',
  path: '/exams/:id/publish',
  summary: 'Publish a submitted sheet and notify the families',
  access: academicAdmins,
  input: expectedVersion,
  reply: exam,
});

export const reviseExam = endpoint({
  method: 'POST',
  path: '/exams/:id/revise',
  summary: 'Open a prefilled corrected sheet of a published exam. Replies with the new exam',
  access: academicAdmins,
  input: z.object({ reason }),
  reply: exam,
});
