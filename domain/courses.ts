import { z } from 'zod';
import { members } from './access';
import { endpoint } from './endpoint';
import { changes, done, listQuery, pageOf, text } from './fields';

const course = z.object({
  id: z.string(),
  institutionId: z.string(),
  code: z.string(),
  title: z.string(),
  units: z.array(z.string()),
  version: z.number(),
});
export type Course = z.infer<typeof course>;

const fields = z.object({ code: text(32), title: text(), units: z.array(text(200)).max(100).optional() });

export const listCourses = endpoint({
  method: 'GET',
  path: '/courses',
  summary: 'Courses by title',
  access: members,
  input: listQuery({}),
  reply: pageOf(course),
});

export const createCourse = endpoint({
  method: 'POST',
  path: '/courses',
  summary: 'Create a course',
  access: ['admin:academics'],
  input: fields,
  reply: course,
});

export const getCourse = endpoint({
  method: 'GET',
  path: '/courses/:id',
  summary: 'A course and its units',
  access: members,
  reply: course,
});

export const updateCourse = endpoint({
  method: 'PUT',
  path: '/courses/:id',
  summary: 'Change a course or its units',
  access: ['admin:academics'],
  input: changes(fields),
  reply: course,
});

export const deleteCourse = endpoint({
  method: 'DELETE',
  path: '/courses/:id',
  summary: 'Delete an unused course',
  access: ['admin:academics'],
  reply: done,
});
