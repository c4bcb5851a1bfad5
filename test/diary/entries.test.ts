import {
  createDiaryEntry,
  deleteDiaryEntry,
  listDiary,
  markSeen,
  updateDiaryEntry,
} from '@chalkline/domain/diary';
import { downloadFile, uploadFile } from '@chalkline/domain/files';
import { assignTeacher } from '@chalkline/domain/sections';
import { days } from '@chalkline/server/time';
import { expect } from 'vitest';
import { test } from '../support/apiTest';

const entry = { date: '2026-07-01', title: 'Fractions', body: 'Exercise 4' };
const textFile = { name: 'worksheet.txt', content: 'Question 1' };

test('a parent and their child count as one reader', async ({ school }) => {
  const student = await school.enrolStudent();
  const { id } = await school.teacher.call(createDiaryEntry, { ...entry, sectionId: school.section.id });
  await student.client.call(markSeen, { id });

  expect((await student.parent.call(markSeen, { id, studentId: student.id })).seenCount).toBe(1);
});

test('a teacher cannot post to a section that they do not teach', async ({ school }) => {
  const otherTeacher = await school.addStaff();

  expect((await otherTeacher.send(createDiaryEntry, { ...entry, sectionId: school.section.id })).status).toBe(
    403,
  );
});

test.for([updateDiaryEntry, deleteDiaryEntry])(
  "$method on a colleague's entry is refused",
  async (endpoint, { school }) => {
    const colleague = await school.addStaff();
    await school.admin.call(assignTeacher, {
      sectionId: school.section.id,
      courseId: school.course.id,
      teacherId: colleague.user.id,
    });
    const { id } = await school.teacher.call(createDiaryEntry, { ...entry, sectionId: school.section.id });

    expect((await colleague.send(endpoint, { id })).status).toBe(403);
  },
);

test("an attachment downloads only for the entry's section", async ({ school }) => {
  const member = await school.enrolStudent();
  const outsider = await school.enrolStudent({ sectionId: (await school.addSection('Class 5', 'B')).id });
  const { id, url } = await school.teacher.call(uploadFile, {}, { file: textFile });
  await school.teacher.call(createDiaryEntry, { ...entry, sectionId: school.section.id, attachmentUrl: url });

  expect(String(await member.parent.call(downloadFile, { id, name: textFile.name }))).toBe(textFile.content);
  expect((await outsider.parent.send(downloadFile, { id, name: textFile.name })).status).toBe(404);
});

test.for([
  { name: 'picture.png', content: '<svg xmlns="http://www.w3.org/2000/svg"/>', expectedStatus: 422 },
  { name: 'empty.txt', content: '', expectedStatus: 422 },
  { name: 'large.txt', content: 'a'.repeat(10 * 1024 * 1024 + 1), expectedStatus: 413 },
])('uploading $name returns $expectedStatus', async ({ expectedStatus, ...file }, { school }) => {
  expect((await school.teacher.send(uploadFile, {}, { file })).status).toBe(expectedStatus);
});

test("a section's entries are listed by date, newest first", async ({ school: { teacher, section } }) => {
  for (const date of ['2026-06-30', '2026-07-01', '2026-06-29'])
    await teacher.call(createDiaryEntry, { ...entry, sectionId: section.id, date });
  const { items } = await teacher.call(listDiary, { sectionId: section.id });
  expect(items.map(({ date }) => date)).toEqual(['2026-07-01', '2026-06-30', '2026-06-29']);
});

test('a file of exactly 10 MB is accepted', async ({ school }) => {
  const file = { name: 'large.txt', content: 'a'.repeat(10 * 1024 * 1024) };
  expect((await school.teacher.send(uploadFile, {}, { file })).status).toBe(200);
});

test.for([
  { name: 'notes.txt', content: '%PDF-1.7\n', expectedName: 'notes.txt.pdf' },
  { name: 'letter.rtf', content: '{\\rtf1 Dear parents}', expectedName: 'letter.rtf' },
  { name: 'chart.gif', content: 'GIF89a\0\0', expectedName: 'chart.gif' },
  { name: 'scan.tiff', content: 'II*\0\x08\0\0\0\0\0\0\0\0\0', expectedName: 'scan.tiff' },
  { name: 'scan.bmp', content: `BM${'\0'.repeat(52)}`, expectedName: 'scan.bmp' },
  { name: 'gifts.txt', content: 'GIFTS for Teachers Day', expectedName: 'gifts.txt' },
  { name: 'health.csv', content: 'BMI,Name\n18,Sam', expectedName: 'health.csv' },
])('$name is stored as $expectedName, by its content', async ({ expectedName, ...file }, { school }) => {
  const { url } = await school.teacher.call(uploadFile, {}, { file });
  expect(url.split('/').at(-1)).toBe(expectedName);
});

test("a draft's attachment uploads again under its key after the unused copy was removed", async ({
  server,
  school: { teacher, section },
}) => {
  const uploadWithKey = () =>
    teacher.call(uploadFile, {}, { file: textFile, headers: { 'idempotency-key': 'key-1' } });
  await uploadWithKey();
  server.clock.advanceBy(days(8));
  await server.timer.runAll();

  const { url: attachmentUrl } = await uploadWithKey();

  expect(
    (await teacher.send(createDiaryEntry, { ...entry, sectionId: section.id, attachmentUrl })).status,
  ).toBe(200);
});
