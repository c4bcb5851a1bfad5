import { getMarkSheet } from '@chalkline/domain/exams/marks';
import { updateInstitution } from '@chalkline/domain/institutions';
import { updateGradeScale } from '@chalkline/domain/results/grades';
import { getReportCard, listReportCards, listResults } from '@chalkline/domain/results/results';
import { moveStudent } from '@chalkline/domain/students';
import { expect } from 'vitest';
import { addPublishedExam, createMark, enrolStudents } from '../exams/fixtures';
import { test } from '../support/apiTest';

const passFailBands = [
  { grade: 'Fail', minPercent: 0 },
  { grade: 'Pass', minPercent: 40 },
];

test('a total is exact and leaves absences out', async ({ school }) => {
  const student = await school.enrolStudent();
  for (const score of [0.1, 0.2, null]) await addPublishedExam(school, [createMark(student, score)]);

  const { total } = await student.parent.call(getReportCard, { id: student.id });

  expect(total).toEqual({ score: 0.3, maxMarks: 100, percent: 0.3, grade: 'F', absenceCount: 1 });
});

test("a section's report cards use the institution's own grade bands", async ({ school }) => {
  const [first, second] = await enrolStudents(school, 2);
  await addPublishedExam(school, [createMark(first, 20), createMark(second, 19.99)]);

  await school.admin.call(updateGradeScale, { bands: passFailBands });

  const { items } = await school.teacher.call(listReportCards, { id: school.section.id });
  expect(items.map(({ total }) => total.grade)).toEqual(['Pass', 'Fail']);
});

test('grade bands must start from 0', async ({ school }) => {
  const { status, body } = await school.admin.send(updateGradeScale, { bands: passFailBands.slice(1) });
  expect([status, body.fields]).toEqual([422, { bands: 'The lowest grade must start from 0' }]);
});

test("last year's report card is unchanged by promotion and by new grade bands", async ({ school }) => {
  const { admin, institution } = school;
  const student = await school.enrolStudent();
  await addPublishedExam(school, [createMark(student, 45)]);
  const expected = await student.parent.call(getReportCard, { id: student.id });

  await admin.call(moveStudent, {
    id: student.id,
    sectionId: (await school.addSection('Class 6', 'A', 2027)).id,
  });
  await admin.call(updateInstitution, { id: institution.id, currentYear: 2027 });
  await admin.call(updateGradeScale, { bands: passFailBands });

  expect(await student.parent.call(getReportCard, { id: student.id, year: 2026 })).toEqual(expected);
});

test("a family cannot read a classmate's results", async ({ school }) => {
  const [student, classmate] = await enrolStudents(school, 2);

  expect((await student.parent.send(listResults, { id: classmate.id })).status).toBe(404);
  expect((await student.client.send(getReportCard, { id: classmate.id })).status).toBe(404);
});

test("a result's marks are those of the mark sheet", async ({ school }) => {
  const students = await enrolStudents(school, 2);
  const exam = await addPublishedExam(school, [createMark(students[0], 12.5), createMark(students[1], null)]);
  const sheet = await school.teacher.call(getMarkSheet, { id: exam.id });

  for (const { id } of students) {
    const { items } = await school.teacher.call(listResults, { id });
    expect(items[0].marks).toMatchObject(sheet.marks.filter(({ studentId }) => studentId === id));
  }
});
