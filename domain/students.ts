import { z } from 'zod';
import { members } from './access';
import { endpoint } from './endpoint';
import { blankable, changes, date, email, id, listQuery, pageOf, phone, searchText, text } from './fields';

export const student = z.object({
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  admissionNo: z.string(),
  /** Null once the student has left. */
  sectionId: z.string().nullable(),
  sectionLabel: z.string().nullable(),
  dob: z.string().nullable(),
  guardianPhone: z.string().nullable(),
  version: z.number(),
});
export type Student = z.infer<typeof student>;

const contacts = { email: z.string().nullable(), phone: z.string().nullable() };
const guardian = z.object({ userId: z.string(), name: z.string(), ...contacts });
export type Guardian = z.infer<typeof guardian>;

const membership = z.object({
  sectionId: z.string(),
  sectionLabel: z.string(),
  year: z.number(),
  startsOn: z.string().nullable(),
  /** The first day on which the student no longer belonged. */
  endsOn: z.string().nullable(),
  /** Set when the student left the institution from this section. */
  leavingReason: z.string().nullable(),
  graduated: z.boolean(),
});
export type Membership = z.infer<typeof membership>;

/** `memberships` is latest first. */
const studentRecord = student.extend({
  ...contacts,
  guardians: z.array(guardian),
  memberships: z.array(membership),
});
export type StudentRecord = z.infer<typeof studentRecord>;

const office = ['admin:admissions'] as const;

export const listStudents = endpoint({
  method: 'GET',
  path: '/students',
  summary: 'The students that the caller may see, by name. `q` takes a name, admission number or phone',
  access: members,
  input: listQuery({ sectionId: id, guardianId: id, q: searchText }),
  reply: pageOf(student),
});

export const getStudent = endpoint({
  method: 'GET',
  path: '/students/:id',
  summary: 'A student with their guardians',
  access: members,
  reply: studentRecord,
});

export const updateStudent = endpoint({
  method: 'PUT',
  path: '/students/:id',
  summary: "Correct a student's name or date of birth",
  access: office,
  input: changes(z.object({ name: text(), dob: date.nullable() })),
  reply: studentRecord,
});

export const moveStudent = endpoint({
  method: 'POST',
  path: '/students/:id/move',
  summary: 'Move a student to another section, from today',
  access: [...office, 'admin:academics'],
  input: z.object({ sectionId: id }),
  reply: studentRecord,
});

export const findGuardian = endpoint({
  method: 'GET',
  path: '/guardians',
  summary: 'The parent who has a phone number, with their children, to check before linking',
  access: office,
  input: z.object({ phone }),
  reply: pageOf(z.object({ userId: z.string(), name: z.string(), children: z.array(z.string()) })),
});

export const linkGuardian = endpoint({
  method: 'POST',
  path: '/students/:id/guardians',
  summary: 'Link the parent who has this phone number, or create and invite one',
  access: office,
  input: z.object({ name: text(), phone, email: blankable(email) }),
  reply: studentRecord,
});

export const unlinkGuardian = endpoint({
  method: 'DELETE',
  path: '/students/:id/guardians/:userId',
  summary: 'Unlink a guardian',
  access: office,
  reply: studentRecord,
});
