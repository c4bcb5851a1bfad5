import { z } from 'zod';
import { families, members, staff } from './access';
import { endpoint } from './endpoint';
import { anyText, blankable, changes, date, done, id, listQuery, pageOf, queryNumber, text } from './fields';
import { fileUrl } from './files';

export const diaryEntry = z.object({
  id: z.string(),
  sectionId: z.string(),
  sectionLabel: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  date: z.string(),
  title: z.string(),
  body: z.string(),
  dueDate: z.string().nullable(),
  attachmentUrl: z.string().nullable(),
  seenCount: z.number(),
  /** Student ids. A family gets only its own. */
  seenBy: z.array(z.string()),
  version: z.number(),
});
export type DiaryEntry = z.infer<typeof diaryEntry>;

const fields = z.object({
  date,
  title: text(200),
  body: anyText(10_000),
  dueDate: blankable(date),
  attachmentUrl: blankable(fileUrl),
});

const writers = ['faculty', 'admin:academics'] as const;

export const listDiary = endpoint({
  method: 'GET',
  path: '/diary-entries',
  summary: 'Entries, newest first. `week` counts from this one: 0, then -1 for the last',
  access: members,
  saved: true,
  input: listQuery({ sectionId: id, date, week: queryNumber.min(-1000).max(1000) }),
  reply: pageOf(diaryEntry),
});

export const createDiaryEntry = endpoint({
  method: 'POST',
  path: '/diary-entries',
  summary: 'Post an entry to a section',
  access: writers,
  input: fields.extend({ sectionId: id }),
  reply: diaryEntry,
});

export const getDiaryEntry = endpoint({
  method: 'GET',
  path: '/diary-entries/:id',
  summary: 'An entry',
  access: members,
  reply: diaryEntry,
});

export const updateDiaryEntry = endpoint({
  method: 'PUT',
  path: '/diary-entries/:id',
  summary: "Edit one's own entry",
  access: writers,
  input: changes(fields),
  reply: diaryEntry,
});

export const deleteDiaryEntry = endpoint({
  method: 'DELETE',
  path: '/diary-entries/:id',
  summary: "Delete one's own entry. The office may delete any",
  access: writers,
  reply: done,
});

export const markSeen = endpoint({
  method: 'POST',
  path: '/diary-entries/:id/seen',
  summary: 'Mark an entry as seen by a student',
  access: families,
  input: z.object({ studentId: id.optional() }),
  reply: diaryEntry,
});

export const listReaders = endpoint({
  method: 'GET',
  path: '/diary-entries/:id/seen',
  summary: "The section's students, those who have not seen the entry first",
  access: staff,
  reply: pageOf(z.object({ id: z.string(), name: z.string(), seen: z.boolean() })),
});
