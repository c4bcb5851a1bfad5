import { createCourse } from '@chalkline/domain/courses';
import { getExam, sendExamBack } from '@chalkline/domain/exams/exams';
import { getMarkSheet, parseMarkText, saveMarks, submitMarks } from '@chalkline/domain/exams/marks';
import { assignTeacher } from '@chalkline/domain/sections';
import { moveStudent } from '@chalkline/domain/students';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { addExam, createMark, enrolStudents } from './fixtures';

test('the first draft stores its cells and moves the exam to marking', async ({ school }) => {
  const [scored, absent] = await enrolStudents(school, 3);
  const { id } = await addExam(school);

  await school.teacher.call(saveMarks, { id, marks: [createMark(scored, 12.25), createMark(absent, null)] });

  expect(await school.teacher.call(getMarkSheet, { id })).toMatchObject({
    status: 'marking',
    marks: [
      { examId: id, studentId: scored.id, component: 'Written', score: 12.25, absent: false },
      { examId: id, studentId: absent.id, component: 'Written', score: null, absent: true },
    ],
  });
});

test('one invalid cell refuses the whole draft', async ({ school }) => {
  const [first, second] = await enrolStudents(school, 2);
  const { id } = await addExam(school);
  const invalidMarks = [
    createMark(second, 50.01),
    createMark(second, -1),
    createMark(second, 1.234),
    createMark(second, 10, 'Oral'),
    createMark(first, 10),
    { ...createMark(second, 0), absent: true },
  ];

  for (const invalidMark of invalidMarks) {
    const { status } = await school.teacher.send(saveMarks, {
      id,
      marks: [createMark(first, 50), invalidMark],
    });
    expect(status, JSON.stringify(invalidMark)).toBe(422);
  }
  expect(await school.teacher.call(getMarkSheet, { id })).toMatchObject({ status: 'scheduled', marks: [] });
});

test('a cell with neither a score nor an absence is cleared', async ({ school }) => {
  const mark = createMark(await school.enrolStudent(), 20);
  const { id } = await addExam(school);
  await school.teacher.call(saveMarks, { id, marks: [mark] });

  await school.teacher.call(saveMarks, { id, marks: [{ ...mark, score: null }] });

  expect((await school.teacher.call(getMarkSheet, { id })).marks).toEqual([]);
});

test('zero completes a sheet, and blank does not', async ({ school }) => {
  const [first, second] = await enrolStudents(school, 2);
  const { id } = await addExam(school);

  const blank = await school.teacher.send(submitMarks, { id, marks: [createMark(first, 30)] });
  const zero = await school.teacher.send(submitMarks, {
    id,
    marks: [createMark(first, 30), createMark(second, 0)],
  });

  expect(blank).toMatchObject({
    status: 422,
    body: { message: 'Enter a score or mark absent for Student 02.' },
  });
  expect(zero).toMatchObject({ status: 200, body: { status: 'submitted' } });
});

test("a save with a stale version does not overwrite another's marks", async ({ school }) => {
  const student = await school.enrolStudent();
  const { id, version } = await addExam(school);
  await school.admin.call(saveMarks, { id, version, marks: [createMark(student, 10)] });

  const { status } = await school.teacher.send(saveMarks, { id, version, marks: [createMark(student, 20)] });

  expect(status).toBe(409);
  expect((await school.teacher.call(getMarkSheet, { id })).marks).toMatchObject([{ score: 10 }]);
});

test('a submitted sheet is locked until it is sent back', async ({ school }) => {
  const { admin, teacher } = school;
  const student = await school.enrolStudent();
  const { id } = await addExam(school);
  await teacher.call(submitMarks, { id, marks: [createMark(student, 10)] });
  const change = { id, marks: [createMark(student, 20)] };

  expect((await teacher.send(saveMarks, change)).status).toBe(409);
  await admin.call(sendExamBack, { id, note: 'Check the total' });
  expect(await teacher.call(saveMarks, change)).toMatchObject({
    returnNote: 'Check the total',
    marks: [{ score: 20 }],
  });
});

test("the roster is the section's members on the exam's date", async ({ school }) => {
  const otherSection = await school.addSection('Class 5', 'B');
  const leaver = await school.enrolStudent();
  const joiner = await school.enrolStudent({ sectionId: otherSection.id });
  await school.admin.call(moveStudent, { id: leaver.id, sectionId: otherSection.id });
  await school.admin.call(moveStudent, { id: joiner.id, sectionId: school.section.id });
  const getRoster = async (date: string) =>
    (await school.teacher.call(getMarkSheet, { id: (await addExam(school, { date })).id })).students;

  expect(await getRoster('2026-06-30')).toMatchObject([{ id: leaver.id }]);
  expect(await getRoster('2026-07-01')).toMatchObject([{ id: joiner.id }]);
});

