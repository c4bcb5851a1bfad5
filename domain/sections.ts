import { z } from 'zod';
import { members, staff } from './access';
import { endpoint } from './endpoint';
import { changes, className, done, id, listQuery, pageOf, queryNumber, text, year } from './fields';

const section = z.object({
  id: z.string(),
  institutionId: z.string(),
  className: z.string(),
  name: z.string(),
  year: z.number(),
  /** Class and name together, as every screen shows them. */
  label: z.string(),
  studentCount: z.number(),
  version: z.number(),
});
export type Section = z.infer<typeof section>;

const fields = z.object({ className, name: text(40), year });
const keepers = ['admin:academics', 'admin:admissions'] as const;

export const listSections = endpoint({
  method: 'GET',
  path: '/sections',
  summary: 'Sections in class order: all for the office, those taught for faculty, their own for families',
  access: members,
  saved: true,
  input: listQuery({ year: queryNumber, className }),
  reply: pageOf(section),
});

export const createSection = endpoint({
  method: 'POST',
  path: '/sections',
  summary: 'Create a section',
  access: keepers,
  input: fields,
  reply: section,
});

export const getSection = endpoint({
  method: 'GET',
  path: '/sections/:id',
  summary: 'A section',
  access: members,
  reply: section,
});

export const updateSection = endpoint({
  method: 'PUT',
  path: '/sections/:id',
  summary: 'Rename a section. Its year changes only while it is unused',
  access: keepers,
  input: changes(fields),
  reply: section,
});

export const deleteSection = endpoint({
  method: 'DELETE',
  path: '/sections/:id',
  summary: 'Delete an unused section',
  access: keepers,
  reply: done,
});

const teaching = z.object({
  sectionId: z.string(),
  sectionLabel: z.string(),
  courseId: z.string(),
  courseTitle: z.string(),
  teacherId: z.string(),
  teacherName: z.string(),
  /** Null when only the timetable says so. */
  assignmentId: z.string().nullable(),
});
export type Teaching = z.infer<typeof teaching>;

export const listTeaching = endpoint({
  method: 'GET',
  path: '/teaching',
  summary: 'Who teaches what in a section or, without one, what the caller teaches this year',
  access: staff,
  input: z.object({ sectionId: id.optional() }),
  reply: pageOf(teaching),
});

export const assignTeacher = endpoint({
  method: 'POST',
  path: '/teaching',
  summary: "Give a teacher a section's course without a timetable slot",
  access: ['admin:academics'],
  input: z.object({ sectionId: id, courseId: id, teacherId: id }),
  reply: teaching.pick({ sectionId: true, courseId: true, teacherId: true }).extend({ id: z.string() }),
});

export const unassignTeacher = endpoint({
  method: 'DELETE',
  path: '/teaching/:id',
  summary: 'Take an assignment back',
  access: ['admin:academics'],
  reply: done,
});
