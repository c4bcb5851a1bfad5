import { z } from 'zod';
import { members } from './access';
import { endpoint } from './endpoint';
import { anyText, changes, done, id, listQuery, pageOf } from './fields';
import { period } from './institutions';

export const slot = z.object({
  id: z.string(),
  sectionId: z.string(),
  sectionLabel: z.string(),
  day: z.number(),
  period: z.number(),
  courseId: z.string(),
  courseTitle: z.string(),
  teacherId: z.string(),
  teacherName: z.string(),
  room: z.string(),
  /** A lab batch or elective; empty when the whole section attends. */
  group: z.string(),
  version: z.number(),
});
export type Slot = z.infer<typeof slot>;

export const schoolDays = [1, 2, 3, 4, 5, 6];

const fields = z.object({
  sectionId: id,
  day: z.int().min(1).max(6),
  period,
  courseId: id,
  teacherId: id,
  room: anyText(60).optional(),
  group: anyText(40).optional(),
});

export const listSlots = endpoint({
  method: 'GET',
  path: '/timetable-slots',
  summary: "A section's or a teacher's week. With neither, the caller's own",
  access: members,
  saved: true,
  input: listQuery({ sectionId: id, teacherId: id }),
  reply: pageOf(slot),
});

export const createSlot = endpoint({
  method: 'POST',
  path: '/timetable-slots',
  summary: 'Add a slot; 409 when the teacher, room or section is already booked',
  access: ['admin:academics'],
  input: fields,
  reply: slot,
});

export const getSlot = endpoint({
  method: 'GET',
  path: '/timetable-slots/:id',
  summary: 'A slot',
  access: members,
  reply: slot,
});

export const updateSlot = endpoint({
  method: 'PUT',
  path: '/timetable-slots/:id',
  summary: 'Change a slot; 409 on a clash',
  access: ['admin:academics'],
  input: changes(fields),
  reply: slot,
});

export const deleteSlot = endpoint({
  method: 'DELETE',
  path: '/timetable-slots/:id',
  summary: 'Remove a slot',
  access: ['admin:academics'],
  reply: done,
});
