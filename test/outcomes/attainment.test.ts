import { updateInstitution } from '@chalkline/domain/institutions';
import * as api from '@chalkline/domain/outcomes/attainment';
import { deleteOutcome, listOutcomes, updateOutcome } from '@chalkline/domain/outcomes/outcomes';
import { moveStudent } from '@chalkline/domain/students';
import { scopedTo } from '@chalkline/server/modules/institutions/records';
import { placeStudents } from '@chalkline/server/modules/students/membership';
import { expect } from 'vitest';
import {
  addExam,
  addOutcome,
  addPublishedExam,
  createComponent,
  createMark,
  enrolStudents,
  getSectionFigure,
  getStudentFigure,
  publishCorrection,
} from '../exams/fixtures';
import { test } from '../support/apiTest';
import type { School } from '../support/school';

/** Enrols a student for each score, and publishes the scores, out of 50, on the outcome. */
async function assessSection(
  school: School,
  outcomeId: string,
  scores: (number | null)[],
  sectionId = school.section.id,
) {
  const students = await enrolStudents(school, scores.length, sectionId);
  const marks = students.map((student, index) => createMark(student, scores[index]));
  const exam = await addPublishedExam(school, marks, { sectionId, components: [createComponent(outcomeId)] });
  return { students, exam };
}

test('the default target is 60', async ({ school }) => {
  expect((await addOutcome(school)).target).toBe(60);
});

test('an outcome that no exam assesses is pointed out, and only such an outcome can be deleted', async ({
  school,
}) => {
  const { admin, course } = school;
  const [mapped, unmapped] = [await addOutcome(school), await addOutcome(school, { code: 'LO2' })];
  await addExam(school, { components: [createComponent(mapped.id)] });

  expect((await admin.call(listOutcomes, { courseId: course.id })).items).toMatchObject([
    { mapped: true },
    { mapped: false },
  ]);
  expect((await admin.send(deleteOutcome, { id: mapped.id })).status).toBe(409);
  expect((await admin.send(deleteOutcome, { id: unmapped.id })).status).toBe(200);
});

test('correcting 30/50 to 38 beside 40/50 turns 70% into 78%', async ({ school }) => {
  const student = await school.enrolStudent();
  const outcome = await addOutcome(school);
  const components = [createComponent(outcome.id), createComponent(outcome.id, 'Oral')];
  const { id } = await addPublishedExam(school, [createMark(student, 40), createMark(student, 30, 'Oral')], {
    components,
  });
  expect((await getStudentFigure(school, student)).percent).toBe(70);

  await publishCorrection(school, id, [createMark(student, 38, 'Oral')]);

  expect((await getStudentFigure(school, student)).percent).toBe(78);
});

test('components pool across exams to 66.25%, cumulatively by exam date', async ({ school }) => {
  const student = await school.enrolStudent();
  const { id: outcomeId } = await addOutcome(school);
  for (const [date, score, maxMarks, weight] of [
    ['2026-06-20', 30, 100, 1],
    ['2026-06-01', 40, 50, 2],
    ['2026-06-10', 15, 20, 1],
  ] as const) {
    await addPublishedExam(school, [createMark(student, score)], {
      date,
      components: [createComponent(outcomeId, 'Written', maxMarks, weight)],
    });
  }

  const { percent, trend, evidence } = await student.client.call(api.getStudentOutcome, {
    id: student.id,
    outcomeId,
  });

  expect(percent).toBe(66.25);
  expect(trend.map((point) => point.percent)).toEqual([80, 78.33, 66.25]);
  expect(evidence.map(({ score, weight }) => [score, weight])).toEqual([
    [40, 2],
    [15, 1],
    [30, 1],
  ]);
});

test('24 of 40 is not flagged, and 23 of 40 is, even with two unassessed', async ({ school }) => {
  const outcome = await addOutcome(school);
  const { students, exam } = await assessSection(school, outcome.id, [
    ...Array(24).fill(30),
    ...Array(14).fill(29.99),
    null,
    null,
  ]);
  expect(await getSectionFigure(school)).toMatchObject({ assessed: 38, reached: 24, flagged: false });

  await publishCorrection(school, exam.id, [createMark(students[0], 29)]);

  expect(await getSectionFigure(school)).toMatchObject({
    studentCount: 40,
    assessed: 38,
    reached: 23,
    flagged: true,
  });
});

