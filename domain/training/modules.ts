import { z } from 'zod';
import { families } from '../access';
import { endpoint } from '../endpoint';
import { academicReaders, academicStaff } from '../exams/exams';
import { rosterStudent } from '../exams/marks';
import { anyText, blankable, changes, date, done, id, listQuery, pageOf, text } from '../fields';
import { fileUrl } from '../files';

const trainingModule = z.object({
  id: z.string(),
  sectionId: z.string(),
  sectionLabel: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  title: z.string(),
  bodyMd: z.string(),
  files: z.array(z.string()),
  postedOn: z.string(),
  dueDate: z.string().nullable(),
  /** Assigned to some students instead of the whole section. */
  targeted: z.boolean(),
  outcomeId: z.string().nullable(),
  outcomeLabel: z.string().nullable(),
  completedCount: z.number(),
  /** The assigned students who have not completed it. */
  pendingCount: z.number(),
  /** Student ids. A family gets only its own. */
  completedBy: z.array(z.string()),
  version: z.number(),
});
export type TrainingModule = z.infer<typeof trainingModule>;

const assignee = rosterStudent.extend({
  completedOn: z.string().nullable(),
  /** Attainment of the module's outcome over the exams published before the module was posted. */
  percentBefore: z.number().nullable(),
  /** Cumulative attainment. Null until an exam published after the module assesses the student. */
  percentAfter: z.number().nullable(),
  reachedAfter: z.boolean(),
});
export type Assignee = z.infer<typeof assignee>;

const fields = z.object({
  title: text(200),
  bodyMd: anyText(20_000),
  files: z.array(fileUrl).max(10).optional(),
  dueDate: blankable(date),
  /** Null means the whole section. */
  studentIds: z.array(id).min(1, 'Choose at least one student').max(2000).nullish(),
});

export const listModules = endpoint({
  method: 'GET',
  path: '/modules',
  summary: 'Classroom training modules, newest first',
  access: academicReaders,
  saved: true,
  input: listQuery({ sectionId: id, studentId: id, outcomeId: id }),
  reply: pageOf(trainingModule),
});

export const createModule = endpoint({
  method: 'POST',
  path: '/modules',
  summary: 'Post a module. With `outcomeId` and no `studentIds`, it goes to the students below target',
  access: academicStaff,
  input: fields.extend({ sectionId: id, outcomeId: blankable(id) }),
  reply: trainingModule,
});

export const getModule = endpoint({
  method: 'GET',
  path: '/modules/:id',
  summary: 'A module',
  access: academicReaders,
  saved: true,
  reply: trainingModule,
});

export const updateModule = endpoint({
  method: 'PUT',
  path: '/modules/:id',
  summary: "Edit one's own module. The office may edit any",
  access: academicStaff,
  input: changes(fields),
  reply: trainingModule,
});

export const deleteModule = endpoint({
  method: 'DELETE',
  path: '/modules/:id',
  summary: "Delete one's own module. The office may delete any",
  access: academicStaff,
  reply: done,
});

export const completeModule = endpoint({
  method: 'POST',
  path: '/modules/:id/complete',
  summary: 'Mark a module complete for a student, or undo that with `completed: false`',
  access: families,
  input: z.object({ studentId: id.optional(), completed: z.boolean().optional() }),
  reply: trainingModule,
});

export const listAssignees = endpoint({
  method: 'GET',
  path: '/modules/:id/students',
  summary: "A module's students, those who have not completed it first, with attainment before and after",
  access: academicStaff,
  reply: pageOf(assignee),
});