test("a student who is marked and then moves on the exam's date keeps the mark", async ({ school }) => {
  const otherSection = await school.addSection('Class 5', 'B');
  const student = await school.enrolStudent();
  const { id } = await addExam(school, { date: '2026-07-01' });
  await school.teacher.call(saveMarks, { id, marks: [createMark(student, 40)] });
  await school.admin.call(moveStudent, { id: student.id, sectionId: otherSection.id });

  await school.teacher.call(submitMarks, { id });

  expect((await school.teacher.call(getMarkSheet, { id })).marks).toMatchObject([{ score: 40 }]);
});

test("a marked student who moves out and back on the exam's date is listed once", async ({ school }) => {
  const otherSection = await school.addSection('Class 5', 'B');
  const student = await school.enrolStudent();
  const { id } = await addExam(school, { date: '2026-07-01' });
  await school.teacher.call(saveMarks, { id, marks: [createMark(student, 40)] });

  for (const section of [otherSection, school.section])
    await school.admin.call(moveStudent, { id: student.id, sectionId: section.id });

  expect((await school.teacher.call(getMarkSheet, { id })).students).toMatchObject([{ id: student.id }]);
});

test('submitting fixes the roster', async ({ school }) => {
  const student = await school.enrolStudent();
  const { id } = await addExam(school);
  await school.teacher.call(submitMarks, { id, marks: [createMark(student, 10)] });

  await school.enrolStudent({ name: 'Late Joiner' });

  expect((await school.teacher.call(getMarkSheet, { id })).students).toMatchObject([{ id: student.id }]);
});

test('an elective needs marks only for the students it lists', async ({ school }) => {
  const [listed] = await enrolStudents(school, 2);
  const { id } = await addExam(school, { studentIds: [listed.id] });

  expect((await school.teacher.call(submitMarks, { id, marks: [createMark(listed, 10)] })).status).toBe(
    'submitted',
  );
});

test("a teacher of the section's other course sees the exam but not its marks", async ({ school }) => {
  const { admin, section } = school;
  const scienceTeacher = await school.addStaff();
  const science = await admin.call(createCourse, { code: 'SCI5', title: 'Science' });
  await admin.call(assignTeacher, {
    sectionId: section.id,
    courseId: science.id,
    teacherId: scienceTeacher.user.id,
  });
  const { id } = await addExam(school);

  expect((await scienceTeacher.call(getExam, { id })).canMark).toBe(false);
  expect((await scienceTeacher.send(getMarkSheet, { id })).status).toBe(403);
  expect((await scienceTeacher.send(saveMarks, { id, marks: [] })).status).toBe(403);
});

test.for([
  [' 07 ', { score: 7, absent: false }],
  ['12,5', { score: 12.5, absent: false }],
  ['.5', { score: 0.5, absent: false }],
  ['a', { score: null, absent: true }],
  ['', { score: null, absent: false }],
  ['1,000', undefined],
  ['1e1', undefined],
] as const)('the typed mark "%s" is parsed as %j', ([text, expected], {}) => {
  expect(parseMarkText(text)).toEqual(expected);
});

test('a sheet needs a mark in every component', async ({ school }) => {
  const student = await school.enrolStudent();
  const { id } = await addExam(school, {
    components: ['Written', 'Oral'].map((name) => ({ name, maxMarks: 50 })),
  });
  expect((await school.teacher.send(submitMarks, { id, marks: [createMark(student, 40)] })).status).toBe(422);
});

test('a submit with a score out of range is 422 and stores nothing', async ({ school }) => {
  const [first, second] = await enrolStudents(school, 2);
  const { id } = await addExam(school);

  const { status } = await school.teacher.send(submitMarks, {
    id,
    marks: [createMark(first, 50), createMark(second, 55)],
  });

  expect(status).toBe(422);
  expect((await school.teacher.call(getMarkSheet, { id })).marks).toEqual([]);
});

test('sending a sheet back needs a note', async ({ school }) => {
  const { id } = await addExam(school);
  await school.teacher.call(submitMarks, { id, marks: [createMark(await school.enrolStudent(), 10)] });
  expect((await school.admin.send(sendExamBack, { id, note: ' ' })).status).toBe(422);
});

test.for([
  { sql: 'UPDATE marks SET score = 51', expected: /exceed its maximum/ },
  {
    sql: 'INSERT OR REPLACE INTO marks SELECT examId, studentId, position, 51 FROM marks',
    expected: /exceed/,
  },
  { sql: 'UPDATE marks SET position = position', expected: /cannot be changed/ },
])('the database refuses $sql on a draft', async ({ sql, expected }, { server, school }) => {
  const [student] = await enrolStudents(school, 1);
  const { id } = await addExam(school);
  await school.teacher.call(saveMarks, { id, marks: [createMark(student, 12)] });

  expect(() => server.db.run(sql)).toThrow(expected);
  expect(server.db.column('SELECT score FROM marks')).toEqual([12]);
});
