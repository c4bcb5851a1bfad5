import { z } from 'zod';
import { members } from '../access';
import { endpoint } from '../endpoint';
import { percentage } from '../exams/decimals';
import { academicAdmins } from '../exams/exams';
import { changes, done, id, listQuery, pageOf, text } from '../fields';

export const defaultTarget = 60;

const outcome = z.object({
  id: z.string(),
  courseId: z.string(),
  code: z.string(),
  text: z.string(),
  target: z.number(),
  /** Whether a component of an exam of this year, or a later one, has a weight for it. */
  mapped: z.boolean(),
  version: z.number(),
});
export type Outcome = z.infer<typeof outcome>;

const fields = z.object({ code: text(32), text: text(500), target: percentage.optional() });

export const listOutcomes = endpoint({
  method: 'GET',
  path: '/outcomes',
  summary: 'Learning outcomes by course, in the order they were added',
  access: members,
  input: listQuery({ courseId: id }),
  reply: pageOf(outcome),
});

export const createOutcome = endpoint({
  method: 'POST',
  path: '/outcomes',
  summary: `Add an outcome to a course. The default target is ${defaultTarget}`,
  access: academicAdmins,
  input: fields.extend({ courseId: id }),
  reply: outcome,
});

export const getOutcome = endpoint({
  method: 'GET',
  path: '/outcomes/:id',
  summary: 'An outcome',
  access: members,
  reply: outcome,
});

export const updateOutcome = endpoint({
  method: 'PUT',
  path: '/outcomes/:id',
  summary: "Change an outcome. A new target leaves closed years' class figures unchanged",
  access: academicAdmins,
  input: changes(fields),
  reply: outcome,
});

export const deleteOutcome = endpoint({
  method: 'DELETE',
  path: '/outcomes/:id',
  summary: 'Delete an outcome that no exam assesses',
  access: academicAdmins,
  reply: done,
});