test('the office sees flagged classes first', async ({ school }) => {
  const outcome = await addOutcome(school);
  await assessSection(school, outcome.id, [45]);
  await assessSection(school, outcome.id, [10], (await school.addSection('Class 5', 'B')).id);

  const { items } = await school.admin.call(api.listClassAttainment, {});

  expect(items.map(({ sectionLabel, flaggedCount }) => [sectionLabel, flaggedCount])).toEqual([
    ['Class 5 B', 1],
    ['Class 5 A', 0],
  ]);
});

test('a student who leaves during the year is no longer counted', async ({ server, school }) => {
  const { students } = await assessSection(school, (await addOutcome(school)).id, [45, 10]);

  placeStudents(scopedTo(server.core, school.institution.id), [
    { studentId: students[1].id, sectionId: null, from: '2026-07-01' },
  ]);

  expect(await getSectionFigure(school)).toMatchObject({ studentCount: 1, reached: 1, flagged: false });
});

test('a year keeps its last figures through promotion, graduation and a later change of target', async ({
  server,
  school,
}) => {
  const outcome = await addOutcome(school);
  const { students } = await assessSection(school, outcome.id, [45, 10]);
  const expected = await getSectionFigure(school);
  const nextSection = await school.addSection('Class 6', 'A', 2027);

  placeStudents(scopedTo(server.core, school.institution.id), [
    { studentId: students[0].id, sectionId: nextSection.id, from: '2026-07-01' },
    { studentId: students[1].id, sectionId: null, from: '2026-07-01' },
  ]);
  await school.admin.call(updateInstitution, { id: school.institution.id, currentYear: 2027 });
  await school.admin.call(updateOutcome, { id: outcome.id, target: 10 });

  expect(await getSectionFigure(school)).toEqual(expected);
});

test("last year's marks do not flag a new section", async ({ school }) => {
  const { students } = await assessSection(school, (await addOutcome(school)).id, [10]);
  const nextSection = await school.addSection('Class 5', 'A', 2027);

  await school.admin.call(moveStudent, { id: students[0].id, sectionId: nextSection.id });

  expect(await getSectionFigure(school, nextSection.id)).toMatchObject({
    studentCount: 1,
    assessed: 0,
    flagged: false,
  });
});

test.for([
  { target: -1, expectedStatus: 422 },
  { target: 0, expectedStatus: 200 },
  { target: 62.5, expectedStatus: 200 },
  { target: 100, expectedStatus: 200 },
  { target: 101, expectedStatus: 422 },
])('a target of $target returns $expectedStatus', async ({ target, expectedStatus }, { school }) => {
  const { id } = await addOutcome(school);
  expect((await school.admin.send(updateOutcome, { id, target })).status).toBe(expectedStatus);
});

test("a section's trend is its cumulative average by exam date", async ({ school }) => {
  const [first, second] = await enrolStudents(school, 2);
  const { id: outcomeId } = await addOutcome(school);
  const components = [createComponent(outcomeId)];
  await addPublishedExam(school, [createMark(first, 20), createMark(second, 10)], {
    date: '2026-06-20',
    components,
  });
  await addPublishedExam(school, [createMark(first, 40), createMark(second, 30)], {
    date: '2026-06-01',
    components,
  });

  const { trend } = await school.teacher.call(api.getSectionOutcome, { id: school.section.id, outcomeId });
  expect(trend.map(({ percent }) => percent)).toEqual([70, 50]);
});

test("a section's outcome tells the students below target from those not assessed", async ({ school }) => {
  const { id: outcomeId } = await addOutcome(school);
  await assessSection(school, outcomeId, [30, 29, null]);
  expect(
    (await school.teacher.call(api.getSectionOutcome, { id: school.section.id, outcomeId })).students,
  ).toMatchObject([
    { percent: 60, reached: true },
    { percent: 58, reached: false },
    { percent: null, reached: false },
  ]);
});

test.for([api.listStudentAttainment, api.listSectionAttainment])(
  '$path pages by limit',
  async (endpoint, { school }) => {
    const student = await school.enrolStudent();
    for (const code of ['LO1', 'LO2', 'LO3']) await addOutcome(school, { code });
    const query = { id: endpoint.path.startsWith('/students') ? student.id : school.section.id, limit: 2 };

    const firstPage = await school.admin.call(endpoint, query);
    const lastPage = await school.admin.call(endpoint, { ...query, after: firstPage.next });

    expect([firstPage, lastPage]).toMatchObject([
      { items: [{ code: 'LO1' }, { code: 'LO2' }] },
      { items: [{ code: 'LO3' }], next: null },
    ]);
  },
);
